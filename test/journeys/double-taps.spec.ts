import { expect } from '@playwright/test';
import { DAY_MS, MINUTE_MS } from '@portal/domain';
import { bookVisit } from '../../apps/api/test/support/factories';
import { test } from '../support/fixtures';

// With the page's timers paused, the second tap is always within the double-tap interval.
test.beforeEach(({ page }) => page.clock.install());

/** Presses one button, then taps where another appears: the worst case of a double tap. */
async function tapThrough({ page, getButton }, firstName, secondName) {
  await getButton(firstName).hover();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + MINUTE_MS);
  await getButton(firstName).click();
  await getButton(secondName).click({ force: true });
  await page.clock.resume();
}

test('a double tap on Cancel does not answer its dialog', async ({ app, clinic, account }) => {
  const visit = await bookVisit(clinic, account.patientId, 3 * DAY_MS);
  await app.signIn(account, `appointments/${visit.id}`);

  await tapThrough(app, 'Cancel', 'Keep appointment');

  await expect(app.getText("Cancel Maya's appointment?")).toBeVisible();
});

test('a double tap in the calendar does not reach the form', async ({ app, page, account }) => {
  await app.signIn(account, 'appointments/request');
  await app.pressButton('Add a preferred time');

  await tapThrough(app, 'Close', 'Add a preferred time');

  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a double tap on Check in does not report an arrival', async ({ app, clinic, account }) => {
  await bookVisit(clinic, account.patientId, 20 * MINUTE_MS);
  await app.signIn(account);

  await tapThrough(app, 'Check in', 'I have arrived');

  await app.getButton('I have arrived').hover();
  await expect(app.getButton('I have arrived')).toHaveAttribute('aria-busy', 'false');
});

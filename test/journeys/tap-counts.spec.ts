import { expect } from '@playwright/test';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@portal/domain';
import { issueCard, VALID_CARD } from '../../apps/api/test/support/discount-card';
import { bookVisit, VALID_DEMOGRAPHICS } from '../../apps/api/test/support/factories';
import { expectAccessibleScreen } from '../support/accessibility';
import { test } from '../support/fixtures';

const CHECKED_IN_TEXT = /^You're checked in/;

test('common tasks take few taps', async ({ app, page, api, clinic, account }) => {
  test.slow();
  await page.clock.install();
  // Counts the taps since the last page load.
  await page.addInitScript(() => {
    window.tapCount = 0;
    window.addEventListener('pointerdown', () => (window.tapCount += 1), true);
  });
  const getTapCount = () => page.evaluate(() => window.tapCount);

  await issueCard(clinic, account.patientId);
  await account.put(`/demographics/${account.patientId}`, VALID_DEMOGRAPHICS);
  const lastProvider = await clinic.staff.post('/staff/providers', {
    name: 'Dr. Lena Park',
    specialty: 'Dermatology',
  });
  await bookVisit(clinic, account.patientId, 5 * DAY_MS, { providerId: lastProvider.id });
  await app.signIn(account);
  // The card moves the tiles when it loads, and a retried click would count twice.
  await expect(app.getText('Next appointment')).toBeVisible();

  await test.step('show the card: 1', async () => {
    const signInTapCount = await getTapCount();
    await app.pressButton('Discount card');
    await expect(app.getText(VALID_CARD.bin)).toBeVisible();
    expect((await getTapCount()) - signInTapCount).toBe(1);
  });

  await test.step('reach the composer: 2', async () => {
    await app.open();
    await app.pressButton(/^Messages/);
    await app.pressButton('New message');
    await expect(app.getField('Message')).toBeEditable();
    expect(await getTapCount()).toBe(2);
  });

  await test.step('preregister with no change: 2', async () => {
    await app.open();
    await app.pressButton('Preregister');
    await app.pressButton('Everything is correct');
    await expect(app.getText('Maya Reyes is preregistered')).toBeVisible();
    expect(await getTapCount()).toBe(2);
  });

  await test.step('request a visit with the last provider: 4', async () => {
    await app.open();
    await app.pressButton('Appointments');
    await app.pressButton('Request appointment');
    await app.getField('Reason').click();
    await page.keyboard.insertText('A rash');
    await app.pressButton('Send request');
    await expect(app.getText('Request sent for Maya')).toBeVisible();
    const { visits } = await account.get('/family');
    expect(visits.at(-1)).toMatchObject({ status: 'requested', providerId: lastProvider.id });
    expect(await getTapCount()).toBe(4);
  });

  await test.step('check in: 2', async () => {
    const visit = await bookVisit(clinic, account.patientId, 0);
    await app.open();
    await app.pressButton('Check in');
    await app.pressButton('I have arrived');
    await expect(app.getText(CHECKED_IN_TEXT)).toBeVisible();
    expect(await getTapCount()).toBe(2);
    await clinic.staff.post(`/staff/appointments/${visit.id}/complete`);
  });

  await test.step('check in from the opened reminder: 1', async () => {
    await bookVisit(clinic, account.patientId, 31 * MINUTE_MS);
    await app.open();
    await page.waitForLoadState('networkidle');
    const reminder = app.getButton(/^Check-in is open/);
    // The local notifier sets the reminder's timer only after its first sync.
    await expect(async () => {
      await page.clock.fastForward(MINUTE_MS + SECOND_MS);
      await expect(reminder).toBeVisible({ timeout: 5 * SECOND_MS });
    }).toPass();
    api.clock.advanceBy(2 * MINUTE_MS);
    await reminder.click();
    const openingTapCount = await getTapCount();
    await expect(app.getButton('I have arrived')).toBeEnabled();
    await expectAccessibleScreen(page, 'check-in-from-reminder');
    await app.pressButton('I have arrived');
    await expect(app.getText(CHECKED_IN_TEXT)).toBeVisible();
    expect((await getTapCount()) - openingTapCount).toBe(1);
  });
});

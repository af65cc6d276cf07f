import { expect } from '@playwright/test';
import { DAY_MS } from '@portal/domain';
import { freeSlot } from '../../../apps/api/test/support/earlier-times';
import { bookVisit } from '../../../apps/api/test/support/factories';
import { expectAccessibleScreen } from '../../support/accessibility';
import { test } from '../../support/fixtures';

test('a waiting patient takes the time that staff offer', async ({
  desk,
  app,
  clinic,
  account,
}) => {
  const visit = await bookVisit(clinic, account.patientId, 9 * DAY_MS);
  await app.signIn(account, `appointments/${visit.id}`);
  await app.getField('Tell me about earlier times').click();
  await expect(app.getText(/^We'll let you know/)).toBeVisible();
  await expectAccessibleScreen(app.page, 'earlier-times-waiting');

  await freeSlot(clinic, 2 * DAY_MS);
  await desk.signIn({ path: 'today' });
  const freedTimesLink = desk.page.getByRole('link', { name: 'Offer freed times' });
  await freedTimesLink.waitFor();
  await expectAccessibleScreen(desk.page, 'console-freed-times-alert');
  await freedTimesLink.click();
  const slotRow = desk.getRow('1 patient');
  await slotRow.getByRole('button', { name: 'Offer time' }).click();
  await slotRow.getByRole('button', { name: 'Withdraw offer' }).click();
  await expect(slotRow).toContainText('No open offer');

  await app.page.reload();
  await expect(app.getText('That earlier time is no longer available')).toBeVisible();
  await expectAccessibleScreen(app.page, 'earlier-times-unavailable');

  await slotRow.getByRole('button', { name: 'Offer time' }).click();
  await expect(slotRow).toContainText(/Open until 11:00\sAM/);
  await expectAccessibleScreen(desk.page, 'console-freed-times');

  await app.open();
  await expect(app.getText(/^Offer ends: Today, 11:00 AM EST/)).toBeVisible();
  await expectAccessibleScreen(app.page, 'earlier-times-offer');
  await app.pressButton('Take this time: Wed, Feb 3, 9:00 AM EST');

  await expect(app.getText('The earlier time is yours')).toBeVisible();
  await expect(slotRow).toBeHidden();
  await expectAccessibleScreen(app.page, 'earlier-times-moved');
});

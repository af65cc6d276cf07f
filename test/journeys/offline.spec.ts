import { expect } from '@playwright/test';
import { DAY_MS } from '@portal/domain';
import {
  bookVisit,
  linkNewChart,
  revokeAccess,
  sendStaffMessage,
} from '../../apps/api/test/support/factories';
import { expectAccessibleScreen } from '../support/accessibility';
import { test } from '../support/fixtures';

const REPLY = 'Please bring her inhaler.';

const readStorageKeys = (page) => page.evaluate(() => Object.keys(sessionStorage).join());

test('a cold start with the API unreachable shows saved data', async ({
  app,
  page,
  clinic,
  account,
}) => {
  await bookVisit(clinic, account.patientId, 10 * DAY_MS);
  await sendStaffMessage(clinic.staff, account.threadId, REPLY);
  await app.signIn(account, `messages/${account.threadId}`);
  await expect(app.getText(REPLY)).toBeVisible();
  await app.pressButton('Back');
  await expect.poll(() => readStorageKeys(page)).toContain('prefetch');
  await page.route(
    ({ pathname }) => !pathname.startsWith('/app'),
    (route) => route.abort(),
  );

  await app.open('appointments');
  await expect(app.getText('Thursday, February 11')).toBeVisible();
  await expect(app.getText('Offline — showing saved data')).toBeVisible();
  await app.open(`messages/${account.threadId}`);
  await expect(app.getText(REPLY)).toBeVisible();
});

test("revoked access closes the patient's thread and deletes only their data", async ({
  app,
  page,
  clinic,
  account,
}) => {
  const { patient: leo } = await linkNewChart(clinic, account, {
    firstName: 'Leo',
    dateOfBirth: '2021-09-09',
  });
  await sendStaffMessage(clinic.staff, account.threadId, REPLY);
  await app.signIn(account);
  await expect.poll(() => readStorageKeys(page)).toContain(`["threads","${leo.id}"]`);
  await app.open(`messages/${account.threadId}`);
  await expect(app.getText(REPLY)).toBeVisible();

  await revokeAccess(clinic, account);

  await expect(app.getText('Your access has changed')).toBeVisible();
  await expect(app.getButton('Leo Reyes, switch patient')).toBeVisible();
  const storageKeys = await readStorageKeys(page);
  expect(storageKeys).not.toContain(account.patientId);
  expect(storageKeys).not.toContain(account.threadId);
  expect(storageKeys).toContain(`["threads","${leo.id}"]`);
  await expectAccessibleScreen(page, 'access-ended');
});

test('Settings has six toggles, and explains the disabled lock', async ({ app, page, account }) => {
  await app.signIn(account, 'settings');

  await expect(page.getByRole('switch', { disabled: false })).toHaveCount(6);
  await expect(page.getByRole('switch', { name: 'Lock with face or fingerprint' })).toBeDisabled();
  await expect(app.getText(/The lock is in the phone app/)).toBeVisible();
  await app.getButton('Sign out').scrollIntoViewIfNeeded();
  await expectAccessibleScreen(page, 'settings');
});

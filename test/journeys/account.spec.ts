import { expect } from '@playwright/test';
import { DAY_MS, MINUTE_MS } from '@portal/domain';
import {
  bookVisit,
  createAccount,
  createChart,
  createEmail,
  createInviteCode,
  PASSWORD,
  sendStaffMessage,
} from '../../apps/api/test/support/factories';
import { expectAccessibleScreen } from '../support/accessibility';
import { test } from '../support/fixtures';

test('acceptance check 1: New account', async ({ app, page, clinic }) => {
  const chart = await createChart(clinic);
  await app.open();
  await expect(app.getText('Welcome')).toBeVisible();
  await expectAccessibleScreen(page, 'sign-in');

  await app.pressButton('Create account');
  await app.getField('Invite code').fill(await createInviteCode(clinic, chart.id));
  await app.getField('E-mail').fill(createEmail());
  await app.getField('Password').fill(PASSWORD);
  await expectAccessibleScreen(page, 'create-account');
  await app.pressButton('Create account');

  await expect(app.getButton('Maya Reyes, switch patient')).toBeVisible();
  await expect(app.getText('No upcoming appointments')).toBeVisible();
  await expectAccessibleScreen(page, 'home-empty');

  for (const [tileName, emptyTitle] of [
    ['Appointments', 'No appointments yet'],
    ['Messages, 0 unread', 'No messages yet'],
    ['Alerts, 0 unread', 'No alerts'],
    ['Documents, 0 unread', 'No documents yet'],
  ]) {
    await app.pressButton(tileName);
    await expect(app.getText(emptyTitle)).toBeVisible();
    await app.pressButton('Back');
  }
});

test('acceptance check 2: Second patient', async ({ app, page, clinic, account }) => {
  const leo = await createChart(clinic, { firstName: 'Leo', dateOfBirth: '2021-09-09' });
  await bookVisit(clinic, account.patientId, 10 * DAY_MS);
  await bookVisit(clinic, leo.id, 11 * DAY_MS);
  await app.signIn(account);

  await app.pressButton('Maya Reyes, switch patient');
  await app.pressButton('Add patient');
  await app.getField('Invite code').fill(await createInviteCode(clinic, leo.id));
  await expectAccessibleScreen(page, 'add-patient');
  await app.pressButton('Add patient');
  await app.pressButton('Appointments');
  await expect(app.getText('Friday, February 12')).toBeVisible();

  await app.pressButton('Leo Reyes, switch patient');
  await expect(app.getButton(/Reyes, Born/)).toHaveCount(2);
  await expectAccessibleScreen(page, 'patient-switcher');
  await app.pressButton(/^Maya Reyes, Born Jan 1, 2018/);
  await expect(app.getText('Thursday, February 11')).toBeVisible();
  await expect(app.getText('Friday, February 12')).toBeHidden();
});

test('Home shows the next visit and unread messages', async ({ app, page, clinic, account }) => {
  await bookVisit(clinic, account.patientId, 20 * MINUTE_MS);
  await sendStaffMessage(clinic.staff, account.threadId, 'Please bring her inhaler.');
  await app.signIn(account);

  await expect(app.getText('Today, 9:20 AM EST')).toBeVisible();
  await expect(app.getButton('Messages, 1 unread')).toBeVisible();
  await expectAccessibleScreen(page, 'home');
});

test('a reload after the access token expired stays signed in', async ({ app, api, account }) => {
  await app.signIn(account);
  api.clock.advanceBy(20 * MINUTE_MS);
  await app.page.reload();
  await expect(app.getText('No upcoming appointments')).toBeVisible();
});

test('sign-out lasts after a reload', async ({ app, page, account }) => {
  await app.signIn(account, 'settings');
  await app.pressButton('Sign out');
  await expect(app.getText('Welcome')).toBeVisible();
  await page.reload();
  await expect(app.getText('Welcome')).toBeVisible();
});

for (const timezoneId of ['Pacific/Honolulu', 'Pacific/Auckland']) {
  test.describe(`on a phone in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('a birth date shows unchanged', async ({ app, clinic }) => {
      await app.signIn(await createAccount(clinic, { dateOfBirth: '2015-01-01' }), 'patients');
      await expect(app.getText('Born Jan 1, 2015')).toBeVisible();
    });
  });
}

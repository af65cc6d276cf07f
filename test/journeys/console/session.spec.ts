import { expect } from '@playwright/test';
import { MINUTE_MS } from '@portal/domain';
import { publishAlert } from '../../../apps/api/test/support/broadcasts';
import { buildStaffMember } from '../../../apps/api/test/support/practices';
import { expectAccessibleScreen } from '../../support/accessibility';
import { test } from '../../support/fixtures';

test('a first password must be changed before any page opens', async ({ desk, clinic }) => {
  const { email, password } = await clinic.staff.post('/staff/members', buildStaffMember());
  await desk.open('broadcasts');
  await desk.submitCredentials(email, 'a wrong password');
  await expect(desk.getText('The e-mail or password is incorrect.')).toBeVisible();
  await expectAccessibleScreen(desk.page, 'console-sign-in');

  await desk.submitCredentials(email, password);
  await desk.getField('Temporary password').fill(password);
  await expect(desk.getPageLink('Broadcasts')).toBeHidden();
  await expectAccessibleScreen(desk.page, 'console-first-password');
  await desk.getField('New password').fill('copper meadow violin');
  await desk.page.keyboard.press('Enter');

  await expect(desk.getText('No broadcasts yet')).toBeVisible();
});

test('a session survives a reload with an expired token, until sign-out', async ({ desk, api }) => {
  await desk.signIn({ path: 'broadcasts' });
  api.clock.advanceBy(20 * MINUTE_MS);
  await desk.page.reload();
  await expect(desk.getText('No broadcasts yet')).toBeVisible();

  const logoutResponse = desk.page.waitForResponse('**/staff/auth/logout');
  await desk.pressButton('Sign out');
  expect((await logoutResponse).status()).toBe(204);
  await desk.page.reload();
  await expect(desk.getButton('Sign in')).toBeVisible();
});

test('sign-out leaves no token or draft in the browser', async ({ desk, account }) => {
  const readStorage = () => desk.page.evaluate(() => JSON.stringify(sessionStorage));
  await desk.signIn({ path: `inbox/${account.threadId}` });
  await desk.page.getByRole('textbox', { name: 'Reply' }).fill('Your results are in');
  expect(await readStorage()).toContain('Your results are in');

  await desk.pressButton('Sign out');

  await expect(desk.getButton('Sign in')).toBeVisible();
  expect(await readStorage()).toBe('{}');
});

test('deactivation returns an open console to sign-in', async ({ desk, clinic }) => {
  const { session } = await desk.signIn();

  await clinic.staff.put(
    `/staff/members/${session.user.id}`,
    buildStaffMember({ active: false, expectedVersion: 1 }),
  );

  await expect(desk.getButton('Sign in')).toBeVisible();
  await expect(desk.getText('Your session has ended. Sign in again.')).toBeVisible();
});

test('a lost connection shows a banner, and reconnecting refetches', async ({ desk, clinic }) => {
  await desk.signIn({ path: 'broadcasts' });
  await expect(desk.getText('No broadcasts yet')).toBeVisible();

  await desk.page.context().setOffline(true);
  await expect(desk.getText('Connection lost.')).toBeVisible();
  await expectAccessibleScreen(desk.page, 'console-offline');
  await publishAlert(clinic, { title: 'Closed on Friday' });
  await desk.page.context().setOffline(false);

  await expect(desk.getRow('Closed on Friday')).toBeVisible();
  await expect(desk.getText('Connection lost.')).toBeHidden();
});

import { expect } from '@playwright/test';
import { NEW_PASSWORD, receiveCode } from '../../../apps/api/test/support/account';
import { expectAccessibleScreen } from '../../support/accessibility';
import { test } from '../../support/fixtures';

test('a member with a confirmed address resets their own password', async ({ desk, api }) => {
  const { email } = await desk.signIn({ path: 'account' });
  await expect(desk.getRow('This device')).toContainText('Chrome on');
  await expectAccessibleScreen(desk.page, 'console-account');
  await desk.pressButton('Confirm e-mail');
  await desk.getField('Code from the e-mail').waitFor();
  await desk.getField('Code from the e-mail').fill(await receiveCode(api, email));
  await desk.pressButton('Confirm');
  await expect(desk.getText('Confirmed')).toBeVisible();

  await desk.pressButton('Sign out');
  await desk.pressButton('Forgot password');
  await desk.getField('Your e-mail').fill(email);
  await desk.pressButton('Send code');
  await desk.getField('New password').fill(NEW_PASSWORD);
  await desk.getField('Code from the e-mail').fill(await receiveCode(api, email));
  await expectAccessibleScreen(desk.page, 'console-reset');
  await desk.pressButton('Save password');
  await expect(desk.dialog).toBeHidden();
  await desk.getField('E-mail').fill(email);
  await desk.getField('Password').fill(NEW_PASSWORD);
  await desk.pressButton('Sign in');

  await expect(desk.getPageLink('My account')).toBeVisible();
});

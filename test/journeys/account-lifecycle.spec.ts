import { expect } from '@playwright/test';
import { NEW_PASSWORD, receiveCode } from '../../apps/api/test/support/account';
import { createEmail, PASSWORD } from '../../apps/api/test/support/factories';
import { expectAccessibleScreen } from '../support/accessibility';
import { test } from '../support/fixtures';

test('a corrected address can reset a forgotten password', async ({ app, api, account }) => {
  const email = createEmail();
  await app.signIn(account);
  await app.getText('Confirm your e-mail').waitFor();
  await expectAccessibleScreen(app.page, 'account-prompt');
  await app.getText('Confirm your e-mail').click();
  await app.pressButton('Change e-mail');
  await app.getField('New e-mail').fill(email);
  await app.getField('Current password').fill(PASSWORD);
  await expectAccessibleScreen(app.page, 'account-email');
  await app.pressButton('Send me a code');
  await app.getField('Code from the e-mail').waitFor();
  await app.getField('Code from the e-mail').fill(await receiveCode(api, email));
  await app.pressButton('Confirm e-mail');
  await expect(app.getText('Confirmed')).toBeVisible();

  await app.open('settings');
  await app.pressButton('Sign out');
  await app.pressButton('Forgot password');
  await app.getField('E-mail').fill(email);
  await app.pressButton('Send me a code');
  await app.getField('New password').fill(NEW_PASSWORD);
  await app.getField('Code from the e-mail').fill(await receiveCode(api, email));
  await expectAccessibleScreen(app.page, 'account-reset');
  await app.pressButton('Save password');
  await app.pressButton('Sign in');
  await app.submitCredentials(email, NEW_PASSWORD);

  await expect(app.getText('No upcoming appointments')).toBeVisible();
});

test('the deletion link leads through sign-in to a deleted account', async ({ app, account }) => {
  await app.signIn(account, 'delete-account');
  await app.getField('Current password').fill(PASSWORD);
  await expectAccessibleScreen(app.page, 'account-deletion');

  await app.pressButton('Delete my account');

  await expect(app.getButton('Sign in')).toBeVisible();
  expect((await account.send('GET', '/patients')).status).toBe(401);
});

test('the password and device screens have no axe violation', async ({ app, account }) => {
  await app.signIn(account, 'settings/password');
  await expect(app.getField('New password')).toBeVisible();
  await expectAccessibleScreen(app.page, 'account-password');

  await app.open('settings/devices');
  await expect(app.getText('This device')).toBeVisible();
  await expectAccessibleScreen(app.page, 'account-devices');
});

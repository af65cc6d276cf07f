import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { EMAIL, INVITE_CODE, PASSWORD } from '../support/auth-stand-in';
import { fillField, pressControl, renderApp } from '../support/render-app';

async function submitAccount({ password = PASSWORD, inviteCode = INVITE_CODE }) {
  renderApp('create-account');
  await fillField('E-mail', EMAIL);
  await fillField('Password', password);
  await fillField('Invite code', inviteCode);
  await pressControl('Create account');
}

test('an invite code in lowercase with a dash creates the account', async () => {
  await submitAccount({ inviteCode: ' abcd-2345 ' });
  expect(await screen.findByText('No upcoming appointments')).toBeOnTheScreen();
});

test('a password of 9 characters is refused', async () => {
  await submitAccount({ password: '123456789' });
  expect(await screen.findByText('Password must be at least 10 characters')).toBeOnTheScreen();
});

test('an invalid code asks for a new one and keeps the form', async () => {
  await submitAccount({ inviteCode: 'ZZZZ9999' });
  expect(await screen.findByText('Ask your practice for a new code')).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(EMAIL);
});

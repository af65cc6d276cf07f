import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { EMAIL, PASSWORD } from '../support/auth-stand-in';
import {
  fillField,
  openLink,
  pressControl,
  renderApp,
  renderSignedIn,
} from '../support/render-app';

const INVITE_PATH = 'create-account#code=ABCD2345';

async function expectCodeOnScreen(title) {
  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
  expect(await screen.findByDisplayValue('ABCD-2345')).toBeOnTheScreen();
}

test('signing up from an invite link needs no typed code and ends on Home', async () => {
  renderApp(INVITE_PATH);
  await expectCodeOnScreen('Create account');
  await fillField('E-mail', EMAIL);
  await fillField('Password', PASSWORD);
  await pressControl('Create account');
  expect(await screen.findByText('No upcoming appointments')).toBeOnTheScreen();
});

test('an invite link opens Add patient for a signed-in account', async () => {
  await renderSignedIn(INVITE_PATH);
  await expectCodeOnScreen('Add patient');
});

test('an invite link reaches an app that is already running', async () => {
  await renderSignedIn();
  await screen.findByText('No upcoming appointments');
  openLink(INVITE_PATH);
  await expectCodeOnScreen('Add patient');
});

test('signing in instead of signing up carries the code to Add patient', async () => {
  renderApp(INVITE_PATH);
  await pressControl(/already have an account/);
  await fillField('E-mail', EMAIL);
  await fillField('Password', PASSWORD);
  await pressControl('Sign in');
  await expectCodeOnScreen('Add patient');
});

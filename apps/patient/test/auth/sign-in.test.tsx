import { expect, test } from '@jest/globals';
import { ProblemError, UnreachableError } from '@portal/api-client';
import { screen } from '@testing-library/react-native';
import { EMAIL, PASSWORD } from '../support/auth-stand-in';
import { buildProblem, createProblemResponse, mockRoute } from '../support/mock-api';
import { fillField, pressControl, renderApp, renderSignedIn } from '../support/render-app';
import { createTestServices } from '../support/test-services';

async function submitSignIn(password) {
  await fillField('E-mail', EMAIL);
  await fillField('Password', password);
  await pressControl('Sign in');
}

test('Sign in says that the app is not for emergencies', async () => {
  renderApp();
  expect(await screen.findByText('This app is not for emergencies')).toBeOnTheScreen();
});

test('correct credentials open Home', async () => {
  renderApp();
  await submitSignIn(PASSWORD);
  expect(await screen.findByText('No upcoming appointments')).toBeOnTheScreen();
});

test('wrong credentials show an inline error', async () => {
  renderApp();
  await submitSignIn('not the password');
  expect(await screen.findByText('The e-mail or password is incorrect')).toBeOnTheScreen();
});

test.each([
  ['a network error', new UnreachableError()],
  ['a server error', new ProblemError(buildProblem('internal_error'))],
])('%s does not read as a wrong password', async (_name, error) => {
  const services = renderApp();
  services.auth.signIn = () => Promise.reject(error);
  await submitSignIn(PASSWORD);
  expect(await screen.findByText("Can't reach sign-in, try again")).toBeOnTheScreen();
});

test('a deep link opens after sign-in', async () => {
  renderApp('patients');
  await submitSignIn(PASSWORD);
  expect(await screen.findByRole('heading', { name: 'Choose a patient' })).toBeOnTheScreen();
});

test('an expired session returns to Sign in', async () => {
  const services = createTestServices();
  services.auth.refreshSession = () =>
    Promise.reject(new ProblemError(buildProblem('unauthenticated')));
  mockRoute('get', '/patients', createProblemResponse('unauthenticated'));
  await renderSignedIn('', services);
  expect(await screen.findByText(/Please sign in again/)).toBeOnTheScreen();
});

test('a reinstall does not restore the session that the keychain kept', async () => {
  const { secretStore } = await renderSignedIn();
  await screen.findByText('No upcoming appointments');
  screen.unmount();
  renderApp('', createTestServices({ secretStore }));
  expect(await screen.findByRole('heading', { name: 'Welcome' })).toBeOnTheScreen();
});

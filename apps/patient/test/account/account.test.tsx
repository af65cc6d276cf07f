import { expect, jest, test } from '@jest/globals';
import { ProblemError } from '@portal/api-client';
import { screen, waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';
import {
  buildSession,
  createAuthStandIn,
  EMAIL,
  INVITE_CODE,
  PASSWORD,
} from '../support/auth-stand-in';
import { buildProblem, createProblemResponse, mockRoute } from '../support/mock-api';
import { fillField, pressControl, renderApp, renderSignedIn } from '../support/render-app';
import { buildPage, NOW } from '../support/sample-data';
import { createTestServices } from '../support/test-services';

const NEW_PASSWORD = 'copper meadow violin';
const createEmptyResponse = () => new HttpResponse(null, { status: 204 });

function renderWithAuth(path, authMethods) {
  renderApp(path, createTestServices({ auth: { ...createAuthStandIn(), ...authMethods } }));
}

test("Home's prompt leads to a confirmed address", async () => {
  mockRoute('get', '/account', { email: EMAIL, isEmailVerified: false });
  mockRoute('post', '/account/email/send-code', createEmptyResponse);
  const requests = mockRoute('post', '/account/email/confirm', createEmptyResponse);
  await renderSignedIn();

  await pressControl(/Confirm your e-mail/);
  await pressControl('Send me a code');
  await fillField('Code from the e-mail', 'wxyz-6789');
  await pressControl('Confirm e-mail');

  expect(await screen.findByText('Confirmed')).toBeOnTheScreen();
  expect(requests).toMatchObject([{ body: { email: EMAIL, code: 'WXYZ6789' } }]);
});

test('a common password is refused beside its field', async () => {
  const errors = [{ field: 'newPassword', code: 'common_password', detail: '' }];
  mockRoute('post', '/account/password', createProblemResponse('invalid_input', errors));
  await renderSignedIn('settings/password');

  await fillField('Current password', PASSWORD);
  await fillField('New password', 'password123');
  await pressControl('Save password');

  expect(await screen.findByText(/too easy to guess/)).toBeOnTheScreen();
});

test('a wrong reset code keeps the new password', async () => {
  renderWithAuth('forgot-password', {
    requestPasswordReset: async () => undefined,
    resetPassword: () => Promise.reject(new ProblemError(buildProblem('invalid_email_code'))),
  });
  await fillField('E-mail', EMAIL);
  await pressControl('Send me a code');

  await fillField('Code from the e-mail', 'AAAA-AAAA');
  await fillField('New password', NEW_PASSWORD);
  await pressControl('Save password');

  expect(await screen.findByText('This code is incorrect or has expired')).toBeOnTheScreen();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue(NEW_PASSWORD);
});

test('a sign-up with a taken address continues with a mailed code', async () => {
  const signUp = jest.fn(async ({ emailCode }) => {
    if (!emailCode) throw new ProblemError(buildProblem('email_taken'));
    return buildSession();
  });
  renderWithAuth('create-account', { signUp, requestSignUpCode: async () => undefined });
  await fillField('E-mail', EMAIL);
  await fillField('Password', PASSWORD);
  await fillField('Invite code', INVITE_CODE);
  await pressControl('Create account');

  await pressControl('Send me a code');
  await fillField('Code from the e-mail', 'WXYZ-6789');
  await pressControl('Create new account');

  expect(await screen.findByText('No upcoming appointments')).toBeOnTheScreen();
  expect(signUp).toHaveBeenLastCalledWith({
    email: EMAIL,
    password: PASSWORD,
    inviteCode: INVITE_CODE,
    emailCode: 'WXYZ6789',
  });
});

test('a signed-out device leaves the list', async () => {
  const device = { signedInAt: NOW, lastUsedAt: NOW };
  const devices = [
    { ...device, id: 'ses_1', name: 'Android app', isCurrent: true },
    { ...device, id: 'ses_2', name: 'Chrome on Windows', isCurrent: false },
  ];
  mockRoute('get', '/account/sessions', () => buildPage(devices));
  const requests = mockRoute('post', '/account/sessions/end', () => {
    devices.pop();
    return createEmptyResponse();
  });
  await renderSignedIn('settings/devices');

  await pressControl('Sign out Chrome on Windows');
  await fillField('Current password', PASSWORD);
  await pressControl('Sign out now');

  await waitFor(() => expect(screen.queryAllByText('Chrome on Windows').length).toBe(0));
  expect(requests).toMatchObject([{ body: { sessionId: 'ses_2', currentPassword: PASSWORD } }]);
});

test('deletion wipes the session and the storage key from the device', async () => {
  mockRoute('post', '/account/delete', createEmptyResponse);
  const { secretStore } = await renderSignedIn('delete-account');
  await fillField('Current password', PASSWORD);
  expect([...secretStore.entries.keys()]).toEqual(['session', 'storage-key']);

  await pressControl('Delete my account');

  await waitFor(() => expect([...secretStore.entries.keys()]).toEqual([]));
});

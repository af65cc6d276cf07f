import { describe, expect, jest, test } from '@jest/globals';
import { ProblemError } from '@portal/api-client';
import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';
import { buildSession, EMAIL, PASSWORD } from '../support/auth-stand-in';
import { buildProblem, createProblemResponse, mockRoute } from '../support/mock-api';
import { fillField, pressControl, renderApp, renderSignedIn } from '../support/render-app';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const SECRET = 'JBSWY3DPEHPK3PXP';
const SETUP = {
  secret: SECRET,
  uri: `otpauth://totp/Portal?secret=${SECRET}`,
  setupToken: 'token',
};
const RECOVERY_CODES = ['AAAA-BBBB', 'CCCC-DDDD'];

function mockStatus(enabled) {
  mockRoute('get', '/two-step', { enabled, required: false, recoveryCodeCount: enabled ? 10 : 0 });
}

async function openCodeStep() {
  const { auth } = renderApp();
  auth.signIn = async ({ password, code }) => {
    if (code === undefined) throw new ProblemError(buildProblem('code_required'));
    if (password === PASSWORD && ['123456', 'AAAABBBB'].includes(code)) return buildSession();
    throw new ProblemError(buildProblem('invalid_two_step_code'));
  };
  await fillField('E-mail', EMAIL);
  await fillField('Password', PASSWORD);
  await pressControl('Sign in');
}

async function startSetup(response = SETUP) {
  mockStatus(false);
  mockRoute('post', '/two-step/setup', response);
  await renderSignedIn('settings/two-step');
  await fillField('Current password', PASSWORD);
  await pressControl('Set up two-step sign-in');
}

describe('sign-in', () => {
  test('a code opens Home', async () => {
    await openCodeStep();
    await fillField('6-digit code', '123 456');
    await pressControl('Sign in');
    expect(await screen.findByText('No upcoming appointments')).toBeOnTheScreen();
  });

  test('a recovery code opens Home', async () => {
    await openCodeStep();
    await pressControl('Use a recovery code');
    await fillField('Recovery code', 'aaaa-bbbb');
    await pressControl('Sign in');
    expect(await screen.findByText('No upcoming appointments')).toBeOnTheScreen();
  });

  test('a wrong code shows an inline error', async () => {
    await openCodeStep();
    await fillField('6-digit code', '000000');
    await pressControl('Sign in');
    expect(await screen.findByText(/That code is incorrect/)).toBeOnTheScreen();
  });
});

describe('setup', () => {
  test('a wrong password shows an inline error', async () => {
    await startSetup(createProblemResponse('wrong_password'));
    expect(await screen.findByText('The password is incorrect')).toBeOnTheScreen();
  });

  test('the link opens the authenticator', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValueOnce(true);
    await startSetup();
    await pressControl('Open authenticator app');
    expect(openUrl).toHaveBeenLastCalledWith(SETUP.uri);
  });

  test('a phone without an authenticator gets advice', async () => {
    jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('No handler for the URL'));
    await startSetup();
    await pressControl('Open authenticator app');
    expect(await screen.findByText(/No authenticator app opened/)).toBeOnTheScreen();
  });

  test('the key can be copied', async () => {
    await startSetup();
    await pressControl('Copy key');
    expect(await screen.findByText('Copied')).toBeOnTheScreen();
    expect(setStringAsync).toHaveBeenLastCalledWith(SECRET);
  });

  test('a confirmed code shows the recovery codes', async () => {
    const requests = mockRoute('post', '/two-step/enable', { recoveryCodes: RECOVERY_CODES });
    await startSetup();
    await fillField('6-digit code', '123456');
    mockStatus(true);
    await pressControl('Turn on');
    expect(await screen.findByText(RECOVERY_CODES[1])).toBeOnTheScreen();
    expect(requests.map(({ body }) => body)).toEqual([{ setupToken: 'token', code: '123456' }]);
  });
});

describe('while on', () => {
  async function confirmAction(actionLabel, confirmLabel) {
    mockStatus(true);
    await renderSignedIn('settings/two-step');
    await pressControl(actionLabel);
    await fillField('Current password', PASSWORD);
    await pressControl(confirmLabel);
  }

  test('the password yields new recovery codes', async () => {
    mockRoute('post', '/two-step/recovery-codes', { recoveryCodes: RECOVERY_CODES });
    await confirmAction('Get new recovery codes', 'Replace my codes');
    expect(await screen.findByText(RECOVERY_CODES[0])).toBeOnTheScreen();
  });

  test('the password turns it off', async () => {
    mockRoute('post', '/two-step/disable', () => {
      mockStatus(false);
      return new Response(null, { status: 204 });
    });
    await confirmAction('Turn off two-step sign-in', 'Turn off');
    expect(await screen.findByText('Two-step sign-in is off')).toBeOnTheScreen();
  });
});

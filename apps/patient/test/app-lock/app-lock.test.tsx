import { beforeEach, expect, jest, test } from '@jest/globals';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { authenticateAsync, isEnrolledAsync } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { AccessibilityInfo, AppState, Modal, Platform } from 'react-native';
import { phoneAppSwitcher } from '../../phone/app-switcher';
import { phoneBiometrics } from '../../phone/biometrics';
import { mockThread } from '../messages/mock-thread';
import { buildMessage, THREAD } from '../messages/sample-messages';
import { EMAIL, PASSWORD } from '../support/auth-stand-in';
import { mockRoute } from '../support/mock-api';
import { fillField, pressControl, renderApp, renderSignedIn } from '../support/render-app';
import { buildPage } from '../support/sample-data';
import { createTestServices } from '../support/test-services';

jest.mock('expo-local-authentication', () => ({
  authenticateAsync: jest.fn(),
  isEnrolledAsync: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: jest.fn(),
  allowScreenCaptureAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
}));

const TOGGLE_LABEL = 'Lock with face or fingerprint';
const LOCKED_TITLE = 'Patient Portal is locked';
const ACCOUNT_TEXT = `Signed in as ${EMAIL}`;
const SUCCESS = { success: true };
const CANCELLATION = { success: false, error: 'user_cancel' };

const appStateListeners = new Set();
let resolvePrompt;

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  isEnrolledAsync.mockResolvedValue(true);
  authenticateAsync.mockImplementation(() => new Promise((resolve) => (resolvePrompt = resolve)));
});

async function setAppStates(...appStates) {
  for (const appState of appStates) {
    AppState.currentState = appState;
    await act(async () => appStateListeners.forEach((listener) => listener(appState)));
  }
}

async function answerPrompt(result) {
  await waitFor(() => expect(authenticateAsync).toHaveBeenCalled());
  await act(async () => resolvePrompt(result));
}

function openSettings() {
  return renderSignedIn(
    'settings',
    createTestServices({ biometrics: phoneBiometrics, appSwitcher: phoneAppSwitcher }),
  );
}

async function setToggle(value) {
  await fireEventAsync(await screen.findByLabelText(TOGGLE_LABEL), 'valueChange', value);
}

async function enableLock() {
  const services = await openSettings();
  await setToggle(true);
  await answerPrompt(SUCCESS);
  await waitFor(() => expect(screen.getByLabelText(TOGGLE_LABEL)).toBeEnabled());
  authenticateAsync.mockClear();
  return services;
}

async function startLocked(path = 'settings') {
  const services = await enableLock();
  await screen.unmountAsync();
  renderApp(path, services);
  await screen.findByText(LOCKED_TITLE);
}

test('a cold start hides the linked screen until the prompt succeeds', async () => {
  await startLocked('patients');
  await screen.findByText('Choose a patient', { includeHiddenElements: true });
  expect(screen.queryByText('Choose a patient')).toBeNull();
  await answerPrompt(SUCCESS);
  expect(await screen.findByText('Choose a patient')).toBeVisible();
});

test('a return from the background prompts again', async () => {
  await enableLock();
  await setAppStates('background', 'active');
  expect(screen.getByText(LOCKED_TITLE)).toBeVisible();
  await answerPrompt(SUCCESS);
  expect(screen.getByText(ACCOUNT_TEXT)).toBeVisible();
});

test('the background does not lock while the lock is disabled', async () => {
  await openSettings();
  await screen.findByText(ACCOUNT_TEXT);
  await setAppStates('inactive', 'background', 'active');
  expect(screen.getByText(ACCOUNT_TEXT)).toBeVisible();
});

test('the inactive state covers the content, and ends without a prompt', async () => {
  await enableLock();
  await setAppStates('inactive');
  expect(screen.queryByText(ACCOUNT_TEXT)).toBeNull();
  await setAppStates('active');
  expect(screen.getByText(ACCOUNT_TEXT)).toBeVisible();
  expect(authenticateAsync).not.toHaveBeenCalled();
});

test("the app switcher's preview is hidden while the lock is enabled", async () => {
  const [hidePreview, showPreview] = Platform.select({
    android: [ScreenCapture.preventScreenCaptureAsync, ScreenCapture.allowScreenCaptureAsync],
    ios: [
      ScreenCapture.enableAppSwitcherProtectionAsync,
      ScreenCapture.disableAppSwitcherProtectionAsync,
    ],
  });
  await enableLock();
  expect(hidePreview).toHaveBeenCalledTimes(1);
  expect(showPreview).not.toHaveBeenCalled();
  await setToggle(false);
  await waitFor(() => expect(showPreview).toHaveBeenCalledTimes(1));
});

test.each(['not_enrolled', 'lockout', 'not_available'])('%s does not unlock', async (error) => {
  await startLocked();
  await answerPrompt({ success: false, error });
  expect(await screen.findByText(/sign in with your password/)).toBeVisible();
  expect(screen.queryByText(ACCOUNT_TEXT)).toBeNull();
});

test.each([SUCCESS, CANCELLATION])(
  "the prompt's own app state opens no second prompt after %j",
  async (result) => {
    await startLocked();
    await setAppStates(Platform.select({ ios: 'inactive', android: 'background' }));
    await answerPrompt(result);
    await setAppStates('active');
    expect(authenticateAsync).toHaveBeenCalledTimes(1);
    expect(screen.getByText(result.success ? ACCOUNT_TEXT : LOCKED_TITLE)).toBeVisible();
  },
);

test('an open dialog closes while locked and then returns', async () => {
  mockRoute('get', '/threads', buildPage([THREAD, { ...THREAD, id: 'thr_2' }]));
  await startLocked('messages');
  await answerPrompt(SUCCESS);
  await pressControl('New message');
  await setAppStates('background', 'active');
  expect(screen.UNSAFE_getByType(Modal).props.visible).toBe(false);
  await answerPrompt(SUCCESS);
  expect(screen.UNSAFE_getByType(Modal).props.visible).toBe(true);
});

test('a reply that arrives while locked is not spoken', async () => {
  const server = mockThread([buildMessage(1)]);
  await startLocked(`messages/${THREAD.id}`);
  await screen.findByText('Reply 1', { includeHiddenElements: true });
  server.addMessage();
  await setAppStates('background', 'active');
  await screen.findByText('Reply 2', { includeHiddenElements: true });
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalledWith(
    expect.stringContaining('Reply 2'),
  );
});

test('sign-out and the password lead out of the lock', async () => {
  await startLocked('');
  await answerPrompt({ success: false, error: 'not_enrolled' });
  await pressControl('Sign out');
  await fillField('E-mail', EMAIL);
  await fillField('Password', PASSWORD);
  await pressControl('Sign in');
  expect(await screen.findByText('No upcoming appointments')).toBeVisible();
});

test('without enrolled biometrics the toggle explains how to set them up', async () => {
  isEnrolledAsync.mockResolvedValue(false);
  await openSettings();
  await fireEventAsync.press(await screen.findByText(/set up face or fingerprint unlock/));
  expect(authenticateAsync).not.toHaveBeenCalled();
});

// Queries by label also match `aria-label`, which the native Switch ignores.
test('the toggle has a native accessibility label', async () => {
  await openSettings();
  expect(await screen.findByLabelText(TOGGLE_LABEL)).toHaveProp('accessibilityLabel', TOGGLE_LABEL);
});

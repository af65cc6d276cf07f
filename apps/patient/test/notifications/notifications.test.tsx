import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { DAY_MS } from '@portal/domain';
import { screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { HttpResponse } from 'msw';
import { AppState, Linking, Platform } from 'react-native';
import { createPhoneNotifier } from '../../phone/notifier';
import { EMAIL, PASSWORD } from '../support/auth-stand-in';
import { mockRoute } from '../support/mock-api';
import { fillField, pressControl, renderApp, renderSignedIn } from '../support/render-app';
import { getSwitchValue, setSwitch } from '../support/switches';
import { buildAppointment, buildPage, EMPTY_HOME, LEO, MAYA } from '../support/sample-data';
import { createTestServices } from '../support/test-services';
import { mockDevice } from './mock-expo-notifications';
import { DEFAULT_PREFS } from './sample-prefs';

jest.mock(
  'expo-notifications',
  () => jest.requireActual('./mock-expo-notifications').notificationsMock,
);

const LEO_APPOINTMENT = buildAppointment(5 * DAY_MS, { patientId: LEO.id, reason: 'Ear check' });
const LEO_PUSH = { type: 'appointment', id: LEO_APPOINTMENT.id, patientId: LEO.id };
const CARD_TITLE = 'Notifications are off';

let device;
let services;
let deviceRequests;
let appointmentRequests;

beforeEach(() => {
  device = mockDevice();
  services = createTestServices({ notifier: createPhoneNotifier() });
  deviceRequests = mockRoute('post', '/devices', new HttpResponse(null, { status: 204 }));
  appointmentRequests = mockRoute('get', '/appointments/:id', LEO_APPOINTMENT);
  mockRoute('get', '/patients', buildPage([MAYA, LEO]));
  mockRoute('get', '/notification-prefs', DEFAULT_PREFS);
});

const findChip = (name) => screen.findByRole('button', { name: `${name}, switch patient` });
const waitForRegistration = () => waitFor(() => expect(deviceRequests).not.toHaveLength(0));

async function signIn() {
  await fillField('E-mail', EMAIL);
  await fillField('Password', PASSWORD);
  await pressControl('Sign in');
}

function returnFromBackground() {
  const listeners = AppState.addEventListener.mock.calls.filter(([type]) => type === 'change');
  for (const state of ['background', 'active']) {
    for (const [, listener] of listeners) listener(state);
  }
}

describe('registration', () => {
  test('a restored session sends its token and platform', async () => {
    await renderSignedIn('', services);
    await waitForRegistration();
    const expected = { pushToken: 'ExponentPushToken[first]', platform: Platform.OS };
    expect(deviceRequests[0].body).toEqual(expected);
  });

  test('a new session registers the same token again', async () => {
    await renderSignedIn('settings', services);
    await waitForRegistration();
    await pressControl('Sign out');
    await screen.findByLabelText('Password');
    deviceRequests.length = 0;
    await signIn();
    await waitForRegistration();
  });

  test('a changed token is registered', async () => {
    await renderSignedIn('', services);
    await waitForRegistration();
    device.changeToken('second');
    await waitFor(() => expect(deviceRequests.at(-1).body.pushToken).toContain('second'));
  });

  test('a failed token request is retried', async () => {
    Notifications.getExpoPushTokenAsync.mockRejectedValueOnce(new Error('Network request failed'));
    await renderSignedIn('', services);
    await waitForRegistration();
  });

  test('a token that arrives after sign-out is not registered', async () => {
    let resolveToken;
    Notifications.getExpoPushTokenAsync.mockReturnValueOnce(
      new Promise((resolve) => (resolveToken = resolve)),
    );
    await renderSignedIn('settings', services);
    await pressControl('Sign out');
    await screen.findByLabelText('Password');
    resolveToken({ data: 'late' });
    await signIn();
    await waitForRegistration();
    expect(deviceRequests.map(({ body }) => body.pushToken)).not.toContain('late');
  });

  test('sign-out dismisses delivered notifications', async () => {
    await renderSignedIn('settings', services);
    await waitForRegistration();
    expect(Notifications.dismissAllNotificationsAsync).not.toHaveBeenCalled();
    await pressControl('Sign out');
    await waitFor(() => expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled());
  });
});

describe('phone notifier', () => {
  test('Android has its channels before the permission prompt', async () => {
    let channelCount;
    Notifications.requestPermissionsAsync.mockImplementationOnce(async () => {
      channelCount = Notifications.setNotificationChannelAsync.mock.calls.length;
      return { granted: true };
    });
    await services.notifier.register('en');
    expect(channelCount).toBe(Platform.select({ android: 7, ios: 0 }));
  });

  test('Android renames its channels when the language changes', async () => {
    await services.notifier.register('en');
    await services.notifier.register('es');
    const names = Notifications.setNotificationChannelAsync.mock.calls
      .filter(([channelId]) => channelId === 'messages')
      .map(([, { name }]) => name);
    expect(names).toEqual(Platform.select({ android: ['Messages', 'Mensajes'], ios: [] }));
  });

  test('a launch prompts only once', async () => {
    device.isPermissionGranted = false;
    await services.notifier.register('en');
    await services.notifier.register('en');
    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  test('a push shows in the foreground', async () => {
    const [handler] = Notifications.setNotificationHandler.mock.lastCall;
    expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
  });

  test('the launch tap is reported once', () => {
    const listener = jest.fn();
    const response = device.tapPush(LEO_PUSH);
    services.notifier.onReceive(listener);
    device.emitResponse(response);
    expect(listener.mock.calls).toEqual([[{ action: 'tapped', data: LEO_PUSH }]]);
    expect(Notifications.getLastNotificationResponse()).toBeNull();
  });
});

describe('pushes', () => {
  test("another patient's push switches patient and opens the item from a cold start", async () => {
    device.tapPush(LEO_PUSH);
    await renderSignedIn('', services);
    expect(await screen.findByText('Ear check')).toBeOnTheScreen();
    await pressControl('Back');
    expect(await findChip('Leo Reyes')).toBeOnTheScreen();
  });

  test('a tap behind sign-in opens the item afterwards', async () => {
    renderApp('', services);
    await screen.findByLabelText('Password');
    device.tapPush(LEO_PUSH);
    await signIn();
    expect(await screen.findByText('Ear check')).toBeOnTheScreen();
  });

  test('a tap behind the lock opens the item only after unlocking', async () => {
    const authenticate = jest.fn(async () => 'succeeded');
    services.biometrics = { isEnrolled: async () => true, authenticate };
    await renderSignedIn('settings', services);
    await screen.findByText(/^Asks each time/);
    await setSwitch(/^Lock/, true);
    await waitFor(() => expect(getSwitchValue(/^Lock/)).toBe(true));
    screen.unmount();

    authenticate.mockResolvedValue('canceled');
    device.tapPush(LEO_PUSH);
    renderApp('', services);
    await screen.findByLabelText('Messages, 0 unread', { includeHiddenElements: true });
    expect(appointmentRequests).toEqual([]);

    authenticate.mockResolvedValue('succeeded');
    await pressControl('Unlock');
    expect(await screen.findByText('Ear check')).toBeOnTheScreen();
  });

  test.each([
    ['for a patient that the account does not hold', { ...LEO_PUSH, patientId: 'pt_other' }],
    ['of an unknown type', { ...LEO_PUSH, type: 'invoice' }],
    ['without a payload', undefined],
  ])('a push %s opens nothing', async (_description, data) => {
    device.tapPush(data);
    await renderSignedIn('', services);
    await screen.findByRole('button', { name: 'Messages, 0 unread' });
    expect(await findChip('Maya Reyes')).toBeOnTheScreen();
    expect(appointmentRequests).toEqual([]);
  });

  test('a delivered push refreshes the screen', async () => {
    await renderSignedIn('', services);
    await screen.findByRole('button', { name: 'Messages, 0 unread' });
    mockRoute('get', '/home', { ...EMPTY_HOME, unread: { ...EMPTY_HOME.unread, messages: 1 } });
    device.deliverPush({ type: 'message', id: 'thr_1', patientId: MAYA.id });
    expect(await screen.findByRole('button', { name: 'Messages, 1 unread' })).toBeOnTheScreen();
  });
});

describe('denied permission', () => {
  beforeEach(async () => {
    device.isPermissionGranted = false;
    await renderSignedIn('', services);
    await screen.findByText(CARD_TITLE);
  });

  test('the Home card opens the system settings', async () => {
    await pressControl('Open system settings');
    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('granting it in the system settings removes the card', async () => {
    device.isPermissionGranted = true;
    returnFromBackground();
    await waitForRegistration();
    await waitFor(() => expect(screen.queryByText(CARD_TITLE)).not.toBeOnTheScreen());
  });

  test('a dismissal survives a restart', async () => {
    await pressControl(/^Dismiss/);
    screen.unmount();
    renderApp('', services);
    await screen.findByRole('button', { name: 'Messages, 0 unread' });
    expect(screen.queryByText(CARD_TITLE)).not.toBeOnTheScreen();
  });
});

describe('toggles', () => {
  test('a change saves only its own category', async () => {
    const requests = mockRoute('patch', '/notification-prefs', { ...DEFAULT_PREFS, alerts: false });
    await renderSignedIn('settings', services);
    await setSwitch('Alerts', false);
    await waitFor(() => expect(requests.map(({ body }) => body)).toEqual([{ alerts: false }]));
    expect(getSwitchValue('Alerts')).toBe(false);
  });

  test('a failed save is shown and the toggle reverts', async () => {
    mockRoute('patch', '/notification-prefs', new HttpResponse(null, { status: 502 }));
    await renderSignedIn('settings', services);
    await setSwitch('Alerts', false);
    expect(await screen.findByText("This change wasn't saved")).toBeOnTheScreen();
    expect(getSwitchValue('Alerts')).toBe(true);
  });
});

import { afterEach, beforeEach, describe, expect, jest, test } from '@jest/globals';
import { DAY_MS, HOUR_MS } from '@portal/domain';
import { render, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { createStore } from 'jotai';
import { HttpResponse } from 'msw';
import { createBrowserNotificationCenter } from '../../../../dev/browser/notification-center';
import { createLocalNotifier } from '../../../../dev/notifier/local-notifier';
import { listNewNotifications } from '../../../../dev/notifier/new-items';
import { listScheduledReminders } from '../../../../dev/notifier/reminders';
import { createPhoneNotificationCenter } from '../../../../dev/phone/notification-center';
import { createApp } from '../../src/create-app';
import { PATIENTS_QUERY_KEY } from '../../src/session/query-client';
import { sessionStateAtom } from '../../src/session/session-manager';
import { writeStoredSession } from '../../src/session/stored-session';
import { THREAD } from '../messages/sample-messages';
import { buildSession } from '../support/auth-stand-in';
import { mockRoute } from '../support/mock-api';
import { pressControl } from '../support/render-app';
import { buildAppointment, buildPage, LEO, MAYA, NOW } from '../support/sample-data';
import { createTestServices } from '../support/test-services';
import { mockDevice } from './mock-expo-notifications';
import { DEFAULT_PREFS } from './sample-prefs';

jest.mock(
  'expo-notifications',
  () => jest.requireActual('./mock-expo-notifications').notificationsMock,
);

const EMPTY_LISTS = { appointments: [], threads: [], broadcasts: [], documents: [] };
const BROADCAST = { id: 'bc_1', severity: 'info', patientIds: [MAYA.id, LEO.id] };
const UNREAD_THREAD = {
  ...THREAD,
  unreadCount: 1,
  lastMessageAt: NOW,
  lastMessage: { sender: 'staff', kind: 'text', body: 'Hello' },
};

function buildSnapshot(lists = {}, prefs = {}, patientIds = [MAYA.id]) {
  return {
    language: 'en',
    prefs: { ...DEFAULT_PREFS, ...prefs },
    patients: patientIds.map((patientId) => ({ patientId, ...EMPTY_LISTS, ...lists })),
  };
}

afterEach(() => {
  jest.useRealTimers();
});

describe('reminders', () => {
  function listDelayHours(appointment, prefs) {
    const recipient = { language: 'en', prefs: { ...DEFAULT_PREFS, ...prefs } };
    const reminders = listScheduledReminders([appointment], recipient, new Date(NOW));
    return reminders.map(({ delayMs }) => delayMs / HOUR_MS);
  }

  test('are due 72, 24 and 2 hours before a visit and when check-in opens', () => {
    expect(listDelayHours(buildAppointment(100 * HOUR_MS))).toEqual([28, 76, 98, 99.5]);
  });

  test('are skipped when their time has passed', () => {
    expect(listDelayHours(buildAppointment(HOUR_MS))).toEqual([0.5]);
  });

  test('follow the toggles', () => {
    const appointment = buildAppointment(100 * HOUR_MS);
    expect(listDelayHours(appointment, { appointments: false })).toEqual([28, 99.5]);
  });

  test("use the app's language", () => {
    const recipient = { language: 'es', prefs: DEFAULT_PREFS };
    const [reminder] = listScheduledReminders(
      [buildAppointment(HOUR_MS)],
      recipient,
      new Date(NOW),
    );
    expect(reminder.title).toBe('Ya puede registrar su llegada');
  });

  test('are not scheduled for a cancelled visit', () => {
    expect(listDelayHours(buildAppointment(25 * HOUR_MS, { status: 'cancelled' }))).toEqual([]);
  });

  test('of a replaced schedule never fire in the browser', () => {
    jest.useFakeTimers();
    const center = createBrowserNotificationCenter();
    const listener = jest.fn();
    center.onReceive(listener);
    center.replaceSchedule([{ data: 'original', delayMs: HOUR_MS }]);
    center.replaceSchedule([{ data: 'moved', delayMs: 2 * HOUR_MS }]);
    jest.advanceTimersByTime(2 * HOUR_MS);
    expect(listener.mock.calls).toEqual([[{ action: 'delivered', data: 'moved' }]]);
  });
});

describe('new items', () => {
  const listTitles = (previous, current) =>
    listNewNotifications(previous, current).map(({ title }) => title);

  test.each([
    ['New message', { threads: [UNREAD_THREAD] }],
    ['New document', { documents: [{ id: 'doc_1' }] }],
    ['New alert', { broadcasts: [BROADCAST] }],
    ['Appointment confirmed', { appointments: [buildAppointment(DAY_MS)] }],
  ])('"%s" shows once', (title, lists) => {
    expect(listTitles(buildSnapshot(), buildSnapshot(lists))).toEqual([title]);
    expect(listTitles(buildSnapshot(lists), buildSnapshot(lists))).toEqual([]);
  });

  test.each([
    ['Appointment changed', buildAppointment(2 * DAY_MS)],
    ['Appointment canceled', buildAppointment(DAY_MS, { status: 'cancelled' })],
    ["It's your turn", buildAppointment(DAY_MS, { status: 'checked_in', calledAt: NOW })],
  ])('a changed visit shows "%s"', (title, changed) => {
    const previous = buildSnapshot({ appointments: [buildAppointment(DAY_MS)] });
    expect(listTitles(previous, buildSnapshot({ appointments: [changed] }))).toEqual([title]);
  });

  test('items that exist at sign-in do not notify', () => {
    expect(listTitles(undefined, buildSnapshot({ threads: [UNREAD_THREAD] }))).toEqual([]);
  });

  test('only an urgent alert notifies with the alerts toggle off', () => {
    const broadcasts = [BROADCAST, { ...BROADCAST, id: 'bc_2', severity: 'urgent' }];
    const current = buildSnapshot({ broadcasts }, { alerts: false });
    expect(listTitles(buildSnapshot(), current)).toEqual(['Urgent alert']);
  });

  test('an alert for two patients notifies once', () => {
    const previous = buildSnapshot({}, {}, BROADCAST.patientIds);
    const current = buildSnapshot({ broadcasts: [BROADCAST] }, {}, BROADCAST.patientIds);
    expect(listTitles(previous, current)).toEqual(['New alert']);
  });
});

describe('in the app on a phone', () => {
  let device;
  let appStore;
  let deviceRequests;
  let services;

  const getAccount = () => appStore.get(sessionStateAtom).account;
  // A notification that shows at once is a request without a date.
  const listReminders = () => device.scheduledRequests.filter(({ trigger }) => trigger.date);
  const waitForScheduledCount = (count) =>
    waitFor(() => expect(listReminders()).toHaveLength(count));

  function startApp() {
    appStore = createStore();
    const notifier = createLocalNotifier(appStore, createPhoneNotificationCenter());
    const App = createApp({ ...services, notifier }, appStore);
    render(<App />);
  }

  beforeEach(async () => {
    device = mockDevice();
    deviceRequests = mockRoute('post', '/devices', new HttpResponse(null, { status: 204 }));
    mockRoute('get', '/notification-prefs', DEFAULT_PREFS);
    mockRoute('get', '/appointments', buildPage([buildAppointment(5 * DAY_MS)]));

    services = createTestServices();
    await writeStoredSession(services, buildSession());
    startApp();
    await waitForScheduledCount(4);
  });

  test('registration makes no push token call, which throws in Expo Go', async () => {
    await waitFor(() => expect(deviceRequests[0].body.pushToken).toMatch(/^local-/));
    expect(Notifications.getExpoPushTokenAsync).not.toHaveBeenCalled();
    expect(Notifications.addPushTokenListener).not.toHaveBeenCalled();
  });

  test('an offline restart schedules the reminders from the cached appointments', async () => {
    screen.unmount();
    await getAccount().close();
    device = mockDevice();
    services.networkMonitor.setOnline(false);

    startApp();

    await waitForScheduledCount(4);
  });

  test('a visit that staff moved has its reminders replaced on the next poll', async () => {
    mockRoute('get', '/appointments', buildPage([buildAppointment(HOUR_MS)]));
    await getAccount().queryClient.invalidateQueries({ queryKey: PATIENTS_QUERY_KEY });
    await waitForScheduledCount(1);
  });

  test('revoked access cancels the reminders on the next poll', async () => {
    mockRoute('get', '/patients', buildPage([]));
    await getAccount().queryClient.invalidateQueries();
    await waitForScheduledCount(0);
  });

  test('sign-out cancels the reminders', async () => {
    await pressControl('Settings');
    await pressControl('Sign out');
    await waitForScheduledCount(0);
  });
});

import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '@portal/domain';
import { act, screen, waitFor } from '@testing-library/react-native';
import { authenticateAsync } from 'expo-local-authentication';
import { AccessibilityInfo, AppState, Vibration } from 'react-native';
import { phoneBiometrics } from '../../phone/biometrics';
import { installFakeWebSocket } from '../messages/mock-thread';
import { mockRoute } from '../support/mock-api';
import { fillField, pressControl, renderApp, renderSignedIn } from '../support/render-app';
import { getSwitchValue, setSwitch } from '../support/switches';
import { buildAppointment, buildPage, EMPTY_HOME, LEO, MAYA, NOW } from '../support/sample-data';
import { createTestServices } from '../support/test-services';

jest.mock('expo-local-authentication', () => ({
  authenticateAsync: jest.fn(),
  isEnrolledAsync: async () => true,
}));

const CHECK_IN_PATH = 'appointments/apt_1/check-in';
const LEO_CALL_TEXT = 'The office is ready for Leo. Please come in.';
const MAYA_CALL_TEXT = 'The office is ready for Maya. Please come in.';
const WAITING_VISIT = buildAppointment(20 * MINUTE_MS, {
  status: 'checked_in',
  checkedInAt: NOW,
  peopleAhead: 2,
});

const appStateListeners = new Set();
let sockets;

function buildQueueVisit(patient, calledAt = null) {
  return {
    id: `apt_${patient.id}`,
    patientId: patient.id,
    practiceId: patient.practiceIds[0],
    patientFirstName: patient.firstName,
    providerName: 'Dr. Lee',
    calledAt,
    staffNote: null,
    version: 1,
  };
}

const mockQueue = (...visits) => mockRoute('get', '/queue', { visits });

async function waitForSocket() {
  await waitFor(() => expect(sockets.at(-1)?.isClosed).toBe(false));
  return sockets.at(-1);
}

async function sendHint() {
  (await waitForSocket()).onmessage({ data: '{"event":"appointment","id":"apt_1"}' });
}

async function callPatients(...patients) {
  await waitForSocket();
  mockQueue(...patients.map((patient) => buildQueueVisit(patient, NOW)));
  await sendHint();
}

async function setAppState(appState) {
  AppState.currentState = appState;
  await act(async () => appStateListeners.forEach((listener) => listener(appState)));
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Vibration, 'vibrate').mockReturnValue(undefined);
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  sockets = installFakeWebSocket();
  mockRoute('get', '/patients', buildPage([MAYA, LEO]));
  mockRoute('get', '/appointments/:id', WAITING_VISIT);
  mockQueue(buildQueueVisit(MAYA));
});

describe('the count', () => {
  test('follows a hint', async () => {
    await renderSignedIn(CHECK_IN_PATH);
    await screen.findByText('2 people are ahead of Maya');
    mockRoute('get', '/appointments/:id', { ...WAITING_VISIT, peopleAhead: 0 });
    await sendHint();
    expect(await screen.findByText('Nobody is ahead of Maya')).toBeOnTheScreen();
  });

  test('is marked as outdated offline', async () => {
    const { networkMonitor } = await renderSignedIn(CHECK_IN_PATH);
    await screen.findByText('2 people are ahead of Maya');
    networkMonitor.setOnline(false);
    expect(await screen.findByText(/this may be out of date/)).toBeOnTheScreen();
  });
});

test.each(['', 'appointments/apt_1', CHECK_IN_PATH])('the delay shows at "/%s"', async (path) => {
  const visit = buildAppointment(HOUR_MS, { delayMinutes: 20 });
  mockRoute('get', '/appointments/:id', visit);
  mockRoute('get', '/home', { ...EMPTY_HOME, nextAppointment: visit });
  await renderSignedIn(path);
  expect(await screen.findByText(/is running about 20 minutes late/)).toBeOnTheScreen();
});

test("a hint refreshes the family's agenda", async () => {
  await renderSignedIn('patients');
  await screen.findByText('Nobody has a visit coming up. Choose a patient to request one.');
  mockRoute('get', '/family', { members: [], visits: [WAITING_VISIT], charts: [] });
  await sendHint();
  expect(await screen.findByText('Checked in')).toBeOnTheScreen();
});

describe('the socket', () => {
  test("reopens for an added patient's practice", async () => {
    const addedPatient = { ...LEO, practiceIds: ['prac_other'] };
    mockRoute('post', '/patients', addedPatient);
    mockRoute('get', '/patients', buildPage([MAYA, addedPatient]));
    await renderSignedIn('patients/add');
    await waitForSocket();
    mockQueue(buildQueueVisit(MAYA), buildQueueVisit(addedPatient));
    await fillField('Invite code', 'ABCD2345');
    await pressControl('Add patient');
    await waitFor(() => expect(sockets.map((socket) => socket.isClosed)).toEqual([true, false]));
  });

  test('is open only in the foreground', async () => {
    await renderSignedIn();
    await waitForSocket();
    await setAppState('background');
    await setAppState('active');
    expect(sockets.map((socket) => socket.isClosed)).toEqual([true, false]);
  });

  test("closes after the day's last visit", async () => {
    await renderSignedIn();
    const socket = await waitForSocket();
    mockQueue();
    await sendHint();
    await waitFor(() => expect(socket.isClosed).toBe(true));
  });
});

describe('the takeover', () => {
  test('speaks the name of a patient who is not selected', async () => {
    await renderSignedIn(CHECK_IN_PATH);
    await callPatients(LEO);
    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
        `It's your turn. ${LEO_CALL_TEXT}`,
      ),
    );
  });

  test('preserves typed text', async () => {
    await renderSignedIn('settings/password');
    await fillField('Current password', 'maple river');
    await callPatients(LEO);
    await pressControl('Got it');
    expect(await screen.findByDisplayValue('maple river')).toBeOnTheScreen();
  });

  test('shows and vibrates once per call', async () => {
    await renderSignedIn();
    await callPatients(LEO);
    await pressControl('Got it');
    await callPatients(LEO, MAYA);
    await screen.findByText(MAYA_CALL_TEXT);
    expect(screen.queryByText(LEO_CALL_TEXT)).toBeNull();
    await waitFor(() => expect(Vibration.vibrate).toHaveBeenCalledTimes(2));
  });

  test('omits a call that was shown before a restart', async () => {
    const services = await renderSignedIn();
    await callPatients(LEO);
    await pressControl('Got it');
    await screen.unmountAsync();
    mockQueue(buildQueueVisit(LEO, NOW), buildQueueVisit(MAYA, NOW));
    renderApp('', services);
    await screen.findByText(MAYA_CALL_TEXT);
    expect(screen.queryByText(LEO_CALL_TEXT)).toBeNull();
  });

  test('omits an expired call', async () => {
    mockQueue(buildQueueVisit(LEO, addMilliseconds(NOW, -HOUR_MS)), buildQueueVisit(MAYA, NOW));
    await renderSignedIn();
    await screen.findByText(MAYA_CALL_TEXT);
    expect(screen.queryByText(LEO_CALL_TEXT)).toBeNull();
  });

  test('stays hidden until the app is unlocked', async () => {
    authenticateAsync.mockResolvedValue({ success: true });
    const services = createTestServices({ biometrics: phoneBiometrics });
    await renderSignedIn('settings', services);
    const toggleLabel = 'Lock with face or fingerprint';
    await setSwitch(toggleLabel, true);
    await waitFor(() => expect(getSwitchValue(toggleLabel)).toBe(true));
    await callPatients(LEO);
    await screen.findByText(LEO_CALL_TEXT);

    await setAppState('background');
    expect(screen.queryByText(LEO_CALL_TEXT, { includeHiddenElements: true })).toBeNull();

    await setAppState('active');
    expect(await screen.findByText(LEO_CALL_TEXT)).toBeVisible();
  });
});

import { describe, expect, jest, test } from '@jest/globals';
import { DAY_MS, MINUTE_MS } from '@portal/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';
import { AccessibilityInfo } from 'react-native';
import { createProblemResponse, mockRoute } from '../support/mock-api';
import { fillField, openLink, pressControl, renderSignedIn } from '../support/render-app';
import { buildAppointment, buildPage, EMPTY_HOME, LEO, MAYA, NOW } from '../support/sample-data';

const CHECKED_IN_TEXT = "You're checked in — we'll message you when it's your turn";
const OPEN_VISIT = buildAppointment(20 * MINUTE_MS);
const CHECKED_IN_VISIT = { ...OPEN_VISIT, status: 'checked_in', checkedInAt: NOW, version: 2 };

function renderDetail(appointment) {
  mockRoute('get', '/appointments/:id', appointment);
  return renderSignedIn('appointments/apt_1');
}

function renderCheckIn(appointment) {
  mockRoute('get', '/appointments/:id', appointment);
  return renderSignedIn('appointments/apt_1/check-in');
}

const getArrivalButton = () => screen.getByRole('button', { name: 'I have arrived' });

describe('the list', () => {
  test('Past lists past visits', async () => {
    const pastVisit = buildAppointment(-DAY_MS, { status: 'completed' });
    mockRoute('get', '/appointments', ({ query }) =>
      buildPage(query.period === 'past' ? [pastVisit] : []),
    );
    await renderSignedIn('appointments');
    await screen.findByText('No appointments yet');
    await pressControl('Past', 'tab');
    expect(await screen.findByText('Yesterday')).toBeOnTheScreen();
  });

  test.each([
    ['the first available time', []],
    [
      'Tue, Feb 9 (9:00 AM to 10:00 AM EST)',
      [{ from: '2027-02-09T14:00:00.000Z', to: '2027-02-09T15:00:00.000Z' }],
    ],
    [
      'Tue, Feb 9 to Fri, Feb 12',
      [{ from: '2027-02-09T14:00:00.000Z', to: '2027-02-12T15:00:00.000Z' }],
    ],
  ])('a request shows that it asked for %s', async (expectedText, preferredWindows) => {
    const request = buildAppointment(0, { status: 'requested', startsAt: null, preferredWindows });
    mockRoute('get', '/appointments', buildPage([request]));
    await renderSignedIn('appointments');
    expect(await screen.findByText(`You asked for ${expectedText}`)).toBeOnTheScreen();
  });

  test('a row opens from the cached list when the API is unreachable', async () => {
    mockRoute('get', '/appointments', buildPage([buildAppointment(DAY_MS)]));
    mockRoute('get', '/appointments/:id', HttpResponse.error());
    await renderSignedIn('appointments');
    await pressControl(/Tomorrow/);
    expect(await screen.findByText('Annual checkup')).toBeOnTheScreen();
  });
});

describe('the detail', () => {
  test.each([
    [/Nothing is booked yet/, 0, { status: 'requested', startsAt: null }],
    [/couldn't offer a visit/, 0, { status: 'declined', startsAt: null }],
    [/no need to check in/, DAY_MS, { visitType: 'phone' }],
    [/couldn't move this visit/, DAY_MS, { refusedChange: 'reschedule' }],
    [/didn't cancel this visit/, DAY_MS, { refusedChange: 'cancel' }],
    [/The office canceled/, DAY_MS, { status: 'cancelled', cancelCause: 'practice' }],
    [/marked this visit as missed/, -DAY_MS, { status: 'cancelled', cancelCause: 'no_show' }],
    [/hasn't answered your request/, -DAY_MS, { status: 'reschedule_requested' }],
    [/time of this visit has passed/, -DAY_MS, { status: 'checked_in' }],
  ])('explains the status with %s', async (expectedText, startsInMs, overrides) => {
    await renderDetail(buildAppointment(startsInMs, overrides));
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test("a link to another patient's visit selects that patient", async () => {
    mockRoute('get', '/patients', buildPage([MAYA, LEO]));
    await renderDetail(buildAppointment(DAY_MS, { patientId: LEO.id }));
    expect(await screen.findByText('Leo Reyes with Dr. Amara Osei')).toBeOnTheScreen();
  });

  test("another patient's visit is never announced under the selected patient's name", async () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
    mockRoute('get', '/patients', buildPage([MAYA, LEO]));
    await renderDetail(buildAppointment(DAY_MS, { patientId: LEO.id }));
    await waitFor(() => expect(announce).toHaveBeenCalledWith(expect.stringContaining('Leo')));
    expect(announce).not.toHaveBeenCalledWith(expect.stringContaining('Maya'));
  });

  test('a pending change names the requested provider', async () => {
    const visit = buildAppointment(DAY_MS, { status: 'reschedule_requested' });
    const { practiceId, practice, visitType, reason } = visit;
    const provider = { id: 'pr_2', name: 'Dr. Lena Park', specialty: 'Dermatology' };
    mockRoute('get', '/providers/pr_2', { ...provider, practiceId, practice, subscribed: true });
    await renderDetail({ ...visit, requestedChange: { providerId: 'pr_2', visitType, reason } });
    expect(await screen.findByText('With Dr. Lena Park')).toBeOnTheScreen();
  });

  test('a link to another visit closes the cancel dialog', async () => {
    const otherVisit = buildAppointment(DAY_MS, { id: 'apt_2', reason: 'Flu shot' });
    mockRoute('get', '/home', { ...EMPTY_HOME, nextAppointment: otherVisit });
    mockRoute('get', '/appointments/apt_1', buildAppointment(2 * DAY_MS));
    mockRoute('get', '/appointments/apt_2', otherVisit);
    await renderSignedIn();
    await screen.findByText('Next appointment');
    openLink('appointments/apt_1');
    await pressControl('Cancel');
    await screen.findByText('Keep appointment');

    openLink('appointments/apt_2');

    await screen.findByText('Flu shot');
    expect(screen.queryByText('Keep appointment')).not.toBeOnTheScreen();
  });

  test('the cancel dialog keeps its reason after it closes', async () => {
    await renderDetail(buildAppointment(DAY_MS));
    await pressControl('Cancel');
    await fillField('Reason (optional)', 'Feeling better');
    await pressControl('Keep appointment');
    await pressControl('Cancel');
    expect(await screen.findByLabelText('Reason (optional)')).toHaveDisplayValue('Feeling better');
  });

  test('a refused cancellation shows the current status', async () => {
    mockRoute('post', '/appointments/:id/cancel', createProblemResponse('wrong_status'));
    await renderDetail(buildAppointment(DAY_MS));
    await pressControl('Cancel');
    mockRoute('get', '/appointments/:id', buildAppointment(DAY_MS, { status: 'cancelled' }));
    await pressControl('Cancel appointment');
    expect(await screen.findByText(/The office canceled/)).toBeOnTheScreen();
  });
});

describe('check-in', () => {
  test('the button enables as the window opens', async () => {
    await renderCheckIn(buildAppointment(45 * MINUTE_MS));
    await screen.findByText('Check-in opens at 9:15 AM EST');
    expect(getArrivalButton()).toBeDisabled();

    const getRealTime = Date.now;
    const clockSpy = jest
      .spyOn(Date, 'now')
      .mockImplementation(() => getRealTime() + 16 * MINUTE_MS);
    await waitFor(() => expect(getArrivalButton()).toBeEnabled()).finally(() =>
      clockSpy.mockRestore(),
    );
  });

  test('409 already_checked_in is a success', async () => {
    mockRoute('post', '/appointments/:id/checkin', createProblemResponse('already_checked_in'));
    await renderCheckIn(OPEN_VISIT);
    await screen.findByText('I have arrived');
    mockRoute('get', '/appointments/:id', CHECKED_IN_VISIT);
    await pressControl('I have arrived');
    expect(await screen.findByText(CHECKED_IN_TEXT)).toBeOnTheScreen();
  });

  test('Home shows the check-in without another response', async () => {
    mockRoute('get', '/home', { ...EMPTY_HOME, nextAppointment: OPEN_VISIT });
    mockRoute('get', '/appointments/:id', OPEN_VISIT);
    mockRoute('post', '/appointments/:id/checkin', CHECKED_IN_VISIT);
    const { networkMonitor } = await renderSignedIn();
    await pressControl('Check in');
    await pressControl('I have arrived');
    await screen.findByText(CHECKED_IN_TEXT);
    networkMonitor.setOnline(false);
    await pressControl('Back');
    await screen.findByText('Next appointment');
    expect(screen.getByText('Checked in')).toBeOnTheScreen();
  });

  test('the button is disabled offline', async () => {
    const { networkMonitor } = await renderCheckIn(OPEN_VISIT);
    await screen.findByText('I have arrived');
    networkMonitor.setOnline(false);
    expect(await screen.findByText('Connect to check in')).toBeOnTheScreen();
    expect(getArrivalButton()).toBeDisabled();
  });

  test('an unreachable API asks to connect and allows a retry', async () => {
    mockRoute('post', '/appointments/:id/checkin', HttpResponse.error());
    await renderCheckIn(OPEN_VISIT);
    await pressControl('I have arrived');
    expect(await screen.findByText('Connect to check in')).toBeOnTheScreen();
    expect(getArrivalButton()).toBeEnabled();
  });

  test.each([
    ['detail', renderDetail],
    ['check-in', renderCheckIn],
  ])(
    'the %s screen withdraws a pending change before it checks in',
    async (_name, renderScreen) => {
      const withdrawals = mockRoute('post', '/appointments/:id/withdraw', OPEN_VISIT);
      mockRoute('post', '/appointments/:id/checkin', () => {
        if (withdrawals.length !== 1) return createProblemResponse('wrong_status');
        mockRoute('get', '/appointments/:id', CHECKED_IN_VISIT);
        return CHECKED_IN_VISIT;
      });
      await renderScreen({ ...OPEN_VISIT, status: 'cancel_requested' });
      await pressControl('Keep this time and check in');
      expect(await screen.findByText(CHECKED_IN_TEXT)).toBeOnTheScreen();
    },
  );
});

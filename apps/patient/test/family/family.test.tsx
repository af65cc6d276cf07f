import { describe, expect, jest, test } from '@jest/globals';
import { DAY_MS, MINUTE_MS } from '@portal/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { createEventInCalendarAsync } from 'expo-calendar/legacy';
import { Linking, Platform } from 'react-native';
import { createPhoneCalendar } from '../../phone/calendar';
import { phoneDirections } from '../../phone/directions';
import { createProblemResponse, mockRoute } from '../support/mock-api';
import { fillField, pressControl, renderApp, renderSignedIn } from '../support/render-app';
import {
  buildAppointment,
  buildPage,
  EMPTY_HOME,
  LEO,
  MAYA,
  NOW,
  PRACTICE,
} from '../support/sample-data';
import { createTestServices } from '../support/test-services';

jest.mock('expo-calendar/legacy', () => ({ createEventInCalendarAsync: jest.fn() }));

const MAYA_VISIT = buildAppointment(10 * MINUTE_MS);
const LEO_VISIT = buildAppointment(25 * MINUTE_MS, { id: 'apt_2', patientId: LEO.id });
const LEO_NEXT_VISIT_TEXT = 'Next: Today, 9:25 AM EST';

/** Returns the stored visits, which a check-in changes. */
function mockFamily(initialVisits, { leoUnread = EMPTY_HOME.unread, extraCharts = [] } = {}) {
  const visits = initialVisits.map((visit) => ({ ...visit }));
  const findVisit = ({ params }) => visits.find(({ id }) => id === params.id);
  const members = [MAYA, LEO].map(({ id }) => ({
    patientId: id,
    unread: id === LEO.id ? leoUnread : EMPTY_HOME.unread,
    nextVisitId: visits.find(({ patientId }) => patientId === id)?.id ?? null,
  }));
  const charts = members.map(({ patientId }) => ({ patientId, practiceId: PRACTICE.id }));
  mockRoute('get', '/patients', buildPage([MAYA, LEO]));
  mockRoute('get', '/family', { members, visits, charts: [...charts, ...extraCharts] });
  mockRoute('get', '/appointments/:id', findVisit);
  mockRoute('post', '/appointments/:id/checkin', (request) =>
    Object.assign(findVisit(request), { status: 'checked_in', checkedInAt: NOW, version: 2 }),
  );
  return visits;
}

describe('the switcher', () => {
  function waitForSavedFamily({ keyValueStore }, isSaved) {
    return waitFor(() =>
      expect([...keyValueStore.entries.keys()].some((key) => key.includes('family'))).toBe(isSaved),
    );
  }

  async function saveFamilyAndQuit() {
    const services = await renderSignedIn();
    await waitForSavedFamily(services, true);
    await screen.unmountAsync();
    mockRoute('get', '/family', createProblemResponse('unavailable'));
    return services;
  }

  test('opens from a chip that names who needs attention', async () => {
    mockFamily([], { leoUnread: { messages: 2, alerts: 0, documents: 1 } });
    await renderSignedIn();
    await pressControl('Maya Reyes, switch patient, Leo needs attention');
    expect(await screen.findByRole('button', { name: /^Leo Reyes.*3 unread$/ })).toBeOnTheScreen();
  });

  test('opens a saved visit offline, as its patient', async () => {
    mockFamily([LEO_VISIT]);
    const services = await saveFamilyAndQuit();
    services.networkMonitor.setOnline(false);
    renderApp('patients', services);
    await screen.findByText(LEO_NEXT_VISIT_TEXT);
    await pressControl(/Dr. Amara Osei/);
    expect(await screen.findByText('Annual checkup')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Leo Reyes, switch patient' })).toBeOnTheScreen();
  });

  test.each([
    ['patient', [MAYA]],
    ['practice', [MAYA, LEO]],
  ])('deletes its saved copy when a %s is revoked', async (_name, remainingPatients) => {
    mockFamily([LEO_VISIT], { extraCharts: [{ patientId: LEO.id, practiceId: 'prac_2' }] });
    const practiceIds = [PRACTICE.id, 'prac_2'];
    mockRoute('get', '/patients', buildPage([MAYA, { ...LEO, practiceIds }]));
    const services = await saveFamilyAndQuit();
    mockRoute('get', '/patients', buildPage(remainingPatients));
    renderApp('patients', services);
    await screen.findByText('Choose a patient');
    await waitForSavedFamily(services, false);
    await waitFor(() => expect(screen.queryByText(LEO_NEXT_VISIT_TEXT)).not.toBeOnTheScreen());
  });
});

describe('checking in together', () => {
  const PATH = 'appointments/apt_1/check-in';

  test('takes one tap', async () => {
    const visits = mockFamily([MAYA_VISIT, LEO_VISIT]);
    await renderSignedIn(PATH);
    await pressControl('Check in Maya and Leo');
    await screen.findByText('Maya and Leo are checked in');
    expect(visits.map(({ status }) => status)).toEqual(['checked_in', 'checked_in']);
  });

  test('reports a partial failure by name', async () => {
    mockFamily([MAYA_VISIT, LEO_VISIT]);
    mockRoute('post', '/appointments/apt_2/checkin', createProblemResponse('unavailable'));
    await renderSignedIn(PATH);
    await pressControl('Check in Maya and Leo');
    expect(await screen.findByText('Leo is not checked in')).toBeOnTheScreen();
    expect(await screen.findByText('Maya is checked in')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Check in Leo' })).toBeEnabled();
  });

  test.each([
    ['at another practice', { practiceId: 'prac_2' }],
    ['before its window', { startsAt: buildAppointment(DAY_MS).startsAt }],
    ['with a pending cancellation', { status: 'cancel_requested' }],
  ])('excludes a visit %s', async (_name, overrides) => {
    const leoUnread = { ...EMPTY_HOME.unread, messages: 1 };
    mockFamily([MAYA_VISIT, { ...LEO_VISIT, ...overrides }], { leoUnread });
    await renderSignedIn(PATH);
    await screen.findByRole('button', { name: /Leo needs attention/ });
    await screen.findByRole('button', { name: 'I have arrived' });
    expect(screen.queryByText('Here together?')).not.toBeOnTheScreen();
  });

  test('needs a network', async () => {
    mockFamily([MAYA_VISIT, LEO_VISIT]);
    const services = await renderSignedIn(PATH);
    await screen.findByText('Here together?');
    services.networkMonitor.setOnline(false);
    await screen.findByText('Connect to check in Maya and Leo.');
    expect(screen.getByRole('button', { name: 'Check in Maya and Leo' })).toBeDisabled();
  });
});

describe('a correction for another family member', () => {
  const STORED = {
    practiceId: PRACTICE.id,
    address: { line1: '14 Elm Street', line2: '', city: 'Troy', region: 'NY', postalCode: '12180' },
    phone: '(212) 555-0142',
    email: 'family@example.com',
    insurer: 'Hudson Health',
    memberId: 'MAYA-1',
    groupNumber: '',
    policyHolder: '',
    holderRelationship: '',
    version: 4,
    updatedAt: NOW,
  };

  /** Submits Maya's preregistration with one changed field, then chooses Leo. */
  async function correctAndChooseLeo(label, text) {
    mockFamily([buildAppointment(DAY_MS)]);
    const getStored = ({ params }) => ({ ...STORED, patientId: params.id });
    mockRoute('get', '/demographics/:id', getStored);
    mockRoute('post', '/appointments/apt_1/preregistration', buildAppointment(DAY_MS));
    const patches = mockRoute('patch', '/demographics/:id', getStored);
    const services = await renderSignedIn('appointments/apt_1/preregistration');
    await fillField(label, text);
    await pressControl('Save and submit');
    await pressControl('Leo Reyes', 'checkbox');
    return { patches, services };
  }

  test('sends only the changed section, with the version on screen', async () => {
    const { patches } = await correctAndChooseLeo('Street address', '9 Oak Avenue');
    await pressControl('Update Leo');
    await screen.findByText("Leo's details are updated");
    const address = { ...STORED.address, line1: '9 Oak Avenue' };
    expect(patches.map(({ params, body }) => [params.id, body])).toEqual([
      [LEO.id, { address, expectedVersion: 4 }],
    ]);
  });

  test("requires that member's own member ID", async () => {
    const { patches } = await correctAndChooseLeo('Insurer', 'Empire Care');
    await pressControl('Update Leo');
    await screen.findByText("Leo's member ID is required");
    await fillField("Leo's member ID", 'LEO-2');
    await pressControl('Update Leo');
    await screen.findByText("Leo's details are updated");
    expect(patches).toMatchObject([
      { body: { insurance: { insurer: 'Empire Care', memberId: 'LEO-2' } } },
    ]);
  });

  test('reports a version conflict by name and practice', async () => {
    await correctAndChooseLeo('City', 'Albany');
    mockRoute('patch', '/demographics/:id', createProblemResponse('version_conflict'));
    await pressControl('Update Leo');
    await screen.findByText(`Leo's details were not updated at ${PRACTICE.name}`);
    expect(screen.getByText(/^Someone else just changed them/)).toBeOnTheScreen();
  });

  test('needs a network', async () => {
    const { services } = await correctAndChooseLeo('City', 'Albany');
    services.networkMonitor.setOnline(false);
    await screen.findByText('Connect to update other family members.');
    expect(screen.getByRole('button', { name: 'Update Leo' })).toBeDisabled();
  });
});

describe('the phone adapters', () => {
  function openAppointment(overrides) {
    mockFamily([buildAppointment(DAY_MS, overrides)]);
    const adapters = { calendar: createPhoneCalendar(), directions: phoneDirections };
    return renderSignedIn('appointments/apt_1', createTestServices(adapters));
  }

  test("the calendar event has the practice's time and no reason", async () => {
    await openAppointment({ startsAt: '2027-03-14T13:00:00.000Z' });
    await pressControl('Add to calendar');
    await waitFor(() =>
      expect(createEventInCalendarAsync).toHaveBeenLastCalledWith({
        title: "Maya's appointment, 9:00 AM EDT",
        startDate: new Date('2027-03-14T13:00:00Z'),
        endDate: new Date('2027-03-14T13:20:00Z'),
        timeZone: 'America/New_York',
        location: '120 River Road, Albany',
        notes: expect.not.stringContaining('checkup'),
      }),
    );
  });

  test('a calendar failure is shown', async () => {
    createEventInCalendarAsync.mockRejectedValueOnce(new Error('No Activity found'));
    await openAppointment();
    await pressControl('Add to calendar');
    expect(await screen.findByText(/^The calendar didn't open/)).toBeOnTheScreen();
  });

  test('only iOS lacks the calendar at version 16', () => {
    const versionSpy = jest.spyOn(Platform, 'Version', 'get').mockReturnValue('16.4');
    const calendar = createPhoneCalendar();
    versionSpy.mockRestore();
    expect(calendar === undefined).toBe(Platform.OS === 'ios');
  });

  test('directions encode the address', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await openAppointment({ practice: { ...PRACTICE, address: '5th & Main #2' } });
    await pressControl('Directions');
    const prefix = Platform.select({
      ios: 'https://maps.apple.com/?daddr=',
      android: 'https://www.google.com/maps/dir/?api=1&destination=',
    });
    const expectedUrl = `${prefix}5th%20%26%20Main%20%232%2C%20Albany`;
    await waitFor(() => expect(openUrl).toHaveBeenCalledWith(expectedUrl));
  });
});

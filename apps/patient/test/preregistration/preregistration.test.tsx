import { describe, expect, jest, test } from '@jest/globals';
import { ProblemError } from '@portal/api-client';
import { DAY_MS, MINUTE_MS } from '@portal/domain';
import { screen } from '@testing-library/react-native';
import { EMAIL, PASSWORD } from '../support/auth-stand-in';
import { buildProblem, createProblemResponse, mockRoute } from '../support/mock-api';
import { fillField, pressControl, renderApp, renderSignedIn } from '../support/render-app';
import { buildAppointment, EMPTY_HOME, MAYA, NOW, PRACTICE } from '../support/sample-data';

const PATH = 'appointments/apt_1/preregistration';
const STORED_VALUES = {
  address: { line1: '14 Elm Street', line2: '2B', city: 'Troy', region: 'NY', postalCode: '12180' },
  phone: '(212) 555-0142',
  email: 'family@example.com',
  insurer: 'Hudson Health',
  memberId: 'HH-0042',
  groupNumber: '7710',
  policyHolder: 'Elena Reyes',
  holderRelationship: 'Parent',
};

function mockDemographics(overrides = {}) {
  const metadata = { patientId: MAYA.id, practiceId: PRACTICE.id, version: 1, updatedAt: NOW };
  const demographics = { ...metadata, ...STORED_VALUES, ...overrides };
  return mockRoute('get', `/demographics/${MAYA.id}`, demographics);
}

function mockSubmission(appointment) {
  return mockRoute('post', `/${PATH}`, { ...appointment, preregStatus: 'submitted', version: 2 });
}

async function openPreregistration(appointment = buildAppointment(5 * DAY_MS)) {
  mockRoute('get', '/home', { ...EMPTY_HOME, nextAppointment: appointment });
  mockRoute('get', '/appointments/apt_1', appointment);
  const reads = mockDemographics();
  const submissions = mockSubmission(appointment);
  return { reads, submissions, services: await renderSignedIn(PATH) };
}

const findConfirmation = () => screen.findByText('Maya Reyes is preregistered');

describe('form', () => {
  test("every field is prefilled from the chart at the visit's practice", async () => {
    const { reads } = await openPreregistration();
    const { address, ...otherValues } = STORED_VALUES;
    for (const value of Object.values({ ...address, ...otherValues })) {
      expect(await screen.findByDisplayValue(value)).toBeOnTheScreen();
    }
    expect(reads[0].query).toEqual({ practiceId: PRACTICE.id });
  });

  test('name and birth date are text, not inputs', async () => {
    await openPreregistration();
    expect(await screen.findByText('Maya Reyes')).toBeOnTheScreen();
    expect(screen.getByText('Jan 1, 2018')).toBeOnTheScreen();
  });

  test('"Everything is correct" submits the stored values', async () => {
    const { submissions } = await openPreregistration();
    await pressControl('Everything is correct');
    await findConfirmation();
    expect(submissions.map(({ body }) => body)).toEqual([{ ...STORED_VALUES, expectedVersion: 1 }]);
  });

  test('undoing an edit restores "Everything is correct"', async () => {
    await openPreregistration();
    await fillField('City', 'Albany');
    await screen.findByText('Save and submit');
    await fillField('City', 'Troy');
    expect(await screen.findByText('Everything is correct')).toBeOnTheScreen();
  });

  test.each([
    ['Postal code', '1220', 'Enter a valid postal code'],
    ['Phone', '555-0142', 'Enter a valid phone number, with its area code'],
    ['E-mail', 'family@example', 'Enter an e-mail address like name@example.com'],
    ['Member ID', '', 'Member ID is required'],
  ])('an invalid %s blocks the submission and keeps its text', async (label, text, message) => {
    const { submissions } = await openPreregistration();
    await fillField(label, text);
    await pressControl('Save and submit');
    expect(await screen.findByHintText(message)).toHaveDisplayValue(text);
    expect(submissions).toEqual([]);
  });

  test('a failed submission is shown and keeps the edits', async () => {
    await openPreregistration();
    mockRoute('post', `/${PATH}`, createProblemResponse('internal_error'));
    await fillField('City', 'Albany');
    await pressControl('Save and submit');
    await screen.findByText(/^That didn't work/);
    expect(screen.getByLabelText('City')).toHaveDisplayValue('Albany');
  });

  test('offline, the button is disabled with its reason', async () => {
    const { services } = await openPreregistration();
    await screen.findByText('Everything is correct');
    services.networkMonitor.setOnline(false);
    await screen.findByText(/^Connect to submit/);
    expect(screen.getByRole('button', { name: 'Everything is correct' })).toBeDisabled();
  });
});

describe('draft', () => {
  test('it survives leaving, while unedited fields follow the server', async () => {
    await openPreregistration();
    await fillField('City', 'Albany');
    await pressControl('Back');
    mockDemographics({ memberId: 'HH-0099' });
    await pressControl('Preregister');
    expect(await screen.findByDisplayValue('HH-0099')).toBeOnTheScreen();
    expect(screen.getByLabelText('City')).toHaveDisplayValue('Albany');
  });

  test('it survives a restart', async () => {
    const { services } = await openPreregistration();
    await fillField('City', 'Albany');
    await screen.unmountAsync();
    renderApp(PATH, services);
    expect(await screen.findByLabelText('City')).toHaveDisplayValue('Albany');
    expect(screen.getByText('Save and submit')).toBeOnTheScreen();
  });

  test('it survives session expiry', async () => {
    const { services } = await openPreregistration();
    const expiry = new ProblemError(buildProblem('unauthenticated'));
    jest.spyOn(services.auth, 'refreshSession').mockRejectedValue(expiry);
    mockRoute('post', `/${PATH}`, createProblemResponse('unauthenticated'));
    await fillField('City', 'Albany');
    await pressControl('Save and submit');

    await fillField('Password', PASSWORD);
    await fillField('E-mail', EMAIL);
    await pressControl('Sign in');
    await pressControl('Preregister');
    expect(await screen.findByLabelText('City')).toHaveDisplayValue('Albany');
  });

  test('a submission replaces it with the saved values', async () => {
    await openPreregistration();
    await fillField('Phone', '2125550177');
    mockDemographics({ phone: '(212) 555-0177', version: 2 });
    await pressControl('Save and submit');
    await findConfirmation();
    await pressControl('Review details');
    expect(await screen.findByLabelText('Phone')).toHaveDisplayValue('(212) 555-0177');
  });
});

describe('a value that changed on the server while the form was open', () => {
  function mockConcurrentChange() {
    mockDemographics({ memberId: 'HH-0099', version: 2 });
    mockRoute('post', `/${PATH}`, createProblemResponse('version_conflict'));
  }

  test('is shown for review instead of being overwritten', async () => {
    await openPreregistration();
    await screen.findByDisplayValue('HH-0042');
    mockConcurrentChange();
    await pressControl('Everything is correct');
    await screen.findByText(/^Some details were just updated/);
    await screen.findByDisplayValue('HH-0099');
    expect(screen.getByText('Everything is correct')).toBeOnTheScreen();
  });

  test('is submitted together with the edits after the review', async () => {
    await openPreregistration();
    await fillField('Group number', '8800');
    mockConcurrentChange();
    await pressControl('Save and submit');
    await screen.findByDisplayValue('HH-0099');
    const submissions = mockSubmission(buildAppointment(5 * DAY_MS));
    await pressControl('Save and submit');
    await findConfirmation();
    expect(submissions).toMatchObject([
      { body: { groupNumber: '8800', memberId: 'HH-0099', expectedVersion: 2 } },
    ]);
  });
});

describe('states without the form', () => {
  const submitted = { preregStatus: 'submitted' };

  test.each([
    [/^It opens on Thursday, February 4 at 9:00 AM EST/, 10 * DAY_MS, {}],
    [/once the office has confirmed it/, DAY_MS, { status: 'reschedule_requested' }],
    ['Preregistration is closed', -16 * MINUTE_MS, {}],
    [/^Maya is already checked in/, MINUTE_MS, { ...submitted, status: 'checked_in' }],
    [/^Not available in the app/, DAY_MS, { practice: { ...PRACTICE, subscribed: false } }],
    [/^Check-in opens on Saturday, February 6 at 8:30 AM EST/, 5 * DAY_MS, submitted],
    [/no need to check in/, DAY_MS, { ...submitted, visitType: 'phone' }],
  ])('%s', async (text, startsInMs, overrides) => {
    await openPreregistration(buildAppointment(startsInMs, overrides));
    expect(await screen.findByText(text)).toBeOnTheScreen();
    expect(screen.queryByText(/^(Everything is correct|Check in)$/)).not.toBeOnTheScreen();
  });
});

import { beforeEach, describe, expect, test } from '@jest/globals';
import { ProblemError } from '@portal/api-client';
import { DAY_MS } from '@portal/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { HttpResponse } from 'msw';
import { EMAIL, PASSWORD } from '../support/auth-stand-in';
import { buildProblem, createProblemResponse, mockRoute } from '../support/mock-api';
import { fillField, pressControl, renderApp, renderSignedIn } from '../support/render-app';
import { buildAppointment, buildPage, PRACTICE } from '../support/sample-data';

const FORM_PATH = 'appointments/request';
const SENT_TEXT = 'Request sent for Maya';
const REQUEST = buildAppointment(0, { status: 'requested', startsAt: null });
const PROVIDERS = ['Dr. Amara Osei', 'Dr. Lena Park', 'Dr. José Muñoz'].map((name, index) => ({
  id: `pr_${index + 1}`,
  name,
  specialty: 'Pediatrics',
  practiceId: PRACTICE.id,
  subscribed: true,
  practice: PRACTICE,
}));

beforeEach(() => {
  const lastVisit = buildAppointment(-DAY_MS, { id: 'apt_0', providerId: 'pr_2' });
  mockRoute('get', '/providers', buildPage(PROVIDERS));
  mockRoute('get', '/appointments', buildPage([lastVisit]));
  mockRoute('get', '/appointments/:id', REQUEST);
});

async function renderFilledForm() {
  const services = await renderSignedIn(FORM_PATH);
  await fillField('Reason', 'Sore throat');
  return services;
}

async function addPreferredTime(day, dayPart) {
  await pressControl('Add a preferred time');
  await pressControl(day, 'radio');
  await pressControl(dayPart);
}

async function submitRequest(expectedText = SENT_TEXT) {
  await pressControl('Send request');
  await screen.findByText(expectedText);
}

function restartApp(services) {
  screen.unmount();
  renderApp(FORM_PATH, services);
}

describe('the provider', () => {
  test("defaults to the patient's last one", async () => {
    await renderSignedIn(FORM_PATH);
    await screen.findByRole('button', { name: 'Change provider' });
    expect(screen.getByText('Dr. Lena Park')).toBeOnTheScreen();
  });

  test('comes from the route when it names one', async () => {
    await renderSignedIn(`${FORM_PATH}?providerId=pr_3`);
    await screen.findByRole('button', { name: 'Change provider' });
    expect(screen.getByText('Dr. José Muñoz')).toBeOnTheScreen();
  });

  test('is required when the route names one who takes no requests', async () => {
    await renderSignedIn(`${FORM_PATH}?providerId=pr_other`);
    await pressControl('Send request');
    expect(await screen.findByText('Provider is required')).toBeOnTheScreen();
  });

  test('is searchable without case or accents', async () => {
    await renderSignedIn(FORM_PATH);
    await pressControl('Change provider');
    await fillField('Provider', 'MUNOZ jose');
    expect(screen.getByText(/^Dr\. /)).toHaveTextContent('Dr. José Muñoz');
  });
});

test('the reason counts an emoji as one character', async () => {
  await renderSignedIn(FORM_PATH);
  await fillField('Reason', '🤒'.repeat(300));
  expect(await screen.findByText('300 of 300 characters')).toBeOnTheScreen();
});

describe('preferred times', () => {
  test('are limited to three', async () => {
    await renderFilledForm();
    for (const dayPart of ['Morning', 'Afternoon', 'Evening']) {
      await addPreferredTime('Tuesday, February 9', dayPart);
    }
    expect(screen.getAllByRole('button', { name: /^Remove Tuesday/ })).toHaveLength(3);
    expect(screen.queryByRole('button', { name: 'Add a preferred time' })).toBeNull();
  });

  test("exclude a day that is over in the practice's zone", async () => {
    const practice = { ...PRACTICE, timeZone: 'Pacific/Auckland' };
    mockRoute('get', '/providers', buildPage([{ ...PROVIDERS[0], practice }]));
    await renderFilledForm();
    await pressControl('Add a preferred time');
    expect(screen.getByRole('radio', { name: 'Monday, February 1' })).toBeDisabled();
    expect(screen.getByRole('radio', { name: 'Tuesday, February 2' })).toBeEnabled();
  });

  test('show the refusal of a window that has passed', async () => {
    const errors = [{ field: 'preferredWindows.0', code: 'past_window', detail: 'Past' }];
    mockRoute('post', '/appointments', createProblemResponse('invalid_input', errors));
    await renderFilledForm();
    await addPreferredTime('Monday, February 1', 'Morning');
    await pressControl('Send request');
    expect(await screen.findByText(/This time has passed/)).toBeOnTheScreen();
  });
});

describe('the draft', () => {
  test('survives a restart', async () => {
    const services = await renderFilledForm();
    await addPreferredTime('Tuesday, February 9', 'Morning');
    restartApp(services);
    expect(await screen.findByLabelText('Reason')).toHaveDisplayValue('Sore throat');
    expect(screen.getByText('Tuesday, February 9')).toBeOnTheScreen();
  });

  test('survives session expiry', async () => {
    mockRoute('post', '/appointments', createProblemResponse('unauthenticated'));
    const { auth } = await renderFilledForm();
    auth.refreshSession = () => Promise.reject(new ProblemError(buildProblem('unauthenticated')));
    await submitRequest(/Please sign in again/);
    await fillField('E-mail', EMAIL);
    await fillField('Password', PASSWORD);
    await pressControl('Sign in');
    await pressControl('Request appointment');
    expect(await screen.findByLabelText('Reason')).toHaveDisplayValue('Sore throat');
  });

  test('is discarded once the request is sent', async () => {
    mockRoute('post', '/appointments', REQUEST);
    await renderFilledForm();
    await submitRequest();
    await pressControl('Request appointment');
    expect(await screen.findByLabelText('Reason')).toHaveDisplayValue('');
  });
});

describe('duplicate prevention', () => {
  const listKeys = (requests) => requests.map(({ headers }) => headers['idempotency-key']);

  test('a double tap sends one request', async () => {
    const requests = mockRoute('post', '/appointments', REQUEST);
    await renderFilledForm();
    const button = screen.getByRole('button', { name: 'Send request' });
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await screen.findByText(SENT_TEXT);
    expect(requests).toHaveLength(1);
  });

  test('a retry after a lost response and a restart repeats the key', async () => {
    const lostRequests = mockRoute('post', '/appointments', HttpResponse.error());
    const services = await renderFilledForm();
    await submitRequest(/couldn't reach the office/);
    const retries = mockRoute('post', '/appointments', REQUEST);
    restartApp(services);
    await submitRequest();
    expect(listKeys(retries)).toEqual([expect.any(String)]);
    expect(listKeys(retries)).toEqual(listKeys(lostRequests));
  });

  test('the same content gets a new key after a success', async () => {
    const requests = mockRoute('post', '/appointments', REQUEST);
    await renderFilledForm();
    await submitRequest();
    await pressControl('Request appointment');
    await fillField('Reason', 'Sore throat');
    await submitRequest();
    expect(new Set(listKeys(requests)).size).toBe(2);
  });
});

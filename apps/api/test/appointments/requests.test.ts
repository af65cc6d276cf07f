import { DAY_MS } from '@portal/domain';
import { expect } from 'vitest';
import { createClinic, requestVisit, signInAgain } from '../support/factories';
import { test as baseTest } from '../support/fixtures';
import {
  countStatuses,
  expectFieldError,
  expectProblem,
  runConcurrently,
} from '../support/responses';

const WINDOW = { from: '2027-02-02T13:00:00.000Z', to: '2027-02-02T17:00:00.000Z' };
const KEY_HEADER = { 'Idempotency-Key': 'request-1' };

const test = baseTest.extend({
  sendRequest: ({ clinic, account }, provide) => {
    const form = {
      patientId: account.patientId,
      providerId: clinic.provider.id,
      reason: 'Sore throat',
      visitType: 'phone',
    };
    return provide((fields, headers) =>
      account.send('POST', '/appointments', { ...form, ...fields }, headers),
    );
  },
});

test('a request reaches staff without a time', async ({ clinic, sendRequest }) => {
  await sendRequest({ preferredWindows: [WINDOW] });

  expect((await clinic.staff.get('/staff/appointments')).items).toMatchObject([
    {
      status: 'requested',
      startsAt: null,
      reason: 'Sore throat',
      preferredWindows: [WINDOW],
      overdue: false,
    },
  ]);
});

test('a reason of 300 emoji is stored', async ({ sendRequest }) => {
  const reason = '🤒'.repeat(300);

  expect((await sendRequest({ reason })).body.reason).toBe(reason);
});

test.for([
  ['past_window', { from: '2027-01-31T13:00:00Z', to: '2027-01-31T17:00:00Z' }],
  ['reversed_window', { from: WINDOW.to, to: WINDOW.from }],
])('a %s is refused by its index', async ([code, window], { sendRequest }) => {
  expectFieldError(
    await sendRequest({ preferredWindows: [WINDOW, window] }),
    'preferredWindows.1',
    code,
  );
});

test('an unsubscribed provider takes no request', async ({ clinic, sendRequest }) => {
  const provider = await clinic.staff.post('/staff/providers', {
    name: 'Dr. Lena Park',
    specialty: 'Cardiology',
    subscribed: false,
  });

  expectProblem(await sendRequest({ providerId: provider.id }), 422, 'not_subscribed');
});

test('a provider of an unlinked practice takes no request', async ({ api, sendRequest }) => {
  const { provider } = await createClinic(api);

  expectProblem(await sendRequest({ providerId: provider.id }), 422, 'practice_not_linked');
});

test.for([
  ['one key', () => KEY_HEADER],
  ['different keys', (index) => ({ 'Idempotency-Key': `phone-${index}` })],
  ['no key', () => ({})],
])(
  'identical concurrent requests with %s create one',
  async ([, getHeaders], { clinic, sendRequest }) => {
    const responses = await runConcurrently(5, (index) => sendRequest({}, getHeaders(index)));

    expect(countStatuses(responses)).toEqual({ 201: 5 });
    expect((await clinic.staff.get('/staff/appointments')).items).toHaveLength(1);
  },
);

test('a repeated key returns the request after staff confirmed it', async ({
  clinic,
  sendRequest,
}) => {
  const { id } = (await sendRequest({}, KEY_HEADER)).body;
  await clinic.staff.post(`/staff/appointments/${id}/confirm`, { startsAt: WINDOW.from });

  expect((await sendRequest({}, KEY_HEADER)).body).toMatchObject({ id, status: 'confirmed' });
});

test('a key cannot be reused with another body', async ({ sendRequest }) => {
  await sendRequest({}, KEY_HEADER);

  expectProblem(await sendRequest({ reason: 'Rash' }, KEY_HEADER), 409, 'idempotency_key_reused');
});

test('a declined request can be made again', async ({ clinic, sendRequest }) => {
  const { id } = (await sendRequest()).body;
  await clinic.staff.post(`/staff/appointments/${id}/decline`);

  expect((await sendRequest()).body.status).toBe('requested');
});

test('a request whose windows pass stays upcoming and becomes overdue', async ({
  api,
  clinic,
  account,
}) => {
  const { id } = await requestVisit(clinic, account, { preferredWindows: [WINDOW] });

  api.clock.advanceBy(2 * DAY_MS);

  const laterAccount = await signInAgain(api, account);
  const upcoming = await laterAccount.get(
    `/appointments?patientId=${account.patientId}&period=upcoming`,
  );
  expect(upcoming.items).toMatchObject([{ id }]);
  expect((await clinic.staff.get('/staff/appointments')).items).toMatchObject([{ overdue: true }]);
});

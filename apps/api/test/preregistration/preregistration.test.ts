import { DAY_MS, MINUTE_MS } from '@portal/domain';
import { expect } from 'vitest';
import { bookVisit, createAccount, createClinic, VALID_DEMOGRAPHICS } from '../support/factories';
import { test as baseTest } from '../support/fixtures';
import {
  countStatuses,
  expectFieldError,
  expectProblem,
  runConcurrently,
} from '../support/responses';

const test = baseTest.extend({
  visit: async ({ clinic, account }, provide) =>
    provide(await bookVisit(clinic, account.patientId, 5 * DAY_MS)),
});

function submitForm(account, { id }, fields) {
  return account.send('POST', `/appointments/${id}/preregistration`, {
    ...VALID_DEMOGRAPHICS,
    ...fields,
  });
}

const getDemographics = (account) => account.get(`/demographics/${account.patientId}`);
const listSubmissions = async (clinic) => (await clinic.staff.get('/staff/preregistrations')).items;
const sendReview = (clinic, { id }) =>
  clinic.staff.send('POST', `/staff/preregistrations/${id}/review`);

async function getPreregStatus(account, { id }) {
  return (await account.get(`/appointments/${id}`)).preregStatus;
}

test('a submission updates the chart and the visit', async ({ clinic, account, visit }) => {
  await submitForm(account, visit);

  expect(await getPreregStatus(account, visit)).toBe('submitted');
  expect(await clinic.staff.get(`/staff/patients/${account.patientId}/demographics`)).toMatchObject(
    VALID_DEMOGRAPHICS,
  );
});

test.for([
  ['memberId', 'required', { memberId: ' ' }],
  ['phone', 'invalid_phone', { phone: '555-0142' }],
  ['email', 'invalid_email', { email: 'family@example' }],
  [
    'address.postalCode',
    'invalid_postal_code',
    { address: { ...VALID_DEMOGRAPHICS.address, postalCode: '1220' } },
  ],
])('%s is refused as %s', async ([field, code, fields], { account, visit }) => {
  expectFieldError(await submitForm(account, visit, fields), field, code);
  expect(await getPreregStatus(account, visit)).toBe('not_started');
});

test('a missing member ID is reported together with other errors', async ({ account, visit }) => {
  const response = await submitForm(account, visit, { phone: '', email: '', memberId: '' });

  expect(response.body.errors.map((error) => error.field)).toEqual(['phone', 'email', 'memberId']);
});

test('confirming an incomplete chart is refused', async ({ account, visit }) => {
  const response = await submitForm(account, visit, await getDemographics(account));

  expectProblem(response, 400, 'invalid_input');
});

test('a patient without an insurer needs no member ID', async ({ account, visit }) => {
  expect((await submitForm(account, visit, { insurer: null, memberId: '' })).status).toBe(200);
});

test('an early submission leaves the chart unchanged', async ({ clinic, account }) => {
  const visit = await bookVisit(clinic, account.patientId, 7 * DAY_MS + 1);

  expectProblem(await submitForm(account, visit), 422, 'too_early');
  expect(await getDemographics(account)).toMatchObject({ phone: '' });
});

test('preregistering inside the check-in window does not check in', async ({ clinic, account }) => {
  const visit = await bookVisit(clinic, account.patientId, 20 * MINUTE_MS);

  expect((await submitForm(account, visit)).body).toMatchObject({
    status: 'confirmed',
    checkedInAt: null,
  });
});

test("the practice's country selects the postal pattern", async ({ api }) => {
  const account = await createAccount(await createClinic(api, { country: 'CA' }));
  const address = { ...VALID_DEMOGRAPHICS.address, postalCode: 'k1a0b1' };

  const saved = await account.put(`/demographics/${account.patientId}`, {
    ...VALID_DEMOGRAPHICS,
    address,
  });

  expect(saved.address.postalCode).toBe('K1A 0B1');
});

test('staff see changed values, and no change of formatting', async ({
  clinic,
  account,
  visit,
}) => {
  await account.put(`/demographics/${account.patientId}`, VALID_DEMOGRAPHICS);
  await sendReview(clinic, (await listSubmissions(clinic))[0]);

  await submitForm(account, visit, { phone: '212.555.0142', memberId: 'HH-0099' });

  expect(await listSubmissions(clinic)).toMatchObject([
    {
      appointmentId: visit.id,
      changes: [{ field: 'memberId', before: 'HH-0042', after: 'HH-0099' }],
    },
  ]);
});

test('identical concurrent submissions make one review task', async ({
  clinic,
  account,
  visit,
}) => {
  const responses = await runConcurrently(4, () => submitForm(account, visit));

  expect(countStatuses(responses)).toEqual({ 200: 4 });
  expect(await listSubmissions(clinic)).toHaveLength(1);
});

test('a visit is reviewed once all of its submissions are', async ({ clinic, account, visit }) => {
  await submitForm(account, visit);
  await submitForm(account, visit, { memberId: 'HH-0099' });
  const [first, second] = await listSubmissions(clinic);

  await sendReview(clinic, first);
  expect(await getPreregStatus(account, visit)).toBe('submitted');

  await sendReview(clinic, second);
  expect(await getPreregStatus(account, visit)).toBe('reviewed');
});

test('one of two concurrent reviews is told of the other', async ({ clinic, account, visit }) => {
  await submitForm(account, visit);
  const [submission] = await listSubmissions(clinic);

  const responses = await runConcurrently(2, () => sendReview(clinic, submission));

  expect(countStatuses(responses)).toEqual({ 204: 1, 409: 1 });
});

test("a submission names its visit's time", async ({ clinic, account, visit }) => {
  await submitForm(account, visit);

  expect(await listSubmissions(clinic)).toMatchObject([
    { appointment: { status: 'confirmed', startsAt: visit.startsAt } },
  ]);
});

test('the summary counts only unreviewed submissions', async ({ clinic, account, visit }) => {
  await submitForm(account, visit);
  await submitForm(account, visit, { memberId: 'HH-0099' });
  await sendReview(clinic, (await listSubmissions(clinic))[0]);

  expect(await clinic.staff.get('/staff/preregistrations/summary')).toEqual({ unreviewedCount: 1 });
});

test('an outdated expectedVersion cannot overwrite a newer change', async ({ account, visit }) => {
  const { version } = await getDemographics(account);
  await submitForm(account, visit, { memberId: 'HH-0099', expectedVersion: version });

  const response = await submitForm(account, visit, { expectedVersion: version });

  expectProblem(response, 409, 'version_conflict');
  expect(await getDemographics(account)).toMatchObject({ memberId: 'HH-0099' });
});

test('a repeated submission passes with its original expectedVersion', async ({
  account,
  visit,
}) => {
  const { version } = await getDemographics(account);
  await submitForm(account, visit, { expectedVersion: version });

  expect((await submitForm(account, visit, { expectedVersion: version })).status).toBe(200);
});

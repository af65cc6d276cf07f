import { DAY_MS, HOUR_MS, MAX_BULK_INVITES } from '@portal/domain';
import { expect } from 'vitest';
import { searchAudit } from '../support/audit';
import {
  bookVisit,
  createChart,
  createClinic,
  createEmail,
  createKeyClient,
  PASSWORD,
  revokeAccess,
  setClinicLicense,
} from '../support/factories';
import { test } from '../support/fixtures';
import { postImport } from '../support/imports';
import { expectProblem, listIds, runConcurrently } from '../support/responses';

const PATH = '/staff/bulk-invites';

async function createCandidate(clinic, startsInMs = DAY_MS, chartFields = {}) {
  const chart = await createChart(clinic, chartFields);
  const visit = await bookVisit(clinic, chart.id, startsInMs, { allowOverlap: true });
  return { ...chart, visitId: visit.id };
}

async function issueSlips(clinic, filter = {}) {
  return (await clinic.staff.post(PATH, filter)).slips;
}

function signUp(api, { invite }) {
  const body = { email: createEmail(), password: PASSWORD, inviteCode: invite.code };
  return api.createClient().send('POST', '/auth/signup', body);
}

test('slips follow the order of the next visits, one for each patient', async ({ clinic }) => {
  const later = await createCandidate(clinic, 2 * DAY_MS);
  const sooner = await createCandidate(clinic, 3 * DAY_MS);
  await bookVisit(clinic, sooner.id, DAY_MS);

  const slips = await issueSlips(clinic);

  expect(slips.map(({ chart }) => chart.id)).toEqual([sooner.id, later.id]);
});

test("a slip's code links its patient", async ({ api, clinic }) => {
  const { id } = await createCandidate(clinic);
  const [slip] = await issueSlips(clinic);

  const { body: session } = await signUp(api, slip);

  const patients = await api.createClient({ token: session.access_token }).get('/patients');
  expect(listIds(patients.items)).toEqual([id]);
});

test.for([
  ['2009-02-01', 'self'],
  ['2009-02-02', 'child'],
])('a patient born on %s gets a %s invite', async ([dateOfBirth, relationship], { clinic }) => {
  await createCandidate(clinic, DAY_MS, { dateOfBirth });
  expect(await issueSlips(clinic)).toMatchObject([{ invite: { relationship } }]);
});

test('a patient with an account gets no slip', async ({ clinic, account }) => {
  await bookVisit(clinic, account.patientId, DAY_MS);
  expect(await issueSlips(clinic)).toEqual([]);
});

test('a canceled visit yields no slip', async ({ clinic }) => {
  const { visitId } = await createCandidate(clinic);
  await clinic.staff.post(`/staff/appointments/${visitId}/cancel`, {});
  expect(await issueSlips(clinic)).toEqual([]);
});

test('a past visit yields no slip', async ({ api, clinic }) => {
  await createCandidate(clinic, HOUR_MS);
  api.clock.advanceBy(DAY_MS);
  expect(await issueSlips(clinic)).toEqual([]);
});

test('a deceased patient gets no slip', async ({ api, clinic }) => {
  const { id } = await createCandidate(clinic);
  await api.queryRows('update charts set deceased = true where id = $1', [id]);
  expect(await issueSlips(clinic)).toEqual([]);
});

test("lastDate ends at midnight in the practice's zone", async ({ clinic }) => {
  const { id } = await createCandidate(clinic, 14 * HOUR_MS);
  await createCandidate(clinic, 15 * HOUR_MS);
  expect(await issueSlips(clinic, { lastDate: '2027-02-01' })).toMatchObject([{ chart: { id } }]);
});

test('a minor past the age for child access is listed for review', async ({ api, clinic }) => {
  await api.queryRows('update practices set child_access_end_age = 13 where id = $1', [
    clinic.practiceId,
  ]);
  const { id } = await createCandidate(clinic, DAY_MS, { dateOfBirth: '2014-02-01' });

  expect(await issueSlips(clinic)).toEqual([]);
  expect(await clinic.staff.get(PATH)).toMatchObject({ reviewCount: 1, reviewPatients: [{ id }] });
});

test('a patient with a revoked grant is listed for review', async ({ clinic, account }) => {
  await bookVisit(clinic, account.patientId, DAY_MS);
  await revokeAccess(clinic, account);

  expect(await issueSlips(clinic)).toEqual([]);
  expect(listIds((await clinic.staff.get(PATH)).reviewPatients)).toEqual([account.patientId]);
});

test("the summary omits another practice's patients", async ({ api, clinic, account }) => {
  await createCandidate(clinic, HOUR_MS);
  await bookVisit(clinic, account.patientId, DAY_MS);
  await revokeAccess(clinic, account);

  const summary = await (await createClinic(api)).staff.get(PATH);

  expect(summary).toEqual({
    eligibleCount: 0,
    invitedCount: 0,
    reviewCount: 0,
    reviewPatients: [],
  });
});

test('concurrent requests issue one code', async ({ clinic }) => {
  await createCandidate(clinic);
  const batches = await runConcurrently(5, () => issueSlips(clinic));
  expect(batches.flat()).toHaveLength(1);
});

test('a patient whose code has expired gets a new slip', async ({ api, clinic }) => {
  await createCandidate(clinic, 30 * DAY_MS);
  await issueSlips(clinic);
  api.clock.advanceBy(14 * DAY_MS);
  expect(await issueSlips(clinic)).toHaveLength(1);
});

test('voiding replaces a lost slip', async ({ api, clinic }) => {
  await createCandidate(clinic);
  const [lostSlip] = await issueSlips(clinic);

  await clinic.staff.delete(PATH);

  expectProblem(await signUp(api, lostSlip), 422, 'invalid_invite_code');
  expect(await issueSlips(clinic)).toHaveLength(1);
});

test('patients past the batch limit are left for the next batch', async ({ clinic }) => {
  const numbers = Array.from({ length: MAX_BULK_INVITES + 1 }, (_, index) => index + 1);
  await postImport(clinic, 'patients', [
    'MRN,First name,Last name,DOB',
    ...numbers.map((number) => `R${number},Ada,Byrne${number},1980-01-02`),
  ]);
  await postImport(clinic, 'appointments', [
    'MRN,Provider,Start',
    ...numbers.map((number) => `R${number},${clinic.provider.name},2027-03-01 09:00`),
  ]);

  const firstBatch = await clinic.staff.post(PATH, {});

  expect(firstBatch.slips).toHaveLength(MAX_BULK_INVITES);
  expect(firstBatch.remainingCount).toBe(1);
  expect(await issueSlips(clinic)).toHaveLength(1);
});

test('each code is audited on its chart', async ({ clinic }) => {
  const { id } = await createCandidate(clinic);
  await issueSlips(clinic);
  expect(await searchAudit(clinic, { category: 'invite' })).toMatchObject([
    { action: 'invite.create', actorId: clinic.staff.id, patient: { id } },
  ]);
});

test.for(['desk', 'import'])('the %s role is refused', async (role, { clinic }) => {
  const client = await createKeyClient(clinic, role);
  expectProblem(await client.send('POST', PATH, {}), 403, 'role_not_permitted');
});

test('a practice without a license is refused', async ({ clinic }) => {
  await setClinicLicense(clinic, false);
  expectProblem(await clinic.staff.send('POST', PATH, {}), 422, 'not_subscribed');
});

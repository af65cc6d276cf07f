import { SECOND_MS } from '@portal/domain';
import { describe, expect } from 'vitest';
import { issueCard } from '../support/discount-card';
import { createChart, createInviteCode, findGrant, VALID_DEMOGRAPHICS } from '../support/factories';
import { test } from '../support/fixtures';
import {
  countStatuses,
  expectFieldError,
  expectProblem,
  runConcurrently,
} from '../support/responses';

const MAYA = { firstName: 'Maya', lastName: 'Reyes', dateOfBirth: '2018-01-01' };

describe('adding a patient', () => {
  const addChart = (clinic, fields, headers) =>
    clinic.staff.send('POST', '/staff/patients', { ...MAYA, ...fields }, headers);

  test('detects a duplicate despite letter case and accents', async ({ clinic }) => {
    await addChart(clinic);

    const response = await addChart(clinic, { lastName: 'RÉYES', allowDuplicate: false });

    expectProblem(response, 409, 'possible_duplicate');
  });

  test('admits one of several concurrent duplicates', async ({ clinic }) => {
    const responses = await runConcurrently(4, () => addChart(clinic, { allowDuplicate: false }));

    expect(countStatuses(responses)).toEqual({ 201: 1, 409: 3 });
  });

  test('stores one chart for a repeated idempotency key', async ({ clinic }) => {
    const responses = await runConcurrently(4, () =>
      addChart(clinic, {}, { 'idempotency-key': 'a' }),
    );

    expect(countStatuses(responses)).toEqual({ 201: 4 });
    expect((await clinic.staff.get('/staff/patients')).items).toHaveLength(1);
  });

  test("refuses another patient's idempotency key", async ({ clinic }) => {
    await addChart(clinic, {}, { 'idempotency-key': 'a' });

    const response = await addChart(clinic, { firstName: 'Leo' }, { 'idempotency-key': 'a' });

    expectProblem(response, 409, 'idempotency_key_reused');
  });
});

describe('correcting a patient', () => {
  const correctChart = (clinic, { patientId }, fields) =>
    clinic.staff.send('PUT', `/staff/patients/${patientId}`, {
      ...MAYA,
      expectedVersion: 1,
      ...fields,
    });

  test('changes the name that the account sees', async ({ clinic, account }) => {
    await correctChart(clinic, account, { firstName: 'Maia' });

    expect((await account.get('/patients')).items).toMatchObject([{ firstName: 'Maia' }]);
  });

  test('admits one of several concurrent corrections', async ({ clinic, account }) => {
    const responses = await runConcurrently(3, (index) =>
      correctChart(clinic, account, { recordNumber: `MRN-${index}` }),
    );

    expect(countStatuses(responses)).toEqual({ 200: 1, 409: 2 });
  });

  test('moves the end of a child grant with the birth date', async ({ clinic, account }) => {
    await correctChart(clinic, account, { dateOfBirth: '2016-07-04' });

    expect((await findGrant(clinic, account)).endsAt).toBe('2034-07-04T04:00:00.000Z');
  });

  test('ends a child grant when the patient proves to be an adult', async ({ clinic, account }) => {
    await correctChart(clinic, account, { dateOfBirth: '1998-01-01' });

    const response = await account.send('GET', `/home?patientId=${account.patientId}`);

    expectProblem(response, 403, 'patient_access_denied');
  });

  test("refuses another patient's record number", async ({ clinic, account }) => {
    await createChart(clinic, { recordNumber: 'MRN-1' });

    const response = await correctChart(clinic, account, { recordNumber: 'MRN-1' });

    expectProblem(response, 409, 'record_number_taken');
  });

  test('refuses a future birth date', async ({ clinic, account }) => {
    const response = await correctChart(clinic, account, { dateOfBirth: '2081-01-01' });

    expectFieldError(response, 'dateOfBirth', 'future_date');
  });
});

describe('correcting demographics', () => {
  const correctDemographics = (clinic, { patientId }, fields) =>
    clinic.staff.send('PUT', `/staff/patients/${patientId}/demographics`, {
      address: {},
      expectedVersion: 1,
      ...fields,
    });

  test('accepts a phone number alone', async ({ clinic, account }) => {
    const response = await correctDemographics(clinic, account, { phone: '2125550142' });

    expect(response.body).toMatchObject({ phone: '(212) 555-0142', email: '', version: 2 });
  });

  test('validates a field that is given', async ({ clinic, account }) => {
    const response = await correctDemographics(clinic, account, { phone: '555' });

    expectFieldError(response, 'phone', 'invalid_phone');
  });

  test("does not overwrite the patient's newer change", async ({ clinic, account }) => {
    await account.put(`/demographics/${account.patientId}`, VALID_DEMOGRAPHICS);

    const response = await correctDemographics(clinic, account, { phone: '2125550199' });

    expectProblem(response, 409, 'version_conflict');
  });
});

describe("a colleague's newer discount card", () => {
  test('is not replaced by a request that expects no card', async ({ clinic }) => {
    const { id } = await createChart(clinic);
    await issueCard(clinic, id);

    await expect(issueCard(clinic, id, { expectedIssuedAt: null })).rejects.toThrow('409');
  });

  test('is not removed in place of the older one', async ({ api, clinic }) => {
    const { id } = await createChart(clinic);
    const { issuedAt } = await issueCard(clinic, id);
    api.clock.advanceBy(SECOND_MS);
    await issueCard(clinic, id, { expectedIssuedAt: issuedAt });

    const url = `/staff/patients/${id}/discount-card?expectedIssuedAt=${issuedAt}`;

    expectProblem(await clinic.staff.send('DELETE', url), 409, 'version_conflict');
  });
});

test('a revoked invite code cannot be redeemed', async ({ clinic, account }) => {
  const { id } = await createChart(clinic, { firstName: 'Leo' });
  const inviteCode = await createInviteCode(clinic, id);

  await clinic.staff.delete(`/staff/patients/${id}/invites`);

  expectProblem(
    await account.send('POST', '/patients', { inviteCode }),
    422,
    'invalid_invite_code',
  );
});

import { expect } from 'vitest';
import { test } from '../support/fixtures';
import { buildResult, postImport } from '../support/imports';

// As text, the older time sorts after the newer one.
const OLDER = { lastUpdated: '2027-01-20T12:00:00.123456+02:00' };
const NEWER = { lastUpdated: '2027-01-20T11:00:00Z' };
const FRIDAY = '2027-02-05T14:00:00.000Z';
const MONDAY = '2027-02-08T14:00:00.000Z';
const OUTDATED_RESULT = buildResult({
  rejected: [{ row: 1, reason: expect.stringMatching(/newer version/) }],
});

const buildPerson = (resourceType, meta, family = 'Reyes') => ({
  resourceType,
  id: 'p1',
  meta,
  name: [{ given: ['Maya'], family }],
  birthDate: '2018-01-01',
});
const importPatient = (clinic, meta, family) =>
  postImport(clinic, 'patients', [buildPerson('Patient', meta, family)]);

function importAppointment(clinic, elements) {
  const participant = [
    { actor: { reference: 'Patient/p1' } },
    { actor: { reference: 'Practitioner/d1', display: 'Amara Osei' } },
  ];
  const appointment = { resourceType: 'Appointment', id: 'a1', participant, ...elements };
  return postImport(clinic, 'appointments', [appointment]);
}

test.for([
  ['Patient', 'patients'],
  ['Practitioner', 'providers'],
])('an older %s is rejected after a newer one', async ([resourceType, kind], { clinic }) => {
  await postImport(clinic, kind, [buildPerson(resourceType, NEWER)]);

  const result = await postImport(clinic, kind, [buildPerson(resourceType, OLDER, 'Ruiz')]);

  expect(result).toEqual(OUTDATED_RESULT);
});

test.for([
  ['a later time', NEWER],
  ['the same time', OLDER],
  ['an invalid time', { lastUpdated: '2027-01-01T12:00:00+02' }],
  ['no time', undefined],
])('a change with %s applies', async ([, meta], { clinic }) => {
  await importPatient(clinic, OLDER);

  expect(await importPatient(clinic, meta, 'Ruiz')).toEqual(buildResult({ updated: 1 }));
});

test('a later time is remembered although no value changed', async ({ clinic }) => {
  await importPatient(clinic, OLDER);
  await importPatient(clinic, NEWER);

  expect(await importPatient(clinic, OLDER, 'Ruiz')).toEqual(OUTDATED_RESULT);
});

test('a time in the future blocks no later import', async ({ clinic }) => {
  await importPatient(clinic, { lastUpdated: '9999-12-31T00:00:00Z' });

  expect(await importPatient(clinic, NEWER, 'Ruiz')).toEqual(buildResult({ updated: 1 }));
});

test('a coverage applies although its patient is newer', async ({ clinic }) => {
  await importPatient(clinic, NEWER);
  const coverage = {
    resourceType: 'Coverage',
    meta: OLDER,
    beneficiary: { reference: 'Patient/p1' },
    payor: [{ display: 'First Health' }],
  };

  expect(await postImport(clinic, 'patients', [coverage])).toEqual(buildResult({ updated: 1 }));
});

test.for(['booked', 'cancelled'])(
  'an older Appointment neither moves nor books again a visit that is %s',
  async (status, { clinic }) => {
    await importPatient(clinic);
    await importAppointment(clinic, { meta: NEWER, start: MONDAY, status });

    const result = await importAppointment(clinic, {
      meta: OLDER,
      start: FRIDAY,
      status: 'booked',
    });

    expect(result).toEqual(OUTDATED_RESULT);
  },
);

import { expect, test } from 'vitest';
import { openFile, readRecords, readRows } from './read-file';

const buildConcept = (code) => ({ coding: [{ code }] });
const NPI = { system: 'http://hl7.org/fhir/sid/us-npi', value: '1234567893' };
const SSN = { system: 'http://hl7.org/fhir/sid/us-ssn', value: '999-12-3456' };
const PATIENT = {
  resourceType: 'Patient',
  id: 'p1',
  identifier: [SSN, { type: buildConcept('MR'), value: '007' }],
  name: [
    { use: 'maiden', family: 'Kim', given: ['Ann'] },
    { use: 'official', family: 'Lee', given: ['Ann', 'Marie'] },
  ],
  birthDate: '1980-11-23',
  telecom: [
    { system: 'phone', value: '2125550100', use: 'old' },
    { system: 'phone', value: '2125550123' },
  ],
};
const PRACTITIONER = {
  resourceType: 'Practitioner',
  id: 'd1',
  identifier: [NPI],
  name: [{ family: 'Roy', given: ['Ida'] }],
};
const COVERAGE = {
  resourceType: 'Coverage',
  status: 'active',
  beneficiary: { reference: 'Patient/p1' },
  subscriberId: 'M1',
  contained: [{ resourceType: 'Organization', id: 'payer', name: 'Acme Health' }],
  payor: [{ reference: '#payer' }],
  class: [{ type: buildConcept('group'), value: 'G1' }],
};

function buildAppointment(practitionerReference = 'Practitioner/d1') {
  return {
    resourceType: 'Appointment',
    id: 'a1',
    status: 'booked',
    description: 'Rash',
    start: '2027-03-04T09:00:00-05:00',
    end: '2027-03-04T09:20:00-05:00',
    contained: [PRACTITIONER],
    participant: ['urn:uuid:p1', practitionerReference].map((reference) => ({
      actor: { reference },
    })),
  };
}

function buildBundle(...resources) {
  const entry = resources.map((resource) => ({ fullUrl: `urn:uuid:${resource.id}`, resource }));
  return JSON.stringify({ resourceType: 'Bundle', entry }, null, 2);
}

test('a patient has the official name, the record number and the current phone', async () => {
  expect(await readRecords('patients', JSON.stringify(PATIENT))).toEqual([
    {
      type: 'patient',
      sourceId: 'p1',
      recordNumber: '007',
      firstName: 'Ann',
      lastName: 'Lee',
      dateOfBirth: '1980-11-23',
      demographics: { phone: '(212) 555-0123' },
    },
  ]);
});

test('an invalid rank of a phone number does not lose the patient', async () => {
  const patient = { ...PATIENT, telecom: [{ system: 'phone', value: '2125550123', rank: '1' }] };
  expect(await readRecords('patients', JSON.stringify(patient))).toMatchObject([
    { demographics: { phone: '(212) 555-0123' } },
  ]);
});

test('a social security number is never the record number', async () => {
  const patient = { ...PATIENT, identifier: [{ ...SSN, type: buildConcept('MR') }] };
  expect(await readRecords('patients', buildBundle(patient))).toMatchObject([
    { sourceId: 'p1', recordNumber: undefined },
  ]);
});

test.for([
  [{ birthDate: '1980-11' }, /not a full date/],
  [{ birthDate: '01/02/1980' }, /Patient.birthDate is missing or not valid/],
  [{ name: undefined }, /first and a last name/],
  [{ name: 'Ann Lee' }, /Patient.name is missing or not valid/],
])('a patient with %o is rejected', async ([overrides, expectedReason]) => {
  const [row] = await readRows('patients', buildBundle({ ...PATIENT, ...overrides }));
  expect(row.reason).toMatch(expectedReason);
});

test('a broken NDJSON line rejects only itself', async () => {
  const content = ['{"resourceType":', '', JSON.stringify(PATIENT), JSON.stringify(PRACTITIONER)];
  expect(await readRows('patients', content.join('\r\n'))).toMatchObject([
    { row: 1, type: 'rejection' },
    { row: 3, type: 'record' },
    { row: 4, type: 'skip' },
  ]);
});

test('a coverage gives the insurance of its beneficiary', async () => {
  expect(await readRecords('patients', buildBundle(COVERAGE))).toEqual([
    {
      type: 'coverage',
      patient: { sourceId: 'p1' },
      demographics: { insurer: 'Acme Health', memberId: 'M1', groupNumber: 'G1' },
    },
  ]);
});

test.for([
  ['patients', 'an ended coverage', { ...COVERAGE, period: { end: '2026' } }],
  ['appointments', 'a proposed visit', { ...buildAppointment(), status: 'proposed' }],
])('a file of %s skips %s', async ([kind, , resource]) => {
  expect(await readRows(kind, buildBundle(resource))).toEqual([{ type: 'skip', row: 1 }]);
});

test('a role without its practitioner refers to the provider by NPI', async () => {
  const role = {
    resourceType: 'PractitionerRole',
    id: 'r1',
    practitioner: { identifier: NPI, display: 'Ida Roy' },
    specialty: [{ text: 'Cardiology' }],
  };
  expect(await readRecords('providers', JSON.stringify(role))).toEqual([
    {
      type: 'provider',
      roleSourceId: 'r1',
      npi: NPI.value,
      name: 'Ida Roy',
      specialty: 'Cardiology',
    },
  ]);
});

test.for([
  'urn:uuid:d1',
  'https://example.com/fhir/Practitioner/d1/_history/2',
  `Practitioner?identifier=${NPI.system}|${NPI.value}`,
  '#d1',
])('an appointment resolves the reference %s', async (reference) => {
  const [record] = await readRecords(
    'appointments',
    buildBundle(buildAppointment(reference), PATIENT, PRACTITIONER),
  );
  expect(record).toMatchObject({
    patient: { sourceId: 'p1', recordNumber: '007' },
    provider: { npi: NPI.value, name: 'Ida Roy' },
    startsAt: '2027-03-04T14:00:00.000Z',
    durationMinutes: 20,
  });
});

test.for([
  [{}, undefined],
  [{ reason: 'description' }, 'Rash'],
])('the mapping %j gives the reason %s', async ([mapping, reason]) => {
  const [record] = await readRecords('appointments', buildBundle(buildAppointment(), PATIENT), {
    mapping,
  });
  expect(record).toMatchObject({ type: 'appointment', reason });
});

test.for([
  [/holds Practitioner resources/, buildBundle(PRACTITIONER)],
  [/not valid JSON/, buildBundle(PATIENT).slice(0, -20)],
])('a file is refused with %s', async ([expectedMessage, content]) => {
  await expect(openFile('patients', content)).rejects.toThrow(expectedMessage);
});

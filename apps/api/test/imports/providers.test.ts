import { expect } from 'vitest';
import { test } from '../support/fixtures';
import { buildResult, postImport } from '../support/imports';

const HEADER = 'NPI,Name,Specialty,Active';
const PRACTITIONER = {
  resourceType: 'Practitioner',
  id: '1',
  name: [{ given: ['Anh'], family: 'Do' }],
};
const ROLE = {
  resourceType: 'PractitionerRole',
  id: '2',
  practitioner: { reference: 'Practitioner/1' },
  specialty: [{ text: 'Cardiology' }],
};

const importProviders = (clinic, ...rows) => postImport(clinic, 'providers', [HEADER, ...rows]);
const listProviders = async (clinic, q = '') =>
  (await clinic.staff.get(`/staff/providers?includeInactive=true&q=${q}`)).items;

test('a provider whom staff entered is linked and keeps their name', async ({ clinic }) => {
  await importProviders(clinic, '1234567893,"OSEI, AMARA",,yes');

  expect(await listProviders(clinic)).toMatchObject([
    { name: 'Dr. Amara Osei', specialty: 'Pediatrics' },
  ]);
});

test('namesakes with different NPIs stay apart on every import', async ({ clinic }) => {
  const rows = ['1234567893,Sam Lee,Cardiology,yes', '1245319599,Sam Lee,Urology,yes'];

  expect(await importProviders(clinic, ...rows)).toEqual(buildResult({ created: 2 }));
  expect(await importProviders(clinic, ...rows)).toEqual(buildResult({ unchanged: 2 }));
});

test('a later file renames and deactivates by NPI', async ({ clinic }) => {
  await importProviders(clinic, '1234567893,Sam Lee,Cardiology,yes');

  await importProviders(clinic, '1234567893,Sam Park,Cardiology,no');

  expect(await listProviders(clinic, 'Sam')).toMatchObject([{ name: 'Sam Park', active: false }]);
});

test('a role gives its specialty to a practitioner later in the file', async ({ clinic }) => {
  await postImport(clinic, 'providers', [ROLE, PRACTITIONER]);

  expect(await listProviders(clinic, 'Anh')).toMatchObject([
    { name: 'Anh Do', specialty: 'Cardiology' },
  ]);
});

test.for(['Practitioner/1', 'PractitionerRole/2'])(
  'a FHIR appointment finds %s from an earlier file',
  async (reference, { clinic, account }) => {
    const otherPractitioner = { ...PRACTITIONER, id: ROLE.id, name: [{ text: 'Sam Lee' }] };
    const patient = {
      resourceType: 'Patient',
      id: '1',
      name: [{ given: ['Maya'], family: 'Reyes' }],
      birthDate: '2018-01-01',
    };
    const participant = [{ actor: { reference: 'Patient/1' } }, { actor: { reference } }];
    await postImport(clinic, 'providers', [PRACTITIONER, otherPractitioner, ROLE]);
    await postImport(clinic, 'patients', [patient]);

    await postImport(clinic, 'appointments', [
      {
        resourceType: 'Appointment',
        id: '1',
        status: 'booked',
        start: '2027-02-05T14:00:00Z',
        participant,
      },
    ]);

    const { items } = await account.get(`/appointments?patientId=${account.patientId}`);
    expect(items).toMatchObject([{ provider: { name: 'Anh Do' } }]);
  },
);

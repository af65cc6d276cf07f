import { expect } from 'vitest';
import { test } from '../support/fixtures';
import { postImport } from '../support/imports';

const ROSTER = [
  'MRN,Name,DOB',
  '101,Maya Reyes,2018-01-01',
  '102,Leo Reyes,2020-01-01',
  '103,Ada Byrne,1980-01-02',
  '0104,Ben Cole,1975-03-04',
];

test.for([
  ['are all record numbers', ['101,', '102,', '103,'], 3],
  ['have the same leading zeros', ['0104,'], 1],
  ['come with the full name', ['101,Maya Reyes'], 1],
  ['are too few to rule out chance', ['101,'], 0],
  ['only overlap the record numbers', ['99,', '100,', '101,', '102,', '103,'], 0],
  ["come with a relative's name", ['101,Leo Reyes', '102,Maya Reyes', '103,Eve Byrne'], 0],
])('patient IDs that %s (%j) link %i visits', async ([, patients, expectedCount], { clinic }) => {
  await postImport(clinic, 'patients', ROSTER);

  const { created, rejected } = await postImport(clinic, 'appointments', [
    'Patient ID,Patient name,Provider,Start',
    ...patients.map((patient) => `${patient},Amara Osei,2027-02-05 09:00`),
  ]);

  expect(created).toBe(expectedCount);
  expect(rejected).toHaveLength(patients.length - expectedCount);
});

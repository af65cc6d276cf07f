import { describe, expect } from 'vitest';
import { authorizeOperator } from '../../src/access/operator-access';
import { runImport } from '../../src/features/imports/run-import';
import { createClinic, createKeyClient } from '../support/factories';
import { failInserts } from '../support/faults';
import { test } from '../support/fixtures';
import { buildImportForm, buildResult, postImport } from '../support/imports';
import { expectProblem, runConcurrently } from '../support/responses';
import { openSocket } from '../support/test-socket';

const SSN = '999-12-3456';
const ROSTER = [
  'First name,Last name,DOB,SSN',
  `Ada,Byrne,1980-01-02,${SSN}`,
  `Ada,Byrne,1980-01-02,${SSN}`,
  `=1+1,Cole,1980-02-31,${SSN}`,
];
const UNUSUAL_ROSTER = ['First name,Last name,Geboren', 'Ada,Byrne,1980-01-02'];
const MAPPING = { dateOfBirth: 'Geboren' };

async function dumpDatabase(api) {
  const [{ content }] = await api.queryRows(
    `select schema_to_xml('public', false, false, '')::text as content`,
  );
  return content;
}

const sendRoster = (client, lines) =>
  client.send('POST', '/staff/imports/patients', buildImportForm(lines));

test.for([
  ['import', 200],
  ['desk', 403],
])('a key with the role %s receives %i', async ([role, status], { clinic }) => {
  expect((await sendRoster(await createKeyClient(clinic, role), ROSTER)).status).toBe(status);
});

describe('a preview', () => {
  test('has the result of the import', async ({ clinic }) => {
    const preview = await postImport(clinic, 'patients/preview', ROSTER);

    expect(preview).toMatchObject({ created: 1, unchanged: 1, rejected: [{ row: 4 }] });
    expect(await postImport(clinic, 'patients', ROSTER)).toEqual(preview);
  });

  test('changes nothing', async ({ api, clinic }) => {
    const expectedDump = await dumpDatabase(api);

    await postImport(clinic, 'patients/preview', UNUSUAL_ROSTER, { mapping: MAPPING });

    expect(await dumpDatabase(api)).toBe(expectedDump);
  });
});

describe('an unrecognized required column', () => {
  test('refuses the import', async ({ clinic }) => {
    expectProblem(await sendRoster(clinic.staff, UNUSUAL_ROSTER), 422, 'missing_import_column');
  });

  test('is listed for mapping', async ({ clinic }) => {
    expect(await postImport(clinic, 'patients/columns', UNUSUAL_ROSTER)).toEqual({
      format: 'csv',
      columns: ['First name', 'Last name', 'Geboren'],
      mapping: [
        { field: 'firstName', column: 'First name' },
        { field: 'lastName', column: 'Last name' },
      ],
      missingColumns: expect.stringMatching(/birth/i),
    });
  });

  test('is remembered by the practice that mapped it', async ({ api, clinic }) => {
    const otherClinic = await createClinic(api);

    await postImport(clinic, 'patients', UNUSUAL_ROSTER, { mapping: MAPPING });

    expect(await postImport(clinic, 'patients', UNUSUAL_ROSTER)).toEqual(
      buildResult({ unchanged: 1 }),
    );
    expect((await sendRoster(otherClinic.staff, UNUSUAL_ROSTER)).status).toBe(422);
  });
});

test('an unmapped column reaches no table, log or download', async ({ api, clinic }) => {
  const result = await postImport(clinic, 'patients', ROSTER);
  const download = await postImport(clinic, 'patients/rejected-rows', ROSTER);

  const output = JSON.stringify([await dumpDatabase(api), api.logLines, result, download]);

  expect(output).toContain('Byrne');
  expect(output).not.toContain(SSN);
});

test('the rejected rows download with their formulas as text', async ({ clinic }) => {
  const download = await postImport(clinic, 'patients/rejected-rows', ROSTER);

  expect(download.trim().split('\r\n')).toEqual([
    '"Rejected row","Why it was rejected","First name","Last name","DOB"',
    expect.stringMatching(/^4,".+","'=1\+1","Cole","1980-02-31"$/),
  ]);
});

test('concurrent imports of one file add each patient once', async ({ api, clinic }) => {
  const scope = await authorizeOperator(api.db, clinic.practiceId, api.clock.now());
  const options = {
    kind: 'patients',
    bytes: Buffer.from(ROSTER.join('\n')),
    mapping: {},
    dryRun: false,
  };

  const reports = await runConcurrently(3, () => runImport(api.db, scope, options));

  expect(reports.map((report) => report.toResult().created).sort()).toEqual([0, 0, 1]);
});

test('an interrupted import can be run again', async ({ api, clinic }) => {
  await failInserts(api, 'imported_records');
  expectProblem(await sendRoster(clinic.staff, ROSTER), 500, 'internal_error');
  await api.queryRows('drop trigger fail_insert on imported_records');

  expect(await postImport(clinic, 'patients', ROSTER)).toMatchObject({ created: 1, unchanged: 1 });
});

test('a contradicting date in the last row refuses the file before any change', async ({
  clinic,
}) => {
  const lines = ['Name,DOB', 'Ada Byrne,1/2/1980', 'Ben Cole,23/11/1980'];

  expectProblem(await sendRoster(clinic.staff, lines), 422, 'invalid_import_file');
  expect((await clinic.staff.get('/staff/patients')).items).toEqual([]);
});

test('a file of several batches loads completely and reports its progress', async ({
  api,
  clinic,
}) => {
  const socket = await openSocket(api, '/staff/live', clinic.staff.token);
  const rows = Array.from(
    { length: 1500 },
    (_, index) => `${index + 1},Ada,Byrne${index},1980-01-02`,
  );
  const lines = ['MRN,First name,Last name,DOB', ...rows];

  await postImport(clinic, 'patients', lines, { progressId: 'upload-1' });

  expect(await socket.waitForEvent('upload-1')).toMatchObject({
    event: 'importProgress',
    progress: { stage: 'reading', rowCount: 1000 },
  });
  expect(await postImport(clinic, 'patients', lines)).toEqual(buildResult({ unchanged: 1500 }));
});

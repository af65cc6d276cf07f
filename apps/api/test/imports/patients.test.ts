import { DAY_MS } from '@portal/domain';
import { describe, expect } from 'vitest';
import { searchAudit } from '../support/audit';
import {
  bookVisit,
  createAccount,
  createChart,
  createInviteCode,
  VALID_DEMOGRAPHICS,
} from '../support/factories';
import { test } from '../support/fixtures';
import { buildResult, postImport } from '../support/imports';
import { expectProblem } from '../support/responses';
import { publishTestBroadcast, registerDevice } from '../support/test-devices';

const HEADER = 'MRN,First name,Last name,DOB,Phone,City,Deceased';
const MAYA = '0042,Maya,Reyes,2018-01-01,212-555-0101,Troy,no';
const UNNUMBERED_MAYA = MAYA.replace('0042', '');
const DECEASED_MAYA = MAYA.replace(',no', ',yes');

const importRoster = (clinic, ...rows) => postImport(clinic, 'patients', [HEADER, ...rows]);
const listCharts = async (clinic) => (await clinic.staff.get('/staff/patients')).items;
const getDemographics = (account) => account.get(`/demographics/${account.patientId}`);
const correctDemographics = (account) =>
  account.put(`/demographics/${account.patientId}`, VALID_DEMOGRAPHICS);

async function importWithAccount(clinic) {
  await importRoster(clinic, MAYA);
  const [chart] = await listCharts(clinic);
  return createAccount(clinic, { chartId: chart.id });
}

function expectRejections(result, rows, pattern) {
  expect(result.rejected).toEqual(
    rows.map((row) => ({ row, reason: expect.stringMatching(pattern) })),
  );
}

test('an imported patient can sign up and sees their details', async ({ clinic }) => {
  const account = await importWithAccount(clinic);

  expect(await getDemographics(account)).toMatchObject({
    phone: '(212) 555-0101',
    address: { city: 'Troy' },
  });
});

describe('matching', () => {
  test.for(['0042', '42', '42.0', ''])(
    'the record number "%s" finds 0042',
    async (number, { clinic }) => {
      await importRoster(clinic, MAYA);

      expect(await importRoster(clinic, MAYA.replace('0042', number))).toEqual(
        buildResult({ unchanged: 1 }),
      );
      expect(await listCharts(clinic)).toMatchObject([{ recordNumber: '0042' }]);
    },
  );

  test('a chart without a number receives that of its row', async ({ clinic }) => {
    const { id } = await createChart(clinic, { lastName: 'RÉYES' });

    await importRoster(clinic, MAYA);

    expect(await listCharts(clinic)).toMatchObject([{ id, recordNumber: '0042' }]);
  });

  test('a known number with another birth date is rejected while the rest load', async ({
    clinic,
  }) => {
    await importRoster(clinic, MAYA);

    const result = await importRoster(
      clinic,
      MAYA.replace('2018', '2017'),
      '7,Ada,Byrne,1980-01-02,,,',
    );

    expect(result.created).toBe(1);
    expectRejections(result, [2], /different birth date/);
  });

  test('a row that matches two later rows is rejected', async ({ clinic }) => {
    const result = await importRoster(clinic, UNNUMBERED_MAYA, MAYA, MAYA.replace('0042', '43'));

    expect(result.created).toBe(2);
    expectRejections(result, [2], /several patients/);
  });

  test('neither of two namesakes takes over a chart without a number', async ({ clinic }) => {
    await createChart(clinic);

    expectRejections(
      await importRoster(clinic, MAYA, MAYA.replace('0042', '43')),
      [2, 3],
      /Several people/,
    );
  });

  test('a repeated row adds one patient', async ({ clinic }) => {
    expect(await importRoster(clinic, UNNUMBERED_MAYA, UNNUMBERED_MAYA)).toEqual(
      buildResult({ created: 1, unchanged: 1 }),
    );
  });

  test('a row that contradicts an earlier row is rejected', async ({ clinic }) => {
    expectRejections(
      await importRoster(clinic, MAYA, MAYA.replace('Troy', 'Utica')),
      [3],
      /repeats row 2/,
    );
  });
});

describe('corrections', () => {
  test('only what changed in the source replaces them', async ({ clinic }) => {
    const account = await importWithAccount(clinic);
    await correctDemographics(account);

    await importRoster(clinic, MAYA.replace('0101', '0199'));

    expect(await getDemographics(account)).toMatchObject({
      phone: '(212) 555-0199',
      address: { city: 'Albany' },
    });
  });

  test('survive an older file that follows a newer one', async ({ clinic }) => {
    const account = await importWithAccount(clinic);
    await correctDemographics(account);
    await importRoster(clinic, MAYA.replace('0101,Troy', '0142,Albany'));

    await importRoster(clinic, MAYA);

    expect(await getDemographics(account)).toMatchObject(VALID_DEMOGRAPHICS);
  });

  test('survive the first import', async ({ clinic, account }) => {
    await correctDemographics(account);

    await importRoster(clinic, MAYA);

    expect(await getDemographics(account)).toMatchObject(VALID_DEMOGRAPHICS);
  });

  test.for([
    [UNNUMBERED_MAYA, { lastName: 'Ruiz', dateOfBirth: '2018-02-01' }],
    [MAYA, { recordNumber: '99' }],
  ])('of an identity cause no duplicate: %s %j', async ([row, correction], { clinic }) => {
    await importRoster(clinic, row);
    const [chart] = await listCharts(clinic);
    await clinic.staff.put(`/staff/patients/${chart.id}`, {
      ...chart,
      ...correction,
      expectedVersion: 1,
    });

    expect(await importRoster(clinic, row)).toEqual(buildResult({ unchanged: 1 }));
  });
});

test('an emptied cell clears its field, and an absent column does not', async ({ clinic }) => {
  const account = await importWithAccount(clinic);

  await postImport(clinic, 'patients', [
    'First name,Last name,DOB,Phone',
    'Maya,Reyes,2018-01-01,',
  ]);

  expect(await getDemographics(account)).toMatchObject({ phone: '', address: { city: 'Troy' } });
});

test('the primary coverage applies, wherever it is in the file', async ({ clinic, account }) => {
  const buildCoverage = (order, insurer) => ({
    resourceType: 'Coverage',
    status: 'active',
    order,
    subscriberId: 'A1',
    beneficiary: { reference: 'Patient/p1' },
    payor: [{ display: insurer }],
  });
  const patient = {
    resourceType: 'Patient',
    id: 'p1',
    name: [{ given: ['Maya'], family: 'Reyes' }],
    birthDate: '2018-01-01',
  };

  await postImport(clinic, 'patients', [
    buildCoverage(2, 'Second Mutual'),
    buildCoverage(1, 'First Health'),
    patient,
  ]);

  expect((await getDemographics(account)).insurer).toBe('First Health');
});

test('each change to a chart is audited', async ({ clinic }) => {
  await importRoster(clinic, MAYA);
  await importRoster(clinic, '0042,Maya,Ruiz,2018-01-01,,Utica,yes');
  const [chart] = await listCharts(clinic);

  const events = await searchAudit(clinic, { patientId: chart.id });

  expect(events.map(({ action }) => action).sort()).toEqual([
    'chart.create',
    'chart.markDeceased',
    'chart.read',
    'chart.update',
    'demographics.update',
  ]);
});

describe('a deceased patient', () => {
  test('is not added', async ({ clinic }) => {
    expect(await importRoster(clinic, DECEASED_MAYA)).toEqual(buildResult({ skipped: 1 }));
    expect(await listCharts(clinic)).toEqual([]);
  });

  test('is marked for staff', async ({ clinic, account }) => {
    await importRoster(clinic, DECEASED_MAYA);

    expect(await clinic.staff.get(`/staff/patients/${account.patientId}`)).toMatchObject({
      deceased: true,
      reachability: 'deceased',
    });
  });

  test('receives no notice, reminder or urgent alert', async ({ api, clinic, account }) => {
    const device = await registerDevice(api, account);
    await bookVisit(clinic, account.patientId, 2 * DAY_MS);

    await importRoster(clinic, DECEASED_MAYA);
    await publishTestBroadcast(clinic, 'urgent');
    api.clock.advanceBy(DAY_MS);

    expect(await device.receivePushes()).toEqual([]);
  });

  test('stays marked when a later file lists them as alive', async ({ clinic }) => {
    await importRoster(clinic, MAYA);
    await importRoster(clinic, DECEASED_MAYA);

    expectRejections(await importRoster(clinic, MAYA), [2], /marked as deceased/);
    expect(await listCharts(clinic)).toMatchObject([{ deceased: true }]);
  });

  test('is unmarked on request', async ({ clinic }) => {
    await importRoster(clinic, MAYA);
    await importRoster(clinic, DECEASED_MAYA);

    const result = await postImport(clinic, 'patients', [HEADER, MAYA], { unmarkDeceased: 'true' });

    expect(result.notableChanges).toEqual([{ row: 2, reason: expect.stringMatching(/removed/) }]);
    expect(await listCharts(clinic)).toMatchObject([{ deceased: false }]);
  });

  test('cannot be invited', async ({ clinic, account }) => {
    await importRoster(clinic, DECEASED_MAYA);

    expectProblem(
      await clinic.staff.send('POST', `/staff/patients/${account.patientId}/invites`, {}),
      422,
      'patient_deceased',
    );
  });

  test('loses unused invite codes', async ({ clinic }) => {
    const inviteCode = await createInviteCode(clinic, (await createChart(clinic)).id);
    const account = await createAccount(clinic, { firstName: 'Leo' });

    await importRoster(clinic, DECEASED_MAYA);

    expectProblem(
      await account.send('POST', '/patients', { inviteCode }),
      422,
      'invalid_invite_code',
    );
  });
});

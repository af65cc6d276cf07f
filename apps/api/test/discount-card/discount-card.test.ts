import { expect } from 'vitest';
import { issueCard, VALID_CARD } from '../support/discount-card';
import { createClinic, linkNewChart } from '../support/factories';
import { test } from '../support/fixtures';
import { expectFieldError, expectProblem } from '../support/responses';

const getPatientPath = ({ patientId }) => `/discount-card/${patientId}`;
const getStaffPath = ({ patientId }) => `/staff/patients/${patientId}/discount-card`;

test('a patient without a card receives 404', async ({ account }) => {
  expectProblem(await account.send('GET', getPatientPath(account)), 404, 'not_found');
});

test('a card keeps its leading zeros', async ({ clinic, account }) => {
  await issueCard(clinic, account.patientId);

  expect(await account.get(getPatientPath(account))).toMatchObject(VALID_CARD);
});

test.for(['bin', 'pcn', 'group', 'memberId'])(
  '%s cannot be a JSON number',
  async (field, { clinic, account }) => {
    const input = { ...VALID_CARD, [field]: 610014 };

    const response = await clinic.staff.send('PUT', getStaffPath(account), input);

    expectFieldError(response, field, 'expected_string');
  },
);

test('a BIN that lost its zeros in a spreadsheet is refused', async ({ clinic, account }) => {
  const input = { ...VALID_CARD, bin: '4821' };

  const response = await clinic.staff.send('PUT', getStaffPath(account), input);

  expectFieldError(response, 'bin', 'invalid_bin');
});

test.for([' 004 821 ', '004-821', '\u200B００４８２１'])(
  'the BIN %j is normalized',
  async (bin, { clinic, account }) => {
    expect((await issueCard(clinic, account.patientId, { bin })).bin).toBe('004821');
  },
);

test('a second card replaces the first', async ({ clinic, account }) => {
  await issueCard(clinic, account.patientId);
  await issueCard(clinic, account.patientId, { memberId: '0099', pcn: undefined });

  expect(await clinic.staff.get(getStaffPath(account))).toMatchObject({
    memberId: '0099',
    pcn: '',
  });
});

test("the patient sees the newest of two practices' cards", async ({ api, clinic, account }) => {
  const secondClinic = await createClinic(api);
  const { chartId } = await linkNewChart(secondClinic, account);
  await issueCard(clinic, account.patientId);
  api.clock.advanceBy(1);
  await issueCard(secondClinic, chartId, { memberId: '0099' });

  expect(await account.get(getPatientPath(account))).toMatchObject({
    patientId: account.patientId,
    memberId: '0099',
  });
});

test('a removed card answers 404', async ({ clinic, account }) => {
  await issueCard(clinic, account.patientId);
  await clinic.staff.delete(getStaffPath(account));

  expectProblem(await account.send('GET', getPatientPath(account)), 404, 'not_found');
});

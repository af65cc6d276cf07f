import { DAY_MS } from '@portal/domain';
import { expect } from 'vitest';
import {
  bookVisit,
  createAccount,
  createChart,
  createClinic,
  createInviteCode,
  linkNewChart,
  requestVisit,
  revokeAccess,
  VALID_DEMOGRAPHICS,
} from '../support/factories';
import { test as baseTest } from '../support/fixtures';
import { expectProblem, listIds } from '../support/responses';

const test = baseTest.extend({
  secondClinic: async ({ api }, provide) => provide(await createClinic(api)),
});

test('the same name and birth date at another practice join one patient', async ({
  clinic,
  secondClinic,
  account,
}) => {
  const { patient } = await linkNewChart(secondClinic, account, {
    firstName: 'MAYA',
    lastName: 'Réyes',
  });

  expect(patient).toMatchObject({
    id: account.patientId,
    firstName: 'Maya',
    practiceIds: [clinic.practiceId, secondClinic.practiceId],
  });
});

test.for([{ firstName: 'Mia' }, { lastName: 'Ruiz' }, { dateOfBirth: '2018-01-02' }])(
  'a chart with %j is another patient',
  async (chartFields, { secondClinic, account }) => {
    const { chartId, patient } = await linkNewChart(secondClinic, account, chartFields);

    expect(patient.id).toBe(chartId);
  },
);

test('two charts of one practice stay two patients', async ({ clinic, account }) => {
  await linkNewChart(clinic, account);

  expect((await account.get('/patients')).items).toHaveLength(2);
});

test('two charts of one person that are added at once join', async ({
  clinic,
  secondClinic,
  account,
}) => {
  const inviteCodes = await Promise.all(
    [clinic, secondClinic].map(async (practice) => {
      const chart = await createChart(practice, { firstName: 'Leo' });
      return createInviteCode(practice, chart.id);
    }),
  );

  const [first, second] = await Promise.all(
    inviteCodes.map((inviteCode) => account.post('/patients', { inviteCode })),
  );

  expect(first.id).toBe(second.id);
});

test("both practices' visits are listed under one patientId", async ({
  clinic,
  secondClinic,
  account,
}) => {
  const { patientId } = account;
  const { chartId } = await linkNewChart(secondClinic, account);
  await bookVisit(clinic, patientId, DAY_MS);
  await bookVisit(secondClinic, chartId, 2 * DAY_MS);

  expect((await account.get(`/appointments?patientId=${patientId}`)).items).toMatchObject([
    { patientId, practiceId: secondClinic.practiceId },
    { patientId, practiceId: clinic.practiceId },
  ]);
});

test("a request reaches only its provider's practice", async ({
  clinic,
  secondClinic,
  account,
}) => {
  const { chartId } = await linkNewChart(secondClinic, account);

  await requestVisit(secondClinic, account);

  expect((await secondClinic.staff.get('/staff/appointments')).items).toMatchObject([
    { patientId: chartId },
  ]);
  expect((await clinic.staff.get('/staff/appointments')).items).toEqual([]);
});

test('practiceId selects the chart whose demographics change', async ({
  secondClinic,
  account,
}) => {
  await linkNewChart(secondClinic, account);
  const firstChartUrl = `/demographics/${account.patientId}`;
  const secondChartUrl = `${firstChartUrl}?practiceId=${secondClinic.practiceId}`;

  await account.put(secondChartUrl, VALID_DEMOGRAPHICS);

  expect(await account.get(secondChartUrl)).toMatchObject(VALID_DEMOGRAPHICS);
  expect(await account.get(firstChartUrl)).toMatchObject({ phone: '' });
});

test("one account's grouping gives another guardian nothing", async ({
  clinic,
  secondClinic,
  account,
}) => {
  await linkNewChart(secondClinic, account);
  const otherGuardian = await createAccount(clinic, { chartId: account.patientId });

  const threads = await otherGuardian.get(`/threads?patientId=${account.patientId}`);

  expect(listIds(threads.items)).toEqual([account.threadId]);
});

test("the patient's id outlasts the grant of the first chart", async ({
  clinic,
  secondClinic,
  account,
}) => {
  await linkNewChart(secondClinic, account);

  await revokeAccess(clinic, account);

  const threads = await account.get(`/threads?patientId=${account.patientId}`);
  expect(threads.items).toMatchObject([{ practiceId: secondClinic.practiceId }]);
});

test('a revoked item is a 404 until the last grant ends, then a 403', async ({
  clinic,
  secondClinic,
  account,
}) => {
  const { chartId } = await linkNewChart(secondClinic, account);
  const requestThread = () => account.send('GET', `/threads/${account.threadId}`);

  await revokeAccess(clinic, account);
  expectProblem(await requestThread(), 404, 'not_found');

  await revokeAccess(secondClinic, account, chartId);
  expectProblem(await requestThread(), 403, 'patient_access_denied');
});

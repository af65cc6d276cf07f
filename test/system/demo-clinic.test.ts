import { DAY_MS, MINUTE_MS, toInstant, toWallTime } from '@portal/domain';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { createLogger } from '../../apps/api/src/logger';
import { createEmail, PASSWORD, VALID_DEMOGRAPHICS } from '../../apps/api/test/support/factories';
import { startTestApi, TEST_APP_SECRET } from '../../apps/api/test/support/test-api';
import { DEMO_PASSWORD, DESK_MEMBER, GUARDIAN, MANAGER } from '../../dev/demo-clinic/data/accounts';
import { RIVERSIDE } from '../../dev/demo-clinic/data/practices';
import { CHECK_IN_VISIT, PREREGISTRATION_VISIT } from '../../dev/demo-clinic/data/schedule';
import { loadDemoClinic } from '../../dev/demo-clinic/load-demo-clinic';

const EXPECTED_ROW_COUNTS = {
  practices: 8,
  providers: 40,
  accounts: 4,
  charts: 19,
  grants: 4,
  appointments: 20,
  messages: 11,
};

async function startDevelopmentApi() {
  const api = await startTestApi();
  await api.queryRows('create schema development');
  return api;
}

function loadDemo({ databaseUrl, clock }) {
  return loadDemoClinic({
    databaseUrl,
    clock,
    appSecret: TEST_APP_SECRET,
    logger: createLogger('silent'),
  });
}

async function countRows(api) {
  const columns = Object.keys(EXPECTED_ROW_COUNTS).map(
    (table) => `(select count(*)::int from ${table}) as ${table}`,
  );
  const [rowCounts] = await api.queryRows(`select ${columns.join(', ')}`);
  return rowCounts;
}

async function signIn(api, path, { email }) {
  const session = await api.createClient().post(path, { email, password: DEMO_PASSWORD });
  return api.createClient({ token: session.access_token });
}

async function signInGuardian(api) {
  const client = await signIn(api, '/auth/login', GUARDIAN);
  const { items: patients } = await client.get('/patients');
  return { ...client, patients, firstPatientId: patients[0].id };
}

async function findConfirmedVisit(guardian, { reason }) {
  const { items } = await guardian.get(`/appointments?patientId=${guardian.firstPatientId}`);
  return items.find(
    (item) =>
      item.reason === reason && item.status === 'confirmed' && item.preregStatus === 'not_started',
  );
}

async function checkIn(api) {
  const guardian = await signInGuardian(api);
  const { id } = await findConfirmedVisit(guardian, CHECK_IN_VISIT);
  return guardian.post(`/appointments/${id}/checkin`);
}

async function preregister(api) {
  const guardian = await signInGuardian(api);
  const { id } = await findConfirmedVisit(guardian, PREREGISTRATION_VISIT);
  return guardian.post(`/appointments/${id}/preregistration`, VALID_DEMOGRAPHICS);
}

function redeemInvites(api, { spareInvites }) {
  return Promise.all(
    spareInvites.map(({ code }) =>
      api
        .createClient()
        .post('/auth/signup', { email: createEmail(), password: PASSWORD, inviteCode: code }),
    ),
  );
}

describe('content', () => {
  let api;
  let demo;
  let guardian;
  beforeAll(async () => {
    api = await startDevelopmentApi();
    demo = await loadDemo(api);
    guardian = await signInGuardian(api);
  });
  afterAll(() => api.stop());

  test('the guardian holds three patients, the first at two practices', () => {
    const practiceCounts = guardian.patients.map(({ firstName, practiceIds }) => [
      firstName,
      practiceIds.length,
    ]);

    expect(practiceCounts).toEqual([
      ['Maya', 2],
      ['Leo', 1],
      ['Ramón', 1],
    ]);
  });

  test('the first patient has one unread reply', async () => {
    const home = await guardian.get(`/home?patientId=${guardian.firstPatientId}`);

    expect(home.unread.messages).toBe(1);
  });

  test.each([DESK_MEMBER, MANAGER])('$email signs in with role $role', async (member) => {
    const staff = await signIn(api, '/staff/auth/login', member);

    expect(await staff.get('/staff/me')).toMatchObject({ role: member.role });
  });

  test('a restart adds no rows and no invite codes', async () => {
    api.clock.advanceBy(10 * MINUTE_MS);

    expect(await loadDemo(api)).toEqual(demo);
    expect(await countRows(api)).toEqual(EXPECTED_ROW_COUNTS);
  });
});

describe.each([
  { scenario: 'the first start', prepare: () => undefined },
  {
    scenario: 'a start six weeks later, just before midnight',
    async prepare(api) {
      await loadDemo(api);
      api.clock.advanceBy(42 * DAY_MS);
      const { date } = toWallTime(api.clock.now(), RIVERSIDE.timeZone);
      api.clock.setTime(toInstant({ date, time: '23:55' }, RIVERSIDE.timeZone));
    },
  },
  {
    scenario: 'a start after the visits and codes were used',
    async prepare(api) {
      await redeemInvites(api, await loadDemo(api));
      await checkIn(api);
      await preregister(api);
    },
  },
])('$scenario', ({ prepare }) => {
  let api;
  let demo;
  beforeAll(async () => {
    api = await startDevelopmentApi();
    await prepare(api);
    demo = await loadDemo(api);
  });
  afterAll(() => api.stop());

  test('the first patient can check in', async () => {
    expect(await checkIn(api)).toMatchObject({ status: 'checked_in' });
  });

  test('the first patient can preregister', async () => {
    expect(await preregister(api)).toMatchObject({ preregStatus: 'submitted' });
  });

  test('each spare invite code creates an account', async () => {
    expect(await redeemInvites(api, demo)).toHaveLength(3);
  });

  test('twelve other patients have a visit today', async () => {
    const desk = await signIn(api, '/staff/auth/login', DESK_MEMBER);
    const { date } = toWallTime(api.clock.now(), RIVERSIDE.timeZone);

    const { items } = await desk.get(`/staff/appointments?date=${date}`);

    expect(items.filter(({ patient }) => patient.lastName !== 'Reyes')).toHaveLength(12);
  });
});

test('a load that fails inside each stage resumes without gaps or duplicates', async () => {
  const api = await startDevelopmentApi();
  onTestFinished(() => api.stop());
  const failingConstraints = [
    ['staff_members', `role <> 'manager'`],
    ['providers', `specialty <> 'Pulmonology'`],
    ['grants', `relationship <> 'dependent'`],
    ['appointments', `status <> 'completed'`],
    ['appointments', `status <> 'requested'`],
    ['messages', 'sequence < 3'],
  ];
  for (const [table, condition] of failingConstraints) {
    await api.queryRows(`alter table ${table} add constraint injected_fault check (${condition})`);
    await expect(loadDemo(api)).rejects.toThrow();
    await api.queryRows(`alter table ${table} drop constraint injected_fault`);
  }

  await loadDemo(api);

  expect(await countRows(api)).toEqual(EXPECTED_ROW_COUNTS);
});

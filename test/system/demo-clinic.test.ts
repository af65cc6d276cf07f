import { DAY_MS, MINUTE_MS, toInstant, toWallTime } from '@portal/domain';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { runWithClient } from '../../apps/api/src/db/connect-client';
import { createLogger } from '../../apps/api/src/logger';
import { createEmail, PASSWORD, VALID_DEMOGRAPHICS } from '../../apps/api/test/support/factories';
import { createMigratedDatabase } from '../../apps/api/test/support/migrated-database';
import { startTestApi, TEST_APP_SECRET } from '../../apps/api/test/support/test-api';
import { createTestClock } from '../../apps/api/test/support/test-clock';
import { copyTestDatabase } from '../../apps/api/test/support/test-database';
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

async function createDevelopmentDatabase() {
  const database = await createMigratedDatabase();
  await runWithClient(database.url, (client) => client.query('create schema development'));
  return database;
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

let firstStartDatabase;
let firstStartDemo;
beforeAll(async () => {
  firstStartDatabase = await createDevelopmentDatabase();
  firstStartDemo = await loadDemo({
    databaseUrl: firstStartDatabase.url,
    clock: createTestClock(),
  });
});
afterAll(() => firstStartDatabase.drop());

/** Starts an API on a copy of the database as the first start left it. */
async function startDemoApi() {
  return startTestApi({ existingDatabase: await copyTestDatabase(firstStartDatabase.url) });
}

describe('content', () => {
  let api;
  let guardian;
  beforeAll(async () => {
    api = await startDemoApi();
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

    expect(await loadDemo(api)).toEqual(firstStartDemo);
    expect(await countRows(api)).toEqual(EXPECTED_ROW_COUNTS);
  });
});

describe.each([
  { scenario: 'the first start', prepareDemo: () => firstStartDemo },
  {
    scenario: 'a start six weeks later, just before midnight',
    prepareDemo(api) {
      api.clock.advanceBy(42 * DAY_MS);
      const { date } = toWallTime(api.clock.now(), RIVERSIDE.timeZone);
      api.clock.setTime(toInstant({ date, time: '23:55' }, RIVERSIDE.timeZone));
      return loadDemo(api);
    },
  },
  {
    scenario: 'a start after the visits and codes were used',
    async prepareDemo(api) {
      await redeemInvites(api, firstStartDemo);
      await checkIn(api);
      await preregister(api);
      return loadDemo(api);
    },
  },
])('$scenario', ({ prepareDemo }) => {
  let api;
  let demo;
  beforeAll(async () => {
    api = await startDemoApi();
    demo = await prepareDemo(api);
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
  const api = await startTestApi({ existingDatabase: await createDevelopmentDatabase() });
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

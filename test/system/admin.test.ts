import { beforeAll, describe, expect } from 'vitest';
import {
  createAccount,
  createEmail,
  createStaffMember,
} from '../../apps/api/test/support/factories';
import { test } from '../../apps/api/test/support/fixtures';
import { enrollTwoStep } from '../../apps/api/test/support/two-step';
import { ADMIN_SCRIPT, bundleScript, runBundledScript, runScript } from './support/scripts';

const PRACTICE_OPTIONS = {
  name: 'Clínica del Río',
  address: '5 Water Street',
  city: 'Troy',
  phone: '(518) 555-0190',
  'time-zone': 'America/New_York',
};

function runAdmin(api, command, options, flags = []) {
  const optionArgs = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  return runBundledScript(ADMIN_SCRIPT, {
    args: [command, ...optionArgs, ...flags],
    env: { DATABASE_URL: api.databaseUrl },
  });
}

async function runAdminAsJson(api, command, options, flags = []) {
  const result = await runAdmin(api, command, options, [...flags, '--json']);
  expect(result).toMatchObject({ exitCode: 0, stderr: '' });
  return JSON.parse(result.stdout);
}

async function readPractice(api, id) {
  const [practice] = await api.queryRows('select * from practices where id = $1', [id]);
  return practice;
}

function expectOneLineError(result, pattern) {
  expect(result).toMatchObject({ exitCode: 1, stdout: '' });
  expect(result.stderr.split('\n')).toEqual([expect.stringMatching(pattern)]);
}

beforeAll(() => bundleScript(ADMIN_SCRIPT));

test('the entry point runs from source, and --help needs no database', async () => {
  const result = await runScript(ADMIN_SCRIPT, { args: ['--help'], env: { DATABASE_URL: '' } });

  expect(result).toMatchObject({ exitCode: 0, stdout: expect.stringContaining('add-practice') });
});

test('add-practice creates a subscribed US practice by default', async ({ api }) => {
  const { id } = await runAdminAsJson(api, 'add-practice', PRACTICE_OPTIONS);

  expect(await readPractice(api, id)).toMatchObject({
    name: 'Clínica del Río',
    time_zone: 'America/New_York',
    country: 'US',
    subscribed: true,
  });
});

test('add-practice applies --country and --unsubscribed', async ({ api }) => {
  const options = { ...PRACTICE_OPTIONS, country: 'GB', phone: '020 7946 0018' };

  const { id } = await runAdminAsJson(api, 'add-practice', options, ['--unsubscribed']);

  expect(await readPractice(api, id)).toMatchObject({ country: 'GB', subscribed: false });
});

test('publish-alert reaches patients until retract-alert', async ({ api, clinic }) => {
  // The command reads the system clock, and only a grant that began earlier receives the alert.
  api.clock.setTime('2020-01-01T00:00:00.000Z');
  const account = await createAccount(clinic);
  const listAlerts = () => account.get(`/broadcasts?patientId=${account.patientId}`);
  const alert = { title: 'Boil water notice', body: 'Boil tap water.', severity: 'urgent' };

  const { id } = await runAdminAsJson(api, 'publish-alert', alert);
  expect((await listAlerts()).items).toMatchObject([{ ...alert, id, practiceId: null }]);

  await runAdminAsJson(api, 'retract-alert', { alert: id });
  expect((await listAlerts()).items).toEqual([]);
});

test('set-license ends a subscription and prints the practice', async ({ api, clinic }) => {
  const options = { practice: clinic.practiceId, subscribed: 'false' };

  const printed = await runAdminAsJson(api, 'set-license', options);

  expect(printed.subscribed).toBe(false);
  expect((await clinic.staff.get('/staff/me')).practice).toEqual(printed);
});

test('add-staff prints credentials that sign in', async ({ api, clinic }) => {
  api.clock.setToSystemTime();
  const options = { practice: clinic.practiceId, email: createEmail(), name: 'Ana', role: 'desk' };

  const { email, password } = await runAdminAsJson(api, 'add-staff', options);

  const session = await api.createClient().post('/staff/auth/login', { email, password });
  expect(await api.createClient({ token: session.access_token }).get('/staff/me')).toMatchObject({
    name: 'Ana',
    role: 'desk',
    practice: { id: clinic.practiceId },
  });
});

test('reset-sign-in prints credentials that need no two-step code', async ({ api, clinic }) => {
  api.clock.setToSystemTime();
  const manager = await createStaffMember(clinic, { role: 'manager' });
  await enrollTwoStep(api, manager, '/staff');
  const options = { practice: clinic.practiceId, email: manager.email };

  const { email, password } = await runAdminAsJson(api, 'reset-sign-in', options);

  const session = await api.createClient().post('/staff/auth/login', { email, password });
  expect(await api.createClient({ token: session.access_token }).get('/staff/me')).toMatchObject({
    mustChangePassword: true,
    twoStep: { enabled: false },
  });
});

test('add-key prints a Bearer token of the staff API', async ({ api, clinic }) => {
  const options = { practice: clinic.practiceId, role: 'manager' };

  const { key } = await runAdminAsJson(api, 'add-key', options);

  expect(await api.createClient({ token: key }).get('/staff/me')).toMatchObject({
    role: 'manager',
    practice: { id: clinic.practiceId },
  });
});

test('without --json, a result prints as name: value', async ({ api }) => {
  const { stdout } = await runAdmin(api, 'add-practice', PRACTICE_OPTIONS);

  expect(stdout).toMatch(/^id: \S+$/);
});

describe('bad input gets one line that names the cause', () => {
  test.for([
    ['name', '  ', /name/],
    ['phone', '12', /phone/],
    ['time-zone', 'EST', /time.?zone/i],
  ])('add-practice --%s "%s"', async ([name, value, pattern], { api }) => {
    const result = await runAdmin(api, 'add-practice', { ...PRACTICE_OPTIONS, [name]: value });

    expectOneLineError(result, pattern);
  });

  test('a missing option', async ({ api }) => {
    expectOneLineError(await runAdmin(api, 'add-key', { role: 'desk' }), /--practice/);
  });

  test('an unknown role', async ({ api, clinic }) => {
    const result = await runAdmin(api, 'add-key', { practice: clinic.practiceId, role: 'owner' });

    expectOneLineError(result, /desk, manager, import/);
  });

  test('an unknown practice', async ({ api }) => {
    const result = await runAdmin(api, 'set-license', { practice: 'missing', subscribed: 'true' });

    expectOneLineError(result, /No practice has the id "missing"/);
  });

  test('an e-mail address that a staff member already has', async ({ api, clinic }) => {
    const { email } = await createStaffMember(clinic);
    const options = { practice: clinic.practiceId, email, name: 'Ana', role: 'desk' };

    expectOneLineError(await runAdmin(api, 'add-staff', options), /e-?mail/i);
  });

  test('no DATABASE_URL', async () => {
    const result = await runAdmin({ databaseUrl: '' }, 'add-practice', PRACTICE_OPTIONS);

    expectOneLineError(result, /^Set DATABASE_URL to/);
  });
});

import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { runWithClient } from '../../apps/api/src/db/connect-client';
import { createTestDatabase } from '../../apps/api/test/support/test-database';
import { findFreePorts, occupyPort, startLoginRefusingServer } from './support/loopback-servers';
import {
  bundleScript,
  DEV_API_SCRIPT,
  DEV_SCRIPT,
  runBundledScript,
  TEST_REQUIREMENTS_SCRIPT,
} from './support/scripts';

/** Runs a script that must fail, on free ports, and returns its lines of standard error. */
async function readErrorLines(script, env) {
  const [PORT, BROWSER_APP_PORT, CONSOLE_PORT] = await findFreePorts(3);
  const child = runBundledScript(script, { env: { PORT, BROWSER_APP_PORT, CONSOLE_PORT, ...env } });
  onTestFinished(() => void child.kill());
  const { exitCode, stderr } = await child;
  expect(exitCode).toBe(1);
  return stderr.split('\n');
}

async function createEmptyDatabaseUrl() {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  return database.url;
}

for (const script of [DEV_SCRIPT, DEV_API_SCRIPT, TEST_REQUIREMENTS_SCRIPT]) {
  beforeAll(() => bundleScript(script));
}

describe.each([DEV_SCRIPT, TEST_REQUIREMENTS_SCRIPT])('%s', (script) => {
  test('reports a missing database server', async () => {
    const [port] = await findFreePorts(1);
    const DATABASE_URL = `postgres://127.0.0.1:${port}/portal`;

    expect(await readErrorLines(script, { DATABASE_URL })).toEqual([
      `No PostgreSQL server answers at 127.0.0.1:${port}: start it, or set DATABASE_URL to a running one.`,
    ]);
  });

  test('reports a refused login without its password', async () => {
    const port = await startLoginRefusingServer();
    const DATABASE_URL = `postgres://ana:wrong-password@127.0.0.1:${port}/portal`;

    const lines = await readErrorLines(script, { DATABASE_URL });

    expect(lines).toEqual([
      expect.stringContaining('refused the login of role "ana": set DATABASE_URL'),
    ]);
    expect(lines[0]).not.toContain('wrong-password');
  });
});

describe.each([DEV_SCRIPT, DEV_API_SCRIPT])('%s', (script) => {
  test('refuses a database that development did not create, and adds nothing to it', async () => {
    const DATABASE_URL = await createEmptyDatabaseUrl();
    const runQuery = (text) => runWithClient(DATABASE_URL, (client) => client.query(text));
    await runQuery('create table real_patients (id int)');

    const lines = await readErrorLines(script, { DATABASE_URL });

    expect(lines).toEqual([expect.stringContaining('has tables that development did not create')]);
    const tables = await runQuery('select relname from pg_stat_user_tables');
    expect(tables.rows).toEqual([{ relname: 'real_patients' }]);
  });
});

test.each([
  [DEV_SCRIPT, 'PORT'],
  [DEV_SCRIPT, 'BROWSER_APP_PORT'],
  [DEV_API_SCRIPT, 'PORT'],
])('%s names %s when that port is in use', async (script, setting) => {
  const port = await occupyPort();
  const env = { DATABASE_URL: await createEmptyDatabaseUrl(), [setting]: port };

  expect(await readErrorLines(script, env)).toEqual([
    `Port ${port} is in use: stop the program that holds it, or set ${setting} to a free one.`,
  ]);
});

test(`${TEST_REQUIREMENTS_SCRIPT} reports a missing Chromium`, async () => {
  const env = { CHROMIUM_PATH: 'no-such-directory/chromium' };

  expect(await readErrorLines(TEST_REQUIREMENTS_SCRIPT, env)).toEqual([
    expect.stringContaining('install it, or set CHROMIUM_PATH'),
  ]);
});

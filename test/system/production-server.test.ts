import { once } from 'node:events';
import { request } from 'node:http';
import { SECOND_MS } from '@portal/domain';
import { beforeAll, describe, expect, onTestFinished } from 'vitest';
import journal from '../../apps/api/migrations/meta/_journal.json';
import { runWithClient } from '../../apps/api/src/db/connect-client';
import { createDatabase } from '../../apps/api/src/db/database';
import { createAccount, sendStaffMessage } from '../../apps/api/test/support/factories';
import { test } from '../../apps/api/test/support/fixtures';
import { runConcurrently } from '../../apps/api/test/support/responses';
import { createTestDatabase } from '../../apps/api/test/support/test-database';
import { registerDevice } from '../../apps/api/test/support/test-devices';
import { openSocket } from '../../apps/api/test/support/test-socket';
import { createRecordTable } from '../../dev/demo-clinic/records';
import { findFreePorts } from './support/loopback-servers';
import {
  buildProductionServer,
  spawnProductionServer,
  startProductionServer,
} from './support/production-server';

beforeAll(buildProductionServer);

async function createEmptyDatabaseUrl() {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  return database.url;
}

test('two processes that start together migrate once, and both serve', async () => {
  const DATABASE_URL = await createEmptyDatabaseUrl();

  const servers = await runConcurrently(2, () => startProductionServer({ DATABASE_URL }));

  const applied = await runWithClient(DATABASE_URL, (client) =>
    client.query('select from drizzle.__drizzle_migrations'),
  );
  expect(applied.rowCount).toBe(journal.entries.length);
  for (const { url } of servers) expect((await fetch(`${url}/health`)).status).toBe(200);
});

test('a database with the demo clinic stops the start', async () => {
  const DATABASE_URL = await createEmptyDatabaseUrl();
  await runWithClient(DATABASE_URL, async (client) => {
    await client.query('create schema development');
    await createRecordTable(createDatabase(client));
  });

  const { child } = await spawnProductionServer({ DATABASE_URL });

  expect(await child).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(/^Set DATABASE_URL .* demo accounts.*$/),
  });
});

test('a worker process sends pushes and has no API listener', async ({ api, clinic }) => {
  api.clock.setToSystemTime();
  // An adult, because a child's grant ends on a fixed date that the system clock will pass.
  const account = await createAccount(clinic, { dateOfBirth: '1980-01-02' });
  const { pushToken } = await registerDevice(api, account);
  await sendStaffMessage(clinic.staff, account.threadId, 'Hello');

  const { url, pushService } = await startProductionServer({
    DATABASE_URL: api.databaseUrl,
    PROCESS_ROLE: 'worker',
  });

  const listPushes = () => pushService.listAcceptedMessages(pushToken);
  await expect.poll(listPushes, { timeout: 30 * SECOND_MS }).toHaveLength(1);
  expect(url).toBeUndefined();
});

test('metrics are served only on their own port', async ({ api }) => {
  const [METRICS_PORT] = await findFreePorts(1);
  const { url } = await startProductionServer({ DATABASE_URL: api.databaseUrl, METRICS_PORT });
  await fetch(`${url}/appointments/apt_1`);

  const metrics = await (await fetch(`http://127.0.0.1:${METRICS_PORT}/metrics`)).text();

  expect(metrics).toContain('_count{method="GET",route="/appointments/:id",status="401"} 1');
  expect((await fetch(`${url}/metrics`)).status).toBe(404);
});

test('a crash is logged without the message or properties of its error', async ({ api }) => {
  const crashModule = `process.on('SIGUSR2', async () => {
    const name = process.env.PATIENT_NAME;
    throw Object.assign(new TypeError(name), { detail: name });
  })`;
  const { child } = await startProductionServer(
    { DATABASE_URL: api.databaseUrl, PATIENT_NAME: 'Okonkwo' },
    ['--import', `data:text/javascript,${encodeURIComponent(crashModule)}`],
  );

  child.kill('SIGUSR2');

  const { exitCode, all: output } = await child;
  expect(exitCode).toBe(1);
  expect(output).toMatch(/"type":"TypeError".*"process crashed"/);
  expect(output).not.toContain('Okonkwo');
});

describe('on SIGTERM', () => {
  test('a request in flight completes, also if the signal repeats', async ({ api, clinic }) => {
    const { url, child, waitForLog } = await startProductionServer({
      DATABASE_URL: api.databaseUrl,
    });
    const pendingRequest = request(`${url}/staff/providers`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${clinic.staff.token}`,
        'content-type': 'application/json',
        expect: '100-continue',
      },
    });
    await once(pendingRequest, 'continue');

    child.kill('SIGTERM');
    await waitForLog('stopping');
    child.kill('SIGTERM');
    pendingRequest.end(JSON.stringify({ name: 'Dr. Lena Park', specialty: 'Cardiology' }));

    const [response] = await once(pendingRequest, 'response');
    expect(response.statusCode).toBe(201);
    expect((await child).exitCode).toBe(0);
  });

  test('a socket gets a close frame', async ({ api, clinic }) => {
    const server = await startProductionServer({ DATABASE_URL: api.databaseUrl });
    const socket = await openSocket(server, '/staff/live', clinic.staff.token);

    server.child.kill('SIGTERM');

    // 1005 is a close frame without a code. A dropped connection would be 1006.
    expect(await socket.waitForClose()).toBe(1005);
    expect((await server.child).exitCode).toBe(0);
  });
});

import { expect, onTestFinished, vi } from 'vitest';
import { createDatabase, createPool } from '../../src/db/database';
import { startDatabaseOutage } from '../support/database-outage';
import { test } from '../support/fixtures';
import { expectProblem } from '../support/responses';

// The test API prints every server error, and these are expected.
test.beforeEach(() => void vi.spyOn(console, 'error').mockReturnValue());

test('a request during a database outage is a 503', async ({ api, account }) => {
  await startDatabaseOutage(api.databaseUrl);

  expectProblem(await account.send('GET', '/patients'), 503, 'unavailable');
});

test('the session works again after an outage', async ({ api, account }) => {
  const endOutage = await startDatabaseOutage(api.databaseUrl);
  await account.send('GET', '/patients');

  await endOutage();

  expect((await account.get('/patients')).items).toHaveLength(1);
});

test('a connection that fails at BEGIN frees its slot in the pool', async ({ api }) => {
  const pool = createPool(api.databaseUrl, () => undefined, 1);
  onTestFinished(() => pool.end());
  const runTransaction = () => createDatabase(pool).transaction(async () => 'committed');
  pool.once('acquire', (client) => client.end());

  await expect(runTransaction()).rejects.toThrow('begin');

  expect(await runTransaction()).toBe('committed');
});

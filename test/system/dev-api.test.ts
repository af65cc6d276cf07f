import { once } from 'node:events';
import { beforeAll, expect, test } from 'vitest';
import { runWithClient } from '../../apps/api/src/db/connect-client';
import { createTestDatabaseUrl } from '../../apps/api/test/support/test-database';
import { dropDatabase } from '../../dev/database';
import { DEV_API_SCRIPT, runScript } from './support/scripts';

const databaseUrl = createTestDatabaseUrl();
let apiUrl;

beforeAll(async () => {
  const child = runScript(DEV_API_SCRIPT, {
    env: { DATABASE_URL: databaseUrl, HOST: '', PORT: '0' },
  });
  const [firstOutput] = await once(child.stdout, 'data');
  [apiUrl] = /http:\S+/.exec(String(firstOutput));
  return async () => {
    child.kill();
    await child;
    await dropDatabase(databaseUrl);
  };
});

async function readAllowedOrigin(origin) {
  const response = await fetch(`${apiUrl}/health`, { headers: { origin } });
  return response.headers.get('access-control-allow-origin');
}

test('listens on loopback by default', () => {
  expect(new URL(apiUrl).hostname).toBe('127.0.0.1');
});

test('creates and migrates a missing database, without demo data', async () => {
  const practices = await runWithClient(databaseUrl, (client) => client.query('table practices'));

  expect(practices.rows).toEqual([]);
});

test('allows a page from this machine by CORS', async () => {
  expect(await readAllowedOrigin('http://localhost:8081')).toBe('http://localhost:8081');
});

test('allows no other site by CORS', async () => {
  expect(await readAllowedOrigin('http://localhost.example.com:8081')).toBeNull();
});

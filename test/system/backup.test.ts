import { MINUTE_MS } from '@portal/domain';
import { execa } from 'execa';
import { describe, expect, onTestFinished } from 'vitest';
import { sendRefreshToken } from '../../apps/api/test/support/auth-requests';
import { bookVisit, sendStaffMessage } from '../../apps/api/test/support/factories';
import { test } from '../../apps/api/test/support/fixtures';
import { startTestApi } from '../../apps/api/test/support/test-api';
import { registerDevice } from '../../apps/api/test/support/test-devices';

// A PostgreSQL server in a container leaves the machine without the client programs.
const { failed: isPgDumpMissing } = await execa({ reject: false })`pg_dump --version`;

/** Starts a second API on a copy of the database, made with the options of docs/deploy.md. */
async function startRestoredApi({ databaseUrl }) {
  const restoredApi = await startTestApi({
    prepareDatabase: (targetUrl) =>
      execa({ encoding: 'buffer' })`pg_dump --format custom ${databaseUrl}`
        .pipe`pg_restore --no-owner --no-privileges --single-transaction --dbname ${targetUrl}`,
  });
  onTestFinished(restoredApi.stop);
  return restoredApi;
}

describe.skipIf(isPgDumpMissing)('a restored dump', () => {
  test('serves the same data to the same session', async ({ api, clinic, account }) => {
    await bookVisit(clinic, account.patientId, 20 * MINUTE_MS);
    await sendStaffMessage(clinic.staff, account.threadId, 'Hasta mañana');
    const paths = [
      '/patients',
      '/providers?q=osei',
      `/home?patientId=${account.patientId}`,
      `/appointments?patientId=${account.patientId}`,
      `/threads/${account.threadId}/messages`,
    ];
    const readPaths = (client) => Promise.all(paths.map((path) => client.get(path)));

    const restoredApi = await startRestoredApi(api);

    expect(await readPaths(restoredApi.createClient(account))).toEqual(await readPaths(account));
    expect((await sendRefreshToken(restoredApi, '/auth/refresh', account.session)).status).toBe(
      200,
    );
  });

  test('sends the notifications that were queued', async ({ api, clinic, account }) => {
    const { pushToken } = await registerDevice(api, account);
    await sendStaffMessage(clinic.staff, account.threadId, 'Hello');
    const restoredApi = await startRestoredApi(api);

    await restoredApi.runDueJobs();

    expect(restoredApi.sentPushes).toMatchObject([{ pushToken, title: 'New message' }]);
  });
});

import { DAY_MS } from '@portal/domain';
import { expect } from 'vitest';
import { deleteExpiredRows } from '../../src/jobs/cleanup';
import { bookVisit, sendStaffMessage, signInAgain } from '../support/factories';
import { test } from '../support/fixtures';
import { insertDevices, registerDevice } from '../support/test-devices';

/** Runs the cleanup `dayCount` days from now, and counts the rows that remain in `table`. */
async function countRowsAfterCleanup(api, table, dayCount) {
  await deleteExpiredRows(api.db, new Date(api.clock.getInstant(dayCount * DAY_MS)));
  return (await api.queryRows(`select from ${table}`)).length;
}

test.for([
  ['sessions', 30],
  ['invites', 15],
  ['push_tickets', 4],
  ['reminders', 8],
])('%s are deleted after %i days', async ([table, dayCount], { api, clinic, account }) => {
  await registerDevice(api, account);
  await bookVisit(clinic, account.patientId, DAY_MS);
  await sendStaffMessage(clinic.staff, account.threadId, 'Hello');
  await api.runDueJobs();

  expect(await countRowsAfterCleanup(api, table, dayCount - 0.5)).toBeGreaterThan(0);
  expect(await countRowsAfterCleanup(api, table, dayCount + 0.5)).toBe(0);
});

test('a rate limit counter is deleted after its window', async ({ api }) => {
  await api.queryRows(`insert into rate_limits values ('key', 1, $1)`, [api.clock.now().getTime()]);

  expect(await countRowsAfterCleanup(api, `rate_limits where key = 'key'`, 0)).toBe(1);
  expect(await countRowsAfterCleanup(api, `rate_limits where key = 'key'`, 1)).toBe(0);
});

test('an old job is deleted only after its last attempt', async ({ api, clinic, account }) => {
  await sendStaffMessage(clinic.staff, account.threadId, 'Hello');
  const table = 'graphile_worker._private_jobs';

  await api.queryRows(`update ${table} set created_at = now() - interval '8 days'`);
  expect(await countRowsAfterCleanup(api, table, 0)).toBeGreaterThan(0);
  await api.queryRows(`update ${table} set attempts = max_attempts`);
  expect(await countRowsAfterCleanup(api, table, 0)).toBe(0);
});

test('one run deletes more than one batch', async ({ api, account }) => {
  await insertDevices(api, account, 2500);

  expect(await countRowsAfterCleanup(api, 'sessions', 31)).toBe(0);
});

test('a grant outlives its invite', async ({ api, account }) => {
  expect(await countRowsAfterCleanup(api, 'invites', 31)).toBe(0);

  const client = await signInAgain(api, account);

  expect((await client.get('/patients')).items).toMatchObject([{ id: account.patientId }]);
});

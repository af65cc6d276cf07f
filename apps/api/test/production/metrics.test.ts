import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@portal/domain';
import { expect, onTestFinished } from 'vitest';
import { createLocalPushSender } from '../../../../dev/push-sender';
import { startWorkers } from '../../src/jobs/start-workers';
import { createMetrics } from '../../src/metrics/metrics';
import { startDatabaseOutage } from '../support/database-outage';
import { bookVisit, sendStaffMessage } from '../support/factories';
import { test as baseTest } from '../support/fixtures';

const OVERDUE_SERIES = 'portal_notification_overdue_seconds';

const test = baseTest.extend({
  metrics: async ({ api }, provide) => {
    await api.queryRows('delete from reminders; delete from graphile_worker._private_jobs');
    const { server, jobEvents } = createMetrics(api);
    async function readValue(series) {
      const lines = (await server.inject('/metrics')).body.split('\n');
      const line = lines.find((candidate) => candidate.startsWith(`${series} `));
      return line && Number(line.slice(series.length));
    }
    await provide({ jobEvents, readValue });
    await server.close();
  },
});

/** Leaves the 2-hour reminder of a visit 5 minutes overdue. */
async function createOverdueReminder(clinic, account) {
  await bookVisit(clinic, account.patientId, 3 * HOUR_MS);
  await clinic.api.runDueJobs();
  clinic.api.clock.advanceBy(HOUR_MS + 5 * MINUTE_MS);
}

test('nothing is overdue before a reminder is due', async ({ api, metrics, clinic, account }) => {
  await bookVisit(clinic, account.patientId, 3 * HOUR_MS);
  await api.runDueJobs();

  expect(await metrics.readValue(OVERDUE_SERIES)).toBe(0);
});

test('a reminder is overdue while no scheduler runs', async ({ metrics, clinic, account }) => {
  await createOverdueReminder(clinic, account);

  expect(await metrics.readValue(OVERDUE_SERIES)).toBe(300);
});

test('a notice is overdue while its job awaits a retry', async ({
  api,
  metrics,
  clinic,
  account,
}) => {
  await sendStaffMessage(clinic.staff, account.threadId, 'Hello');
  await api.queryRows(`
    update graphile_worker._private_jobs
    set created_at = now() - interval '10 minutes', attempts = 5, run_at = now() + interval '30 seconds'`);

  expect(await metrics.readValue(OVERDUE_SERIES)).toBeGreaterThanOrEqual(600);
});

test("a reminder's delay counts from its due time", async ({ api, metrics, clinic, account }) => {
  await createOverdueReminder(clinic, account);

  const { stopWorkers } = startWorkers({
    ...api,
    jobEvents: metrics.jobEvents,
    createPushSender: () => createLocalPushSender(() => undefined),
  });
  onTestFinished(stopWorkers);

  const series = 'portal_notification_delay_seconds_sum{task="send_chart_notice"}';
  await expect.poll(() => metrics.readValue(series), { timeout: 30 * SECOND_MS }).toBe(300);
});

test('a scrape reports a database outage', async ({ api, metrics }) => {
  expect(await metrics.readValue('portal_database_up')).toBe(1);

  await startDatabaseOutage(api.databaseUrl);

  expect(await metrics.readValue('portal_database_up')).toBe(0);
});

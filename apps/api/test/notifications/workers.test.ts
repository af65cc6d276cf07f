import { EventEmitter, once } from 'node:events';
import { MINUTE_MS, SECOND_MS } from '@portal/domain';
import { expect, onTestFinished } from 'vitest';
import { createLocalMailer } from '../../../../dev/mailer';
import { createLocalPushSender } from '../../../../dev/push-sender';
import { scheduleDueJobs } from '../../src/jobs/scheduler';
import { startWorkers } from '../../src/jobs/start-workers';
import { bookVisit, sendStaffMessage } from '../support/factories';
import { insertDevices, publishTestBroadcast } from '../support/test-devices';
import { test } from './fixtures';

const POLL_OPTIONS = { timeout: 30 * SECOND_MS };

function updateJobs(api, assignments) {
  return api.queryRows(`update graphile_worker._private_jobs set ${assignments}`);
}

test('the job of a killed worker runs once its lock is a minute old', async ({
  api,
  clinic,
  account,
  device,
}) => {
  await sendStaffMessage(clinic.staff, account.threadId, 'Hello');
  await updateJobs(api, `locked_by = 'killed', locked_at = now()`);
  expect(await device.receiveTitles()).toEqual([]);
  await updateJobs(api, `locked_at = now() - interval '61 seconds'`);
  expect(await device.receiveTitles()).toEqual(['New message']);
});

test('the retry delay is capped at 30 seconds', async ({ api, clinic, account }) => {
  await sendStaffMessage(clinic.staff, account.threadId, 'Hello');
  await updateJobs(api, `attempts = 10, run_at = now() + interval '6 hours'`);
  await scheduleDueJobs(api.db, api.clock.now());
  const jobs = await api.queryRows(
    `select run_at <= now() + interval '30 seconds' as is_capped from graphile_worker.jobs`,
  );
  expect(jobs).toEqual([{ is_capped: true }]);
});

/** Returns once a broadcast occupies every bulk worker. */
async function startBlockedWorkers(clinic, account) {
  const pushTitles = new Set();
  const mailSubjects = [];
  const localSender = createLocalPushSender(({ title }) => pushTitles.add(title));
  const bulkEvents = new EventEmitter();
  async function sendPushes(pushes, priority) {
    if (priority === 'bulk') await once(bulkEvents, 'unblock');
    return localSender.sendPushes(pushes);
  }
  await insertDevices(clinic.api, account, 2000);
  await publishTestBroadcast(clinic, 'urgent');
  const { stopWorkers } = startWorkers({
    ...clinic.api,
    mailer: createLocalMailer(({ subject }) => mailSubjects.push(subject)),
    createPushSender: () => ({ ...localSender, sendPushes }),
  });
  onTestFinished(() => Promise.all([stopWorkers(), bulkEvents.emit('unblock')]));
  await expect.poll(() => bulkEvents.listenerCount('unblock'), POLL_OPTIONS).toBe(4);
  return { pushTitles, mailSubjects };
}

test('"your turn" is sent while a broadcast blocks its workers', async ({ clinic, account }) => {
  const visit = await bookVisit(clinic, account.patientId, 10 * MINUTE_MS);
  await account.post(`/appointments/${visit.id}/checkin`, {});
  const { pushTitles } = await startBlockedWorkers(clinic, account);

  await clinic.staff.post(`/staff/appointments/${visit.id}/call`, {});

  await expect.poll(() => [...pushTitles], POLL_OPTIONS).toEqual(["It's your turn"]);
});

test('a code is mailed while a broadcast blocks its workers', async ({ clinic, account }) => {
  const { mailSubjects } = await startBlockedWorkers(clinic, account);

  await account.post('/account/email/send-code');

  await expect.poll(() => mailSubjects, POLL_OPTIONS).toEqual(['Confirm your e-mail address']);
});

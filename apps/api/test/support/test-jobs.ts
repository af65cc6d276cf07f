import { EventEmitter } from 'node:events';
import { runOnce } from 'graphile-worker';
import { createLocalMailer } from '../../../../dev/mailer';
import { createLocalPushSender } from '../../../../dev/push-sender';
import { createDatabase } from '../../src/db/database';
import { scheduleDueJobs } from '../../src/jobs/scheduler';
import { createTasks } from '../../src/jobs/tasks';
import { createWorkerOptions } from '../../src/jobs/worker-options';

/** Runs the product's scheduler and tasks on request. Nothing runs in the background. */
export function createTestJobs({ pool, clock, logger, patientAppUrl }) {
  const db = createDatabase(pool);
  const sentPushes = [];
  const recordingSender = createLocalPushSender((push) => sentPushes.push(push));
  const sentMails = [];
  const recordingMailer = createLocalMailer((mail) => sentMails.push(mail));

  /** Runs due jobs one at a time, failed ones without their delay. Throws the first job error. */
  async function runDueJobs(pushSender = recordingSender, mailer = recordingMailer) {
    await scheduleDueJobs(db, clock.now());
    await pool.query(`select graphile_worker.reschedule_jobs(
      array(select id from graphile_worker.jobs where attempts > 0), run_at => now())`);
    const errors = [];
    await runOnce({
      ...createWorkerOptions(logger, 1),
      pgPool: pool,
      taskList: createTasks({ db, clock, logger, mailer, pushSender, patientAppUrl }),
      events: new EventEmitter().on('job:error', ({ error }) => errors.push(error.cause)),
    });
    if (errors.length > 0) throw errors[0];
  }

  return { sentPushes, sentMails, runDueJobs };
}

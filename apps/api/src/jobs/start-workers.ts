import { setTimeout as sleep } from 'node:timers/promises';
import { HOUR_MS } from '@portal/domain';
import { runTaskList, type TaskList, type WorkerEvents } from 'graphile-worker';
import type { Logger } from 'pino';
import type { Clock } from '../clock';
import { createDatabase, createPool, type Database } from '../db/database';
import type { Mailer } from '../outbound/mailer';
import type { PushSender } from '../outbound/push-sender';
import { deleteExpiredRows } from './cleanup';
import { DEFAULT_JOB_TIMINGS, type JobTimings } from './job-timings';
import { scheduleDueJobs } from './scheduler';
import { createTasks } from './tasks';
import { createWorkerOptions } from './worker-options';

const CLEANUP_DELAY_MS = HOUR_MS;
const NOTICE_CONCURRENCY = 12;
const MAIL_CONCURRENCY = 4;
const BULK_CONCURRENCY = 4;

export interface WorkerOptions {
  databaseUrl: string;
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  patientAppUrl: string;
  createPushSender: (db: Database) => PushSender;
  jobEvents?: WorkerEvents;
  jobTimings?: JobTimings;
  workerConnectionCount?: number;
}

/** Runs jobs on a migrated database, over connections of its own. Any number of processes may. */
export function startWorkers({
  databaseUrl,
  clock,
  logger,
  mailer,
  patientAppUrl,
  createPushSender,
  jobEvents,
  jobTimings = DEFAULT_JOB_TIMINGS,
  workerConnectionCount,
}: WorkerOptions) {
  const pool = createPool(
    databaseUrl,
    (error) => {
      logger.warn({ err: error }, 'worker database connection lost');
    },
    workerConnectionCount,
  );
  const db = createDatabase(pool);
  const pushSender = createPushSender(db);
  const tasks = createTasks({ db, clock, logger, mailer, pushSender, patientAppUrl });
  const abortController = new AbortController();
  const { signal } = abortController;

  async function repeatUntilStopped(
    runStep: () => Promise<void>,
    delayMs = jobTimings.repeatDelayMs,
  ): Promise<void> {
    while (!signal.aborted) {
      await runStep().catch((error: unknown) => {
        logger.warn({ err: error }, 'worker step failed');
      });
      await sleep(delayMs, undefined, { signal }).catch(() => undefined);
    }
  }

  /** Also returns when the pool shuts itself down, as it does in a long database outage. */
  async function runWorkerPool(taskList: TaskList, concurrency: number): Promise<void> {
    const options = { ...createWorkerOptions(logger, concurrency), events: jobEvents };
    const workerPool = runTaskList(options, taskList, pool);
    const stopPool = () => void workerPool.gracefulShutdown();
    signal.addEventListener('abort', stopPool);
    try {
      await workerPool.promise;
    } finally {
      signal.removeEventListener('abort', stopPool);
    }
  }

  // Separate pools, so that a broadcast never occupies the workers of "your turn" or a reset code.
  const {
    send_chart_notice,
    send_chart_notice_mail,
    send_account_mail,
    send_email_code,
    ...bulkTasks
  } = tasks;
  const mailTasks = { send_chart_notice_mail, send_account_mail, send_email_code };
  const loops = Promise.all([
    repeatUntilStopped(() => runWorkerPool({ send_chart_notice }, NOTICE_CONCURRENCY)),
    repeatUntilStopped(() => runWorkerPool(mailTasks, MAIL_CONCURRENCY)),
    repeatUntilStopped(() => runWorkerPool(bulkTasks, BULK_CONCURRENCY)),
    repeatUntilStopped(() => scheduleDueJobs(db, clock.now(), jobTimings)),
    repeatUntilStopped(() => deleteExpiredRows(db, clock.now(), signal), CLEANUP_DELAY_MS),
  ]);

  /** Waits for the running jobs. */
  async function stopWorkers(): Promise<void> {
    abortController.abort();
    await loops;
    await pool.end();
  }
  return { stopWorkers };
}

import { type SQL, sql } from 'drizzle-orm';
import type { Database } from '../db/database';

export const JOB_TIMEOUT_SECONDS = 50;
/** About 3 days at the maximum retry delay. */
const MAX_ATTEMPTS = 8000;
const FAILED_JOB_RETENTION_DAYS = 7;

export type TaskName =
  | 'send_chart_notice'
  | 'send_chart_notice_mail'
  | 'send_broadcast_batch'
  | 'enqueue_broadcast_mails'
  | 'send_broadcast_mail'
  | 'check_receipts'
  | 'send_account_mail'
  | 'send_email_code';

export interface JobOptions {
  task: TaskName;
  /** Lower values run first. */
  priority: number;
}

/** Adds one job per row of `payloadQuery`, which has one column of type json. */
async function enqueueJobsFromQuery(
  db: Database,
  { task, priority }: JobOptions,
  payloadQuery: SQL,
): Promise<void> {
  // job_spec: identifier, payload, queue_name, run_at, max_attempts, job_key, priority, flags.
  await db.execute(sql`
    select count(*)
    from (
      select array_agg(
        (${task}, payload, null, null, ${MAX_ATTEMPTS}, null, ${priority}, null)::graphile_worker.job_spec
      ) as specs
      from (${payloadQuery}) as payloads (payload)
      having count(*) > 0
    ) as batch, graphile_worker.add_jobs(batch.specs)`);
}

export function enqueueJobs(db: Database, options: JobOptions, payloads: object[]): Promise<void> {
  const payloadQuery = sql`select json_array_elements(${JSON.stringify(payloads)})`;
  return enqueueJobsFromQuery(db, options, payloadQuery);
}

/** Adds one job per `batchSize` rows of `idQuery`. Each job receives `payload` with its `ids`. */
export function enqueueBatchJobs(
  db: Database,
  { batchSize, payload = {}, ...options }: JobOptions & { batchSize: number; payload?: object },
  idQuery: SQL,
): Promise<void> {
  const payloadQuery = sql`
    select (${JSON.stringify(payload)}::jsonb || jsonb_build_object('ids', jsonb_agg(id)))::json
    from (
      select id, (row_number() over () - 1) / ${batchSize} as batch_index
      from (${idQuery}) as ids (id)
    ) as numbered
    group by batch_index`;
  return enqueueJobsFromQuery(db, options, payloadQuery);
}

/** graphile-worker itself keeps the locks of a killed process for 4 hours. */
export async function unlockAbandonedJobs(db: Database, lockTimeoutSeconds: number): Promise<void> {
  await db.execute(sql`
    select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs
    where locked_at < now() - make_interval(secs => ${lockTimeoutSeconds})`);
}

/** graphile-worker's backoff grows to 6 hours, which would delay jobs long after an outage. */
export async function capRetryDelays(db: Database, maxDelaySeconds: number): Promise<void> {
  const latestRunAt = sql`now() + make_interval(secs => ${maxDelaySeconds})`;
  await db.execute(sql`
    select count(*)
    from graphile_worker.reschedule_jobs(
      array(
        select id from graphile_worker.jobs
        where attempts between 1 and max_attempts - 1 and run_at > ${latestRunAt}
      ),
      run_at => ${latestRunAt}
    )`);
}

/** graphile-worker never deletes a job that has used all of its attempts. */
export async function deleteFailedJobs(db: Database): Promise<void> {
  await db.execute(sql`
    select count(*)
    from graphile_worker.complete_jobs(array(
      select id from graphile_worker.jobs
      where attempts >= max_attempts
        and created_at < now() - make_interval(days => ${FAILED_JOB_RETENTION_DAYS})
    ))`);
}

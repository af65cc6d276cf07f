import { SECOND_MS } from '@portal/domain';
import { sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { findOldestDueReminderTime } from '../features/notifications/reminders';

type TaskBacklog = { task: string } & Record<'pendingCount' | 'failedCount' | 'ageSeconds', number>;

/** Tasks that deliver a notification are named `send_…`. */
export function isNotificationTask(task: string): boolean {
  return task.startsWith('send_');
}

export function getSecondsSince(instant: Date | string, now: Date): number {
  return Math.max(0, now.getTime() - new Date(instant).getTime()) / SECOND_MS;
}

/** Reads the database, so that lateness also shows while no worker is running. */
export async function readBacklog(db: Database, now: Date) {
  // Each retry moves run_at, so a job's age counts from created_at.
  const { rows: tasks } = await db.execute<TaskBacklog>(sql`
    select
      task_identifier as task,
      count(*) filter (where attempts < max_attempts)::int as "pendingCount",
      count(*) filter (where attempts >= max_attempts)::int as "failedCount",
      coalesce(
        extract(epoch from now() - min(created_at) filter (where attempts < max_attempts)), 0
      )::float as "ageSeconds"
    from graphile_worker.jobs
    group by task_identifier`);
  const reminderDueAt = await findOldestDueReminderTime(db, now);
  const jobAges = tasks.filter(({ task }) => isNotificationTask(task)).map((row) => row.ageSeconds);
  return {
    tasks,
    overdueSeconds: Math.max(getSecondsSince(reminderDueAt ?? now, now), ...jobAges),
  };
}

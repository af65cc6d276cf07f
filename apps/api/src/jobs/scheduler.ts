import type { Database } from '../db/database';
import { closeEndedGrants, enqueueGrantEndNotices } from '../features/guardianship/grant-ends';
import { enqueueDueReceiptChecks } from '../features/notifications/receipts';
import { enqueueDueReminders } from '../features/notifications/reminders';
import { DEFAULT_JOB_TIMINGS } from './job-timings';
import { capRetryDelays, unlockAbandonedJobs } from './queue';

/** Makes everything that is due at `now` available to the workers. Safe to run concurrently. */
export async function scheduleDueJobs(
  db: Database,
  now: Date,
  timings = DEFAULT_JOB_TIMINGS,
): Promise<void> {
  await unlockAbandonedJobs(db, timings.lockTimeoutSeconds);
  await capRetryDelays(db, timings.maxRetryDelaySeconds);
  await enqueueDueReminders(db, now);
  await enqueueDueReceiptChecks(db, now);
  await enqueueGrantEndNotices(db, now);
  await closeEndedGrants(db, now);
}

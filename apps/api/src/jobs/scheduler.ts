import type { Database } from '../db/database';
import { enqueueDueReceiptChecks } from '../features/notifications/receipts';
import { enqueueDueReminders } from '../features/notifications/reminders';
import { capRetryDelays, unlockAbandonedJobs } from './queue';

/** Makes everything that is due at `now` available to the workers. Safe to run concurrently. */
export async function scheduleDueJobs(db: Database, now: Date): Promise<void> {
  await unlockAbandonedJobs(db);
  await capRetryDelays(db);
  await enqueueDueReminders(db, now);
  await enqueueDueReceiptChecks(db, now);
}

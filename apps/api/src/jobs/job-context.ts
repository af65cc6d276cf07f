import type { Logger } from 'pino';
import type { Database } from '../db/database';
import type { PushSender } from '../outbound/push-sender';

/** What one attempt of a job can use. */
export interface JobContext {
  db: Database;
  logger: Logger;
  pushSender: PushSender;
  /** The same in every attempt. */
  jobId: string;
  /** The start of the attempt. */
  now: Date;
}

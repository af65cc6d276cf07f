import type { Logger } from 'pino';
import type { Database } from '../db/database';
import type { Mailer } from '../outbound/mailer';
import type { PushSender } from '../outbound/push-sender';

/** What one attempt of a job can use. */
export interface JobContext {
  db: Database;
  logger: Logger;
  mailer: Mailer;
  pushSender: PushSender;
  patientAppUrl: string;
  /** The same in every attempt. */
  jobId: string;
  /** The start of the attempt. */
  now: Date;
}

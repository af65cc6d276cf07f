import { SECOND_MS } from '@portal/domain';
import { JOB_TIMEOUT_SECONDS } from './queue';

/** These bound how long a job waits after a fault. */
export interface JobTimings {
  /** A job that runs for longer can run twice. */
  lockTimeoutSeconds: number;
  maxRetryDelaySeconds: number;
  /** Between runs of the scheduler, and before a stopped worker pool restarts. */
  repeatDelayMs: number;
}

export const DEFAULT_JOB_TIMINGS: JobTimings = {
  lockTimeoutSeconds: JOB_TIMEOUT_SECONDS + 10,
  maxRetryDelaySeconds: 30,
  repeatDelayMs: 5 * SECOND_MS,
};

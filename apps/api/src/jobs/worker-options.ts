import { Logger as WorkerLogger, type WorkerPoolOptions } from 'graphile-worker';
import type { Logger } from 'pino';

export function createWorkerOptions(logger: Logger, concurrency: number): WorkerPoolOptions {
  return {
    concurrency,
    noHandleSignals: true,
    logger: new WorkerLogger(() => (_level, _message, meta) => {
      // A task logs its own failure.
      const error = meta?.error ?? meta?.fatalError;
      if (error && !meta?.failure) logger.warn({ err: error }, 'job queue error');
    }),
    // Only batched results are retried when the database is unreachable.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  };
}

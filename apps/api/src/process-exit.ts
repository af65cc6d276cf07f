import { SECOND_MS } from '@portal/domain';
import pTimeout from 'p-timeout';
import type { Logger } from 'pino';

/** Below the 30 seconds after which Kubernetes sends SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 25 * SECOND_MS;

/** Runs `stop` once and exits. A repeated signal is ignored, because npm forwards Ctrl-C again. */
export function exitOnSignal(logger: Logger, stop: () => Promise<unknown>): void {
  const firstSignal = new Promise((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
  void firstSignal.then(async (signal) => {
    logger.info({ signal }, 'stopping');
    try {
      await pTimeout(stop(), { milliseconds: SHUTDOWN_TIMEOUT_MS });
      process.exit(0);
    } catch (error) {
      logger.error({ err: error }, 'shutdown did not complete');
      process.exit(1);
    }
  });
}

/** Replaces Node's crash report, which prints the error's message and properties. */
export function exitOnUncaughtError(logger: Logger): void {
  // Node also raises an unhandled rejection as this event.
  process.on('uncaughtException', (error) => {
    logger.fatal({ err: error }, 'process crashed');
    process.exit(1);
  });
}

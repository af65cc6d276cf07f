import type { FastifyInstance } from 'fastify';
import { createServer, type ServerOptions } from './create-server';
import { findErrorCode } from './db/errors';
import { migrateDatabase } from './db/migrate';
import { startWorkers, type WorkerOptions } from './jobs/start-workers';
import { exitOnSignal } from './process-exit';
import type { ProcessRole } from './production-settings';
import { StartupError } from './startup-error';

const METRICS_HOST = '127.0.0.1';

interface StartOptions extends ServerOptions, WorkerOptions {
  host: string;
  port: number;
  role?: ProcessRole;
  metricsPort?: number;
}

/** Returns the origin. `portSetting` is the name of the setting that `port` comes from. */
async function startListening(
  server: FastifyInstance,
  { host, port }: { host: string; port: number },
  portSetting: string,
): Promise<string> {
  try {
    return await server.listen({ host, port });
  } catch (error) {
    switch (findErrorCode(error)) {
      case 'EADDRINUSE':
        throw new StartupError(
          `Port ${port} is in use: stop the program that holds it, or set ${portSetting} to a free one.`,
        );
      case 'EACCES':
        throw new StartupError(`Set ${portSetting} to a port that this user may bind.`);
      case 'EADDRNOTAVAIL':
      case 'ENOTFOUND':
      case 'EAI_AGAIN':
        throw new StartupError('Set HOST to an address of this machine.');
      default:
        throw error;
    }
  }
}

async function startMetrics(options: StartOptions, apiServer: FastifyInstance | undefined) {
  const { metricsPort: port } = options;
  if (port === undefined) return undefined;
  // Imported on demand, so that a process without metrics does not load prom-client.
  const { createMetrics } = await import('./metrics/metrics');
  const metrics = createMetrics(options, apiServer);
  await startListening(metrics.server, { host: METRICS_HOST, port }, 'METRICS_PORT');
  return metrics;
}

/**
 * Migrates the database, then serves the API, runs its jobs or both, until SIGINT or SIGTERM.
 * Returns the API's origin, or undefined for the `worker` role.
 */
export async function startServer(options: StartOptions): Promise<string | undefined> {
  const { role = 'all', logger } = options;
  await migrateDatabase(options.databaseUrl);
  const apiServer = role === 'worker' ? undefined : await createServer(options);
  const metrics = await startMetrics(options, apiServer);
  const origin = apiServer && (await startListening(apiServer, options, 'PORT'));
  const workers =
    role === 'api' ? undefined : startWorkers({ ...options, jobEvents: metrics?.jobEvents });

  exitOnSignal(logger, () =>
    Promise.all([apiServer?.close(), workers?.stopWorkers(), metrics?.server.close()]),
  );
  logger.info({ role, origin }, 'ready');
  return origin;
}

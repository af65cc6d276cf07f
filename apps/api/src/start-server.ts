import type { FastifyInstance } from 'fastify';
import { createServer, type ServerOptions } from './create-server';
import { findErrorCode } from './db/errors';
import { migrateDatabase } from './db/migrate';
import { startWorkers, type WorkerOptions } from './jobs/start-workers';
import { StartupError } from './startup-error';

/** Migrates the database, then serves the API and runs its jobs until SIGINT or SIGTERM. */
export async function startServer(
  options: ServerOptions & WorkerOptions & { host: string; port: number },
): Promise<FastifyInstance> {
  await migrateDatabase(options.databaseUrl);
  const server = await createServer(options);
  const { stopWorkers } = startWorkers(options);
  server.addHook('onClose', stopWorkers);
  try {
    await server.listen({ host: options.host, port: options.port });
  } catch (error) {
    await server.close();
    if (findErrorCode(error) !== 'EADDRINUSE') throw error;
    throw new StartupError(
      `Port ${options.port} is in use: stop the program that holds it, or set PORT to a free one.`,
    );
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
  return server;
}

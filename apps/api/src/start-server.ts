import type { FastifyInstance } from 'fastify';
import { createServer, type ServerOptions } from './create-server';
import { findErrorCode } from './db/errors';
import { migrateDatabase } from './db/migrate';
import { StartupError } from './startup-error';

/** Migrates the database and serves the API until SIGINT or SIGTERM. */
export async function startServer(
  options: ServerOptions & { host: string; port: number },
): Promise<FastifyInstance> {
  await migrateDatabase(options.databaseUrl);
  const server = await createServer(options);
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

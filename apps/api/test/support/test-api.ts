import * as v from 'valibot';
import { createServer } from '../../src/create-server';
import { createDatabase, createPool } from '../../src/db/database';
import { migrateDatabase } from '../../src/db/migrate';
import { ApiError } from '../../src/http/api-error';
import { toFastifyUrl } from '../../src/http/register-route';
import { createLogger } from '../../src/logger';
import { routes } from '../../src/routes';
import { createTestClient } from './test-client';
import { createTestClock } from './test-clock';
import { createTestDatabase } from './test-database';
import { createTestJobs } from './test-jobs';

export const TEST_APP_SECRET = 'a secret that only the tests use, 32+ characters';

/** The serializer turns an unexpected null into "", so each payload is parsed before it. */
function validateResponses(server) {
  const schemasByRoute = new Map(
    routes.map((route) => [`${route.method} ${toFastifyUrl(route.path)}`, route.response]),
  );
  server.addHook('preSerialization', async (request, reply, payload) => {
    const schema = schemasByRoute.get(`${request.method} ${request.routeOptions.url}`);
    if (schema && reply.statusCode < 400) v.parse(schema, payload);
    return payload;
  });
}

/** The product's log omits error messages, which a failing test needs. */
function printUnexpectedErrors(server) {
  server.addHook('onError', async (_request, _reply, error) => {
    if (!(error instanceof ApiError) && !(error.statusCode < 500)) console.error(error);
  });
}

async function startInstance({ databaseUrl, patientAppUrl, clock, logger, configureServer }) {
  const server = await createServer({
    databaseUrl,
    appSecret: TEST_APP_SECRET,
    patientAppUrl,
    clock,
    logger,
    allowedOrigins: [],
  });
  validateResponses(server);
  printUnexpectedErrors(server);
  await configureServer?.(server);
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  return { server, url, createClient: (caller) => createTestClient(server, caller) };
}

/** Starts the real API on a free port, with a throwaway database and a test clock. */
export async function startTestApi({ existingDatabase, prepareDatabase, configureServer } = {}) {
  const database = existingDatabase ?? (await createTestDatabase());
  await prepareDatabase?.(database.url);
  await migrateDatabase(database.url);
  const pool = createPool(database.url, () => undefined);
  const logLines = [];
  const logger = createLogger('info', { write: (line) => logLines.push(line) });
  const shared = {
    databaseUrl: database.url,
    patientAppUrl: 'https://portal.example/app/',
    clock: createTestClock(),
    logger,
    logLines,
  };
  const instances = [await startInstance({ ...shared, configureServer })];

  return {
    ...shared,
    ...instances[0],
    ...createTestJobs({ ...shared, pool }),
    db: createDatabase(pool),
    queryRows: async (text, values) => (await pool.query(text, values)).rows,
    /** Another API instance that shares only the database and the clock with the first. */
    async startSecondInstance() {
      instances.push(await startInstance(shared));
      return instances.at(-1);
    },
    async stop() {
      await Promise.all(instances.map(({ server }) => server.close()));
      await pool.end();
      await database.drop();
    },
  };
}

import { ProblemError } from '@portal/api-client';
import { createServer } from '../../apps/api/src/create-server';
import { runWithClient } from '../../apps/api/src/db/connect-client';
import { createDatabase, type Database } from '../../apps/api/src/db/database';
import type { ServiceOptions } from '../../apps/api/src/services';
import { StartupError } from '../../apps/api/src/startup-error';
import { LOOPBACK_ADDRESS } from '../settings';
import { loadAlerts } from './alerts';
import type { DemoContext } from './context';
import { loadConversations } from './conversations';
import { loadDiscountCards } from './discount-cards';
import { loadDocuments } from './documents';
import { loadFamily, loadPastVisits, loadPendingRequest } from './family';
import { loadDirectory, loadOfficeHours } from './practices';
import { createRecordTable, findRecord, saveRecord } from './records';
import { refreshSchedule } from './schedule';
import { refreshSpareInvites, type SpareInvite } from './spare-invites';

type DemoOptions = Pick<ServiceOptions, 'databaseUrl' | 'appSecret' | 'clock' | 'logger'>;

/**
 * Each stage runs to completion once per database, in this order. An interrupted stage runs again
 * from its start, so a stage must be idempotent.
 */
const STAGES: Record<string, (context: DemoContext) => Promise<void>> = {
  directory: loadDirectory,
  officeHours: loadOfficeHours,
  family: loadFamily,
  pastVisits: loadPastVisits,
  pendingRequest: loadPendingRequest,
  conversations: loadConversations,
  documents: loadDocuments,
  alerts: loadAlerts,
  discountCards: loadDiscountCards,
};

interface DemoClinic {
  spareInvites: SpareInvite[];
}

async function runPendingStages(context: DemoContext): Promise<void> {
  await createRecordTable(context.db);
  for (const [name, runStage] of Object.entries(STAGES)) {
    const recordKey = `stage-completed:${name}`;
    if (await findRecord(context.db, recordKey)) continue;
    await runStage(context);
    await saveRecord(context.db, recordKey, context.now.toISOString());
  }
}

async function loadThroughPrivateApi(
  db: Database,
  { databaseUrl, appSecret, clock, logger }: DemoOptions,
): Promise<DemoClinic> {
  let timeOverride: Date | undefined;
  const server = await createServer({
    databaseUrl,
    appSecret,
    clock: { now: () => timeOverride ?? clock.now() },
    logger,
    // The loader uses only the code of an invite, never its URL.
    patientAppUrl: 'http://localhost/app/',
    allowedOrigins: [],
  });
  try {
    const context: DemoContext = {
      db,
      apiUrl: await server.listen({ host: LOOPBACK_ADDRESS, port: 0 }),
      appSecret,
      now: clock.now(),
      async runAt(instant, callback) {
        timeOverride = new Date(instant);
        await callback().finally(() => (timeOverride = undefined));
      },
    };
    await runPendingStages(context);
    await refreshSchedule(context);
    return { spareInvites: await refreshSpareInvites(context) };
  } finally {
    await server.close();
  }
}

/** Adds what a migrated development database lacks, and brings visits and codes up to date. */
export async function loadDemoClinic(options: DemoOptions): Promise<DemoClinic> {
  try {
    return await runWithClient(options.databaseUrl, async (client) => {
      // Serializes concurrent loads. Closing the connection releases the lock.
      await client.query(`select pg_advisory_lock(hashtext('demo-clinic'))`);
      return loadThroughPrivateApi(createDatabase(client), options);
    });
  } catch (error) {
    // Changes such as an ended license or a revoked key make the API refuse the loader.
    if (!(error instanceof ProblemError) || error.problem.status >= 500) throw error;
    throw new StartupError(
      `The API refused to update the demo clinic (${error.problem.code}): undo your change to it, or set DATABASE_URL to a new database.`,
      { cause: error },
    );
  }
}

import { and, eq, gt, type SQL, sql } from 'drizzle-orm';
import { defineBatchedQuery } from '../db/batch/query';
import type { Database } from '../db/database';
import { selectJson } from '../db/json';
import { sessions } from '../db/schema/auth';
import { grants } from '../db/schema/patients';
import { practices } from '../db/schema/practices';
import { bind } from '../db/statements';
import { isGrantActive } from './active-grant';
import { getPeriodStart, isReadRecorded, recordReads } from './audit';
import { createUnauthenticatedError } from './credentials';
import type { Caller } from './policy';
import type { Actor, FamilyScope } from './scopes';
import { sealScope } from './seal';

/** Takes the parameters `sessionId` and `now`. */
export const isSessionCurrent = and(
  eq(sessions.id, bind('sessionId')),
  gt(sessions.expiresAt, bind('now')),
);

/** A current session with no matching grant yields one row, whose `isHeld` is false. */
function selectHeldCharts(grantFilter: SQL | undefined) {
  const isMatchingGrant = and(
    eq(grants.accountId, sessions.accountId),
    isGrantActive(bind('now')),
    grantFilter,
  );
  return selectJson(
    {
      isHeld: sql<boolean>`${grants.id} is not null`,
      isRecorded: isReadRecorded(grants.chartId),
      chartId: grants.chartId,
      practiceId: grants.practiceId,
      patientId: grants.patientId,
      isSubscribed: sql<boolean>`(
        select ${practices.subscribed} from ${practices} where ${practices.id} = ${grants.practiceId})`,
    },
    sql`from ${sessions} left join ${grants} on ${isMatchingGrant}
      where ${isSessionCurrent}
      order by ${grants.createdAt}, ${grants.chartId} <> ${grants.patientId}`,
  );
}

/**
 * Defines a loader that checks the session, finds the account's active grants that match
 * `grantFilter` and audits the read. The filter can use the parameters `targetId` and `now`.
 */
export function defineChartLoader(statementName: string, grantFilter?: SQL) {
  const listHeldCharts = defineBatchedQuery(
    statementName,
    {
      sessionId: 'text',
      actorId: 'text',
      targetId: 'text',
      now: 'timestamptz',
      readPeriod: 'timestamptz',
    },
    selectHeldCharts(grantFilter),
  );

  return async (db: Database, caller: Caller, targetId?: string): Promise<FamilyScope> => {
    if (caller.type !== 'session') throw createUnauthenticatedError();
    const { accountId: actorId, sessionId, now } = caller;
    const readPeriod = getPeriodStart(now);
    const rows = await listHeldCharts(db, { sessionId, actorId, targetId, now, readPeriod });
    if (rows.length === 0) throw createUnauthenticatedError();

    const actor: Actor = { kind: 'patient', id: actorId };
    const heldRows = rows.filter((row) => row.isHeld);
    const charts = heldRows.map(({ chartId, practiceId, patientId, isSubscribed }) =>
      sealScope({ actor, now, chartId, practiceId, patientId, isSubscribed }),
    );
    if (heldRows.some((row) => !row.isRecorded)) await recordReads(db, charts);
    return sealScope({ actor, now, charts, chartIds: charts.map((chart) => chart.chartId) });
  };
}

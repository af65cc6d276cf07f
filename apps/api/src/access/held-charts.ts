import { and, eq, gt, type SQL, sql } from 'drizzle-orm';
import { defineBatchedStatement } from '../db/batch';
import type { Database } from '../db/database';
import { sessions } from '../db/schema/auth';
import { grants } from '../db/schema/patients';
import { practices } from '../db/schema/practices';
import { bind } from '../db/statements';
import { isGrantActive } from './active-grant';
import { buildBatchReadAudit, getPeriodStart } from './audit';
import { createUnauthenticatedError } from './credentials';
import type { Caller } from './policy';
import type { Actor, ChartScope, FamilyScope } from './scopes';
import { sealScope } from './seal';

export function isSessionCurrent(sessionId: SQL, now: SQL): SQL | undefined {
  return and(eq(sessions.id, sessionId), gt(sessions.expiresAt, now));
}

/** The id that a grant filter looks for, such as a patient's or an appointment's. */
export const TARGET_ID = sql`request."targetId"`;
export const REQUEST_TIME = sql`request.now`;

interface AccessRequest {
  sessionId: string;
  targetId: string | undefined;
  now: string;
  readPeriod: string;
}

type HeldChart = Pick<ChartScope, 'chartId' | 'practiceId' | 'patientId' | 'isSubscribed'>;

/** A current session with no matching grant yields one row, without a chart. */
function prepareAccessCheck(db: Database, statementName: string, grantFilter: SQL | undefined) {
  const isMatchingGrant = and(
    eq(grants.accountId, sessions.accountId),
    isGrantActive(REQUEST_TIME),
    grantFilter,
  );
  // OFFSET 0 keeps the subquery an index lookup per request, whatever the batch size.
  const held = db.$with('held', {}).as(sql`
    select request.*, access.*
    from json_to_recordset(${bind('inputs')}) as request (
      index int, "sessionId" text, "targetId" text, now timestamptz, "readPeriod" timestamptz)
    cross join lateral (
      select ${sessions.accountId}, ${grants.chartId}, ${grants.practiceId}, ${grants.patientId},
        ${grants.createdAt}, ${practices.subscribed}
      from ${sessions}
      left join ${grants} on ${isMatchingGrant}
      left join ${practices} on ${practices.id} = ${grants.practiceId}
      where ${isSessionCurrent(sql`request."sessionId"`, REQUEST_TIME)}
      offset 0) as access`);
  const reads = sql`
    select now, 'patient', account_id, "readPeriod", practice_id, chart_id
    from held where chart_id is not null`;

  return db
    .with(held, buildBatchReadAudit(db, reads))
    .select({
      inputIndex: sql<number>`index`,
      chart: sql<HeldChart | null>`case when chart_id is not null then json_build_object(
        'chartId', chart_id, 'practiceId', practice_id,
        'patientId', patient_id, 'isSubscribed', subscribed) end`,
    })
    .from(sql`held`)
    .orderBy(sql`created_at, chart_id <> patient_id`)
    .prepare(statementName);
}

/**
 * Defines a loader that checks the session, finds the account's active grants that match
 * `grantFilter` and audits the read. Concurrent requests share one statement.
 */
export function defineChartLoader(statementName: string, grantFilter?: SQL) {
  const checkAccess = defineBatchedStatement<AccessRequest, { chart: HeldChart | null }>((db) =>
    prepareAccessCheck(db, statementName, grantFilter),
  );

  return async (db: Database, caller: Caller, targetId?: string): Promise<FamilyScope> => {
    if (caller.type !== 'session') throw createUnauthenticatedError();
    const { accountId, sessionId, now } = caller;
    const readPeriod = getPeriodStart(now);
    const rows = await checkAccess(db, { sessionId, targetId, now: now.toISOString(), readPeriod });
    if (rows.length === 0) throw createUnauthenticatedError();

    const actor: Actor = { kind: 'patient', id: accountId };
    const charts = rows.flatMap(({ chart }) =>
      chart ? [sealScope({ actor, now, ...chart })] : [],
    );
    return sealScope({ actor, now, charts, chartIds: charts.map((chart) => chart.chartId) });
  };
}

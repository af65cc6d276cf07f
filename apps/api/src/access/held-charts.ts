import { and, eq, gt, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { sessions } from '../db/schema/auth';
import { grants } from '../db/schema/patients';
import { practices } from '../db/schema/practices';
import { bind, defineStatement } from '../db/statements';
import { isGrantActive } from './active-grant';
import { buildReadAudit, getReadAuditValues } from './audit';
import { createUnauthenticatedError } from './credentials';
import type { Caller } from './policy';
import type { ActorContext, FamilyScope } from './scopes';
import { sealScope } from './seal';

export const isSessionCurrent = and(
  eq(sessions.id, bind('sessionId')),
  gt(sessions.expiresAt, bind('now')),
);

/**
 * Defines a loader that checks the session, finds the account's active grants that match
 * `grantFilter` and audits the read, in one round trip. The filter's parameter is `targetId`.
 */
export function defineChartLoader(statementName: string, grantFilter?: SQL) {
  const selectHeldCharts = defineStatement((db) => {
    // A current session with no matching grant yields one row of nulls.
    const held = db.$with('held').as(
      db
        .select({
          chartId: grants.chartId,
          practiceId: grants.practiceId,
          patientId: grants.patientId,
          grantedAt: grants.createdAt,
          isSubscribed: practices.subscribed,
        })
        .from(sessions)
        .leftJoin(
          grants,
          and(eq(grants.accountId, sessions.accountId), isGrantActive(bind('now')), grantFilter),
        )
        .leftJoin(practices, eq(practices.id, grants.practiceId))
        .where(isSessionCurrent),
    );
    const readCharts = sql`select practice_id, chart_id from ${held} where chart_id is not null`;
    return db
      .with(held, buildReadAudit(db, readCharts))
      .select()
      .from(held)
      .orderBy(held.grantedAt, sql`${held.chartId} <> ${held.patientId}`)
      .prepare(statementName);
  });

  return async (db: Database, caller: Caller, targetId?: string): Promise<FamilyScope> => {
    if (caller.type !== 'session') throw createUnauthenticatedError();
    const { accountId, sessionId, now } = caller;
    const context: ActorContext = { actor: { kind: 'patient', id: accountId }, now };
    const rows = await selectHeldCharts(db).execute({
      ...getReadAuditValues(context),
      sessionId,
      now,
      targetId,
    });
    if (rows.length === 0) throw createUnauthenticatedError();

    const charts = rows.flatMap(({ chartId, practiceId, patientId, isSubscribed }) =>
      chartId === null || practiceId === null || patientId === null || isSubscribed === null
        ? []
        : [sealScope({ ...context, chartId, practiceId, patientId, isSubscribed })],
    );
    return sealScope({ ...context, charts, chartIds: charts.map((chart) => chart.chartId) });
  };
}

import type { AuditAction } from '@portal/domain';
import { type SQL, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { auditEvents } from '../db/schema/audit';
import { charts } from '../db/schema/patients';
import { getActorValues, getPeriodStart } from './audit';
import type { ActorContext } from './scopes';

const MAX_REFUSALS_PER_PERIOD = 20;

interface Refusal {
  action: Extract<AuditAction, `refusal.${string}`>;
  operation: string;
}

/** Adds one row per actor, action, chart and quarter hour, up to MAX_REFUSALS_PER_PERIOD. */
async function insertRefusal(
  db: Database,
  context: ActorContext,
  { action, operation }: Refusal,
  { practiceId, chartId }: Record<'practiceId' | 'chartId', SQL | string | null>,
): Promise<void> {
  const { occurredAt, actorKind, actorId } = getActorValues(context);
  const period = getPeriodStart(context.now);
  await db.execute(sql`
    insert into ${auditEvents}
      (occurred_at, actor_kind, actor_id, action, practice_id, chart_id, subject_id, refusal_period)
    select ${occurredAt}, ${actorKind}, ${actorId}, ${action},
      ${practiceId}, ${chartId}, ${operation}, ${period}
    where (
      select count(*) from ${auditEvents}
      where ${auditEvents.actorId} = ${actorId} and ${auditEvents.refusalPeriod} = ${period}
    ) < ${MAX_REFUSALS_PER_PERIOD}
    on conflict do nothing`);
}

/** Filed under the actor's practice without a chart, which would belong to another practice. */
export function recordStaffRefusal(
  db: Database,
  context: ActorContext & { practiceId: string },
  refusal: Refusal,
): Promise<void> {
  return insertRefusal(db, context, refusal, { practiceId: context.practiceId, chartId: null });
}

/** Filed under the chart `requestedChartId` and its practice, if that chart exists. */
export function recordPatientRefusal(
  db: Database,
  context: ActorContext,
  operation: string,
  requestedChartId: SQL | string,
): Promise<void> {
  const fromChart = sql`from ${charts} where ${charts.id} = ${requestedChartId}`;
  const target = {
    practiceId: sql`(select ${charts.practiceId} ${fromChart})`,
    chartId: sql`(select ${charts.id} ${fromChart})`,
  };
  return insertRefusal(db, context, { action: 'refusal.chart', operation }, target);
}

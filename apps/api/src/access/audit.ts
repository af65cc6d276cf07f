import { type AuditAction, MINUTE_MS } from '@portal/domain';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { Database } from '../db/database';
import { auditEvents } from '../db/schema/audit';
import { staffMembers } from '../db/schema/practices';
import { bind } from '../db/statements';
import type { Actor, ActorContext, ChartScope, NetworkScope, PracticeScope } from './scopes';

const PERIOD_MS = 15 * MINUTE_MS;
const SYSTEM: Actor = { kind: 'system', id: 'system' };

/** The start of the quarter hour within which a repeated read or refusal adds no row. */
export function getPeriodStart(now: Date): string {
  return new Date(Math.floor(now.getTime() / PERIOD_MS) * PERIOD_MS).toISOString();
}

export function getActorValues({ actor, now }: ActorContext) {
  return { occurredAt: now.toISOString(), actorKind: actor.kind, actorId: actor.id };
}

/** The values of a change's audit row, which are also the parameters of `buildChangeAudit`. */
export function getChangeAuditValues(
  scope: ChartScope | PracticeScope | NetworkScope,
  action: AuditAction,
  subjectId: string,
) {
  const chartId = 'chartId' in scope ? scope.chartId : null;
  return { ...getActorValues(scope), action, practiceId: scope.practiceId, chartId, subjectId };
}

/** Call this in the transaction of the change, so that both commit or neither does. */
export async function recordChange(
  transaction: Database,
  scope: ChartScope | PracticeScope | NetworkScope,
  action: AuditAction,
  subjectId: string,
): Promise<void> {
  await transaction.insert(auditEvents).values(getChangeAuditValues(scope, action, subjectId));
}

/** For changes that the scheduler makes. Call it in the transaction of those changes. */
export async function recordSystemChanges(
  transaction: Database,
  now: Date,
  action: AuditAction,
  changes: { practiceId: string; chartId: string; subjectId: string }[],
): Promise<void> {
  if (changes.length === 0) return;
  const values = { ...getActorValues({ actor: SYSTEM, now }), action };
  await transaction.insert(auditEvents).values(changes.map((change) => ({ ...values, ...change })));
}

/** An event of the actor's own account. That of a staff account is filed under its practice. */
export async function recordAccountEvent(
  db: Database,
  context: ActorContext,
  action: Extract<AuditAction, `account.${string}`>,
): Promise<void> {
  const accountId = context.actor.id;
  const practiceId = sql`(
    select ${staffMembers.practiceId} from ${staffMembers}
    where ${staffMembers.accountId} = ${accountId})`;
  await db
    .insert(auditEvents)
    .values({ ...getActorValues(context), action, practiceId, subjectId: accountId });
}

/** For a single-statement write: a CTE that records the change if `changedRows` has a row. */
export function buildChangeAudit(db: Database, changedRows: SQLWrapper) {
  return db.$with('change_audit', {}).as(sql`
    insert into ${auditEvents}
      (occurred_at, actor_kind, actor_id, action, practice_id, chart_id, subject_id)
    select ${bind('occurredAt')}, ${bind('actorKind')}, ${bind('actorId')}, ${bind('action')},
      ${bind('practiceId')}, ${bind('chartId')}, ${bind('subjectId')}
    from ${changedRows}`);
}

/** The parameters of `buildReadAudit`. */
export function getReadAuditValues(context: ActorContext) {
  return { ...getActorValues(context), readPeriod: getPeriodStart(context.now) };
}

/**
 * A CTE that records one read per actor, chart and quarter hour. `reads` selects the columns of
 * `read` below. NOT EXISTS keeps a repeated read from writing anything, its OFFSET keeps it an
 * index lookup, and ORDER BY keeps concurrent inserts from deadlocking.
 */
export function buildBatchReadAudit(db: Database, reads: SQL) {
  const columns = sql`occurred_at, actor_kind, actor_id, read_period, practice_id, chart_id`;
  return db.$with('read_audit', {}).as(sql`
    insert into ${auditEvents} (action, ${columns})
    select 'chart.read', read.* from (${reads}) as read (${columns})
    where not exists (
      select from ${auditEvents}
      where ${auditEvents.chartId} = read.chart_id
        and ${auditEvents.actorId} = read.actor_id
        and ${auditEvents.readPeriod} = read.read_period
      offset 0)
    order by read.chart_id, read.actor_id, read.read_period
    on conflict do nothing`);
}

/** The reads of one actor. `readCharts` selects `practice_id` and `chart_id`. */
export function buildReadAudit(db: Database, readCharts: SQL) {
  const reads = sql`
    select ${bind('occurredAt')}::timestamptz, ${bind('actorKind')}::text, ${bind('actorId')}::text,
      ${bind('readPeriod')}::timestamptz, chart.*
    from (${readCharts}) as chart`;
  return buildBatchReadAudit(db, reads);
}

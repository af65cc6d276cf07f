import { type AuditAction, MINUTE_MS } from '@portal/domain';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { defineBatch, prepareBatch } from '../db/batch/statement';
import { updatedCalls } from '../db/batch/update';
import { buildBulkInsert } from '../db/bulk';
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

/** Like `recordChange`, in one statement for any number of changes. */
export async function recordChanges(
  transaction: Database,
  action: AuditAction,
  changes: { scope: ChartScope; subjectId: string }[],
): Promise<void> {
  if (changes.length === 0) return;
  const rows = changes.map(({ scope, subjectId }) =>
    getChangeAuditValues(scope, action, subjectId),
  );
  await transaction.execute(buildBulkInsert(auditEvents, rows));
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

const EVENT_PARAMETER_TYPES = {
  occurredAt: 'timestamptz',
  actorKind: 'text',
  actorId: 'text',
  practiceId: 'text',
  chartId: 'text',
} as const;

export const CHANGE_AUDIT_PARAMETER_TYPES = {
  ...EVENT_PARAMETER_TYPES,
  action: 'text',
  subjectId: 'text',
} as const;

/** One of the `inserts` of a batched update. It takes the values of `getChangeAuditValues`. */
export const changeAuditInsert = sql`
  insert into ${auditEvents}
    (occurred_at, actor_kind, actor_id, action, practice_id, chart_id, subject_id)
  select ${bind('occurredAt')}, ${bind('actorKind')}, ${bind('actorId')}, ${bind('action')},
    ${bind('practiceId')}, ${bind('chartId')}, ${bind('subjectId')}
  from ${updatedCalls}`;

/** Takes the parameters `actorId` and `readPeriod`. OFFSET keeps the subquery an index lookup. */
export function isReadRecorded(chartId: SQLWrapper): SQL<boolean> {
  return sql<boolean>`exists (
    select from ${auditEvents}
    where ${auditEvents.chartId} = ${chartId} and ${auditEvents.actorId} = ${bind('actorId')}
      and ${auditEvents.readPeriod} = ${bind('readPeriod')}
    offset 0)`;
}

const insertRead = defineBatch((db) =>
  prepareBatch(db, {
    name: 'insert_read',
    parameterTypes: { ...EVENT_PARAMETER_TYPES, readPeriod: 'timestamptz' },
    writes: {
      // ORDER BY keeps concurrent inserts from deadlocking.
      read_audit: sql`
      insert into ${auditEvents}
        (occurred_at, actor_kind, actor_id, action, practice_id, chart_id, read_period)
      select ${bind('occurredAt')}, ${bind('actorKind')}, ${bind('actorId')}, 'chart.read',
        ${bind('practiceId')}, ${bind('chartId')}, ${bind('readPeriod')}
      from input where not ${isReadRecorded(bind('chartId'))}
      order by ${bind('chartId')}, ${bind('actorId')}, ${bind('readPeriod')}
      on conflict do nothing`,
    },
    result: sql`null`,
  }),
);

/** Records one read per actor, chart and quarter hour. Await it before sending the charts' data. */
export async function recordReads(db: Database, charts: ChartScope[]): Promise<void> {
  const reads = charts.map((chart) => ({
    practiceId: chart.practiceId,
    chartId: chart.chartId,
    readPeriod: getPeriodStart(chart.now),
    ...getActorValues(chart),
  }));
  await Promise.all(reads.map((read) => insertRead(db, read)));
}

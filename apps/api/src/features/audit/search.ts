import {
  addDays,
  AUDIT_ACTION_WORDING,
  type AuditEvent,
  type AuditFilter,
  type AuditSearch,
  getStartOfDay,
  type Page,
} from '@portal/domain';
import { and, eq, gte, lt, sql } from 'drizzle-orm';
import { recordChange } from '../../access/audit';
import type { PracticeScope } from '../../access/scopes';
import { recordPageReads } from '../../access/staff-access';
import type { Database } from '../../db/database';
import { defineKeyset } from '../../db/keyset';
import { auditEvents } from '../../db/schema/audit';
import { accounts } from '../../db/schema/auth';
import { charts, grants } from '../../db/schema/patients';
import { practiceKeys, staffMembers } from '../../db/schema/practices';
import { InvalidInputError } from '../../http/api-error';
import { chartColumns } from '../patients/charts';

const newestFirst = defineKeyset(
  'desc',
  [auditEvents.occurredAt, 'timestamptz'],
  [auditEvents.id, 'bigint'],
);

/** A practice never learns the address of an account that has held none of its charts. */
const actorName = sql<string | null>`case ${auditEvents.actorKind}
  when 'staff' then (
    select ${staffMembers.name} from ${staffMembers}
    where ${staffMembers.accountId} = ${auditEvents.actorId})
  when 'key' then (
    select ${practiceKeys.name} from ${practiceKeys}
    where ${practiceKeys.id} = ${auditEvents.actorId})
  when 'patient' then (
    select ${accounts.email} from ${accounts}
    join ${grants} on ${grants.accountId} = ${accounts.id}
    where ${accounts.id} = ${auditEvents.actorId} and ${grants.practiceId} = ${auditEvents.practiceId}
    limit 1)
  end`;

function matchesSearch({ practiceId, timeZone }: PracticeScope, search: AuditSearch) {
  const { patientId, actorId, category, from, to, cursor } = search;
  const isBeforeEnd = to
    ? lt(auditEvents.occurredAt, getStartOfDay(addDays(to, 1), timeZone))
    : undefined;
  return and(
    eq(auditEvents.practiceId, practiceId),
    patientId ? eq(auditEvents.chartId, patientId) : undefined,
    actorId ? eq(auditEvents.actorId, actorId) : undefined,
    category ? eq(auditEvents.category, category) : undefined,
    from ? gte(auditEvents.occurredAt, getStartOfDay(from, timeZone)) : undefined,
    // Only one upper bound: given both, PostgreSQL can start its index scan at the later one.
    cursor ? newestFirst.isAfterCursor : isBeforeEnd,
  );
}

/** Not prepared: the best index depends on the filter's values. */
export async function readEventPage(
  db: Database,
  scope: PracticeScope,
  search: AuditSearch,
): Promise<Page<AuditEvent>> {
  const { items, nextCursor } = await newestFirst.readPage(search, (page) =>
    db
      .select({
        id: sql<string>`${auditEvents.id}::text`,
        occurredAt: auditEvents.occurredAt,
        actorKind: auditEvents.actorKind,
        actorId: auditEvents.actorId,
        actorName,
        action: auditEvents.action,
        patient: chartColumns,
        subjectId: auditEvents.subjectId,
        position: newestFirst.position,
      })
      .from(auditEvents)
      .leftJoin(charts, eq(charts.id, auditEvents.chartId))
      .where(matchesSearch(scope, search))
      .orderBy(...newestFirst.orderBy)
      .limit(newestFirst.limit)
      .execute(page),
  );
  const patients = items.flatMap(({ patient }) => patient ?? []);
  await recordPageReads(db, scope, { items: patients, nextCursor }, (patient) => patient.id);
  return {
    items: items.map((item) => ({ ...item, description: AUDIT_ACTION_WORDING[item.action] })),
    nextCursor,
  };
}

export function assertDateOrder({ from, to }: AuditFilter): void {
  if (from && to && from > to) {
    throw new InvalidInputError([{ field: 'to', code: 'reversed_window' }]);
  }
}

/** The subject of the audit row of a search or export. */
export function serializeFilter(filter: AuditFilter): string {
  return new URLSearchParams(Object.entries(filter).filter(([, value]) => value)).toString();
}

export async function searchEvents(
  db: Database,
  scope: PracticeScope,
  { cursor, limit, ...filter }: AuditSearch,
): Promise<Page<AuditEvent>> {
  assertDateOrder(filter);
  const page = await readEventPage(db, scope, { ...filter, cursor, limit });
  await recordChange(db, scope, 'audit.search', serializeFilter(filter));
  return page;
}

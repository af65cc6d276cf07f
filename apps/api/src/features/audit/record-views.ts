import type { Page, PageQuery, RecordView } from '@portal/domain';
import { and, eq, getTableColumns, sql, Subquery } from 'drizzle-orm';
import { listOwnChartIds } from '../../access/own-record-access';
import type { PatientScope } from '../../access/scopes';
import type { Database } from '../../db/database';
import { defineKeyset } from '../../db/keyset';
import { auditEvents } from '../../db/schema/audit';
import { accounts } from '../../db/schema/auth';
import { charts } from '../../db/schema/patients';
import { practices, staffMembers } from '../../db/schema/practices';
import { bind, defineStatement, isAnyOf } from '../../db/statements';

/** `readPeriod` does not change the order, but lets `audit_events_by_chart` provide it. */
const newestFirst = defineKeyset(
  'desc',
  [auditEvents.readPeriod, 'timestamptz'],
  [auditEvents.occurredAt, 'timestamptz'],
  [auditEvents.id, 'bigint'],
);

/** Replaces `auditEvents` with the newest periods of the current chart, enough to fill a page. */
const reads = new Subquery(
  sql`
    select * from ${auditEvents}
    where ${auditEvents.chartId} = ${charts.id} and ${auditEvents.readPeriod} is not null
      and ${auditEvents.actorId} <> ${bind('accountId')} and ${newestFirst.isAfterCursor}
    order by ${auditEvents.readPeriod} desc fetch first (${newestFirst.limit}) rows with ties`,
  getTableColumns(auditEvents),
  'audit_events',
);

const selectRecordViews = defineStatement((db) =>
  db
    .select({
      id: sql<string>`${auditEvents.id}::text`,
      patientId: sql<string>`${bind('patientId')}::text`,
      practiceId: practices.id,
      practice: { name: practices.name, timeZone: practices.timeZone },
      viewedAt: auditEvents.occurredAt,
      viewerKind: auditEvents.actorKind,
      viewerName: sql<string | null>`coalesce(${staffMembers.name}, ${accounts.email})`,
      position: newestFirst.position,
    })
    .from(charts)
    .innerJoin(practices, eq(practices.id, charts.practiceId))
    .crossJoinLateral(reads)
    .leftJoin(staffMembers, eq(staffMembers.accountId, auditEvents.actorId))
    .leftJoin(
      accounts,
      and(eq(accounts.id, auditEvents.actorId), isAnyOf(charts.id, bind('ownChartIds'))),
    )
    .where(isAnyOf(charts.id, bind('chartIds')))
    .orderBy(...newestFirst.orderBy)
    .limit(newestFirst.limit)
    .prepare('select_record_views'),
);

/** Omits the caller's own reads, and names another patient account only to the record's owner. */
export async function listRecordViews(
  db: Database,
  scope: PatientScope,
  query: PageQuery,
): Promise<Page<RecordView>> {
  const { actor, patientId, chartIds } = scope;
  const ownChartIds = await listOwnChartIds(db, scope);
  const parameters = { accountId: actor.id, patientId, chartIds, ownChartIds };
  return newestFirst.readPage(query, (page) =>
    selectRecordViews(db).execute({ ...page, ...parameters }),
  );
}

import type { Page, PageQuery, RecordView } from '@portal/domain';
import { and, eq, isNotNull, ne, sql } from 'drizzle-orm';
import { listOwnChartIds } from '../../access/own-record-access';
import type { PatientScope } from '../../access/scopes';
import type { Database } from '../../db/database';
import { auditEvents } from '../../db/schema/audit';
import { accounts } from '../../db/schema/auth';
import { practices, staffMembers } from '../../db/schema/practices';
import { bind, defineStatement, isAnyOf } from '../../db/statements';
import { newestFirst } from './search';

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
    .from(auditEvents)
    .innerJoin(practices, eq(practices.id, auditEvents.practiceId))
    .leftJoin(staffMembers, eq(staffMembers.accountId, auditEvents.actorId))
    .leftJoin(
      accounts,
      and(eq(accounts.id, auditEvents.actorId), isAnyOf(auditEvents.chartId, bind('ownChartIds'))),
    )
    .where(
      and(
        isAnyOf(auditEvents.chartId, bind('chartIds')),
        isNotNull(auditEvents.readPeriod),
        ne(auditEvents.actorId, bind('accountId')),
        newestFirst.isAfterCursor,
      ),
    )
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

import type { Page, PageQuery, RecipientCount, StaffBroadcast } from '@portal/domain';
import { and, countDistinct, eq, isNull, type SQL } from 'drizzle-orm';
import { isGrantActive } from '../../access/active-grant';
import type { NetworkScope, PracticeScope } from '../../access/scopes';
import type { Database } from '../../db/database';
import { broadcastReads, broadcasts } from '../../db/schema/broadcasts';
import { grants } from '../../db/schema/patients';
import { getOnlyRow } from '../../db/statements';
import { broadcastColumns, newestFirst } from './queries';

export type PublisherScope = PracticeScope | NetworkScope;

export function isPublishedBy({ practiceId }: PublisherScope): SQL {
  return practiceId === null
    ? isNull(broadcasts.practiceId)
    : eq(broadcasts.practiceId, practiceId);
}

export function selectOwnBroadcasts(db: Database, scope: PublisherScope, filter: SQL | undefined) {
  return db
    .select({
      ...broadcastColumns,
      retractedAt: broadcasts.retractedAt,
      readCount: db.$count(broadcastReads, eq(broadcastReads.broadcastId, broadcasts.id)),
      position: newestFirst.position,
    })
    .from(broadcasts)
    .where(and(isPublishedBy(scope), filter));
}

export function listStaffBroadcasts(
  db: Database,
  scope: PracticeScope,
  query: PageQuery,
): Promise<Page<StaffBroadcast>> {
  return newestFirst.readPage(query, (page) =>
    selectOwnBroadcasts(db, scope, newestFirst.isAfterCursor)
      .orderBy(...newestFirst.orderBy)
      .limit(newestFirst.limit)
      .execute(page),
  );
}

export async function countRecipients(db: Database, scope: PracticeScope): Promise<RecipientCount> {
  return getOnlyRow(
    await db
      .select({
        patientCount: countDistinct(grants.chartId),
        accountCount: countDistinct(grants.accountId),
      })
      .from(grants)
      .where(and(eq(grants.practiceId, scope.practiceId), isGrantActive(scope.now))),
  );
}

import type { Page, StaffThread, StaffThreadQuery } from '@portal/domain';
import { and, eq, sql } from 'drizzle-orm';
import type { PracticeScope } from '../../access/scopes';
import { recordPageReads } from '../../access/staff-access';
import type { Database } from '../../db/database';
import { threads } from '../../db/schema/messages';
import { charts } from '../../db/schema/patients';
import { chartColumns } from '../patients/charts';
import {
  countUnread,
  isLastMessage,
  lastMessages,
  mostRecentFirst,
  threadColumns,
} from './thread-queries';

export async function listStaffThreads(
  db: Database,
  scope: PracticeScope,
  query: StaffThreadQuery,
): Promise<Page<StaffThread>> {
  const results = await mostRecentFirst.readPage(query, (page) =>
    db
      .select({
        ...threadColumns,
        patientId: threads.chartId,
        patient: chartColumns,
        unreadCount: countUnread('patient', sql`${threads.staffReadSequence}`),
        awaitingReplySince: threads.awaitingReplySince,
        possibleEmergency: threads.possibleEmergency,
        position: mostRecentFirst.position,
      })
      .from(threads)
      .innerJoin(charts, eq(charts.id, threads.chartId))
      .leftJoin(lastMessages, isLastMessage)
      .where(
        and(
          eq(threads.practiceId, scope.practiceId),
          query.patientId ? eq(threads.chartId, query.patientId) : undefined,
          mostRecentFirst.isAfterCursor,
        ),
      )
      .orderBy(...mostRecentFirst.orderBy)
      .limit(mostRecentFirst.limit)
      .execute(page),
  );
  return recordPageReads(db, scope, results, (thread) => thread.patientId);
}

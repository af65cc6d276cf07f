import type {
  InboxSummary,
  Page,
  StaffThread,
  StaffThreadDetail,
  StaffThreadQuery,
  ThreadAccount,
} from '@portal/domain';
import { and, count, desc, eq, gt, isNotNull, sql } from 'drizzle-orm';
import { isGrantActive } from '../../access/active-grant';
import type { ChartScope, PracticeScope } from '../../access/scopes';
import { recordPageReads } from '../../access/staff-access';
import type { Database } from '../../db/database';
import { defineKeyset } from '../../db/keyset';
import { accounts } from '../../db/schema/auth';
import { messages, threads } from '../../db/schema/messages';
import { charts, grants } from '../../db/schema/patients';
import { getOnlyRow } from '../../db/statements';
import { chartColumns } from '../patients/charts';
import { countUnread, lastMessages, mostRecentFirst, threadColumns } from './thread-queries';

export const isThreadOpen = isNotNull(threads.awaitingReplySince);

const lastPatientSequence = sql`(
  select max(${messages.sequence}) from ${messages}
  where ${messages.threadId} = ${threads.id} and ${messages.sender} = 'patient')`;

/** In an open thread, an automatic or retracted message must not hide what awaits a reply. */
const isPreviewedMessage = and(
  eq(lastMessages.threadId, threads.id),
  eq(
    lastMessages.sequence,
    sql`case when ${isThreadOpen} then ${lastPatientSequence} else ${threads.lastSequence} end`,
  ),
);

const mostUrgentFirst = defineKeyset(
  'asc',
  [threads.inboxPriority, 'bigint'],
  [threads.awaitingReplySince, 'timestamptz'],
  [threads.id, 'text'],
);

const THREAD_FILTERS = {
  all: { condition: undefined, keyset: mostRecentFirst },
  // Empty threads sort at the epoch, so this bound ends the index scan before them.
  nonempty: { condition: gt(threads.sortAt, sql`'epoch'`), keyset: mostRecentFirst },
  open: { condition: isThreadOpen, keyset: mostUrgentFirst },
};

function readThreadPage(
  db: Database,
  scope: PracticeScope | ChartScope,
  query: StaffThreadQuery,
): Promise<Page<StaffThread>> {
  const { condition, keyset } = THREAD_FILTERS[query.filter];
  return keyset.readPage(query, (page) =>
    db
      .select({
        ...threadColumns,
        patientId: threads.chartId,
        patient: chartColumns,
        unreadCount: countUnread('patient', sql`${threads.staffReadSequence}`),
        awaitingReplySince: threads.awaitingReplySince,
        possibleEmergency: threads.possibleEmergency,
        position: keyset.position,
      })
      .from(threads)
      .innerJoin(charts, eq(charts.id, threads.chartId))
      .leftJoin(lastMessages, isPreviewedMessage)
      .where(
        and(
          eq(threads.practiceId, scope.practiceId),
          query.patientId ? eq(threads.chartId, query.patientId) : undefined,
          condition,
          keyset.isAfterCursor,
        ),
      )
      .orderBy(...keyset.orderBy)
      .limit(keyset.limit)
      .execute(page),
  );
}

export async function listStaffThreads(
  db: Database,
  scope: PracticeScope,
  query: StaffThreadQuery,
): Promise<Page<StaffThread>> {
  const page = await readThreadPage(db, scope, query);
  return recordPageReads(db, scope, page, (thread) => thread.patientId);
}

/** An account with several grants is described by its active one, or else by its newest. */
function listThreadAccounts(db: Database, { chartId, now }: ChartScope): Promise<ThreadAccount[]> {
  const hasAccess = isGrantActive(now);
  return db
    .selectDistinctOn([accounts.id], {
      id: accounts.id,
      email: accounts.email,
      relationship: grants.relationship,
      hasAccess,
    })
    .from(grants)
    .innerJoin(accounts, eq(accounts.id, grants.accountId))
    .where(eq(grants.chartId, chartId))
    .orderBy(accounts.id, desc(hasAccess), desc(grants.createdAt));
}

export async function getStaffThread(db: Database, scope: ChartScope): Promise<StaffThreadDetail> {
  const [page, threadAccounts] = await Promise.all([
    readThreadPage(db, scope, { filter: 'all', patientId: scope.chartId, limit: 1 }),
    listThreadAccounts(db, scope),
  ]);
  return { ...getOnlyRow(page.items), accounts: threadAccounts };
}

export async function getInboxSummary(db: Database, scope: PracticeScope): Promise<InboxSummary> {
  const counts = getOnlyRow(
    await db
      .select({
        openCount: count(),
        // Unlike `possibleEmergency`, from which it derives, this column is in `threads_open`.
        emergencyCount: sql<number>`count(*) filter (where ${threads.inboxPriority} = 0)::int`,
      })
      .from(threads)
      .where(and(eq(threads.practiceId, scope.practiceId), isThreadOpen)),
  );
  if (counts.emergencyCount === 0) return { ...counts, oldestEmergency: null };

  const { items } = await listStaffThreads(db, scope, { filter: 'open', limit: 1 });
  return { ...counts, oldestEmergency: items.find((thread) => thread.possibleEmergency) ?? null };
}

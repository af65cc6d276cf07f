import { type Page, type PageQuery, RETRACTED_MESSAGE_BODY, type Thread } from '@portal/domain';
import { and, eq, exists, ne, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { isGrantActive } from '../../access/active-grant';
import type { ChartScope, PatientScope } from '../../access/scopes';
import type { Database } from '../../db/database';
import { defineKeyset } from '../../db/keyset';
import { messages, threadReads, threads } from '../../db/schema/messages';
import { grants } from '../../db/schema/patients';
import { practices } from '../../db/schema/practices';
import { bind, defineStatement, getOnlyRow, isAnyOf } from '../../db/statements';
import { practiceColumns } from '../practices/practices';

export const lastMessages = alias(messages, 'last_messages');

const isLastMessage = and(
  eq(lastMessages.threadId, threads.id),
  eq(lastMessages.sequence, threads.lastSequence),
);

export const mostRecentFirst = defineKeyset(
  'desc',
  [threads.sortAt, 'timestamptz'],
  [threads.id, 'text'],
);

const previewKind = sql`
  case when ${lastMessages.retractedAt} is null then ${lastMessages.kind} else 'retracted' end`;

const previewBody = sql`
  case when ${lastMessages.retractedAt} is null
  then ${lastMessages.body} else ${RETRACTED_MESSAGE_BODY} end`;

export const threadColumns = {
  id: threads.id,
  practiceId: threads.practiceId,
  lastMessageAt: threads.lastMessageAt,
  lastMessage: sql<Thread['lastMessage']>`
    case when ${lastMessages.id} is not null
    then json_build_object(
      'sender', ${lastMessages.sender}, 'kind', ${previewKind}, 'body', ${previewBody}) end`,
};

/** For the current row of `threads`. */
export const retractedSequences = sql<number[]>`array(
  select ${messages.sequence} from ${messages}
  where ${eq(messages.threadId, threads.id)} and ${messages.retractedAt} is not null
  order by ${messages.sequence})`;

/** Counts, for the current row of `threads`, the messages of `sender` after `readSequence`. */
export function countUnread(sender: 'patient' | 'staff', readSequence: SQL): SQL<number> {
  return sql<number>`(
    select count(*)::int from ${messages}
    where ${messages.threadId} = ${threads.id}
      and ${messages.sequence} > ${readSequence}
      and ${messages.retractedAt} is null
      and ${messages.sender} = ${sender})`;
}

/** Takes the parameter `accountId`. */
export const accountUnreadCount = countUnread(
  'staff',
  sql`coalesce((
    select ${threadReads.readSequence} from ${threadReads}
    where ${threadReads.threadId} = ${threads.id} and ${threadReads.accountId} = ${bind('accountId')}
  ), 0)`,
);

const selectThreads = defineStatement((db) => {
  const otherGrants = db
    .select({ id: grants.id })
    .from(grants)
    .where(
      and(
        eq(grants.chartId, threads.chartId),
        ne(grants.accountId, bind('accountId')),
        isGrantActive(bind('now')),
      ),
    );
  return db
    .select({
      ...threadColumns,
      patientId: sql<string>`${bind('patientId')}::text`,
      unreadCount: accountUnreadCount,
      shared: sql<boolean>`${exists(otherGrants)}`,
      practice: practiceColumns,
      retractedSequences,
      position: mostRecentFirst.position,
    })
    .from(threads)
    .innerJoin(practices, eq(practices.id, threads.practiceId))
    .leftJoin(lastMessages, isLastMessage)
    .where(and(isAnyOf(threads.chartId, bind('chartIds')), mostRecentFirst.isAfterCursor))
    .orderBy(...mostRecentFirst.orderBy)
    .limit(mostRecentFirst.limit)
    .prepare('select_threads');
});

export function listThreads(
  db: Database,
  scope: PatientScope | ChartScope,
  query: PageQuery,
): Promise<Page<Thread>> {
  const { actor, patientId, now } = scope;
  const chartIds = 'chartIds' in scope ? scope.chartIds : [scope.chartId];
  return mostRecentFirst.readPage(query, (page) =>
    selectThreads(db).execute({ ...page, chartIds, accountId: actor.id, patientId, now }),
  );
}

export async function getThread(db: Database, scope: ChartScope): Promise<Thread> {
  const { items } = await listThreads(db, scope, { limit: 1 });
  return getOnlyRow(items);
}

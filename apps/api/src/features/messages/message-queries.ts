import {
  type Message,
  type MessageListQuery,
  type MessagePage,
  RETRACTED_MESSAGE_BODY,
} from '@portal/domain';
import { and, eq, gt, type SQL, sql } from 'drizzle-orm';
import type { ActorContext, ChartScope } from '../../access/scopes';
import type { Database } from '../../db/database';
import { buildJsonObject } from '../../db/json';
import { defineKeyset } from '../../db/keyset';
import { messages, threadReads, threads } from '../../db/schema/messages';
import { bind, defineStatement, getOnlyRow } from '../../db/statements';
import { retractedSequences } from './thread-queries';

export function getSenderSide({ actor }: ActorContext): Message['sender'] {
  return actor.kind === 'patient' ? 'patient' : 'staff';
}

const newestFirst = defineKeyset('desc', [messages.sequence, 'bigint']);

const isScopedThread = and(eq(threads.id, bind('threadId')), eq(threads.chartId, bind('chartId')));

/** Staff see every account's activity. An account sees only its own. */
function isVisibleAccount(accountId: typeof messages.actorId | typeof threadReads.accountId): SQL {
  return sql`(${bind('isStaff')} or ${accountId} = ${bind('actorId')})`;
}

const staffReadSequence = sql`(
  select ${threads.staffReadSequence} from ${threads} where ${isScopedThread})`;

const patientReadSequence = sql`(
  select max(${threadReads.readSequence}) from ${threadReads}
  where ${threadReads.threadId} = ${bind('threadId')} and ${isVisibleAccount(threadReads.accountId)})`;

const threadRetractions = sql<number[] | null>`(
  select nullif(${retractedSequences}, '{}') from ${threads} where ${isScopedThread})`;

const isFromPatient = sql`${messages.sender} = 'patient'`;

function selectMessages(db: Database, filter: SQL | undefined) {
  const recipientReadSequence = sql`
    case when ${isFromPatient} then ${staffReadSequence} else ${patientReadSequence} end`;
  const scopedThreadId = db.select({ id: threads.id }).from(threads).where(isScopedThread);
  return db
    .select({
      message: buildJsonObject({
        id: messages.id,
        threadId: messages.threadId,
        sequence: messages.sequence,
        sender: messages.sender,
        senderAccountId: sql<string | null>`
        case when ${isFromPatient} and ${isVisibleAccount(messages.actorId)}
        then ${messages.actorId} end`,
        staffName: messages.staffName,
        kind: sql<Message['kind']>`
        case when ${messages.retractedAt} is null then ${messages.kind} else 'retracted' end`,
        body: sql<string>`
        case when ${messages.retractedAt} is null or ${bind('isStaff')}
        then ${messages.body} else ${RETRACTED_MESSAGE_BODY} end`,
        sentAt: messages.sentAt,
        state: sql<Message['state']>`
        case when ${messages.sequence} <= ${recipientReadSequence} then 'read' else 'sent' end`,
        possibleEmergency: messages.possibleEmergency,
      }),
      position: newestFirst.position,
      // The same in every row, which is cheaper than a second query.
      retractedSequences: threadRetractions,
    })
    .from(messages)
    .where(and(eq(messages.threadId, scopedThreadId), filter));
}

function getViewerParameters(scope: ChartScope, threadId: string) {
  const isStaff = getSenderSide(scope) === 'staff';
  return { threadId, chartId: scope.chartId, actorId: scope.actor.id, isStaff };
}

const selectMessagePage = defineStatement((db) =>
  selectMessages(db, and(gt(messages.sequence, bind('afterSequence')), newestFirst.isAfterCursor))
    .orderBy(...newestFirst.orderBy)
    .limit(newestFirst.limit)
    .prepare('select_message_page'),
);

const selectRetractions = defineStatement((db) =>
  db
    .select({ retractedSequences: threadRetractions })
    .from(threads)
    .where(isScopedThread)
    .prepare('select_retractions'),
);

export async function listMessages(
  db: Database,
  scope: ChartScope,
  threadId: string,
  query: MessageListQuery,
): Promise<MessagePage> {
  const viewer = getViewerParameters(scope, threadId);
  const { items, nextCursor } = await newestFirst.readPage(query, (page) =>
    selectMessagePage(db).execute({ ...page, ...viewer, afterSequence: query.afterSequence }),
  );
  const thread = items[0] ?? getOnlyRow(await selectRetractions(db).execute(viewer));
  return {
    items: items.map((row) => row.message),
    nextCursor,
    retractedSequences: thread.retractedSequences ?? undefined,
  };
}

/** Finds a message that the scope's own actor sent. */
export async function findOwnMessage(
  db: Database,
  scope: ChartScope,
  threadId: string,
  messageId: string,
): Promise<Message | undefined> {
  const [row] = await selectMessages(
    db,
    and(eq(messages.id, messageId), eq(messages.actorId, scope.actor.id)),
  ).execute(getViewerParameters(scope, threadId));
  return row?.message;
}

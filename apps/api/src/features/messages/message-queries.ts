import {
  type Message,
  type MessageListQuery,
  type MessagePage,
  RETRACTED_MESSAGE_BODY,
} from '@portal/domain';
import { type SQL, sql } from 'drizzle-orm';
import type { ActorContext, ChartScope } from '../../access/scopes';
import { defineBatchedQuery } from '../../db/batch/query';
import type { Database } from '../../db/database';
import { selectJson, toArray } from '../../db/json';
import { buildPageClauses, defineKeyset, toPage } from '../../db/keyset';
import { messages, threadReads, threads } from '../../db/schema/messages';
import { bind, getOnlyRow } from '../../db/statements';
import { retractedSequences } from './thread-queries';

export function getSenderSide({ actor }: ActorContext): Message['sender'] {
  return actor.kind === 'patient' ? 'patient' : 'staff';
}

const newestFirst = defineKeyset('desc', [messages.sequence, 'bigint']);

const VIEWER_PARAMETER_TYPES = {
  threadId: 'text',
  chartId: 'text',
  actorId: 'text',
  isStaff: 'boolean',
} as const;

function getViewerParameters(scope: ChartScope, threadId: string) {
  const isStaff = getSenderSide(scope) === 'staff';
  return { threadId, chartId: scope.chartId, actorId: scope.actor.id, isStaff };
}

/** Staff see every account's activity. An account sees only its own. */
function isVisibleAccount(accountId: typeof messages.actorId | typeof threadReads.accountId): SQL {
  return sql`(${bind('isStaff')} or ${accountId} = ${bind('actorId')})`;
}

const fromScopedThread = sql`
  from ${threads}, lateral (
    select max(${threadReads.readSequence}) as sequence from ${threadReads}
    where ${threadReads.threadId} = ${threads.id} and ${isVisibleAccount(threadReads.accountId)}
  ) as patient_read
  where ${threads.id} = ${bind('threadId')} and ${threads.chartId} = ${bind('chartId')}`;

const isFromPatient = sql`${messages.sender} = 'patient'`;
const recipientReadSequence = sql`
  case when ${isFromPatient} then ${threads.staffReadSequence} else patient_read.sequence end`;

const messageColumns = {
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
};

const fromThreadMessages = sql`from ${messages} where ${messages.threadId} = ${threads.id}`;

const pageMessages = selectJson(
  { ...messageColumns, position: newestFirst.position },
  sql`${fromThreadMessages}
    and ${messages.sequence} > ${bind('afterSequence')} and ${newestFirst.isAfterCursor}
    ${buildPageClauses(newestFirst)}`,
);

const selectMessagePage = defineBatchedQuery(
  'select_message_page',
  { ...VIEWER_PARAMETER_TYPES, ...newestFirst.parameterTypes, afterSequence: 'bigint' },
  selectJson({ rows: toArray(pageMessages), retractedSequences }, fromScopedThread),
);

export async function listMessages(
  db: Database,
  scope: ChartScope,
  threadId: string,
  query: MessageListQuery,
): Promise<MessagePage> {
  const thread = getOnlyRow(
    await selectMessagePage(db, {
      afterSequence: query.afterSequence,
      ...getViewerParameters(scope, threadId),
      ...newestFirst.getParameters(query),
    }),
  );
  const hasRetractions = thread.retractedSequences.length > 0;
  return {
    retractedSequences: hasRetractions ? thread.retractedSequences : undefined,
    ...toPage(thread.rows, query),
  };
}

const ownMessage = selectJson(
  messageColumns,
  sql`${fromThreadMessages}
    and ${messages.id} = ${bind('messageId')} and ${messages.actorId} = ${bind('actorId')}`,
);

const selectOwnMessage = defineBatchedQuery(
  'select_own_message',
  { ...VIEWER_PARAMETER_TYPES, messageId: 'text' },
  selectJson({ rows: toArray(ownMessage) }, fromScopedThread),
);

/** Finds a message that the scope's own actor sent. */
export async function findOwnMessage(
  db: Database,
  scope: ChartScope,
  threadId: string,
  messageId: string,
): Promise<Message | undefined> {
  const parameters = { messageId, ...getViewerParameters(scope, threadId) };
  return getOnlyRow(await selectOwnMessage(db, parameters)).rows[0];
}

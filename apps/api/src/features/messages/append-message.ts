import { isPossibleEmergency, type Message, type NewMessage } from '@portal/domain';
import { sql } from 'drizzle-orm';
import {
  CHANGE_AUDIT_PARAMETER_TYPES,
  changeAuditInsert,
  getChangeAuditValues,
} from '../../access/audit';
import type { ChartScope } from '../../access/scopes';
import { type ColumnChanges, defineBatchedUpdate, updatedCalls } from '../../db/batch/update';
import type { Database } from '../../db/database';
import { isConstraintViolation } from '../../db/errors';
import { messages, threads } from '../../db/schema/messages';
import { bind } from '../../db/statements';
import { getSenderSide } from './message-queries';

const PARAMETER_TYPES = {
  ...CHANGE_AUDIT_PARAMETER_TYPES,
  id: 'text',
  threadId: 'text',
  sender: 'text',
  staffName: 'text',
  kind: 'text',
  body: 'text',
  possibleEmergency: 'boolean',
} as const;

const isStored = sql`exists (
  select from ${messages}
  where ${messages.threadId} = ${bind('threadId')} and ${messages.id} = ${bind('id')}
  offset 0)`;

const messageInsert = sql`
  insert into ${messages}
    (thread_id, sequence, sent_at, id, sender, actor_id, staff_name, kind, body, possible_emergency)
  select ${bind('threadId')}, ${bind('sequence')}, ${bind('sentAt')}::timestamptz,
    ${bind('id')}, ${bind('sender')}, ${bind('actorId')}, ${bind('staffName')},
    ${bind('kind')}, ${bind('body')}, ${bind('possibleEmergency')}
  from ${updatedCalls}`;

/**
 * One statement numbers, stores and audits a message. The thread's row lock makes sequences
 * commit in order, so a reader who has seen a sequence has seen all lower ones.
 */
function defineAppend(name: string, inboxChanges: ColumnChanges<typeof threads>) {
  return defineBatchedUpdate({
    name,
    parameterTypes: PARAMETER_TYPES,
    table: threads,
    rowId: bind('threadId'),
    condition: sql`${threads.chartId} = ${bind('chartId')} and not ${isStored}`,
    changes: {
      lastSequence: sql`${threads.lastSequence} + 1`,
      lastMessageAt: sql`greatest(${threads.lastMessageAt}, ${bind('occurredAt')})`,
      ...inboxChanges,
    },
    returning: { sequence: threads.lastSequence, sentAt: threads.sortAt },
    inserts: { messageInsert, changeAuditInsert },
  });
}

const appendPatientMessage = defineAppend('append_patient_message', {
  awaitingReplySince: sql`coalesce(${threads.awaitingReplySince}, ${bind('occurredAt')})`,
  possibleEmergency: sql`${threads.possibleEmergency} or ${bind('possibleEmergency')}`,
});

const appendStaffReply = defineAppend('append_staff_reply', {
  awaitingReplySince: null,
  possibleEmergency: false,
  staffReadSequence: sql`${threads.lastSequence} + 1`,
});

/** An automatic message answers no question, so the thread keeps its position in the inbox. */
const appendAutomaticMessage = defineAppend('append_automatic_message', {});

function getAppendStatement({ sender, kind }: Pick<Message, 'sender' | 'kind'>) {
  if (sender === 'patient') return appendPatientMessage;
  return kind === 'text' ? appendStaffReply : appendAutomaticMessage;
}

/** Returns undefined when the thread already has a message with this id. */
export async function appendMessage(
  db: Database,
  scope: ChartScope,
  threadId: string,
  { id, body, kind }: NewMessage & Pick<Message, 'kind'>,
): Promise<Message | undefined> {
  const { actor } = scope;
  const sender = getSenderSide(scope);
  const message = {
    id,
    threadId,
    sender,
    senderAccountId: sender === 'patient' ? actor.id : null,
    staffName: actor.kind === 'staff' ? (actor.name ?? null) : null,
    kind,
    body,
    possibleEmergency: sender === 'patient' && isPossibleEmergency(body),
  };
  try {
    const appended = await getAppendStatement(message)(db, {
      ...message,
      ...getChangeAuditValues(scope, 'message.send', id),
    });
    return appended ? { state: 'sent', ...message, ...appended } : undefined;
  } catch (error) {
    // A concurrent resend is invisible to the statement's NOT EXISTS check.
    if (isConstraintViolation(error, 'messages_id_unique')) return undefined;
    throw error;
  }
}

import { isPossibleEmergency, type Message, type NewMessage } from '@portal/domain';
import { and, eq, notExists, sql } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { buildChangeAudit, getChangeAuditValues } from '../../access/audit';
import type { ChartScope } from '../../access/scopes';
import type { Database } from '../../db/database';
import { isConstraintViolation } from '../../db/errors';
import { messages, threads } from '../../db/schema/messages';
import { bind, defineStatement } from '../../db/statements';
import { getSenderSide } from './message-queries';

/**
 * One statement numbers, stores and audits a message. The thread's row lock makes sequences
 * commit in order, so a reader who has seen a sequence has seen all lower ones.
 */
function defineAppend(statementName: string, inboxChanges: PgUpdateSetSource<typeof threads>) {
  return defineStatement((db) => {
    const storedMessage = db
      .select({ id: messages.id })
      .from(messages)
      .where(and(eq(messages.threadId, bind('threadId')), eq(messages.id, bind('id'))));
    const thread = db.$with('thread').as(
      db
        .update(threads)
        .set({
          lastSequence: sql`${threads.lastSequence} + 1`,
          lastMessageAt: sql`greatest(${threads.lastMessageAt}, ${bind('occurredAt')})`,
          ...inboxChanges,
        })
        .where(
          and(
            eq(threads.id, bind('threadId')),
            eq(threads.chartId, bind('chartId')),
            notExists(storedMessage),
          ),
        )
        .returning({ id: threads.id, sequence: threads.lastSequence, sentAt: threads.sortAt }),
    );
    const message = db.$with('message', {}).as(sql`
      insert into ${messages} (thread_id, sequence, sent_at,
        id, sender, actor_id, staff_name, kind, body, possible_emergency)
      select ${thread.id}, ${thread.sequence}, ${thread.sentAt},
        ${bind('id')}, ${bind('sender')}, ${bind('actorId')}, ${bind('staffName')},
        ${bind('kind')}, ${bind('body')}, ${bind('possibleEmergency')}
      from ${thread}`);
    return db
      .with(thread, message, buildChangeAudit(db, thread))
      .select({ sequence: thread.sequence, sentAt: thread.sentAt })
      .from(thread)
      .prepare(statementName);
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

function selectAppendStatement({ sender, kind }: Pick<Message, 'sender' | 'kind'>) {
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
    const [appended] = await selectAppendStatement(message)(db).execute({
      ...message,
      ...getChangeAuditValues(scope, 'message.send', id),
    });
    return appended && { ...message, ...appended, state: 'sent' };
  } catch (error) {
    // A concurrent resend is invisible to the statement's NOT EXISTS check.
    if (isConstraintViolation(error, 'messages_id_unique')) return undefined;
    throw error;
  }
}

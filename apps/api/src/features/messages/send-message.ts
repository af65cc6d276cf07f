import { AUTOMATIC_MESSAGE_WORDING, type Message, type NewReply } from '@portal/domain';
import { eq } from 'drizzle-orm';
import { assertSubscribed } from '../../access/license';
import type { ChartScope } from '../../access/scopes';
import type { Database } from '../../db/database';
import { createId } from '../../db/ids';
import { threads } from '../../db/schema/messages';
import { getOnlyRow } from '../../db/statements';
import { ApiError } from '../../http/api-error';
import type { LiveHub } from '../../live/live-hub';
import { getPracticeTopic, getThreadTopic } from '../../live/topics';
import type { Services } from '../../services';
import { enqueueChartNotices } from '../notifications/chart-notices';
import { appendMessage } from './append-message';
import { findOwnMessage, getSenderSide } from './message-queries';
import { assertNoUnseenMessage } from './unseen-messages';

const YOUR_TURN_TEXT = AUTOMATIC_MESSAGE_WORDING.en.your_turn;

/** Call it after the commit. */
export function publishMessage(
  live: LiveHub,
  scope: ChartScope,
  message: Pick<Message, 'id' | 'threadId'>,
): void {
  live.publish(getThreadTopic(message.threadId), { event: 'message', id: message.id });
  live.publish(getPracticeTopic(scope.practiceId), { event: 'thread', id: message.threadId });
}

/** A staff reply commits with its notice. A patient's message stays a single statement. */
function storeMessage(db: Database, scope: ChartScope, threadId: string, newMessage: NewReply) {
  const textMessage = { ...newMessage, kind: 'text' } as const;
  if (getSenderSide(scope) === 'patient') return appendMessage(db, scope, threadId, textMessage);

  return db.transaction(async (transaction) => {
    const message = await appendMessage(transaction, scope, threadId, textMessage);
    if (message) {
      await assertNoUnseenMessage(transaction, scope, threadId, newMessage.lastSeenSequence);
      await enqueueChartNotices(transaction, [
        { kind: 'message', chartId: scope.chartId, id: threadId, messageId: message.id },
      ]);
    }
    return message;
  });
}

/** Sends as the scope's actor. A resend returns the stored message, even if the license lapsed. */
export async function sendMessage(
  { db, live, floodLimiter }: Pick<Services, 'db' | 'live' | 'floodLimiter'>,
  scope: ChartScope,
  threadId: string,
  newMessage: NewReply,
): Promise<Message> {
  await floodLimiter.countRequest('message', `${scope.actor.id}:${threadId}`);
  const appended = scope.isSubscribed
    ? await storeMessage(db, scope, threadId, newMessage)
    : undefined;
  const message = appended ?? (await findOwnMessage(db, scope, threadId, newMessage.id));
  if (!message) {
    assertSubscribed(scope);
    throw new ApiError('message_id_taken', "id belongs to another sender's message.");
  }
  // A resend publishes too: the first attempt may have ended between its commit and its hint.
  publishMessage(live, scope, message);
  return message;
}

export async function appendYourTurnMessage(
  transaction: Database,
  scope: ChartScope,
  note: string,
): Promise<Message | undefined> {
  const thread = getOnlyRow(
    await transaction
      .select({ id: threads.id })
      .from(threads)
      .where(eq(threads.chartId, scope.chartId)),
  );
  return appendMessage(transaction, scope, thread.id, {
    id: createId('message'),
    kind: 'your_turn',
    body: note ? `${YOUR_TURN_TEXT}\n${note}` : YOUR_TURN_TEXT,
  });
}

import { randomUUID } from 'node:crypto';
import type { Push, PushOutcome, PushSender } from '../apps/api/src/outbound/push-sender';

/** A stand-in that contacts nothing. It passes each push to `onPush` and reports it delivered. */
export function createLocalPushSender(onPush: (push: Push) => void): PushSender {
  return {
    sendPushes(pushes) {
      const outcomes = new Map<string, PushOutcome>();
      for (const push of pushes) {
        onPush(push);
        outcomes.set(push.pushToken, { status: 'accepted', ticketId: randomUUID() });
      }
      return Promise.resolve(outcomes);
    },
    fetchReceipts: (ticketIds) =>
      Promise.resolve(new Map(ticketIds.map((id) => [id, { status: 'delivered' }]))),
  };
}

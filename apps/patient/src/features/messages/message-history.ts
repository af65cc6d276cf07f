import { type Message, type MessagePage, type Page, RETRACTED_MESSAGE_BODY } from '@portal/domain';

/** The loaded messages of a thread, newest first. `nextCursor` leads to the older ones. */
export type MessageHistory = MessagePage;

/**
 * Removes the bodies of the messages in `sequences`. The history keeps the sequences, because a
 * page that was requested before a retraction can arrive after it.
 */
export function applyRetractions(
  history: MessageHistory,
  sequences: number[] = [],
): MessageHistory {
  const retracted = new Set([...(history.retractedSequences ?? []), ...sequences]);
  if (retracted.size === 0) return history;
  const items = history.items.map((message): Message =>
    retracted.has(message.sequence)
      ? { ...message, kind: 'retracted', body: RETRACTED_MESSAGE_BODY }
      : message,
  );
  return { ...history, items, retractedSequences: [...retracted] };
}

/** Sets `state` to `read` on the messages of `sender` up to and including `sequence`. */
export function applyReadMark(
  history: MessageHistory,
  { sender, sequence }: Pick<Message, 'sender' | 'sequence'>,
): MessageHistory {
  const items = history.items.map((message): Message =>
    message.sender === sender && message.sequence <= sequence && message.state !== 'read'
      ? { ...message, state: 'read' }
      : message,
  );
  return { ...history, items };
}

/**
 * Replaces the range that `page` covers with the server's current form. Older messages are kept
 * only if they continue the page without a gap. Otherwise paging loads them again.
 */
export function mergeNewestPage(
  history: MessageHistory | undefined,
  page: Page<Message>,
): MessageHistory {
  const newest = page.items[0];
  const oldest = page.items.at(-1);
  if (!history || !newest || !oldest) return history ?? page;

  // A send can complete while the page is in flight.
  const newerItems = history.items.filter(({ sequence }) => sequence > newest.sequence);
  const olderItems = history.items.filter(({ sequence }) => sequence < oldest.sequence);
  const hasGap = olderItems.some(({ sequence }, index) => sequence !== oldest.sequence - index - 1);
  // A history that the offline cache trimmed has no cursor to the messages before it.
  const isTrimmed = history.nextCursor === null && history.items.at(-1)?.sequence !== 1;
  if (hasGap || isTrimmed || olderItems.length === 0) {
    return { ...page, items: [...newerItems, ...page.items] };
  }

  const merged = { ...history, items: [...newerItems, ...page.items, ...olderItems] };
  const lastRead = page.items.find(({ sender, state }) => sender === 'patient' && state === 'read');
  return lastRead ? applyReadMark(merged, lastRead) : merged;
}

/** Ignores `page` if the history no longer ends at `cursor`, from which it was requested. */
export function appendOlderPage(
  history: MessageHistory,
  cursor: string,
  page: Page<Message>,
): MessageHistory {
  if (history.nextCursor !== cursor) return history;
  const extended = { ...page, items: [...history.items, ...page.items] };
  return applyRetractions(extended, history.retractedSequences);
}

/** Ignores a message that is not the newest, because a sync or paging covers its sequence. */
export function addSentMessage(history: MessageHistory, message: Message): MessageHistory {
  const newestSequence = history.items[0]?.sequence ?? 0;
  if (message.sequence <= newestSequence) return history;
  return { ...history, items: [message, ...history.items] };
}

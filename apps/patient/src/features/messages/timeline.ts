import { isPossibleEmergency, type Message } from '@portal/domain';
import type { OutboxEntry } from './outbox/outbox-store';

export type TimelineItem = Message | OutboxEntry;

export function isDelivered(item: TimelineItem): item is Message {
  return 'sequence' in item;
}

export function getItemInstant(item: TimelineItem): string {
  return isDelivered(item) ? item.sentAt : item.queuedAt;
}

/** Oldest first: the server's messages, then the entries that it does not have yet. */
export function buildTimeline(messages: Message[], entries: OutboxEntry[]): TimelineItem[] {
  const unsentEntries = entries.filter((entry) => !messages.some(({ id }) => id === entry.id));
  const oldestFirst = [...messages].reverse();
  return [...oldestFirst, ...unsentEntries];
}

/** Sequences count from 1 without gaps, so the oldest loaded one tells how many precede it. */
export function countUnloadedMessages([oldest]: TimelineItem[]): number {
  return oldest && isDelivered(oldest) ? oldest.sequence - 1 : 0;
}

/** An automatic message, such as `your_turn`, is not a reply. */
function isStaffReply(item: TimelineItem): boolean {
  return isDelivered(item) && item.sender === 'staff' && item.kind === 'text';
}

export function hasUnansweredEmergency(timeline: TimelineItem[]): boolean {
  const lastReplyIndex = timeline.map(isStaffReply).lastIndexOf(true);
  return timeline
    .slice(lastReplyIndex + 1)
    .filter((item) => !isDelivered(item) || item.sender === 'patient')
    .some(({ body }) => isPossibleEmergency(body));
}

function isUnread(item: TimelineItem): item is Message {
  return isDelivered(item) && item.sender === 'staff' && item.state !== 'read';
}

export function findLastUnreadSequence(timeline: TimelineItem[]): number | undefined {
  return timeline.filter(isUnread).at(-1)?.sequence;
}

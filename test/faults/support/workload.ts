import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';

const CATCH_UP_PAGE_SIZE = 3;
const HISTORY_PAGE_SIZE = 20;

// A `thread` holds its `account`, the `acknowledgedMessages` of all senders, and the state of a
// reader: `receivedIds` and `lastSequence`.

export async function sendMessage(cluster, thread, staff) {
  const path = `${staff ? '/staff' : ''}/threads/${thread.account.threadId}/messages`;
  const message = { id: randomUUID(), body: `Message ${randomUUID()}` };
  const response = await cluster.sendWithRetries(staff ?? thread.account, 'POST', path, message);
  expect(response).toMatchObject({ status: 201, body: message });
  thread.acknowledgedMessages.push(response.body);
}

export async function checkInPatient(cluster, { account, id }) {
  const { body } = await cluster.sendWithRetries(account, 'POST', `/appointments/${id}/checkin`);
  expect(body.code ?? body.status).toBeOneOf(['checked_in', 'already_checked_in']);
}

/** Reads every page, and checks that it omits no message that was acknowledged before it began. */
async function readMessagesAfter(cluster, thread, afterSequence, limit) {
  const { account, acknowledgedMessages } = thread;
  const expectedIds = acknowledgedMessages
    .filter(({ sequence }) => sequence > afterSequence)
    .map(({ id }) => id);
  const messages = [];
  let cursor = '';
  while (cursor !== null) {
    const query = new URLSearchParams({ afterSequence, limit, cursor });
    const path = `/threads/${account.threadId}/messages?${query}`;
    const { status, body } = await cluster.sendWithRetries(account, 'GET', path);
    expect(status).toBe(200);
    messages.push(...body.items);
    cursor = body.nextCursor;
  }

  const receivedIds = new Set(messages.map(({ id }) => id));
  const sequences = messages.map(({ sequence }) => sequence).toReversed();
  expect(expectedIds.filter((id) => !receivedIds.has(id))).toEqual([]);
  expect(sequences).toEqual(sequences.map((_, index) => afterSequence + 1 + index));
  return messages;
}

export function readHistory(cluster, thread) {
  return readMessagesAfter(cluster, thread, 0, HISTORY_PAGE_SIZE);
}

export async function readNewMessages(cluster, thread) {
  const messages = await readMessagesAfter(
    cluster,
    thread,
    thread.lastSequence,
    CATCH_UP_PAGE_SIZE,
  );
  for (const { id, sequence } of messages) {
    thread.receivedIds.add(id);
    thread.lastSequence = Math.max(thread.lastSequence, sequence);
  }
}

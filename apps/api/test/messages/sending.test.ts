import { DAY_MS, MINUTE_MS } from '@portal/domain';
import { expect } from 'vitest';
import {
  createAccount,
  createStaffMember,
  sendPatientMessage,
  sendStaffMessage,
  signInAgain,
} from '../support/factories';
import { test } from '../support/fixtures';
import { expectProblem, listAllItems, listIds, runConcurrently } from '../support/responses';

const NEW_MESSAGE = { id: 'message-1', body: 'Is the office open today?' };

const getMessagesUrl = (account) => `/threads/${account.threadId}/messages`;

function listMessages(account, afterSequence = 0) {
  return listAllItems(account, `${getMessagesUrl(account)}?limit=4&afterSequence=${afterSequence}`);
}

test.for([
  ['1,000 emoji', '😀'.repeat(1000)],
  ['markup and quotes', `<script>alert("x")</script>\n'; -- \\ $1`],
])('a message of %s is stored unchanged', async ([, body], { account }) => {
  await sendPatientMessage(account, body);

  expect(await listMessages(account)).toMatchObject([{ body, sender: 'patient', state: 'sent' }]);
});

test('a reply names the staff member', async ({ clinic, account }) => {
  await sendStaffMessage(await createStaffMember(clinic), account.threadId, 'Yes, until 5.');

  expect(await listMessages(account)).toMatchObject([
    { sender: 'staff', staffName: 'Dana Whitfield', senderAccountId: null },
  ]);
});

test('a resend 7 days after a lost response makes no copy', async ({ api, account }) => {
  const stored = await account.post(getMessagesUrl(account), NEW_MESSAGE);
  api.clock.advanceBy(7 * DAY_MS);
  const laterAccount = await signInAgain(api, account);

  expect(await laterAccount.post(getMessagesUrl(account), NEW_MESSAGE)).toEqual(stored);
  expect(await listMessages(laterAccount)).toEqual([stored]);
});

test('concurrent resends use one sequence number', async ({ account }) => {
  const resends = await runConcurrently(6, () =>
    account.post(getMessagesUrl(account), NEW_MESSAGE),
  );

  expect(resends.map((message) => message.sequence)).toEqual([1, 1, 1, 1, 1, 1]);
  expect(await sendPatientMessage(account, 'Thank you')).toMatchObject({ sequence: 2 });
});

test("another sender's message id is a conflict", async ({ clinic, account }) => {
  await clinic.staff.post(`/staff${getMessagesUrl(account)}`, NEW_MESSAGE);

  expectProblem(
    await account.send('POST', getMessagesUrl(account), NEW_MESSAGE),
    409,
    'message_id_taken',
  );
});

test("an id from another thread does not return that thread's message", async ({
  clinic,
  account,
}) => {
  const otherFamily = await createAccount(clinic);
  await otherFamily.post(getMessagesUrl(otherFamily), NEW_MESSAGE);

  const message = await account.post(getMessagesUrl(account), { ...NEW_MESSAGE, body: 'Hello' });

  expect(message).toMatchObject({ threadId: account.threadId, body: 'Hello' });
});

test('order and times hold when the clock moves backward', async ({ api, account }) => {
  const first = await sendPatientMessage(account, 'First');
  api.clock.advanceBy(-MINUTE_MS);
  await sendPatientMessage(account, 'Second');

  expect(await listMessages(account)).toMatchObject([
    { body: 'Second', sentAt: first.sentAt },
    { body: 'First' },
  ]);
});

test('a new message does not shift the next page', async ({ account }) => {
  const oldest = await sendPatientMessage(account, 'First');
  await sendPatientMessage(account, 'Second');
  const { nextCursor } = await account.get(`${getMessagesUrl(account)}?limit=1`);

  await sendPatientMessage(account, 'Third');

  expect(await account.get(`${getMessagesUrl(account)}?cursor=${nextCursor}`)).toEqual({
    items: [oldest],
    nextCursor: null,
  });
});

test('catch-up during concurrent sends receives each message once, in order', async ({
  secondInstance,
  clinic,
  account,
}) => {
  const messageCount = 40;
  const reader = { ...account, ...secondInstance.createClient({ token: account.token }) };
  async function readUntilLastMessage() {
    const messages = [];
    while (messages.at(-1)?.sequence !== messageCount) {
      const newMessages = await listMessages(reader, messages.at(-1)?.sequence);
      messages.push(...newMessages.reverse());
    }
    return messages;
  }

  const [received, ...sent] = await Promise.all([
    readUntilLastMessage(),
    runConcurrently(messageCount / 2, () => sendPatientMessage(account, 'Question')),
    runConcurrently(messageCount / 2, () =>
      sendStaffMessage(clinic.staff, account.threadId, 'Answer'),
    ),
  ]);

  expect(listIds(received)).toEqual(listIds(sent.flat().sort((a, b) => a.sequence - b.sequence)));
});

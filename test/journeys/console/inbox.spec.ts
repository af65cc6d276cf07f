import { expect } from '@playwright/test';
import { HOUR_MS, MINUTE_MS } from '@portal/domain';
import {
  createAccount,
  createChart,
  createStaffMember,
  PASSWORD,
  sendPatientMessage,
} from '../../../apps/api/test/support/factories';
import { expectAccessibleScreen } from '../../support/accessibility';
import { test } from '../../support/fixtures';

const QUESTION = 'Is the <b>school form</b> ready?';
const REPLY = 'Yes, you can pick it up today.';

const getMessage = (desk, text) =>
  desk.page.getByRole('log').getByRole('article').filter({ hasText: text });
const getThreadLinks = (desk) =>
  desk.page.getByRole('list', { name: 'Conversations' }).getByRole('link');

async function openQuestion(desk, account) {
  await sendPatientMessage(account, QUESTION);
  const readMark = desk.page.waitForResponse('**/read');
  const member = await desk.signIn({ path: `inbox/${account.threadId}` });
  await readMark;
  return member;
}

async function sendReply(desk) {
  await desk.getField('Reply').fill(REPLY);
  await desk.page.keyboard.press('Control+Enter');
}

async function expireSession(api, desk) {
  api.clock.advanceBy(13 * HOUR_MS);
  await desk.page.reload();
}

async function listStoredReplies(account) {
  const { items } = await account.get(`/threads/${account.threadId}/messages`);
  return items.filter(({ sender }) => sender === 'staff').map(({ body }) => body);
}

/** The API stores the reply, but no response about messages reaches the page until `unrouteAll`. */
async function sendReplyWithLostResponse(desk) {
  await desk.page.route('**/messages', async (route) => {
    if (route.request().method() === 'POST') await route.fetch();
    await route.abort();
  });
  await sendReply(desk);
  await expect(desk.page.getByRole('region').getByText('Can’t reach the server')).toBeVisible();
  await expect(desk.getButton('Try again')).toBeVisible();
}

test('a possible emergency is announced on another page and pinned', async ({
  api,
  desk,
  clinic,
  account,
}) => {
  await sendPatientMessage(account, QUESTION);
  api.clock.advanceBy(5 * MINUTE_MS);
  const adult = await createAccount(clinic, {
    firstName: 'Walter',
    lastName: '<i>Finch</i>',
    dateOfBirth: '1940-06-12',
  });
  await desk.signIn({ path: 'preregistrations' });

  await sendPatientMessage(adult, 'I have had chest pain since this morning');

  await expect(desk.page.getByRole('alert')).toHaveText(
    '1 message may be an emergency. Walter <i>Finch</i>',
  );
  await expect(desk.page).toHaveTitle('⚠ 1 message may be an emergency');
  await expect(desk.getPageLink('Inbox')).toHaveText('Inbox2');
  await desk.page.getByRole('link', { name: 'Open the possible emergency' }).click();
  await expect(getThreadLinks(desk)).toHaveText([/Walter/, /Maya.*Waiting 5 min/]);
  await expect(getMessage(desk, 'chest pain')).toContainText(`The patient · ${adult.email}`);
  await expect(desk.page).toHaveTitle(/emergency/);
  await expectAccessibleScreen(desk.page, 'inbox-emergency');

  await desk.pressButton('Mark done');
  await expect(getThreadLinks(desk)).toHaveText([/Maya/]);
  await expect(desk.page).not.toHaveTitle(/emergency/);
});

test('a reply shows its author and read state, and can be retracted', async ({ desk, account }) => {
  await openQuestion(desk, account);
  await expect(getMessage(desk, QUESTION)).toContainText(
    `Parent or guardian of a minor · ${account.email}`,
  );

  await sendReply(desk);
  await expect(getMessage(desk, REPLY)).toHaveText(/Dana Whitfield.*9:00\sAM · Not read yet/);
  await account.post(`/threads/${account.threadId}/read`);
  await expect(getMessage(desk, REPLY)).toContainText('· Read');

  await desk.pressButton('Retract');
  await expect(desk.dialog).toContainText('already read');
  await expectAccessibleScreen(desk.page, 'inbox-retract');
  await desk.pressButton('Retract reply');
  await expect(getMessage(desk, REPLY)).toContainText('Retracted');
});

test('a message that arrives during typing refuses the reply once', async ({ desk, account }) => {
  await openQuestion(desk, account);
  await desk.getField('Reply').fill(REPLY);
  await sendPatientMessage(account, 'And the camp form?');
  await expect(getMessage(desk, 'camp form')).toBeVisible();

  await desk.pressButton('Send');
  await expect(desk.page.getByRole('alert')).toContainText('The patient wrote again');
  await expectAccessibleScreen(desk.page, 'inbox-refusal');
  expect(await listStoredReplies(account)).toEqual([]);

  await desk.pressButton('Send');
  await expect(getMessage(desk, REPLY)).toBeVisible();
});

test('a reply whose response was lost is stored once', async ({ desk, account }) => {
  await openQuestion(desk, account);
  await sendReplyWithLostResponse(desk);

  await desk.page.unrouteAll();
  await desk.pressButton('Send');

  await expect(desk.getField('Reply')).toHaveValue('');
  expect(await listStoredReplies(account)).toEqual([REPLY]);
});

test('an edit made after a lost response is kept as unsent', async ({ desk, account }) => {
  await openQuestion(desk, account);
  await sendReplyWithLostResponse(desk);
  await desk.getField('Reply').fill('Yes, but only after 3 PM.');

  await desk.page.unrouteAll();
  await desk.page.reload();

  await expect(desk.page.getByRole('alert')).toContainText('delivered before you edited it');
  await expect(desk.getField('Reply')).toHaveValue('Yes, but only after 3 PM.');
});

test('a draft survives an outage, navigation, a reload and session expiry', async ({
  api,
  desk,
  account,
}) => {
  const member = await openQuestion(desk, account);
  await desk.page.context().setOffline(true);
  await sendReply(desk);
  await expect(desk.page.getByRole('region').getByText('Can’t reach the server')).toBeVisible();
  await expectAccessibleScreen(desk.page, 'inbox-offline');
  await desk.page.context().setOffline(false);

  await desk.openPage('Inbox');
  await getThreadLinks(desk).click();
  await expireSession(api, desk);
  await desk.submitCredentials(member.email, PASSWORD);

  await expect(desk.getField('Reply')).toHaveValue(REPLY);
});

test('an outage shows one alert, however many queries fail', async ({ desk, account }) => {
  await openQuestion(desk, account);
  await desk.page.context().setOffline(true);

  // Returning to the tab refetches every query.
  await desk.page.evaluate(() => window.dispatchEvent(new Event('visibilitychange')));
  await desk.getText('All').click();

  await expect(desk.getText('Not loaded')).toBeVisible();
  await expect(desk.page.getByRole('alert')).toHaveText([/^Connection lost/]);
  await expect(getMessage(desk, QUESTION)).toBeVisible();
});

test("a colleague's sign-in erases the draft", async ({ api, desk, clinic, account }) => {
  const colleague = await createStaffMember(clinic, { name: 'Omar Said' });
  await openQuestion(desk, account);
  await desk.getField('Reply').fill(REPLY);

  await expireSession(api, desk);
  await desk.submitCredentials(colleague.email, PASSWORD);

  await expect(desk.getField('Reply')).toHaveValue('');
  expect(await desk.page.evaluate(() => JSON.stringify(sessionStorage))).not.toContain(REPLY);
});

test('earlier messages load above without moving the view', async ({ desk, account }) => {
  for (let index = 1; index <= 31; index++) await sendPatientMessage(account, `Note ${index}.`);
  await desk.signIn({ path: `inbox/${account.threadId}` });
  await expect(getMessage(desk, 'Note 31.')).toBeInViewport();

  await desk.pressButton('Show earlier messages');

  await expect(getMessage(desk, 'Note 1.')).toBeAttached();
  await expect(getMessage(desk, 'Note 2.')).toBeInViewport();
});

test('a thread without an account says that nobody can read it', async ({ desk, clinic }) => {
  const chart = await createChart(clinic);
  const { items } = await clinic.staff.get(`/staff/threads?patientId=${chart.id}`);

  await desk.signIn({ path: `inbox/${items[0].id}` });

  await expect(desk.getText('Nobody can read this conversation yet.')).toBeVisible();
  await expectAccessibleScreen(desk.page, 'inbox-no-account');
});

import { expect } from '@playwright/test';
import { MINUTE_MS, SECOND_MS } from '@portal/domain';
import {
  bookVisit,
  createAccount,
  createClinic,
  createStaffMember,
  linkNewChart,
  sendPatientMessage,
  sendStaffMessage,
  setClinicLicense,
} from '../../apps/api/test/support/factories';
import { expectAccessibleScreen, listAccessibleNames } from '../support/accessibility';
import { test } from '../support/fixtures';
import { scrollToText } from '../support/scrolling';

// A product requirement, unlike the default timeouts.
const LIVE_DEADLINE = { timeout: 5 * SECOND_MS };

async function listStoredBodies(staff, threadId) {
  const { items } = await staff.get(`/staff/threads/${threadId}/messages`);
  return items.map(({ body }) => body);
}

/** Waits for the initial load and the sync on connect, so that only a hint can cause another. */
async function openLiveThread(app, account) {
  let syncCount = 0;
  app.page.on('requestfinished', (request) => {
    if (request.url().endsWith(`/threads/${account.threadId}/messages`)) syncCount += 1;
  });
  await app.signIn(account, `messages/${account.threadId}`);
  await expect.poll(() => syncCount).toBeGreaterThanOrEqual(2);
}

test('acceptance check 8: Offline message', async ({ app, page, context, clinic, account }) => {
  const body = 'She says she has chest pain when she runs';
  await app.signIn(account, 'messages');
  await expect(app.getText('No messages yet')).toBeVisible();
  await expectAccessibleScreen(page, 'messages-empty');

  await context.setOffline(true);
  await app.pressButton('New message');
  await app.getField('Message').fill(body);
  await app.pressButton('Send');
  await expect(app.getText('Waiting to send')).toBeInViewport();
  await expect(app.getText('This may be an emergency')).toBeVisible();
  await expectAccessibleScreen(page, 'thread-offline');

  await context.setOffline(false);
  await expect(app.getText('Sent · 9:00 AM EST')).toBeInViewport();
  await expect(app.getText(body)).toHaveCount(1);
  expect(await listStoredBodies(clinic.staff, account.threadId)).toEqual([body]);
});

test('acceptance check 9: Staff reply', async ({ app, page, clinic, account }) => {
  const reply = 'Yes, her usual dose is fine. Please bring the box with you.';
  const staffMember = await createStaffMember(clinic);
  await sendPatientMessage(account, 'Can Maya take her allergy tablet before the visit?');
  await openLiveThread(app, account);

  const readMarkResponse = page.waitForResponse(/\/read$/);
  await sendStaffMessage(staffMember, account.threadId, reply);
  await expect(app.getText(reply)).toBeInViewport(LIVE_DEADLINE);
  await expect(app.getText('Read · 9:00 AM EST')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveText(`New message. Dana Whitfield: ${reply}`);
  await readMarkResponse;
  await expectAccessibleScreen(page, 'thread');

  await app.pressButton('Back');
  await expect(app.getButton('Messages, 0 unread')).toBeVisible();
});

test('an open thread stays live after its token expires', async ({ app, api, clinic, account }) => {
  const visit = await bookVisit(clinic, account.patientId, 20 * MINUTE_MS);
  await account.post(`/appointments/${visit.id}/checkin`, {});
  await openLiveThread(app, account);

  api.clock.advanceBy(20 * MINUTE_MS);
  await sendStaffMessage(clinic.staff, account.threadId, 'Sorry for the wait.');
  await expect(app.getText('Sorry for the wait.')).toBeInViewport(LIVE_DEADLINE);

  await clinic.staff.post(`/staff/appointments/${visit.id}/call`, {});
  await app.pressButton('Got it');
  await expect(app.getText("We're ready for you")).toBeInViewport(LIVE_DEADLINE);
  await expectAccessibleScreen(app.page, 'thread-your-turn');
});

test('a thread catches up with no gap after a cut socket', async ({
  app,
  page,
  clinic,
  account,
}) => {
  const sockets = [];
  let isSocketBlocked = false;
  await page.routeWebSocket(/\/live$/, async (socket) => {
    if (isSocketBlocked) return socket.close();
    socket.connectToServer();
    sockets.push(socket);
  });
  await sendStaffMessage(clinic.staff, account.threadId, 'Update 1');
  await openLiveThread(app, account);

  isSocketBlocked = true;
  await sockets[0].close();
  for (let sequence = 2; sequence <= 40; sequence += 1) {
    await sendStaffMessage(clinic.staff, account.threadId, `Update ${sequence}`);
  }
  isSocketBlocked = false;
  await expect(app.getText('Update 40')).toBeInViewport({ timeout: 30 * SECOND_MS });

  await app.getText('Update 40').hover();
  await scrollToText(app, 'Update 1', -1000);
  await expect(app.getText('Update 2')).toBeInViewport();
  await expectAccessibleScreen(page, 'thread-long');

  await app.getField('Message').fill('Thank you');
  await app.pressButton('Send');
  await expect(app.getText('Sent · 9:00 AM EST')).toBeInViewport();
});

test('messages stay in reading order after scrolling', async ({ app, page, clinic, account }) => {
  for (let sequence = 10; sequence < 40; sequence += 1) {
    await sendStaffMessage(clinic.staff, account.threadId, `Update ${sequence}`);
  }
  await app.signIn(account, `messages/${account.threadId}`);

  await app.getText('Update 39').hover();
  await scrollToText(app, 'Update 10', -1000);

  const names = await listAccessibleNames(page, 'group');
  expect(names[0]).toContain('Update 10');
  expect(names).toEqual(names.toSorted());
});

test('a practice is chosen and messaged by roles and spoken labels alone', async ({
  app,
  page,
  api,
  clinic,
  account,
}) => {
  const allergyClinic = await createClinic(api, { name: 'Hudson Allergy and Asthma' });
  await linkNewChart(allergyClinic, account);
  await sendStaffMessage(clinic.staff, account.threadId, 'Her school form is ready to pick up.');
  await app.signIn(account);

  await app.pressButton('Messages, 1 unread');
  await app.pressButton('New message');
  await expect(page.getByRole('dialog', { name: 'Which practice is it for?' })).toBeVisible();
  await expectAccessibleScreen(page, 'messages-choose-practice');
  await app.pressButton('Hudson Allergy and Asthma');
  await page.getByRole('textbox', { name: 'Message' }).fill('Is her refill ready?');
  await app.pressButton('Send');
  await expect(page.getByRole('group', { name: 'You: Is her refill ready?, Sent' })).toBeVisible();

  await app.pressButton('Back');
  await expect(app.getButton(/^Hudson Allergy and Asthma, .* Is her refill ready/)).toBeVisible();
  await expect(app.getButton(/^Riverside Family Clinic, 1 unread/)).toBeVisible();
  await expectAccessibleScreen(page, 'messages');
  const { items } = await allergyClinic.staff.get('/staff/threads');
  expect(items.map(({ lastMessage }) => lastMessage.body)).toEqual(['Is her refill ready?']);
});

test('a message refused after a license lapses says why', async ({ app, clinic, account }) => {
  const otherGuardian = await createAccount(clinic, { chartId: account.patientId });
  await sendPatientMessage(otherGuardian, 'I will bring her on Monday.');
  await openLiveThread(app, account);

  await setClinicLicense(clinic, false);
  await app.getField('Message').fill('Is Monday still fine?');
  await app.pressButton('Send');
  await expect(app.getText(/^Not sent\. Not available in the app/)).toBeInViewport();
  await expect(app.getField('Message')).toBeHidden();
  await expectAccessibleScreen(app.page, 'thread-lapsed');
});

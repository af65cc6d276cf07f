import { HOUR_MS, MINUTE_MS } from '@portal/domain';
import { expect } from 'vitest';
import { deleteExpiredRows } from '../../src/jobs/cleanup';
import {
  NEW_PASSWORD,
  receiveCode,
  receiveMails,
  requestEmailChange,
  verifyEmail,
} from '../support/account';
import { sendSignIn } from '../support/auth-requests';
import { createAccount, createEmail, PASSWORD } from '../support/factories';
import { test } from '../support/fixtures';
import { countStatuses, expectProblem, runConcurrently } from '../support/responses';

const sendConfirmation = (account, body) => account.send('POST', '/account/email/confirm', body);

test('a code in lowercase without its dash verifies the address', async ({ api, account }) => {
  const { email } = account;
  expect(await account.get('/account')).toEqual({ email, isEmailVerified: false });
  await account.post('/account/email/send-code');
  const code = (await receiveCode(api, email)).toLowerCase().replace('-', ' ');

  await sendConfirmation(account, { email, code });

  expect(await account.get('/account')).toEqual({ email, isEmailVerified: true });
});

test('a code verifies only the address that received it', async ({ api, account }) => {
  const { code } = await requestEmailChange(api, account, createEmail());

  expectProblem(
    await sendConfirmation(account, { email: account.email, code }),
    422,
    'invalid_email_code',
  );
});

test('a code expires after 10 minutes', async ({ api, account }) => {
  const confirmation = await requestEmailChange(api, account, createEmail());
  api.clock.advanceBy(10 * MINUTE_MS);

  expectProblem(await sendConfirmation(account, confirmation), 422, 'invalid_email_code');
});

test('the cleanup deletes an expired code', async ({ api, account }) => {
  const { email } = await requestEmailChange(api, account, createEmail());
  api.clock.advanceBy(11 * MINUTE_MS);

  await deleteExpiredRows(api.db, api.clock.now());

  expect(await api.queryRows('select from email_codes where email = $1', [email])).toEqual([]);
});

test('a code is sent after a mail outage', async ({ api, account }) => {
  await account.post('/account/email/send-code');
  const failingMailer = { sendMail: () => Promise.reject(new Error('injected failure')) };
  await expect(api.runDueJobs(undefined, failingMailer)).rejects.toThrow('injected failure');

  const code = await receiveCode(api, account.email);

  expect((await sendConfirmation(account, { email: account.email, code })).status).toBe(204);
});

test('a code that is an hour late is not sent', async ({ api, account }) => {
  await account.post('/account/email/send-code');
  api.clock.advanceBy(HOUR_MS);

  expect(await receiveMails(api, account.email)).toEqual([]);
});

test('an account can request 5 codes at a time', async ({ account }) => {
  const responses = await runConcurrently(7, () =>
    account.send('POST', '/account/email/send-code'),
  );

  expect(countStatuses(responses)).toEqual({ 204: 5, 429: 2 });
});

test('an unconfirmed change leaves the address in force', async ({ api, account }) => {
  await requestEmailChange(api, account, createEmail());

  expect((await sendSignIn(api.createClient(), account.email)).status).toBe(200);
});

test('a confirmed change moves sign-in to the new address', async ({ api, account }) => {
  const confirmation = await requestEmailChange(api, account, createEmail());

  await sendConfirmation(account, confirmation);

  expect((await sendSignIn(api.createClient(), confirmation.email)).status).toBe(200);
  expect((await sendSignIn(api.createClient(), account.email)).status).toBe(401);
});

test('a change notifies the former address if it was verified', async ({ api, account }) => {
  await verifyEmail(api, account);

  await sendConfirmation(account, await requestEmailChange(api, account, createEmail()));

  const mails = await receiveMails(api, account.email);
  expect(mails.at(-1).subject).toBe('Your portal e-mail address was changed');
});

test('a change sends nothing to an unverified former address', async ({ api, account }) => {
  await account.post(
    '/account/email/confirm',
    await requestEmailChange(api, account, createEmail()),
  );

  expect(await receiveMails(api, account.email)).toEqual([]);
});

test("only the mailbox's owner learns that an address is taken", async ({
  api,
  clinic,
  account,
}) => {
  const holder = await createAccount(clinic);
  await verifyEmail(api, holder);

  const confirmation = await requestEmailChange(api, account, holder.email);

  expectProblem(await sendConfirmation(account, confirmation), 409, 'email_taken');
});

test('a password change voids a pending change of address', async ({ api, account }) => {
  const confirmation = await requestEmailChange(api, account, createEmail());

  await account.post('/account/password', { currentPassword: PASSWORD, newPassword: NEW_PASSWORD });

  expectProblem(await sendConfirmation(account, confirmation), 422, 'invalid_email_code');
});

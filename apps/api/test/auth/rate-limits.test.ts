import { MINUTE_MS } from '@portal/domain';
import { expect, onTestFinished, vi } from 'vitest';
import { sendSignIn, sendSignUp } from '../support/auth-requests';
import { createAccount, createChart, createEmail, createInviteCode } from '../support/factories';
import { test } from '../support/fixtures';
import { countStatuses, expectProblem, runConcurrently } from '../support/responses';

const WRONG_CODE = 'AAAA-AAAA';

test.beforeEach(async ({ api }) => {
  await api.queryRows('delete from rate_limits');
});

function guessPasswords(client, email, guessCount) {
  return runConcurrently(guessCount, (index) => sendSignIn(client, email, `guess ${index}`));
}

test('failures on two instances count toward one limit', async ({
  api,
  secondInstance,
  account,
}) => {
  await guessPasswords(api.createClient(), account.email, 5);
  await guessPasswords(secondInstance.createClient(), account.email, 5);

  const response = await sendSignIn(api.createClient(), account.email);

  expectProblem(response, 429, 'rate_limited');
  expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
});

test('a burst of guesses gets 10 answers', async ({ api, account }) => {
  const responses = await guessPasswords(api.createClient(), account.email, 16);

  expect(countStatuses(responses)).toEqual({ 401: 10, 429: 6 });
});

test('a limit ends after 15 minutes', async ({ api, account }) => {
  await guessPasswords(api.createClient(), account.email, 10);

  // rate-limiter-flexible reads the system time.
  vi.setSystemTime(Date.now() + 15 * MINUTE_MS);
  onTestFinished(() => vi.useRealTimers());

  expect((await sendSignIn(api.createClient(), account.email)).status).toBe(200);
});

test('guesses from one other address do not lock the owner out', async ({ api, account }) => {
  await guessPasswords(api.createClient({ clientAddress: '192.0.2.1' }), account.email, 30);

  expect((await sendSignIn(api.createClient(), account.email)).status).toBe(200);
});

test('guesses from many addresses get 25 answers for one account', async ({ api, account }) => {
  const responses = await runConcurrently(28, (index) =>
    sendSignIn(api.createClient({ clientAddress: `192.0.2.${index}` }), account.email, 'guess'),
  );

  expect(countStatuses(responses)).toEqual({ 401: 25, 429: 3 });
});

test("an account's wrong invite codes limit only that account", async ({ clinic, account }) => {
  const guessCode = (client) => client.send('POST', '/patients', { inviteCode: WRONG_CODE });

  expect(countStatuses(await runConcurrently(12, () => guessCode(account)))).toEqual({
    422: 10,
    429: 2,
  });
  expectProblem(await guessCode(await createAccount(clinic)), 422, 'invalid_invite_code');
});

test('an address gets 150 answers on invite codes, whatever e-mail it gives', async ({ api }) => {
  const responses = await runConcurrently(155, () => sendSignUp(api.createClient(), WRONG_CODE));

  expect(countStatuses(responses)).toEqual({ 422: 150, 429: 5 });
});

test('60 people on one address can each mistype code and password twice', async ({
  api,
  clinic,
}) => {
  const client = api.createClient({ clientAddress: '192.0.2.200' });

  const responses = await runConcurrently(60, async () => {
    const email = createEmail();
    const inviteCode = await createInviteCode(clinic, (await createChart(clinic)).id);
    return [
      await sendSignUp(client, WRONG_CODE, { email }),
      await sendSignUp(client, WRONG_CODE, { email }),
      await sendSignUp(client, inviteCode, { email }),
      ...(await guessPasswords(client, email, 2)),
      await sendSignIn(client, email),
    ];
  });

  expect(countStatuses(responses.flat())).toEqual({ 422: 120, 201: 60, 401: 120, 200: 60 });
});

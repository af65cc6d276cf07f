import { expect } from 'vitest';
import {
  NEW_PASSWORD,
  receiveMails,
  requestEmailChange,
  requestPasswordReset,
  verifyEmail,
} from '../support/account';
import { sendSignIn, sendSignUp } from '../support/auth-requests';
import {
  createAccount,
  createEmail,
  createInviteCode,
  PASSWORD,
  signInAgain,
} from '../support/factories';
import { test as baseTest } from '../support/fixtures';
import {
  countStatuses,
  expectFieldError,
  expectProblem,
  runConcurrently,
} from '../support/responses';
import { enrollTwoStep } from '../support/two-step';

const test = baseTest.extend({
  reset: async ({ api, account }, provide) => {
    await verifyEmail(api, account);
    await provide(await requestPasswordReset(api, account.email));
  },
});

const sendReset = (api, body) => api.createClient().send('POST', '/auth/password-reset', body);
const sendCodeRequest = (api, email) =>
  api.createClient().send('POST', '/auth/password-reset/send-code', { email });
const sendChange = (account, newPassword) =>
  account.send('POST', '/account/password', { currentPassword: PASSWORD, newPassword });

test('a reset replaces the password', async ({ api, reset }) => {
  await sendReset(api, reset);

  expect((await sendSignIn(api.createClient(), reset.email, NEW_PASSWORD)).status).toBe(200);
  expect((await sendSignIn(api.createClient(), reset.email, PASSWORD)).status).toBe(401);
});

test('a reset ends every session', async ({ api, account, reset }) => {
  await sendReset(api, reset);

  expectProblem(await account.send('GET', '/patients'), 401, 'unauthenticated');
});

test('a reset notifies the owner', async ({ api, reset }) => {
  await sendReset(api, reset);

  const mails = await receiveMails(api, reset.email);
  expect(mails.at(-1).subject).toBe('Your portal password was changed');
});

test('a reset leaves two-step sign-in on', async ({ api, account, reset }) => {
  await enrollTwoStep(api, account);

  await sendReset(api, reset);

  expectProblem(
    await sendSignIn(api.createClient(), reset.email, NEW_PASSWORD),
    401,
    'code_required',
  );
});

test('a reset code works once', async ({ api, reset }) => {
  const responses = await runConcurrently(4, () => sendReset(api, reset));

  expect(countStatuses(responses)).toEqual({ 204: 1, 422: 3 });
});

test('a refused password leaves the reset code usable', async ({ api, reset }) => {
  const refusal = await sendReset(api, { ...reset, newPassword: 'password123' });

  expectFieldError(refusal, 'newPassword', 'common_password');
  expect((await sendReset(api, reset)).status).toBe(204);
});

test('10 wrong reset codes block the right one', async ({ api, reset }) => {
  await runConcurrently(10, () => sendReset(api, { ...reset, code: 'AAAA-AAAA' }));

  expectProblem(await sendReset(api, reset), 429, 'rate_limited');
});

test('a verification code cannot reset the password', async ({ api, account, reset }) => {
  const { code } = await requestEmailChange(api, account, account.email);

  expectProblem(await sendReset(api, { ...reset, code }), 422, 'invalid_email_code');
});

test('a reset code is neither stored nor logged', async ({ api, reset }) => {
  const storedText = JSON.stringify([await api.queryRows('table email_codes'), api.logLines]);

  expect(storedText).toContain(reset.email);
  expect(storedText).not.toMatch(new RegExp(reset.code.replace('-', '-?')));
});

test('an unverified address receives no reset code', async ({ api, account }) => {
  await sendCodeRequest(api, account.email);

  expect(await receiveMails(api, account.email)).toEqual([]);
});

test('verified, unverified and unknown addresses get the same answers', async ({
  api,
  clinic,
  reset,
}) => {
  for (const email of [reset.email, (await createAccount(clinic)).email, createEmail()]) {
    expect(await sendCodeRequest(api, email)).toMatchObject({ status: 204, body: '' });
    expectProblem(
      await sendReset(api, { ...reset, email, code: 'AAAA-AAAA' }),
      422,
      'invalid_email_code',
    );
  }
});

test('requests for an unknown address are limited too', async ({ api }) => {
  const email = createEmail();

  const responses = await runConcurrently(6, () => sendCodeRequest(api, email));

  expect(countStatuses(responses)).toEqual({ 204: 5, 429: 1 });
});

test('a change ends only the other sessions', async ({ api, account }) => {
  const otherDevice = await signInAgain(api, account);

  await sendChange(account, NEW_PASSWORD);

  expect((await account.send('GET', '/patients')).status).toBe(200);
  expect((await otherDevice.send('GET', '/patients')).status).toBe(401);
});

test.for(['Password123!', 'qwertyuiop', '0123456789', 'aaaaaaaaaaaa', 'patientportal'])(
  'a change to %s is refused',
  async (password, { account }) => {
    expectFieldError(await sendChange(account, password), 'newPassword', 'common_password');
  },
);

test('sign-up refuses a common password', async ({ api, clinic, account }) => {
  const inviteCode = await createInviteCode(clinic, account.patientId);

  const response = await sendSignUp(api.createClient(), inviteCode, { password: 'iloveyou123' });

  expectFieldError(response, 'password', 'common_password');
});

test.for(['password', 'new-email/send-code', 'sessions/end', 'delete'])(
  'POST /account/%s needs the current password',
  async (path, { account }) => {
    const body = { currentPassword: 'a guess', newPassword: NEW_PASSWORD, newEmail: createEmail() };

    expectProblem(await account.send('POST', `/account/${path}`, body), 422, 'wrong_password');
  },
);

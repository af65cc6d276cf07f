import { expect } from 'vitest';
import {
  NEW_PASSWORD,
  receiveCode,
  receiveMails,
  requestPasswordReset,
  verifyEmail,
} from '../support/account';
import { sendSignIn } from '../support/auth-requests';
import { createChart, createInviteCode, PASSWORD } from '../support/factories';
import { test as baseTest } from '../support/fixtures';
import { countStatuses, expectProblem, listIds, runConcurrently } from '../support/responses';

/** `account` holds an address unverified. `owner` has that mailbox and an invite to another chart. */
const test = baseTest.extend({
  owner: async ({ api, clinic, account }, provide) => {
    const { id: chartId } = await createChart(clinic, { firstName: 'Noah' });
    const form = { email: account.email, inviteCode: await createInviteCode(clinic, chartId) };
    const client = api.createClient();
    const requestCode = () => client.post('/auth/signup/send-code', form);
    const sendSignUp = (emailCode) =>
      client.send('POST', '/auth/signup', { ...form, password: NEW_PASSWORD, emailCode });
    async function claimEmail() {
      await requestCode();
      expect((await sendSignUp(await receiveCode(api, form.email))).status).toBe(201);
    }
    await provide({ chartId, requestCode, sendSignUp, claimEmail });
  },
});

async function listPatientIds(api, email, password) {
  const { body } = await sendSignIn(api.createClient(), email, password);
  return listIds((await api.createClient({ token: body.access_token }).get('/patients')).items);
}

test("the mailbox's owner gets only the invited chart", async ({ api, account, owner }) => {
  await owner.claimEmail();

  expect(await listPatientIds(api, account.email, NEW_PASSWORD)).toEqual([owner.chartId]);
});

test('the unverified account keeps its session and its sign-in', async ({
  api,
  account,
  owner,
}) => {
  await owner.claimEmail();

  expect((await account.send('GET', '/patients')).status).toBe(200);
  expect(await listPatientIds(api, account.email, PASSWORD)).toEqual([account.patientId]);
});

test('a reset changes only the verified account', async ({ api, account, owner }) => {
  await owner.claimEmail();
  const reset = await requestPasswordReset(api, account.email);
  const newPassword = 'walnut harbor kite';

  await api.createClient().post('/auth/password-reset', { ...reset, newPassword });

  expect(await listPatientIds(api, account.email, newPassword)).toEqual([owner.chartId]);
  expect(await listPatientIds(api, account.email, PASSWORD)).toEqual([account.patientId]);
});

test('a wrong code is refused', async ({ api, owner }) => {
  await owner.requestCode();
  await api.runDueJobs();

  expectProblem(await owner.sendSignUp('AAAA-AAAA'), 422, 'invalid_email_code');
});

test('a verified address is told to sign in', async ({ api, account, owner }) => {
  await verifyEmail(api, account);

  await owner.requestCode();

  const mails = await receiveMails(api, account.email);
  expect(mails.at(-1).subject).toBe('You already have a portal account');
});

test('a verified address cannot get a second account', async ({ api, account, owner }) => {
  await verifyEmail(api, account);

  expectProblem(await owner.sendSignUp(), 409, 'email_taken');
});

test('one invite gets 10 email_taken answers at a time', async ({ owner }) => {
  const responses = await runConcurrently(11, () => owner.sendSignUp());

  expect(countStatuses(responses)).toEqual({ 409: 10, 429: 1 });
});

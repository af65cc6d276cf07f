import { DAY_MS } from '@portal/domain';
import { expect } from 'vitest';
import { receiveMails, verifyEmail } from '../support/account';
import { sendSignIn, sendSignUp } from '../support/auth-requests';
import {
  bookVisit,
  createAccount,
  createInviteCode,
  findGrant,
  PASSWORD,
  sendPatientMessage,
} from '../support/factories';
import { test } from '../support/fixtures';
import { expectProblem } from '../support/responses';

const deleteAccount = (account) => account.post('/account/delete', { currentPassword: PASSWORD });

test('deletion ends all access', async ({ api, clinic, account }) => {
  await deleteAccount(account);

  expectProblem(await account.send('GET', '/patients'), 401, 'unauthenticated');
  expectProblem(await sendSignIn(api.createClient(), account.email), 401, 'invalid_credentials');
  expect(await findGrant(clinic, account)).toBeUndefined();
});

test('another guardian keeps access', async ({ clinic, account }) => {
  const guardian = await createAccount(clinic, { chartId: account.patientId });

  await deleteAccount(account);

  expect((await guardian.get('/patients')).items).toMatchObject([{ id: account.patientId }]);
});

test('the practice keeps its messages and visits', async ({ clinic, account }) => {
  await sendPatientMessage(account, 'Is the rash normal?');
  const visit = await bookVisit(clinic, account.patientId, DAY_MS);

  await deleteAccount(account);

  const messages = await clinic.staff.get(`/staff/threads/${account.threadId}/messages`);
  expect(messages.items).toMatchObject([{ body: 'Is the rash normal?' }]);
  expect((await clinic.staff.get(`/staff/appointments/${visit.id}`)).status).toBe('confirmed');
});

test('the audit trail still names the account', async ({ api, account }) => {
  await deleteAccount(account);

  const events = await api.queryRows(
    'select action from audit_events join accounts on accounts.id = actor_id where email = $1',
    [account.email],
  );
  expect(events.map(({ action }) => action)).toEqual(
    expect.arrayContaining(['grant.create', 'account.delete', 'grant.revoke']),
  );
});

test('the deletion notice is the last mail to the address', async ({ api, account }) => {
  await verifyEmail(api, account);

  await deleteAccount(account);
  await api.createClient().post('/auth/password-reset/send-code', { email: account.email });

  const mails = await receiveMails(api, account.email);
  expect(mails.slice(1)).toMatchObject([{ subject: 'Your portal account was deleted' }]);
});

test('the address is free for a new account', async ({ api, clinic, account }) => {
  await deleteAccount(account);
  const inviteCode = await createInviteCode(clinic, account.patientId);

  await sendSignUp(api.createClient(), inviteCode, { email: account.email });

  const { body } = await sendSignIn(api.createClient(), account.email);
  expect(body.user.id).not.toBe(account.session.user.id);
});

import { MINUTE_MS } from '@portal/domain';
import { expect } from 'vitest';
import { sendSignIn } from '../support/auth-requests';
import { createAccount, createEmail, createStaffMember, PASSWORD } from '../support/factories';
import { test } from '../support/fixtures';
import { expectProblem } from '../support/responses';

test('the e-mail address is accepted as people type it', async ({ api, account }) => {
  const response = await sendSignIn(api.createClient(), ` ${account.email.toUpperCase()} `);

  expect(response.body.user).toEqual(account.session.user);
});

test('a wrong password and an unknown address get the same answer', async ({ api, account }) => {
  const wrongPassword = await sendSignIn(api.createClient(), account.email, 'wrong');
  const unknownAddress = await sendSignIn(api.createClient(), createEmail());

  expectProblem(wrongPassword, 401, 'invalid_credentials');
  expect(unknownAddress.body).toEqual(wrongPassword.body);
});

test('a staff password does not open a patient session', async ({ api, clinic }) => {
  const { email } = await createStaffMember(clinic);

  expectProblem(await sendSignIn(api.createClient(), email), 401, 'invalid_credentials');
});

test('a patient password does not open a staff session', async ({ api, account }) => {
  const credentials = { email: account.email, password: PASSWORD };

  expectProblem(
    await api.createClient().send('POST', '/staff/auth/login', credentials),
    401,
    'invalid_credentials',
  );
});

test('an access token expires after 15 minutes', async ({ api, account }) => {
  api.clock.advanceBy(15 * MINUTE_MS - 1);
  expect((await account.send('GET', '/patients')).status).toBe(200);

  api.clock.advanceBy(1);
  expectProblem(await account.send('GET', '/patients'), 401, 'unauthenticated');
});

test('an access token needs its own signature', async ({ api, clinic, account }) => {
  const [header, claims] = account.token.split('.');
  const otherSignature = (await createAccount(clinic)).token.split('.')[2];
  const unsignedHeader = Buffer.from('{"alg":"none","typ":"JWT"}').toString('base64url');

  for (const token of [
    `${header}.${claims}.${otherSignature}`,
    `${unsignedHeader}.${claims}.`,
    'a.b.c',
  ]) {
    expectProblem(
      await api.createClient({ token }).send('GET', '/patients'),
      401,
      'unauthenticated',
    );
  }
});

import { DAY_MS, formatInviteCode } from '@portal/domain';
import { expect } from 'vitest';
import { sendSignIn, sendSignUp } from '../support/auth-requests';
import { createChart, createEmail, createInviteCode } from '../support/factories';
import { test as baseTest } from '../support/fixtures';
import { countStatuses, expectFieldError, expectProblem } from '../support/responses';

const test = baseTest.extend({
  visitor: ({ api }, provide) => provide(api.createClient()),
  inviteCode: async ({ clinic }, provide) => {
    const chart = await createChart(clinic);
    await provide(await createInviteCode(clinic, chart.id));
  },
});

test('a code links the first patient and practice', async ({
  api,
  clinic,
  visitor,
  inviteCode,
}) => {
  const { body: session } = await sendSignUp(
    visitor,
    ` ${formatInviteCode(inviteCode).toLowerCase()} `,
  );

  const patients = await api.createClient({ token: session.access_token }).get('/patients');
  expect(patients.items).toMatchObject([
    { firstName: 'Maya', relationship: 'child', practiceIds: [clinic.practiceId] },
  ]);
});

test('a code expires after 14 days', async ({ api, visitor, inviteCode }) => {
  api.clock.advanceBy(14 * DAY_MS);
  expectProblem(await sendSignUp(visitor, inviteCode), 422, 'invalid_invite_code');

  api.clock.advanceBy(-1);
  expect((await sendSignUp(visitor, inviteCode)).status).toBe(201);
});

test('a password needs 10 characters', async ({ visitor, inviteCode }) => {
  expectFieldError(
    await sendSignUp(visitor, inviteCode, { password: '🔑'.repeat(9) }),
    'password',
    'too_short',
  );
  expect((await sendSignUp(visitor, inviteCode, { password: '🔑🌲🚲🎻🐙🍋🧭🪁🦉🧵' })).status).toBe(
    201,
  );
});

test('a failed sign-up leaves the code unused', async ({ visitor, inviteCode, account }) => {
  const email = account.email.toUpperCase();

  expectProblem(await sendSignUp(visitor, inviteCode, { email }), 409, 'email_taken');
  expect((await sendSignUp(visitor, inviteCode)).status).toBe(201);
});

test('a retry after a lost response reports the existing account', async ({
  visitor,
  inviteCode,
}) => {
  const email = createEmail();
  await sendSignUp(visitor, inviteCode, { email });

  expectProblem(await sendSignUp(visitor, inviteCode, { email }), 409, 'email_taken');
});

test('concurrent sign-ups with one code create one account', async ({
  api,
  visitor,
  inviteCode,
}) => {
  const emails = Array.from({ length: 5 }, createEmail);

  const responses = await Promise.all(
    emails.map((email) => sendSignUp(visitor, inviteCode, { email })),
  );

  expect(countStatuses(responses)).toEqual({ 201: 1, 422: 4 });
  expect(await api.queryRows('select from accounts where email = any($1)', [emails])).toHaveLength(
    1,
  );
});

test('an accented password works in either Unicode form', async ({ visitor, inviteCode }) => {
  const password = 'crème brûlée 42';
  const { body: session } = await sendSignUp(visitor, inviteCode, { password });

  expect((await sendSignIn(visitor, session.user.email, password.normalize('NFD'))).status).toBe(
    200,
  );
});

test('a password is stored as an argon2id hash', async ({ api, account }) => {
  const [stored] = await api.queryRows('select password_hash from accounts where email = $1', [
    account.email,
  ]);

  expect(stored.password_hash).toMatch(/^\$argon2id\$/);
});

test('codes, refresh tokens and keys are not stored', async ({
  api,
  clinic,
  account,
  inviteCode,
}) => {
  const rows = await api.queryRows(`
    select invites::text from invites
    union all select refresh_tokens::text from refresh_tokens
    union all select practice_keys::text from practice_keys`);

  for (const secret of [inviteCode, account.session.refresh_token, clinic.staff.token]) {
    expect(JSON.stringify(rows)).not.toContain(secret);
  }
});

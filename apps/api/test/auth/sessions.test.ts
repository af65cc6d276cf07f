import { DAY_MS, HOUR_MS } from '@portal/domain';
import { describe, expect } from 'vitest';
import { sendRefreshToken } from '../support/auth-requests';
import { createStaffMember, PASSWORD, signInAgain } from '../support/factories';
import { test } from '../support/fixtures';
import { countStatuses, expectProblem, runConcurrently } from '../support/responses';

const sendRefresh = (api, session) => sendRefreshToken(api, '/auth/refresh', session);
const sendStaffRefresh = (api, session) => sendRefreshToken(api, '/staff/auth/refresh', session);

function refreshSession(api, { refresh_token }) {
  return api.createClient().post('/auth/refresh', { refresh_token });
}

async function getAccessStatus(api, session) {
  const response = await api.createClient({ token: session.access_token }).send('GET', '/patients');
  return response.status;
}

test('a refresh replaces both tokens', async ({ api, account }) => {
  api.clock.advanceBy(HOUR_MS);

  const refreshed = await refreshSession(api, account.session);

  expect(refreshed.refresh_token).not.toBe(account.session.refresh_token);
  expect(await getAccessStatus(api, refreshed)).toBe(200);
});

test('a lost response signs nobody out', async ({ api, account }) => {
  await refreshSession(api, account.session);
  api.clock.advanceBy(7 * DAY_MS);

  const retried = await refreshSession(api, account.session);

  expect(await getAccessStatus(api, await refreshSession(api, retried))).toBe(200);
});

test('concurrent refreshes with one token all succeed', async ({ api, account }) => {
  const responses = await runConcurrently(5, () => sendRefresh(api, account.session));

  expect(countStatuses(responses)).toEqual({ 200: 5 });
});

test('reuse after the successor was used ends the session', async ({ api, account }) => {
  const successor = await refreshSession(api, account.session);
  const latest = await refreshSession(api, successor);

  expectProblem(await sendRefresh(api, account.session), 401, 'unauthenticated');

  expect(await getAccessStatus(api, latest)).toBe(401);
  expectProblem(await sendRefresh(api, latest), 401, 'unauthenticated');
});

test('two successors of one token cannot both be used', async ({ api, account }) => {
  const successors = await runConcurrently(2, () => refreshSession(api, account.session));

  const responses = await Promise.all(successors.map((session) => sendRefresh(api, session)));

  expect(countStatuses(responses)).toEqual({ 200: 1, 401: 1 });
  expect(await getAccessStatus(api, account.session)).toBe(401);
});

test('a patient session ends after 30 days without a refresh', async ({ api, account }) => {
  api.clock.advanceBy(30 * DAY_MS);

  expectProblem(await sendRefresh(api, account.session), 401, 'unauthenticated');
});

test('a patient session in regular use ends after 180 days', async ({ api, account }) => {
  let { session } = account;
  for (let month = 0; month < 6; month += 1) {
    api.clock.advanceBy(29 * DAY_MS);
    session = await refreshSession(api, session);
  }
  api.clock.advanceBy(6 * DAY_MS);

  expectProblem(await sendRefresh(api, session), 401, 'unauthenticated');
});

test('a staff session ends after 12 hours', async ({ api, clinic }) => {
  const { session } = await createStaffMember(clinic);
  api.clock.advanceBy(12 * HOUR_MS - 1);
  const refreshed = await sendStaffRefresh(api, session);
  expect(refreshed.status).toBe(200);

  api.clock.advanceBy(1);
  expectProblem(await sendStaffRefresh(api, refreshed.body), 401, 'unauthenticated');
});

test('staff and patient refresh tokens never cross', async ({ api, clinic, account }) => {
  const member = await createStaffMember(clinic);

  expectProblem(await sendRefresh(api, member.session), 401, 'unauthenticated');
  expectProblem(await sendStaffRefresh(api, account.session), 401, 'unauthenticated');
});

test('sign-out ends both tokens at once, on every instance', async ({
  api,
  secondInstance,
  account,
}) => {
  await sendRefreshToken(secondInstance, '/auth/logout', account.session);

  expect(await getAccessStatus(api, account.session)).toBe(401);
  expectProblem(await account.send('GET', '/providers'), 401, 'unauthenticated');
  expectProblem(await sendRefresh(api, account.session), 401, 'unauthenticated');
});

test("sign-out leaves the account's other devices signed in", async ({ api, account }) => {
  const secondPhone = await signInAgain(api, account);

  await sendRefreshToken(api, '/auth/logout', account.session);

  expect(await getAccessStatus(api, secondPhone.session)).toBe(200);
});

test('staff sign-out ends the access token at once', async ({ api, clinic }) => {
  const member = await createStaffMember(clinic);

  await sendRefreshToken(api, '/staff/auth/logout', member.session);

  expectProblem(await member.send('GET', '/staff/patients'), 401, 'unauthenticated');
});

function sendRevocation(api, revocation_token) {
  return api.createClient().post('/auth/revoke', { revocation_token });
}

test('a revocation token ends its session, also after a refresh', async ({ api, account }) => {
  const refreshed = await refreshSession(api, account.session);

  await sendRevocation(api, account.session.revocation_token);

  expect(await getAccessStatus(api, refreshed)).toBe(401);
  expectProblem(await sendRefresh(api, refreshed), 401, 'unauthenticated');
});

test('a revocation token grants no access', async ({ api, account }) => {
  const token = account.session.revocation_token;

  expect(await getAccessStatus(api, { access_token: token })).toBe(401);
  expectProblem(await sendRefresh(api, { refresh_token: token }), 401, 'unauthenticated');
});

test('a revocation token with a wrong signature ends nothing', async ({ api, account }) => {
  const [sessionId, signature] = account.session.revocation_token.split('.');

  await sendRevocation(api, `${sessionId}.${'A'.repeat(signature.length)}`);

  expect(await getAccessStatus(api, account.session)).toBe(200);
});

describe('a browser session', () => {
  function signInFromBrowser(api, { email }, pathPrefix = '') {
    const headers = { 'user-agent': 'Mozilla/5.0 (X11; Linux x86_64; rv:140.0) Firefox/140.0' };
    return api
      .createClient()
      .post(`${pathPrefix}/auth/login`, { email, password: PASSWORD }, headers);
  }

  test('of a patient ends after an hour without a refresh', async ({ api, account }) => {
    const session = await signInFromBrowser(api, account);
    api.clock.advanceBy(HOUR_MS);

    expectProblem(await sendRefresh(api, session), 401, 'unauthenticated');
  });

  test('of a staff member ends after an hour without a refresh', async ({ api, clinic }) => {
    const session = await signInFromBrowser(api, await createStaffMember(clinic), '/staff');
    api.clock.advanceBy(HOUR_MS);

    expectProblem(await sendStaffRefresh(api, session), 401, 'unauthenticated');
  });

  test('in regular use ends after 12 hours', async ({ api, account }) => {
    let session = await signInFromBrowser(api, account);
    for (let hour = 0; hour < 12; hour += 1) {
      api.clock.advanceBy(HOUR_MS - 1);
      session = await refreshSession(api, session);
    }
    api.clock.advanceBy(12);

    expectProblem(await sendRefresh(api, session), 401, 'unauthenticated');
  });
});

describe('the audit trail', () => {
  async function listAccountActions(api, { session }) {
    const rows = await api.queryRows('select action from audit_events where subject_id = $1', [
      session.user.id,
    ]);
    return rows.map(({ action }) => action);
  }

  test('records a repeated sign-out once', async ({ api, account }) => {
    await runConcurrently(2, () => sendRefreshToken(api, '/auth/logout', account.session));

    expect(await listAccountActions(api, account)).toEqual(['account.signOut']);
  });

  test('records the reuse of a refresh token', async ({ api, account }) => {
    await refreshSession(api, await refreshSession(api, account.session));

    await sendRefresh(api, account.session);

    expect(await listAccountActions(api, account)).toEqual(['account.tokenReused']);
  });

  test('does not record an expired refresh token as reuse', async ({ api, account }) => {
    api.clock.advanceBy(30 * DAY_MS);

    await sendRefresh(api, account.session);

    expect(await listAccountActions(api, account)).toEqual([]);
  });
});

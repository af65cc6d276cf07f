import { DAY_MS, MINUTE_MS } from '@portal/domain';
import { expect } from 'vitest';
import { sendRefreshToken } from '../support/auth-requests';
import { PASSWORD, signInAgain } from '../support/factories';
import { test } from '../support/fixtures';
import { openThreadSocket } from '../support/test-socket';

const listDevices = async (account) => (await account.get('/account/sessions')).items;
const findOwnDevice = async (account) =>
  (await listDevices(account)).find((device) => device.isCurrent);
const endSessions = (account, sessionId) =>
  account.post('/account/sessions/end', { currentPassword: PASSWORD, sessionId });

test.for([
  [
    'Chrome on Windows',
    'Mozilla/5.0 (Windows NT 10.0; Win64; x64) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/140.0.0.0 Safari/537.36',
  ],
  ['iPhone or iPad app', 'PatientPortal/1 CFNetwork/1568.100.1 Darwin/24.0.0'],
  ['Android app', 'okhttp/4.12.0'],
  [null, 'Your own phone/1.0 (trusted)'],
])('a device is named %s', async ([name, userAgent], { api, account }) => {
  const credentials = { email: account.email, password: PASSWORD };
  const session = await api
    .createClient()
    .post('/auth/login', credentials, { 'user-agent': userAgent });

  expect(await findOwnDevice(api.createClient({ token: session.access_token }))).toMatchObject({
    name,
  });
});

test('a token refresh counts as use', async ({ api, account }) => {
  const signedInAt = api.clock.getInstant();
  api.clock.advanceBy(5 * MINUTE_MS);

  await sendRefreshToken(api, '/auth/refresh', account.session);

  expect(await listDevices(account)).toMatchObject([
    { signedInAt, lastUsedAt: api.clock.getInstant() },
  ]);
});

test('an expired session is not listed', async ({ api, account }) => {
  api.clock.advanceBy(31 * DAY_MS);

  expect(await listDevices(await signInAgain(api, account))).toMatchObject([{ isCurrent: true }]);
});

test('signing out one device leaves the others', async ({ api, account }) => {
  const lostPhone = await signInAgain(api, account);
  const tablet = await signInAgain(api, account);

  await endSessions(account, (await findOwnDevice(lostPhone)).id);

  expect((await lostPhone.send('GET', '/patients')).status).toBe(401);
  expect((await tablet.send('GET', '/patients')).status).toBe(200);
});

test('signing out all others leaves this device', async ({ api, account }) => {
  await signInAgain(api, account);
  await signInAgain(api, account);

  await endSessions(account);

  expect(await listDevices(account)).toMatchObject([{ isCurrent: true }]);
});

test("a remote sign-out closes the device's socket", async ({ api, account }) => {
  const socket = await openThreadSocket(api, await signInAgain(api, account));

  await endSessions(account);

  expect(await socket.waitForClose()).toBe(4401);
});

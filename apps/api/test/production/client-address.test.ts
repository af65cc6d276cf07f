import { expect, onTestFinished } from 'vitest';
import { createServer } from '../../src/create-server';
import { normalizeClientAddress } from '../../src/http/client-address';
import { createEmail } from '../support/factories';
import { test } from '../support/fixtures';
import { countStatuses, runConcurrently } from '../support/responses';
import { TEST_APP_SECRET } from '../support/test-api';
import { createTestClient } from '../support/test-client';

const PROXY_ADDRESS = '192.0.2.1';
const ONE_CLIENT_STATUSES = { 401: 10, 429: 1 };

/** Sends one more wrong password than a client may. The requests are injected: none uses a socket. */
async function guessPasswords(api, trustedProxies, getForwardedFor) {
  const options = { ...api, appSecret: TEST_APP_SECRET, allowedOrigins: [], trustedProxies };
  const server = await createServer(options);
  onTestFinished(() => server.close());
  const client = createTestClient(server, { clientAddress: PROXY_ADDRESS });
  const body = { email: createEmail(), password: 'a wrong password' };
  const responses = await runConcurrently(11, (index) =>
    client.send('POST', '/auth/login', body, { 'x-forwarded-for': getForwardedFor(index) }),
  );
  return countStatuses(responses);
}

test('a trusted proxy distinguishes its clients', async ({ api }) => {
  const statuses = await guessPasswords(api, [PROXY_ADDRESS], (index) => `198.51.100.${index}`);

  expect(statuses).toEqual({ 401: 11 });
});

test.for([[[]], [['192.0.2.2']]])(
  'X-Forwarded-For is ignored from a peer outside %j',
  async ([trustedProxies], { api }) => {
    const statuses = await guessPasswords(api, trustedProxies, (index) => `198.51.100.${index}`);

    expect(statuses).toEqual(ONE_CLIENT_STATUSES);
  },
);

test('an address that the client prepends is ignored', async ({ api }) => {
  const getForwardedFor = (index) => `198.51.100.${index}, 203.0.113.7`;

  expect(await guessPasswords(api, [PROXY_ADDRESS], getForwardedFor)).toEqual(ONE_CLIENT_STATUSES);
});

test('the addresses of one IPv6 prefix share a limit', async ({ api }) => {
  const statuses = await guessPasswords(api, [PROXY_ADDRESS], (index) => `2001:db8:0:${index}::1`);

  expect(statuses).toEqual(ONE_CLIENT_STATUSES);
});

test.for([
  ['::ffff:192.0.2.9', '192.0.2.9'],
  ['2001:DB8:0:1ff:0:0:0:1', '2001:db8:0:100::/56'],
  ['fe80::1%eth0', 'fe80::/56'],
  ['192.0.2.9:51234', 'unknown'],
  [undefined, 'unknown'],
])('%s counts as %s', ([address, expected]) => {
  expect(normalizeClientAddress(address)).toBe(expected);
});

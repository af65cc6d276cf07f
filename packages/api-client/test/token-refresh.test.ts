import { SessionSchema } from '@portal/domain';
import { describe, expect, test, vi } from 'vitest';
import {
  assertSuccess,
  createApiClient,
  createTokenSource,
  isTransientError,
  readResponse,
} from '../src';
import { sendJson, sendProblem, startStubServer } from './support/stub-server';

const user = { id: 'acc_1', email: 'elena@example.com' };
const EXPIRED_SESSION = {
  access_token: 'access-1',
  refresh_token: 'refresh-1',
  revocation_token: 'revocation-1',
  user,
};
const RENEWED_SESSION = {
  ...EXPIRED_SESSION,
  access_token: 'access-2',
  refresh_token: 'refresh-2',
};

/** The stub API refuses the client's first access token, and echoes the body for its second. */
async function createExpiredClient() {
  const answerRefresh = vi.fn((response) => sendJson(response, RENEWED_SESSION));
  const baseUrl = await startStubServer((response, { url, headers, body }) => {
    if (url === '/auth/refresh') answerRefresh(response);
    else if (headers.authorization === 'Bearer access-2') sendJson(response, { echo: body });
    else sendProblem(response, 401, 'unauthenticated');
  });
  const publicClient = createApiClient({ baseUrl });
  const callbacks = { saveSession: vi.fn(), onSessionExpired: vi.fn() };
  const tokenSource = createTokenSource({
    ...callbacks,
    session: EXPIRED_SESSION,
    refreshSession: (refresh_token) =>
      readResponse(SessionSchema, publicClient.POST('/auth/refresh', { body: { refresh_token } })),
  });
  const client = createApiClient({ baseUrl, tokenSource });
  const sendRequest = (body = {}) => assertSuccess(client.POST('/patients', { body }));
  return { ...callbacks, answerRefresh, tokenSource, sendRequest };
}

test('a request is repeated with its body after a refresh', async () => {
  const { sendRequest } = await createExpiredClient();

  expect(await sendRequest({ inviteCode: 'K7QM' })).toEqual({ echo: '{"inviteCode":"K7QM"}' });
});

test('parallel 401s share one refresh', async () => {
  const { sendRequest, answerRefresh, saveSession } = await createExpiredClient();

  await Promise.all([sendRequest(), sendRequest(), sendRequest()]);

  expect(answerRefresh).toHaveBeenCalledOnce();
  expect(saveSession).toHaveBeenCalledExactlyOnceWith(RENEWED_SESSION);
});

test('a 401 that arrives after the refresh uses its token', async () => {
  const { tokenSource, answerRefresh } = await createExpiredClient();
  await tokenSource.renewAccessToken('access-1');

  expect(await tokenSource.renewAccessToken('access-1')).toBe('access-2');
  expect(answerRefresh).toHaveBeenCalledOnce();
});

test('the next expiry starts another refresh', async () => {
  const { tokenSource, answerRefresh } = await createExpiredClient();

  await tokenSource.renewAccessToken('access-1');
  await tokenSource.renewAccessToken('access-2');

  expect(answerRefresh).toHaveBeenCalledTimes(2);
});

test('a session that could not be stored is not used', async () => {
  const { sendRequest, saveSession, tokenSource } = await createExpiredClient();
  saveSession.mockRejectedValueOnce(new Error('The keychain is locked'));

  await expect(sendRequest()).rejects.toSatisfy(isTransientError);
  expect(tokenSource.getAccessToken()).toBe('access-1');
});

test("the API's 401 on refresh ends the session once", async () => {
  const { sendRequest, answerRefresh, onSessionExpired } = await createExpiredClient();
  answerRefresh.mockImplementation((response) => sendProblem(response, 401, 'unauthenticated'));

  await expect(sendRequest()).rejects.toThrow('401 unauthenticated');
  await expect(sendRequest()).rejects.toThrow('401 unauthenticated');

  expect(onSessionExpired).toHaveBeenCalledOnce();
});

describe('the session survives a refresh that meets', () => {
  test.for([
    ['a network error', (response) => response.destroy()],
    ['a 429', (response) => sendProblem(response, 429, 'rate_limited')],
    ['a 500', (response) => sendProblem(response, 500, 'internal_error')],
    ["a proxy's 502", (response) => response.writeHead(502).end('Bad Gateway')],
    ["a proxy's 401", (response) => response.writeHead(401).end('Sign in to this network')],
  ])('%s', async ([, sendFailure]) => {
    const { sendRequest, answerRefresh, onSessionExpired } = await createExpiredClient();
    answerRefresh.mockImplementationOnce(sendFailure);

    await expect(sendRequest()).rejects.toSatisfy(isTransientError);

    await expect(sendRequest()).resolves.toEqual({ echo: '{}' });
    expect(onSessionExpired).not.toHaveBeenCalled();
  });
});

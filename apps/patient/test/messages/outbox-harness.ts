import { jest } from '@jest/globals';
import { createTokenSource, ProblemError } from '@portal/api-client';
import { openAccount } from '../../src/session/account';
import { buildSession, EMAIL } from '../support/auth-stand-in';
import { buildProblem, createProblemResponse } from '../support/mock-api';
import { createTestServices } from '../support/test-services';
import { buildMessage, OWN_SENDER } from './sample-messages';

export const LATENCY_MS = 100;

const waitForLatency = () => new Promise((resolve) => setTimeout(resolve, LATENCY_MS));

/** Replaces `fetch` with the send route. Each request consumes the first of `faults`. */
function installFakeServer() {
  const server = {
    messages: [],
    faults: [],
    requestTimes: [],
    tokenVersion: 1,
    isSessionExpired: false,
    listBodies: () => server.messages.map(({ body }) => body),
  };

  function storeMessage(threadId, { id, body }) {
    const stored = server.messages.find((message) => message.id === id);
    if (stored) return stored;
    const message = buildMessage(server.messages.length + 1, { ...OWN_SENDER, id, threadId, body });
    server.messages.push(message);
    return message;
  }

  async function handleRequest(request, fault) {
    if (fault === 'lostRequest') return undefined;
    if (request.headers.get('authorization') !== `Bearer access-${server.tokenVersion}`) {
      return createProblemResponse('unauthenticated');
    }
    if (fault && fault !== 'lostReply') return createProblemResponse(fault);
    const message = storeMessage(request.url.split('/').at(-2), await request.json());
    return fault === 'lostReply' ? undefined : Response.json(message);
  }

  jest.spyOn(globalThis, 'fetch').mockImplementation(async (request) => {
    server.requestTimes.push(Date.now());
    const response = await handleRequest(request, server.faults.shift());
    await waitForLatency();
    if (!response) throw new TypeError('Network request failed');
    return response;
  });
  return server;
}

/** A device with the real account wiring, API client and encrypted storage. Needs fake timers. */
export async function startOutboxHarness() {
  const server = installFakeServer();
  const services = createTestServices();
  const { setItem } = services.keyValueStore;

  function signIn() {
    server.isSessionExpired = false;
    const session = buildSession(EMAIL, server.tokenVersion);
    const tokenSource = createTokenSource({
      session,
      async refreshSession() {
        if (server.isSessionExpired) throw new ProblemError(buildProblem('unauthenticated'));
        return buildSession(EMAIL, server.tokenVersion);
      },
      saveSession: async () => undefined,
      onSessionExpired: () => undefined,
    });
    return openAccount(services, session, tokenSource);
  }

  let account = await signIn();
  const device = {
    services,
    get outbox() {
      return account.outbox;
    },
    setOnline: services.networkMonitor.setOnline,
    setStorageFull(isFull) {
      services.keyValueStore.setItem = isFull ? () => Promise.reject(new Error('ENOSPC')) : setItem;
    },
    async restartApp(downtimeMs = 0) {
      await account.close();
      jest.setSystemTime(Date.now() + downtimeMs);
      account = await signIn();
    },
  };
  return { server, device };
}

import { mockRoute } from '../support/mock-api';
import { buildPage } from '../support/sample-data';
import { buildMessage, OWN_SENDER, THREAD } from './sample-messages';

export const PAGE_SIZE = 3;

/** Replaces the global WebSocket. Returns the list to which new sockets are added. */
export function installFakeWebSocket() {
  const sockets = [];
  globalThis.WebSocket = class {
    isClosed = false;
    constructor() {
      sockets.push(this);
    }
    close() {
      this.isClosed = true;
    }
  };
  return sockets;
}

/** Serves one thread and its socket for the current test. `messages` is oldest first. */
export function mockThread(messages = [], overrides = {}) {
  const thread = { ...THREAD, ...overrides };
  const sockets = installFakeWebSocket();

  function addMessage(fields) {
    messages.push(buildMessage(messages.length + 1, fields));
    return messages.at(-1);
  }

  function readPage(cursor = messages.length) {
    const endIndex = Number(cursor);
    const startIndex = Math.max(endIndex - PAGE_SIZE, 0);
    const items = messages.slice(startIndex, endIndex).reverse();
    return buildPage(items, startIndex > 0 ? String(startIndex) : null);
  }

  mockRoute('get', '/threads', buildPage([thread]));
  mockRoute('get', '/threads/:id', thread);
  return {
    messages,
    sockets,
    addMessage,
    readPage,
    sendHint: () => sockets.at(-1).onmessage({ data: '{"event":"message","id":"msg"}' }),
    pageRequests: mockRoute('get', '/threads/:id/messages', ({ query }) => readPage(query.cursor)),
    sendRequests: mockRoute('post', '/threads/:id/messages', ({ body }) =>
      addMessage({ ...OWN_SENDER, ...body }),
    ),
    readRequests: mockRoute('post', '/threads/:id/read', new Response(null, { status: 204 })),
  };
}

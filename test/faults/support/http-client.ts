import { createTestClient } from '../../../apps/api/test/support/test-client';

/** A test client that sends its requests over the network instead of injecting them. */
export function createHttpClient(origin, caller) {
  async function sendRequest({ method, url, payload, headers }) {
    const isJson = payload?.constructor === Object;
    const response = await fetch(origin + url, {
      method,
      headers: { ...(isJson && { 'content-type': 'application/json' }), ...headers },
      body: isJson ? JSON.stringify(payload) : payload,
    });
    const body = await response.text();
    return {
      statusCode: response.status,
      headers: Object.fromEntries(response.headers),
      body,
      json: () => JSON.parse(body),
    };
  }
  return createTestClient({ inject: sendRequest }, caller);
}

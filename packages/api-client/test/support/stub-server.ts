import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

export function createProblem(status, code) {
  return { type: 'about:blank', title: 'Error', status, code, detail: 'Refused.' };
}

export function sendJson(response, body, status = 200) {
  response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
}

export function sendProblem(response, status, code) {
  sendJson(response, createProblem(status, code), status);
}

/** Serves `handleRequest` on a free port until the test ends, and returns the base URL. */
export async function startStubServer(handleRequest) {
  const server = createServer(async (request, response) => {
    const { url, headers } = request;
    handleRequest(response, { url, headers, body: await text(request) });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.close();
    server.closeAllConnections();
  });
  return `http://127.0.0.1:${server.address().port}`;
}

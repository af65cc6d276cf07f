import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { expect } from 'vitest';
import { test } from '../support/fixtures';
import { expectFieldError, expectProblem } from '../support/responses';

/** Writes to the TCP socket, because HTTP clients refuse to send an invalid header. */
async function sendRawHeader(api, headerLine) {
  const { hostname, port } = new URL(api.url);
  const socket = connect(Number(port), hostname);
  socket.write(`GET /health HTTP/1.1\r\nHost: ${hostname}\r\n${headerLine}\r\n\r\n`);
  const [head, body] = (await text(socket)).split('\r\n\r\n');
  return { status: Number(head.split(' ')[1]), body: JSON.parse(body) };
}

/** `depth` includes the enclosing object. */
function sendNestedInviteCode(account, depth) {
  const body = `{"inviteCode":${'['.repeat(depth - 1)}${']'.repeat(depth - 1)}}`;
  return account.send('POST', '/patients', body, { 'content-type': 'application/json' });
}

test('a problem lists every invalid field and repeats no input', async ({ api }) => {
  const response = await api
    .createClient()
    .send('POST', '/auth/signup', { email: 'elena', password: 'secret' });

  expect(response.headers['content-type']).toContain('application/problem+json');
  expect(response.body.errors).toMatchObject([
    { field: 'email', code: 'invalid_email' },
    { field: 'password', code: 'too_short', limit: 10 },
    { field: 'inviteCode', code: 'required' },
  ]);
  expect(JSON.stringify(response.body)).not.toMatch(/elena|secret/);
});

test.for([
  ['a NUL character', 'Idempotency-Key: a\0b', /a header/],
  ['17,000 characters', `Idempotency-Key: ${'x'.repeat(17_000)}`, /at most 16384 bytes/],
])('a header with %s is answered with a problem', async ([, headerLine, detail], { api }) => {
  const response = await sendRawHeader(api, headerLine);

  expectProblem(response, 400, 'malformed_request');
  expect(response.body.detail).toMatch(detail);
});

test('an invalid percent-encoding is a 400', async ({ account }) => {
  expectProblem(await account.send('GET', '/appointments/%E0%A4%A'), 400, 'malformed_request');
});

test('a repeated query parameter is named', async ({ account }) => {
  expectFieldError(await account.send('GET', '/providers?q=a&q=b'), 'q', 'invalid_value');
});

test('a cursor with an impossible date is named', async ({ clinic }) => {
  const cursor = Buffer.from('["2027-02-31T09:00:00Z","id"]').toString('base64url');
  const response = await clinic.staff.send('GET', `/staff/appointments?cursor=${cursor}`);

  expectFieldError(response, 'cursor', 'invalid_value');
});

test('an invalid value at the nesting limit is named', async ({ account }) => {
  expectFieldError(await sendNestedInviteCode(account, 32), 'inviteCode', 'invalid_value');
});

test.for([33, 30_000])('a body of %i nested levels is refused', async (depth, { account }) => {
  const response = await sendNestedInviteCode(account, depth);

  expectProblem(response, 400, 'malformed_request');
  expect(response.body.detail).toBe('body must nest at most 32 levels.');
});

test('a body may start with a byte order mark', async ({ clinic }) => {
  const body = '\uFEFF{"name":"Dr. José Núñez","specialty":"Cardiology"}';
  const provider = await clinic.staff.post('/staff/providers', body, {
    'content-type': 'application/json; charset=utf-8',
  });

  expect(provider.name).toBe('Dr. José Núñez');
});

test('an unknown route is a 404 problem', async ({ api }) => {
  expectProblem(await api.createClient().send('GET', '/unknown'), 404, 'not_found');
});

test('responses must not be cached', async ({ account }) => {
  const { headers } = await account.send('GET', '/patients');

  expect(headers['cache-control']).toBe('no-store');
});

test("the Date header carries the server's clock", async ({ api }) => {
  const { headers } = await api.createClient().send('GET', '/health');

  expect(new Date(headers.date)).toEqual(api.clock.now());
});

test('the OpenAPI document and its reference page are public', async ({ api }) => {
  const client = api.createClient();

  expect(await client.get('/openapi.json')).toMatchObject({ openapi: '3.1.0' });
  expect(await client.get('/docs')).toContain('<title>API reference</title>');
});

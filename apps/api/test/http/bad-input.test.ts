import { describe, expect } from 'vitest';
import { ACCESS_CASES } from '../access/access-cases';
import { getRightfulCaller, test } from '../access/victim';
import { OPERATIONS, sendOperation } from '../support/operations';
import { expectProblem } from '../support/responses';
import { listMutations, replaceValue } from './field-mutations';

const MALFORMED_BODIES = {
  'truncated JSON': '{"note": "Hel',
  'an array': '[]',
  'a string': '"Hello"',
  'Latin-1 text': Buffer.from('{"note": "José"}', 'latin1'),
  'a __proto__ key': '{"__proto__": {"role": "manager"}}',
};

const LONG_TEXT_OPERATIONS = ['POST /staff/broadcasts', 'POST /staff/documents'];

async function sendRawBody(victim, operation, body, contentType = 'application/json') {
  const request = await ACCESS_CASES[operation.name].buildRequest(victim);
  const headers = { 'content-type': contentType };
  return sendOperation(getRightfulCaller(victim, operation), operation, {
    ...request,
    body,
    headers,
  });
}

describe('an invalid field is named by', () => {
  for (const operation of OPERATIONS.filter((candidate) => listMutations(candidate).length > 0)) {
    test(operation.name, async ({ victim }) => {
      const caller = getRightfulCaller(victim, operation);
      const validRequest = await ACCESS_CASES[operation.name].buildRequest(victim);

      for (const { path, field, description, value } of listMutations(operation)) {
        const request = replaceValue(validRequest, path, value);
        const { status, body } = await sendOperation(caller, operation, request);

        const fields = body.errors?.map((error) => error.field);
        expect
          .soft({ status, fields }, `${field} with ${description}`)
          .toEqual({ status: 400, fields: expect.arrayContaining([field]) });
      }
    });
  }
});

for (const operation of OPERATIONS.filter(({ bodySchema }) => bodySchema)) {
  describe(`the body of ${operation.name}`, () => {
    test.for(Object.entries(MALFORMED_BODIES))('cannot be %s', async ([, body], { victim }) => {
      const response = await sendRawBody(victim, operation, body);

      expectProblem(response, 400, 'malformed_request');
      expect(response.body.detail).toMatch(/^body must/);
    });

    test('cannot exceed its size limit', async ({ victim }) => {
      const maxBytes = LONG_TEXT_OPERATIONS.includes(operation.name) ? 262_144 : 65_536;
      const body = JSON.stringify({ note: 'x'.repeat(maxBytes) });
      const response = await sendRawBody(victim, operation, body);

      expectProblem(response, 413, 'body_too_large');
      expect(response.body.detail).toBe(`body must be at most ${maxBytes} bytes.`);
    });

    test('cannot have another media type', async ({ victim }) => {
      const response = await sendRawBody(victim, operation, '{}', 'text/plain');

      expectProblem(response, 415, 'unsupported_media_type');
    });
  });
}

describe('an empty JSON body means {} to', () => {
  for (const operation of OPERATIONS.filter(({ method }) => method !== 'GET')) {
    test(operation.name, async ({ victim }) => {
      const response = await sendRawBody(victim, operation, '');

      if (operation.isBodyRequired) expectProblem(response, 400, 'invalid_input');
      else expect(response.status).toBe(operation.successStatus);
    });
  }
});

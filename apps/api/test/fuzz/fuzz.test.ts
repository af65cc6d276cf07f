import { inspect } from 'node:util';
import fc from 'fast-check';
import { describe, expect } from 'vitest';
import { test as baseTest } from '../support/fixtures';
import { OPERATIONS, sendOperation } from '../support/operations';
import { countStatuses } from '../support/responses';
import { createRequestSource } from './request-source';
import { applyVariant, createVariantArbitrary } from './request-variants';
import { createResponseValidator } from './response-validator';

const MIN_REQUEST_COUNT = Number(process.env.FUZZ_REQUEST_COUNT ?? 3000);
const SEED = Number(process.env.FUZZ_SEED ?? 1);
/** The number of requests to each operation in one pass. */
const BATCH_SIZE = 25;
const PASS_COUNT = Math.ceil(MIN_REQUEST_COUNT / (BATCH_SIZE * OPERATIONS.length));
/** Each valid request can cost several others to build, so a batch renews it only this often. */
const RENEWAL_INTERVAL = 10;

const findViolation = createResponseValidator();

const test = baseTest.extend({
  source: [
    async ({ sharedApi }, provide) => provide(await createRequestSource(sharedApi)),
    { scope: 'file' },
  ],
  results: [({}, provide) => provide([]), { scope: 'file' }],
});

async function sendBatch(source, operation, seed) {
  let validRequest = await source.buildValidRequest(operation);
  let hasWritten = false;
  const arbitrary = createVariantArbitrary(operation, source.listKnownIds());
  const variants = fc.sample(arbitrary, { seed, numRuns: BATCH_SIZE });
  const exchanges = [];
  for (const [index, variant] of variants.entries()) {
    if (hasWritten && index % RENEWAL_INTERVAL === 0) {
      validRequest = await source.buildValidRequest(operation);
      hasWritten = false;
    }
    const request = applyVariant(validRequest, variant);
    const caller = source.getCaller(operation, variant.callerName);
    const response = await sendOperation(caller, operation, request);
    hasWritten ||= operation.method !== 'GET' && response.status < 300;
    exchanges.push({ request, response });
  }
  return exchanges;
}

describe.for([...Array(PASS_COUNT).keys()])(
  'in pass %i, every response is documented for',
  (passIndex) => {
    for (const [operationIndex, operation] of OPERATIONS.entries()) {
      test(operation.name, async ({ source, results }) => {
        if (operationIndex === 0) await source.replaceVictim();
        const seed = (SEED * PASS_COUNT + passIndex) * OPERATIONS.length + operationIndex;

        for (const { request, response } of await sendBatch(source, operation, seed)) {
          results.push({ name: operation.name, status: response.status });
          const description = inspect(request, { maxStringLength: 500, breakLength: Infinity });
          expect.soft(findViolation(operation, response), description).toBeUndefined();
        }
      });
    }
  },
);

test('over 90% of the operations accepted a generated request', async ({ results, annotate }) => {
  const acceptedNames = new Set(
    results.filter(({ status }) => status < 300).map(({ name }) => name),
  );
  const refusedNames = OPERATIONS.map(({ name }) => name).filter(
    (name) => !acceptedNames.has(name),
  );
  const counts = { requestCount: results.length, operationCount: OPERATIONS.length };
  await annotate(JSON.stringify({ ...counts, statuses: countStatuses(results), refusedNames }));

  expect(refusedNames.length).toBeLessThan(OPERATIONS.length / 10);
});

test.for([
  ['a server error', 500, {}, 'server error'],
  ['an undocumented status', 202, {}, 'undocumented'],
  ['a body outside its schema', 200, { items: [{ id: 7 }], nextCursor: null }, 'data/items/0'],
])('the validator reports %s', ([, status, body, expectedText]) => {
  const operation = OPERATIONS.find(({ name }) => name === 'GET /patients');
  const headers = { 'content-type': 'application/json' };

  expect(findViolation(operation, { status, headers, body })).toContain(expectedText);
});

import { expect } from 'vitest';

export function expectProblem(response, status, code) {
  expect({ status: response.status, code: response.body.code }).toEqual({ status, code });
}

export function expectFieldError(response, field, code) {
  expectProblem(response, 400, 'invalid_input');
  expect(response.body.errors).toMatchObject([{ field, code }]);
}

export function runConcurrently(count, runTask) {
  return Promise.all(Array.from({ length: count }, (_, index) => runTask(index)));
}

/** Returns the number of responses for each status, such as `{ 200: 1, 409: 4 }`. */
export function countStatuses(responses) {
  const counts = {};
  for (const { status } of responses) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

export function listIds(items) {
  return items.map((item) => item.id);
}

/** Follows `nextCursor` to the end of a list. `url` must have a query string. */
export async function listAllItems(client, url) {
  const items = [];
  let cursor = '';
  while (cursor !== null) {
    const page = await client.get(`${url}&cursor=${cursor}`);
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}

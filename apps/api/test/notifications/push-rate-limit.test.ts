import { expect } from 'vitest';
import { BULK_BATCH_SIZE, createPushRateLimiter } from '../../src/outbound/push-rate-limit';
import { runConcurrently } from '../support/responses';
import { test } from './fixtures';

test('"your turn" is sent while six requests of a broadcast are in flight', async ({ api }) => {
  const sendWithinLimit = createPushRateLimiter(api.db);
  const startEndlessRequest = () =>
    new Promise((reportStart) => {
      sendWithinLimit(BULK_BATCH_SIZE, 'bulk', () => new Promise(() => reportStart()));
    });
  await runConcurrently(6, startEndlessRequest);

  const [usage] = await sendWithinLimit(1, 'immediate', () =>
    api.queryRows('select sum(push_count)::int as push_count from push_requests'),
  );

  expect(usage).toEqual({ push_count: 6 * BULK_BATCH_SIZE + 1 });
});

import { expect, test } from 'vitest';
import { isPossibleEmergency } from '../../src';
import { EMERGENCY_MESSAGES, ROUTINE_MESSAGES } from './held-out-messages';

// Assertions use counts only, so that a failure reveals no message to tune on.
function countFlagged(messages) {
  return messages.filter(isPossibleEmergency).length;
}

test('flags at least 80% of the held-out emergency messages', async ({ annotate }) => {
  const flaggedCount = countFlagged(EMERGENCY_MESSAGES);
  await annotate(`${flaggedCount} of ${EMERGENCY_MESSAGES.length} flagged`);
  expect(flaggedCount / EMERGENCY_MESSAGES.length).toBeGreaterThanOrEqual(0.8);
});

test('flags at most 5% of the held-out routine messages', async ({ annotate }) => {
  const flaggedCount = countFlagged(ROUTINE_MESSAGES);
  await annotate(`${flaggedCount} of ${ROUTINE_MESSAGES.length} flagged`);
  expect(flaggedCount / ROUTINE_MESSAGES.length).toBeLessThanOrEqual(0.05);
});

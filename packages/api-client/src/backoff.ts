import { SECOND_MS } from '@portal/domain';

const MAX_DELAY_MS = 30 * SECOND_MS;

/** Doubles from 1 s to 30 s, with jitter so that clients do not return all at once. */
export function getBackoffDelayMs(retryIndex: number): number {
  const ceilingMs = Math.min(SECOND_MS * 2 ** retryIndex, MAX_DELAY_MS);
  return ceilingMs * (0.5 + Math.random() / 2);
}

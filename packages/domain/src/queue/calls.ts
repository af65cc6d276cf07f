import { MINUTE_MS } from '../time/duration';
import type { QueueVisit } from './schemas';

const CALL_TTL_MS = 10 * MINUTE_MS;

/** Includes `calledAt`, because staff can undo a check-in and call the same visit again. */
export function getCallKey({ id, calledAt }: QueueVisit): string {
  return [id, calledAt].join('@');
}

export function hasRecentCall({ calledAt }: QueueVisit, now: Date): boolean {
  return calledAt !== null && now.getTime() - Date.parse(calledAt) < CALL_TTL_MS;
}

import { SECOND_MS } from '@portal/domain';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { RateLimitError } from './api-error';

type LimitedAction = 'message' | 'appointmentRequest' | 'refresh' | 'dataExport';

export interface FloodLimiter {
  /** Throws a RateLimitError when `key` has exceeded the rate of `action`. */
  countRequest(action: LimitedAction, key: string): Promise<void>;
}

/** Each process counts in its own memory, so that a request needs no extra statement. */
export function createFloodLimiter(): FloodLimiter {
  // `points` requests in each window of `duration` seconds.
  const limiters: Record<LimitedAction, RateLimiterMemory> = {
    message: new RateLimiterMemory({ points: 1000, duration: 60 }),
    appointmentRequest: new RateLimiterMemory({ points: 300, duration: 15 * 60 }),
    dataExport: new RateLimiterMemory({ points: 20, duration: 15 * 60 }),
    refresh: new RateLimiterMemory({ points: 120, duration: 60 }),
  };
  return {
    async countRequest(action, key) {
      const limiter = limiters[action];
      const { consumedPoints, msBeforeNext } = await limiter.penalty(key);
      if (consumedPoints > limiter.points) {
        throw new RateLimitError(Math.ceil(msBeforeNext / SECOND_MS));
      }
    },
  };
}

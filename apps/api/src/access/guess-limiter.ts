import { SECOND_MS } from '@portal/domain';
import type pg from 'pg';
import { RateLimiterPostgres, type RateLimiterRes } from 'rate-limiter-flexible';
import { RateLimitError } from '../http/api-error';

const WINDOW_SECONDS = 15 * 60;

export interface FailureLimit {
  /** Identifies the counter, such as `['sign-in', email]`. */
  key: string[];
  maxFailures: number;
}

export interface GuessLimiter {
  /**
   * Runs `verifyGuess` unless a limit is reached. A result of undefined counts as a failure.
   * Successes are never counted, so any number of people can share one address.
   */
  checkGuess<Result>(
    limits: FailureLimit[],
    verifyGuess: () => Promise<Result | undefined>,
  ): Promise<Result | undefined>;
}

function createLimitError(counter: RateLimiterRes): RateLimitError {
  return new RateLimitError(Math.ceil(counter.msBeforeNext / SECOND_MS));
}

/** The counters live in PostgreSQL, so the limits hold across API processes. */
export function createGuessLimiter(pool: pg.Pool, hashKey: (key: string) => string): GuessLimiter {
  const counters = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    // The workers' cleanup deletes expired rows.
    clearExpiredByTimeout: false,
    keyPrefix: 'guess',
    duration: WINDOW_SECONDS,
    // Each limit brings its own maximum.
    points: 0,
  });
  const getCounterKey = (limit: FailureLimit) => hashKey(JSON.stringify(limit.key));

  async function assertBelowLimit(limit: FailureLimit): Promise<void> {
    const counter = await counters.get(getCounterKey(limit));
    if (counter && counter.consumedPoints >= limit.maxFailures) throw createLimitError(counter);
  }

  async function recordFailure(limit: FailureLimit): Promise<void> {
    const counter = await counters.penalty(getCounterKey(limit));
    if (counter.consumedPoints > limit.maxFailures) throw createLimitError(counter);
  }

  return {
    async checkGuess(limits, verifyGuess) {
      await Promise.all(limits.map(assertBelowLimit));
      const result = await verifyGuess();
      // A burst of guesses passes the first check together, so each is checked again. Limits go
      // from narrow to wide: a blocked guesser does not use up the allowance of a shared address.
      for (const limit of limits) {
        await (result === undefined ? recordFailure(limit) : assertBelowLimit(limit));
      }
      return result;
    },
  };
}

import type { Logger } from 'pino';
import { type AccessTokens, createAccessTokens } from './access/access-tokens';
import { createGuessLimiter, type GuessLimiter } from './access/guess-limiter';
import { createRevocationTokens, type RevocationTokens } from './access/revocation-tokens';
import { createKeyedHasher, deriveKey } from './access/secrets';
import type { Clock } from './clock';
import { createDatabase, createPool, type Database } from './db/database';
import { type LiveHub, startLiveHub } from './live/live-hub';

export interface ServiceOptions {
  databaseUrl: string;
  appSecret: string;
  patientAppUrl: string;
  clock: Clock;
  logger: Logger;
}

/** What a route handler can use. Each operation declares the members that it needs. */
export interface Services {
  db: Database;
  clock: Clock;
  live: LiveHub;
  accessTokens: AccessTokens;
  revocationTokens: RevocationTokens;
  guessLimiter: GuessLimiter;
  hashInviteCode: (code: string) => string;
  /** The address of the browser app, with a trailing slash. */
  patientAppUrl: string;
}

export async function startServices({
  databaseUrl,
  appSecret,
  patientAppUrl,
  clock,
  logger,
}: ServiceOptions) {
  const pool = createPool(databaseUrl, (error) => {
    logger.warn({ err: error }, 'database connection lost');
  });
  const live = await startLiveHub({ databaseUrl, pool, logger });
  const services: Services = {
    db: createDatabase(pool),
    clock,
    live,
    accessTokens: createAccessTokens(deriveKey(appSecret, 'access-token')),
    revocationTokens: createRevocationTokens(appSecret),
    guessLimiter: createGuessLimiter(pool, createKeyedHasher(appSecret, 'rate-limit')),
    hashInviteCode: createKeyedHasher(appSecret, 'invite-code'),
    patientAppUrl,
  };
  async function stopServices(): Promise<void> {
    await live.stop();
    await pool.end();
  }
  return { services, stopServices };
}

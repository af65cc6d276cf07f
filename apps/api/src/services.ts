import type { Logger } from 'pino';
import { type AccessTokens, createAccessTokens } from './access/access-tokens';
import { createGuessLimiter, type GuessLimiter } from './access/guess-limiter';
import { createRevocationTokens, type RevocationTokens } from './access/revocation-tokens';
import { createKeyedHasher, deriveKey } from './access/secrets';
import type { Clock } from './clock';
import { createDatabase, createPool, type Database } from './db/database';
import { type Cipher, createCipher } from './features/two-step/cipher';
import { type CapacityLimiter, createCapacityLimiter } from './http/capacity-limiter';
import { createFloodLimiter, type FloodLimiter } from './http/flood-limiter';
import { type LiveHub, startLiveHub } from './live/live-hub';

export interface ServiceOptions {
  databaseUrl: string;
  databasePoolSize?: number;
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
  floodLimiter: FloodLimiter;
  capacityLimiter: CapacityLimiter;
  twoStepCipher: Cipher;
  hashInviteCode: (code: string) => string;
  /** The address of the browser app, with a trailing slash. */
  patientAppUrl: string;
}

export async function startServices({
  databaseUrl,
  databasePoolSize,
  appSecret,
  patientAppUrl,
  clock,
  logger,
}: ServiceOptions) {
  const pool = createPool(
    databaseUrl,
    (error) => logger.warn({ err: error }, 'database connection lost'),
    databasePoolSize,
  );
  const live = await startLiveHub({ databaseUrl, pool, logger });
  const services: Services = {
    db: createDatabase(pool),
    clock,
    live,
    accessTokens: createAccessTokens(deriveKey(appSecret, 'access-token')),
    revocationTokens: createRevocationTokens(appSecret),
    guessLimiter: createGuessLimiter(pool, createKeyedHasher(appSecret, 'rate-limit')),
    floodLimiter: createFloodLimiter(),
    capacityLimiter: createCapacityLimiter(),
    twoStepCipher: createCipher(deriveKey(appSecret, 'two-step')),
    hashInviteCode: createKeyedHasher(appSecret, 'invite-code'),
    patientAppUrl,
  };
  async function stopServices(): Promise<void> {
    await live.stop();
    await pool.end();
  }
  return { services, stopServices };
}

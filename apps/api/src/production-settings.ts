import { isIP } from 'node:net';
import * as v from 'valibot';
import {
  AppSecretSchema,
  DatabaseUrlSchema,
  parseSettings,
  PortSchema,
  PublicUrlSchema,
} from './settings';

const PROCESS_ROLES = ['all', 'api', 'worker'] as const;
export type ProcessRole = (typeof PROCESS_ROLES)[number];

const LOG_LEVELS = ['info', 'warn', 'error'] as const;
const PLACEHOLDER_SECRET = /development|example|change.?me/i;
const MIN_DISTINCT_SECRET_CHARACTERS = 8;
export const LOOPBACK_HOST = /^(localhost|127(\.\d+){3}|\[::1\])$/;

function isUnpredictable(secret: string): boolean {
  return new Set(secret).size >= MIN_DISTINCT_SECRET_CHARACTERS && !PLACEHOLDER_SECRET.test(secret);
}

function isHttpsOrLoopback(publicUrl: string): boolean {
  const { protocol, hostname } = new URL(publicUrl);
  return protocol === 'https:' || LOOPBACK_HOST.test(hostname);
}

/** pg connects without TLS unless the URL has an `sslmode`. */
function isLocalOrHasSslMode(databaseUrl: string): boolean {
  const { hostname, searchParams } = new URL(databaseUrl);
  const host = searchParams.get('host') ?? (hostname || 'localhost');
  const isUnixSocket = /^(\/|%2F)/i.test(host);
  return isUnixSocket || LOOPBACK_HOST.test(host) || searchParams.has('sslmode');
}

/** Refuses a prefix length of 0, which would trust every client. */
function isAddressOrRange(value: string): boolean {
  const [, address = '', prefixLength = '1'] = /^([^/]+)(?:\/([1-9]\d*))?$/.exec(value) ?? [];
  const ipVersion = isIP(address);
  return ipVersion !== 0 && Number(prefixLength) <= (ipVersion === 4 ? 32 : 128);
}

function createChoiceSchema<const Choices extends readonly string[]>(choices: Choices) {
  return v.picklist(choices, `one of ${choices.join(', ')}`);
}

const ProductionSettingsSchema = v.object({
  DATABASE_URL: v.pipe(
    DatabaseUrlSchema,
    v.check(
      isLocalOrHasSslMode,
      'a URL with ?sslmode=verify-full, because the database is on another host. Use sslmode=disable only on a network that is already encrypted',
    ),
  ),
  APP_SECRET: v.pipe(
    AppSecretSchema,
    v.check(isUnpredictable, 'a random value, such as the output of "openssl rand -hex 32"'),
  ),
  PUBLIC_URL: v.pipe(
    PublicUrlSchema,
    v.check(isHttpsOrLoopback, 'an https:// origin. Plain HTTP is accepted only on loopback'),
  ),
  SMTP_URL: v.message(
    v.pipe(v.string(), v.regex(/^smtps?:\/\/[^/]/), v.url()),
    'a URL such as smtps://USER:PASSWORD@mail.example.org',
  ),
  MAIL_FROM: v.optional(
    v.message(
      v.pipe(v.string(), v.regex(/^([^<>\n]*<[^\s<>@]+@[^\s<>@]+>|[^\s<>@]+@[^\s<>@]+)$/)),
      'a sender such as "Patient Portal <portal@example.org>"',
    ),
  ),
  HOST: v.optional(v.string(), '127.0.0.1'),
  PORT: v.optional(PortSchema, '3000'),
  TRUSTED_PROXIES: v.pipe(
    v.optional(v.string(), ''),
    v.transform((list) => list.split(/[\s,]+/).filter(Boolean)),
    v.everyItem(isAddressOrRange, 'addresses or CIDR ranges, such as 127.0.0.1,10.0.0.0/24'),
  ),
  METRICS_PORT: v.optional(PortSchema),
  PROCESS_ROLE: v.optional(createChoiceSchema(PROCESS_ROLES), 'all'),
  DATABASE_POOL_SIZE: v.optional(
    v.message(
      v.pipe(v.string(), v.digits(), v.toNumber(), v.minValue(2), v.maxValue(200)),
      'a number of connections from 2 to 200',
    ),
  ),
  LOG_LEVEL: v.optional(createChoiceSchema(LOG_LEVELS), 'info'),
  EXPO_ACCESS_TOKEN: v.optional(v.string()),
});

export function parseProductionSettings(environment: NodeJS.ProcessEnv) {
  return parseSettings(ProductionSettingsSchema, environment);
}

import { type SQL, sql } from 'drizzle-orm';
import { customAlphabet } from 'nanoid';

const ID_PREFIXES = {
  account: 'acc',
  appointment: 'apt',
  broadcast: 'bc',
  chart: 'pt',
  document: 'doc',
  earlierOffer: 'off',
  grant: 'gr',
  invite: 'inv',
  key: 'key',
  likelyMove: 'mv',
  message: 'msg',
  practice: 'prac',
  preregistration: 'pre',
  provider: 'pr',
  session: 'ses',
  thread: 'th',
} as const;

const createRandomSuffix = customAlphabet(
  '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz',
  16,
);

export function createId(entity: keyof typeof ID_PREFIXES): string {
  return `${ID_PREFIXES[entity]}_${createRandomSuffix()}`;
}

/** Generates an id of the same form for each row of an INSERT ... SELECT. */
export function buildIdExpression(entity: keyof typeof ID_PREFIXES): SQL {
  const randomText = sql`translate(encode(uuid_send(gen_random_uuid()), 'base64'), '+/', 'Aa')`;
  return sql`${`${ID_PREFIXES[entity]}_`} || left(${randomText}, 16)`;
}

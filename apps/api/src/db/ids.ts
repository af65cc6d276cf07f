import { customAlphabet } from 'nanoid';

const ID_PREFIXES = {
  account: 'acc',
  appointment: 'apt',
  broadcast: 'bc',
  chart: 'pt',
  document: 'doc',
  grant: 'gr',
  invite: 'inv',
  key: 'key',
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

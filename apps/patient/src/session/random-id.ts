import { customRandom, urlAlphabet } from 'nanoid';
import type { Cryptography } from '../ports/cryptography';

const ID_LENGTH = 21;

/** nanoid's default generator needs `crypto.getRandomValues`, which Hermes lacks. */
export function createRandomId({ getRandomBytes }: Cryptography): string {
  return customRandom(urlAlphabet, ID_LENGTH, getRandomBytes)();
}

import { hash, verify } from '@node-rs/argon2';
import {
  addMilliseconds,
  DAY_MS,
  INVITE_CODE_ALPHABET,
  TEMPORARY_PASSWORD_LIFETIME_DAYS,
} from '@portal/domain';
import { customAlphabet } from 'nanoid';

export const createTemporaryPassword = customAlphabet(INVITE_CODE_ALPHABET.toLowerCase(), 16);

export function getTemporaryPasswordExpiry(now: Date): string {
  return addMilliseconds(now, TEMPORARY_PASSWORD_LIFETIME_DAYS * DAY_MS);
}

// The library's defaults are argon2id with OWASP's minimum cost: 19 MiB, 2 passes, 1 lane.
// Keyboards encode accented letters in more than one way, hence the normalization.

export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize());
}

/** Takes as long without a stored hash, so that timing does not reveal which accounts exist. */
export async function verifyPassword(
  password: string,
  passwordHash: string | undefined,
): Promise<boolean> {
  if (passwordHash !== undefined) return verify(passwordHash, password.normalize());
  await hashPassword(password);
  return false;
}

import { createHash, createHmac, hkdfSync, randomBytes } from 'node:crypto';

/** Derives an independent key for each use of APP_SECRET. */
export function deriveKey(appSecret: string, purpose: string): Buffer {
  return Buffer.from(hkdfSync('sha256', appSecret, '', purpose, 32));
}

/** For low-entropy values, which a database dump alone must not let anyone enumerate. */
export function createKeyedHasher(appSecret: string, purpose: string): (value: string) => string {
  const key = deriveKey(appSecret, purpose);
  return (value) => createHmac('sha256', key).update(value).digest('base64url');
}

export function createRandomToken(): string {
  return randomBytes(32).toString('base64url');
}

export function hashSha256(value: string): string {
  return createHash('sha256').update(value).digest('base64url');
}

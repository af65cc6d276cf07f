import { HOUR_MS } from '@portal/domain';
import * as v from 'valibot';
import { ApiError } from '../../http/api-error';
import type { Cipher } from './cipher';

/** Long enough to install an authenticator app. */
const SETUP_LIFETIME_MS = HOUR_MS;

const PayloadSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ secret: v.string(), expiresAtMs: v.number() }),
);

interface SessionContext {
  sessionId: string;
  now: Date;
}

/** Carries an unconfirmed secret, and proves that this session gave the password. */
export function createSetupToken(
  cipher: Cipher,
  { sessionId, now }: SessionContext,
  secret: string,
): string {
  const payload = { secret, expiresAtMs: now.getTime() + SETUP_LIFETIME_MS };
  return cipher.encrypt(JSON.stringify(payload), sessionId);
}

export function readSetupSecret(
  cipher: Cipher,
  { sessionId, now }: SessionContext,
  setupToken: string,
): string {
  const payload = v.safeParse(PayloadSchema, cipher.decrypt(setupToken, sessionId));
  if (payload.success && now.getTime() < payload.output.expiresAtMs) return payload.output.secret;
  throw new ApiError('two_step_setup_expired', 'setupToken is expired or of another session.');
}

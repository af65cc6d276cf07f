import { Secret, TOTP } from 'otpauth';

// The library's defaults are those that every authenticator supports: SHA-1, 6 digits, 30 seconds.

const ISSUERS = { patient: 'Patient Portal', staff: 'Patient Portal Staff' };
/** Time steps accepted on each side of the current one, for typing time and clock drift. */
const DRIFT_STEP_COUNT = 1;

export function createTotpSecret({ kind, email }: { kind: keyof typeof ISSUERS; email: string }) {
  const totp = new TOTP({ issuer: ISSUERS[kind], label: email, secret: new Secret() });
  return { secret: totp.secret.base32, uri: totp.toString() };
}

/** Returns the time step near `now` at which `secret` yields `code`. */
export function findTimeStep(secret: string, code: string, now: Date): number | undefined {
  // The library's constant-time comparison throws on a multi-byte character.
  if (!/^\d{6}$/.test(code)) return undefined;
  const totp = new TOTP({ secret });
  const timestamp = now.getTime();
  const stepOffset = totp.validate({ token: code, timestamp, window: DRIFT_STEP_COUNT });
  return stepOffset === null ? undefined : totp.counter({ timestamp }) + stepOffset;
}

import { type Session, SessionSchema } from '@portal/domain';
import * as v from 'valibot';

// A desk computer is shared, so everything is in sessionStorage and lasts only as long as the tab.

export const STORAGE_PREFIX = 'console.';
const TOKENS_KEY = `${STORAGE_PREFIX}session`;

/** Returns undefined for a missing or malformed value. */
export function parseStoredValue<Value>(
  schema: v.GenericSchema<unknown, Value>,
  storedValue: string | null | undefined,
): Value | undefined {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), storedValue);
  return result.success ? result.output : undefined;
}

export function loadTokens(): Session | undefined {
  return parseStoredValue(SessionSchema, sessionStorage.getItem(TOKENS_KEY));
}

export function storeTokens(tokens: Session): void {
  sessionStorage.setItem(TOKENS_KEY, JSON.stringify(tokens));
}

export function removeTokens(): void {
  sessionStorage.removeItem(TOKENS_KEY);
}

/** Includes reply drafts, which hold patient data. They survive an expiry, but not a sign-out. */
export function clearConsoleStorage(): void {
  for (const key of Object.keys(sessionStorage)) {
    if (key.startsWith(STORAGE_PREFIX)) sessionStorage.removeItem(key);
  }
}

import { getBackoffDelayMs, isTransientError } from '@portal/api-client';
import * as v from 'valibot';
import type { AppServices } from '../ports/app-services';
import { createSerialQueue } from '../storage/serial-queue';

const SECRET_NAME = 'pending-revocations';
/** Keeps the list within the secret store's 2 KB. */
const MAX_TOKEN_COUNT = 20;

const TokensSchema = v.pipe(v.string(), v.parseJson(), v.array(v.string()));

/** Ends signed-out sessions on the server. A revocation token can do nothing else. */
export interface SessionRevoker {
  /** Resolves once `revocationToken` is stored, without waiting for the API. */
  enqueueToken(revocationToken: string): Promise<void>;
  /** Sends the stored tokens whenever there is a network, until the returned function is called. */
  start(): () => void;
}

export function createSessionRevoker({
  auth,
  secretStore,
  networkMonitor,
}: AppServices): SessionRevoker {
  const updateQueue = createSerialQueue();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let canSend = false;

  async function readTokens(): Promise<string[]> {
    const tokens = v.safeParse(TokensSchema, await secretStore.getItem(SECRET_NAME));
    return tokens.success ? tokens.output : [];
  }

  function updateTokens(update: (tokens: string[]) => string[]): Promise<void> {
    return updateQueue.enqueue(async () => {
      const tokens = update(await readTokens()).slice(-MAX_TOKEN_COUNT);
      if (tokens.length === 0) await secretStore.removeItem(SECRET_NAME);
      else await secretStore.setItem(SECRET_NAME, JSON.stringify(tokens));
    });
  }

  async function sendToken(revocationToken: string): Promise<void> {
    await auth.revokeSession(revocationToken).catch((error: unknown) => {
      if (isTransientError(error)) throw error;
    });
    await updateTokens((tokens) => tokens.filter((token) => token !== revocationToken));
  }

  async function sendStoredTokens(retryIndex = 0): Promise<void> {
    clearTimeout(retryTimer);
    if (!canSend) return;
    try {
      await Promise.all((await readTokens()).map(sendToken));
    } catch {
      retryTimer = setTimeout(
        () => void sendStoredTokens(retryIndex + 1),
        getBackoffDelayMs(retryIndex),
      );
    }
  }

  return {
    async enqueueToken(revocationToken) {
      try {
        await updateTokens((tokens) => [...tokens, revocationToken]);
        void sendStoredTokens();
      } catch {
        // A token that cannot be stored gets one attempt, and does not prevent the sign-out.
        sendToken(revocationToken).catch(() => undefined);
      }
    },
    start() {
      const unsubscribe = networkMonitor.subscribe((isOnline) => {
        canSend = isOnline;
        void sendStoredTokens();
      });
      return () => {
        unsubscribe();
        canSend = false;
        clearTimeout(retryTimer);
      };
    },
  };
}

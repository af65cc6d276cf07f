import type { FastifyReply } from 'fastify';
import type { Credential } from '../access/credentials';
import { RateLimitError } from './api-error';

const MEBIBYTE = 1024 * 1024;
const RETRY_AFTER_SECONDS = 5;

/** What can be in use at once in one process. A practice key counts as an account. */
const CAPACITIES = {
  sockets: { unit: 'open sockets', session: 100, account: 500, process: 10_000 },
  downloads: { unit: 'concurrent downloads', session: 32, account: 32, process: 128 },
  // Each holds a pooled connection, also while it waits for an earlier import.
  imports: { unit: 'concurrent imports', session: 3, account: 3, process: 4 },
  uploadBytes: {
    unit: 'bytes of concurrent uploads',
    session: 100 * MEBIBYTE,
    account: 100 * MEBIBYTE,
    process: 140 * MEBIBYTE,
  },
};

type Holder = [kind: 'session' | 'account' | 'process', id: string];

export interface CapacityLimiter {
  /** Throws a RateLimitError, or returns the function that releases `amount`. Call that once. */
  reserveCapacity(
    resource: keyof typeof CAPACITIES,
    credential: Credential,
    amount?: number,
  ): () => void;
}

function listHolders(credential: Credential): Holder[] {
  const holders: Holder[] = [];
  if (credential.type === 'session') {
    holders.push(['session', credential.sessionId], ['account', credential.accountId]);
  }
  if (credential.type === 'key') holders.push(['account', credential.keyId]);
  return [...holders, ['process', '']];
}

export function createCapacityLimiter(): CapacityLimiter {
  const usageByKey = new Map<string, number>();

  function addUsage(key: string, amount: number): void {
    const usage = (usageByKey.get(key) ?? 0) + amount;
    if (usage === 0) usageByKey.delete(key);
    else usageByKey.set(key, usage);
  }

  return {
    reserveCapacity(resource, credential, amount = 1) {
      const capacity = CAPACITIES[resource];
      const counters = listHolders(credential).map(([kind, id]) => ({
        kind,
        key: `${resource}:${kind}:${id}`,
      }));
      for (const { kind, key } of counters) {
        if ((usageByKey.get(key) ?? 0) + amount > capacity[kind]) {
          const reason = `One ${kind} may have at most ${capacity[kind]} ${capacity.unit}.`;
          throw new RateLimitError(RETRY_AFTER_SECONDS, reason);
        }
      }
      for (const { key } of counters) addUsage(key, amount);
      return () => {
        for (const { key } of counters) addUsage(key, -amount);
      };
    },
  };
}

/** Calls `releaseCapacity` once, when the response or its connection has closed. */
export function releaseOnClose(reply: FastifyReply, releaseCapacity: () => void): void {
  const { socket } = reply.request.raw;
  let isReleased = false;

  function handleClose(): void {
    if (isReleased) return;
    isReleased = true;
    socket.off('close', handleClose);
    releaseCapacity();
  }

  reply.raw.once('close', handleClose);
  // A pipelined response that is still queued emits no event when its connection closes.
  socket.once('close', handleClose);
  if (socket.destroyed) handleClose();
}

import { setTimeout as sleep } from 'node:timers/promises';
import { type LiveEvent, LiveEventSchema } from '@portal/domain';
import { sql } from 'drizzle-orm';
import type pg from 'pg';
import type { Logger } from 'pino';
import * as v from 'valibot';
import type { Database } from '../db/database';
import { startChannelListener } from './channel-listener';
import type { Topic } from './topics';

const CHANNEL = 'live_hints';
/** PostgreSQL refuses a NOTIFY payload of 8,000 bytes or more. */
const MAX_PAYLOAD_BYTES = 7900;
const NOTIFY_INTERVAL_MS = 10;
const NOTIFY_RETRY_DELAY_MS = 250;
/** Bounds memory while NOTIFY fails and writes still succeed. */
const MAX_QUEUED_HINTS = 100_000;

const PayloadSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.array(v.object({ topic: v.string(), event: v.optional(LiveEventSchema) })),
);

export interface Subscriber {
  onHint(event: LiveEvent | undefined): void;
  /** Hints may have been lost, so the client has to reconnect and catch up. */
  onInterruption(): void;
}

export interface LiveHub {
  /**
   * Sends a hint to the subscribers in every API process. Call it after the commit: NOTIFY inside
   * a transaction holds a cluster-wide lock until that transaction is flushed to disk.
   */
  publish(topic: Topic, event?: LiveEvent): void;
  /** Returns the function that unsubscribes. */
  subscribe(topic: Topic, subscriber: Subscriber): () => void;
  isConnected(): boolean;
  stop(): Promise<void>;
}

/** Like `publish`, for code that also runs in a process without a hub. Call it after the commit. */
export async function sendHint(db: Database, topic: Topic, event: LiveEvent): Promise<void> {
  await db.execute(sql`select pg_notify(${CHANNEL}, ${JSON.stringify([{ topic, event }])})`);
}

interface HubOptions {
  databaseUrl: string;
  pool: pg.Pool;
  logger: Logger;
}

export async function startLiveHub({ databaseUrl, pool, logger }: HubOptions): Promise<LiveHub> {
  const subscribersByTopic = new Map<string, Set<Subscriber>>();
  const queuedHints: string[] = [];
  let activeFlush: Promise<void> | undefined;
  let isStopping = false;

  const listener = await startChannelListener({
    databaseUrl,
    channel: CHANNEL,
    onPayload(payload) {
      const hints = v.safeParse(PayloadSchema, payload);
      if (!hints.success) return;
      for (const { topic, event } of hints.output) {
        for (const subscriber of subscribersByTopic.get(topic) ?? []) subscriber.onHint(event);
      }
    },
    onDisconnect() {
      logger.warn('live hint connection lost');
      for (const subscribers of subscribersByTopic.values()) {
        for (const subscriber of subscribers) subscriber.onInterruption();
      }
    },
  });

  function takeBatch(): string {
    let byteCount = 0;
    const overflowIndex = queuedHints.findIndex((hint) => {
      byteCount += Buffer.byteLength(hint) + 1;
      return byteCount > MAX_PAYLOAD_BYTES;
    });
    const batch = queuedHints.splice(0, overflowIndex === -1 ? queuedHints.length : overflowIndex);
    return `[${batch.join(',')}]`;
  }

  /** Retries, because sockets on other processes stay open and would not learn of a lost hint. */
  async function sendBatch(payload: string): Promise<void> {
    do {
      try {
        await pool.query('select pg_notify($1, $2)', [CHANNEL, payload]);
        return;
      } catch (error) {
        logger.warn({ err: error }, 'live hints not sent');
        await sleep(NOTIFY_RETRY_DELAY_MS);
      }
    } while (!isStopping);
  }

  /** The first hint leaves at once. Those that follow within the interval share a NOTIFY. */
  async function flushHints(): Promise<void> {
    while (queuedHints.length > 0) {
      const payloads = [];
      while (queuedHints.length > 0) payloads.push(takeBatch());
      for (const payload of payloads) await sendBatch(payload);
      await sleep(NOTIFY_INTERVAL_MS);
    }
    activeFlush = undefined;
  }

  return {
    publish(topic, event) {
      if (queuedHints.length >= MAX_QUEUED_HINTS) return;
      queuedHints.push(JSON.stringify({ topic, event }));
      activeFlush ??= flushHints();
    },
    subscribe(topic, subscriber) {
      const subscribers = subscribersByTopic.get(topic) ?? new Set();
      subscribersByTopic.set(topic, subscribers.add(subscriber));
      return () => {
        subscribers.delete(subscriber);
        if (subscribers.size === 0) subscribersByTopic.delete(topic);
      };
    },
    isConnected: () => listener.isConnected(),
    async stop() {
      isStopping = true;
      await activeFlush;
      await listener.stop();
    },
  };
}

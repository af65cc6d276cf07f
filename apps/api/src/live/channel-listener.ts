import pg from 'pg';
import { createClientConfig } from '../db/database';

const RECONNECT_DELAY_MS = 500;

interface ListenerOptions {
  databaseUrl: string;
  channel: string;
  onPayload: (payload: string) => void;
  /** Notifications sent until the connection is back are lost. */
  onDisconnect: () => void;
}

export interface ChannelListener {
  isConnected(): boolean;
  stop(): Promise<void>;
}

/** Holds a LISTEN connection and reconnects when it drops. The first attempt must succeed. */
export async function startChannelListener(options: ListenerOptions): Promise<ChannelListener> {
  let activeClient: pg.Client | undefined;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let pendingReconnect: Promise<void> | undefined;
  let isStopped = false;

  async function connect(): Promise<void> {
    const client = new pg.Client(createClientConfig(options.databaseUrl));
    client.on('notification', ({ payload = '' }) => {
      options.onPayload(payload);
    });
    client.on('error', () => void client.end());
    try {
      await client.connect();
      await client.query(`listen ${pg.escapeIdentifier(options.channel)}`);
    } catch (error) {
      await client.end();
      throw error;
    }
    activeClient = client;
    client.once('end', () => {
      activeClient = undefined;
      if (!isStopped) options.onDisconnect();
      scheduleReconnect();
    });
  }

  function scheduleReconnect(): void {
    if (isStopped) return;
    reconnectTimer = setTimeout(() => {
      pendingReconnect = connect().catch(scheduleReconnect);
    }, RECONNECT_DELAY_MS);
  }

  await connect();
  return {
    isConnected: () => activeClient !== undefined,
    async stop() {
      isStopped = true;
      clearTimeout(reconnectTimer);
      await pendingReconnect;
      await activeClient?.end();
    },
  };
}

import {
  BEARER_PROTOCOL_PREFIX,
  LIVE_PROTOCOL,
  type LiveEvent,
  LiveEventSchema,
} from '@portal/domain';
import * as v from 'valibot';
import { getBackoffDelayMs } from './backoff';
import { isTransientError } from './errors';
import type { TokenSource } from './token-source';

const FrameSchema = v.pipe(v.string(), v.parseJson(), LiveEventSchema);

interface LiveSocketOptions {
  /** The HTTP or HTTPS address of a socket route. */
  url: string;
  tokenSource: Pick<TokenSource, 'getAccessToken'>;
  onEvent: (event: LiveEvent) => void;
  /** Events sent while disconnected are lost, so fetch again on every `true`. */
  onConnectionChange: (isConnected: boolean) => void;
  /**
   * An HTTP request under the same access policy, made before each reconnect. A refused handshake
   * hides its status, so this is what renews an expired token or reveals that access has ended.
   */
  verifyAccess: () => Promise<unknown>;
}

/** Keeps a socket open until the returned function is called, or until access ends. */
export function openLiveSocket(options: LiveSocketOptions): () => void {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let retryIndex = 0;
  let isClosed = false;

  function connect(): void {
    if (isClosed) return;
    const protocols = [
      LIVE_PROTOCOL,
      BEARER_PROTOCOL_PREFIX + options.tokenSource.getAccessToken(),
    ];
    socket = new WebSocket(options.url.replace(/^http/, 'ws'), protocols);
    socket.onopen = () => {
      retryIndex = 0;
      options.onConnectionChange(true);
    };
    socket.onmessage = ({ data }) => {
      // A newer server may send events that this client does not know.
      const frame = v.safeParse(FrameSchema, data);
      if (frame.success) options.onEvent(frame.output);
    };
    socket.onclose = () => {
      if (!isClosed) options.onConnectionChange(false);
      scheduleReconnect();
    };
  }

  function scheduleReconnect(): void {
    if (isClosed) return;
    reconnectTimer = setTimeout(() => {
      options.verifyAccess().then(connect, (error: unknown) => {
        if (isTransientError(error)) scheduleReconnect();
      });
    }, getBackoffDelayMs(retryIndex));
    retryIndex += 1;
  }

  connect();
  return () => {
    isClosed = true;
    clearTimeout(reconnectTimer);
    socket.close();
  };
}

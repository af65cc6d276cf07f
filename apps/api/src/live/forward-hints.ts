import type { WebSocket } from '@fastify/websocket';
import { CLOSE_CODE_BASE, type LiveEvent, SECOND_MS } from '@portal/domain';
import { ApiError } from '../http/api-error';
import type { LiveHub, Subscriber } from './live-hub';
import type { Topic } from './topics';

const HEARTBEAT_INTERVAL_MS = 30 * SECOND_MS;
const TRY_AGAIN_LATER_CLOSE_CODE = 1013;

/** Keeps proxies from closing an idle socket, and drops a peer that has vanished. */
function startHeartbeat(socket: WebSocket): void {
  let hasAnswered = true;
  socket.on('pong', () => (hasAnswered = true));
  const timer = setInterval(() => {
    if (hasAnswered) socket.ping();
    else socket.terminate();
    hasAnswered = false;
  }, HEARTBEAT_INTERVAL_MS);
  socket.once('close', () => {
    clearInterval(timer);
  });
}

/**
 * Forwards the hints of `topics` until the socket closes. Access is checked again before every
 * delivery, so the socket outlives its access token but never its session or grant.
 */
export function forwardHints(
  socket: WebSocket,
  live: LiveHub,
  topics: Topic[],
  checkAccess: () => Promise<unknown>,
): void {
  const pendingHints: (LiveEvent | undefined)[] = [];
  let isDelivering = false;

  async function deliverPendingHints(): Promise<void> {
    isDelivering = true;
    try {
      while (pendingHints.length > 0) {
        const hints = pendingHints.splice(0);
        await checkAccess();
        for (const event of hints) if (event) socket.send(JSON.stringify(event));
      }
    } catch (error) {
      if (error instanceof ApiError) socket.close(CLOSE_CODE_BASE + error.status, error.code);
      else socket.close(TRY_AGAIN_LATER_CLOSE_CODE);
    }
    isDelivering = false;
  }

  const subscriber: Subscriber = {
    onHint(event) {
      pendingHints.push(event);
      if (!isDelivering) void deliverPendingHints();
    },
    onInterruption() {
      socket.close(TRY_AGAIN_LATER_CLOSE_CODE);
    },
  };
  for (const topic of topics) socket.once('close', live.subscribe(topic, subscriber));
  startHeartbeat(socket);
}

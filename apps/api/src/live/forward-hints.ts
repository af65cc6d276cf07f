import type { WebSocket } from '@fastify/websocket';
import { CLOSE_CODE_BASE, type LiveEvent } from '@portal/domain';
import { ApiError } from '../http/api-error';
import { startHeartbeat } from './heartbeat';
import type { LiveHub, Subscriber } from './live-hub';
import type { Subscription } from './socket-route';

/** About 1,000 hints beyond those that the operating system buffers. */
const MAX_UNSENT_BYTES = 64 * 1024;
const TRY_AGAIN_LATER_CLOSE_CODE = 1013;

/** Terminates a socket whose peer has stopped reading. A close frame would never reach it. */
function sendEvent(socket: WebSocket, event: LiveEvent): void {
  if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
  else socket.send(JSON.stringify(event));
}

/**
 * Forwards the hints of `topics` until the socket closes. Access is checked again before every
 * delivery, so the socket outlives its access token but never its session or grant.
 */
export function forwardHints(
  socket: WebSocket,
  live: LiveHub,
  { topics, hintKinds, resolveEvents }: Subscription,
): void {
  const pendingHints: (LiveEvent | undefined)[] = [];
  let isDelivering = false;

  async function deliverPendingHints(): Promise<void> {
    isDelivering = true;
    try {
      while (pendingHints.length > 0) {
        const hints = pendingHints.splice(0).filter((hint) => hint !== undefined);
        for (const event of await resolveEvents(hints)) sendEvent(socket, event);
      }
    } catch (error) {
      if (error instanceof ApiError) socket.close(CLOSE_CODE_BASE + error.status, error.code);
      else socket.close(TRY_AGAIN_LATER_CLOSE_CODE);
    }
    isDelivering = false;
  }

  const subscriber: Subscriber = {
    onHint(event) {
      if (event && hintKinds && !hintKinds.includes(event.event)) return;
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

import type { WebSocket } from '@fastify/websocket';
import { SECOND_MS } from '@portal/domain';

const HEARTBEAT_INTERVAL_MS = 30 * SECOND_MS;
/** A client needs to send only one pong in each interval. */
const MAX_FRAMES_PER_INTERVAL = 100;

/** Keeps proxies from closing an idle socket. Terminates a peer that is silent or floods. */
export function startHeartbeat(socket: WebSocket): void {
  let hasAnswered = true;
  let frameCount = 0;

  function countFrame(): void {
    frameCount += 1;
    if (frameCount > MAX_FRAMES_PER_INTERVAL) socket.terminate();
  }

  socket.on('message', countFrame).on('ping', countFrame).on('pong', countFrame);
  socket.on('pong', () => (hasAnswered = true));
  const timer = setInterval(() => {
    if (hasAnswered) socket.ping();
    else socket.terminate();
    hasAnswered = false;
    frameCount = 0;
  }, HEARTBEAT_INTERVAL_MS);
  socket.once('close', () => {
    clearInterval(timer);
  });
}

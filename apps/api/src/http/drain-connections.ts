import { SECOND_MS } from '@portal/domain';
import type { FastifyInstance } from 'fastify';

const DRAIN_TIMEOUT_MS = 15 * SECOND_MS;

/** Bounds how long `server.close()` waits for clients. */
export function drainConnectionsOnClose(server: FastifyInstance): void {
  server.addHook('preClose', (done) => {
    const httpServer = server.server;
    // Node closes only the connections that are idle now. A busy one would stay open afterwards.
    httpServer.keepAliveTimeout = 1;
    const timer = setTimeout(() => {
      httpServer.closeAllConnections();
      for (const socket of server.websocketServer.clients) socket.terminate();
    }, DRAIN_TIMEOUT_MS);
    httpServer.once('close', () => clearTimeout(timer));
    done();
  });
}

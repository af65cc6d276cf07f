import websocket from '@fastify/websocket';
import { BEARER_PROTOCOL_PREFIX, LIVE_PROTOCOL } from '@portal/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { authenticateToken } from '../access/credentials';
import { ApiError } from '../http/api-error';
import { releaseOnClose } from '../http/capacity-limiter';
import { findBearerToken, toFastifyUrl } from '../http/register-route';
import type { Services } from '../services';
import { forwardHints } from './forward-hints';
import type { SocketRoute, Subscription } from './socket-route';

/** Clients have nothing to send. */
const MAX_FRAME_BYTES = 1024;

declare module 'fastify' {
  interface FastifyRequest {
    subscription: Subscription;
  }
}

function findSocketToken({ headers }: FastifyRequest): string | undefined {
  const protocols = headers['sec-websocket-protocol']?.split(',').map((name) => name.trim());
  const bearerProtocol = protocols?.find((name) => name.startsWith(BEARER_PROTOCOL_PREFIX));
  return (
    bearerProtocol?.slice(BEARER_PROTOCOL_PREFIX.length) ?? findBearerToken(headers.authorization)
  );
}

export async function registerSocketRoutes(
  server: FastifyInstance,
  services: Services,
  socketRoutes: SocketRoute[],
): Promise<void> {
  const { db, clock, live, capacityLimiter } = services;
  server.decorateRequest('subscription');
  await server.register(websocket, {
    options: {
      maxPayload: MAX_FRAME_BYTES,
      // The default echoes the first subprotocol offered, which could be the token.
      handleProtocols: (offered) => offered.has(LIVE_PROTOCOL) && LIVE_PROTOCOL,
    },
  });

  for (const route of socketRoutes) {
    const operation = `GET ${route.path}`;

    server.route({
      method: 'GET',
      url: toFastifyUrl(route.path),
      async preHandler(request, reply) {
        const token = findSocketToken(request);
        request.credential = await authenticateToken(services, route.audience, token);
        const getCaller = () => ({ ...request.credential, now: clock.now(), operation });
        request.subscription = await route.subscribe(db, getCaller, request.params);
        if (!live.isConnected()) throw new ApiError('unavailable', 'Live hints are interrupted.');
        releaseOnClose(reply, capacityLimiter.reserveCapacity('sockets', request.credential));
      },
      handler() {
        throw new ApiError('upgrade_required', 'This route accepts only WebSocket connections.');
      },
      wsHandler(socket, request) {
        forwardHints(socket, live, request.subscription);
      },
    });
  }
}

import { maxHeaderSize } from 'node:http';
import cors from '@fastify/cors';
import { fastify, type FastifyBaseLogger, type FastifyInstance, LogController } from 'fastify';
import { ApiError } from './http/api-error';
import { registerApiReference } from './http/api-reference';
import { closeMalformedConnection, sendProblem } from './http/error-handler';
import { registerJsonBodyParser } from './http/json-body';
import { buildOpenApiDocument } from './http/openapi';
import { registerRoute } from './http/register-route';
import { registerSocketRoutes } from './live/register-socket-routes';
import { routes, socketRoutes } from './routes';
import { type ServiceOptions, startServices } from './services';

const MAX_BODY_BYTES = 64 * 1024;

export interface ServerOptions extends ServiceOptions {
  /** Origins of browser apps that are served from another address than the API. */
  allowedOrigins: (string | RegExp)[];
}

/** Builds the API on a migrated database. Closing the server closes its connections. */
export async function createServer(options: ServerOptions): Promise<FastifyInstance> {
  const { services, stopServices } = await startServices(options);
  const loggerInstance: FastifyBaseLogger = options.logger;
  const server = fastify({
    loggerInstance,
    // Fastify's own request log holds the URL, and a staff search puts a name in it.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    exposeHeadRoutes: false,
    // Each route's schema limits its path parameters, and names the one that is too long.
    routerOptions: { maxParamLength: maxHeaderSize },
    frameworkErrors: sendProblem,
    clientErrorHandler: closeMalformedConnection,
  });

  server.decorateRequest('credential');
  registerJsonBodyParser(server);
  server.setErrorHandler(sendProblem);
  server.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'No route matches this method and path.');
  });
  server.addHook('onRequest', (_request, reply, done) => {
    // Clients correct a wrong device clock by this header.
    reply.header('date', services.clock.now().toUTCString());
    reply.header('cache-control', 'no-store');
    done();
  });
  server.addHook('onResponse', ({ method, routeOptions, log }, reply, done) => {
    const durationMs = Math.round(reply.elapsedTime);
    log.info({ method, route: routeOptions.url, status: reply.statusCode, durationMs }, 'request');
    done();
  });
  server.addHook('onClose', stopServices);

  if (options.allowedOrigins.length > 0) {
    await server.register(cors, {
      origin: options.allowedOrigins,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      exposedHeaders: ['date', 'retry-after'],
      maxAge: 600,
    });
  }
  await registerSocketRoutes(server, services, socketRoutes);
  await registerApiReference(server, buildOpenApiDocument(routes, socketRoutes));
  for (const route of routes) registerRoute(server, services, route);
  return server;
}

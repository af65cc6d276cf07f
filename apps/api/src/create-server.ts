import { maxHeaderSize } from 'node:http';
import cors from '@fastify/cors';
import { MINUTE_MS, SECOND_MS } from '@portal/domain';
import { fastify, type FastifyBaseLogger, type FastifyInstance, LogController } from 'fastify';
import { ApiError } from './http/api-error';
import { registerApiReference } from './http/api-reference';
import { drainConnectionsOnClose } from './http/drain-connections';
import { closeMalformedConnection, sendProblem } from './http/error-handler';
import { registerJsonBodyParser } from './http/json-body';
import { createLazySerializer } from './http/lazy-serializer';
import { buildOpenApiDocument } from './http/openapi';
import { registerRoute } from './http/register-route';
import { DEFAULT_HEADERS } from './http/security-headers';
import { registerWebApps, type WebAppDirectories } from './http/web-apps';
import { registerSocketRoutes } from './live/register-socket-routes';
import { routes, socketRoutes } from './routes';
import { type ServiceOptions, startServices } from './services';

const MAX_BODY_BYTES = 64 * 1024;
const HEADERS_TIMEOUT_MS = 10 * SECOND_MS;
const SOCKET_IDLE_TIMEOUT_MS = MINUTE_MS;
/** Enough to upload a PDF of the maximum size at 1 Mbit/s. */
const REQUEST_TIMEOUT_MS = 3 * MINUTE_MS;

export interface ServerOptions extends ServiceOptions {
  /** Origins of browser apps that are served from another address than the API. */
  allowedOrigins: (string | RegExp)[];
  /** The addresses and CIDR ranges whose X-Forwarded-For header is used. */
  trustedProxies?: string[];
  webAppDirectories?: WebAppDirectories;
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
    http: { headersTimeout: HEADERS_TIMEOUT_MS, connectionsCheckingInterval: SECOND_MS },
    connectionTimeout: SOCKET_IDLE_TIMEOUT_MS,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: options.trustedProxies?.length ? options.trustedProxies : false,
    // A request that arrives on an open connection during shutdown is still served.
    return503OnClosing: false,
    exposeHeadRoutes: false,
    // Each route's schema limits its path parameters, and names the one that is too long.
    routerOptions: { maxParamLength: maxHeaderSize },
    // These errors precede the onRequest hook.
    frameworkErrors: (error, request, reply) =>
      sendProblem(error, request, reply.headers(DEFAULT_HEADERS)),
    clientErrorHandler: closeMalformedConnection,
  });

  server.decorateRequest('credential');
  registerJsonBodyParser(server);
  server.setSerializerCompiler(createLazySerializer);
  server.setErrorHandler(sendProblem);
  server.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'No route matches this method and path.');
  });
  server.addHook('onRequest', (_request, reply, done) => {
    // Clients correct a wrong device clock by this header.
    reply.header('date', services.clock.now().toUTCString());
    reply.headers(DEFAULT_HEADERS);
    done();
  });
  server.addHook('onResponse', ({ method, routeOptions, log }, reply, done) => {
    const durationMs = Math.round(reply.elapsedTime);
    log.info({ method, route: routeOptions.url, status: reply.statusCode, durationMs }, 'request');
    done();
  });
  server.addHook('onClose', stopServices);
  drainConnectionsOnClose(server);

  if (options.allowedOrigins.length > 0) {
    await server.register(cors, {
      origin: options.allowedOrigins,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      exposedHeaders: ['date', 'retry-after'],
      maxAge: 600,
    });
  }
  await registerSocketRoutes(server, services, socketRoutes);
  await registerApiReference(server, () => buildOpenApiDocument(routes, socketRoutes));
  for (const route of routes) registerRoute(server, services, route);
  if (options.webAppDirectories) registerWebApps(server, options.webAppDirectories);
  return server;
}

import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import type { FastifyInstance } from 'fastify';
import { PAGE_HEADERS } from './security-headers';

/** Serves the OpenAPI document, and an interactive page on it that loads nothing from outside. */
export async function registerApiReference(server: FastifyInstance, buildDocument: () => object) {
  // Built on the first request, to keep it out of the start.
  let document: object | undefined;
  const getDocument = () => (document ??= buildDocument());

  server.get('/openapi.json', getDocument);
  // The page requires this plugin, and gets its document from `transformSpecification`.
  await server.register(swagger, {
    mode: 'static',
    specification: { document: { openapi: '3.1.0', info: { title: '', version: '' }, paths: {} } },
  });
  await server.register(swaggerUi, {
    routePrefix: '/docs',
    transformSpecification: getDocument,
    theme: { title: 'API reference' },
    uiHooks: {
      onRequest(_request, reply, done) {
        reply.headers(PAGE_HEADERS);
        done();
      },
    },
    uiConfig: { layout: 'BaseLayout', defaultModelsExpandDepth: -1, tryItOutEnabled: true },
  });
}

import swagger, { type StaticDocumentSpec } from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import type { FastifyInstance } from 'fastify';
import { PAGE_HEADERS } from './security-headers';

/** Serves the OpenAPI document, and an interactive page on it that loads nothing from outside. */
export async function registerApiReference(server: FastifyInstance, document: object) {
  server.get('/openapi.json', () => document);
  await server.register(swagger, {
    mode: 'static',
    specification: { document: document as StaticDocumentSpec['document'] },
  });
  await server.register(swaggerUi, {
    routePrefix: '/docs',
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

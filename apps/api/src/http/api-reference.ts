import swagger, { type StaticDocumentSpec } from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import type { FastifyInstance } from 'fastify';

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
    uiConfig: { layout: 'BaseLayout', defaultModelsExpandDepth: -1, tryItOutEnabled: true },
  });
}

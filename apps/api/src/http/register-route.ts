import type { FastifyInstance } from 'fastify';
import { authenticateToken, type Credential } from '../access/credentials';
import type { Services } from '../services';
import { toSerializerSchema } from './json-schema';
import { createQueryCoercer } from './query-string';
import type { Route } from './route';

declare module 'fastify' {
  interface FastifyRequest {
    credential: Credential;
  }
}

export function toFastifyUrl(path: string): string {
  return path.replace(/\{(\w+)\}/g, ':$1');
}

export function findBearerToken(authorization = ''): string | undefined {
  return /^Bearer +(\S+)$/i.exec(authorization)?.[1];
}

export function registerRoute(server: FastifyInstance, services: Services, route: Route): void {
  const coerceQuery = createQueryCoercer(route.query);
  server.route<{ Querystring: Record<string, unknown> }>({
    method: route.method,
    url: toFastifyUrl(route.path),
    // The serializer drops every field that the response schema does not list.
    schema: route.response && { response: { [route.status]: toSerializerSchema(route.response) } },
    // Runs before the body is read, so that a stranger's upload is never buffered.
    async onRequest(request) {
      const token = findBearerToken(request.headers.authorization);
      request.credential = await authenticateToken(services, route.audience, token);
    },
    async handler({ params, query, headers, body, credential, ip }, reply) {
      const result = await route.execute(services, {
        params,
        query: coerceQuery(query),
        headers,
        body,
        credential,
        clientAddress: ip,
      });
      return reply.status(route.status).send(result);
    },
  });
}

import multipart from '@fastify/multipart';
import type { FastifyInstance } from 'fastify';
import { authenticateToken, type Credential } from '../access/credentials';
import type { Services } from '../services';
import { normalizeClientAddress } from './client-address';
import { toSerializerSchema } from './json-schema';
import { readMultipartBody } from './multipart-body';
import { createQueryCoercer } from './query-string';
import type { Route } from './route';

declare module 'fastify' {
  interface FastifyRequest {
    credential: Credential;
  }
}

/** A browser must never render an uploaded file in the API's origin. */
const DOWNLOAD_HEADERS = {
  'content-disposition': 'attachment',
  'x-content-type-options': 'nosniff',
};

export function toFastifyUrl(path: string): string {
  return path.replace(/\{(\w+)\}/g, ':$1');
}

export function findBearerToken(authorization = ''): string | undefined {
  return /^Bearer +(\S+)$/i.exec(authorization)?.[1];
}

function addRoute(server: FastifyInstance, services: Services, route: Route): void {
  const { upload, responseMediaType } = route;
  const jsonResponse = responseMediaType ? undefined : route.response;
  const coerceQuery = createQueryCoercer(route.query);
  server.route<{ Querystring: Record<string, unknown> }>({
    method: route.method,
    url: toFastifyUrl(route.path),
    // The serializer drops every field that the response schema does not list.
    schema: jsonResponse && { response: { [route.status]: toSerializerSchema(jsonResponse) } },
    // Runs before the body is read, so that a stranger's upload is never buffered.
    async onRequest(request) {
      const token = findBearerToken(request.headers.authorization);
      request.credential = await authenticateToken(services, route.audience, token);
    },
    async handler(request, reply) {
      const { params, query, headers, credential, ip } = request;
      const isUpload = upload !== undefined && request.isMultipart();
      const body = isUpload ? await readMultipartBody(request, upload.maxFileBytes) : request.body;
      const result = await route.execute(services, {
        params,
        query: coerceQuery(query),
        headers,
        body,
        isUpload,
        credential,
        clientAddress: normalizeClientAddress(ip),
      });
      if (responseMediaType) reply.type(responseMediaType).headers(DOWNLOAD_HEADERS);
      return reply.status(route.status).send(result);
    },
  });
}

export function registerRoute(server: FastifyInstance, services: Services, route: Route): void {
  if (route.upload) {
    // Encapsulated, so that every other route answers a multipart body with 415.
    server.register(async (uploadContext) => {
      await uploadContext.register(multipart);
      addRoute(uploadContext, services, route);
    });
  } else {
    addRoute(server, services, route);
  }
}

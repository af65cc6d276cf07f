import multipart from '@fastify/multipart';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { authenticateToken, type Credential } from '../access/credentials';
import type { Services } from '../services';
import { releaseOnClose } from './capacity-limiter';
import { normalizeClientAddress } from './client-address';
import { Download, sendDownload } from './download';
import { toSerializerSchema } from './json-schema';
import { estimateUploadBytes, readMultipartBody } from './multipart-body';
import { createQueryCoercer } from './query-string';
import type { Route } from './route';

declare module 'fastify' {
  interface FastifyRequest {
    credential: Credential;
  }
}

interface RouteTypes {
  Querystring: Record<string, unknown>;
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
  const { capacityLimiter } = services;
  const { upload, responseMediaType } = route;
  const jsonResponse = responseMediaType ? undefined : route.response;
  const coerceQuery = createQueryCoercer(route.query);

  function executeRoute(request: FastifyRequest<RouteTypes>, body: unknown, isUpload: boolean) {
    const { params, query, headers, credential, ip } = request;
    return route.execute(services, {
      params,
      query: coerceQuery(query),
      headers,
      body,
      isUpload,
      credential,
      clientAddress: normalizeClientAddress(ip),
      userAgent: headers['user-agent'] ?? '',
    });
  }

  async function processUpload(
    request: FastifyRequest<RouteTypes>,
    reply: FastifyReply,
    body: unknown,
  ) {
    const release =
      upload?.capacity && capacityLimiter.reserveCapacity(upload.capacity, request.credential);
    // Node closes an idle socket unless its timeout has a listener, and a large import takes longer.
    const ignoreTimeout = () => undefined;
    reply.raw.on('timeout', ignoreTimeout);
    try {
      return await executeRoute(request, body, true);
    } finally {
      reply.raw.off('timeout', ignoreTimeout);
      release?.();
    }
  }

  /** The file stays in memory until the handler returns, even if the client has disconnected. */
  async function executeUpload(
    request: FastifyRequest<RouteTypes>,
    reply: FastifyReply,
    maxFileBytes: number,
  ) {
    const byteCount = estimateUploadBytes(request, maxFileBytes);
    const release = capacityLimiter.reserveCapacity('uploadBytes', request.credential, byteCount);
    try {
      return await processUpload(request, reply, await readMultipartBody(request, maxFileBytes));
    } finally {
      release();
    }
  }

  server.route<RouteTypes>({
    method: route.method,
    url: toFastifyUrl(route.path),
    bodyLimit: route.maxBodyBytes,
    // The serializer drops every field that the response schema does not list.
    schema: jsonResponse && { response: { [route.status]: toSerializerSchema(jsonResponse) } },
    // Runs before the body is read, so that a stranger's upload is never buffered.
    async onRequest(request) {
      const token = findBearerToken(request.headers.authorization);
      request.credential = await authenticateToken(services, route.audience, token);
    },
    async handler(request, reply) {
      if (responseMediaType) {
        releaseOnClose(reply, capacityLimiter.reserveCapacity('downloads', request.credential));
      }
      const result =
        upload && request.isMultipart()
          ? await executeUpload(request, reply, upload.maxFileBytes)
          : await executeRoute(request, request.body, false);
      if (responseMediaType) reply.type(responseMediaType).headers(DOWNLOAD_HEADERS);
      reply.status(route.status);
      return result instanceof Download ? sendDownload(reply, result) : reply.send(result);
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

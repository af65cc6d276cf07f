import { maxHeaderSize, STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import type { Problem } from '@portal/domain';
import type { ConnectionError, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseUnavailable } from '../db/errors';
import { ApiError, RateLimitError } from './api-error';

const PROBLEM_MEDIA_TYPE = 'application/problem+json';

function toApiError(error: FastifyError | ApiError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  switch (error.code) {
    case 'FST_ERR_CTP_BODY_TOO_LARGE':
      return new ApiError(
        'body_too_large',
        `body must be at most ${request.routeOptions.bodyLimit} bytes.`,
      );
    case 'FST_ERR_CTP_INVALID_MEDIA_TYPE':
      return new ApiError(
        'unsupported_media_type',
        'Content-Type must be application/json, or multipart/form-data where a route takes a file.',
      );
    case 'FST_ERR_CTP_INVALID_JSON_BODY':
      return new ApiError('malformed_request', 'body must be valid JSON.');
    case 'FST_ERR_CTP_INVALID_CONTENT_LENGTH':
      return new ApiError('malformed_request', 'body must match Content-Length.');
    case 'FST_ERR_BAD_URL':
      return new ApiError('malformed_request', 'The URL has an invalid percent-encoding.');
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError('malformed_request', `The request is malformed (${error.code}).`);
  }
  if (isDatabaseUnavailable(error)) {
    request.log.warn({ err: error }, 'database unavailable');
    return new ApiError('unavailable', 'The database is unreachable.');
  }
  request.log.error({ err: error }, 'request failed');
  return new ApiError('internal_error', `Request ${request.id} failed on the server.`);
}

function toProblem({ status, code, message, fieldErrors }: ApiError): Problem {
  return {
    type: 'about:blank',
    title: STATUS_CODES[status] ?? 'Error',
    status,
    code,
    detail: message,
    errors: fieldErrors,
  };
}

/** Answers every error as an RFC 9457 problem. */
export function sendProblem(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const problem = toProblem(toApiError(error, request));
  if (error instanceof RateLimitError) reply.header('retry-after', error.retryAfterSeconds);
  if (problem.status === 401) reply.header('www-authenticate', 'Bearer');
  reply.status(problem.status).type(PROBLEM_MEDIA_TYPE).send(problem);
}

/** Answers a request that Node's HTTP parser refused, such as one with a NUL in a header. */
export function closeMalformedConnection(error: Partial<ConnectionError>, socket: Socket): void {
  const isParseError = error.code?.startsWith('HPE_');
  if (isParseError && socket.writable) {
    const detail =
      error.code === 'HPE_HEADER_OVERFLOW'
        ? `The URL and headers must be at most ${maxHeaderSize} bytes.`
        : 'The URL, a header or the message framing is not valid HTTP.';
    const body = JSON.stringify(toProblem(new ApiError('malformed_request', detail)));
    const head = [
      'HTTP/1.1 400 Bad Request',
      'Connection: close',
      `Content-Type: ${PROBLEM_MEDIA_TYPE}`,
      `Content-Length: ${Buffer.byteLength(body)}`,
    ];
    socket.write([...head, '', body].join('\r\n'));
  }
  socket.destroy();
}

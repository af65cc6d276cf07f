import { STATUS_CODES } from 'node:http';
import type { Problem } from '@portal/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError, RateLimitError } from './api-error';

function toApiError(error: FastifyError | ApiError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  switch (error.code) {
    case 'FST_ERR_CTP_BODY_TOO_LARGE':
      return new ApiError(
        'body_too_large',
        `body must be at most ${request.routeOptions.bodyLimit} bytes.`,
      );
    case 'FST_ERR_CTP_INVALID_MEDIA_TYPE':
      return new ApiError('unsupported_media_type', 'Content-Type must be application/json.');
    case 'FST_ERR_CTP_EMPTY_JSON_BODY':
    case 'FST_ERR_CTP_INVALID_JSON_BODY':
      return new ApiError('malformed_request', 'body must be valid JSON.');
    case 'FST_ERR_CTP_INVALID_CONTENT_LENGTH':
      return new ApiError('malformed_request', 'body must be UTF-8 and match Content-Length.');
    case 'FST_ERR_BAD_URL':
      return new ApiError('malformed_request', 'The URL has an invalid percent-encoding.');
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError('malformed_request', `The request is malformed (${error.code}).`);
  }
  request.log.error({ err: error }, 'request failed');
  return new ApiError('internal_error', `Request ${request.id} failed on the server.`);
}

/** Answers every error as an RFC 9457 problem. */
export function sendProblem(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, code, message, fieldErrors } = toApiError(error, request);
  const problem: Problem = {
    type: 'about:blank',
    title: STATUS_CODES[status] ?? 'Error',
    status,
    code,
    detail: message,
    errors: fieldErrors,
  };
  if (error instanceof RateLimitError) reply.header('retry-after', error.retryAfterSeconds);
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  reply.status(status).type('application/problem+json').send(problem);
}

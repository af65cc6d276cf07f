import type { MultipartValue } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { ApiError } from './api-error';

const MEBIBYTE = 1024 * 1024;
const MAX_FIELD_COUNT = 16;
const MAX_FIELD_BYTES = 64 * 1024;

function createFileTooLargeError(maxFileBytes: number): ApiError {
  const detail = `file must be at most ${maxFileBytes / MEBIBYTE} MB (${maxFileBytes} bytes).`;
  return new ApiError('body_too_large', detail);
}

function readField({ value, valueTruncated }: MultipartValue): unknown {
  if (valueTruncated) {
    throw new ApiError('body_too_large', `A text field must be at most ${MAX_FIELD_BYTES} bytes.`);
  }
  if (typeof value !== 'string') return value;
  // The parser decodes each invalid byte as U+FFFD.
  if (value.includes('\uFFFD')) {
    throw new ApiError('malformed_request', 'Text fields must be encoded as UTF-8.');
  }
  // FormData sends every line break as CRLF.
  return value.replaceAll('\r\n', '\n');
}

async function readParts(request: FastifyRequest, fileSize: number) {
  const limits = { files: 1, fileSize, fields: MAX_FIELD_COUNT, fieldSize: MAX_FIELD_BYTES };
  const values = new Map<string, unknown>();
  for await (const part of request.parts({ limits })) {
    if (values.has(part.fieldname)) {
      throw new ApiError('malformed_request', 'body must not repeat a field.');
    }
    values.set(part.fieldname, part.type === 'file' ? await part.toBuffer() : readField(part));
  }
  return Object.fromEntries(values);
}

/** An upload without a Content-Length counts as one of `maxFileBytes`. */
export function estimateUploadBytes({ headers }: FastifyRequest, maxFileBytes: number): number {
  return Math.min(Number(headers['content-length'] ?? maxFileBytes), maxFileBytes);
}

/** Reads a `multipart/form-data` body into memory: text fields as strings, one file as bytes. */
export async function readMultipartBody(
  request: FastifyRequest,
  maxFileBytes: number,
): Promise<Record<string, unknown>> {
  const maxBodyBytes = maxFileBytes + MAX_FIELD_COUNT * MAX_FIELD_BYTES;
  if (Number(request.headers['content-length']) > maxBodyBytes) {
    throw createFileTooLargeError(maxFileBytes);
  }
  try {
    return await readParts(request, maxFileBytes);
  } catch (error) {
    // Discards the rest, because many clients read the response only after sending the body.
    request.raw.unpipe().resume();
    if (error instanceof ApiError) throw error;
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw createFileTooLargeError(maxFileBytes);
    }
    throw new ApiError(
      'malformed_request',
      `body must be complete multipart/form-data with at most 1 file and ${MAX_FIELD_COUNT} text fields.`,
    );
  }
}

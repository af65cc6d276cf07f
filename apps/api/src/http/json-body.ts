import { isUtf8 } from 'node:buffer';
import type { FastifyInstance } from 'fastify';
import { ApiError } from './api-error';

/** Accepts a JSON object as the only body. Many clients send the Content-Type without a body. */
export function registerJsonBodyParser(server: FastifyInstance): void {
  const parseJson = server.getDefaultJsonParser('error', 'error');
  server.removeAllContentTypeParsers();
  server.addContentTypeParser<Buffer>(
    'application/json',
    { parseAs: 'buffer' },
    (request, bytes, done) => {
      const text = bytes.toString().trim() || '{}';
      if (!isUtf8(bytes)) {
        // Decoding would replace each accented letter of a Latin-1 name with U+FFFD.
        done(new ApiError('malformed_request', 'body must be encoded as UTF-8.'));
      } else if (!text.startsWith('{')) {
        // An object schema whose fields are all optional would accept an array.
        done(new ApiError('malformed_request', 'body must be a JSON object.'));
      } else {
        void parseJson(request, text, done);
      }
    },
  );
}

import { isUtf8 } from 'node:buffer';
import type { FastifyInstance } from 'fastify';
import { ApiError } from './api-error';

/** Fits 20,000 characters from a client that escapes each one as a surrogate pair, in 12 bytes. */
export const MAX_LONG_TEXT_BODY_BYTES = 256 * 1024;
const MAX_NESTING_DEPTH = 32;
/** Validation creates an issue for each invalid value, which costs far more than parsing it. */
const MAX_VALUE_COUNT = 5000;

/** Scans `text` without parsing it. Returns the detail of the first limit that it exceeds. */
function findExceededLimit(text: string): string | undefined {
  let depth = 0;
  let valueCount = 1;
  let isInString = false;
  for (let index = 0; index < text.length; index += 1) {
    const character = text[index];
    if (character === '\\') index += 1;
    if (character === '"') isInString = !isInString;
    if (isInString) continue;

    if (character === '{' || character === '[') depth += 1;
    if (character === '}' || character === ']') depth -= 1;
    if (character === ',') valueCount += 1;
    if (depth > MAX_NESTING_DEPTH) return `body must nest at most ${MAX_NESTING_DEPTH} levels.`;
    if (valueCount > MAX_VALUE_COUNT) return `body must have at most ${MAX_VALUE_COUNT} values.`;
  }
  return undefined;
}

function findRefusalDetail(bytes: Buffer, text: string): string | undefined {
  // Decoding would replace each accented letter of a Latin-1 name with U+FFFD.
  if (!isUtf8(bytes)) return 'body must be encoded as UTF-8.';
  // An object schema whose fields are all optional would accept an array.
  if (!text.startsWith('{')) return 'body must be a JSON object.';
  return findExceededLimit(text);
}

/** Accepts a JSON object as the only body. Many clients send the Content-Type without a body. */
export function registerJsonBodyParser(server: FastifyInstance): void {
  const parseJson = server.getDefaultJsonParser('error', 'error');
  server.removeAllContentTypeParsers();
  server.addContentTypeParser<Buffer>(
    'application/json',
    { parseAs: 'buffer' },
    (request, bytes, done) => {
      const text = bytes.toString().trim() || '{}';
      const refusalDetail = findRefusalDetail(bytes, text);
      if (refusalDetail) done(new ApiError('malformed_request', refusalDetail));
      else void parseJson(request, text, done);
    },
  );
}

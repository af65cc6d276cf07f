import * as v from 'valibot';
import { failWith } from '../fields/field-errors';
import { FileSchema } from '../fields/file';

export const MAX_PDF_BYTES = 20 * 1024 * 1024;
/** PDF readers accept a header that follows other bytes, such as a byte order mark. */
const HEADER_SEARCH_BYTES = 1024;

function hasPdfHeader(bytes: Uint8Array): boolean {
  return /%PDF-\d/.test(String.fromCharCode(...bytes.subarray(0, HEADER_SEARCH_BYTES)));
}

/** Checks the content, because file names and media types are often wrong. */
export const PdfFileSchema = v.pipe(
  FileSchema,
  v.check((bytes) => hasPdfHeader(bytes), failWith('invalid_pdf')),
);

import { isUtf8 } from 'node:buffer';
import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { InvalidFileError } from '../errors';

export type TableContent = { format: 'xlsx'; bytes: Uint8Array } | { format: 'csv'; text: string };
export type FileContent = TableContent | { format: 'fhir'; text: string };

const ZIP_SIGNATURE = 'PK\x03\x04';
const EXPORT_ADVICE = 'Export the data as CSV, .xlsx or FHIR JSON.';
const UNSUPPORTED_FORMATS = [
  { signature: '%PDF', detail: `The file is a PDF. ${EXPORT_ADVICE}` },
  {
    signature: '\xD0\xCF\x11\xE0',
    detail:
      'The file is an old .xls workbook or has a password. Save it as .xlsx or CSV, without a password.',
  },
  { signature: '\x1F\x8B', detail: 'The file is a gzip archive. Extract it first.' },
];

/** Identifies the format by content, because exports often have a misleading file extension. */
export function readFileContent(bytes: Uint8Array): FileContent {
  const prefix = String.fromCharCode(...bytes.subarray(0, 4));
  if (prefix === ZIP_SIGNATURE) return { format: 'xlsx', bytes };
  const unsupported = UNSUPPORTED_FORMATS.find(({ signature }) => prefix.startsWith(signature));
  if (unsupported) throw new InvalidFileError(unsupported.detail);

  // The Encoding Standard's "decode": a byte-order mark overrides the given encoding.
  const text = legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252');
  if (text.trim() === '') throw new InvalidFileError('The file is empty. Export it again.');
  if (text.slice(0, 16).includes('\0')) {
    throw new InvalidFileError(`The file is not text in a supported encoding. ${EXPORT_ADVICE}`);
  }
  if (/^\s*</.test(text)) throw new InvalidFileError(`The file is XML or HTML. ${EXPORT_ADVICE}`);
  const isJson = /^\s*(\[\s*)?\{/.test(text) || /^\{"resourceType"/m.test(text);
  return { format: isJson ? 'fhir' : 'csv', text };
}

import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { CsvError, type Info, type Options, parse } from 'csv-parse';
import { parse as parseSync } from 'csv-parse/sync';
import { InvalidFileError } from '../../errors';
import { assertRowCount } from '../row-reader';

export interface CsvSource {
  text: string;
  delimiter: string;
}

export interface TableRow {
  /** 1-based, as a spreadsheet shows it: empty rows count, and line breaks in a cell do not. */
  row: number;
  cells: string[];
}

export interface PreviewRow extends TableRow {
  endByteOffset: number;
}

export interface DataRow extends TableRow {
  /** The share of the table that has been read with this row, from 0 to 1. */
  readFraction: number;
}

const CHUNK_BYTES = 16 * 1024;
const PREVIEW_LENGTH = 64 * 1024;
/** The header must be among this many rows. */
export const PREVIEW_ROW_COUNT = 50;

function getParserOptions(delimiter: string) {
  return {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    skip_empty_lines: true,
    // Allows a space before an opening quote.
    ltrim: delimiter !== '\t',
  } satisfies Options;
}

function countRows({ records, empty_lines }: Info): number {
  return records + empty_lines;
}

/** Parses the first rows, ignoring the errors that a wrong `delimiter` causes. */
export function previewCsv({ text, delimiter }: CsvSource): PreviewRow[] {
  const rows: PreviewRow[] = [];
  parseSync(text.slice(0, PREVIEW_LENGTH), {
    ...getParserOptions(delimiter),
    skip_records_with_error: true,
    to: PREVIEW_ROW_COUNT,
    on_record: (cells, info) => {
      rows.push({ row: countRows(info), cells, endByteOffset: info.bytes });
      return cells;
    },
  });
  return rows;
}

async function* splitIntoChunks(bytes: Buffer): AsyncGenerator<Buffer> {
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    yield bytes.subarray(offset, offset + CHUNK_BYTES);
    await setImmediate();
  }
}

/** Parses the rows below `header`. */
export async function* parseCsv(
  { text, delimiter }: CsvSource,
  header: PreviewRow,
): AsyncGenerator<DataRow> {
  const bytes = Buffer.from(text).subarray(header.endByteOffset);
  const chunks = splitIntoChunks(bytes);
  const parser = Readable.from(chunks).pipe(parse({ ...getParserOptions(delimiter), info: true }));
  const records: AsyncIterable<{ record: string[]; info: Info }> = parser;
  try {
    for await (const { record, info } of records) {
      assertRowCount(info.records);
      const row = header.row + countRows(info);
      yield { row, cells: record, readFraction: info.bytes / bytes.length };
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new InvalidFileError(
      `Row ${header.row + countRows(parser.info) + 1} has a quotation mark that is never closed, so the rows after it cannot be told apart. Close or remove it.`,
    );
  }
}

import { setImmediate } from 'node:timers/promises';
import { InvalidFileError } from '../../errors';
import type { TableContent } from '../file-content';
import { cleanText, toKeyword } from '../values/text';
import {
  type CsvSource,
  type DataRow,
  parseCsv,
  previewCsv,
  type PreviewRow,
  type TableRow,
} from './parse-csv';
import { readWorkbook } from './read-workbook';

export interface Table {
  /** The headers, each non-empty and unique. */
  columns: string[];
  /** The first few rows below the header. */
  sampleRows: TableRow[];
  /** The rows below the header, without empty rows and repeated headers. Iterable once. */
  rows: AsyncIterable<DataRow>;
}

/** Rates `cells` as the expected header row: 0 if none is recognized, and 1 or more for each. */
export type HeaderScorer = (cells: string[]) => number;

interface TableSource extends CsvSource {
  sheetName?: string;
}

interface HeaderCandidate extends PreviewRow {
  source: TableSource;
  score: number;
  rank: number;
}

export const DELIMITERS = [',', ';', '\t', '|'];
/** Excel's delimiter declaration, which it does not show as a row. */
const SEPARATOR_LINE = /^"?sep=(.)"?[,;\t]*(?:\r\n|\n|\r)/i;
const NUMBER_OR_DATE = /^\d[\d\s/.:TZ-]*$/;
/** One recognized header outranks this many unrecognized ones. */
const SCORE_WEIGHT = 2;
const MAX_COLUMN_COUNT = 1000;

async function listSources(content: TableContent): Promise<TableSource[]> {
  if (content.format === 'xlsx') {
    const sheets = await readWorkbook(content.bytes);
    return sheets.map(({ name, csv }) => ({ sheetName: name, text: csv, delimiter: ',' }));
  }
  const [line = '', declaredDelimiter] = SEPARATOR_LINE.exec(content.text) ?? [];
  const text = content.text.slice(line.length);
  const delimiters = declaredDelimiter ? [declaredDelimiter] : DELIMITERS;
  return delimiters.map((delimiter) => ({ text, delimiter }));
}

function listHeaderCandidates(source: TableSource, scoreHeader: HeaderScorer): HeaderCandidate[] {
  return previewCsv(source).flatMap((row) => {
    const labels = row.cells.map(cleanText).filter(Boolean);
    if (labels.length === 0) return [];
    const score = scoreHeader(labels);
    return { ...row, source, score, rank: score * SCORE_WEIGHT + labels.length };
  });
}

export function assertColumnCount(columnCount: number): void {
  if (columnCount <= MAX_COLUMN_COUNT) return;
  throw new InvalidFileError(
    `The file has more than ${MAX_COLUMN_COUNT} columns. Delete those that are not needed.`,
  );
}

function selectHeader(candidates: HeaderCandidate[]): HeaderCandidate {
  const [header, ...others] = candidates.toSorted((first, second) => second.rank - first.rank);
  if (!header || (header.score < 2 && header.cells.some((cell) => NUMBER_OR_DATE.test(cell)))) {
    throw new InvalidFileError('The file has no header row. Add a row that names the columns.');
  }
  assertColumnCount(header.cells.length);
  const { sheetName } = header.source;
  const tied = others.find(
    ({ source, rank }) => source.sheetName !== sheetName && rank === header.rank,
  );
  if (sheetName && tied?.source.sheetName) {
    throw new InvalidFileError(
      `The sheets "${sheetName}" and "${tied.source.sheetName}" could both be meant. Save each one as its own file.`,
    );
  }
  return header;
}

function nameColumns(headerCells: string[]): string[] {
  const labels = headerCells.map(cleanText);
  return labels.map((label, index) => {
    if (label === '') return `(column ${index + 1})`;
    return labels.indexOf(label) === index ? label : `${label} (column ${index + 1})`;
  });
}

async function* readDataRows(header: HeaderCandidate): AsyncGenerator<DataRow> {
  const keywords = header.cells.map(toKeyword);
  for await (const dataRow of parseCsv(header.source, header)) {
    const { cells } = dataRow;
    if (cells.every((cell) => cleanText(cell) === '')) continue;
    const isHeader = keywords.every((keyword, index) => keyword === toKeyword(cells[index] ?? ''));
    if (!isHeader) yield dataRow;
  }
}

/** Selects the sheet, the delimiter and the header row that `scoreHeader` rates highest. */
export async function readTable(content: TableContent, scoreHeader: HeaderScorer): Promise<Table> {
  const candidates: HeaderCandidate[] = [];
  for (const source of await listSources(content)) {
    candidates.push(...listHeaderCandidates(source, scoreHeader));
    await setImmediate();
  }
  const header = selectHeader(candidates);
  return {
    columns: nameColumns(header.cells),
    sampleRows: previewCsv(header.source).filter(({ row }) => row > header.row),
    rows: readDataRows(header),
  };
}

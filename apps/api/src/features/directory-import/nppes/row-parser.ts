import { MAX_NAME_LENGTH } from '@portal/domain';
import { InvalidFileError, InvalidRowError } from '../../imports/errors';
import { PREVIEW_ROW_COUNT } from '../../imports/readers/table/parse-csv';
import { assertColumnCount, DELIMITERS } from '../../imports/readers/table/read-table';
import { cleanText, readText } from '../../imports/readers/values/text';
import { assertRequiredHeaders, recognizeHeaders } from './columns';
import type { Line } from './read-lines';

/** Returns the cleaned cell under a used header, or '' if the file has no such column. */
export type CellReader = (header: string) => string;

export interface RowParser {
  /** False for the header, its repetitions, the rows above it and empty rows. */
  isDataRow: (line: Line) => boolean;
  parseRow: (line: Line) => CellReader;
}

const REPLACEMENT_CHARACTER = '\uFFFD';

/**
 * Matches one CSV row and captures only its used cells. A general parser allocates all 330, which
 * would take most of the import's time. NPPES cells hold no line break, so a row is one line and
 * an unclosed quotation mark affects no other row.
 */
function buildRowPattern(headers: (string | undefined)[], delimiter: string): RegExp {
  const cell = ` *"[^"]*(?:""[^"]*)*" *|(?! *")[^${delimiter}]*`;
  const cells = headers.map((header) => (header ? `(${cell})` : `(?:${cell})`));
  return new RegExp(`^${cells.join(`[${delimiter}]`)}(?:[${delimiter}](?:"")?)*$`);
}

function unquoteCell(cell: string): string {
  return cell.startsWith('"') ? cell.slice(1, -1).replaceAll('""', '"') : cell;
}

function findHeaderLine(lines: Line[]) {
  for (const line of lines.slice(0, PREVIEW_ROW_COUNT)) {
    for (const delimiter of DELIMITERS) {
      const headers = recognizeHeaders(line.text.split(delimiter));
      if (headers.some(Boolean)) return { ...line, delimiter, headers };
    }
  }
  throw new InvalidFileError(
    'The file has no NPPES header row, with columns such as "NPI". Import the npidata_pfile CSV of the NPPES download.',
  );
}

/** `firstLines` must include the header row. */
export function createRowParser(firstLines: Line[]): RowParser {
  const { headers, delimiter, ...headerLine } = findHeaderLine(firstLines);
  assertRequiredHeaders(headers);
  assertColumnCount(headers.length);
  const rowPattern = buildRowPattern(headers, delimiter);
  const groupNumbers = new Map(headers.filter(Boolean).map((header, index) => [header, index + 1]));
  const malformedRowReason = `The row does not have the header's ${headers.length} columns. It is truncated, or has a stray delimiter, quotation mark or line break.`;

  return {
    isDataRow: ({ row, text }) =>
      row > headerLine.row && text !== headerLine.text && /\w/.test(text),
    parseRow({ text }) {
      const groups = rowPattern.exec(text);
      if (!groups) throw new InvalidRowError(malformedRowReason);
      return (header) => {
        const groupNumber = groupNumbers.get(header);
        const cell = groupNumber && groups[groupNumber];
        return cell && cell !== '""' ? cleanText(unquoteCell(cell.trim())) : '';
      };
    },
  };
}

/** Returns `text`, or rejects the row with a reason that names `label`. */
export function requireText(label: string, text: string): string {
  if (!readText({ label, text }, MAX_NAME_LENGTH)) throw new InvalidRowError(`${label} is empty.`);
  if (text.includes(REPLACEMENT_CHARACTER)) {
    throw new InvalidRowError(`${label} has an undecodable character. Save the file as UTF-8.`);
  }
  return text;
}

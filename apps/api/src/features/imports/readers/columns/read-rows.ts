import { getDateOrder, IMPORT_FIELDS, type ImportField, type ImportMapping } from '@portal/domain';
import { BATCH_SIZE } from '../../batches';
import { InvalidFileError } from '../../errors';
import type { ImportFileOptions, ImportRow } from '../../records';
import { toProgress } from '../../report';
import { createFileContext, type FileContext, readRow } from '../row-reader';
import type { Table } from '../table/read-table';
import { cleanText, type FieldValues } from '../values/text';
import { readAppointment } from './appointment-record';
import { readPatient, readProvider } from './person-records';

interface MappedColumn {
  field: ImportField;
  header: string;
  index: number;
}

const RECORD_READERS = {
  patients: readPatient,
  providers: readProvider,
  appointments: readAppointment,
};
const DATE_FIELDS = ['dateOfBirth', 'deceased', 'startsAt', 'date', 'endsAt'] as const;

const EXTRA_CELLS_REASON =
  'The row has more cells than the header. Look for a stray separator or quotation mark.';

const FOOTER =
  /^((grand |sub)?totals?\b|(record |row )?count\b|page \d|end of\b|(report )?(generated|printed|exported|run (on|by|date))\b|confidential|source:|notes?:|\(?\d+ (rows?|records?|patients?|providers?|appointments?)\b|# |[-=_*+]{3,}$)/i;
const MAX_FOOTER_LABEL_COUNT = 2;
const NULL_MARKER = /^(null|\\N|n\/a|na|nan|nat|none|unknown|-+|0000-00-00|\*\* unknown.*)$/i;
/** Null, Na and Nan are real names. */
const NAME_FIELDS: ImportField[] = ['firstName', 'lastName'];
/** ="0012" and '0012 both keep a spreadsheet from reading text as a number or formula. */
const TEXT_ESCAPE = /^="(.*)"$|^'([\d=+@-].*)$/;

function isFooter(cells: string[]): boolean {
  const firstText = cells.find((cell) => cell.trim() !== '') ?? '';
  if (!FOOTER.test(firstText.trim())) return false;
  const texts = cells.map((cell) => cell.trim()).filter(Boolean);
  // A patient named Total has a date of birth, and a row of sums has only numbers.
  const labels = texts.filter((text) => !/^([\d.,$%]+|[-=_*+]+)$/.test(text));
  return labels.length <= MAX_FOOTER_LABEL_COUNT;
}

function getFieldValues(cells: string[], columns: MappedColumn[]): FieldValues {
  const values: FieldValues = {};
  for (const { field, header, index } of columns) {
    const text = cleanText(cells[index] ?? '').replace(TEXT_ESCAPE, '$1$2');
    const isNull = NULL_MARKER.test(text) && !NAME_FIELDS.includes(field);
    values[field] = { label: `"${header}"`, text: isNull ? '' : text };
  }
  return values;
}

function getMappedCells(cells: string[], columns: MappedColumn[]): Record<string, string> {
  return Object.fromEntries(columns.map(({ header, index }) => [header, cells[index] ?? '']));
}

function assertDateOrder(row: number, values: FieldValues, { dates, country }: FileContext): void {
  for (const field of DATE_FIELDS) {
    const value = values[field];
    if (!value || !dates.contradictsDateOrder(value.text)) continue;
    const firstPart = getDateOrder(country) === 'mdy' ? 'month' : 'day';
    throw new InvalidFileError(
      `Row ${row} has ${value.text} in ${value.label}, but dates in the practice's country (${country}) have the ${firstPart} first, so other rows could be misread. Write the dates as YYYY-MM-DD.`,
    );
  }
}

/** Discards footers and the unmapped columns. */
export async function* readRows(
  table: Table,
  mapping: ImportMapping,
  options: ImportFileOptions,
): AsyncGenerator<ImportRow> {
  const { kind, keepCells, onProgress } = options;
  const fileContext = createFileContext(options);
  const columns = table.columns.flatMap((header, index) =>
    IMPORT_FIELDS[kind]
      .filter((field) => mapping[field] === header)
      .map((field) => ({ field, header, index })),
  );
  let rowCount = 0;
  for await (const { row, cells, readFraction } of table.rows) {
    if (isFooter(cells)) continue;
    rowCount += 1;
    if (rowCount % BATCH_SIZE === 0) onProgress?.(toProgress('reading', rowCount, readFraction));
    const values = getFieldValues(cells, columns);
    assertDateOrder(row, values, fileContext);
    if (cells.slice(table.columns.length).some((cell) => cell.trim() !== '')) {
      // Shifted cells may belong to unmapped columns, so they are not returned.
      yield { type: 'rejection', row, reason: EXTRA_CELLS_REASON };
      continue;
    }
    const origin = keepCells ? { row, cells: getMappedCells(cells, columns) } : { row };
    yield readRow(origin, fileContext, (context) => RECORD_READERS[kind](values, context));
  }
}

import {
  IMPORT_FIELDS,
  type ImportField,
  type ImportKind,
  type ImportMapping,
} from '@portal/domain';
import type { Table } from '../table/read-table';
import { cleanText, type SourceValue } from '../values/text';

export type FieldValues = Partial<Record<ImportField, SourceValue>>;

export interface MappedRow {
  row: number;
  /** The original text of the mapped columns, by header. */
  cells: Record<string, string>;
  hasExtraCells: boolean;
}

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

/** Discards footers and the unmapped columns. */
export async function* readMappedRows(
  table: Table,
  mapping: ImportMapping,
): AsyncGenerator<MappedRow> {
  const mappedColumns = Object.values(mapping);
  const indexedColumns = [...table.columns.entries()].filter(([, column]) =>
    mappedColumns.includes(column),
  );
  for await (const { row, cells } of table.rows) {
    if (isFooter(cells)) continue;
    const mappedCells: MappedRow['cells'] = {};
    for (const [index, column] of indexedColumns) mappedCells[column] = cells[index] ?? '';
    const hasExtraCells = cells.slice(table.columns.length).some((cell) => cell.trim() !== '');
    yield { row, cells: mappedCells, hasExtraCells };
  }
}

export function getFieldValues(
  row: MappedRow,
  kind: ImportKind,
  mapping: ImportMapping,
): FieldValues {
  const values: FieldValues = {};
  for (const field of IMPORT_FIELDS[kind]) {
    const column = mapping[field];
    if (!column) continue;
    const text = cleanText(row.cells[column] ?? '').replace(TEXT_ESCAPE, '$1$2');
    const isNull = NULL_MARKER.test(text) && !NAME_FIELDS.includes(field);
    values[field] = { label: `"${column}"`, text: isNull ? '' : text };
  }
  return values;
}

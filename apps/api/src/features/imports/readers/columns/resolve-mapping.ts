import {
  IMPORT_FIELDS,
  type ImportField,
  type ImportKind,
  type ImportMapping,
} from '@portal/domain';
import type { ImportFileOptions } from '../../records';
import type { HeaderScorer, Table } from '../table/read-table';
import { cleanText, toKeyword } from '../values/text';
import { splitDateTime } from '../values/written-time';
import { findOtherKind, listMissingColumns, recognizeColumns } from './recognize-columns';

/** Ranks a header row with every required column above any without. */
const COMPLETE_HEADER_SCORE = 1000;

const isIdentifier = (text: string) => /\d/.test(text) && !/[ ,]/.test(text);
const isDateAndTime = (text: string) => Object.values(splitDateTime(text)).every(Boolean);

/** A column such as "Patient" or "Start time" holds `actualField` if most of its values match. */
const AMBIGUOUS_VISIT_FIELDS = [
  { field: 'fullName', actualField: 'patientSourceId', matches: isIdentifier },
  { field: 'providerName', actualField: 'providerSourceId', matches: isIdentifier },
  { field: 'time', actualField: 'startsAt', matches: isDateAndTime },
  { field: 'date', actualField: 'startsAt', matches: isDateAndTime },
] as const;

/** Prefers the exact header, and otherwise ignores letter case and punctuation. */
export function findColumn(columns: string[], header: string): string | undefined {
  if (columns.includes(header)) return header;
  const keyword = toKeyword(header);
  return columns.find((column) => toKeyword(column) === keyword);
}

export function matchesMostSamples(
  { columns, sampleRows }: Table,
  column: string,
  matches: (text: string) => boolean,
): boolean {
  const index = columns.indexOf(column);
  const samples = sampleRows.map(({ cells }) => cleanText(cells[index] ?? '')).filter(Boolean);
  return samples.filter(matches).length > samples.length / 2;
}

function recognizeTable(kind: ImportKind, table: Table): ImportMapping {
  const mapping = recognizeColumns(kind, table.columns);
  if (kind !== 'appointments') return mapping;
  for (const { field, actualField, matches } of AMBIGUOUS_VISIT_FIELDS) {
    const column = mapping[field];
    if (!column || mapping[actualField]) continue;
    if (actualField === 'startsAt' && mapping.date && mapping.time) continue;
    if (matchesMostSamples(table, column, matches)) {
      mapping[actualField] = column;
      mapping[field] = undefined;
    }
  }
  return mapping;
}

/** Fields that hold the same value in another form. An explicit one disables the recognized ones. */
const ALTERNATIVE_FIELDS: Partial<Record<ImportField, ImportField[]>> = {
  firstName: ['fullName', 'name'],
  lastName: ['fullName', 'name'],
  name: ['firstName', 'lastName'],
  date: ['startsAt'],
  time: ['startsAt'],
};

function applyOverrides(
  recognized: ImportMapping,
  columns: string[],
  { kind, mapping, rememberedMapping }: ImportFileOptions,
): ImportMapping {
  const explicitColumns = Object.values(mapping).map((header) => findColumn(columns, header));
  const resolveHeader = (header: string | undefined) => header && findColumn(columns, header);
  const isSuperseded = (field: ImportField, column: string | undefined) =>
    // A roster's id column serves as both `recordNumber` and `sourceId`.
    (field !== 'sourceId' && explicitColumns.includes(column)) ||
    ALTERNATIVE_FIELDS[field]?.some((alternative) => mapping[alternative]);

  const resolved: ImportMapping = {};
  for (const field of IMPORT_FIELDS[kind]) {
    const defaultColumn = resolveHeader(rememberedMapping?.[field]) ?? recognized[field];
    const column =
      resolveHeader(mapping[field]) ??
      (isSuperseded(field, defaultColumn) ? undefined : defaultColumn);
    if (column !== undefined) resolved[field] = column;
  }
  return resolved;
}

/** The explicit mapping wins over the remembered one, and that over the recognized headers. */
export function resolveMapping(table: Table, options: ImportFileOptions): ImportMapping {
  return applyOverrides(recognizeTable(options.kind, table), table.columns, options);
}

export function createHeaderScorer(options: ImportFileOptions): HeaderScorer {
  return (cells) => {
    const mapping = applyOverrides(recognizeColumns(options.kind, cells), cells, options);
    const columnCount = new Set(Object.values(mapping).filter(Boolean)).size;
    const isComplete =
      listMissingColumns(options.kind, mapping).length === 0 && !findOtherKind(options.kind, cells);
    return columnCount + (isComplete ? COMPLETE_HEADER_SCORE : 0);
  };
}

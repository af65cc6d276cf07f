import { getDateOrder, type ImportMapping } from '@portal/domain';
import { MissingColumnsError } from '../../missing-columns-error';
import type { ImportFile, ImportFileOptions, ImportRow } from '../../records';
import { buildRow } from '../build-row';
import { InvalidFileError, InvalidRowError } from '../errors';
import type { TableContent } from '../file-content';
import { readTable, type Table } from '../table/read-table';
import { DateReader } from '../values/date-reader';
import { isOrganizationName } from '../values/names';
import { readAppointment } from './appointment-record';
import { type FieldValues, getFieldValues, readMappedRows } from './mapped-rows';
import { readPatient, readProvider } from './person-records';
import { findOtherKind, listMissingColumns } from './recognize-columns';
import {
  createHeaderScorer,
  findColumn,
  matchesMostSamples,
  resolveMapping,
} from './resolve-mapping';

const RECORD_READERS = {
  patients: readPatient,
  providers: readProvider,
  appointments: readAppointment,
};
const DATE_FIELDS = ['dateOfBirth', 'deceased', 'startsAt', 'date', 'endsAt'] as const;

function assertLayout(
  layout: Omit<ImportFile, 'rows'>,
  { kind, mapping }: ImportFileOptions,
): void {
  const { columns } = layout;
  if (findColumn(columns, 'NPI') && findColumn(columns, 'Entity Type Code')) {
    throw new InvalidFileError(
      'This is the national NPPES provider file. The operator loads it with "import directory".',
    );
  }
  const explicitHeaders = Object.values(mapping).filter(Boolean);
  const unknownHeader = explicitHeaders.find((header) => !findColumn(columns, header));
  if (unknownHeader) {
    throw new MissingColumnsError(
      `The file has no column "${unknownHeader}". Correct the mapping.`,
      layout,
    );
  }
  const otherKind = findOtherKind(kind, columns);
  const kindAdvice =
    otherKind && `It looks like a file of ${otherKind}: if so, import it as ${otherKind}.`;
  const missingColumns = listMissingColumns(kind, layout.mapping);
  if (missingColumns.length > 0) {
    const detail = `The file has no column for ${missingColumns.join(' or for ')}. Add or map the missing columns.`;
    throw new MissingColumnsError(kindAdvice ? `${detail} ${kindAdvice}` : detail, layout);
  }
  // A roster has every column that providers need, and would publish patients in the directory.
  if (kindAdvice && kind !== 'appointments' && explicitHeaders.length === 0) {
    throw new InvalidFileError(`This is not a file of ${kind}. ${kindAdvice}`);
  }
}

/** A list of organizations has the same headers as a list of providers, so its values decide. */
function assertProviderNames(table: Table, layout: Omit<ImportFile, 'rows'>): void {
  const { name: nameColumn, ...mapping } = layout.mapping;
  if (!nameColumn || !matchesMostSamples(table, nameColumn, isOrganizationName)) return;
  throw new MissingColumnsError(
    `"${nameColumn}" lists organizations, not people. Choose a file of providers, or map the column with their names.`,
    { ...layout, mapping },
  );
}

function assertDateOrder(
  row: number,
  values: FieldValues,
  dates: DateReader,
  country: string,
): void {
  for (const field of DATE_FIELDS) {
    const value = values[field];
    if (!value || !dates.contradictsDateOrder(value.text)) continue;
    const firstPart = getDateOrder(country) === 'mdy' ? 'month' : 'day';
    throw new InvalidFileError(
      `Row ${row} has ${value.text} in ${value.label}, but dates in the practice's country (${country}) have the ${firstPart} first, so other rows could be misread. Write the dates as YYYY-MM-DD.`,
    );
  }
}

async function* readRecords(
  table: Table,
  mapping: ImportMapping,
  { kind, practice, now }: ImportFileOptions,
): AsyncGenerator<ImportRow> {
  const dates = new DateReader(practice, now);
  for await (const row of readMappedRows(table, mapping)) {
    const values = getFieldValues(row, kind, mapping);
    assertDateOrder(row.row, values, dates, practice.country);
    // Shifted cells may belong to unmapped columns, so they are not returned.
    yield buildRow(
      { row: row.row, cells: row.hasExtraCells ? undefined : row.cells },
      (warnings) => {
        if (row.hasExtraCells) {
          throw new InvalidRowError(
            'The row has more cells than the header. Look for a stray separator or quotation mark.',
          );
        }
        const context = { country: practice.country, dates, warnings };
        return RECORD_READERS[kind](values, context);
      },
    );
  }
}

export async function openTableFile(
  content: TableContent,
  options: ImportFileOptions,
): Promise<ImportFile> {
  const table = await readTable(content, createHeaderScorer(options));
  const mapping = resolveMapping(table, options);
  const layout = { format: content.format, columns: table.columns, mapping };
  assertLayout(layout, options);
  if (!options.mapping.name) assertProviderNames(table, layout);
  return { ...layout, rows: readRecords(table, mapping, options) };
}

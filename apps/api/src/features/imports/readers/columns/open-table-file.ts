import { getDateOrder, type ImportMapping } from '@portal/domain';
import { MissingColumnsError } from '../../missing-columns-error';
import type { ImportFile, ImportFileOptions, ImportRow } from '../../records';
import { buildRow } from '../build-row';
import { InvalidFileError, InvalidRowError } from '../errors';
import type { TableContent } from '../file-content';
import { iterateWithoutBlocking } from '../row-limits';
import { readTable } from '../table/read-table';
import { DateReader } from '../values/date-reader';
import { readAppointment } from './appointment-record';
import { getCellText, getFieldValues, type MappedRow, readMappedRows } from './mapped-rows';
import { readPatient, readProvider } from './person-records';
import { findOtherKind, listMissingColumns } from './recognize-columns';
import { createHeaderScorer, findColumn, resolveMapping } from './resolve-mapping';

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

async function assertDateOrder(
  rows: MappedRow[],
  mapping: ImportMapping,
  { practice, now }: ImportFileOptions,
): Promise<void> {
  const dates = new DateReader(practice, now);
  const dateColumns = DATE_FIELDS.flatMap((field) => mapping[field] ?? []);
  for await (const row of iterateWithoutBlocking(rows)) {
    const column = dateColumns.find((name) => dates.contradictsDateOrder(getCellText(row, name)));
    if (!column) continue;
    const firstPart = getDateOrder(practice.country) === 'mdy' ? 'month' : 'day';
    throw new InvalidFileError(
      `Row ${row.row} has ${getCellText(row, column)} in "${column}", but dates in the practice's country (${practice.country}) have the ${firstPart} first, so other rows could be misread. Write the dates as YYYY-MM-DD.`,
    );
  }
}

async function* readRecords(
  rows: MappedRow[],
  mapping: ImportMapping,
  { kind, practice, now }: ImportFileOptions,
): AsyncGenerator<ImportRow> {
  const dates = new DateReader(practice, now);
  for await (const row of iterateWithoutBlocking(rows)) {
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
        return RECORD_READERS[kind](getFieldValues(row, kind, mapping), context);
      },
    );
  }
}

/** Parses the whole table before it returns, so that every refusal precedes the first record. */
export async function openTableFile(
  content: TableContent,
  options: ImportFileOptions,
): Promise<ImportFile> {
  const table = await readTable(content, createHeaderScorer(options));
  const mapping = resolveMapping(table, options);
  const layout = { format: content.format, columns: table.columns, mapping };
  assertLayout(layout, options);
  const rows = await readMappedRows(table, mapping);
  await assertDateOrder(rows, mapping, options);
  return { ...layout, rows: readRecords(rows, mapping, options) };
}

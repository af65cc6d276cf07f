import { InvalidFileError, MissingColumnsError } from '../../errors';
import type { FileLayout, ImportFile, ImportFileOptions } from '../../records';
import type { TableContent } from '../file-content';
import { readTable, type Table } from '../table/read-table';
import { isOrganizationName } from '../values/names';
import { readRows } from './read-rows';
import { findOtherKind, listMissingColumns } from './recognize-columns';
import {
  createHeaderScorer,
  findColumn,
  matchesMostSamples,
  resolveMapping,
} from './resolve-mapping';

function assertLayout(layout: FileLayout, { kind, mapping }: ImportFileOptions): void {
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
function assertProviderNames(table: Table, layout: FileLayout): void {
  const { name: nameColumn, ...mapping } = layout.mapping;
  if (!nameColumn || !matchesMostSamples(table, nameColumn, isOrganizationName)) return;
  throw new MissingColumnsError(
    `"${nameColumn}" lists organizations, not people. Choose a file of providers, or map the column with their names.`,
    { ...layout, mapping },
  );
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
  return { ...layout, rows: readRows(table, mapping, options) };
}

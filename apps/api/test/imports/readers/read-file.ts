import { utils, write } from '@e965/xlsx';
import { openImportFile } from '../../../src/features/imports/readers/open-import-file';

export function openFile(kind, content, options = {}) {
  return openImportFile({
    kind,
    bytes: Buffer.from(content),
    mapping: {},
    keepCells: true,
    practice: { country: 'US', timeZone: 'America/New_York' },
    now: new Date('2027-02-01T15:00:00Z'),
    ...options,
  });
}

export async function readRows(kind, content, options = {}) {
  const rows = [];
  for await (const row of (await openFile(kind, content, options)).rows) rows.push(row);
  return rows;
}

/** A rejected or skipped row appears as itself, so that a failed assertion shows its reason. */
export async function readRecords(kind, content, options = {}) {
  return (await readRows(kind, content, options)).map((row) => row.record ?? row);
}

export function buildWorkbook(rowsBySheet, properties = {}) {
  const workbook = utils.book_new();
  workbook.Workbook = { WBProps: properties };
  for (const [name, rows] of Object.entries(rowsBySheet)) {
    utils.book_append_sheet(workbook, utils.aoa_to_sheet(rows), name);
  }
  return write(workbook, { type: 'buffer', bookType: 'xlsx' });
}

import type { Readable } from 'node:stream';
import { createCsvStream, type CsvColumns } from '../../http/csv';
import type { RejectedRow } from './records';

/** Keeps the file's own headers, so that the corrected download can be imported in turn. */
export function exportRejectedRows(rows: RejectedRow[]): Readable {
  const headers = new Set(rows.flatMap(({ cells = {} }) => Object.keys(cells)));
  const columns: CsvColumns<RejectedRow> = {
    'Rejected row': ({ row }) => row,
    'Why it was rejected': ({ reason }) => reason,
  };
  for (const header of headers) columns[header] ??= ({ cells }) => cells?.[header];
  return createCsvStream(columns, rows);
}

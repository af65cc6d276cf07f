import { setImmediate } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { nppesRecords } from '../../db/schema/directory';
import { isAnyOf } from '../../db/statements';
import { InvalidRowError } from '../imports/errors';
import { HEADERS } from './nppes/columns';
import { type Line, readLineBatches } from './nppes/read-lines';
import { readState } from './nppes/read-location';
import { type NppesRecord, readNpi, readRecord, type RecordContext } from './nppes/read-record';
import { type CellReader, createRowParser, type RowParser } from './nppes/row-parser';
import { RowReport } from './row-report';

export interface StagingOptions extends RecordContext {
  /** Empty selects every row. */
  states: string[];
  onProgress: (rowCount: number) => void;
}

type StagedRow = NppesRecord & { row: number };

interface ParsedRow {
  row: number;
  npi: string;
  getCell: CellReader;
}

/** Like `map`, but reports and omits each row for which `readRow` throws InvalidRowError. */
function mapValidRows<Row extends { row: number }, Result>(
  rows: Row[],
  report: RowReport,
  readRow: (row: Row) => Result,
): Result[] {
  return rows.flatMap((row) => {
    try {
      return [readRow(row)];
    } catch (error) {
      if (!(error instanceof InvalidRowError)) throw error;
      report.addRejection(row.row, error.message);
      return [];
    }
  });
}

function parseLines(lines: Line[], parser: RowParser, report: RowReport): ParsedRow[] {
  const dataLines = lines.filter(parser.isDataRow);
  report.rowCount += dataLines.length;
  return mapValidRows(dataLines, report, (line) => {
    const getCell = parser.parseRow(line);
    return { row: line.row, npi: readNpi(getCell), getCell };
  });
}

/**
 * Also keeps deactivations, which have no entity type or state, and stored NPIs, which may have
 * moved out of `states`.
 */
async function filterByState(db: Database, rows: ParsedRow[], states: string[]) {
  if (states.length === 0) return rows;
  const storedRecords = await db
    .select({ npi: nppesRecords.npi })
    .from(nppesRecords)
    .where(isAnyOf(nppesRecords.npi, sql`${sql.param(rows.map(({ npi }) => npi))}`));
  const storedNpis = new Set(storedRecords.map(({ npi }) => npi));
  return rows.filter(
    ({ npi, getCell }) =>
      states.includes(readState(getCell)) ||
      getCell(HEADERS.entityType) === '' ||
      storedNpis.has(npi),
  );
}

function readRecords(rows: ParsedRow[], report: RowReport, context: RecordContext): StagedRow[] {
  return mapValidRows(rows, report, ({ row, npi, getCell }) => {
    const record = readRecord(npi, getCell, context);
    if (record.unknownTaxonomyCode) report.addUnknownTaxonomyCode(row, record.unknownTaxonomyCode);
    return { row, ...record };
  });
}

async function insertStagedRows(transaction: Database, records: StagedRow[]) {
  await transaction.execute(sql`
    insert into staged_rows (
      row_number, npi, revision, kind, name, specialty,
      location_key, building_key, address, city, country, phone, time_zone)
    select * from json_to_recordset(${JSON.stringify(records)}) as input (
      "row" integer, npi text, revision text, kind text, name text, specialty text,
      "locationKey" text, "buildingKey" text, address text, city text, country text, phone text,
      "timeZone" text)`);
}

/** Streams the file into the temporary table `staged_rows`, holding two chunks at a time. */
export async function stageRows(
  transaction: Database,
  chunks: AsyncIterable<Buffer>,
  options: StagingOptions,
): Promise<RowReport> {
  await transaction.execute(sql`
    create temporary table staged_rows (like nppes_records, row_number integer) on commit drop`);
  const report = new RowReport();
  let parser: RowParser | undefined;
  let records: StagedRow[] = [];
  for await (const lines of readLineBatches(chunks)) {
    if (lines.length === 0) continue;
    parser ??= createRowParser(lines);
    const allRows = parseLines(lines, parser, report);
    const rows = await filterByState(transaction, allRows, options.states);
    // PostgreSQL inserts the previous chunk while this one is read.
    [, records] = await Promise.all([
      insertStagedRows(transaction, records),
      setImmediate().then(() => readRecords(rows, report, options)),
    ]);
    options.onProgress(report.rowCount);
  }
  await insertStagedRows(transaction, records);
  return report;
}

import { InvalidFileError, InvalidRowError } from '../errors';
import type { ImportFileOptions, ImportRecord, ImportRow, RowOrigin } from '../records';
import { DateReader } from './values/date-reader';
import { createDemographicsReader, type DemographicsReader } from './values/demographics';

/** The row count of a full worksheet, which some programs export with all its empty rows. */
export const MAX_ROW_COUNT = 1_048_576;

/** The practice's conventions, by which every row of a file is read. */
export interface FileContext {
  country: string;
  dates: DateReader;
  readDemographics: DemographicsReader;
}

export interface RowContext extends FileContext {
  /** Collects the causes of the row's omitted values. */
  warnings: string[];
}

export function createFileContext({ practice, now }: ImportFileOptions): FileContext {
  const { country } = practice;
  return {
    country,
    dates: new DateReader(practice, now),
    readDemographics: createDemographicsReader(country),
  };
}

export function assertRowCount(rowCount: number): void {
  if (rowCount <= MAX_ROW_COUNT) return;
  throw new InvalidFileError(
    `The file has more than ${MAX_ROW_COUNT.toLocaleString('en-US')} rows. Split it into smaller files.`,
  );
}

/** `readRecord` throws an InvalidRowError to reject the row, or returns undefined to skip it. */
export function readRow(
  origin: RowOrigin,
  fileContext: FileContext,
  readRecord: (context: RowContext) => ImportRecord | undefined,
): ImportRow {
  const warnings: string[] = [];
  try {
    const record = readRecord({ warnings, ...fileContext });
    if (!record) return { type: 'skip', ...origin };
    return { type: 'record', ...origin, record, ...(warnings.length > 0 && { warnings }) };
  } catch (error) {
    if (!(error instanceof InvalidRowError)) throw error;
    return { type: 'rejection', ...origin, reason: error.message };
  }
}

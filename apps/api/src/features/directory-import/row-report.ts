import type { ImportResult, RowIssue } from '@portal/domain';
import { InvalidFileError } from '../imports/errors';
import { sortByRow } from '../imports/report';

// These bound the report's memory, whatever the size of the file.
const MAX_REJECTED_ROW_COUNT = 100_000;
const MAX_WARNING_COUNT = 1000;

export type ProviderCounts = Pick<ImportResult, 'created' | 'updated' | 'unchanged'>;

/** Counts the data rows of a file and collects their problems. */
export class RowReport {
  rowCount = 0;
  private readonly rejected: RowIssue[] = [];
  private readonly warningsByCode = new Map<string, RowIssue>();

  addRejection(row: number, reason: string): void {
    if (this.rejected.length === MAX_REJECTED_ROW_COUNT) {
      throw new InvalidFileError(
        `The file has more than ${MAX_REJECTED_ROW_COUNT.toLocaleString('en-US')} bad rows, such as row ${row}: ${reason}`,
      );
    }
    this.rejected.push({ row, reason });
  }

  /** Warns once per `code`, at its first row. */
  addUnknownTaxonomyCode(row: number, code: string): void {
    if (this.warningsByCode.has(code) || this.warningsByCode.size === MAX_WARNING_COUNT) return;
    const reason = `The taxonomy file has no code ${code}. Import again with the current NUCC table.`;
    this.warningsByCode.set(code, { row, reason });
  }

  toResult({ created, updated, unchanged }: ProviderCounts): ImportResult {
    const { rowCount, rejected, warningsByCode } = this;
    return {
      created,
      updated,
      unchanged,
      skipped: rowCount - created - updated - unchanged - rejected.length,
      rejected: sortByRow(rejected),
      ...(warningsByCode.size > 0 && { warnings: [...warningsByCode.values()] }),
    };
  }
}

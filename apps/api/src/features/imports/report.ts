import type { Readable } from 'node:stream';
import type { ImportProgress, ImportResult, RowIssue } from '@portal/domain';
import { createCsvStream, type CsvColumns } from '../../http/csv';
import { BATCH_SIZE, iterateWithoutBlocking } from './batches';
import { InvalidRowError } from './errors';
import type { ImportRow, RecordRow, RejectedRow } from './records';

export type Outcome = 'created' | 'updated' | 'unchanged' | 'skipped' | 'likelyMove';

/** Collects the outcome of every row of a file. */
export class ImportReport {
  private readonly counts = { created: 0, updated: 0, unchanged: 0, skipped: 0, likelyMove: 0 };
  private readonly warnings: RowIssue[] = [];
  private readonly notableChanges: RowIssue[] = [];
  private readonly rejectedRows: RejectedRow[];
  private finishedCount: number;

  constructor(
    rows: ImportRow[],
    private readonly onProgress: (finishedCount: number) => void,
  ) {
    this.rejectedRows = rows.filter((row) => row.type === 'rejection');
    this.counts.skipped = rows.filter((row) => row.type === 'skip').length;
    this.finishedCount = this.rejectedRows.length + this.counts.skipped;
  }

  /**
   * Records the outcome of `planRow` for each row, and returns the rows that it deferred.
   * `planRow` may throw an InvalidRowError, but only before it has changed a record.
   */
  async planRows<Row extends RecordRow>(
    rows: Row[],
    planRow: (row: Row) => Outcome | 'deferred',
  ): Promise<Row[]> {
    const deferredRows: Row[] = [];
    for await (const row of iterateWithoutBlocking(rows)) {
      try {
        const outcome = planRow(row);
        if (outcome === 'deferred') {
          deferredRows.push(row);
          continue;
        }
        this.addOutcome(row, outcome);
      } catch (error) {
        if (!(error instanceof InvalidRowError)) throw error;
        this.rejectedRows.push({ ...row, type: 'rejection', reason: error.message });
      }
      this.finishedCount += 1;
      if (this.finishedCount % BATCH_SIZE === 0) this.onProgress(this.finishedCount);
    }
    return deferredRows;
  }

  /** Lists a change that would do harm if the file were outdated, which few files can tell. */
  addNotableChange(row: number, reason: string): void {
    this.notableChanges.push({ row, reason });
  }

  /** Keeps the file's own headers, so that the corrected download can be imported in turn. */
  exportRejectedRows(): Readable {
    const rows = sortByRow(this.rejectedRows);
    const headers = new Set(rows.flatMap(({ cells = {} }) => Object.keys(cells)));
    const columns: CsvColumns<RejectedRow> = {
      'Rejected row': ({ row }) => row,
      'Why it was rejected': ({ reason }) => reason,
    };
    for (const header of headers) columns[header] ??= ({ cells }) => cells?.[header];
    return createCsvStream(columns, rows);
  }

  toResult(): ImportResult {
    const { created, updated, unchanged, skipped, likelyMove } = this.counts;
    return {
      created,
      updated,
      unchanged,
      skipped: skipped + likelyMove,
      rejected: sortByRow(this.rejectedRows).map(({ row, reason }) => ({ row, reason })),
      ...(this.warnings.length > 0 && { warnings: sortByRow(this.warnings) }),
      ...(this.notableChanges.length > 0 && { notableChanges: sortByRow(this.notableChanges) }),
      ...(likelyMove > 0 && { likelyMoves: likelyMove }),
    };
  }

  private addOutcome({ row, warnings = [] }: RecordRow, outcome: Outcome): void {
    this.counts[outcome] += 1;
    if (outcome !== 'skipped') this.warnings.push(...warnings.map((reason) => ({ row, reason })));
  }
}

export function toProgress(
  stage: ImportProgress['stage'],
  rowCount: number,
  fraction: number,
): ImportProgress {
  return { stage, rowCount, percent: Math.floor(100 * Math.min(fraction, 1)) };
}

export function sortByRow<Issue extends RowIssue>(issues: Issue[]): Issue[] {
  return issues.toSorted((first, second) => first.row - second.row);
}

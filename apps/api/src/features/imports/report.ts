import type { ImportResult, RowIssue } from '@portal/domain';
import { BATCH_SIZE, forEachInBatches } from './batches';
import type { ImportRow, RecordRow, RejectedRow } from './records';

export type Outcome = 'created' | 'updated' | 'unchanged' | 'skipped' | 'likelyMove';

/** Rejects one row. Staff see the message, so it must not quote patient data. */
export class RowRejection extends Error {}

/** Collects the outcome of every row of a file. */
export class ImportReport {
  private readonly counts = { created: 0, updated: 0, unchanged: 0, skipped: 0, likelyMove: 0 };
  private readonly warnings: RowIssue[] = [];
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
   * `planRow` may throw a RowRejection, but only before it has changed a record.
   */
  async planRows<Row extends RecordRow>(
    rows: Row[],
    planRow: (row: Row) => Outcome | 'deferred',
  ): Promise<Row[]> {
    const deferredRows: Row[] = [];
    await forEachInBatches(rows, (row) => {
      try {
        const outcome = planRow(row);
        if (outcome === 'deferred') deferredRows.push(row);
        else this.addOutcome(row, outcome);
      } catch (error) {
        if (!(error instanceof RowRejection)) throw error;
        this.addRejection(row, error.message);
      }
    });
    return deferredRows;
  }

  listRejectedRows(): RejectedRow[] {
    return sortByRow(this.rejectedRows);
  }

  toResult(): ImportResult {
    const { created, updated, unchanged, skipped, likelyMove } = this.counts;
    return {
      created,
      updated,
      unchanged,
      skipped: skipped + likelyMove,
      rejected: this.listRejectedRows().map(({ row, reason }) => ({ row, reason })),
      ...(this.warnings.length > 0 && { warnings: sortByRow(this.warnings) }),
      ...(likelyMove > 0 && { likelyMoves: likelyMove }),
    };
  }

  private addOutcome({ row, warnings = [] }: RecordRow, outcome: Outcome): void {
    this.counts[outcome] += 1;
    if (outcome !== 'skipped') this.warnings.push(...warnings.map((reason) => ({ row, reason })));
    this.advanceProgress();
  }

  private addRejection({ row, cells }: RecordRow, reason: string): void {
    this.rejectedRows.push({ type: 'rejection', row, cells, reason });
    this.advanceProgress();
  }

  private advanceProgress(): void {
    this.finishedCount += 1;
    if (this.finishedCount % BATCH_SIZE === 0) this.onProgress(this.finishedCount);
  }
}

function sortByRow<Issue extends RowIssue>(issues: Issue[]): Issue[] {
  return issues.toSorted((first, second) => first.row - second.row);
}

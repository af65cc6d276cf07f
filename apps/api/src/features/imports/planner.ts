import type { Practice } from '@portal/domain';
import type { ChartScope, PracticeScope } from '../../access/scopes';
import type { Database } from '../../db/database';
import type { ImportRecord, ImportRow, RecordRow } from './records';
import type { ImportReport } from './report';

export interface ImportContext {
  transaction: Database;
  scope: PracticeScope | ChartScope;
  practice: Practice;
  unmarkDeceased?: boolean;
}

/** Writes at most one batch. */
export type WriteStep = (transaction: Database) => Promise<unknown>;

/** Decides every row in memory and writes nothing, so a dry run only omits the returned steps. */
export type Planner = (
  context: ImportContext,
  rows: ImportRow[],
  report: ImportReport,
) => Promise<WriteStep[]>;

export function filterRecordRows<Type extends ImportRecord['type']>(rows: ImportRow[], type: Type) {
  return rows.filter(
    (row): row is RecordRow<Extract<ImportRecord, { type: Type }>> =>
      row.type === 'record' && row.record.type === type,
  );
}

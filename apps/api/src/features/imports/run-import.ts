import type { ImportKind } from '@portal/domain';
import { recordChange } from '../../access/audit';
import type { PracticeScope } from '../../access/scopes';
import { acquireAdvisoryLock } from '../../db/advisory-lock';
import type { Database } from '../../db/database';
import { isConstraintViolation } from '../../db/errors';
import { sendHint } from '../../live/live-hub';
import { getPracticeTopic } from '../../live/topics';
import { getPractice } from '../practices/practices';
import { planAppointments } from './appointments/plan-appointments';
import { ConcurrentChangeError } from './errors';
import { openPracticeFile, rememberMapping } from './mappings';
import { planPatients } from './patients/plan-patients';
import type { Planner } from './planner';
import { planProviders } from './providers/plan-providers';
import type { ImportInput, ImportRow } from './records';
import { ImportReport, toProgress } from './report';

const MAX_ATTEMPTS = 3;

const PLANNERS: Record<ImportKind, Planner> = {
  patients: planPatients,
  providers: planProviders,
  appointments: planAppointments,
};

export interface ImportOptions extends ImportInput {
  dryRun: boolean;
  /** Lets a row remove a deceased mark. Otherwise such a row is rejected. */
  unmarkDeceased?: boolean;
}

/** Waits for the practice's running import, and blocks its others until the transaction ends. */
export async function lockImports(transaction: Database, practiceId: string): Promise<void> {
  await acquireAdvisoryLock(transaction, `import ${practiceId}`);
}

async function importRows(
  transaction: Database,
  scope: PracticeScope,
  rows: ImportRow[],
  options: ImportOptions,
): Promise<ImportReport> {
  const { kind, dryRun, unmarkDeceased, onProgress } = options;
  if (!dryRun) await lockImports(transaction, scope.practiceId);
  const practice = await getPractice(transaction, scope.practiceId);
  const report = new ImportReport(rows, (count) =>
    onProgress?.(toProgress('matching', rows.length, count / rows.length)),
  );
  const context = { transaction, scope, practice, unmarkDeceased };
  const writeSteps = await PLANNERS[kind](context, rows, report);
  if (dryRun) return report;

  for (const [index, writeStep] of writeSteps.entries()) {
    await writeStep(transaction);
    onProgress?.(toProgress('saving', rows.length, (index + 1) / writeSteps.length));
  }
  await rememberMapping(transaction, scope, options);
  await recordChange(transaction, scope, `import.${kind}`, scope.practiceId);
  return report;
}

/** Planning locks no record, so an import that loses a race with a person is planned again. */
async function retryAfterConflict<Result>(runAttempt: () => Promise<Result>): Promise<Result> {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await runAttempt();
    } catch (error) {
      const isConflict =
        error instanceof ConcurrentChangeError ||
        isConstraintViolation(error, 'charts_record_number_unique');
      if (!isConflict) throw error;
      if (attempt === MAX_ATTEMPTS) throw new ConcurrentChangeError();
    }
  }
}

/** Imports a file of any format in one transaction, so an interruption leaves nothing behind. */
export async function runImport(
  db: Database,
  scope: PracticeScope,
  options: ImportOptions,
): Promise<ImportReport> {
  const file = await openPracticeFile(db, scope, options);
  // Reads to the end first, so that a fault anywhere in the file refuses it before any change.
  const rows: ImportRow[] = [];
  for await (const row of file.rows) rows.push(row);

  const accessMode = options.dryRun ? 'read only' : 'read write';
  const report = await retryAfterConflict(() =>
    db.transaction((transaction) => importRows(transaction, scope, rows, options), { accessMode }),
  );
  if (options.kind === 'appointments' && !options.dryRun) {
    const { practiceId } = scope;
    await sendHint(db, getPracticeTopic(practiceId), { event: 'appointment', id: practiceId });
  }
  return report;
}

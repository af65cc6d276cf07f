import type { Chart, NewChart } from '@portal/domain';
import { and, eq } from 'drizzle-orm';
import { recordChange } from '../../access/audit';
import type { PracticeScope } from '../../access/scopes';
import { narrowToChart } from '../../access/staff-access';
import { acquireAdvisoryLock } from '../../db/advisory-lock';
import type { Database } from '../../db/database';
import { createId } from '../../db/ids';
import { threads } from '../../db/schema/messages';
import { charts } from '../../db/schema/patients';
import { demographics } from '../../db/schema/preregistration';
import { ApiError } from '../../http/api-error';
import { assertBirthDateReached, createRecordNumberError, isSamePerson } from './chart-identity';
import { chartColumns } from './charts';

/** Returns the chart that an earlier attempt of this request stored. */
async function findStoredChart(
  transaction: Database,
  { practiceId }: PracticeScope,
  newChart: NewChart,
  idempotencyKey: string,
): Promise<Chart | undefined> {
  const [stored] = await transaction
    .select({ chart: chartColumns, isSamePerson: isSamePerson(newChart) })
    .from(charts)
    .where(and(eq(charts.practiceId, practiceId), eq(charts.idempotencyKey, idempotencyKey)));
  if (!stored) return undefined;
  if (!stored.isSamePerson || (stored.chart.recordNumber ?? '') !== newChart.recordNumber) {
    throw new ApiError('idempotency_key_reused', 'Idempotency-Key belongs to another patient.');
  }
  return stored.chart;
}

async function assertNoDuplicate(
  transaction: Database,
  { practiceId }: PracticeScope,
  newChart: NewChart,
): Promise<void> {
  const isDuplicate = and(eq(charts.practiceId, practiceId), isSamePerson(newChart));
  if ((await transaction.$count(charts, isDuplicate)) > 0) {
    throw new ApiError('possible_duplicate', 'A patient has the same name and dateOfBirth.');
  }
}

/** A chart has its demographics and its thread from the start. */
export async function addChart(
  db: Database,
  scope: PracticeScope,
  newChart: NewChart,
  idempotencyKey?: string,
): Promise<Chart> {
  assertBirthDateReached(newChart.dateOfBirth, scope.timeZone, scope.now);
  const { practiceId } = scope;
  const chartId = createId('chart');
  const createdAt = scope.now.toISOString();
  const recordNumber = newChart.recordNumber || null;

  return db.transaction(async (transaction) => {
    // Serializes additions of one person, so that the later request sees the earlier chart.
    await acquireAdvisoryLock(transaction, `${practiceId} ${newChart.dateOfBirth}`);
    if (idempotencyKey) {
      const stored = await findStoredChart(transaction, scope, newChart, idempotencyKey);
      if (stored) return stored;
    }
    if (!newChart.allowDuplicate) await assertNoDuplicate(transaction, scope, newChart);

    const [chart] = await transaction
      .insert(charts)
      .values({ ...newChart, id: chartId, practiceId, recordNumber, idempotencyKey, createdAt })
      .onConflictDoNothing()
      .returning(chartColumns);
    if (!chart) throw createRecordNumberError();
    await transaction.insert(demographics).values({ chartId, updatedAt: createdAt });
    await transaction.insert(threads).values({ id: createId('thread'), chartId, practiceId });
    await recordChange(transaction, narrowToChart(scope, chartId), 'chart.create', chartId);
    return chart;
  });
}

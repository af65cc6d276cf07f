import {
  type ChartCorrection,
  type ChartDetails,
  createPartialDemographicsSchema,
  type Demographics,
  type DemographicsUpdate,
} from '@portal/domain';
import { and, eq } from 'drizzle-orm';
import { recordChange } from '../../access/audit';
import type { ChartScope } from '../../access/scopes';
import type { Database } from '../../db/database';
import { isConstraintViolation } from '../../db/errors';
import { charts } from '../../db/schema/patients';
import { ApiError } from '../../http/api-error';
import { getDemographics, saveDemographics } from '../preregistration/demographics';
import { assertBirthDateReached, createRecordNumberError } from './chart-identity';
import { getChart } from './charts';
import { updateChildGrantEnds } from './child-grant-ends';

export async function correctChart(
  db: Database,
  scope: ChartScope,
  { expectedVersion, ...identity }: ChartCorrection,
): Promise<ChartDetails> {
  const { timeZone } = await getChart(db, scope);
  assertBirthDateReached(identity.dateOfBirth, timeZone, scope.now);
  const recordNumber = identity.recordNumber || null;
  try {
    return await db.transaction(async (transaction) => {
      const { rowCount } = await transaction
        .update(charts)
        .set({ ...identity, recordNumber, version: expectedVersion + 1 })
        .where(and(eq(charts.id, scope.chartId), eq(charts.version, expectedVersion)));
      if (!rowCount) {
        throw new ApiError('version_conflict', 'The patient changed after expectedVersion.');
      }
      await updateChildGrantEnds(transaction, scope);
      await recordChange(transaction, scope, 'chart.update', scope.chartId);
      return getChart(transaction, scope);
    });
  } catch (error) {
    const isNumberTaken = isConstraintViolation(error, 'charts_record_number_unique');
    throw isNumberTaken ? createRecordNumberError() : error;
  }
}

export function correctChartDemographics(
  db: Database,
  scope: ChartScope,
  update: DemographicsUpdate,
): Promise<Demographics> {
  return db.transaction(async (transaction) => {
    await saveDemographics(transaction, scope, update, createPartialDemographicsSchema);
    return getDemographics(transaction, scope);
  });
}

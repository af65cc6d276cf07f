import {
  createDemographicsFormSchema,
  type Demographics,
  type DemographicsInput,
  type DemographicsUpdate,
  type FieldChange,
  flattenDemographics,
  listFieldChanges,
} from '@portal/domain';
import { eq } from 'drizzle-orm';
import type * as v from 'valibot';
import { recordChange } from '../../access/audit';
import type { ChartScope } from '../../access/scopes';
import type { Database } from '../../db/database';
import { demographics } from '../../db/schema/preregistration';
import { getOnlyRow } from '../../db/statements';
import { parseInput } from '../../http/validation';
import { assertVersion } from '../../http/version-check';
import { getPractice } from '../practices/practices';

function selectDemographics(db: Database, scope: ChartScope) {
  return db.select().from(demographics).where(eq(demographics.chartId, scope.chartId));
}

export async function getDemographics(db: Database, scope: ChartScope): Promise<Demographics> {
  const row = getOnlyRow(await selectDemographics(db, scope));
  const { line1, line2, city, region, postalCode, ...rest } = row;
  return {
    ...rest,
    patientId: scope.patientId,
    practiceId: scope.practiceId,
    address: { line1, line2, city, region, postalCode },
  };
}

export type SchemaFactory = (country: string) => v.GenericSchema<unknown, DemographicsInput>;

/** Validates by the practice's country, stores the values and returns those that changed. */
export async function saveDemographics(
  transaction: Database,
  scope: ChartScope,
  { expectedVersion, ...input }: DemographicsUpdate,
  createSchema: SchemaFactory = createDemographicsFormSchema,
): Promise<FieldChange[]> {
  const { country } = await getPractice(transaction, scope.practiceId);
  const values = flattenDemographics(parseInput(createSchema(country), input));

  const stored = getOnlyRow(await selectDemographics(transaction, scope).for('no key update'));
  const changes = listFieldChanges(stored, values);
  // Equal values overwrite nothing, so a repeated request passes despite its old expectedVersion.
  if (changes.length === 0) return changes;

  if (expectedVersion !== undefined) assertVersion(stored, { expectedVersion });
  await transaction
    .update(demographics)
    .set({ ...values, updatedAt: scope.now.toISOString() })
    .where(eq(demographics.chartId, scope.chartId));
  await recordChange(transaction, scope, 'demographics.update', scope.chartId);
  return changes;
}

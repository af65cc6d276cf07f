import { isRecordOwner } from '@portal/domain';
import { and, eq } from 'drizzle-orm';
import type { Database } from '../db/database';
import { charts, grants } from '../db/schema/patients';
import { practices } from '../db/schema/practices';
import { bind, defineStatement } from '../db/statements';
import { ApiError } from '../http/api-error';
import { isGrantActive } from './active-grant';
import { requirePatient, requirePatientItem } from './patient-access';
import { type AccessPolicy, createNotFoundError, type ItemRequest } from './policy';
import { recordPatientRefusal } from './refusals';
import type { ActorContext, ChartScope, PatientScope } from './scopes';

const selectGrantTerms = defineStatement((db) =>
  db
    .select({
      chartId: grants.chartId,
      relationship: grants.relationship,
      dateOfBirth: charts.dateOfBirth,
      timeZone: practices.timeZone,
    })
    .from(grants)
    .innerJoin(charts, eq(charts.id, grants.chartId))
    .innerJoin(practices, eq(practices.id, grants.practiceId))
    .where(and(eq(grants.accountId, bind('accountId')), isGrantActive(bind('now'))))
    .prepare('select_grant_terms'),
);

/** The charts of an adult that the account holds through a `self` grant. */
export async function listOwnChartIds(
  db: Database,
  { actor, now }: ActorContext,
): Promise<string[]> {
  const heldGrants = await selectGrantTerms(db).execute({ accountId: actor.id, now });
  return heldGrants.filter((grant) => isRecordOwner(grant, now)).map((grant) => grant.chartId);
}

const patientInQuery = requirePatient('query');

/** The account's own charts, among those of the patient that the query's `patientId` names. */
export const ownRecordAccess: AccessPolicy<PatientScope, { query: { patientId: string } }> = {
  audience: 'patient',
  async authorize(db, caller, request) {
    const scope = await patientInQuery.authorize(db, caller, request);
    const ownChartIds = await listOwnChartIds(db, scope);
    const ownCharts = scope.charts.filter(({ chartId }) => ownChartIds.includes(chartId));
    if (ownCharts.length > 0) {
      return { ...scope, charts: ownCharts, chartIds: ownCharts.map(({ chartId }) => chartId) };
    }
    await recordPatientRefusal(db, scope, caller.operation, scope.patientId);
    throw new ApiError('not_own_record', 'patientId must name an adult held by a self grant.');
  },
};

const grantInPath = requirePatientItem(grants);

/** The account's own chart, to which the grant named by the path's `id` belongs. */
export const ownRecordGrantAccess: AccessPolicy<ChartScope, ItemRequest> = {
  audience: 'patient',
  async authorize(db, caller, request) {
    const scope = await grantInPath.authorize(db, caller, request);
    if ((await listOwnChartIds(db, scope)).includes(scope.chartId)) return scope;
    await recordPatientRefusal(db, scope, caller.operation, scope.chartId);
    throw createNotFoundError('id');
  },
};

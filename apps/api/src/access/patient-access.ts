import { and, eq, getTableName, inArray, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { grants } from '../db/schema/patients';
import { bind, defineStatement } from '../db/statements';
import { ApiError } from '../http/api-error';
import { isGrantActive } from './active-grant';
import { createUnauthenticatedError } from './credentials';
import { defineChartLoader } from './held-charts';
import {
  type AccessPolicy,
  type ChartItemTable,
  createNotFoundError,
  type ItemRequest,
} from './policy';
import { recordPatientRefusal } from './refusals';
import type { AccountScope, ActorContext, ChartScope, FamilyScope, PatientScope } from './scopes';
import { sealScope } from './seal';

/** The app removes the patient from the device when it receives this error. */
export function createPatientDeniedError(): ApiError {
  return new ApiError('patient_access_denied', 'The account has no access to this patient.');
}

const checkSession = defineChartLoader('authorize_account', sql`false`);

/** Any signed-in patient account. For routes that touch no chart. */
export const accountAccess: AccessPolicy<AccountScope> = {
  audience: 'patient',
  async authorize(db, caller) {
    if (caller.type !== 'session') throw createUnauthenticatedError();
    const { actor, now } = await checkSession(db, caller);
    return sealScope({ actor, now, sessionId: caller.sessionId });
  },
};

const loadFamilyCharts = defineChartLoader('authorize_family');

/** Every chart that the account holds. */
export const familyAccess: AccessPolicy<FamilyScope> = {
  audience: 'patient',
  authorize: (db, caller) => loadFamilyCharts(db, caller),
};

const loadPatientCharts = defineChartLoader(
  'authorize_patient',
  eq(grants.patientId, bind('targetId')),
);

/** The patient whom `patientId` names in the given part of the request. */
export function requirePatient<Part extends 'params' | 'query' | 'body'>(
  part: Part,
): AccessPolicy<PatientScope, Record<NoInfer<Part>, { patientId: string }>> {
  return {
    audience: 'patient',
    async authorize(db, caller, request) {
      const { patientId } = request[part];
      const held = await loadPatientCharts(db, caller, patientId);
      if (held.charts.length > 0) return { ...held, patientId };
      await recordPatientRefusal(db, held, caller.operation, patientId);
      throw createPatientDeniedError();
    },
  };
}

function selectItemChartId(table: ChartItemTable, itemId: SQL | string): SQL {
  return sql`(select ${table.chartId} from ${table} where ${table.id} = ${itemId})`;
}

/** True when the account once held the item's chart and now holds no chart of that patient. */
async function hasLostPatient(db: Database, { actor, now }: ActorContext, chartId: SQL) {
  const isOwnGrant = eq(grants.accountId, actor.id);
  const formerPatientIds = db
    .select({ patientId: grants.patientId })
    .from(grants)
    .where(and(isOwnGrant, eq(grants.chartId, chartId)));
  const patientGrants = await db
    .select({ isActive: isGrantActive(now) })
    .from(grants)
    .where(and(isOwnGrant, inArray(grants.patientId, formerPatientIds)));
  return patientGrants.length > 0 && patientGrants.every((grant) => !grant.isActive);
}

/** The chart that owns the row of `table` named by the path's `id`. */
export function requirePatientItem(table: ChartItemTable): AccessPolicy<ChartScope, ItemRequest> {
  const loadItemChart = defineChartLoader(
    `authorize_patient_${getTableName(table)}`,
    eq(grants.chartId, selectItemChartId(table, bind('targetId'))),
  );
  return {
    audience: 'patient',
    async authorize(db, caller, { params }) {
      const held = await loadItemChart(db, caller, params.id);
      const [chart] = held.charts;
      if (chart) return chart;
      const chartId = selectItemChartId(table, params.id);
      await recordPatientRefusal(db, held, caller.operation, chartId);
      const isPatientLost = await hasLostPatient(db, held, chartId);
      throw isPatientLost ? createPatientDeniedError() : createNotFoundError('id');
    },
  };
}

/** Narrows a patient to the chart at `practiceId`, or to the first chart when it is omitted. */
export function selectChart(scope: PatientScope, practiceId?: string): ChartScope {
  const chart = scope.charts.find(
    (candidate) => practiceId === undefined || candidate.practiceId === practiceId,
  );
  if (!chart) throw createNotFoundError('practiceId');
  return chart;
}

const selectHeldChartIds = defineStatement((db) =>
  db
    .select({ chartId: grants.chartId })
    .from(grants)
    .where(and(eq(grants.accountId, bind('accountId')), isGrantActive(bind('now'))))
    .prepare('select_held_chart_ids'),
);

/** For a response that outlasts its access check. Throws if a grant has been revoked since. */
export async function assertChartsStillHeld(
  db: Database,
  { actor, now, chartIds }: PatientScope,
): Promise<void> {
  const rows = await selectHeldChartIds(db).execute({ accountId: actor.id, now });
  const heldChartIds = new Set(rows.map(({ chartId }) => chartId));
  if (!chartIds.every((chartId) => heldChartIds.has(chartId))) throw createPatientDeniedError();
}

import { KEY_ROLES, type Page, type Role, STAFF_ROLES } from '@portal/domain';
import { and, eq, getTableName, isNull, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Database } from '../db/database';
import { sessions } from '../db/schema/auth';
import { charts } from '../db/schema/patients';
import { practiceKeys, practices, staffMembers } from '../db/schema/practices';
import { twoStepCredentials } from '../db/schema/two-step';
import { bind, defineStatement } from '../db/statements';
import { ApiError } from '../http/api-error';
import { getPeriodStart, isReadRecorded, recordReads } from './audit';
import { createUnauthenticatedError } from './credentials';
import { isSessionCurrent } from './held-charts';
import {
  type AccessPolicy,
  type Caller,
  type ChartItemTable,
  createNotFoundError,
  type ItemRequest,
} from './policy';
import { recordStaffRefusal } from './refusals';
import type { ChartScope, PracticeScope, StaffSessionScope } from './scopes';
import { sealScope } from './seal';

export const practiceScopeColumns = {
  practiceId: practices.id,
  timeZone: practices.timeZone,
  isSubscribed: practices.subscribed,
};

const selectStaffMember = defineStatement((db) =>
  db
    .select({
      id: staffMembers.accountId,
      name: staffMembers.name,
      role: staffMembers.role,
      mustEnroll: sql<boolean>`${practices.requireTwoStep} and ${twoStepCredentials.accountId} is null`,
      ...practiceScopeColumns,
    })
    .from(sessions)
    .innerJoin(staffMembers, eq(staffMembers.accountId, sessions.accountId))
    .innerJoin(practices, eq(practices.id, staffMembers.practiceId))
    .leftJoin(twoStepCredentials, eq(twoStepCredentials.accountId, sessions.accountId))
    .where(and(isSessionCurrent, eq(staffMembers.active, true)))
    .prepare('authorize_staff_member'),
);

const selectActiveKey = defineStatement((db) =>
  db
    .select({
      id: practiceKeys.id,
      name: practiceKeys.name,
      role: practiceKeys.role,
      mustEnroll: sql<boolean>`false`,
      ...practiceScopeColumns,
    })
    .from(practiceKeys)
    .innerJoin(practices, eq(practices.id, practiceKeys.practiceId))
    .where(and(eq(practiceKeys.id, bind('keyId')), isNull(practiceKeys.revokedAt)))
    .prepare('authorize_key'),
);

async function authorizeStaff(
  db: Database,
  caller: Caller,
  roles: readonly Role[],
  { allowsUnenrolled = false } = {},
): Promise<PracticeScope> {
  if (caller.type === 'anonymous') throw createUnauthenticatedError();
  const isKey = caller.type === 'key';
  const [row] = await (isKey ? selectActiveKey(db) : selectStaffMember(db)).execute({ ...caller });
  if (!row) throw createUnauthenticatedError();

  const { id, name, role, mustEnroll, ...practice } = row;
  if (mustEnroll && !allowsUnenrolled) {
    throw new ApiError('two_step_required', 'Enroll first, with POST /staff/two-step/setup.');
  }
  const actor = { kind: isKey ? 'key' : 'staff', id, name } as const;
  const context = { actor, now: caller.now, role, ...practice };
  if (!roles.includes(role)) {
    await recordStaffRefusal(db, context, { action: 'refusal.role', operation: caller.operation });
    throw new ApiError('role_not_permitted', `role is ${role}; expected ${roles.join(' or ')}.`);
  }
  return sealScope(context);
}

/** The caller's own practice. */
export function requireStaff(roles: readonly Role[] = STAFF_ROLES): AccessPolicy<PracticeScope> {
  return { audience: 'staff', authorize: (db, caller) => authorizeStaff(db, caller, roles) };
}

/** The caller's own profile, also before a required two-step enrollment. */
export const staffProfileAccess: AccessPolicy<PracticeScope> = {
  audience: 'staff',
  authorize: (db, caller) => authorizeStaff(db, caller, KEY_ROLES, { allowsUnenrolled: true }),
};

function requireStaffSession(options: {
  allowsUnenrolled: boolean;
}): AccessPolicy<StaffSessionScope> {
  return {
    audience: 'staff',
    async authorize(db, caller) {
      const scope = await authorizeStaff(db, caller, STAFF_ROLES, options);
      if (caller.type !== 'session') {
        await recordStaffRefusal(db, scope, {
          action: 'refusal.role',
          operation: caller.operation,
        });
        throw new ApiError(
          'role_not_permitted',
          'The token is a practice key; expected a session.',
        );
      }
      return sealScope({ ...scope, sessionId: caller.sessionId });
    },
  };
}

/** The caller's own staff account, which a practice key does not have. */
export const staffSessionAccess = requireStaffSession({ allowsUnenrolled: false });

/** Only for the steps of a first sign-in: choosing a password and enrolling in two-step. */
export const staffEnrollmentAccess = requireStaffSession({ allowsUnenrolled: true });

/** For a chart that a query restricted to `scope.practiceId` has returned or inserted. */
export function narrowToChart(scope: PracticeScope, chartId: string): ChartScope {
  const { actor, now, practiceId, isSubscribed } = scope;
  return sealScope({ actor, now, practiceId, isSubscribed, chartId, patientId: chartId });
}

function defineChartAuthorizer(
  table: PgTable,
  { id, chartId, practiceId }: Pick<ChartItemTable, 'id' | 'chartId' | 'practiceId'>,
) {
  const selectItemChart = defineStatement((db) =>
    db
      .select({
        chartId,
        // Nested, because Drizzle drops table names from top-level fragments in a query without joins.
        isRecorded: sql<boolean>`${isReadRecorded(chartId)}`,
      })
      .from(table)
      .where(and(eq(id, bind('targetId')), eq(practiceId, bind('practiceId'))))
      .prepare(`authorize_staff_${getTableName(table)}`),
  );

  return async (db: Database, caller: Caller, targetId: string, parameterName: string) => {
    const scope = await authorizeStaff(db, caller, STAFF_ROLES);
    const [item] = await selectItemChart(db).execute({
      targetId,
      practiceId: scope.practiceId,
      actorId: scope.actor.id,
      readPeriod: getPeriodStart(scope.now),
    });
    if (!item) {
      await recordStaffRefusal(db, scope, { action: 'refusal.chart', operation: caller.operation });
      throw createNotFoundError(parameterName);
    }
    const chart = narrowToChart(scope, item.chartId);
    if (!item.isRecorded) await recordReads(db, [chart]);
    return chart;
  };
}

/** The chart that owns the row of `table` named by the path's `id`. */
export function requireStaffItem(table: ChartItemTable): AccessPolicy<ChartScope, ItemRequest> {
  const authorizeItem = defineChartAuthorizer(table, table);
  return {
    audience: 'staff',
    authorize: (db, caller, { params }) => authorizeItem(db, caller, params.id, 'id'),
  };
}

const authorizeChart = defineChartAuthorizer(charts, {
  id: charts.id,
  chartId: charts.id,
  practiceId: charts.practiceId,
});

/** The chart named by the path's `id`. */
export const staffChartInPath: AccessPolicy<ChartScope, ItemRequest> = {
  audience: 'staff',
  authorize: (db, caller, { params }) => authorizeChart(db, caller, params.id, 'id'),
};

/** The chart named by the body's `patientId`. */
export const staffChartInBody: AccessPolicy<ChartScope, { body: { patientId: string } }> = {
  audience: 'staff',
  authorize: (db, caller, { body }) => authorizeChart(db, caller, body.patientId, 'patientId'),
};

/** Every staff list that spans charts returns its page through this function. */
export async function recordPageReads<Item>(
  db: Database,
  scope: PracticeScope,
  page: Page<Item>,
  getChartId: (item: Item) => string,
): Promise<Page<Item>> {
  const readCharts = page.items.map((item) => narrowToChart(scope, getChartId(item)));
  await recordReads(db, readCharts);
  return page;
}

import {
  addDays,
  ADULT_AGE,
  type BulkInviteFilter,
  type BulkInviteSummary,
  getStartOfDay,
  MAX_BULK_INVITES,
  toWallTime,
} from '@portal/domain';
import { and, count, eq, gte, inArray, lt, min, not, type SQL, sql } from 'drizzle-orm';
import { isGrantActive } from '../../access/active-grant';
import type { PracticeScope } from '../../access/scopes';
import { recordPageReads } from '../../access/staff-access';
import type { Database } from '../../db/database';
import { appointments } from '../../db/schema/appointments';
import { charts, grants, invites } from '../../db/schema/patients';
import { practices } from '../../db/schema/practices';
import { chartColumns } from '../patients/charts';

type CandidateGroup = 'eligible' | 'invited' | 'review';

function hasGrant(condition: SQL): SQL {
  return sql`exists (select from ${grants} where ${grants.chartId} = ${charts.id} and ${condition})`;
}

function selectGroup({ now, timeZone }: PracticeScope) {
  const today = toWallTime(now, timeZone).date;
  const age = sql`extract(year from age(${today}::timestamp, ${charts.dateOfBirth}::timestamp))`;
  const hasValidCode = sql`exists (
    select from ${invites}
    where ${invites.chartId} = ${charts.id}
      and ${invites.usedAt} is null and ${invites.expiresAt} > ${now})`;
  // After a revocation, a default slip could reach the person whose access was revoked.
  return sql<CandidateGroup>`case
    when ${hasValidCode} then 'invited'
    when ${age} >= ${practices.childAccessEndAge} and ${age} < ${ADULT_AGE} then 'review'
    when ${hasGrant(sql`${grants.revokedAt} is not null`)} then 'review'
    else 'eligible' end`;
}

/** A subquery of the living patients who have a coming visit and no account. */
export function selectCandidates(
  db: Database,
  scope: PracticeScope,
  { lastDate }: BulkInviteFilter,
) {
  const { practiceId, timeZone, now } = scope;
  const endsAt = lastDate && getStartOfDay(addDays(lastDate, 1), timeZone);
  return db
    .select({
      chartId: charts.id,
      group: selectGroup(scope).as('candidate_group'),
      nextVisitAt: min(appointments.startsAt).as('next_visit_at'),
    })
    .from(appointments)
    .innerJoin(charts, eq(charts.id, appointments.chartId))
    .innerJoin(practices, eq(practices.id, charts.practiceId))
    .where(
      and(
        eq(appointments.practiceId, practiceId),
        inArray(appointments.status, ['confirmed', 'reschedule_requested']),
        gte(appointments.sortAt, now.toISOString()),
        endsAt ? lt(appointments.sortAt, endsAt) : undefined,
        not(charts.deceased),
        not(hasGrant(isGrantActive(now))),
      ),
    )
    .groupBy(charts.id, practices.id)
    .as('candidates');
}

type Candidates = ReturnType<typeof selectCandidates>;

/** Returns at most MAX_BULK_INVITES charts, in the order of their next visit. */
export function listCandidates(db: Database, candidates: Candidates, group: CandidateGroup) {
  return db
    .select(chartColumns)
    .from(candidates)
    .innerJoin(charts, eq(charts.id, candidates.chartId))
    .where(eq(candidates.group, group))
    .orderBy(candidates.nextVisitAt, charts.id)
    .limit(MAX_BULK_INVITES);
}

export async function countCandidates(db: Database, candidates: Candidates) {
  const rows = await db
    .select({ group: candidates.group, chartCount: count() })
    .from(candidates)
    .groupBy(candidates.group);
  const getCount = (group: CandidateGroup) =>
    rows.find((row) => row.group === group)?.chartCount ?? 0;
  return {
    eligibleCount: getCount('eligible'),
    invitedCount: getCount('invited'),
    reviewCount: getCount('review'),
  };
}

export async function summarizeCandidates(
  db: Database,
  scope: PracticeScope,
  filter: BulkInviteFilter,
): Promise<BulkInviteSummary> {
  const candidates = selectCandidates(db, scope, filter);
  const reviewPatients = await listCandidates(db, candidates, 'review');
  await recordPageReads(db, scope, { items: reviewPatients, nextCursor: null }, ({ id }) => id);
  return { ...(await countCandidates(db, candidates)), reviewPatients };
}

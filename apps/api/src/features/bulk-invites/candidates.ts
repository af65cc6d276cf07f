import {
  addDays,
  ADULT_AGE,
  type BulkInviteFilter,
  type BulkInviteSummary,
  getStartOfDay,
  MAX_BULK_INVITES,
  toWallTime,
} from '@portal/domain';
import { and, eq, gte, inArray, lt, lte, min, not, type SQL, sql } from 'drizzle-orm';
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

/** Returns each group's size and its first MAX_BULK_INVITES charts, in the order of their next visit. */
export async function listCandidateGroups(
  db: Database,
  scope: PracticeScope,
  filter: BulkInviteFilter,
) {
  const candidates = selectCandidates(db, scope, filter);
  const { chartId, group, nextVisitAt } = candidates;
  const ranked = db
    .select({
      chartId,
      group,
      groupSize: sql<number>`count(*) over (partition by ${group})::int`.as('group_size'),
      rank: sql`row_number() over (partition by ${group} order by ${nextVisitAt}, ${chartId})`.as(
        'rank',
      ),
    })
    .from(candidates)
    .as('ranked');
  const rows = await db
    .select({ group: ranked.group, groupSize: ranked.groupSize, chart: chartColumns })
    .from(ranked)
    .innerJoin(charts, eq(charts.id, ranked.chartId))
    .where(lte(ranked.rank, MAX_BULK_INVITES))
    .orderBy(ranked.rank);

  function getGroup(name: CandidateGroup) {
    const members = rows.filter((row) => row.group === name);
    return { size: members[0]?.groupSize ?? 0, charts: members.map(({ chart }) => chart) };
  }
  return {
    eligible: getGroup('eligible'),
    invited: getGroup('invited'),
    review: getGroup('review'),
  };
}

export async function summarizeCandidates(
  db: Database,
  scope: PracticeScope,
  filter: BulkInviteFilter,
): Promise<BulkInviteSummary> {
  const { eligible, invited, review } = await listCandidateGroups(db, scope, filter);
  await recordPageReads(db, scope, { items: review.charts, nextCursor: null }, ({ id }) => id);
  return {
    eligibleCount: eligible.size,
    invitedCount: invited.size,
    reviewCount: review.size,
    reviewPatients: review.charts,
  };
}

import { and, countDistinct, eq, not, sql } from 'drizzle-orm';
import { isGrantActive } from '../../access/active-grant';
import type { PracticeScope } from '../../access/scopes';
import type { Database } from '../../db/database';
import { auditEvents } from '../../db/schema/audit';
import { charts, grants } from '../../db/schema/patients';
import { getOnlyRow } from '../../db/statements';
import { aggregateByBucket, type Timeline } from './buckets';

/**
 * Includes ended grants, so that a revocation does not change past figures. OFFSET 0 keeps one
 * lookup in `audit_events_by_chart` per grant, which skips the reads of staff.
 */
export function countActivePatients(db: Database, scope: PracticeScope, timeline: Timeline) {
  return aggregateByBucket<{ patientCount: number }>(db, timeline, {
    facts: sql`
      select holder.chart_id, chart_read.read_period as occurred_at
      from ${grants} as holder
      cross join lateral (
        select read_period from ${auditEvents}
        where chart_id = holder.chart_id and actor_id = holder.account_id
          and read_period >= ${timeline.start} and read_period < ${timeline.end}
        offset 0) as chart_read
      where holder.practice_id = ${scope.practiceId}`,
    aggregates: sql`count(distinct chart_id) as "patientCount"`,
  });
}

export async function countEnrollment(db: Database, { practiceId, now }: PracticeScope) {
  const rows = await db
    .select({
      enrolledCount: countDistinct(grants.chartId),
      patientCount: countDistinct(charts.id),
    })
    .from(charts)
    .leftJoin(grants, and(eq(grants.chartId, charts.id), isGrantActive(now)))
    .where(and(eq(charts.practiceId, practiceId), not(charts.deceased)));
  return getOnlyRow(rows);
}

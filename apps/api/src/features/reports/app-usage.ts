import { and, count, eq, not, sql } from 'drizzle-orm';
import { isGrantActive } from '../../access/active-grant';
import type { PracticeScope } from '../../access/scopes';
import type { Database } from '../../db/database';
import { auditEvents } from '../../db/schema/audit';
import { charts, grants } from '../../db/schema/patients';
import { getOnlyRow } from '../../db/statements';
import { aggregateByBucket, type Timeline } from './buckets';

/** Ignores grants, so that a revocation does not change past figures. */
export function countActivePatients(db: Database, scope: PracticeScope, timeline: Timeline) {
  return aggregateByBucket<{ patientCount: number }>(db, timeline, {
    facts: sql`
      select chart_id, occurred_at from ${auditEvents}
      where practice_id = ${scope.practiceId} and actor_kind = 'patient' and action = 'chart.read'`,
    aggregates: sql`count(distinct chart_id) as "patientCount"`,
  });
}

export async function countEnrollment(db: Database, { practiceId, now }: PracticeScope) {
  const enrolled = db
    .selectDistinct({ chartId: grants.chartId })
    .from(grants)
    .where(and(eq(grants.practiceId, practiceId), isGrantActive(now)))
    .as('enrolled');
  const rows = await db
    .select({ enrolledCount: count(enrolled.chartId), patientCount: count() })
    .from(charts)
    .leftJoin(enrolled, eq(enrolled.chartId, charts.id))
    .where(and(eq(charts.practiceId, practiceId), not(charts.deceased)));
  return getOnlyRow(rows);
}

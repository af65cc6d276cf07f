import { getGrantEnd } from '@portal/domain';
import { and, eq, sql } from 'drizzle-orm';
import { isGrantActive } from '../../access/active-grant';
import type { ChartScope, PracticeScope } from '../../access/scopes';
import type { Database } from '../../db/database';
import { charts, grants } from '../../db/schema/patients';
import { practices } from '../../db/schema/practices';

/**
 * Recomputes `endsAt` of the scope's `child` grants. Call it after changing a birth date, a time
 * zone or `childAccessEndAge`. An ended grant stays ended: staff can no longer see or revoke it.
 */
export async function updateChildGrantEnds(
  transaction: Database,
  scope: ChartScope | PracticeScope,
): Promise<void> {
  const isAffected = and(
    eq(charts.id, grants.chartId),
    'chartId' in scope
      ? eq(grants.chartId, scope.chartId)
      : eq(grants.practiceId, scope.practiceId),
    eq(grants.relationship, 'child'),
    isGrantActive(scope.now),
  );
  const distinctTerms = await transaction
    .selectDistinct({
      dateOfBirth: charts.dateOfBirth,
      timeZone: practices.timeZone,
      childAccessEndAge: practices.childAccessEndAge,
    })
    .from(grants)
    .innerJoin(charts, isAffected)
    .innerJoin(practices, eq(practices.id, charts.practiceId));
  const endsByBirthDate = Object.fromEntries(
    distinctTerms.map((terms) => [terms.dateOfBirth, getGrantEnd('child', terms)]),
  );
  const newEnd = sql`(${JSON.stringify(endsByBirthDate)}::jsonb ->> ${charts.dateOfBirth}::text)`;
  await transaction
    .update(grants)
    // A grant committed after the select has no entry.
    .set({ endsAt: sql`coalesce(${newEnd}::timestamptz, ${grants.endsAt})` })
    .from(charts)
    .where(isAffected);
}

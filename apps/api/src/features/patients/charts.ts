import type { ChartDetails } from '@portal/domain';
import { eq } from 'drizzle-orm';
import type { ChartScope } from '../../access/scopes';
import type { Database } from '../../db/database';
import { threads } from '../../db/schema/messages';
import { charts } from '../../db/schema/patients';
import { practices } from '../../db/schema/practices';
import { getOnlyRow } from '../../db/statements';
import { selectReachability } from '../notifications/reachability';

export const chartColumns = {
  id: charts.id,
  firstName: charts.firstName,
  lastName: charts.lastName,
  dateOfBirth: charts.dateOfBirth,
  recordNumber: charts.recordNumber,
  deceased: charts.deceased,
};

export async function getChart(db: Database, scope: ChartScope): Promise<ChartDetails> {
  return getOnlyRow(
    await db
      .select({
        ...chartColumns,
        version: charts.version,
        threadId: threads.id,
        timeZone: practices.timeZone,
        childAccessEndAge: practices.childAccessEndAge,
        reachability: selectReachability(scope.now),
      })
      .from(charts)
      .innerJoin(practices, eq(practices.id, charts.practiceId))
      .innerJoin(threads, eq(threads.chartId, charts.id))
      .where(eq(charts.id, scope.chartId)),
  );
}

/** Serializes the transactions that call this for one chart. */
export async function lockChart(transaction: Database, { chartId }: ChartScope): Promise<void> {
  await transaction
    .select({ id: charts.id })
    .from(charts)
    .where(eq(charts.id, chartId))
    .for('no key update');
}

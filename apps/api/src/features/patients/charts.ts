import {
  type Chart,
  type ChartSearch,
  type GuardianshipTerms,
  isValidPlainDate,
  type NewChart,
  type Page,
  toWallTime,
} from '@portal/domain';
import { and, eq } from 'drizzle-orm';
import { recordChange } from '../../access/audit';
import type { ChartScope, PracticeScope } from '../../access/scopes';
import { narrowToChart, recordPageReads } from '../../access/staff-access';
import type { Database } from '../../db/database';
import { createId } from '../../db/ids';
import { definePrivateKeyset } from '../../db/keyset';
import { threads } from '../../db/schema/messages';
import { charts } from '../../db/schema/patients';
import { practices } from '../../db/schema/practices';
import { demographics } from '../../db/schema/preregistration';
import { bind, getOnlyRow } from '../../db/statements';
import { containsEveryWord } from '../../db/text-search';
import { ApiError, InvalidInputError } from '../../http/api-error';

export const chartColumns = {
  id: charts.id,
  firstName: charts.firstName,
  lastName: charts.lastName,
  dateOfBirth: charts.dateOfBirth,
  recordNumber: charts.recordNumber,
};

export async function getChart(
  db: Database,
  scope: ChartScope,
): Promise<Chart & GuardianshipTerms> {
  const { timeZone, childAccessEndAge } = practices;
  return getOnlyRow(
    await db
      .select({ ...chartColumns, timeZone, childAccessEndAge })
      .from(charts)
      .innerJoin(practices, eq(practices.id, charts.practiceId))
      .where(eq(charts.id, scope.chartId)),
  );
}

const isOwnChart = eq(charts.practiceId, bind('practiceId'));

const byName = definePrivateKeyset({
  table: charts,
  sortText: charts.searchText,
  id: charts.id,
  isInScope: isOwnChart,
});

export async function searchCharts(
  db: Database,
  scope: PracticeScope,
  search: ChartSearch,
): Promise<Page<Chart>> {
  const matchesQuery = isValidPlainDate(search.q)
    ? eq(charts.dateOfBirth, search.q)
    : containsEveryWord(charts.searchText, search.q);
  const results = await byName.readPage(search, (page) =>
    db
      .select({ ...chartColumns, position: byName.position })
      .from(charts)
      .where(and(isOwnChart, matchesQuery, byName.isAfterCursor))
      .orderBy(...byName.orderBy)
      .limit(byName.limit)
      .execute({ ...page, practiceId: scope.practiceId }),
  );
  return recordPageReads(db, scope, results, (chart) => chart.id);
}

/** A chart has its demographics and its thread from the start. */
export async function addChart(
  db: Database,
  scope: PracticeScope,
  newChart: NewChart,
): Promise<Chart> {
  if (newChart.dateOfBirth > toWallTime(scope.now, scope.timeZone).date) {
    throw new InvalidInputError([{ field: 'dateOfBirth', code: 'future_date' }]);
  }
  const { practiceId } = scope;
  const chartId = createId('chart');
  const createdAt = scope.now.toISOString();
  const recordNumber = newChart.recordNumber || null;

  return db.transaction(async (transaction) => {
    const [chart] = await transaction
      .insert(charts)
      .values({ ...newChart, id: chartId, practiceId, recordNumber, createdAt })
      .onConflictDoNothing()
      .returning(chartColumns);
    if (!chart) {
      throw new ApiError('record_number_taken', 'recordNumber belongs to another patient.');
    }
    await transaction.insert(demographics).values({ chartId, updatedAt: createdAt });
    await transaction.insert(threads).values({ id: createId('thread'), chartId, practiceId });
    await recordChange(transaction, narrowToChart(scope, chartId), 'chart.create', chartId);
    return chart;
  });
}

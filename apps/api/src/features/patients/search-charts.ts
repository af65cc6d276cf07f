import {
  type Chart,
  type ChartQuery,
  type ChartSearch,
  type Page,
  parseChartQuery,
  toWallTime,
} from '@portal/domain';
import { and, eq, inArray, or, type SQL, sql } from 'drizzle-orm';
import type { PracticeScope } from '../../access/scopes';
import { recordPageReads } from '../../access/staff-access';
import type { Database } from '../../db/database';
import { definePrivateKeyset } from '../../db/keyset';
import { charts } from '../../db/schema/patients';
import { bind } from '../../db/statements';
import { containsEveryWord, foldText } from '../../db/text-search';
import { InvalidInputError } from '../../http/api-error';
import { getPractice } from '../practices/practices';
import { chartColumns } from './charts';

const isOwnChart = eq(charts.practiceId, bind('practiceId'));

const byName = definePrivateKeyset({
  table: charts,
  sortText: charts.searchText,
  id: charts.id,
  isInScope: isOwnChart,
});

/** A shorter word matches so many charts that a scan in name order fills a page sooner. */
const INDEXED_WORD = /[\p{L}\p{M}\p{N}]{4,}/gu;

/** Lets `charts_search` narrow the scan. Hashes can collide, so it cannot replace the text match. */
function hasEveryTrigram(nameText: string): SQL | undefined {
  const hashArrays = nameText
    .match(INDEXED_WORD)
    ?.map((word) => sql`hash_trigrams(${bind('practiceId')}, ${foldText(word)})`);
  if (!hashArrays) return undefined;
  return sql`hash_trigrams(${charts.practiceId}, ${charts.searchText}) @> (${sql.join(hashArrays, sql` || `)})`;
}

function matchesQuery(text: string, { nameText, birthDate }: ChartQuery) {
  const hasName = and(containsEveryWord(charts.searchText, nameText), hasEveryTrigram(nameText));
  if (birthDate.status === 'unrecognized') return hasName;
  // A record number such as 12-34-56 has the layout of a date.
  const hasRecordNumber = eq(charts.recordNumber, text);
  if (birthDate.status === 'impossible') return hasRecordNumber;
  return or(hasRecordNumber, and(eq(charts.dateOfBirth, birthDate.date), hasName));
}

export async function searchCharts(
  db: Database,
  scope: PracticeScope,
  search: ChartSearch,
): Promise<Page<Chart>> {
  const { country } = await getPractice(db, scope.practiceId);
  const latestDate = toWallTime(scope.now, scope.timeZone).date;
  const query = parseChartQuery(search.q, { country, latestDate });

  // Selecting only ids lets a scan in name order read nothing but its index.
  const pageIds = db
    .select({ id: charts.id })
    .from(charts)
    .where(and(isOwnChart, matchesQuery(search.q, query), byName.isAfterCursor))
    .orderBy(...byName.orderBy)
    .limit(byName.limit);
  const results = await byName.readPage(search, (page) =>
    db
      .select({ ...chartColumns, position: byName.position })
      .from(charts)
      .where(inArray(charts.id, pageIds))
      .orderBy(...byName.orderBy)
      .execute({ ...page, practiceId: scope.practiceId }),
  );
  if (query.birthDate.status === 'impossible' && results.items.length === 0) {
    throw new InvalidInputError([{ field: 'q', code: 'invalid_date' }]);
  }
  return recordPageReads(db, scope, results, (chart) => chart.id);
}

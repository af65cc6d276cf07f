import type { Page, ProviderSearch } from '@portal/domain';
import { and, eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { SelectedFields } from 'drizzle-orm/pg-core';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import { defineBatchedQueryVariants } from '../../db/batch/query';
import type { Database } from '../../db/database';
import { selectJson } from '../../db/json';
import { buildPageClauses, defineKeyset } from '../../db/keyset';
import { practices } from '../../db/schema/practices';
import { providers } from '../../db/schema/providers';
import { bind } from '../../db/statements';
import { buildWordPatterns, foldText } from '../../db/text-search';
import { isListed, isSubscribed, providerColumns, staffProviderColumns } from './queries';

type Search = ProviderSearch & { includeInactive?: boolean };

/**
 * - `scan` reads providers in name order until the page is full.
 * - `boundedScan` does the same but stops early, so it can fill the page only for common words.
 * - `index` fetches every match from the trigram index, and sorts them.
 * - `boundedIndex` sorts only the first matches, which suffice unless most of them are unlisted.
 */
type Strategy = 'scan' | 'boundedScan' | 'index' | 'boundedIndex';

interface Filters {
  hasSpecialty: boolean;
  hasPractice: boolean;
  subscribed: boolean;
  includeInactive: boolean;
}

interface SearchVariant extends Filters {
  strategy: Strategy;
}

/** The index cannot serve LIKE ALL, so the first patterns are also separate conditions. */
const INDEXED_PATTERN_NUMBERS = [1, 2, 3, 4];
const MAX_SORTED_MATCHES = 200;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

const byName = defineKeyset('asc', [providers.sortName, 'text'], [providers.id, 'text']);
const nameOrder = sql.join(byName.orderBy, sql`, `);

// As subqueries, these are folded once instead of once per row, and do not influence the plan.
const patternArray = bind('patterns');
const foldedPatterns = sql`array(select fold_text(unnest(${patternArray})))`;
const specialtyKey = sql`(select ${foldText(bind('specialty'))})`;

/** A second statement costs about as much as scanning this many rows. */
const MIN_SCANNED_ROWS = 500;
/** The index intersects with the specialty, and a large one has about this share of all providers. */
const SPECIALTY_SHARE = 0.1;

/** Balances the scan's cost against that of the index for a word that the scan barely misses. */
function selectMaxScannedRows({ hasSpecialty }: Filters): SQL {
  const providerCount = sql`greatest(reltuples, 0) * ${hasSpecialty ? SPECIALTY_SHARE : 1}`;
  return sql`(
    select ${MIN_SCANNED_ROWS} + 2 * sqrt(${providerCount} * ${bind('limit')})
    from pg_class where oid = 'providers'::regclass)`;
}

/** Unlike LIMIT ALL, this makes the planner optimize for the first rows instead of sorting all. */
const noLimit = sql`(select null::bigint)`;

function buildTrigramCondition({ hasSpecialty }: Filters): SQL | undefined {
  const patterns = INDEXED_PATTERN_NUMBERS.map(
    (number) => sql`(select coalesce(fold_text(${patternArray}[${number}]), '%'))`,
  );
  return and(
    ...patterns.map((pattern) => sql`${providers.searchText} like ${pattern}`),
    hasSpecialty ? sql`array[${providers.specialtyKey}] @> array[${specialtyKey}]` : undefined,
  );
}

function buildScanCondition(filters: Filters): SQL | undefined {
  return and(
    filters.hasSpecialty ? eq(providers.specialtyKey, specialtyKey) : undefined,
    filters.hasPractice ? eq(providers.practiceId, bind('practiceId')) : undefined,
    filters.subscribed ? sql`${providers.subscribed}` : undefined,
  );
}

function selectInNameOrder(source: SQLWrapper, condition?: SQL): SQL {
  return sql`
    select * from ${source} as providers where ${and(condition, byName.isAfterCursor)}
    order by ${nameOrder}`;
}

/** A subquery that replaces `providers`, so that only the rows of one page are joined. */
function selectCandidates(variant: SearchVariant): SQL {
  const scanned = selectInNameOrder(providers, buildScanCondition(variant));
  // OFFSET keeps the planner from scanning in name order to satisfy a LIMIT.
  const matches = sql`(select * from ${providers} where ${buildTrigramCondition(variant)} offset 0)`;
  const indexed = selectInNameOrder(matches);
  switch (variant.strategy) {
    case 'scan':
      return sql`${scanned} limit ${noLimit}`;
    case 'boundedScan':
      return sql`${scanned} limit ${selectMaxScannedRows(variant)}`;
    case 'index':
      return sql`${indexed} limit ${noLimit}`;
    case 'boundedIndex':
      return sql`
        select *, count(*) over () < ${MAX_SORTED_MATCHES} as has_every_match
        from (${indexed} limit ${MAX_SORTED_MATCHES}) as providers
        order by ${nameOrder}`;
  }
}

const PARAMETER_TYPES = {
  patterns: 'text[]',
  specialty: 'text',
  practiceId: 'text',
  ...byName.parameterTypes,
} as const;

function buildPageQuery<Columns extends SelectedFields>(columns: Columns, variant: SearchVariant) {
  const hasEveryMatch =
    variant.strategy === 'boundedIndex' ? sql<boolean>`has_every_match` : sql<null>`null`;
  const isMatch = and(
    sql`${providers.searchText} like all(${foldedPatterns})`,
    variant.subscribed ? isSubscribed : undefined,
    variant.includeInactive ? undefined : isListed,
  );
  // LIMIT 1 forces a nested loop, which keeps the candidates' order and stops at a full page.
  const page = selectJson(
    { ...columns, position: byName.position, hasEveryMatch },
    sql`from (${selectCandidates(variant)}) as providers, lateral (
          select * from ${practices} where ${practices.id} = ${providers.practiceId} limit 1
        ) as practices
        where ${isMatch} ${buildPageClauses(byName)}`,
  );
  // TypeScript cannot resolve Drizzle's result type for a type parameter.
  return page as SQL<
    SelectResultFields<Columns> & { position: string; hasEveryMatch: boolean | null }
  >;
}

/** Returns no row if a bounded scan reaches the end of the directory. */
const selectFirstUnscanned = defineBatchedQueryVariants(
  'select_unscanned',
  PARAMETER_TYPES,
  (filters: Filters) =>
    selectJson(
      { id: providers.id },
      sql`from ${providers} where ${and(buildScanCondition(filters), byName.isAfterCursor)}
        order by ${nameOrder} offset ${selectMaxScannedRows(filters)} limit 1`,
    ),
);

function defineSearch<Columns extends SelectedFields>(statementName: string, columns: Columns) {
  const selectPage = defineBatchedQueryVariants(
    statementName,
    PARAMETER_TYPES,
    (variant: SearchVariant) => buildPageQuery(columns, variant),
  );

  return (db: Database, search: Search): Promise<Page<SelectResultFields<Columns>>> => {
    const { q, specialty, subscribed, practiceId, includeInactive = false } = search;
    const patterns = buildWordPatterns(q);
    const hasPractice = practiceId !== undefined;
    const filters = { hasSpecialty: specialty !== '', hasPractice, subscribed, includeInactive };

    return byName.readPage(search, async (page) => {
      const parameters = { patterns, specialty, practiceId, ...page };
      const runQuery = (strategy: Strategy) => selectPage({ strategy, ...filters })(db, parameters);

      if (patterns.length === 0 || subscribed || hasPractice) return runQuery('scan');
      // Text without a trigram would make the index return every row.
      if (!LETTER_OR_DIGIT.test(q)) return [];
      const rows = await runQuery('boundedScan');
      if (rows.length > search.limit) return rows;
      if (search.cursor) {
        // The last page of a common word is not full either.
        const [unscanned] = await selectFirstUnscanned(filters)(db, parameters);
        if (!unscanned) return rows;
      }
      const indexedRows = await runQuery('boundedIndex');
      const isComplete = indexedRows.length > search.limit || indexedRows[0]?.hasEveryMatch;
      return isComplete ? indexedRows : runQuery('index');
    });
  };
}

export const searchProviders = defineSearch('search_providers', providerColumns);
export const searchStaffProviders = defineSearch('search_staff_providers', staffProviderColumns);

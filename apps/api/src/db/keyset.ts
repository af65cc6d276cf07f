import {
  InstantInputSchema,
  type Page,
  type PageQuery,
  StorableStringSchema,
} from '@portal/domain';
import { and, asc, desc, eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import * as v from 'valibot';
import { InvalidInputError } from '../http/api-error';
import type { ParameterTypes } from './batch/statement';
import { bind } from './statements';

const KEY_TYPES = {
  bigint: {
    schema: v.pipe(v.number(), v.safeInteger()),
    firstPage: { asc: Number.MIN_SAFE_INTEGER, desc: Number.MAX_SAFE_INTEGER },
  },
  timestamptz: { schema: InstantInputSchema, firstPage: { asc: '-infinity', desc: 'infinity' } },
  // No text sorts after all others, so a descending order cannot lead with a text key.
  text: { schema: StorableStringSchema, firstPage: { asc: '', desc: '' } },
};

type SortKey = [expression: SQLWrapper, type: keyof typeof KEY_TYPES];
type PageParameters = Record<string, unknown>;

/** The SQL fragments of a paged query, and the method that runs it. */
export interface Keyset {
  /** Select this as `position`. */
  position: SQL<string>;
  isAfterCursor: SQL;
  orderBy: SQL[];
  limit: ReturnType<typeof sql.placeholder>;
  parameterTypes: ParameterTypes;
  getParameters(page: PageQuery): PageParameters;
  readPage<Row extends { position: string }>(
    page: PageQuery,
    runQuery: (parameters: PageParameters) => Promise<Row[]>,
  ): Promise<Page<Row>>;
}

function bindCursorKey(index: number, type: keyof typeof KEY_TYPES): SQL {
  return sql`${bind(`cursor${index}`)}::${sql.raw(type)}`;
}

export function buildPageClauses({ orderBy, limit }: Keyset): SQL {
  return sql`order by ${sql.join(orderBy, sql`, `)} limit ${limit}`;
}

/** `rows` is the result of a query that ran with a keyset's parameters for `page`. */
export function toPage<Row extends { position: string }>(rows: Row[], page: PageQuery): Page<Row> {
  const lastItem = rows.length > page.limit ? rows[page.limit - 1] : undefined;
  return {
    items: rows.slice(0, page.limit),
    nextCursor: lastItem ? Buffer.from(lastItem.position).toString('base64url') : null,
  };
}

/** Keyset pagination: a deep page costs the same as the first. The last key must be unique. */
export function defineKeyset(direction: 'asc' | 'desc', ...keys: SortKey[]): Keyset {
  const expressions = keys.map(([expression]) => expression);
  const columns = sql.join(expressions, sql`, `);
  const cursorParameters = sql.join(
    keys.map(([, type], index) => bindCursorKey(index, type)),
    sql`, `,
  );
  const firstPageValues = keys.map(([, type]) => KEY_TYPES[type].firstPage[direction]);
  const PositionSchema = v.pipe(
    v.string(),
    v.parseJson(),
    v.strictTuple(keys.map(([, type]) => KEY_TYPES[type].schema)),
  );

  function decodeCursor(cursor: string): unknown[] {
    const result = v.safeParse(PositionSchema, Buffer.from(cursor, 'base64url').toString());
    if (!result.success) throw new InvalidInputError([{ field: 'cursor', code: 'invalid_value' }]);
    return result.output;
  }

  function getParameters({ cursor, limit }: PageQuery): PageParameters {
    // One extra row shows whether another page follows.
    const parameters: PageParameters = { limit: limit + 1 };
    const values = cursor ? decodeCursor(cursor) : firstPageValues;
    for (const [index, value] of values.entries()) parameters[`cursor${index}`] = value;
    return parameters;
  }

  return {
    position: sql<string>`json_build_array(${columns})::text`,
    isAfterCursor: sql`(${columns}) ${direction === 'asc' ? sql`>` : sql`<`} (${cursorParameters})`,
    orderBy: expressions.map(direction === 'asc' ? asc : desc),
    limit: sql.placeholder('limit'),
    parameterTypes: {
      limit: 'bigint',
      ...Object.fromEntries(keys.map(([, type], index) => [`cursor${index}`, type])),
    },
    getParameters,
    readPage: async (page, runQuery) => toPage(await runQuery(getParameters(page)), page),
  };
}

/**
 * For a query with its own narrow range on the first key. PostgreSQL would start the index scan at
 * the cursor instead of that range, and read every earlier row for the first page.
 */
export function hideCursorFromIndex(keyset: Keyset): Keyset {
  return { ...keyset, isAfterCursor: sql`(${keyset.isAfterCursor}) is true` };
}

interface PrivateOrder {
  table: SQLWrapper;
  sortText: SQLWrapper;
  id: SQLWrapper;
  /** The rows that the caller may read. No other row can serve as a cursor. */
  isInScope: SQL;
}

/**
 * An ascending order by patient data, such as a name. A cursor travels in a URL, so it holds only
 * the row's id, and the query looks up that row's `sortText`.
 */
export function definePrivateKeyset({ table, sortText, id, isInScope }: PrivateOrder): Keyset {
  const cursorId = bindCursorKey(0, 'text');
  const cursorText = sql`select ${sortText} from ${table} where ${and(eq(id, cursorId), isInScope)}`;
  return {
    ...defineKeyset('asc', [id, 'text']),
    isAfterCursor: sql`(${sortText}, ${id}) > (coalesce((${cursorText}), ''), ${cursorId})`,
    orderBy: [asc(sortText), asc(id)],
  };
}

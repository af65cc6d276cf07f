import { type SQL, sql } from 'drizzle-orm';
import { type AnyPgColumn, customType } from 'drizzle-orm/pg-core';

/** Ids compare bytewise, which is faster than a locale's collation and the same on every server. */
export const id = customType<{ data: string }>({ dataType: () => 'text COLLATE "C"' });

/** Read and written as the ISO 8601 string that the API and the domain rules use. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

export function isOneOf(column: AnyPgColumn, values: readonly string[]): SQL {
  // Literals, because a constraint takes no parameters and a partial index matches only literals.
  return sql`${column} in ${values}`.inlineParams();
}

export function hasLengthBetween(column: AnyPgColumn, min: number, max: number): SQL {
  return sql`char_length(${column}) between ${min} and ${max}`.inlineParams();
}

import { Column, is, SQL, sql } from 'drizzle-orm';
import type { SelectedFields } from 'drizzle-orm/pg-core';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';

type Field = SelectedFields[string];

function toJsonValue(field: Field): SQL {
  if (is(field, SQL)) return field;
  // Drizzle's other kinds of field, tables and aliases, are not supported.
  if (!is(field, Column)) return buildJsonObject(field as SelectedFields);
  return field.getSQLType().startsWith('timestamp')
    ? sql`to_char(${field} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
    : sql`${field}`;
}

/**
 * Selects `fields` as one JSON column, for the busiest queries. Parsing it is several times
 * cheaper than pg's and Drizzle's conversion of each column. `mapWith` decoders do not run.
 */
export function buildJsonObject<Fields extends SelectedFields>(
  fields: Fields,
): SQL<SelectResultFields<Fields>> {
  const columns = Object.entries(fields).map(
    ([name, field]) => sql`${toJsonValue(field)} as ${sql.identifier(name)}`,
  );
  return sql`(select row_to_json(object) from (select ${sql.join(columns, sql`, `)}) as object)`;
}

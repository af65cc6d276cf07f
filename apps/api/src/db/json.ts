import { Column, is, SQL, sql } from 'drizzle-orm';
import type { SelectedFields } from 'drizzle-orm/pg-core';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';

type Field = SelectedFields[string];

function toJsonValue(field: Field): SQL {
  if (is(field, SQL)) return field;
  // Drizzle's other kinds of field, tables and aliases, are not supported.
  if (!is(field, Column)) return toObject(selectJson(field as SelectedFields));
  return field.getSQLType().startsWith('timestamp')
    ? sql`to_char(${field} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
    : sql`${field}`;
}

/** Names each field by its key, and formats timestamps as the API does. */
export function buildSelectList(fields: SelectedFields): SQL {
  const columns = Object.entries(fields).map(
    ([name, field]) => sql`${toJsonValue(field)} as ${sql.identifier(name)}`,
  );
  return sql.join(columns, sql`, `);
}

/**
 * A query whose rows are JSON objects, which parse several times faster than pg and Drizzle convert
 * columns. `clauses` is everything after the select list. `mapWith` decoders do not run.
 */
export function selectJson<Fields extends SelectedFields>(
  fields: Fields,
  clauses?: SQL,
): SQL<SelectResultFields<Fields>> {
  return sql`select row_to_json(object) from (select ${buildSelectList(fields)} ${clauses}) as object`;
}

/** Collects the rows of `query`, in its order, as one field of a JSON object. */
export function toArray<Row>(query: SQL<Row>): SQL<Row[]> {
  return sql`array(${query})`;
}

/** The only row of `query`, as one field of a JSON object. */
export function toObject<Row>(query: SQL<Row>): SQL<Row> {
  return sql`(${query})`;
}

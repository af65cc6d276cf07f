import { getTableColumns, type SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';

// These statements take one JSON array per column. Drizzle's `values` binds each cell, which
// blocks the event loop for thousands of rows. Every row must have the keys of the first.

function toColumnName(key: string) {
  return sql.identifier(toSnakeCase(key));
}

/** PostgreSQL decodes arrays faster than `json_to_recordset`, which builds a hash table per row. */
function buildRecordSet(table: PgTable, rows: Record<string, unknown>[]) {
  const [firstRow = {}] = rows;
  const columns = Object.entries(getTableColumns(table)).filter(([key]) => key in firstRow);
  const keys = columns.map(([key]) => key);
  const arrays = keys.map(
    (key) => sql`json_array_elements_text(${JSON.stringify(rows.map((row) => row[key]))})`,
  );
  const casts = columns.map(
    ([key, column]) => sql`${sql.identifier(key)}::${sql.raw(column.getSQLType())}`,
  );
  return {
    keys,
    recordSet: sql`(
      select ${sql.join(casts, sql`, `)}
      from rows from ${arrays} as cells ${keys.map((key) => sql.identifier(key))}) as input`,
  };
}

/** `rows` must not be empty. */
export function buildBulkInsert<Table extends PgTable>(
  table: Table,
  rows: Table['$inferInsert'][],
): SQL {
  const { keys, recordSet } = buildRecordSet(table, rows);
  return sql`insert into ${table} ${keys.map(toColumnName)} select * from ${recordSet}`;
}

/** Updates the rows that still have their `version`, and increments it. `rows` must not be empty. */
export function buildVersionedUpdate<Table extends PgTable>(
  table: Table,
  primaryKey: keyof Table['$inferInsert'] & string,
  rows: (Partial<Table['$inferInsert']> & { version: number })[],
): SQL {
  const { keys, recordSet } = buildRecordSet(table, rows);
  const assignments = keys
    .filter((key) => key !== primaryKey && key !== 'version')
    .map((key) => sql`${toColumnName(key)} = input.${sql.identifier(key)}`);
  return sql`
    update ${table} set ${sql.join(assignments, sql`, `)}, version = input.version + 1
    from ${recordSet}
    where ${table}.${toColumnName(primaryKey)} = input.${sql.identifier(primaryKey)}
      and ${table}.version = input.version`;
}

/** A FROM item with the text column `value`. It omits undefined values. */
export function buildTextSet(values: (string | undefined)[]): SQL {
  const definedValues = values.filter((value) => value !== undefined);
  return sql`json_array_elements_text(${JSON.stringify(definedValues)})`;
}

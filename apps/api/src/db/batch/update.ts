import { type SQL, sql } from 'drizzle-orm';
import type { AnyPgColumn, PgTable, SelectedFields } from 'drizzle-orm/pg-core';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import type { Database } from '../database';
import { buildSelectList, selectJson, toObject } from '../json';
import { defineStatement, getOnlyRow } from '../statements';
import { defineBatch, type ParameterTypes, type ParameterValues, prepareBatch } from './statement';

/** A row for each call that updated its row. `bind` reads its parameters and returned fields. */
export const updatedCalls = sql`updated as input`;

type TableWithId = PgTable & { id: AnyPgColumn };

export type ColumnChanges<Table extends PgTable> = Partial<
  Record<keyof Table['$inferSelect'], SQL | boolean | null>
>;

interface RowUpdate<Table extends TableWithId, Fields, Name extends string = string> {
  name: string;
  parameterTypes: ParameterTypes<Name>;
  table: Table;
  rowId: SQL;
  condition: SQL;
  changes: ColumnChanges<Table>;
  returning: Fields;
  /** They select from `updatedCalls`, and commit with the update. */
  inserts: Record<string, SQL>;
}

function prepareUpdate<Table extends TableWithId, Fields extends SelectedFields>(
  db: Database,
  { table, rowId, condition, changes, returning, inserts, ...statement }: RowUpdate<Table, Fields>,
  calls: SQL,
) {
  const update = db.update<PgTable>(table).set(changes).getSQL();
  const updated = sql`${update} from (${calls}) as input
    where ${table.id} = ${rowId} and ${condition}
    returning input.*, ${buildSelectList(returning)}`;
  const returnedFields = Object.fromEntries(
    Object.keys(returning).map((key) => [key, sql`updated.${sql.identifier(key)}`]),
  );
  const row = selectJson(returnedFields, sql`from updated where ordinality = input.ordinality`);
  const result = sql<SelectResultFields<Fields> | null>`${toObject(row)}`;
  return prepareBatch(db, { ...statement, writes: { updated, ...inserts }, result });
}

/**
 * Defines an update of one row that concurrent requests share. It returns null if `condition`
 * is false. The shared statement waits for no row lock, so it cannot deadlock or delay the other
 * calls. A call that it has not applied runs again by itself, and waits.
 */
export function defineBatchedUpdate<
  Table extends TableWithId,
  Fields extends SelectedFields,
  Name extends string,
>(update: RowUpdate<Table, Fields, Name>) {
  const { name, table, rowId } = update;
  // A statement can update a row only once. LIMIT makes the planner expect few calls.
  const unblockedCalls = sql`
    select input.*
    from (select distinct on (${rowId}) * from input order by ${rowId}, ordinality) as input,
      lateral (select from ${table} where ${table.id} = ${rowId} for no key update skip locked) as row
    limit (select count(*) from input)`;
  const updateShared = defineBatch((db) => prepareUpdate(db, update, unblockedCalls));
  const getSingleUpdate = defineStatement((db) =>
    prepareUpdate(db, { ...update, name: `${name}_single` }, sql`select * from input limit 1`),
  );

  return async (db: Database, values: ParameterValues<Name>) => {
    const sharedResult = await updateShared(db, values);
    return sharedResult ?? getOnlyRow(await getSingleUpdate(db)([values]));
  };
}

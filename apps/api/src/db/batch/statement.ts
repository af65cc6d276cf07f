import DataLoader from 'dataloader';
import { type Placeholder, type SQL, sql } from 'drizzle-orm';
import { CasingCache } from 'drizzle-orm/casing';
import pg from 'pg';
import type { Database } from '../database';
import { isStatementRefused } from '../errors';
import { bind, defineStatement } from '../statements';

const DEFAULT_MAX_BATCH_SIZE = 100;

/** The PostgreSQL type of each parameter that the SQL names with `bind`. */
export type ParameterTypes<Name extends string = string> = Record<Name, string>;

/** Sent as JSON, so undefined is NULL. An undeclared parameter is ignored. */
export type ParameterValues<Name extends string = string> = Record<Name, unknown>;

/** The SQL reads the table `input`, which has a row per call, numbered in `ordinality`. */
interface BatchedStatement<Result> {
  name: string;
  parameterTypes: ParameterTypes;
  /** Data-modifying CTEs by name. */
  writes?: Record<string, SQL>;
  /** The expression that each call receives, evaluated for its row of `input`. */
  result: SQL<Result>;
}

/** Makes each parameter in `fragment` read the column of that name in `input`. */
function correlateParameters(fragment: SQL): SQL {
  const query = fragment.toQuery({
    casing: new CasingCache('snake_case'),
    inlineParams: true,
    escapeName: pg.escapeIdentifier,
    escapeString: pg.escapeLiteral,
    escapeParam: (_index, placeholder) => `input."${(placeholder as Placeholder).name}"`,
  });
  return sql.raw(query.sql);
}

/** Returns one result per call, in the order of the calls. */
type BatchExecutor<Result> = (calls: readonly ParameterValues[]) => Promise<Result[]>;

export function prepareBatch<Result>(
  db: Database,
  { name, parameterTypes, writes = {}, result }: BatchedStatement<Result>,
): BatchExecutor<Result> {
  const columns = Object.entries(parameterTypes).map(
    ([parameterName, type]) => sql`${sql.identifier(parameterName)} ${sql.raw(type)}`,
  );
  const input = db.$with('input', {}).as(sql`
    select * from rows from (json_to_recordset(${bind('calls')}) as ${columns}) with ordinality`);
  const writeCtes = Object.entries(writes).map(([cteName, write]) =>
    db.$with(cteName, {}).as(correlateParameters(write)),
  );
  const statement = db
    .with(input, ...writeCtes)
    .select({ result: sql<Result>`${correlateParameters(result)}` })
    .from(sql`input`)
    .orderBy(sql`input.ordinality`)
    .prepare(name);

  return async (calls) => {
    const rows = await statement.execute({ calls: JSON.stringify(calls) });
    return rows.map((row) => row.result);
  };
}

/** If PostgreSQL refuses a batch, each call runs by itself, so that only the cause fails. */
async function executeIsolatingErrors<Result>(
  executeBatch: BatchExecutor<Result>,
  calls: readonly ParameterValues[],
): Promise<(Result | Error)[]> {
  try {
    return await executeBatch(calls);
  } catch (error) {
    if (!isStatementRefused(error)) throw error;
    if (calls.length === 1) return [error];
    const retries = calls.map((call) => executeIsolatingErrors(executeBatch, [call]));
    return (await Promise.all(retries)).flat();
  }
}

/**
 * Makes the calls of one event-loop turn share a statement. Under load, that saves each request a
 * round trip, the start of a plan and a commit. Nothing is cached, and a statement starts after all
 * of its calls, so no result is stale.
 */
export function defineBatch<Result>(
  createExecutor: (db: Database) => BatchExecutor<Result>,
  maxBatchSize = DEFAULT_MAX_BATCH_SIZE,
) {
  const getLoader = defineStatement((db) => {
    const executeBatch = createExecutor(db);
    return new DataLoader<ParameterValues, Result>(
      (calls) => executeIsolatingErrors(executeBatch, calls),
      { cache: false, maxBatchSize, batchScheduleFn: setImmediate },
    );
  });
  return (db: Database, values: ParameterValues): Promise<Result> => getLoader(db).load(values);
}

import { type SQL, sql } from 'drizzle-orm';
import type { Database } from '../database';
import { defineBatch, type ParameterTypes, type ParameterValues, prepareBatch } from './statement';

/** A statement runs on one core of the database, so larger batches would leave the others idle. */
const MAX_BATCH_SIZE = 8;

type BatchedQuery<Name extends string, Row> = (
  db: Database,
  values: ParameterValues<Name>,
) => Promise<Row[]>;

/**
 * Defines a read that concurrent requests share. `query` comes from `selectJson`, and runs as a
 * subquery for each request with that request's parameters, so each receives only its own rows.
 */
export function defineBatchedQuery<Name extends string, Row>(
  name: string,
  parameterTypes: ParameterTypes<Name>,
  query: SQL<Row>,
): BatchedQuery<Name, Row> {
  const result = sql<Row[]>`to_json(array(${query}))`;
  return defineBatch((db) => prepareBatch(db, { name, parameterTypes, result }), MAX_BATCH_SIZE);
}

/** Like `defineBatchedQuery`, for a query whose SQL depends on a `variant` of a few flags. */
export function defineBatchedQueryVariants<Variant, Name extends string, Row>(
  namePrefix: string,
  parameterTypes: ParameterTypes<Name>,
  buildQuery: (variant: Variant) => SQL<Row>,
): (variant: Variant) => BatchedQuery<Name, Row> {
  const queriesByVariant = new Map<string, BatchedQuery<Name, Row>>();
  return (variant) => {
    const key = JSON.stringify(variant);
    const name = `${namePrefix}_${queriesByVariant.size}`;
    const query =
      queriesByVariant.get(key) ?? defineBatchedQuery(name, parameterTypes, buildQuery(variant));
    queriesByVariant.set(key, query);
    return query;
  };
}

import { type SQL, sql } from 'drizzle-orm';
import type { Database } from '../database';
import { defineBatch, type ParameterTypes, type ParameterValues, prepareBatch } from './statement';

type BatchedQuery<Row> = (db: Database, values: ParameterValues) => Promise<Row[]>;

/**
 * Defines a read that concurrent requests share. `query` comes from `selectJson`, and runs as a
 * subquery for each request with that request's parameters, so each receives only its own rows.
 */
export function defineBatchedQuery<Row>(
  name: string,
  parameterTypes: ParameterTypes,
  query: SQL<Row>,
): BatchedQuery<Row> {
  const result = sql<Row[]>`to_json(array(${query}))`;
  return defineBatch((db) => prepareBatch(db, { name, parameterTypes, result }));
}

/** Like `defineBatchedQuery`, for a query whose SQL depends on a `variant` of a few flags. */
export function defineBatchedQueryVariants<Variant, Row>(
  namePrefix: string,
  parameterTypes: ParameterTypes,
  buildQuery: (variant: Variant) => SQL<Row>,
): (variant: Variant) => BatchedQuery<Row> {
  const queriesByVariant = new Map<string, BatchedQuery<Row>>();
  return (variant) => {
    const key = JSON.stringify(variant);
    const name = `${namePrefix}_${queriesByVariant.size}`;
    const query =
      queriesByVariant.get(key) ?? defineBatchedQuery(name, parameterTypes, buildQuery(variant));
    queriesByVariant.set(key, query);
    return query;
  };
}

import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

/** Drizzle wraps driver errors in one whose message lists the query's parameters. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

/** Returns a SQLSTATE, or a Node.js error code such as ECONNREFUSED. */
export function findErrorCode(error: unknown): string | undefined {
  const cause = unwrapQueryError(error);
  return cause instanceof Error && 'code' in cause && typeof cause.code === 'string'
    ? cause.code
    : undefined;
}

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  const cause = unwrapQueryError(error);
  return cause instanceof pg.DatabaseError && cause.constraint === constraintName;
}

import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

/**
 * SQLSTATE classes 08 (connection), 28 (login), 53 (resources) and 57 (shutdown), a read-only
 * standby, and a database that accepts no connections.
 */
const OUTAGE_SQLSTATE = /^(08|28|53|57|25006|55000)/;
/** ENOENT is a missing Unix socket. */
const NETWORK_ERROR_CODE =
  /^E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN|NOENT)$/;
/** pg gives these errors no code. */
const CONNECTION_ERROR_MESSAGE =
  /^Connection terminated|^timeout (expired|exceeded)|is not queryable$/;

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

export function isDatabaseUnavailable(error: unknown): boolean {
  const code = findErrorCode(error);
  if (code !== undefined) return OUTAGE_SQLSTATE.test(code) || NETWORK_ERROR_CODE.test(code);
  const cause = unwrapQueryError(error);
  return cause instanceof Error && CONNECTION_ERROR_MESSAGE.test(cause.message);
}

/** PostgreSQL is available and rolled the statement back, as for a violated constraint. */
export function isStatementRefused(error: unknown): error is Error {
  return unwrapQueryError(error) instanceof pg.DatabaseError && !isDatabaseUnavailable(error);
}

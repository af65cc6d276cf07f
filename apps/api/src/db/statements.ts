import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { type Database, getStatementOwner } from './database';

/**
 * Builds a prepared statement once per pool or connection. Building the SQL of a query costs
 * Drizzle about as much as PostgreSQL needs to run it.
 */
export function defineStatement<Statement>(
  buildStatement: (db: Database) => Statement,
): (db: Database) => Statement {
  const statements = new WeakMap<Database, Statement>();
  return (db) => {
    const owner = getStatementOwner(db);
    const statement = statements.get(owner) ?? buildStatement(owner);
    statements.set(owner, statement);
    return statement;
  };
}

/** A named parameter of a prepared statement. Its value reaches the driver unconverted. */
export function bind(name: string): SQL {
  return sql`${sql.placeholder(name)}`;
}

/**
 * The subquery hides the array's length from the planner. A plan for a known length always looks
 * cheaper than the statement's reusable plan, so PostgreSQL would plan every execution anew.
 */
export function isAnyOf(value: SQLWrapper, textArray: SQL): SQL {
  return sql`${value} = any((select ${textArray}::text[])::text[])`;
}

/** For queries whose row is guaranteed by a foreign key, a scope or a RETURNING clause. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) {
    throw new Error(`Expected exactly 1 row, received ${rows.length}`);
  }
  return row;
}

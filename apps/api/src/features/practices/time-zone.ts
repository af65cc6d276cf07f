import { sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { findErrorCode } from '../../db/errors';
import { InvalidInputError } from '../../http/api-error';

const INVALID_PARAMETER_VALUE_SQLSTATE = '22023';

/** Queries convert to the practice's zone, and PostgreSQL may lack an alias that `Intl` accepts. */
export async function assertDatabaseTimeZone(db: Database, timeZone: string): Promise<void> {
  try {
    await db.execute(sql`select now() at time zone ${timeZone}::text`);
  } catch (error) {
    if (findErrorCode(error) !== INVALID_PARAMETER_VALUE_SQLSTATE) throw error;
    throw new InvalidInputError([{ field: 'timeZone', code: 'invalid_time_zone' }]);
  }
}

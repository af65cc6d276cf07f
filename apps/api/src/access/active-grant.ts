import { type SQL, sql } from 'drizzle-orm';
import { grants } from '../db/schema/patients';

export function isGrantActive(now: SQL | Date): SQL<boolean> {
  return sql<boolean>`(${grants.revokedAt} is null and coalesce(${grants.endsAt} > ${now}, true))`;
}

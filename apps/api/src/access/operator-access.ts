import { eq } from 'drizzle-orm';
import type { Database } from '../db/database';
import { practices } from '../db/schema/practices';
import { ApiError } from '../http/api-error';
import type { Actor, NetworkScope, PracticeScope } from './scopes';
import { sealScope } from './seal';
import { practiceScopeColumns } from './staff-access';

const OPERATOR: Actor = { kind: 'operator', id: 'operator' };

/** For admin commands. Whoever holds DATABASE_URL may manage any practice. */
export async function authorizeOperator(
  db: Database,
  practiceId: string,
  now: Date,
): Promise<PracticeScope> {
  const [practice] = await db
    .select(practiceScopeColumns)
    .from(practices)
    .where(eq(practices.id, practiceId));
  if (!practice) throw new ApiError('not_found', `No practice has the id "${practiceId}".`);
  return sealScope({ actor: OPERATOR, now, role: 'manager', ...practice });
}

/** For admin commands that address every practice at once. */
export function authorizeNetworkOperator(now: Date): NetworkScope {
  return sealScope({ actor: OPERATOR, now, practiceId: null });
}

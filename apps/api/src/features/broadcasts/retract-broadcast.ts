import type { StaffBroadcast } from '@portal/domain';
import { and, eq, isNull } from 'drizzle-orm';
import { recordChange } from '../../access/audit';
import { createNotFoundError } from '../../access/policy';
import type { Database } from '../../db/database';
import { broadcasts } from '../../db/schema/broadcasts';
import { isPublishedBy, type PublisherScope, selectOwnBroadcasts } from './staff-queries';

/** Idempotent, and allowed after a license has lapsed. */
export function retractBroadcast(
  db: Database,
  scope: PublisherScope,
  id: string,
): Promise<StaffBroadcast> {
  return db.transaction(async (transaction) => {
    const { rowCount } = await transaction
      .update(broadcasts)
      .set({ retractedAt: scope.now.toISOString() })
      .where(and(eq(broadcasts.id, id), isPublishedBy(scope), isNull(broadcasts.retractedAt)));
    if (rowCount) await recordChange(transaction, scope, 'broadcast.retract', id);

    const [broadcast] = await selectOwnBroadcasts(transaction, scope, eq(broadcasts.id, id));
    if (!broadcast) throw createNotFoundError('id');
    return broadcast;
  });
}

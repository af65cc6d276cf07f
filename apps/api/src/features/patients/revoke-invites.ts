import type { Relationship } from '@portal/domain';
import { and, eq, isNull } from 'drizzle-orm';
import { recordChange } from '../../access/audit';
import type { ChartScope } from '../../access/scopes';
import type { Database } from '../../db/database';
import { invites } from '../../db/schema/patients';

/** Returns the number deleted. Without `relationship`, it deletes those of every relationship. */
export async function deleteUnusedInvites(
  transaction: Database,
  { chartId }: ChartScope,
  relationship?: Relationship,
): Promise<number> {
  const hasRelationship = relationship && eq(invites.relationship, relationship);
  const { rowCount } = await transaction
    .delete(invites)
    .where(and(eq(invites.chartId, chartId), hasRelationship, isNull(invites.usedAt)));
  return rowCount ?? 0;
}

/** Idempotent. */
export function revokeInvites(db: Database, scope: ChartScope): Promise<void> {
  return db.transaction(async (transaction) => {
    const deletedCount = await deleteUnusedInvites(transaction, scope);
    if (deletedCount > 0) await recordChange(transaction, scope, 'invite.revoke', scope.chartId);
  });
}

import type { Grant, Page, PageQuery } from '@portal/domain';
import { and, eq, isNull } from 'drizzle-orm';
import { isGrantActive } from '../../access/active-grant';
import { recordChange } from '../../access/audit';
import type { ChartScope } from '../../access/scopes';
import type { Database } from '../../db/database';
import { defineKeyset } from '../../db/keyset';
import { accounts } from '../../db/schema/auth';
import { grants } from '../../db/schema/patients';
import { getAccessTopic } from '../../live/topics';
import type { Services } from '../../services';
import { deleteUnusedInvites } from './revoke-invites';

export const oldestFirst = defineKeyset(
  'asc',
  [grants.createdAt, 'timestamptz'],
  [grants.id, 'text'],
);

export function listGrants(
  db: Database,
  { chartId, now }: ChartScope,
  query: PageQuery,
): Promise<Page<Grant>> {
  return oldestFirst.readPage(query, (page) =>
    db
      .select({
        id: grants.id,
        accountId: grants.accountId,
        email: accounts.email,
        relationship: grants.relationship,
        createdAt: grants.createdAt,
        endsAt: grants.endsAt,
        position: oldestFirst.position,
      })
      .from(grants)
      .innerJoin(accounts, eq(accounts.id, grants.accountId))
      .where(and(eq(grants.chartId, chartId), isGrantActive(now), oldestFirst.isAfterCursor))
      .orderBy(...oldestFirst.orderBy)
      .limit(oldestFirst.limit)
      .execute(page),
  );
}

/** Idempotent. */
export async function revokeGrant(
  { db, live }: Pick<Services, 'db' | 'live'>,
  scope: ChartScope,
  grantId: string,
): Promise<void> {
  const revoked = await db.transaction(async (transaction) => {
    const [grant] = await transaction
      .update(grants)
      .set({ revokedAt: scope.now.toISOString() })
      .where(
        and(eq(grants.id, grantId), eq(grants.chartId, scope.chartId), isNull(grants.revokedAt)),
      )
      .returning({ accountId: grants.accountId, relationship: grants.relationship });
    if (!grant) return undefined;
    // A spare code would let a revoked guardian back in, under this account or a new one.
    await deleteUnusedInvites(transaction, scope, grant.relationship);
    await recordChange(transaction, scope, 'grant.revoke', grantId);
    return grant;
  });
  if (revoked) live.publish(getAccessTopic(revoked.accountId));
}

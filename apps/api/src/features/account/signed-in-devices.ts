import type { Page, PageQuery, RemoteSignOut, SignedInDevice } from '@portal/domain';
import { and, eq, gt, ne, type SQL, sql } from 'drizzle-orm';
import { recordAccountEvent } from '../../access/audit';
import type { AccountScope } from '../../access/scopes';
import type { Database } from '../../db/database';
import { defineKeyset } from '../../db/keyset';
import { sessions } from '../../db/schema/auth';
import { getAccessTopic } from '../../live/topics';
import type { Services } from '../../services';
import { assertCurrentPassword } from '../auth/current-password';

const newestFirst = defineKeyset(
  'desc',
  [sessions.createdAt, 'timestamptz'],
  [sessions.id, 'text'],
);

/** A device in use refreshes its token every 15 minutes, so no request needs a write of its own. */
const lastUsedAt = sql`coalesce(${sessions.refreshedAt}, ${sessions.createdAt})`.mapWith(
  sessions.createdAt,
);

export function isOtherSession({ actor, sessionId }: AccountScope): SQL | undefined {
  return and(eq(sessions.accountId, actor.id), ne(sessions.id, sessionId));
}

export function listSignedInDevices(
  db: Database,
  { actor, sessionId, now }: AccountScope,
  query: PageQuery,
): Promise<Page<SignedInDevice>> {
  return newestFirst.readPage(query, (page) =>
    db
      .select({
        id: sessions.id,
        name: sessions.deviceName,
        signedInAt: sessions.createdAt,
        lastUsedAt,
        isCurrent: sql<boolean>`${sessions.id} = ${sessionId}`,
        position: newestFirst.position,
      })
      .from(sessions)
      .where(
        and(
          eq(sessions.accountId, actor.id),
          gt(sessions.expiresAt, now.toISOString()),
          newestFirst.isAfterCursor,
        ),
      )
      .orderBy(...newestFirst.orderBy)
      .limit(newestFirst.limit)
      .execute(page),
  );
}

/** Idempotent. It never ends the caller's own session. */
export async function signOutDevices(
  services: Pick<Services, 'db' | 'live' | 'guessLimiter'>,
  scope: AccountScope,
  { currentPassword, sessionId }: RemoteSignOut,
): Promise<void> {
  await assertCurrentPassword(services, scope, currentPassword);
  const isSelected = sessionId === undefined ? undefined : eq(sessions.id, sessionId);
  await services.db.transaction(async (transaction) => {
    const { rowCount } = await transaction
      .delete(sessions)
      .where(and(isOtherSession(scope), isSelected));
    if (rowCount) await recordAccountEvent(transaction, scope, 'account.signOutDevices');
  });
  services.live.publish(getAccessTopic(scope.actor.id));
}

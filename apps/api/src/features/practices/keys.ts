import type { NewPracticeKey, Page, PageQuery, PracticeKey } from '@portal/domain';
import { and, eq, isNull } from 'drizzle-orm';
import { recordChange } from '../../access/audit';
import { PRACTICE_KEY_PREFIX } from '../../access/credentials';
import { createNotFoundError } from '../../access/policy';
import type { PracticeScope } from '../../access/scopes';
import { createRandomToken, hashSha256 } from '../../access/secrets';
import type { Database } from '../../db/database';
import { createId } from '../../db/ids';
import { defineKeyset } from '../../db/keyset';
import { practiceKeys } from '../../db/schema/practices';
import { getAccessTopic } from '../../live/topics';
import type { Services } from '../../services';

const newestFirst = defineKeyset(
  'desc',
  [practiceKeys.createdAt, 'timestamptz'],
  [practiceKeys.id, 'text'],
);

export function listKeys(
  db: Database,
  scope: PracticeScope,
  query: PageQuery,
): Promise<Page<PracticeKey>> {
  const { id, name, role, createdAt, practiceId, revokedAt } = practiceKeys;
  return newestFirst.readPage(query, (page) =>
    db
      .select({ id, name, role, createdAt, position: newestFirst.position })
      .from(practiceKeys)
      .where(and(eq(practiceId, scope.practiceId), isNull(revokedAt), newestFirst.isAfterCursor))
      .orderBy(...newestFirst.orderBy)
      .limit(newestFirst.limit)
      .execute(page),
  );
}

/** Returns the only copy of the key. */
export async function addKey(
  db: Database,
  scope: PracticeScope,
  { name, role }: NewPracticeKey,
): Promise<{ id: string; key: string }> {
  const id = createId('key');
  const key = PRACTICE_KEY_PREFIX + createRandomToken();
  await db.transaction(async (transaction) => {
    await transaction.insert(practiceKeys).values({
      id,
      practiceId: scope.practiceId,
      hash: hashSha256(key),
      name,
      role,
      createdAt: scope.now.toISOString(),
    });
    await recordChange(transaction, scope, 'key.create', id);
  });
  return { id, key };
}

export async function revokeKey(
  { db, live }: Pick<Services, 'db' | 'live'>,
  scope: PracticeScope,
  keyId: string,
): Promise<void> {
  await db.transaction(async (transaction) => {
    const [revoked] = await transaction
      .update(practiceKeys)
      .set({ revokedAt: scope.now.toISOString() })
      .where(
        and(
          eq(practiceKeys.id, keyId),
          eq(practiceKeys.practiceId, scope.practiceId),
          isNull(practiceKeys.revokedAt),
        ),
      )
      .returning({ id: practiceKeys.id });
    if (!revoked) throw createNotFoundError('id');
    await recordChange(transaction, scope, 'key.revoke', keyId);
  });
  live.publish(getAccessTopic(keyId));
}

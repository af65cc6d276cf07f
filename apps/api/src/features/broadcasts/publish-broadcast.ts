import { addMilliseconds, HOUR_MS, type NewBroadcast, type StaffBroadcast } from '@portal/domain';
import { and, eq, gt, isNull } from 'drizzle-orm';
import { recordChange } from '../../access/audit';
import { assertSubscribed } from '../../access/license';
import { acquireAdvisoryLock } from '../../db/advisory-lock';
import type { Database } from '../../db/database';
import { createId } from '../../db/ids';
import { broadcasts } from '../../db/schema/broadcasts';
import { getOnlyRow } from '../../db/statements';
import { ApiError, InvalidInputError } from '../../http/api-error';
import { enqueueBroadcastNotices } from '../notifications/broadcast-notices';
import { type PublisherScope, selectOwnBroadcasts } from './staff-queries';

const DUPLICATE_WINDOW_MS = HOUR_MS;

function hasSameContent(stored: StaffBroadcast, input: NewBroadcast): boolean {
  return (
    stored.title === input.title &&
    stored.body === input.body &&
    stored.severity === input.severity &&
    stored.expiresAt === (input.expiresAt ?? null)
  );
}

async function findByIdempotencyKey(
  db: Database,
  scope: PublisherScope,
  input: NewBroadcast,
  key: string | undefined,
): Promise<StaffBroadcast | undefined> {
  if (key === undefined) return undefined;
  const [stored] = await selectOwnBroadcasts(db, scope, eq(broadcasts.idempotencyKey, key));
  if (stored && !hasSameContent(stored, input)) {
    throw new ApiError('idempotency_key_reused', 'Idempotency-Key was used with another body.');
  }
  return stored;
}

async function findRecentDuplicate(
  db: Database,
  scope: PublisherScope,
  input: NewBroadcast,
): Promise<StaffBroadcast | undefined> {
  const isCandidate = and(
    gt(broadcasts.publishedAt, addMilliseconds(scope.now, -DUPLICATE_WINDOW_MS)),
    eq(broadcasts.title, input.title),
    isNull(broadcasts.retractedAt),
  );
  const candidates = await selectOwnBroadcasts(db, scope, isCandidate);
  return candidates.find((candidate) => hasSameContent(candidate, input));
}

function assertPublishable(scope: PublisherScope, { expiresAt }: NewBroadcast): void {
  if (scope.practiceId !== null) assertSubscribed(scope);
  if (expiresAt && new Date(expiresAt) <= scope.now) {
    throw new InvalidInputError([{ field: 'expiresAt', code: 'past_instant' }]);
  }
}

/** A repeated request returns the stored broadcast and sends no second notification. */
export function publishBroadcast(
  db: Database,
  scope: PublisherScope,
  input: NewBroadcast,
  idempotencyKey?: string,
): Promise<StaffBroadcast> {
  return db.transaction(async (transaction) => {
    // Serializes a publisher's requests, so that a concurrent duplicate finds the first one's row.
    await acquireAdvisoryLock(transaction, `broadcasts:${scope.practiceId ?? 'network'}`);
    const stored =
      (await findByIdempotencyKey(transaction, scope, input, idempotencyKey)) ??
      (await findRecentDuplicate(transaction, scope, input));
    if (stored) return stored;

    assertPublishable(scope, input);
    const id = createId('broadcast');
    await transaction.insert(broadcasts).values({
      ...input,
      id,
      practiceId: scope.practiceId,
      publishedAt: scope.now.toISOString(),
      idempotencyKey,
    });
    await recordChange(transaction, scope, 'broadcast.publish', id);
    await enqueueBroadcastNotices(transaction, id);
    return getOnlyRow(await selectOwnBroadcasts(transaction, scope, eq(broadcasts.id, id)));
  });
}

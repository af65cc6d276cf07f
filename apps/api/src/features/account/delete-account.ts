import { and, eq, isNull } from 'drizzle-orm';
import { recordAccountEvent, recordChanges } from '../../access/audit';
import type { FamilyScope } from '../../access/scopes';
import { createRandomToken } from '../../access/secrets';
import type { Database } from '../../db/database';
import { emailCodes } from '../../db/schema/account';
import { accounts, sessions } from '../../db/schema/auth';
import { notificationPrefs } from '../../db/schema/notifications';
import { grants } from '../../db/schema/patients';
import { twoStepCredentials } from '../../db/schema/two-step';
import { getAccessTopic } from '../../live/topics';
import type { Services } from '../../services';
import { assertCurrentPassword } from '../auth/current-password';
import { hashPassword } from '../auth/passwords';
import { enqueueAccountMail } from './account-mail';

/** Their rows are no part of a practice's records. Deleting a session deletes its push token. */
const ACCOUNT_OWNED_TABLES = [sessions, emailCodes, notificationPrefs, twoStepCredentials];

async function revokeOwnGrants(transaction: Database, scope: FamilyScope): Promise<void> {
  const revokedGrants = await transaction
    .update(grants)
    .set({ revokedAt: scope.now.toISOString() })
    .where(and(eq(grants.accountId, scope.actor.id), isNull(grants.revokedAt)))
    .returning({ id: grants.id, chartId: grants.chartId });
  const changes = revokedGrants.flatMap((grant) => {
    const chart = scope.charts.find(({ chartId }) => chartId === grant.chartId);
    return chart ? [{ scope: chart, subjectId: grant.id }] : [];
  });
  await recordChanges(transaction, 'grant.revoke', changes);
}

/** Charts, visits, messages and the audit trail stay. The address becomes free for a new account. */
export async function deleteAccount(
  services: Pick<Services, 'db' | 'live' | 'guessLimiter'>,
  scope: FamilyScope,
  currentPassword: string,
): Promise<void> {
  const accountId = scope.actor.id;
  await assertCurrentPassword(services, scope, currentPassword);
  const unusablePasswordHash = await hashPassword(createRandomToken());
  await services.db.transaction(async (transaction) => {
    await transaction
      .update(accounts)
      .set({ deletedAt: scope.now.toISOString(), passwordHash: unusablePasswordHash })
      .where(eq(accounts.id, accountId));
    await recordAccountEvent(transaction, scope, 'account.delete');
    await revokeOwnGrants(transaction, scope);
    for (const table of ACCOUNT_OWNED_TABLES) {
      await transaction.delete(table).where(eq(table.accountId, accountId));
    }
    await enqueueAccountMail(transaction, { accountId, kind: 'account_deleted' });
  });
  services.live.publish(getAccessTopic(accountId));
}

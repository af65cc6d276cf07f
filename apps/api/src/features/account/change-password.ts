import type { PasswordChange } from '@portal/domain';
import { eq } from 'drizzle-orm';
import { recordAccountEvent } from '../../access/audit';
import type { AccountScope } from '../../access/scopes';
import type { Database } from '../../db/database';
import { accounts, sessions } from '../../db/schema/auth';
import { staffMembers } from '../../db/schema/practices';
import { ApiError } from '../../http/api-error';
import { getAccessTopic } from '../../live/topics';
import type { Services } from '../../services';
import { lockAccount } from '../auth/accounts';
import { assertCurrentPassword, createWrongPasswordError } from '../auth/current-password';
import { assertUncommonPassword } from '../auth/password-strength';
import { hashPassword } from '../auth/passwords';
import { enqueueAccountMail } from './account-mail';
import { isOtherSession } from './signed-in-devices';
import { deleteEmailCodes } from './email-codes';

/** Stores a permanent password, voids the account's mailed codes and notifies its owner. */
export async function storePassword(
  transaction: Database,
  accountId: string,
  passwordHash: string,
): Promise<void> {
  await transaction.update(accounts).set({ passwordHash }).where(eq(accounts.id, accountId));
  await transaction
    .update(staffMembers)
    .set({ mustChangePassword: false, passwordExpiresAt: null })
    .where(eq(staffMembers.accountId, accountId));
  await deleteEmailCodes(transaction, accountId);
  await enqueueAccountMail(transaction, { accountId, kind: 'password_changed' });
}

/** Ends the caller's other sessions. */
export async function changePassword(
  services: Pick<Services, 'db' | 'live' | 'guessLimiter'>,
  scope: AccountScope,
  { currentPassword, newPassword }: PasswordChange,
): Promise<void> {
  const accountId = scope.actor.id;
  const currentHash = await assertCurrentPassword(services, scope, currentPassword);
  if (newPassword === currentPassword) {
    throw new ApiError('password_unchanged', 'newPassword must differ from currentPassword.');
  }
  await assertUncommonPassword('newPassword', newPassword);
  const passwordHash = await hashPassword(newPassword);
  await services.db.transaction(async (transaction) => {
    const account = await lockAccount(transaction, accountId);
    // Keeps this change from overwriting a concurrent reset.
    if (account.passwordHash !== currentHash) throw createWrongPasswordError();
    await storePassword(transaction, accountId, passwordHash);
    await transaction.delete(sessions).where(isOtherSession(scope));
    await recordAccountEvent(transaction, scope, 'account.changePassword');
  });
  services.live.publish(getAccessTopic(accountId));
}

import type { PasswordChange, StaffCredentials, VersionCheck } from '@portal/domain';
import { and, eq, ne } from 'drizzle-orm';
import { recordChange } from '../../access/audit';
import type { PracticeScope, StaffSessionScope } from '../../access/scopes';
import type { Database } from '../../db/database';
import { accounts, sessions } from '../../db/schema/auth';
import { staffMembers } from '../../db/schema/practices';
import { getOnlyRow } from '../../db/statements';
import { ApiError } from '../../http/api-error';
import { assertVersion } from '../../http/version-check';
import { getAccessTopic } from '../../live/topics';
import type { Services } from '../../services';
import { createTemporaryPassword, hashPassword, verifyPassword } from '../auth/passwords';
import { lockStaffMember } from './staff-members';

export async function hasTemporaryPassword(
  db: Database,
  { actor }: PracticeScope,
): Promise<boolean> {
  const isMatch = and(
    eq(staffMembers.accountId, actor.id),
    eq(staffMembers.mustChangePassword, true),
  );
  return (await db.$count(staffMembers, isMatch)) > 0;
}

/** Ends the member's sessions, and returns the only copy of a temporary password. */
export async function resetPassword(
  { db, live }: Pick<Services, 'db' | 'live'>,
  scope: PracticeScope,
  id: string,
  versionCheck: VersionCheck,
): Promise<StaffCredentials> {
  const password = createTemporaryPassword();
  const passwordHash = await hashPassword(password);
  const { email } = await db.transaction(async (transaction) => {
    const member = await lockStaffMember(transaction, scope, id);
    assertVersion(member, versionCheck);
    // Otherwise an unattended session could take over its account without the current password.
    if (id === scope.actor.id) {
      throw new ApiError('role_not_permitted', 'id names the caller; use POST /staff/me/password.');
    }
    await transaction.update(accounts).set({ passwordHash }).where(eq(accounts.id, id));
    await transaction
      .update(staffMembers)
      .set({ mustChangePassword: true, version: member.version + 1 })
      .where(eq(staffMembers.accountId, id));
    await transaction.delete(sessions).where(eq(sessions.accountId, id));
    await recordChange(transaction, scope, 'staff.resetPassword', id);
    return member;
  });
  live.publish(getAccessTopic(id));
  return { id, email, password };
}

function createWrongPasswordError(): ApiError {
  return new ApiError('wrong_password', 'currentPassword is incorrect.');
}

/** Returns the stored hash that `password` matches. */
async function verifyCurrentPassword(
  { db, guessLimiter }: Pick<Services, 'db' | 'guessLimiter'>,
  accountId: string,
  password: string,
): Promise<string> {
  const { passwordHash } = getOnlyRow(
    await db.select().from(accounts).where(eq(accounts.id, accountId)),
  );
  const limits = [{ key: ['current-password', accountId], maxFailures: 10 }];
  const matchedHash = await guessLimiter.checkGuess(limits, async () =>
    (await verifyPassword(password, passwordHash)) ? passwordHash : undefined,
  );
  if (matchedHash === undefined) throw createWrongPasswordError();
  return matchedHash;
}

/** Ends the caller's other sessions. */
export async function changePassword(
  services: Pick<Services, 'db' | 'live' | 'guessLimiter'>,
  scope: StaffSessionScope,
  { currentPassword, newPassword }: PasswordChange,
): Promise<void> {
  const { id } = scope.actor;
  const currentHash = await verifyCurrentPassword(services, id, currentPassword);
  if (newPassword === currentPassword) {
    throw new ApiError('password_unchanged', 'newPassword must differ from currentPassword.');
  }
  const passwordHash = await hashPassword(newPassword);
  await services.db.transaction(async (transaction) => {
    // Matching currentHash keeps this change from overwriting a concurrent reset.
    const { rowCount } = await transaction
      .update(accounts)
      .set({ passwordHash })
      .where(and(eq(accounts.id, id), eq(accounts.passwordHash, currentHash)));
    if (!rowCount) throw createWrongPasswordError();
    await transaction
      .update(staffMembers)
      .set({ mustChangePassword: false })
      .where(eq(staffMembers.accountId, id));
    await transaction
      .delete(sessions)
      .where(and(eq(sessions.accountId, id), ne(sessions.id, scope.sessionId)));
    await recordChange(transaction, scope, 'staff.changePassword', id);
  });
  services.live.publish(getAccessTopic(id));
}

import type { StaffCredentials, VersionCheck } from '@portal/domain';
import { and, eq } from 'drizzle-orm';
import { recordChange } from '../../access/audit';
import type { PracticeScope } from '../../access/scopes';
import type { Database } from '../../db/database';
import { sessions } from '../../db/schema/auth';
import { staffMembers } from '../../db/schema/practices';
import { ApiError } from '../../http/api-error';
import { assertVersion } from '../../http/version-check';
import { getAccessTopic } from '../../live/topics';
import type { Services } from '../../services';
import { storePassword } from '../account/change-password';
import {
  createTemporaryPassword,
  getTemporaryPasswordExpiry,
  hashPassword,
} from '../auth/passwords';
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
export async function issueTemporaryPassword(
  db: Database,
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
    await storePassword(transaction, id, passwordHash);
    await transaction
      .update(staffMembers)
      .set({
        mustChangePassword: true,
        passwordExpiresAt: getTemporaryPasswordExpiry(scope.now),
        version: member.version + 1,
      })
      .where(eq(staffMembers.accountId, id));
    await transaction.delete(sessions).where(eq(sessions.accountId, id));
    await recordChange(transaction, scope, 'staff.resetPassword', id);
    return member;
  });
  return { id, email, password };
}

/** Issues a temporary password and closes the member's sockets. */
export async function resetPassword(
  { db, live }: Pick<Services, 'db' | 'live'>,
  scope: PracticeScope,
  id: string,
  versionCheck: VersionCheck,
): Promise<StaffCredentials> {
  const credentials = await issueTemporaryPassword(db, scope, id, versionCheck);
  live.publish(getAccessTopic(id));
  return credentials;
}

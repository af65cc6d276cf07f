import type { StaffCredentials, VersionCheck } from '@portal/domain';
import { and, eq } from 'drizzle-orm';
import { recordChange } from '../../access/audit';
import type { PracticeScope } from '../../access/scopes';
import type { Database } from '../../db/database';
import { accounts, sessions } from '../../db/schema/auth';
import { staffMembers } from '../../db/schema/practices';
import { ApiError } from '../../http/api-error';
import { assertVersion } from '../../http/version-check';
import { getAccessTopic } from '../../live/topics';
import type { Services } from '../../services';
import { lockStaffMember } from '../practices/staff-members';
import { issueTemporaryPassword } from '../practices/staff-passwords';
import { deleteCredential } from './enrollment';

/** Turns a colleague's two-step off and ends their sessions. Their password stays. */
export async function resetTwoStep(
  { db, live }: Pick<Services, 'db' | 'live'>,
  scope: PracticeScope,
  id: string,
  versionCheck: VersionCheck,
): Promise<void> {
  // Otherwise an unattended session could replace its own authenticator without the password.
  if (id === scope.actor.id) {
    throw new ApiError(
      'role_not_permitted',
      'id names the caller; use POST /staff/two-step/disable.',
    );
  }
  await db.transaction(async (transaction) => {
    const member = await lockStaffMember(transaction, scope, id);
    assertVersion(member, versionCheck);
    await deleteCredential(transaction, id);
    await transaction
      .update(staffMembers)
      .set({ version: member.version + 1 })
      .where(eq(staffMembers.accountId, id));
    await transaction.delete(sessions).where(eq(sessions.accountId, id));
    await recordChange(transaction, scope, 'staff.resetTwoStep', id);
  });
  live.publish(getAccessTopic(id));
}

/** For the operator: issues a temporary password, turns two-step off and ends every session. */
export async function resetSignIn(
  db: Database,
  scope: PracticeScope,
  email: string,
): Promise<StaffCredentials> {
  const [account] = await db
    .select({ id: accounts.id })
    .from(accounts)
    .innerJoin(staffMembers, eq(staffMembers.accountId, accounts.id))
    .where(
      and(
        eq(accounts.email, email),
        eq(staffMembers.practiceId, scope.practiceId),
        eq(staffMembers.active, true),
      ),
    );
  if (!account) throw new ApiError('not_found', 'email names no active member of this practice.');

  return db.transaction(async (transaction) => {
    const member = await lockStaffMember(transaction, scope, account.id);
    const versionCheck = { expectedVersion: member.version };
    const credentials = await issueTemporaryPassword(transaction, scope, member.id, versionCheck);
    if (member.twoStepEnabled) {
      await deleteCredential(transaction, member.id);
      await recordChange(transaction, scope, 'staff.resetTwoStep', member.id);
    }
    return credentials;
  });
}

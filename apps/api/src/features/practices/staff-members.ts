import type {
  NewStaffMember,
  Page,
  PageQuery,
  StaffCredentials,
  StaffMember,
  StaffMemberUpdate,
} from '@portal/domain';
import { and, eq, ne, sql } from 'drizzle-orm';
import { recordChange } from '../../access/audit';
import { createNotFoundError } from '../../access/policy';
import type { PracticeScope } from '../../access/scopes';
import type { Database } from '../../db/database';
import { defineKeyset } from '../../db/keyset';
import { accounts, sessions } from '../../db/schema/auth';
import { staffMembers } from '../../db/schema/practices';
import { twoStepCredentials } from '../../db/schema/two-step';
import { ApiError } from '../../http/api-error';
import { assertVersion } from '../../http/version-check';
import { getAccessTopic } from '../../live/topics';
import type { Services } from '../../services';
import { insertAccount } from '../auth/accounts';
import {
  createTemporaryPassword,
  getTemporaryPasswordExpiry,
  hashPassword,
} from '../auth/passwords';
import { lockPractice } from './settings';

const byName = defineKeyset('asc', [staffMembers.name, 'text'], [staffMembers.accountId, 'text']);

function selectMembers(db: Database, { practiceId }: PracticeScope) {
  return db
    .select({
      id: staffMembers.accountId,
      email: accounts.email,
      name: staffMembers.name,
      role: staffMembers.role,
      active: staffMembers.active,
      mustChangePassword: staffMembers.mustChangePassword,
      twoStepEnabled: sql<boolean>`${twoStepCredentials.accountId} is not null`,
      version: staffMembers.version,
      position: byName.position,
    })
    .from(accounts)
    .leftJoin(twoStepCredentials, eq(twoStepCredentials.accountId, accounts.id))
    .innerJoin(
      staffMembers,
      and(eq(staffMembers.accountId, accounts.id), eq(staffMembers.practiceId, practiceId)),
    );
}

export function listStaffMembers(
  db: Database,
  scope: PracticeScope,
  query: PageQuery,
): Promise<Page<StaffMember>> {
  return byName.readPage(query, (page) =>
    selectMembers(db, scope)
      .where(byName.isAfterCursor)
      .orderBy(...byName.orderBy)
      .limit(byName.limit)
      .execute(page),
  );
}

/** Without `chosenPassword`, returns the only copy of a temporary one. */
export async function addStaffMember(
  db: Database,
  scope: PracticeScope,
  { email, name, role }: NewStaffMember,
  chosenPassword?: string,
): Promise<StaffCredentials> {
  const { practiceId, now } = scope;
  const mustChangePassword = chosenPassword === undefined;
  const passwordExpiresAt = mustChangePassword ? getTemporaryPasswordExpiry(now) : null;
  const password = chosenPassword ?? createTemporaryPassword();
  const passwordHash = await hashPassword(password);
  return db.transaction(async (transaction) => {
    const { id } = await insertAccount(transaction, { kind: 'staff', email, passwordHash }, now);
    await transaction
      .insert(staffMembers)
      .values({ accountId: id, practiceId, name, role, mustChangePassword, passwordExpiresAt });
    await recordChange(transaction, scope, 'staff.create', id);
    return { id, email, password };
  });
}

/** Locks the whole practice, so that two managers cannot demote each other at the same time. */
export async function lockStaffMember(
  transaction: Database,
  scope: PracticeScope,
  id: string,
): Promise<StaffMember> {
  await lockPractice(transaction, scope);
  const [member] = await selectMembers(transaction, scope).where(eq(accounts.id, id));
  if (!member) throw createNotFoundError('id');
  return member;
}

function isActiveManager({ role, active }: Pick<StaffMember, 'role' | 'active'>): boolean {
  return active && role === 'manager';
}

async function assertAnotherManagerExists(
  transaction: Database,
  scope: PracticeScope,
  id: string,
): Promise<void> {
  const managerCount = await transaction.$count(
    staffMembers,
    and(
      eq(staffMembers.practiceId, scope.practiceId),
      eq(staffMembers.role, 'manager'),
      eq(staffMembers.active, true),
      ne(staffMembers.accountId, id),
    ),
  );
  if (managerCount === 0) {
    throw new ApiError('last_manager', "id names the practice's only active manager.");
  }
}

/** Deactivation ends the member's sessions and closes their sockets. */
export async function updateStaffMember(
  { db, live }: Pick<Services, 'db' | 'live'>,
  scope: PracticeScope,
  id: string,
  { expectedVersion, ...fields }: StaffMemberUpdate,
): Promise<StaffMember> {
  const updatedMember = await db.transaction(async (transaction) => {
    const member = await lockStaffMember(transaction, scope, id);
    assertVersion(member, { expectedVersion });
    if (isActiveManager(member) && !isActiveManager(fields)) {
      await assertAnotherManagerExists(transaction, scope, id);
    }
    const changes = { ...fields, version: member.version + 1 };
    await transaction.update(staffMembers).set(changes).where(eq(staffMembers.accountId, id));
    if (!fields.active) await transaction.delete(sessions).where(eq(sessions.accountId, id));
    await recordChange(transaction, scope, 'staff.update', id);
    return { ...member, ...changes };
  });
  live.publish(getAccessTopic(id));
  return updatedMember;
}

import { INVITE_CODE_ALPHABET, type NewStaffMember } from '@portal/domain';
import { customAlphabet } from 'nanoid';
import { recordChange } from '../../access/audit';
import type { PracticeScope } from '../../access/scopes';
import type { Database } from '../../db/database';
import { staffMembers } from '../../db/schema/practices';
import { insertAccount } from '../auth/accounts';
import { hashPassword } from '../auth/passwords';

const createInitialPassword = customAlphabet(INVITE_CODE_ALPHABET.toLowerCase(), 16);

/** Returns the only copy of the generated password. */
export async function addStaffMember(
  db: Database,
  scope: PracticeScope,
  { email, name, role }: NewStaffMember,
  password = createInitialPassword(),
): Promise<{ id: string; email: string; password: string }> {
  const { practiceId, now } = scope;
  const passwordHash = await hashPassword(password);
  return db.transaction(async (transaction) => {
    const { id } = await insertAccount(transaction, { kind: 'staff', email, passwordHash }, now);
    await transaction.insert(staffMembers).values({ accountId: id, practiceId, name, role });
    await recordChange(transaction, scope, 'staff.create', id);
    return { id, email, password };
  });
}

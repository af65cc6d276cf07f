import type { Database } from '../../db/database';
import { createId } from '../../db/ids';
import { type AccountKind, accounts } from '../../db/schema/auth';
import { ApiError } from '../../http/api-error';

export interface Account {
  id: string;
  kind: AccountKind;
  email: string;
}

export const accountColumns = { id: accounts.id, kind: accounts.kind, email: accounts.email };

export function createEmailTakenError(): ApiError {
  return new ApiError('email_taken', 'email already has an account.');
}

export async function insertAccount(
  db: Database,
  values: { kind: AccountKind; email: string; passwordHash: string },
  now: Date,
): Promise<Account> {
  const [account] = await db
    .insert(accounts)
    .values({ id: createId('account'), ...values, createdAt: now.toISOString() })
    .onConflictDoNothing()
    .returning(accountColumns);
  if (!account) throw createEmailTakenError();
  return account;
}

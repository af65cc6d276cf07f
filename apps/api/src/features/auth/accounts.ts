import { and, eq, isNull, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { createId } from '../../db/ids';
import { type AccountKind, accounts } from '../../db/schema/auth';
import { getOnlyRow } from '../../db/statements';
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

/** A condition on `accounts`. It matches at most one verified and one unverified account. */
export function holdsEmail(kind: AccountKind, email: string): SQL | undefined {
  return and(eq(accounts.email, email), eq(accounts.kind, kind), isNull(accounts.deletedAt));
}

export async function getAccount(db: Database, accountId: string) {
  return getOnlyRow(await db.select().from(accounts).where(eq(accounts.id, accountId)));
}

/** Serializes changes to an account's credentials. */
export async function lockAccount(transaction: Database, accountId: string) {
  return getOnlyRow(
    await transaction
      .select()
      .from(accounts)
      .where(eq(accounts.id, accountId))
      .for('no key update'),
  );
}

export async function findEmailHolders(db: Database, kind: AccountKind, email: string) {
  const holders = await db
    .select({ id: accounts.id, emailVerifiedAt: accounts.emailVerifiedAt })
    .from(accounts)
    .where(holdsEmail(kind, email));
  return {
    verifiedId: holders.find((holder) => holder.emailVerifiedAt !== null)?.id,
    unverifiedId: holders.find((holder) => holder.emailVerifiedAt === null)?.id,
  };
}

export async function isEmailHeld(db: Database, kind: AccountKind, email: string) {
  return (await db.$count(accounts, holdsEmail(kind, email))) > 0;
}

/** Only an account with `emailVerifiedAt` may share its address with an unverified one. */
export async function insertAccount(
  db: Database,
  values: { kind: AccountKind; email: string; passwordHash: string; emailVerifiedAt?: string },
  now: Date,
): Promise<Account> {
  if (!values.emailVerifiedAt && (await isEmailHeld(db, values.kind, values.email))) {
    throw createEmailTakenError();
  }
  const [account] = await db
    .insert(accounts)
    .values({ id: createId('account'), ...values, createdAt: now.toISOString() })
    .onConflictDoNothing()
    .returning(accountColumns);
  if (!account) throw createEmailTakenError();
  return account;
}

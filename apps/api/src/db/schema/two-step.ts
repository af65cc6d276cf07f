import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { id } from '../columns';
import { accounts } from './auth';

/** An account has a row exactly while two-step sign-in is on. */
export const twoStepCredentials = pgTable('two_step_credentials', {
  accountId: id()
    .primaryKey()
    .references(() => accounts.id, { onDelete: 'cascade' }),
  encryptedSecret: text().notNull(),
  /** The RFC 6238 time step of the last accepted code. Only a later step is accepted next. */
  lastUsedTimeStep: integer().notNull(),
  recoveryCodeHashes: text().array().notNull(),
});

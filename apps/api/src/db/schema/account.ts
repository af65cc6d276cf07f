import { check, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { id, instant, isOneOf } from '../columns';
import { accounts } from './auth';

export const CODE_PURPOSES = ['verify_email', 'reset_password', 'claim_email'] as const;
export type CodePurpose = (typeof CODE_PURPOSES)[number];

/** The latest code mailed to `email`. A `claim_email` code belongs to its unverified holder. */
export const emailCodes = pgTable(
  'email_codes',
  {
    accountId: id()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    purpose: text({ enum: CODE_PURPOSES }).notNull(),
    email: text().notNull(),
    codeHash: text().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.purpose, table.email] }),
    check('email_codes_purpose', isOneOf(table.purpose, CODE_PURPOSES)),
  ],
);

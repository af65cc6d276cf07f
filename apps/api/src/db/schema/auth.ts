import { DEFAULT_LANGUAGE, LANGUAGES } from '@portal/domain';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/pg-core';
import { id, instant, isOneOf } from '../columns';

const ACCOUNT_KINDS = ['patient', 'staff'] as const;
export type AccountKind = (typeof ACCOUNT_KINDS)[number];

/** A sign-in identity. One address can have a patient account and a separate staff account. */
export const accounts = pgTable(
  'accounts',
  {
    id: id().primaryKey(),
    kind: text({ enum: ACCOUNT_KINDS }).notNull(),
    email: text().notNull(),
    emailVerifiedAt: instant(),
    passwordHash: text().notNull(),
    language: text({ enum: LANGUAGES }).notNull().default(DEFAULT_LANGUAGE),
    createdAt: instant().notNull(),
    /** The row of a deleted account remains, so that the audit trail can still name it. */
    deletedAt: instant(),
  },
  (table) => [
    // An account that never verified an address cannot keep the mailbox's owner from using it.
    uniqueIndex('accounts_by_email')
      .on(table.email, table.kind, sql`(${table.emailVerifiedAt} is null)`)
      .where(sql`${table.deletedAt} is null`),
    check('accounts_kind', isOneOf(table.kind, ACCOUNT_KINDS)),
    check('accounts_language', isOneOf(table.language, LANGUAGES)),
    check('accounts_email_lowercase', sql`${table.email} = lower(${table.email})`),
  ],
);

/** One sign-in on one device. Deleting the row signs the device out. */
export const sessions = pgTable(
  'sessions',
  {
    id: id().primaryKey(),
    accountId: id()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    lastUsedTokenHash: text(),
    deviceName: text(),
    isBrowser: boolean().notNull().default(false),
    refreshedAt: instant(),
    createdAt: instant().notNull(),
    /** Not indexed: an index would cost the refreshes more than it saves the hourly cleanup. */
    expiresAt: instant().notNull(),
  },
  (table) => [index('sessions_by_account').on(table.accountId)],
);

export const refreshTokens = pgTable(
  'refresh_tokens',
  {
    hash: id().primaryKey(),
    sessionId: id()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    predecessorHash: text(),
  },
  (table) => [index('refresh_tokens_by_session').on(table.sessionId)],
);

/** The layout that rate-limiter-flexible expects. */
export const rateLimits = pgTable('rate_limits', {
  key: id().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});

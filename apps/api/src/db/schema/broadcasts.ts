import { MAX_BROADCAST_BODY_LENGTH, MAX_BROADCAST_TITLE_LENGTH, SEVERITIES } from '@portal/domain';
import { sql } from 'drizzle-orm';
import { bigint, check, index, pgTable, primaryKey, text, unique } from 'drizzle-orm/pg-core';
import { hasLengthBetween, id, instant, isOneOf } from '../columns';
import { accounts } from './auth';
import { practices } from './practices';

export const broadcasts = pgTable(
  'broadcasts',
  {
    id: id().primaryKey(),
    /** Orders broadcasts that have the same `publishedAt`. */
    sequence: bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    /** Null for the whole network. */
    practiceId: id().references(() => practices.id),
    title: text().notNull(),
    body: text().notNull(),
    severity: text({ enum: SEVERITIES }).notNull(),
    publishedAt: instant().notNull(),
    expiresAt: instant(),
    retractedAt: instant(),
    idempotencyKey: text(),
  },
  (table) => [
    index('broadcasts_by_practice').on(table.practiceId, table.publishedAt, table.sequence),
    unique('broadcasts_idempotency_key_unique').on(table.practiceId, table.idempotencyKey),
    check('broadcasts_severity', isOneOf(table.severity, SEVERITIES)),
    check('broadcasts_title_length', hasLengthBetween(table.title, 1, MAX_BROADCAST_TITLE_LENGTH)),
    check('broadcasts_body_length', hasLengthBetween(table.body, 1, MAX_BROADCAST_BODY_LENGTH)),
    check('broadcasts_expiry', sql`${table.expiresAt} > ${table.publishedAt}`),
  ],
);

export const broadcastReads = pgTable(
  'broadcast_reads',
  {
    broadcastId: id()
      .notNull()
      .references(() => broadcasts.id),
    accountId: id()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    readAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.broadcastId, table.accountId] }),
    index('broadcast_reads_by_account').on(table.accountId),
  ],
);

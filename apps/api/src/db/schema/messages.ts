import { MAX_MESSAGE_LENGTH, MESSAGE_KINDS, MESSAGE_SENDERS } from '@portal/domain';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
} from 'drizzle-orm/pg-core';
import { hasLengthBetween, id, instant, isOneOf } from '../columns';
import { accounts } from './auth';
import { createChartColumns, createChartForeignKey } from './patients';

export const threads = pgTable(
  'threads',
  {
    id: id().primaryKey(),
    ...createChartColumns(),
    lastSequence: integer().notNull().default(0),
    lastMessageAt: instant(),
    staffReadSequence: integer().notNull().default(0),
    /** Staff marked the thread as done up to this message. */
    doneSequence: integer().notNull().default(0),
    /** Set exactly while the thread is open. */
    awaitingReplySince: instant(),
    /** An unanswered message may describe an emergency. */
    possibleEmergency: boolean().notNull().default(false),
    inboxPriority: integer()
      .notNull()
      .generatedAlwaysAs(sql`case when possible_emergency then 0 else 1 end`),
    sortAt: instant()
      .notNull()
      .generatedAlwaysAs(sql`coalesce(last_message_at, '1970-01-01T00:00:00Z')`),
  },
  (table) => [
    createChartForeignKey('threads_chart', table),
    unique('threads_one_per_chart').on(table.chartId),
    index('threads_by_practice').on(table.practiceId, table.sortAt, table.id),
    index('threads_open')
      .on(table.practiceId, table.inboxPriority, table.awaitingReplySince, table.id)
      .where(sql`${table.awaitingReplySince} is not null`),
    check('threads_staff_read_sequence', sql`${table.staffReadSequence} <= ${table.lastSequence}`),
  ],
);

export const messages = pgTable(
  'messages',
  {
    threadId: id()
      .notNull()
      .references(() => threads.id),
    sequence: integer().notNull(),
    /** Client-generated, so it is unique only within its thread. */
    id: id().notNull(),
    sender: text({ enum: MESSAGE_SENDERS }).notNull(),
    /** An account or a practice key. */
    actorId: id().notNull(),
    staffName: text(),
    kind: text({ enum: MESSAGE_KINDS }).notNull(),
    body: text().notNull(),
    possibleEmergency: boolean().notNull(),
    sentAt: instant().notNull(),
    retractedAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.threadId, table.sequence] }),
    unique('messages_id_unique').on(table.threadId, table.id),
    index('messages_retracted')
      .on(table.threadId, table.sequence)
      .where(sql`${table.retractedAt} is not null`),
    check(
      'messages_staff_retraction',
      sql`${table.retractedAt} is null or ${table.sender} = 'staff'`,
    ),
    check('messages_sender', isOneOf(table.sender, MESSAGE_SENDERS)),
    check('messages_kind', isOneOf(table.kind, MESSAGE_KINDS)),
    check('messages_body_length', hasLengthBetween(table.body, 1, MAX_MESSAGE_LENGTH)),
  ],
);

export const threadReads = pgTable(
  'thread_reads',
  {
    threadId: id()
      .notNull()
      .references(() => threads.id),
    accountId: id()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    readSequence: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.threadId, table.accountId] })],
);

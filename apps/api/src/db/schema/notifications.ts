import { type NoticeKind, REMINDER_KINDS } from '@portal/domain';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
} from 'drizzle-orm/pg-core';
import { id, instant, isOneOf } from '../columns';
import { appointments } from './appointments';
import { accounts, sessions } from './auth';

/** A device belongs to its session, so sign-out and session expiry end its pushes. */
export const devices = pgTable('devices', {
  sessionId: id()
    .primaryKey()
    .references(() => sessions.id, { onDelete: 'cascade' }),
  pushToken: id().notNull().unique('devices_push_token_unique'),
  platform: text(),
  registeredAt: instant().notNull(),
});

const createToggleColumn = () => boolean().notNull().default(true);

/** An account without a row has every toggle on. */
export const notificationPrefs = pgTable('notification_prefs', {
  accountId: id()
    .primaryKey()
    .references(() => accounts.id, { onDelete: 'cascade' }),
  appointments: createToggleColumn(),
  preregistration: createToggleColumn(),
  checkin: createToggleColumn(),
  messages: createToggleColumn(),
  alerts: createToggleColumn(),
  documents: createToggleColumn(),
});

export const reminders = pgTable(
  'reminders',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    appointmentId: id()
      .notNull()
      .references(() => appointments.id),
    kind: text({ enum: REMINDER_KINDS }).notNull(),
    sendAt: instant().notNull(),
    /** Set in the transaction that enqueues the reminder's job. */
    sent: boolean().notNull().default(false),
  },
  (table) => [
    unique('reminders_unique').on(table.appointmentId, table.kind, table.sendAt),
    index('reminders_by_age').on(table.sendAt),
    index('reminders_unsent')
      .on(table.sendAt)
      .where(sql`not ${table.sent}`),
    check('reminders_kind', isOneOf(table.kind, REMINDER_KINDS)),
  ],
);

/** A push that the push service accepted. A retry of its job skips the device. */
export const pushTickets = pgTable(
  'push_tickets',
  {
    id: id().primaryKey(),
    jobId: id().notNull(),
    pushToken: id().notNull(),
    sentAt: instant().notNull(),
    /** Null once a job has been enqueued to fetch the receipt. */
    receiptDueAt: instant(),
  },
  (table) => [
    index('push_tickets_by_job').on(table.jobId, table.pushToken),
    index('push_tickets_by_age').on(table.sentAt),
    index('push_tickets_awaiting_receipt')
      .on(table.receiptDueAt)
      .where(sql`${table.receiptDueAt} is not null`),
  ],
);

/** A notice whose mail job exists. The primary key keeps a retry from enqueuing a second one. */
export const noticeMails = pgTable(
  'notice_mails',
  {
    accountId: id()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    /** The id of the broadcast, or of the chart notice's job. */
    noticeId: id().notNull(),
    kind: text().$type<NoticeKind>().notNull(),
    chartId: id(),
    createdAt: instant().notNull(),
    /** For a throttled kind: the time of the latest attempt to send it. */
    attemptedAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.noticeId] }),
    index('notice_mails_by_age').on(table.createdAt),
  ],
);

/** The sliding window of the push rate limit: one row per recent request of any process. */
export const pushRequests = pgTable(
  'push_requests',
  { startedAt: instant().notNull(), pushCount: integer().notNull() },
  (table) => [index('push_requests_by_age').on(table.startedAt)],
);

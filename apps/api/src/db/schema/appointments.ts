import {
  APPOINTMENT_STATUSES,
  CANCEL_CAUSES,
  CHANGE_KINDS,
  DEFAULT_VISIT_MINUTES,
  MAX_PREFERRED_WINDOWS,
  MAX_REASON_LENGTH,
  MAX_VISIT_MINUTES,
  type PreferredWindow,
  PREREG_STATUSES,
  type RequestedChange,
  VISIT_TYPES,
} from '@portal/domain';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/pg-core';
import { hasLengthBetween, id, instant, isOneOf } from '../columns';
import { createChartColumns, createChartForeignKey } from './patients';
import { providers } from './providers';

export const appointments = pgTable(
  'appointments',
  {
    id: id().primaryKey(),
    ...createChartColumns(),
    providerId: id().notNull(),
    status: text({ enum: APPOINTMENT_STATUSES }).notNull(),
    startsAt: instant(),
    durationMinutes: integer().notNull().default(DEFAULT_VISIT_MINUTES),
    visitType: text({ enum: VISIT_TYPES }).notNull(),
    reason: text().notNull(),
    preferredWindows: jsonb().$type<PreferredWindow[]>().notNull().default([]),
    requestedChange: jsonb().$type<RequestedChange>(),
    refusedChange: text({ enum: CHANGE_KINDS }),
    preregStatus: text({ enum: PREREG_STATUSES }).notNull().default('not_started'),
    checkedInAt: instant(),
    calledAt: instant(),
    cancelCause: text({ enum: CANCEL_CAUSES }),
    cancelReason: text(),
    staffNote: text(),
    /** The patient wants offers of earlier times. Changing it does not increment `version`. */
    waitlisted: boolean().notNull().default(false),
    /** Hash of the request or booking form. Null for an imported visit. */
    requestHash: text(),
    idempotencyKey: text(),
    version: integer().notNull().default(1),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
    sortAt: instant()
      .notNull()
      .generatedAlwaysAs(sql`coalesce(starts_at, created_at)`),
  },
  (table) => [
    createChartForeignKey('appointments_chart', table),
    foreignKey({
      name: 'appointments_provider',
      columns: [table.practiceId, table.providerId],
      foreignColumns: [providers.practiceId, providers.id],
    }),
    index('appointments_by_chart').on(table.chartId, table.sortAt, table.id),
    index('appointments_by_practice').on(table.practiceId, table.sortAt, table.id),
    index('appointments_by_provider').on(table.providerId, table.startsAt),
    // Most of a practice's history is completed, so `appointments_by_practice` finds that status.
    index('appointments_by_status')
      .on(table.practiceId, table.status, table.sortAt, table.id)
      .where(sql`${table.status} <> 'completed'`),
    index('appointments_by_practice_provider').on(
      table.practiceId,
      table.providerId,
      table.sortAt,
      table.id,
    ),
    index('appointments_waitlisted')
      .on(table.providerId, table.startsAt)
      .where(sql`${table.waitlisted}`),
    uniqueIndex('appointments_idempotency_key')
      .on(table.chartId, table.idempotencyKey)
      .where(sql`${table.idempotencyKey} is not null`),
    // Two phones share no idempotency key, so an identical open request is unique as well.
    uniqueIndex('appointments_open_request')
      .on(table.chartId, table.requestHash)
      .where(sql`${table.status} = 'requested'`),
    check('appointments_status', isOneOf(table.status, APPOINTMENT_STATUSES)),
    check('appointments_visit_type', isOneOf(table.visitType, VISIT_TYPES)),
    check('appointments_prereg_status', isOneOf(table.preregStatus, PREREG_STATUSES)),
    check('appointments_cancel_cause', isOneOf(table.cancelCause, CANCEL_CAUSES)),
    check('appointments_refused_change', isOneOf(table.refusedChange, CHANGE_KINDS)),
    check('appointments_reason_length', hasLengthBetween(table.reason, 0, MAX_REASON_LENGTH)),
    check(
      'appointments_duration',
      sql`${table.durationMinutes} between 1 and ${MAX_VISIT_MINUTES}`.inlineParams(),
    ),
    check(
      'appointments_window_count',
      sql`jsonb_array_length(${table.preferredWindows}) <= ${MAX_PREFERRED_WINDOWS}`.inlineParams(),
    ),
    check(
      'appointments_scheduled_has_start',
      sql`${table.startsAt} is not null or ${table.status} in ('requested', 'declined', 'cancelled')`,
    ),
    check(
      'appointments_checked_in_has_time',
      sql`${table.checkedInAt} is not null or ${table.status} <> 'checked_in'`,
    ),
  ],
);

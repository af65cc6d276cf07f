import { check, index, integer, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { id, instant, isOneOf } from '../columns';
import { appointments } from './appointments';
import { createChartColumns, createChartForeignKey } from './patients';
import { practices } from './practices';
import { providers } from './providers';

/** `closed` is taken or withdrawn. `dismissed` is hidden and, unlike `declined`, can be renewed. */
const OFFER_STATES = ['open', 'accepted', 'declined', 'closed', 'dismissed'] as const;

function createAppointmentReference() {
  return id()
    .notNull()
    .references(() => appointments.id);
}

function createSlotColumns() {
  return {
    providerId: id()
      .notNull()
      .references(() => providers.id),
    startsAt: instant().notNull(),
  };
}

/** The trigger `appointments_record_freed_slot` inserts these rows. A slot may be rebooked since. */
export const freedSlots = pgTable(
  'freed_slots',
  {
    id: id().primaryKey(),
    practiceId: id()
      .notNull()
      .references(() => practices.id),
    ...createSlotColumns(),
    durationMinutes: integer().notNull(),
    sourceAppointmentId: createAppointmentReference(),
  },
  (table) => [
    uniqueIndex('freed_slots_by_provider').on(table.providerId, table.startsAt),
    index('freed_slots_by_practice').on(table.practiceId, table.startsAt, table.id),
  ],
);

export const earlierOffers = pgTable(
  'earlier_offers',
  {
    id: id().primaryKey(),
    ...createChartColumns(),
    appointmentId: createAppointmentReference(),
    ...createSlotColumns(),
    /** The visit's start when the offer was made. The offer is void once they differ. */
    visitStartsAt: instant().notNull(),
    state: text({ enum: OFFER_STATES }).notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [
    createChartForeignKey('earlier_offers_chart', table),
    uniqueIndex('earlier_offers_by_slot').on(table.providerId, table.startsAt, table.appointmentId),
    index('earlier_offers_by_chart').on(table.chartId),
    check('earlier_offers_state', isOneOf(table.state, OFFER_STATES)),
  ],
);

import { MAX_NAME_LENGTH, RELATIONSHIPS } from '@portal/domain';
import { sql } from 'drizzle-orm';
import {
  type AnyPgColumn,
  boolean,
  check,
  date,
  foreignKey,
  index,
  integer,
  pgTable,
  text,
  unique,
  uniqueIndex,
} from 'drizzle-orm/pg-core';
import { hasLengthBetween, id, instant, isOneOf } from '../columns';
import { accounts } from './auth';
import { createPracticeIdColumn } from './practices';

export const charts = pgTable(
  'charts',
  {
    id: id().primaryKey(),
    practiceId: createPracticeIdColumn(),
    firstName: text().notNull(),
    lastName: text().notNull(),
    dateOfBirth: date().notNull(),
    recordNumber: text(),
    deceased: boolean().notNull().default(false),
    idempotencyKey: id(),
    version: integer().notNull().default(1),
    createdAt: instant().notNull(),
    /** Also the sort key: it starts with the last name. */
    searchText: text()
      .notNull()
      .generatedAlwaysAs(
        sql`fold_text(' ' || last_name || ' ' || first_name || ' ' || coalesce(record_number, ''))`,
      ),
  },
  (table) => [
    unique('charts_in_practice').on(table.practiceId, table.id),
    unique('charts_record_number_unique').on(table.practiceId, table.recordNumber),
    uniqueIndex('charts_idempotency_key')
      .on(table.practiceId, table.idempotencyKey)
      .where(sql`${table.idempotencyKey} is not null`),
    index('charts_by_name').on(table.practiceId, table.searchText, table.id),
    index('charts_by_date_of_birth').on(table.practiceId, table.dateOfBirth),
    index('charts_deceased')
      .on(table.id)
      .where(sql`${table.deceased}`),
    index('charts_search').using('gin', sql`hash_trigrams(practice_id, search_text)`),
    check('charts_first_name_length', hasLengthBetween(table.firstName, 1, MAX_NAME_LENGTH)),
    check('charts_last_name_length', hasLengthBetween(table.lastName, 1, MAX_NAME_LENGTH)),
  ],
);

/** The columns of every table whose rows belong to a chart. Access checks read them. */
export function createChartColumns() {
  return { chartId: id().notNull(), practiceId: id().notNull() };
}

/** Guarantees that a row's `practiceId` is that of its chart. */
export function createChartForeignKey(
  name: string,
  table: { practiceId: AnyPgColumn; chartId: AnyPgColumn },
) {
  return foreignKey({
    name,
    columns: [table.practiceId, table.chartId],
    foreignColumns: [charts.practiceId, charts.id],
  });
}

export const invites = pgTable(
  'invites',
  {
    id: id().primaryKey(),
    ...createChartColumns(),
    codeHash: id().notNull().unique('invites_code_unique'),
    relationship: text({ enum: RELATIONSHIPS }).notNull(),
    expiresAt: instant().notNull(),
    usedAt: instant(),
  },
  (table) => [
    createChartForeignKey('invites_chart', table),
    index('invites_by_chart').on(table.chartId),
    index('invites_by_expiry').on(table.expiresAt),
    check('invites_relationship', isOneOf(table.relationship, RELATIONSHIPS)),
  ],
);

export const grants = pgTable(
  'grants',
  {
    id: id().primaryKey(),
    ...createChartColumns(),
    accountId: id()
      .notNull()
      .references(() => accounts.id),
    /** The id under which this account knows the person: that of their first chart. */
    patientId: id()
      .notNull()
      .references(() => charts.id),
    inviteId: id()
      .unique('grants_one_per_invite')
      .references(() => invites.id, { onDelete: 'set null' }),
    relationship: text({ enum: RELATIONSHIPS }).notNull(),
    createdAt: instant().notNull(),
    endsAt: instant(),
    /** The `endsAt` of which the account was notified. A changed end is notified again. */
    notifiedEndsAt: instant(),
    revokedAt: instant(),
  },
  (table) => [
    createChartForeignKey('grants_chart', table),
    index('grants_by_account').on(table.accountId),
    index('grants_by_chart').on(table.chartId),
    // Holds every column that a count of a practice's active grants reads.
    index('grants_by_practice')
      .on(table.practiceId, table.accountId, table.chartId, table.endsAt)
      .where(sql`${table.revokedAt} is null`),
    index('grants_by_end')
      .on(table.endsAt)
      .where(sql`${table.endsAt} is not null and ${table.revokedAt} is null`),
    uniqueIndex('grants_one_per_chart')
      .on(table.chartId, table.accountId)
      .where(sql`${table.revokedAt} is null`),
    check('grants_relationship', isOneOf(table.relationship, RELATIONSHIPS)),
    check(
      'grants_child_has_end',
      sql`(${table.relationship} = 'child') = (${table.endsAt} is not null)`,
    ),
  ],
);

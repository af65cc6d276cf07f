import { ADULT_AGE, KEY_ROLES, MAX_NAME_LENGTH, STAFF_ROLES } from '@portal/domain';
import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { hasLengthBetween, id, instant, isOneOf } from '../columns';
import { accounts } from './auth';

export const practices = pgTable(
  'practices',
  {
    id: id().primaryKey(),
    name: text().notNull(),
    address: text().notNull(),
    city: text().notNull(),
    phone: text().notNull(),
    timeZone: text().notNull(),
    country: text().notNull(),
    subscribed: boolean().notNull(),
    checkinWindowMinutes: integer().notNull().default(30),
    childAccessEndAge: integer().notNull().default(ADULT_AGE),
    requireTwoStep: boolean().notNull().default(true),
    officeHours: text().notNull().default(''),
    replyTime: text().notNull().default(''),
    /** Street and city, from `toAddressKeys`. */
    buildingKey: id(),
    /** Postal code, street and unit. Set only while the directory import manages the practice. */
    locationKey: id().unique('practices_location_key_unique'),
    version: integer().notNull().default(1),
  },
  (table) => [
    index('practices_by_building').on(table.buildingKey),
    check('practices_name_length', hasLengthBetween(table.name, 1, MAX_NAME_LENGTH)),
    check('practices_country', sql`${table.country} ~ '^[A-Z]{2}$'`),
    check('practices_checkin_window', sql`${table.checkinWindowMinutes} > 0`),
    check(
      'practices_child_access_end_age',
      sql`${table.childAccessEndAge} between 1 and ${ADULT_AGE}`.inlineParams(),
    ),
  ],
);

export function createPracticeIdColumn() {
  return id()
    .notNull()
    .references(() => practices.id);
}

export const staffMembers = pgTable(
  'staff_members',
  {
    accountId: id()
      .primaryKey()
      .references(() => accounts.id),
    practiceId: createPracticeIdColumn(),
    name: text().notNull(),
    role: text({ enum: STAFF_ROLES }).notNull(),
    active: boolean().notNull().default(true),
    mustChangePassword: boolean().notNull().default(false),
    /** Null once the member has chosen a password. */
    passwordExpiresAt: instant(),
    version: integer().notNull().default(1),
  },
  (table) => [
    index('staff_members_by_practice').on(table.practiceId, table.name, table.accountId),
    check('staff_members_role', isOneOf(table.role, STAFF_ROLES)),
  ],
);

export const practiceKeys = pgTable(
  'practice_keys',
  {
    id: id().primaryKey(),
    practiceId: createPracticeIdColumn(),
    hash: id().notNull().unique('practice_keys_hash_unique'),
    name: text().notNull(),
    role: text({ enum: KEY_ROLES }).notNull(),
    createdAt: instant().notNull(),
    revokedAt: instant(),
  },
  (table) => [
    index('practice_keys_by_practice').on(table.practiceId),
    check('practice_keys_role', isOneOf(table.role, KEY_ROLES)),
  ],
);

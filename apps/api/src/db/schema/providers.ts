import { MAX_DELAY_MINUTES, MAX_NAME_LENGTH } from '@portal/domain';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  pgTable,
  text,
  unique,
  uniqueIndex,
} from 'drizzle-orm/pg-core';
import { hasLengthBetween, id, isOneOf } from '../columns';
import { createPracticeIdColumn } from './practices';

/** `detached` came from the directory import, and is now managed by its practice. */
const PROVIDER_SOURCES = ['practice', 'directory', 'detached'] as const;

export const providers = pgTable(
  'providers',
  {
    id: id().primaryKey(),
    practiceId: createPracticeIdColumn(),
    name: text().notNull(),
    specialty: text().notNull(),
    /** The US National Provider Identifier. One person can work at several practices. */
    npi: id(),
    source: text({ enum: PROVIDER_SOURCES }).notNull().default('practice'),
    subscribed: boolean().notNull(),
    active: boolean().notNull().default(true),
    version: integer().notNull().default(1),
    /** Applies only to visits on `delayDate`, a date in the practice's zone. */
    delayMinutes: integer().notNull().default(0),
    delayDate: date(),
    sortName: text()
      .notNull()
      .generatedAlwaysAs(sql`regexp_replace(fold_text(name), '^dra? ', '')`),
    specialtyKey: text()
      .notNull()
      .generatedAlwaysAs(sql`fold_text(specialty)`),
    /** Triggers fill this, because it includes the practice's name and city. */
    searchText: text().notNull().default(''),
  },
  (table) => [
    unique('providers_in_practice').on(table.practiceId, table.id),
    index('providers_by_name').on(table.sortName, table.id),
    index('providers_by_specialty').on(table.specialtyKey, table.sortName, table.id),
    index('providers_search').using(
      'gin',
      table.searchText.op('gin_trgm_ops'),
      sql`(array[specialty_key])`,
    ),
    index('providers_subscribed_by_name')
      .on(table.sortName, table.id)
      .where(sql`subscribed`),
    index('providers_subscribed_by_specialty')
      .on(table.specialtyKey, table.sortName, table.id)
      .where(sql`subscribed`),
    uniqueIndex('providers_directory_by_npi')
      .on(table.npi)
      .where(sql`source = 'directory'`),
    // IS NOT NULL restricts each index to lookups by its key. Otherwise the planner, which expects
    // almost no rows outside the directory, scans one of them whole instead of using the other.
    index('providers_own_by_npi')
      .on(table.npi)
      .where(sql`source <> 'directory' and npi is not null`),
    index('providers_own_by_practice')
      .on(table.practiceId)
      .where(sql`source <> 'directory' and practice_id is not null`),
    check('providers_source', isOneOf(table.source, PROVIDER_SOURCES)),
    check(
      'providers_delay',
      sql`${table.delayMinutes} between 0 and ${MAX_DELAY_MINUTES}`.inlineParams(),
    ),
    check('providers_name_length', hasLengthBetween(table.name, 1, MAX_NAME_LENGTH)),
  ],
);

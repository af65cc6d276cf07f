import { MAX_NAME_LENGTH } from '@portal/domain';
import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, pgTable, text, unique } from 'drizzle-orm/pg-core';
import { hasLengthBetween, id } from '../columns';
import { createPracticeIdColumn } from './practices';

export const providers = pgTable(
  'providers',
  {
    id: id().primaryKey(),
    practiceId: createPracticeIdColumn(),
    name: text().notNull(),
    specialty: text().notNull(),
    subscribed: boolean().notNull(),
    active: boolean().notNull().default(true),
    version: integer().notNull().default(1),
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
    index('providers_search').using('gin', table.searchText.op('gin_trgm_ops')),
    check('providers_name_length', hasLengthBetween(table.name, 1, MAX_NAME_LENGTH)),
  ],
);

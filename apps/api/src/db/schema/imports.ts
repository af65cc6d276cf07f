import { IMPORT_KINDS, type ImportMapping } from '@portal/domain';
import { index, jsonb, pgTable, primaryKey, text, unique } from 'drizzle-orm/pg-core';
import { id, instant } from '../columns';
import { appointments } from './appointments';
import { createChartColumns, createChartForeignKey } from './patients';
import { createPracticeIdColumn } from './practices';
import { providers } from './providers';

/** What the source last said of a chart, provider or appointment. */
export const importedRecords = pgTable(
  'imported_records',
  {
    subjectId: id().primaryKey(),
    practiceId: id().notNull(),
    kind: text({ enum: IMPORT_KINDS }).notNull(),
    sourceId: id(),
    sourceValues: jsonb().notNull(),
  },
  (table) => [index('imported_records_by_source').on(table.practiceId, table.kind, table.sourceId)],
);

export const importMappings = pgTable(
  'import_mappings',
  {
    practiceId: createPracticeIdColumn(),
    kind: text({ enum: IMPORT_KINDS }).notNull(),
    mapping: jsonb().$type<ImportMapping>().notNull(),
  },
  (table) => [primaryKey({ name: 'import_mappings_pk', columns: [table.practiceId, table.kind] })],
);

/** An imported row that may be a new time for `appointmentId`. An answer deletes it. */
export const likelyMoves = pgTable(
  'likely_moves',
  {
    id: id().primaryKey(),
    ...createChartColumns(),
    appointmentId: id()
      .notNull()
      .references(() => appointments.id),
    providerId: id()
      .notNull()
      .references(() => providers.id),
    startsAt: instant().notNull(),
    sourceValues: jsonb().notNull(),
  },
  (table) => [
    createChartForeignKey('likely_moves_chart', table),
    unique('likely_moves_one_per_slot').on(table.chartId, table.providerId, table.startsAt),
    index('likely_moves_by_practice').on(table.practiceId, table.startsAt, table.id),
  ],
);

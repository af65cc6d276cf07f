import type { FieldChange } from '@portal/domain';
import { sql } from 'drizzle-orm';
import { index, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { id, instant } from '../columns';
import { appointments } from './appointments';
import { charts, createChartColumns, createChartForeignKey } from './patients';

const createFieldColumn = () => text().notNull().default('');

export const demographics = pgTable('demographics', {
  chartId: id()
    .primaryKey()
    .references(() => charts.id),
  line1: createFieldColumn(),
  line2: createFieldColumn(),
  city: createFieldColumn(),
  region: createFieldColumn(),
  postalCode: createFieldColumn(),
  phone: createFieldColumn(),
  email: createFieldColumn(),
  insurer: createFieldColumn(),
  memberId: createFieldColumn(),
  groupNumber: createFieldColumn(),
  policyHolder: createFieldColumn(),
  holderRelationship: createFieldColumn(),
  version: integer()
    .notNull()
    .default(1)
    .$onUpdate(() => sql`demographics.version + 1`),
  updatedAt: instant().notNull(),
});

export const preregistrations = pgTable(
  'preregistrations',
  {
    id: id().primaryKey(),
    ...createChartColumns(),
    appointmentId: id().references(() => appointments.id),
    changes: jsonb().$type<FieldChange[]>().notNull(),
    submittedAt: instant().notNull(),
    reviewedAt: instant(),
  },
  (table) => [
    createChartForeignKey('preregistrations_chart', table),
    index('preregistrations_by_chart').on(table.chartId),
    index('preregistrations_by_appointment').on(table.appointmentId),
    index('preregistrations_unreviewed')
      .on(table.practiceId, table.submittedAt, table.id)
      .where(sql`${table.reviewedAt} is null`),
  ],
);

import { pgTable, text } from 'drizzle-orm/pg-core';
import { id } from '../columns';

/**
 * The newest imported row of each NPI, from which the directory's providers and practices are
 * derived. A deactivated NPI has only `revision` and `kind`.
 */
export const nppesRecords = pgTable('nppes_records', {
  npi: id().primaryKey(),
  /** Starts with the date of the last change, and sorts chronologically. */
  revision: id().notNull(),
  kind: text({ enum: ['person', 'organization', 'deactivated'] }).notNull(),
  name: text(),
  specialty: text(),
  locationKey: id(),
  buildingKey: id(),
  address: text(),
  city: text(),
  country: text(),
  phone: text(),
  timeZone: text(),
});

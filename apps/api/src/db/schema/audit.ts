import { sql } from 'drizzle-orm';
import { bigint, check, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { id, instant, isOneOf } from '../columns';

const ACTOR_KINDS = ['patient', 'staff', 'key', 'operator'] as const;
export type ActorKind = (typeof ACTOR_KINDS)[number];

/** Append-only, enforced by a trigger. It has no foreign keys, so it outlives what it names. */
export const auditEvents = pgTable(
  'audit_events',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    occurredAt: instant().notNull(),
    actorKind: text({ enum: ACTOR_KINDS }).notNull(),
    actorId: id().notNull(),
    action: text().notNull(),
    practiceId: id(),
    chartId: id(),
    subjectId: id(),
    /** For a read: the start of the quarter hour that the row covers. */
    readPeriod: instant(),
  },
  (table) => [
    uniqueIndex('audit_events_one_read_per_period')
      .on(table.chartId, table.actorId, table.readPeriod)
      .where(sql`${table.readPeriod} is not null`),
    check('audit_events_actor_kind', isOneOf(table.actorKind, ACTOR_KINDS)),
  ],
);

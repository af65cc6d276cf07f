import { ACTOR_KINDS, type AuditAction, type AuditCategory } from '@portal/domain';
import { not, sql } from 'drizzle-orm';
import { bigint, check, index, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { id, instant, isOneOf } from '../columns';

/** A scan by time finds these quickly, so their inserts skip the category index. */
const FREQUENT_CATEGORIES: AuditCategory[] = ['read', 'message', 'appointment'];

/** With these, a patient asks staff for an answer. */
export const REQUEST_ACTIONS: AuditAction[] = [
  'appointment.request',
  'appointment.reschedule',
  'appointment.cancel',
];
const REPORTED_ACTIONS: AuditAction[] = ['chart.read', ...REQUEST_ACTIONS];

/** Append-only, enforced by a trigger. It has no foreign keys, so it outlives what it names. */
export const auditEvents = pgTable(
  'audit_events',
  {
    /** Not a primary key: no query looks a row up by id, so that index would only slow inserts. */
    id: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    occurredAt: instant().notNull(),
    actorKind: text({ enum: ACTOR_KINDS }).notNull(),
    actorId: id().notNull(),
    action: text().$type<AuditAction>().notNull(),
    category: text()
      .$type<AuditCategory>()
      .notNull()
      .generatedAlwaysAs(
        sql`case action when 'chart.read' then 'read' else split_part(action, '.', 1) end`,
      ),
    practiceId: id(),
    chartId: id(),
    subjectId: id(),
    /** For a read: the start of the quarter hour that the row covers. */
    readPeriod: instant(),
    /** The same for a refusal. */
    refusalPeriod: instant(),
  },
  (table) => [
    // Serves searches by chart, and admits one read per period. Null periods never conflict.
    uniqueIndex('audit_events_by_chart').on(table.chartId, table.readPeriod, table.actorId),
    index('audit_events_by_practice').on(table.practiceId, table.occurredAt, table.id),
    // Partial, so that the check for a repeated read cannot use it and scan an actor's history.
    index('audit_events_by_actor')
      .on(table.actorId, table.occurredAt, table.id)
      .where(sql`${table.practiceId} is not null`),
    index('audit_events_by_category')
      .on(table.practiceId, table.category, table.occurredAt, table.id)
      .where(not(isOneOf(table.category, FREQUENT_CATEGORIES))),
    index('audit_events_of_patients')
      .on(table.practiceId, table.action, table.occurredAt)
      .where(sql`${table.actorKind} = 'patient' and ${isOneOf(table.action, REPORTED_ACTIONS)}`),
    uniqueIndex('audit_events_one_refusal_per_period')
      .on(table.actorId, table.refusalPeriod, table.action, sql`coalesce(${table.chartId}, '')`)
      .where(sql`${table.refusalPeriod} is not null`),
    check('audit_events_actor_kind', isOneOf(table.actorKind, ACTOR_KINDS)),
  ],
);

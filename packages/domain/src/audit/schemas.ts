import * as v from 'valibot';
import { InstantSchema, PlainDateSchema } from '../fields/dates';
import { IdSchema } from '../fields/text';
import { PageQuerySchema } from '../http/pagination';
import { ChartSchema } from '../patients/schemas';
import { AUDIT_CATEGORIES } from './categories';

export const ACTOR_KINDS = ['patient', 'staff', 'key', 'operator', 'system'] as const;
export type ActorKind = (typeof ACTOR_KINDS)[number];

export const AuditFilterSchema = v.object({
  patientId: v.optional(IdSchema),
  actorId: v.optional(IdSchema),
  category: v.optional(v.picklist(AUDIT_CATEGORIES)),
  from: v.optional(PlainDateSchema),
  to: v.optional(PlainDateSchema),
});
export type AuditFilter = v.InferOutput<typeof AuditFilterSchema>;

export const AuditSearchSchema = v.object({
  ...AuditFilterSchema.entries,
  ...PageQuerySchema.entries,
});
export type AuditSearch = v.InferOutput<typeof AuditSearchSchema>;

export const AuditEventSchema = v.object({
  id: v.string(),
  occurredAt: InstantSchema,
  actorKind: v.picklist(ACTOR_KINDS),
  actorId: v.string(),
  actorName: v.pipe(
    v.nullable(v.string()),
    v.description('For a patient account: its e-mail, if it ever held a chart of this practice.'),
  ),
  action: v.string(),
  description: v.pipe(v.string(), v.description('The action in plain words.')),
  patient: v.nullable(ChartSchema),
  subjectId: v.pipe(
    v.nullable(v.string()),
    v.description("The changed item's id, the refused operation, or the filter of a search."),
  ),
});
export type AuditEvent = v.InferOutput<typeof AuditEventSchema>;

/** One viewer's reads of one chart within a quarter hour. */
export const RecordViewSchema = v.object({
  id: v.string(),
  patientId: v.string(),
  practiceId: v.string(),
  practice: v.object({ name: v.string(), timeZone: v.string() }),
  viewedAt: InstantSchema,
  viewerKind: v.picklist(ACTOR_KINDS),
  viewerName: v.pipe(
    v.nullable(v.string()),
    v.description("A staff member's name or, only on an adult's own record, an account's e-mail."),
  ),
});
export type RecordView = v.InferOutput<typeof RecordViewSchema>;

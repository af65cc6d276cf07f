import * as v from 'valibot';
import { InstantInputSchema, InstantSchema } from '../fields/dates';
import { createRequiredTextSchema } from '../fields/text';
import { PracticeSchema } from '../practices/schemas';

export const SEVERITIES = ['info', 'advisory', 'urgent'] as const;
export type Severity = (typeof SEVERITIES)[number];

export const MAX_BROADCAST_TITLE_LENGTH = 300;
export const MAX_BROADCAST_BODY_LENGTH = 20_000;

const BroadcastBaseSchema = v.object({
  id: v.string(),
  practiceId: v.nullable(v.pipe(v.string(), v.description('Null for the whole network.'))),
  title: v.string(),
  body: v.string(),
  severity: v.picklist(SEVERITIES),
  publishedAt: InstantSchema,
  expiresAt: v.nullable(InstantSchema),
});

export const BroadcastSchema = v.object({
  ...BroadcastBaseSchema.entries,
  patientIds: v.pipe(
    v.array(v.string()),
    v.description("The account's patients whom it was sent to. A list names only its own patient."),
  ),
  readAt: v.nullable(v.pipe(InstantSchema, v.description('When this account first read it.'))),
  practice: v.nullable(PracticeSchema),
});
export type Broadcast = v.InferOutput<typeof BroadcastSchema>;

export const StaffBroadcastSchema = v.object({
  ...BroadcastBaseSchema.entries,
  retractedAt: v.nullable(InstantSchema),
  readCount: v.pipe(v.number(), v.description('The number of accounts that have read it.')),
});
export type StaffBroadcast = v.InferOutput<typeof StaffBroadcastSchema>;

export const NewBroadcastSchema = v.object({
  title: createRequiredTextSchema(MAX_BROADCAST_TITLE_LENGTH),
  body: createRequiredTextSchema(MAX_BROADCAST_BODY_LENGTH),
  severity: v.picklist(SEVERITIES),
  expiresAt: v.nullish(InstantInputSchema),
});
export type NewBroadcast = v.InferOutput<typeof NewBroadcastSchema>;

export const RecipientCountSchema = v.object({
  patientCount: v.number(),
  accountCount: v.number(),
});
export type RecipientCount = v.InferOutput<typeof RecipientCountSchema>;

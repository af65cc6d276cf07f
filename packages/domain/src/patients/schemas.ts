import * as v from 'valibot';
import { InstantSchema, PlainDateSchema } from '../fields/dates';
import { createTextSchema, NameSchema, SearchTextSchema } from '../fields/text';
import { PageQuerySchema } from '../http/pagination';
import { PracticeSchema } from '../practices/schemas';
import { InviteCodeSchema } from './invite-code';

export const RELATIONSHIPS = ['self', 'child', 'dependent', 'other'] as const;
export type Relationship = (typeof RELATIONSHIPS)[number];
const RelationshipSchema = v.picklist(RELATIONSHIPS);

/** The charts that one account holds for one person. */
export const PatientSchema = v.object({
  id: v.string(),
  firstName: v.string(),
  lastName: v.string(),
  dateOfBirth: v.string(),
  relationship: RelationshipSchema,
  practiceIds: v.array(v.string()),
  practices: v.array(PracticeSchema),
});
export type Patient = v.InferOutput<typeof PatientSchema>;

export const AddPatientSchema = v.object({ inviteCode: InviteCodeSchema });

/** One practice's record of a person. The staff API calls its id `patientId`. */
export const ChartSchema = v.object({
  id: v.string(),
  firstName: v.string(),
  lastName: v.string(),
  dateOfBirth: v.string(),
  recordNumber: v.nullable(v.string()),
});
export type Chart = v.InferOutput<typeof ChartSchema>;

export const NewChartSchema = v.object({
  firstName: NameSchema,
  lastName: NameSchema,
  dateOfBirth: PlainDateSchema,
  recordNumber: v.nullish(createTextSchema(64), ''),
});
export type NewChart = v.InferOutput<typeof NewChartSchema>;

export const ChartSearchSchema = v.object({ q: SearchTextSchema, ...PageQuerySchema.entries });
export type ChartSearch = v.InferOutput<typeof ChartSearchSchema>;

export const NewInviteSchema = v.object({ relationship: v.optional(RelationshipSchema) });

export const InviteSchema = v.object({
  code: v.string(),
  relationship: RelationshipSchema,
  expiresAt: InstantSchema,
});
export type Invite = v.InferOutput<typeof InviteSchema>;

export const GrantSchema = v.object({
  id: v.string(),
  accountId: v.string(),
  email: v.string(),
  relationship: RelationshipSchema,
  createdAt: InstantSchema,
  endsAt: v.nullable(InstantSchema),
});
export type Grant = v.InferOutput<typeof GrantSchema>;

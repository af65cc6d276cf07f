import * as v from 'valibot';
import { InstantSchema, PlainDateSchema } from '../fields/dates';
import { createIntegerSchema } from '../fields/numbers';
import { createTextSchema, NameSchema, SearchTextSchema } from '../fields/text';
import { PageQuerySchema } from '../http/pagination';
import { ReachabilitySchema } from '../notifications/reachability';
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
  ownRecord: v.optional(
    v.pipe(v.boolean(), v.description('True for an adult with a `self` grant, otherwise absent.')),
  ),
  endingGrants: v.optional(
    v.pipe(
      v.array(v.object({ practiceId: v.string(), endsAt: InstantSchema })),
      v.description('The `child` grants that end within 30 days. Absent when there are none.'),
    ),
  ),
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
  deceased: v.boolean(),
});
export type Chart = v.InferOutput<typeof ChartSchema>;

export const ChartDetailsSchema = v.object({
  ...ChartSchema.entries,
  version: v.number(),
  threadId: v.string(),
  timeZone: v.string(),
  childAccessEndAge: v.number(),
  reachability: ReachabilitySchema,
});
export type ChartDetails = v.InferOutput<typeof ChartDetailsSchema>;

export const ChartIdentitySchema = v.object({
  firstName: NameSchema,
  lastName: NameSchema,
  dateOfBirth: PlainDateSchema,
  recordNumber: v.nullish(createTextSchema(64), ''),
});
export type ChartIdentity = v.InferOutput<typeof ChartIdentitySchema>;

export const NewChartSchema = v.object({
  ...ChartIdentitySchema.entries,
  allowDuplicate: v.optional(
    v.pipe(v.boolean(), v.description('`false` refuses a name and birth date that a patient has.')),
    true,
  ),
});
export type NewChart = v.InferOutput<typeof NewChartSchema>;

const MAX_VERSION = 1_000_000_000;

const ExpectedVersionSchema = v.pipe(
  createIntegerSchema(1, MAX_VERSION),
  v.description('The `version` that was edited. A later version is never overwritten.'),
);

export const ChartCorrectionSchema = v.object({
  ...ChartIdentitySchema.entries,
  expectedVersion: ExpectedVersionSchema,
});
export type ChartCorrection = v.InferOutput<typeof ChartCorrectionSchema>;

export const ChartSearchSchema = v.object({ q: SearchTextSchema, ...PageQuerySchema.entries });
export type ChartSearch = v.InferOutput<typeof ChartSearchSchema>;

export const NewInviteSchema = v.object({ relationship: v.optional(RelationshipSchema) });

export const InviteSchema = v.object({
  code: v.string(),
  url: v.pipe(v.string(), v.description('Opens the patient app with the code filled in.')),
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

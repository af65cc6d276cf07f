import * as v from 'valibot';
import { PlainDateSchema } from '../fields/dates';
import { ChartSchema, InviteSchema } from '../patients/schemas';

export const MAX_BULK_INVITES = 200;

export const BulkInviteFilterSchema = v.object({
  lastDate: v.optional(
    v.pipe(PlainDateSchema, v.description('Without it, every coming visit counts.')),
  ),
});
export type BulkInviteFilter = v.InferOutput<typeof BulkInviteFilterSchema>;

/** Divides the patients who have a coming visit and no account into three groups. */
export const BulkInviteSummarySchema = v.object({
  eligibleCount: v.number(),
  invitedCount: v.pipe(v.number(), v.description('Patients who hold an unused, valid code.')),
  reviewCount: v.pipe(
    v.number(),
    v.description('Minors past the age for child access, and patients with a revoked grant.'),
  ),
  reviewPatients: v.pipe(
    v.array(ChartSchema),
    v.description(`The first ${MAX_BULK_INVITES} of \`reviewCount\`, by their next visit.`),
  ),
});
export type BulkInviteSummary = v.InferOutput<typeof BulkInviteSummarySchema>;

export const InviteBatchSchema = v.object({
  slips: v.array(v.object({ chart: ChartSchema, invite: InviteSchema })),
  remainingCount: v.pipe(v.number(), v.description('Eligible patients left for the next batch.')),
});
export type InviteBatch = v.InferOutput<typeof InviteBatchSchema>;

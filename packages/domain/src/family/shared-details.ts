import * as v from 'valibot';
import { NameSchema } from '../fields/text';
import { flattenDemographics, listFieldChanges } from '../preregistration/changes';
import {
  createDemographicsFormSchema,
  type DemographicsInput,
  DemographicsInputSchema,
  DemographicsUpdateSchema,
} from '../preregistration/schemas';

/** Replaces the sections that it holds, and keeps every other field. */
export const DemographicsPatchSchema = v.object({
  address: v.optional(DemographicsInputSchema.entries.address),
  insurance: v.optional(
    v.pick(DemographicsInputSchema, ['insurer', 'groupNumber', 'policyHolder', 'memberId']),
  ),
  expectedVersion: v.unwrap(DemographicsUpdateSchema.entries.expectedVersion),
});
export type DemographicsPatch = v.InferOutput<typeof DemographicsPatchSchema>;

export function createMemberIdSchema(insurer: string | undefined) {
  return insurer ? NameSchema : DemographicsInputSchema.entries.memberId;
}

/** Applies the form's rules only to the sections in the patch: the chart may be incomplete. */
export function createPatchedDemographicsSchema(
  country: string,
  { address, insurance }: DemographicsPatch,
) {
  const { entries } = DemographicsInputSchema;
  return v.object({
    ...entries,
    address: address ? createDemographicsFormSchema(country).entries.address : entries.address,
    memberId: createMemberIdSchema(insurance?.insurer),
  });
}

/** What family members can have in common. A member ID belongs to one person. */
export interface SharedDetails {
  address?: DemographicsInput['address'];
  insurance?: Pick<DemographicsInput, 'insurer' | 'groupNumber' | 'policyHolder'>;
}

/** Returns each changed section whole: a new street with another member's city is no address. */
export function getChangedSharedDetails(
  before: DemographicsInput,
  after: DemographicsInput,
): SharedDetails {
  const changes = listFieldChanges(flattenDemographics(before), flattenDemographics(after));
  const hasChanged = (section: object) => changes.some(({ field }) => field in section);
  const { address, insurer, groupNumber, policyHolder } = after;
  const insurance = { insurer, groupNumber, policyHolder };
  return {
    address: hasChanged(address) ? address : undefined,
    insurance: hasChanged(insurance) ? insurance : undefined,
  };
}

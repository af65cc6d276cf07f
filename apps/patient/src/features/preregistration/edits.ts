import {
  DEMOGRAPHIC_FIELDS,
  type DemographicsInput,
  flattenDemographics,
  listFieldChanges,
} from '@portal/domain';
import * as v from 'valibot';

/** The new value of each field that the user changed. Every other field follows the server. */
export const EditsSchema = v.record(v.picklist(DEMOGRAPHIC_FIELDS), v.string());
type Edits = v.InferOutput<typeof EditsSchema>;

export function getEdits(baseline: DemographicsInput, values: DemographicsInput): Edits {
  const changes = listFieldChanges(flattenDemographics(baseline), flattenDemographics(values));
  return Object.fromEntries(changes.map(({ field, after }) => [field, after]));
}

export function hasEdits(baseline: DemographicsInput, values: DemographicsInput): boolean {
  return Object.keys(getEdits(baseline, values)).length > 0;
}

export function applyEdits(baseline: DemographicsInput, edits: Edits = {}): DemographicsInput {
  const flatValues = { ...flattenDemographics(baseline), ...edits };
  const { line1, line2, city, region, postalCode, ...rest } = flatValues;
  return { ...rest, address: { line1, line2, city, region, postalCode } };
}

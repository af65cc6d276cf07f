import { DEMOGRAPHIC_FIELDS, type DemographicsInput, type FieldChange } from './schemas';

export type FlatDemographics = Record<FieldChange['field'], string>;

export function flattenDemographics({ address, ...rest }: DemographicsInput): FlatDemographics {
  return { ...address, ...rest };
}

export function listFieldChanges(before: FlatDemographics, after: FlatDemographics): FieldChange[] {
  return DEMOGRAPHIC_FIELDS.filter((field) => before[field] !== after[field]).map((field) => ({
    field,
    before: before[field],
    after: after[field],
  }));
}

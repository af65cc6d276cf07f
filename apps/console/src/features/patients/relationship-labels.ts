import type { Relationship } from '@portal/domain';

/** Each label names the account holder, whereas the API's value names the patient. */
export const RELATIONSHIP_LABELS: Record<Relationship, string> = {
  self: 'The patient',
  child: 'Parent or guardian of a minor',
  dependent: 'Caregiver of a dependent',
  other: 'Another authorized person',
};

import type { FieldChange } from '@portal/domain';

export const DEMOGRAPHICS_LABELS: Record<FieldChange['field'], string> = {
  line1: 'Street address',
  line2: 'Apartment or unit',
  city: 'City',
  region: 'State or region',
  postalCode: 'Postal code',
  phone: 'Phone',
  email: 'E-mail',
  insurer: 'Insurer',
  memberId: 'Member ID',
  groupNumber: 'Group number',
  policyHolder: 'Policy holder',
  holderRelationship: 'Holder’s relationship',
};

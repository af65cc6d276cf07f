import type { ImportField, ImportKind } from '@portal/domain';
import { DEMOGRAPHICS_LABELS } from '../preregistration/demographics-labels';

const FIELD_LABELS: Record<ImportField, string> = {
  ...DEMOGRAPHICS_LABELS,
  active: 'Active',
  date: 'Visit date',
  dateOfBirth: 'Birth date',
  deceased: 'Deceased',
  durationMinutes: 'Length',
  endsAt: 'End time',
  firstName: 'First name',
  fullName: 'Full name',
  lastName: 'Last name',
  name: 'Full name',
  npi: 'Provider’s NPI',
  patientSourceId: 'Patient’s ID in your system',
  providerName: 'Provider’s name',
  providerSourceId: 'Provider’s ID in your system',
  reason: 'Visit reason',
  recordNumber: 'Record number',
  sourceId: 'ID in your system',
  specialty: 'Specialty',
  startsAt: 'Visit date and time',
  status: 'Status',
  time: 'Start time',
  visitType: 'Visit type',
};

export function getFieldLabel(kind: ImportKind, field: ImportField): string {
  const isVisitId = kind === 'appointments' && field === 'sourceId';
  return isVisitId ? 'Visit’s ID in your system' : FIELD_LABELS[field];
}

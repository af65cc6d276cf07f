import { DEMOGRAPHIC_FIELDS } from '../preregistration/schemas';

export const IMPORT_KINDS = ['patients', 'providers', 'appointments'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

export const IMPORT_FORMATS = ['csv', 'xlsx', 'fhir'] as const;
export type ImportFormat = (typeof IMPORT_FORMATS)[number];

export const MAX_IMPORT_MEGABYTES = 64;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;

/** The fields to which a column can be mapped. `sourceId` is the id in the exporting system. */
export const IMPORT_FIELDS = {
  patients: [
    'recordNumber',
    'sourceId',
    'firstName',
    'lastName',
    'fullName',
    'dateOfBirth',
    'deceased',
    ...DEMOGRAPHIC_FIELDS,
  ],
  providers: ['sourceId', 'npi', 'name', 'firstName', 'lastName', 'specialty', 'active'],
  appointments: [
    'sourceId',
    'recordNumber',
    'patientSourceId',
    'firstName',
    'lastName',
    'fullName',
    'dateOfBirth',
    'providerSourceId',
    'npi',
    'providerName',
    'startsAt',
    'date',
    'time',
    'endsAt',
    'durationMinutes',
    'status',
    'visitType',
    'reason',
  ],
} as const satisfies Record<ImportKind, readonly string[]>;
export type ImportField<Kind extends ImportKind = ImportKind> =
  (typeof IMPORT_FIELDS)[Kind][number];

/** The elements of a FHIR Appointment to which `reason` can be mapped. */
export const FHIR_REASON_ELEMENTS = ['reasonCode', 'description'] as const;
export type FhirReasonElement = (typeof FHIR_REASON_ELEMENTS)[number];

/** The column's header for each field. An empty header excludes the field from the import. */
export type ImportMapping = Partial<Record<ImportField, string>>;

/** For each description, the fields of at least one alternative must all be mapped. */
const REQUIRED_FIELDS: Record<ImportKind, Record<string, ImportField[][]>> = {
  patients: {
    'the name': [['firstName', 'lastName'], ['fullName']],
    'the date of birth': [['dateOfBirth']],
  },
  providers: { 'the name': [['name'], ['firstName', 'lastName']] },
  appointments: {
    'the patient': [
      ['recordNumber'],
      ['patientSourceId'],
      ['fullName', 'dateOfBirth'],
      ['firstName', 'lastName', 'dateOfBirth'],
    ],
    'the provider': [['providerName'], ['npi'], ['providerSourceId']],
    'the date and time': [['startsAt'], ['date', 'time']],
  },
};

export function listUnmetRequirements(kind: ImportKind, mapping: ImportMapping) {
  const isMapped = (fields: ImportField[]) => fields.every((field) => mapping[field]);
  return Object.entries(REQUIRED_FIELDS[kind])
    .filter(([, alternatives]) => !alternatives.some(isMapped))
    .map(([description, alternatives]) => ({ description, alternatives }));
}

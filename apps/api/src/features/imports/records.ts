import type {
  Appointment,
  FieldChange,
  ImportFormat,
  ImportKind,
  ImportMapping,
  ImportProgress,
} from '@portal/domain';

// The contract between the readers and the import logic.
// - An absent field means that the source says nothing, so the stored value stays. An empty string
//   means that the source has no value. An identifier or a name is absent or non-empty.
// - Values are ready to store: trimmed, normalized, and within the domain's length limits.

export type DemographicValues = Partial<Record<FieldChange['field'], string>>;

/** Has `sourceId`, `recordNumber`, or both names with `dateOfBirth`. */
export interface PatientReference {
  /** The id in the exporting system, without `Patient/` or `urn:uuid:`. At most 128 characters. */
  sourceId?: string;
  /** At most 64 characters, with its leading zeros. */
  recordNumber?: string;
  firstName?: string;
  lastName?: string;
  dateOfBirth?: string;
}

/** Has at least one field. */
export interface ProviderReference {
  sourceId?: string;
  /** The id of a FHIR PractitionerRole, which is not unique among the ids of Practitioners. */
  roleSourceId?: string;
  npi?: string;
  name?: string;
}

export interface PatientRecord extends PatientReference {
  type: 'patient';
  firstName: string;
  lastName: string;
  dateOfBirth: string;
  deceased?: boolean;
  demographics: DemographicValues;
}

/** The insurance of a patient who is stored already or appears anywhere in the same file. */
export interface CoverageRecord {
  type: 'coverage';
  patient: PatientReference;
  /** Of a patient's several coverages, that with the lowest order applies. 1 is primary. */
  order?: number;
  demographics: Pick<
    DemographicValues,
    'insurer' | 'memberId' | 'groupNumber' | 'policyHolder' | 'holderRelationship'
  >;
}

/** Without `name`, it updates a provider who is stored already or appears in the same file. */
export interface ProviderRecord extends ProviderReference {
  type: 'provider';
  specialty?: string;
  active?: boolean;
}

export type SourceStatus = 'booked' | 'arrived' | 'completed' | 'cancelled' | 'no_show';

export interface AppointmentRecord {
  type: 'appointment';
  sourceId?: string;
  patient: PatientReference;
  provider: ProviderReference;
  /** As `Date.toISOString` writes it. Only a cancelled visit with `sourceId` may lack it. */
  startsAt?: string;
  /** From 1 to MAX_VISIT_MINUTES. */
  durationMinutes?: number;
  status?: SourceStatus;
  visitType?: Appointment['visitType'];
  /** Present only when the caller's mapping names it. */
  reason?: string;
}

/** A `patients` file yields patient and coverage records. The other kinds yield their own. */
export type ImportRecord = PatientRecord | CoverageRecord | ProviderRecord | AppointmentRecord;

/** When the source last changed a FHIR resource. Times of different resources do not compare. */
export interface Revision {
  /** The type and id, as in `Patient/12`. */
  resource: string;
  /** As `Date.toISOString` writes it. */
  updatedAt: string;
}

export interface RowOrigin {
  /** 1-based: the row as a spreadsheet shows it, the NDJSON line or the Bundle entry. */
  row: number;
  /** The original text of the mapped columns only, by header, for the rejected rows' download. */
  cells?: Record<string, string>;
  revision?: Revision;
}

export interface RecordRow<Value extends ImportRecord = ImportRecord> extends RowOrigin {
  type: 'record';
  record: Value;
  /** Why a value was dropped while the record was kept, such as an invalid phone number. */
  warnings?: string[];
}

export interface RejectedRow extends RowOrigin {
  type: 'rejection';
  /** Shown to staff. It names the column and the cause, and quotes no patient data. */
  reason: string;
}

/** Valid, but with nothing to import, such as another FHIR resource type. Not an empty row. */
interface SkippedRow extends RowOrigin {
  type: 'skip';
}

export type ImportRow = RecordRow | RejectedRow | SkippedRow;

export interface ImportInput {
  kind: ImportKind;
  bytes: Uint8Array;
  /** Overrides the recognized headers. A column that the file lacks is an error. */
  mapping: ImportMapping;
  /** Keeps each row's `cells` in memory. */
  keepCells?: boolean;
  onProgress?: (progress: ImportProgress) => void;
}

export interface ImportFileOptions extends ImportInput {
  /** Applies where `mapping` is silent. An entry whose column the file lacks is ignored. */
  rememberedMapping?: ImportMapping;
  practice: { country: string; timeZone: string };
  now: Date;
}

export interface FileLayout {
  format: ImportFormat;
  /** Every header, in the file's order. Empty for FHIR. */
  columns: string[];
  /** The mapping in effect. */
  mapping: ImportMapping;
}

export interface ImportFile extends FileLayout {
  /** Lazy, and iterable once. It yields to the event loop, and may throw an InvalidFileError. */
  rows: AsyncIterable<ImportRow>;
}

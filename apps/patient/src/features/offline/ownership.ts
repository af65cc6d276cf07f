import type { QueryKey } from '@tanstack/react-query';
import * as v from 'valibot';

/** The queries whose key is `[root, patientId, ...]`. */
const PatientQueryKeySchema = v.looseTuple([
  v.picklist([
    'alerts',
    'appointments',
    'demographics',
    'discount-card',
    'documents',
    'earlierTimes',
    'grants',
    'home',
    'prefetch',
    'record-views',
    'threads',
  ]),
  v.string(),
]);

const RecordBaseSchema = v.object({
  id: v.optional(v.string()),
  practiceId: v.nullish(v.string()),
});
const PatientRecordSchema = v.union([
  v.object({ ...RecordBaseSchema.entries, patientId: v.string() }),
  v.object({ ...RecordBaseSchema.entries, patientIds: v.array(v.string()) }),
]);
/** Anything that names its patient: an item, a draft or an outbox entry. An alert names several. */
export type PatientRecord = v.InferOutput<typeof PatientRecordSchema>;

/** Without `practiceId`, tests access to any practice of the patient. */
export type AccessCheck = (patientId: string, practiceId?: string | null) => boolean;

export function isRecordAccessible(record: PatientRecord, hasAccess: AccessCheck): boolean {
  const patientIds = 'patientId' in record ? [record.patientId] : record.patientIds;
  return patientIds.some((patientId) => hasAccess(patientId, record.practiceId));
}

function isSearchable(data: unknown): data is object {
  return typeof data === 'object' && data !== null && !ArrayBuffer.isView(data);
}

/** Searches `data` at any depth, so that a new kind of query is covered without registration. */
export function listPatientRecords(data: unknown): PatientRecord[] {
  if (!isSearchable(data)) return [];
  // A failed validation is slow, and a long thread holds thousands of objects that would fail.
  const namesPatient = 'patientId' in data || 'patientIds' in data;
  if (namesPatient && v.is(PatientRecordSchema, data)) return [data];
  return Object.values(data).filter(isSearchable).flatMap(listPatientRecords);
}

export function findKeyPatientId(queryKey: QueryKey): string | undefined {
  const result = v.safeParse(PatientQueryKeySchema, queryKey);
  return result.success ? result.output[1] : undefined;
}

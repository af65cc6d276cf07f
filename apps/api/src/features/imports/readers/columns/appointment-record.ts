import { InvalidRowError } from '../../errors';
import type { AppointmentRecord, PatientReference, ProviderReference } from '../../records';
import type { RowContext } from '../row-reader';
import type { DateReader } from '../values/date-reader';
import {
  readNpi,
  readRecordNumber,
  readSourceId,
  removeNumberFormatting,
} from '../values/identifiers';
import { findPersonName, readProviderName } from '../values/names';
import type { FieldValues } from '../values/text';
import {
  countMinutesBetween,
  findVisitType,
  readVisitStatus,
  toVisitLength,
  truncateReason,
} from '../values/visits';
import { parseDurationMinutes } from '../values/written-time';

function readPatientReference(values: FieldValues, dates: DateReader): PatientReference {
  const patient = {
    recordNumber: readRecordNumber(values.recordNumber),
    sourceId: readSourceId(values.patientSourceId),
    ...findPersonName(values),
    dateOfBirth: values.dateOfBirth?.text ? dates.readBirthDate(values.dateOfBirth) : undefined,
  };
  if (patient.recordNumber || patient.sourceId || (patient.lastName && patient.dateOfBirth)) {
    return patient;
  }
  throw new InvalidRowError('The patient needs a record number, or a full name and date of birth.');
}

function readProviderReference(values: FieldValues, warnings: string[]): ProviderReference {
  const provider = {
    sourceId: readSourceId(values.providerSourceId),
    npi: readNpi(values.npi, warnings),
    name: readProviderName(values.providerName),
  };
  if (Object.values(provider).some(Boolean)) return provider;
  throw new InvalidRowError('The visit has no provider.');
}

function readTiming(
  { startsAt: start, date, time, endsAt: end, durationMinutes: duration }: FieldValues,
  { dates, warnings }: RowContext,
): Pick<AppointmentRecord, 'startsAt' | 'durationMinutes'> {
  const startDate = date ?? start;
  if (!startDate) throw new InvalidRowError('The visit has no date.');
  const startsAt = dates.readInstant(startDate, time ?? start);
  if (duration?.text) {
    const minutes = parseDurationMinutes(removeNumberFormatting(duration.text));
    return { startsAt, durationMinutes: toVisitLength(minutes, warnings) };
  }
  if (!end?.text) return { startsAt };
  const endsAt = dates.readInstant(!date && dates.isDate(end.text) ? end : startDate, end);
  return {
    startsAt,
    durationMinutes: toVisitLength(countMinutesBetween(startsAt, endsAt), warnings),
  };
}

export function readAppointment(
  values: FieldValues,
  context: RowContext,
): AppointmentRecord | undefined {
  const status = readVisitStatus(values.status);
  if (status === 'unbooked') return undefined;
  const sourceId = readSourceId(values.sourceId);
  const isCancellationById =
    status === 'cancelled' && sourceId && !(values.date ?? values.startsAt)?.text;
  return {
    type: 'appointment',
    sourceId,
    patient: readPatientReference(values, context.dates),
    provider: readProviderReference(values, context.warnings),
    ...(!isCancellationById && readTiming(values, context)),
    status,
    visitType: findVisitType(values.visitType?.text),
    reason: truncateReason(values.reason?.text, context.warnings),
  };
}

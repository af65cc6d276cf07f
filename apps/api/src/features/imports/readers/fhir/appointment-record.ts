import type { FhirReasonElement } from '@portal/domain';
import { InvalidRowError } from '../../errors';
import type { AppointmentRecord } from '../../records';
import { readSourceId } from '../values/identifiers';
import {
  countMinutesBetween,
  findVisitType,
  readVisitStatus,
  toVisitLength,
  truncateReason,
} from '../values/visits';
import { getConceptText, hasCode, toValue } from './elements';
import { readPatientReference } from './patient-records';
import { readProviderReference } from './provider-records';
import type { FhirContext, Target } from './references';
import type { ResourceOf } from './schemas';

type Appointment = ResourceOf<'Appointment'>;

/** The primary performer or attender sorts first, and a participant who declined sorts last. */
function rankParticipant({ type, status }: Appointment['participant'][number]): number {
  if (status === 'declined') return 2;
  return type.some((concept) => hasCode(concept, ['PPRF', 'ATND'])) ? 0 : 1;
}

function findPractitioner(actors: Target[], context: FhirContext): Target | undefined {
  const actor = actors.find(({ resourceType }) => resourceType?.startsWith('Practitioner'));
  const role = actor?.resource?.resourceType === 'PractitionerRole' ? actor.resource : undefined;
  return role?.practitioner ? context.resolveReference(role.practitioner) : actor;
}

function readParticipants({ participant }: Appointment, context: FhirContext) {
  const actors = participant
    .toSorted((first, second) => rankParticipant(first) - rankParticipant(second))
    .flatMap(({ actor }) => (actor ? context.resolveReference(actor) : []));
  const [patient, otherPatient] = actors.filter(({ resourceType }) => resourceType === 'Patient');
  if (!patient || otherPatient) {
    throw new InvalidRowError('Appointment.participant must name exactly one patient.');
  }
  const practitioner = findPractitioner(actors, context);
  if (!practitioner) throw new InvalidRowError('Appointment.participant names no practitioner.');
  return {
    patient: readPatientReference(patient, context),
    provider: readProviderReference(practitioner, context),
  };
}

function readTiming(
  { start = '', end, minutesDuration }: Appointment,
  { dates, warnings }: FhirContext,
) {
  const startsAt = dates.readInstant({ label: 'Appointment.start', text: start });
  const endsAt = end && dates.readInstant({ label: 'Appointment.end', text: end });
  const minutes = endsAt ? countMinutesBetween(startsAt, endsAt) : minutesDuration;
  return { startsAt, durationMinutes: toVisitLength(minutes, warnings) };
}

function describeType({ appointmentType, serviceType }: Appointment): string {
  return [appointmentType, ...serviceType]
    .map((concept) => getConceptText(concept) ?? concept?.coding[0]?.code)
    .join(' ');
}

function getReason(appointment: Appointment, element: FhirReasonElement): string {
  if (element === 'description') return appointment.description ?? '';
  return appointment.reasonCode.map(getConceptText).filter(Boolean).join('; ');
}

export function readAppointment(
  appointment: Appointment,
  context: FhirContext,
  reasonElement: FhirReasonElement | undefined,
): AppointmentRecord | undefined {
  const status = readVisitStatus(toValue('Appointment.status', appointment.status));
  // In FHIR, `pending` is a request that its participants have not all accepted.
  if (status === 'unbooked' || appointment.status === 'pending') return undefined;
  const sourceId = readSourceId(
    toValue('Appointment.id', appointment.id ?? appointment.identifier[0]?.value),
  );
  const isCancellationById = status === 'cancelled' && sourceId && !appointment.start;
  return {
    type: 'appointment',
    sourceId,
    ...readParticipants(appointment, context),
    ...(!isCancellationById && readTiming(appointment, context)),
    status,
    visitType: findVisitType(describeType(appointment)),
    reason:
      reasonElement && truncateReason(getReason(appointment, reasonElement), context.warnings),
  };
}

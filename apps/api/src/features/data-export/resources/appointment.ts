import type { Appointment as FhirAppointment } from '@medplum/fhirtypes';
import {
  addMilliseconds,
  type Appointment,
  type AppointmentStatus,
  MINUTE_MS,
} from '@portal/domain';
import { buildIdentity, buildReference } from '../references';
import type { Identified } from '../serialize-bundle';

/** While a change is pending, the original time stands, so the visit is still booked. */
const FHIR_STATUSES: Record<AppointmentStatus, FhirAppointment['status']> = {
  requested: 'proposed',
  confirmed: 'booked',
  reschedule_requested: 'booked',
  cancel_requested: 'booked',
  checked_in: 'checked-in',
  completed: 'fulfilled',
  cancelled: 'cancelled',
  declined: 'cancelled',
};

const VISIT_TYPE_NAMES = { in_person: 'In person', phone: 'Phone' };

export function buildAppointment(chartId: string, visit: Appointment): Identified<FhirAppointment> {
  const { startsAt, durationMinutes, provider } = visit;
  const status = visit.cancelCause === 'no_show' ? 'noshow' : FHIR_STATUSES[visit.status];
  return {
    ...buildIdentity('Appointment', visit.id),
    status,
    ...(status === 'cancelled' && { cancelationReason: { text: visit.cancelReason ?? undefined } }),
    ...(startsAt !== null && {
      start: startsAt,
      end: addMilliseconds(new Date(startsAt), durationMinutes * MINUTE_MS),
      minutesDuration: durationMinutes,
    }),
    specialty: [{ text: provider.specialty }],
    appointmentType: { text: VISIT_TYPE_NAMES[visit.visitType] },
    reasonCode: [{ text: visit.reason }],
    comment: visit.staffNote ?? undefined,
    requestedPeriod: visit.preferredWindows.map(({ from, to }) => ({ start: from, end: to })),
    // R4 does not allow an Organization as a participant.
    supportingInformation: [buildReference('Organization', visit.practiceId, visit.practice.name)],
    participant: [
      { actor: buildReference('Patient', chartId), status: 'accepted' },
      {
        actor: buildReference('Practitioner', visit.providerId, provider.name),
        status: startsAt === null ? 'needs-action' : 'accepted',
      },
    ],
  };
}

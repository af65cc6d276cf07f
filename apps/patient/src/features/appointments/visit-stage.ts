import { type Appointment, HOUR_MS, isRequestOverdue, LATE_ARRIVAL_LIMIT_MS } from '@portal/domain';

/** Staff may never close a visit. This long after its start, advice for the day no longer applies. */
const ELAPSED_AFTER_MS = 8 * HOUR_MS;

const STAGES_BY_CANCEL_CAUSE = {
  patient: 'cancelledByPatient',
  practice: 'cancelledByPractice',
  no_show: 'noShow',
} as const;

const STAGES_BY_REFUSED_CHANGE = {
  reschedule: 'rescheduleRefused',
  cancel: 'cancelRefused',
} as const;

export type VisitStage = ReturnType<typeof getVisitStage>;

/** Refines the status into the cases that need different wording. */
export function getVisitStage(appointment: Appointment, now: Date) {
  const { status, startsAt, visitType, calledAt, cancelCause, refusedChange } = appointment;
  const sinceStartMs = startsAt === null ? 0 : now.getTime() - Date.parse(startsAt);
  const isLate = sinceStartMs > LATE_ARRIVAL_LIMIT_MS;
  const hasElapsed = sinceStartMs > ELAPSED_AFTER_MS;

  switch (status) {
    case 'requested':
      return isRequestOverdue(appointment, now) ? 'overdue' : status;
    case 'reschedule_requested':
    case 'cancel_requested':
      if (!isLate) return status;
      return visitType === 'in_person' && !hasElapsed ? 'late' : 'overdue';
    case 'confirmed':
      if (hasElapsed) return 'elapsed';
      if (refusedChange && !isLate) return STAGES_BY_REFUSED_CHANGE[refusedChange];
      if (visitType === 'phone') return isLate ? 'elapsed' : 'confirmedByPhone';
      return isLate ? 'late' : status;
    case 'checked_in':
      if (hasElapsed) return 'elapsed';
      return calledAt === null ? 'waiting' : 'called';
    case 'cancelled':
      return STAGES_BY_CANCEL_CAUSE[cancelCause ?? 'practice'];
    case 'completed':
    case 'declined':
      return status;
  }
}

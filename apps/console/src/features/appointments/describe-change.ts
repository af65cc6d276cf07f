import type { StaffAppointment } from '@portal/domain';
import type { DateFormatter } from '../../wording/use-date-formatter';
import { describeStart } from './wording';

function describeCancellation({ cancelCause, startsAt }: StaffAppointment): string {
  if (cancelCause === 'no_show') return 'Already marked as a no-show.';
  if (cancelCause === 'practice') return 'A colleague already canceled this visit.';
  return startsAt
    ? 'Already canceled at the patient’s request.'
    : 'The patient canceled this request.';
}

function describeConfirmedVisit(
  before: StaffAppointment,
  after: StaffAppointment,
  formatter: DateFormatter,
): string {
  const hasMoved = after.startsAt !== before.startsAt || after.providerId !== before.providerId;
  if (hasMoved && after.startsAt) {
    const outcome = before.status === 'confirmed' ? 'Already moved to' : 'Already confirmed for';
    return `${outcome} ${describeStart(after.startsAt, formatter)} with ${after.provider.name}.`;
  }
  if (before.status === 'checked_in') return 'A colleague undid the check-in.';
  if (before.status === 'confirmed') return 'This visit was just updated.';
  return after.refusedChange
    ? 'A colleague already declined this request.'
    : 'The patient withdrew this request.';
}

/** Says what the patient or a colleague did between two versions of an appointment. */
export function describeChange(
  before: StaffAppointment,
  after: StaffAppointment,
  formatter: DateFormatter,
): string {
  const isVisitUnchanged =
    after.status === before.status &&
    after.startsAt === before.startsAt &&
    after.calledAt === before.calledAt;
  if (isVisitUnchanged && after.preregStatus !== before.preregStatus) {
    return after.preregStatus === 'reviewed'
      ? 'A colleague just reviewed the preregistration.'
      : 'The patient just preregistered.';
  }
  const wasClosed = before.status === 'completed' || before.status === 'cancelled';
  if (wasClosed && after.status !== before.status)
    return 'A colleague already reopened this visit.';
  switch (after.status) {
    case 'confirmed':
      return describeConfirmedVisit(before, after, formatter);
    case 'cancelled':
      return describeCancellation(after);
    case 'requested':
      return 'This request was just updated.';
    case 'reschedule_requested':
      return 'The patient just asked to move this visit.';
    case 'cancel_requested':
      return 'The patient just asked to cancel this visit.';
    case 'checked_in':
      return after.calledAt
        ? `Already called in at ${formatter.formatTime(after.calledAt)}.`
        : 'Already checked in.';
    case 'completed':
      return 'This visit is already completed.';
    case 'declined':
      return 'A colleague already declined this request.';
  }
}

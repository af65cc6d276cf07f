import { hasWindowPassed } from './preferred-windows';
import type { Appointment } from './schemas';
import { PENDING_CHANGE_STATUSES } from './transitions';

/** An unanswered request is overdue once all of its windows, or the visit itself, have passed. */
export function isRequestOverdue(
  appointment: Pick<Appointment, 'status' | 'startsAt' | 'preferredWindows'>,
  now: Date,
): boolean {
  const { status, startsAt, preferredWindows } = appointment;
  const hasVisitStarted = startsAt !== null && new Date(startsAt) <= now;
  if (PENDING_CHANGE_STATUSES.includes(status) && hasVisitStarted) return true;

  const isAwaitingTime = status === 'requested' || status === 'reschedule_requested';
  return (
    isAwaitingTime &&
    preferredWindows.length > 0 &&
    preferredWindows.every((window) => hasWindowPassed(window, now))
  );
}

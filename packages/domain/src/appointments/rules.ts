import type { Practice } from '../practices/schemas';
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from '../time/duration';
import { ALLOWED, type Refusal, type Verdict } from '../verdict';
import type { Appointment, AppointmentStatus } from './schemas';
import { type AppointmentAction, findNextStatus } from './transitions';

const CANCEL_CUTOFF_MS = 2 * HOUR_MS;
export const LATE_ARRIVAL_LIMIT_MS = 15 * MINUTE_MS;
const PREREGISTRATION_LEAD_MS = 7 * DAY_MS;
/** Wide enough for any early arrival, and narrow enough to catch a click on the wrong day. */
const STAFF_ACTION_LEAD_MS = 12 * HOUR_MS;
/** One shift, measured from `updatedAt`. */
const UNDO_WINDOW_MS = 12 * HOUR_MS;

/** A practice whose license lapsed can still close the visits that it has. */
const ACTIONS_WITHOUT_LICENSE: readonly AppointmentAction[] = [
  'decline',
  'cancelByStaff',
  'complete',
  'markNoShow',
];

/** The fields of an appointment that its rules depend on. */
export interface AppointmentState extends Pick<
  Appointment,
  'status' | 'startsAt' | 'visitType' | 'checkedInAt' | 'calledAt' | 'cancelCause' | 'updatedAt'
> {
  practice: Pick<Practice, 'subscribed' | 'checkinWindowMinutes'>;
}

type RefusalReason =
  | 'already_called'
  | 'already_checked_in'
  | 'cancel_too_late'
  | 'not_in_person'
  | 'not_subscribed'
  | 'too_early'
  | 'too_late'
  | 'wrong_status';
export type AppointmentRefusal = Refusal<RefusalReason>;
export type AppointmentVerdict =
  { allowed: true; nextStatus: AppointmentStatus } | AppointmentRefusal;

/** Both bounds are inclusive. */
interface TimeWindow {
  opensAt?: string;
  closesAt?: string;
}

export function getCheckInWindow(startsAt: string, windowMinutes: number): Required<TimeWindow> {
  return {
    opensAt: addMilliseconds(startsAt, -windowMinutes * MINUTE_MS),
    closesAt: addMilliseconds(startsAt, LATE_ARRIVAL_LIMIT_MS),
  };
}

function getPreregistrationWindow(startsAt: string): TimeWindow {
  return {
    opensAt: addMilliseconds(startsAt, -PREREGISTRATION_LEAD_MS),
    closesAt: addMilliseconds(startsAt, LATE_ARRIVAL_LIMIT_MS),
  };
}

function evaluateWindow({ opensAt, closesAt }: TimeWindow, now: Date): Verdict<RefusalReason> {
  if (opensAt && now < new Date(opensAt)) return { allowed: false, reason: 'too_early', opensAt };
  if (closesAt && now > new Date(closesAt)) return { allowed: false, reason: 'too_late' };
  return ALLOWED;
}

/** The conditions that an action has beyond the transition table. */
function evaluateGuard(
  action: AppointmentAction,
  { startsAt, visitType, calledAt, updatedAt, practice }: AppointmentState,
  now: Date,
): Verdict<RefusalReason> {
  if (startsAt === null) return ALLOWED;
  switch (action) {
    case 'checkIn':
      return visitType === 'in_person'
        ? evaluateWindow(getCheckInWindow(startsAt, practice.checkinWindowMinutes), now)
        : { allowed: false, reason: 'not_in_person' };
    case 'preregister':
      return evaluateWindow(getPreregistrationWindow(startsAt), now);
    case 'cancel':
      return Date.parse(startsAt) - now.getTime() > CANCEL_CUTOFF_MS
        ? ALLOWED
        : { allowed: false, reason: 'cancel_too_late' };
    case 'reschedule':
    case 'acceptOffer':
      return evaluateWindow({ closesAt: startsAt }, now);
    case 'checkInByStaff':
    case 'complete':
      return evaluateWindow({ opensAt: addMilliseconds(startsAt, -STAFF_ACTION_LEAD_MS) }, now);
    case 'markNoShow':
      return evaluateWindow({ opensAt: startsAt }, now);
    case 'undoComplete':
    case 'undoNoShow':
      return evaluateWindow({ closesAt: addMilliseconds(updatedAt, UNDO_WINDOW_MS) }, now);
    case 'callIn':
      return calledAt === null ? ALLOWED : { allowed: false, reason: 'already_called' };
    case 'withdraw':
    case 'confirm':
    case 'decline':
    case 'move':
    case 'cancelByStaff':
    case 'undoCheckIn':
      return ALLOWED;
  }
}

/** Applies the transition table. An undo also depends on how the visit was closed. */
function resolveNextStatus(
  action: AppointmentAction,
  { status, checkedInAt, cancelCause }: AppointmentState,
): AppointmentStatus | undefined {
  const nextStatus = findNextStatus(action, status);
  if (!nextStatus || (action === 'undoNoShow' && cancelCause !== 'no_show')) return undefined;
  return action === 'undoComplete' && checkedInAt ? 'checked_in' : nextStatus;
}

/** Decides whether `action` is allowed at `now`. Every button and every route asks this. */
export function evaluateAction(
  action: AppointmentAction,
  appointment: AppointmentState,
  now: Date,
): AppointmentVerdict {
  const isCheckIn = action === 'checkIn' || action === 'checkInByStaff';
  if (isCheckIn && appointment.status === 'checked_in') {
    return { allowed: false, reason: 'already_checked_in' };
  }
  const nextStatus = resolveNextStatus(action, appointment);
  if (!nextStatus) return { allowed: false, reason: 'wrong_status' };
  if (!appointment.practice.subscribed && !ACTIONS_WITHOUT_LICENSE.includes(action)) {
    return { allowed: false, reason: 'not_subscribed' };
  }
  const guard = evaluateGuard(action, appointment, now);
  return guard.allowed ? { allowed: true, nextStatus } : guard;
}

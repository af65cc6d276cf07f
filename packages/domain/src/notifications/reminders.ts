import { getCheckInWindow } from '../appointments/rules';
import type { Appointment } from '../appointments/schemas';
import { PENDING_CHANGE_STATUSES } from '../appointments/transitions';
import type { Practice } from '../practices/schemas';
import { addMilliseconds, HOUR_MS } from '../time/duration';

export const REMINDER_KINDS = ['appointment', 'preregistration', 'checkin'] as const;

export interface Reminder {
  kind: (typeof REMINDER_KINDS)[number];
  sendAt: string;
  /** A delayed reminder is of no use from this instant on. */
  expiresAt: string;
}

export interface RemindedAppointment extends Pick<
  Appointment,
  'status' | 'startsAt' | 'visitType' | 'preregStatus'
> {
  practice: Pick<Practice, 'checkinWindowMinutes'>;
}

/**
 * Lists the reminders that apply to an appointment in its current state, past ones included.
 * A pending change keeps only the appointment reminders: it blocks preregistration and check-in.
 */
export function listReminders(appointment: RemindedAppointment): Reminder[] {
  const { status, startsAt, visitType, preregStatus, practice } = appointment;
  const isConfirmed = status === 'confirmed';
  if (startsAt === null || !(isConfirmed || PENDING_CHANGE_STATUSES.includes(status))) return [];

  const subtractHours = (hours: number) => addMilliseconds(startsAt, -hours * HOUR_MS);
  const reminders: Reminder[] = [];
  if (isConfirmed && preregStatus === 'not_started') {
    reminders.push({ kind: 'preregistration', sendAt: subtractHours(72), expiresAt: startsAt });
  }
  reminders.push(
    { kind: 'appointment', sendAt: subtractHours(24), expiresAt: subtractHours(2) },
    { kind: 'appointment', sendAt: subtractHours(2), expiresAt: startsAt },
  );
  if (isConfirmed && visitType === 'in_person') {
    const { opensAt, closesAt } = getCheckInWindow(startsAt, practice.checkinWindowMinutes);
    reminders.push({ kind: 'checkin', sendAt: opensAt, expiresAt: closesAt });
  }
  return reminders;
}

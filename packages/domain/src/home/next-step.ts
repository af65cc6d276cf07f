import { type AppointmentState, evaluateAction } from '../appointments/rules';
import type { Appointment } from '../appointments/schemas';

export type NextStep = 'checkIn' | 'preregister' | 'view';

/** Selects the button of Home's appointment card. */
export function getNextStep(
  appointment: AppointmentState & Pick<Appointment, 'preregStatus'>,
  now: Date,
): NextStep {
  if (evaluateAction('checkIn', appointment, now).allowed) return 'checkIn';
  const canPreregister = evaluateAction('preregister', appointment, now).allowed;
  return canPreregister && appointment.preregStatus === 'not_started' ? 'preregister' : 'view';
}

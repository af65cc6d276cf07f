import { type AppointmentState, type AppointmentVerdict, evaluateAction } from './rules';
import { findNextStatus } from './transitions';

/** Decides whether the patient can check in, after withdrawing a pending change if there is one. */
export function evaluateArrival(appointment: AppointmentState, now: Date): AppointmentVerdict {
  const status = findNextStatus('withdraw', appointment.status) ?? appointment.status;
  return evaluateAction('checkIn', { ...appointment, status }, now);
}

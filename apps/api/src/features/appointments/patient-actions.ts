import type { Appointment, RescheduleRequest } from '@portal/domain';
import type { ChartScope } from '../../access/scopes';
import type { Services } from '../../services';
import { assertWindowsNotPast, getRequestableProvider } from './request-form';
import { applyTransition, publishAppointmentChange, type Transition } from './transition';

type ActionServices = Pick<Services, 'db' | 'live'>;

async function applyPatientAction(
  { db, live }: ActionServices,
  scope: ChartScope,
  id: string,
  transition: Transition,
): Promise<Appointment> {
  const appointment = await applyTransition(db, scope, id, transition);
  publishAppointmentChange(live, appointment);
  return appointment;
}

export function checkInPatient(services: ActionServices, scope: ChartScope, id: string) {
  return applyPatientAction(services, scope, id, {
    action: 'checkIn',
    getChanges: () => ({ checkedInAt: scope.now.toISOString() }),
  });
}

export function requestCancellation(
  services: ActionServices,
  scope: ChartScope,
  id: string,
  reason: string,
) {
  return applyPatientAction(services, scope, id, {
    action: 'cancel',
    getChanges: () => ({ cancelCause: 'patient', cancelReason: reason || null, staffNote: null }),
  });
}

export function requestReschedule(
  services: ActionServices,
  scope: ChartScope,
  id: string,
  form: RescheduleRequest,
) {
  assertWindowsNotPast(form.preferredWindows, scope.now);
  return applyPatientAction(services, scope, id, {
    action: 'reschedule',
    async getChanges(current) {
      const requestedChange = {
        providerId: form.providerId ?? current.providerId,
        visitType: form.visitType ?? current.visitType,
        reason: form.reason ?? current.reason,
      };
      await getRequestableProvider(services.db, requestedChange.providerId, [scope.practiceId]);
      return { requestedChange, preferredWindows: form.preferredWindows, staffNote: null };
    },
  });
}

export function withdrawChangeRequest(services: ActionServices, scope: ChartScope, id: string) {
  return applyPatientAction(services, scope, id, { action: 'withdraw', getChanges: () => ({}) });
}

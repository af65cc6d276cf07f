import {
  type Appointment,
  exceedsBackdatingLimit,
  MAX_BACKDATING_HOURS,
  type Reopening,
  type Scheduling,
  type StaffAction,
  type StaffActionInput,
  type StaffAppointment,
} from '@portal/domain';
import type { ChartScope } from '../../access/scopes';
import type { Database } from '../../db/database';
import { ApiError } from '../../http/api-error';
import type { Services } from '../../services';
import { appendYourTurnMessage, publishMessage } from '../messages/send-message';
import { notifyStaffAction } from '../notifications/appointment-notices';
import { reserveSlot } from './provider-slots';
import { toStaffAppointment } from './staff-queries';
import { applyTransition, type AppointmentChanges, publishAppointmentChange } from './transition';

type ActionServices = Pick<Services, 'db' | 'live'>;
export type SchedulingAction = Extract<StaffAction, 'confirm' | 'move'>;
export type ReopeningAction = Extract<StaffAction, 'undoComplete' | 'undoNoShow'>;
export type StatusAction = Exclude<StaffAction, SchedulingAction | ReopeningAction>;

interface StaffTransition {
  action: StaffAction;
  expectedVersion: number | undefined;
  getChanges: (
    current: Appointment,
    transaction: Database,
  ) => AppointmentChanges | Promise<AppointmentChanges>;
}

/** Commits the transition together with its notifications. A call also posts its message. */
async function applyStaffAction(
  { db, live }: ActionServices,
  scope: ChartScope,
  id: string,
  { action, expectedVersion, getChanges }: StaffTransition,
): Promise<StaffAppointment> {
  const { appointment, message } = await db.transaction(async (transaction) => {
    const changed = await applyTransition(transaction, scope, id, {
      action,
      expectedVersion,
      getChanges: (current) => getChanges(current, transaction),
    });
    await notifyStaffAction(transaction, scope, action, changed);
    const appended =
      action === 'callIn'
        ? await appendYourTurnMessage(transaction, scope, changed.staffNote ?? '')
        : undefined;
    return { appointment: changed, message: appended };
  });
  publishAppointmentChange(live, appointment);
  if (message) publishMessage(live, scope, message);
  return toStaffAppointment(db, scope, appointment);
}

/** Gives an appointment its time. Confirming also applies what a reschedule request asked for. */
export function scheduleAppointment(
  services: ActionServices,
  scope: ChartScope,
  id: string,
  action: SchedulingAction,
  input: Scheduling,
): Promise<StaffAppointment> {
  if (exceedsBackdatingLimit(input.startsAt, scope.now)) {
    throw new ApiError('too_late', `startsAt is more than ${MAX_BACKDATING_HOURS} hours ago.`);
  }
  return applyStaffAction(services, scope, id, {
    action,
    expectedVersion: input.expectedVersion,
    async getChanges(current, transaction) {
      const requested = { ...current, ...current.requestedChange };
      const slot = {
        providerId: input.providerId ?? requested.providerId,
        startsAt: input.startsAt,
        durationMinutes: input.durationMinutes ?? current.durationMinutes,
      };
      await reserveSlot(transaction, scope, id, { ...slot, allowOverlap: input.allowOverlap });
      return { ...current.requestedChange, ...slot, staffNote: input.note || null };
    },
  });
}

/** Closing a visit released its slot, so reopening it must reserve the slot again. */
export function reopenAppointment(
  services: ActionServices,
  scope: ChartScope,
  id: string,
  action: ReopeningAction,
  { note, allowOverlap, expectedVersion }: Reopening,
): Promise<StaffAppointment> {
  return applyStaffAction(services, scope, id, {
    action,
    expectedVersion,
    async getChanges({ providerId, startsAt, durationMinutes }, transaction) {
      if (startsAt === null) throw new Error(`${action} requires an appointment with startsAt`);
      const slot = { providerId, startsAt, durationMinutes, allowOverlap };
      await reserveSlot(transaction, scope, id, slot);
      return { staffNote: note || null };
    },
  });
}

function getPendingChange({ status }: Pick<Appointment, 'status'>): Appointment['refusedChange'] {
  if (status === 'reschedule_requested') return 'reschedule';
  return status === 'cancel_requested' ? 'cancel' : null;
}

export function getStatusChanges(
  action: StatusAction,
  current: Pick<Appointment, 'status' | 'cancelCause' | 'cancelReason'>,
  staffNote: string | null,
  now: string,
): AppointmentChanges {
  switch (action) {
    case 'cancelByStaff':
      return {
        cancelCause: current.cancelCause ?? 'practice',
        cancelReason: current.cancelReason,
        staffNote,
      };
    case 'markNoShow':
      return { cancelCause: 'no_show', staffNote };
    case 'checkInByStaff':
      return { checkedInAt: now };
    case 'undoCheckIn':
      return { checkedInAt: null, calledAt: null };
    case 'callIn':
      return { calledAt: now, staffNote };
    case 'decline':
      return { refusedChange: getPendingChange(current), staffNote };
    case 'complete':
      return { staffNote };
  }
}

export function changeAppointmentStatus(
  services: ActionServices,
  scope: ChartScope,
  id: string,
  action: StatusAction,
  { note, expectedVersion }: StaffActionInput,
): Promise<StaffAppointment> {
  return applyStaffAction(services, scope, id, {
    action,
    expectedVersion,
    getChanges: (current) =>
      getStatusChanges(action, current, note || null, scope.now.toISOString()),
  });
}

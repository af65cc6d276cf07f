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

/** Gives an appointment its time. Confirming also applies what a reschedule request asked for. */
export async function scheduleAppointment(
  { db, live }: ActionServices,
  scope: ChartScope,
  id: string,
  action: SchedulingAction,
  input: Scheduling,
): Promise<StaffAppointment> {
  if (exceedsBackdatingLimit(input.startsAt, scope.now)) {
    throw new ApiError('too_late', `startsAt is more than ${MAX_BACKDATING_HOURS} hours ago.`);
  }
  const appointment = await db.transaction(async (transaction) => {
    const scheduled = await applyTransition(transaction, scope, id, {
      action,
      expectedVersion: input.expectedVersion,
      async getChanges(current) {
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
    await notifyStaffAction(transaction, scope, action, scheduled);
    return scheduled;
  });
  publishAppointmentChange(live, appointment);
  return toStaffAppointment(db, scope, appointment);
}

/** Closing a visit released its slot, so reopening it must reserve the slot again. */
export async function reopenAppointment(
  { db, live }: ActionServices,
  scope: ChartScope,
  id: string,
  action: ReopeningAction,
  { note, allowOverlap, expectedVersion }: Reopening,
): Promise<StaffAppointment> {
  const appointment = await db.transaction(async (transaction) => {
    const reopened = await applyTransition(transaction, scope, id, {
      action,
      expectedVersion,
      async getChanges({ providerId, startsAt, durationMinutes }) {
        if (startsAt === null) throw new Error(`${action} requires an appointment with startsAt`);
        const slot = { providerId, startsAt, durationMinutes, allowOverlap };
        await reserveSlot(transaction, scope, id, slot);
        return { staffNote: note || null };
      },
    });
    await notifyStaffAction(transaction, scope, action, reopened);
    return reopened;
  });
  publishAppointmentChange(live, appointment);
  return toStaffAppointment(db, scope, appointment);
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

/** Applies the transition and enqueues its notifications. The caller publishes the hint. */
export async function applyStatusAction(
  transaction: Database,
  scope: ChartScope,
  id: string,
  action: StatusAction,
  { note, expectedVersion }: StaffActionInput,
): Promise<Appointment> {
  const changed = await applyTransition(transaction, scope, id, {
    action,
    expectedVersion,
    getChanges: (current) =>
      getStatusChanges(action, current, note || null, scope.now.toISOString()),
  });
  await notifyStaffAction(transaction, scope, action, changed);
  return changed;
}

export async function changeAppointmentStatus(
  { db, live }: ActionServices,
  scope: ChartScope,
  id: string,
  action: StatusAction,
  input: StaffActionInput,
): Promise<StaffAppointment> {
  const { appointment, message } = await db.transaction(async (transaction) => {
    const changed = await applyStatusAction(transaction, scope, id, action, input);
    const appended =
      action === 'callIn' ? await appendYourTurnMessage(transaction, scope, input.note) : null;
    return { appointment: changed, message: appended };
  });
  publishAppointmentChange(live, appointment);
  if (message) publishMessage(live, scope, message);
  return toStaffAppointment(db, scope, appointment);
}

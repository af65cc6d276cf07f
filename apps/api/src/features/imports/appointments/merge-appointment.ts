import {
  type AppointmentStatus,
  DEFAULT_VISIT_MINUTES,
  evaluateAction,
  exceedsBackdatingLimit,
  type StaffAction,
} from '@portal/domain';
import { createId } from '../../../db/ids';
import { getStatusChanges, type StatusAction } from '../../appointments/staff-actions';
import { type AppointmentChanges, NO_PENDING_CHANGE } from '../../appointments/transition';
import { InvalidRowError } from '../errors';
import type { ImportContext } from '../planner';
import type { SourceStatus } from '../records';
import type { Outcome } from '../report';
import { hasValues, pickChanges } from '../source-values';
import type { AppointmentValues, TrackedAppointment } from './load-appointments';

type Draft = Pick<TrackedAppointment, 'current' | 'actions'>;

/** The action that a source's status asks for, and the statuses that already satisfy it. */
const STATUS_ACTIONS: Partial<
  Record<SourceStatus, { action: StatusAction; satisfiedBy: AppointmentStatus[] }>
> = {
  arrived: { action: 'checkInByStaff', satisfiedBy: ['checked_in', 'completed'] },
  completed: { action: 'complete', satisfiedBy: ['completed'] },
  cancelled: { action: 'cancelByStaff', satisfiedBy: ['cancelled'] },
  no_show: { action: 'markNoShow', satisfiedBy: ['cancelled'] },
};

const CONFLICT_REASONS: Partial<Record<AppointmentStatus, string>> = {
  reschedule_requested: 'The patient has asked to move this visit. Answer the request first.',
  cancel_requested: 'The patient has asked to cancel this visit. Answer the request first.',
  checked_in: 'The patient has checked in, so the visit was not changed.',
  completed: 'The visit is completed, so it was not changed.',
  cancelled: 'The visit is canceled here. If it will take place, book it again.',
};
const PREMATURE_STATUS = 'The status does not fit a visit that is still to come.';

export function isCancellation({ status }: Pick<AppointmentValues, 'status'>): boolean {
  return status === 'cancelled' || status === 'no_show';
}

function applyAction(
  { scope, practice }: ImportContext,
  { current, actions }: Draft,
  action: StaffAction,
  changes: AppointmentChanges,
): Draft {
  const verdict = evaluateAction(action, { practice, ...current }, scope.now);
  if (!verdict.allowed)
    throw new InvalidRowError(CONFLICT_REASONS[current.status] ?? PREMATURE_STATUS);
  const startsAt = changes.startsAt ?? current.startsAt;
  return {
    current: { ...current, ...NO_PENDING_CHANGE, ...changes, startsAt, status: verdict.nextStatus },
    actions: [...actions, action],
  };
}

function applyDetails(
  context: ImportContext,
  draft: Draft,
  values: Partial<AppointmentValues>,
): Draft {
  const { current, actions } = draft;
  const { providerId, startsAt, visitType, durationMinutes, reason } = values;
  const move = pickChanges({ providerId, startsAt, visitType }, current);
  const details = pickChanges({ durationMinutes, reason }, current);
  if (hasValues(move)) {
    // A new time in the source is the practice's answer to a request for one.
    const action = move.startsAt && current.status === 'reschedule_requested' ? 'confirm' : 'move';
    return applyAction(context, draft, action, { ...move, ...details, staffNote: null });
  }
  if (!hasValues(details)) return draft;
  return { current: { ...current, ...details }, actions: [...actions, 'update'] };
}

function applyStatus(context: ImportContext, draft: Draft, status: SourceStatus): Draft {
  const { now } = context.scope;
  const { current } = draft;
  if (status === 'booked' && current.status === 'cancelled') {
    throw new InvalidRowError(CONFLICT_REASONS.cancelled);
  }
  const hasLeft = status === 'arrived' && exceedsBackdatingLimit(current.startsAt, now);
  const target = STATUS_ACTIONS[hasLeft ? 'completed' : status];
  if (!target || target.satisfiedBy.includes(current.status)) return draft;
  const changes = getStatusChanges(target.action, current, null, now.toISOString());
  return applyAction(context, draft, target.action, changes);
}

/** Applies `changes` through the transition rules. A refusal rejects the row and changes nothing. */
export function changeAppointment(
  context: ImportContext,
  appointment: TrackedAppointment,
  changes: Partial<AppointmentValues>,
): Outcome {
  // The console may cancel after a check-in, but the file may have been exported before it.
  const isCheckedInHere =
    appointment.current.status === 'checked_in' && appointment.imported?.status !== 'arrived';
  if (isCheckedInHere && isCancellation(changes))
    throw new InvalidRowError(CONFLICT_REASONS.checked_in);
  const moved = isCancellation(changes) ? appointment : applyDetails(context, appointment, changes);
  const result = changes.status ? applyStatus(context, moved, changes.status) : moved;
  if (result === appointment) return 'unchanged';
  appointment.current = result.current;
  appointment.actions = result.actions;
  return 'updated';
}

/** Returns the values that have changed in the source since the last import of the appointment. */
export function pickSourceChanges(
  { imported, current }: TrackedAppointment,
  values: Partial<AppointmentValues>,
): Partial<AppointmentValues> {
  // A visit booked here keeps its details when it is linked, and a first reason replaces none.
  const reason = current.reason && values.reason;
  return pickChanges(values, {
    reason,
    ...(imported ?? values),
    status: imported?.status ?? 'booked',
  });
}

export function createAppointment(
  context: ImportContext,
  chartId: string,
  values: AppointmentValues,
): TrackedAppointment {
  const { now } = context.scope;
  const booked: Draft['current'] = {
    status: 'confirmed',
    providerId: values.providerId,
    startsAt: values.startsAt,
    durationMinutes: values.durationMinutes ?? DEFAULT_VISIT_MINUTES,
    visitType: values.visitType ?? 'in_person',
    reason: values.reason ?? '',
    preregStatus: 'not_started',
    checkedInAt: null,
    calledAt: null,
    staffNote: null,
    updatedAt: now.toISOString(),
    ...NO_PENDING_CHANGE,
  };
  const defaultStatus = exceedsBackdatingLimit(values.startsAt, now) ? 'completed' : 'booked';
  return {
    id: createId('appointment'),
    isNew: true,
    chartId,
    version: 1,
    sourceId: null,
    imported: null,
    ...applyStatus(context, { current: booked, actions: ['book'] }, values.status ?? defaultStatus),
  };
}

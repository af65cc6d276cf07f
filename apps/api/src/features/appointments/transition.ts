import {
  type Appointment,
  type AppointmentAction,
  type AppointmentRefusal,
  evaluateAction,
} from '@portal/domain';
import { eq, sql } from 'drizzle-orm';
import {
  CHANGE_AUDIT_PARAMETER_TYPES,
  changeAuditInsert,
  getChangeAuditValues,
} from '../../access/audit';
import type { ChartScope } from '../../access/scopes';
import { defineBatchedUpdate } from '../../db/batch/update';
import type { Database } from '../../db/database';
import { selectJson, toObject } from '../../db/json';
import { appointments } from '../../db/schema/appointments';
import { practices } from '../../db/schema/practices';
import { providers } from '../../db/schema/providers';
import { bind } from '../../db/statements';
import { ApiError } from '../../http/api-error';
import { assertVersion } from '../../http/version-check';
import type { LiveHub } from '../../live/live-hub';
import { getPracticeTopic } from '../../live/topics';
import { decodeQueueFields, queueColumns } from '../queue/columns';
import { getAppointment } from './queries';

const MUTABLE_FIELDS = [
  'providerId',
  'startsAt',
  'durationMinutes',
  'visitType',
  'reason',
  'preferredWindows',
  'requestedChange',
  'refusedChange',
  'preregStatus',
  'checkedInAt',
  'calledAt',
  'cancelCause',
  'cancelReason',
  'staffNote',
] as const;
export type AppointmentChanges = Partial<Pick<Appointment, (typeof MUTABLE_FIELDS)[number]>>;

/** Any action answers or replaces a pending request to move or cancel, and outdates a refusal. */
export const NO_PENDING_CHANGE = {
  requestedChange: null,
  refusedChange: null,
  cancelCause: null,
  cancelReason: null,
};

export interface Transition {
  action: AppointmentAction;
  /** Runs once the rules allow the action. It may run again after a concurrent change. */
  getChanges: (current: Appointment) => AppointmentChanges | Promise<AppointmentChanges>;
  expectedVersion?: number;
}

const WRITTEN_FIELDS = [...MUTABLE_FIELDS, 'status', 'version', 'updatedAt'] as const;

const queueFieldsJson = selectJson(
  queueColumns,
  sql`from ${providers} join ${practices} on ${practices.id} = ${providers.practiceId}
    where ${providers.id} = ${appointments.providerId}`,
);

const updateIfUnchanged = defineBatchedUpdate({
  name: 'update_appointment',
  parameterTypes: {
    ...CHANGE_AUDIT_PARAMETER_TYPES,
    ...Object.fromEntries(WRITTEN_FIELDS.map((field) => [field, appointments[field].getSQLType()])),
    id: 'text',
    readVersion: 'integer',
  },
  table: appointments,
  rowId: bind('id'),
  condition: eq(appointments.version, bind('readVersion')),
  changes: Object.fromEntries(WRITTEN_FIELDS.map((field) => [field, bind(field)])),
  returning: { queueFields: toObject(queueFieldsJson) },
  inserts: { changeAuditInsert },
});

function describeRefusal(refusal: AppointmentRefusal, { status }: Appointment): string {
  switch (refusal.reason) {
    case 'wrong_status':
      return `The action does not apply to an appointment whose status is ${status}.`;
    case 'too_early':
      return `The action is not allowed before ${refusal.opensAt}.`;
    case 'too_late':
      return 'The time window for this action has closed.';
    case 'cancel_too_late':
      return 'Cancellation is blocked within 2 hours of startsAt. Please call the office.';
    case 'not_in_person':
      return 'Check-in requires visitType in_person.';
    case 'not_subscribed':
      return 'The practice has no active license.';
    case 'already_checked_in':
      return 'The patient is already checked in.';
    case 'already_called':
      return 'The patient has already been called in.';
  }
}

/**
 * Changes one appointment's status; imports apply the same rules in bulk. The update and its audit
 * row are one statement, conditional on the version that was read. A lost race is evaluated again.
 */
export async function applyTransition(
  db: Database,
  scope: ChartScope,
  id: string,
  transition: Transition,
): Promise<Appointment> {
  const { action, getChanges, expectedVersion } = transition;
  const current = await getAppointment(db, scope, id);
  if (expectedVersion !== undefined) assertVersion(current, { expectedVersion });
  const verdict = evaluateAction(action, current, scope.now);
  if (!verdict.allowed) throw new ApiError(verdict.reason, describeRefusal(verdict, current));

  const next: Appointment = {
    ...current,
    ...NO_PENDING_CHANGE,
    ...(await getChanges(current)),
    status: verdict.nextStatus,
    version: current.version + 1,
    updatedAt: scope.now.toISOString(),
  };
  const updated = await updateIfUnchanged(db, {
    readVersion: current.version,
    ...next,
    ...getChangeAuditValues(scope, `appointment.${action}`, id),
  });
  if (!updated) return applyTransition(db, scope, id, transition);
  return next.providerId === current.providerId
    ? { ...next, ...decodeQueueFields(updated.queueFields) }
    : getAppointment(db, scope, id);
}

/** Tells the practice's consoles. Call it after the commit. */
export function publishAppointmentChange(
  live: LiveHub,
  { id, practiceId }: Pick<Appointment, 'id' | 'practiceId'>,
): void {
  live.publish(getPracticeTopic(practiceId), { event: 'appointment', id });
}

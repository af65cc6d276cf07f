import type { Appointment } from '@portal/domain';
import { buildNotifications, type Notice } from './build-notifications';
import type { LocalNotification } from './notification-center';
import type { PatientSnapshot, Snapshot } from './snapshot';

function findById<Item extends { id: string }>(items: Item[], id: string): Item | undefined {
  return items.find((item) => item.id === id);
}

function findChangeKind(previous: Appointment | undefined, current: Appointment) {
  if (current.calledAt !== null && !previous?.calledAt) return 'your_turn';
  if (current.status === 'confirmed' && current.startsAt !== previous?.startsAt) {
    return previous?.startsAt ? 'appointment_moved' : 'appointment_confirmed';
  }
  if (current.status === previous?.status) return undefined;
  if (current.status === 'confirmed' && current.refusedChange) return 'appointment_change_refused';
  if (current.status === 'declined') return 'appointment_declined';
  const isWithdrawnRequest = current.cancelCause === 'patient' && current.startsAt === null;
  return current.status === 'cancelled' && !isWithdrawnRequest
    ? 'appointment_cancelled'
    : undefined;
}

function listNewNotices(previous: PatientSnapshot, current: PatientSnapshot): Notice[] {
  const notices: Notice[] = [];
  for (const appointment of current.appointments) {
    const kind = findChangeKind(findById(previous.appointments, appointment.id), appointment);
    if (kind) notices.push({ kind, id: appointment.id });
  }
  // "Call in" also posts a message, which needs no notification of its own.
  const isCalledIn = notices.some(({ kind }) => kind === 'your_turn');
  for (const { id, unreadCount, lastMessage, lastMessageAt } of current.threads) {
    const isNew = lastMessageAt !== findById(previous.threads, id)?.lastMessageAt;
    const isUnreadReply = unreadCount > 0 && lastMessage?.sender === 'staff';
    if (isNew && isUnreadReply && !isCalledIn) notices.push({ kind: 'message', id });
  }
  for (const { id } of current.documents) {
    if (!findById(previous.documents, id)) notices.push({ kind: 'document', id });
  }
  for (const { id, severity, patientIds } of current.broadcasts) {
    // A broadcast that covers several patients notifies once, for the first.
    if (findById(previous.broadcasts, id) || patientIds[0] !== current.patientId) continue;
    notices.push({ kind: severity === 'urgent' ? 'urgent_broadcast' : 'broadcast', id });
  }
  return notices;
}

/** A patient's first snapshot is the baseline, and produces no notification. */
export function listNewNotifications(
  previous: Snapshot | undefined,
  current: Snapshot,
): LocalNotification[] {
  return current.patients.flatMap((patient) => {
    const baseline = previous?.patients.find(({ patientId }) => patientId === patient.patientId);
    if (!baseline) return [];
    return listNewNotices(baseline, patient).flatMap((notice) =>
      buildNotifications(notice, patient.patientId, current),
    );
  });
}

import type { Appointment, StaffAction } from '@portal/domain';
import type { ChartScope } from '../../access/scopes';
import type { Database } from '../../db/database';
import { enqueueChartNotices } from './chart-notices';
import { rebuildReminders } from './reminders';

type NotifiedAction = StaffAction | 'book';

const SCHEDULE_CHANGING_ACTIONS: readonly NotifiedAction[] = [
  'book',
  'confirm',
  'move',
  'cancelByStaff',
  'markNoShow',
];

export function findNoticeKind(
  action: NotifiedAction,
  { refusedChange }: Pick<Appointment, 'refusedChange'>,
) {
  switch (action) {
    case 'book':
    case 'confirm':
    case 'undoNoShow':
      return 'appointment_confirmed';
    case 'move':
      return 'appointment_moved';
    case 'decline':
      return refusedChange ? 'appointment_change_refused' : 'appointment_declined';
    case 'cancelByStaff':
    case 'markNoShow':
      return 'appointment_cancelled';
    case 'callIn':
      return 'your_turn';
    case 'checkInByStaff':
    case 'undoCheckIn':
    case 'complete':
    case 'undoComplete':
      return undefined;
  }
}

/** Updates the reminders and enqueues the notice. `appointment` is the state after `action`. */
export async function notifyStaffAction(
  transaction: Database,
  { chartId, now }: ChartScope,
  action: NotifiedAction,
  appointment: Appointment,
): Promise<void> {
  if (SCHEDULE_CHANGING_ACTIONS.includes(action)) {
    await rebuildReminders(transaction, [appointment], now);
  }
  const kind = findNoticeKind(action, appointment);
  if (kind) await enqueueChartNotices(transaction, [{ kind, chartId, id: appointment.id }]);
}

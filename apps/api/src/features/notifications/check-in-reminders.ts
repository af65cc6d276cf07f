import { PENDING_CHANGE_STATUSES } from '@portal/domain';
import { and, eq, gt, not, sql } from 'drizzle-orm';
import type { PracticeScope } from '../../access/scopes';
import { isOneOf } from '../../db/columns';
import type { Database } from '../../db/database';
import { appointments } from '../../db/schema/appointments';
import { reminders } from '../../db/schema/notifications';

/**
 * Moves the practice's check-in reminders to the opening of a window of `windowMinutes`.
 * An unsent reminder whose new time is already past becomes due at once.
 */
export async function rescheduleCheckInReminders(
  transaction: Database,
  scope: PracticeScope,
  windowMinutes: number,
): Promise<void> {
  const now = scope.now.toISOString();
  const opensAt = sql`${appointments.startsAt} - make_interval(mins => ${windowMinutes})`;
  const isUpcomingVisit = and(
    eq(appointments.practiceId, scope.practiceId),
    gt(appointments.sortAt, now),
    eq(appointments.visitType, 'in_person'),
    isOneOf(appointments.status, ['confirmed', ...PENDING_CHANGE_STATUSES]),
  );
  const isUnsentReminder = and(
    eq(reminders.appointmentId, appointments.id),
    eq(reminders.kind, 'checkin'),
    not(reminders.sent),
  );

  await transaction.execute(sql`
    insert into ${reminders} (appointment_id, kind, send_at)
    select ${appointments.id}, 'checkin', ${opensAt}
    from ${appointments}
    where ${isUpcomingVisit}
      and (${opensAt} >= ${now} or exists (select from ${reminders} where ${isUnsentReminder}))
    on conflict do nothing`);
  await transaction.execute(sql`
    delete from ${reminders} using ${appointments}
    where ${isUpcomingVisit} and ${isUnsentReminder} and ${reminders.sendAt} <> ${opensAt}`);
}

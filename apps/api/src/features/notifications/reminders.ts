import { listReminders, PENDING_CHANGE_STATUSES, type RemindedAppointment } from '@portal/domain';
import { and, eq, inArray, lte, not, or, sql } from 'drizzle-orm';
import { buildBulkInsert } from '../../db/bulk';
import { isOneOf } from '../../db/columns';
import type { Database } from '../../db/database';
import { appointments } from '../../db/schema/appointments';
import { reminders } from '../../db/schema/notifications';
import { enqueueChartNotices } from './chart-notices';

/** Adds no reminder that is already past. One whose time is unchanged keeps its row and state. */
export async function rebuildReminders(
  transaction: Database,
  visits: (RemindedAppointment & { id: string })[],
  now: Date,
): Promise<void> {
  const planned = visits.flatMap((visit) =>
    listReminders(visit).map(({ kind, sendAt }) => ({ appointmentId: visit.id, kind, sendAt })),
  );
  const visitIds = visits.map(({ id }) => id);
  const isUnplanned = sql`(${reminders.appointmentId}, ${reminders.kind}, ${reminders.sendAt}) not in (
    select * from json_to_recordset(${JSON.stringify(planned)})
      as planned ("appointmentId" text, kind text, "sendAt" timestamptz))`;
  await transaction
    .delete(reminders)
    .where(and(inArray(reminders.appointmentId, visitIds), isUnplanned));

  const rows = planned.filter(({ sendAt }) => new Date(sendAt) >= now);
  if (rows.length === 0) return;
  await transaction.execute(sql`${buildBulkInsert(reminders, rows)} on conflict do nothing`);
}

/** A pending change defers the other kinds until it is refused or withdrawn. */
const isNotDeferred = or(
  eq(reminders.kind, 'appointment'),
  not(isOneOf(appointments.status, PENDING_CHANGE_STATUSES)),
);

function isDue(now: Date) {
  return and(not(reminders.sent), lte(reminders.sendAt, now.toISOString()), isNotDeferred);
}

export async function findOldestDueReminderTime(db: Database, now: Date) {
  const [oldest] = await db
    .select({ sendAt: reminders.sendAt })
    .from(reminders)
    .innerJoin(appointments, eq(appointments.id, reminders.appointmentId))
    .where(isDue(now))
    .orderBy(reminders.sendAt)
    .limit(1);
  return oldest?.sendAt;
}

export function enqueueDueReminders(db: Database, now: Date): Promise<void> {
  return db.transaction(async (transaction) => {
    const dueIds = transaction
      .select({ id: reminders.id })
      .from(reminders)
      .innerJoin(appointments, eq(appointments.id, reminders.appointmentId))
      .where(isDue(now))
      .for('update', { of: reminders, skipLocked: true });
    const dueReminders = await transaction
      .update(reminders)
      .set({ sent: true })
      .from(appointments)
      .where(and(eq(appointments.id, reminders.appointmentId), inArray(reminders.id, dueIds)))
      .returning({
        kind: reminders.kind,
        chartId: appointments.chartId,
        id: reminders.appointmentId,
        sendAt: reminders.sendAt,
      });
    await enqueueChartNotices(
      transaction,
      dueReminders.map((row) => ({ ...row, kind: `${row.kind}_reminder` })),
    );
  });
}

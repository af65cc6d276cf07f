import { addMilliseconds, type Home, LATE_ARRIVAL_LIMIT_MS } from '@portal/domain';
import { and, sql } from 'drizzle-orm';
import type { PatientScope } from '../../access/scopes';
import type { Database } from '../../db/database';
import { appointments } from '../../db/schema/appointments';
import { threads } from '../../db/schema/messages';
import { bind, defineStatement, getOnlyRow, isAnyOf } from '../../db/statements';
import { newestUnreadUrgentBroadcast, unreadBroadcastCount } from '../alerts/queries';
import { isUpcoming, selectAppointments } from '../appointments/queries';
import { unreadDocumentCount } from '../documents/queries';
import { accountUnreadCount } from '../messages/thread-queries';

/** A visit that was missed or has begun must not hide the check-in of the next one. */
const isBehindPatient = sql`coalesce(
  ${appointments.startsAt} < ${bind('lateCutoff')}
    and (${appointments.status} <> 'checked_in' or ${appointments.calledAt} < ${bind('lateCutoff')}),
  false)`;

const selectNextAppointment = defineStatement((db) =>
  selectAppointments(db)
    .where(and(isAnyOf(appointments.chartId, bind('chartIds')), isUpcoming))
    .orderBy(sql`${appointments.startsAt} is null`, isBehindPatient, appointments.sortAt)
    .limit(1)
    .prepare('select_next_appointment'),
);

const selectUnreadSummary = defineStatement((db) =>
  db
    .select({
      unread: sql<Home['unread']>`json_build_object(
        'messages', sum(${accountUnreadCount}),
        'alerts', ${unreadBroadcastCount},
        'documents', ${unreadDocumentCount})`,
      // Nested, because Drizzle drops table names from top-level fragments in a query without joins.
      urgentAlert: sql<Home['urgentAlert'] | null>`${newestUnreadUrgentBroadcast}`,
    })
    .from(threads)
    .where(isAnyOf(threads.chartId, bind('chartIds')))
    .prepare('select_unread_summary'),
);

export async function getHome(db: Database, scope: PatientScope): Promise<Home> {
  const { actor, chartIds, patientId, now } = scope;
  const lateCutoff = addMilliseconds(now, -LATE_ARRIVAL_LIMIT_MS);
  const [[nextAppointment = null], summaryRows] = await Promise.all([
    selectNextAppointment(db).execute({ chartIds, patientId, now, lateCutoff }),
    selectUnreadSummary(db).execute({ chartIds, accountId: actor.id, now }),
  ]);
  const { unread, urgentAlert } = getOnlyRow(summaryRows);
  return { nextAppointment, unread, urgentAlert: urgentAlert ?? undefined };
}

import {
  addMilliseconds,
  type Appointment,
  type Home,
  LATE_ARRIVAL_LIMIT_MS,
} from '@portal/domain';
import { and, sql } from 'drizzle-orm';
import type { PatientScope } from '../../access/scopes';
import type { Database } from '../../db/database';
import { appointments } from '../../db/schema/appointments';
import { threads } from '../../db/schema/messages';
import { bind, defineStatement, getOnlyRow, isAnyOf } from '../../db/statements';
import { countUnreadBroadcasts, newestUnreadUrgentBroadcast } from '../alerts/queries';
import { appointmentTables, buildAppointmentJson, isUpcoming } from '../appointments/queries';
import { countUnreadDocuments } from '../documents/queries';
import { unansweredOffers } from '../earlier-times/queries';
import { accountUnreadCount } from '../messages/thread-queries';
import { decodeQueueFields } from '../queue/columns';

/** A visit that was missed or has begun must not hide the check-in of the next one. */
const isBehindPatient = sql`coalesce(
  ${appointments.startsAt} < ${bind('lateCutoff')}
    and (${appointments.status} <> 'checked_in' or ${appointments.calledAt} < ${bind('lateCutoff')}),
  false)`;

export const nextAppointmentFirst = [
  sql`${appointments.startsAt} is null`,
  isBehindPatient,
  appointments.sortAt,
];

const nextAppointmentJson = sql`
  select ${buildAppointmentJson()} from ${appointmentTables}
  where ${appointments.id} = (
    select ${appointments.id} from ${appointments}
    where ${and(isAnyOf(appointments.chartId, bind('chartIds')), isUpcoming)}
    order by ${sql.join(nextAppointmentFirst, sql`, `)} limit 1)`;

const selectHome = defineStatement((db) =>
  db
    .select({
      nextAppointment: sql`(${nextAppointmentJson})`.mapWith(decodeQueueFields<Appointment>),
      unread: sql<Home['unread']>`json_build_object(
        'messages', sum(${accountUnreadCount}),
        'alerts', ${countUnreadBroadcasts(bind('chartIds'))},
        'documents', ${countUnreadDocuments(bind('chartIds'))})`,
      // Nested, because Drizzle drops table names from top-level fragments in a query without joins.
      urgentAlert: sql<Home['urgentAlert'] | null>`${newestUnreadUrgentBroadcast}`,
      earlierOffers: sql<Home['earlierOffers'] | null>`${unansweredOffers}`,
    })
    .from(threads)
    .where(isAnyOf(threads.chartId, bind('chartIds')))
    .prepare('select_home'),
);

export async function getHome(db: Database, scope: PatientScope): Promise<Home> {
  const { actor, chartIds, patientId, now } = scope;
  const lateCutoff = addMilliseconds(now, -LATE_ARRIVAL_LIMIT_MS);
  const { nextAppointment, unread, urgentAlert, earlierOffers } = getOnlyRow(
    await selectHome(db).execute({ chartIds, patientId, accountId: actor.id, now, lateCutoff }),
  );
  return {
    nextAppointment,
    unread,
    urgentAlert: urgentAlert ?? undefined,
    earlierOffers: earlierOffers ?? undefined,
  };
}

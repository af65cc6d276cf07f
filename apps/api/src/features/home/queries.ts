import {
  addMilliseconds,
  type Appointment,
  type Home,
  LATE_ARRIVAL_LIMIT_MS,
} from '@portal/domain';
import { and, type SQL, sql } from 'drizzle-orm';
import type { PatientScope } from '../../access/scopes';
import { defineBatchedQuery } from '../../db/batch/query';
import type { Database } from '../../db/database';
import { selectJson } from '../../db/json';
import { appointments } from '../../db/schema/appointments';
import { threads } from '../../db/schema/messages';
import { bind, getOnlyRow, isAnyOf } from '../../db/statements';
import { appointmentTables, isUpcoming, patientAppointmentColumns } from '../appointments/queries';
import { countUnreadBroadcasts, newestUnreadUrgentBroadcast } from '../broadcasts/queries';
import { countUnreadDocuments } from '../documents/queries';
import { unansweredOffers } from '../earlier-times/queries';
import { accountUnreadCount } from '../messages/thread-queries';
import { decodeQueueFields } from '../queue/columns';

/** A visit that was missed or has begun must not hide the check-in of the next one. */
const isBehindPatient = sql`coalesce(
  ${appointments.startsAt} < ${bind('lateCutoff')}
    and (${appointments.status} <> 'checked_in' or ${appointments.calledAt} < ${bind('lateCutoff')}),
  false)`;

export const nextAppointmentFirst = sql`
  ${appointments.startsAt} is null, ${isBehindPatient}, ${appointments.sortAt}, ${appointments.id}`;

const nextAppointmentJson = selectJson(
  patientAppointmentColumns,
  sql`from ${appointmentTables}
    where ${appointments.id} = (
      select ${appointments.id} from ${appointments}
      where ${and(isAnyOf(appointments.chartId, bind('chartIds')), isUpcoming)}
      order by ${nextAppointmentFirst} limit 1)`,
);

/** Takes the parameters `accountId` and `now`. */
export function buildUnreadColumns(chartIds: SQL) {
  return {
    messages: sql<number>`(
      select coalesce(sum(${accountUnreadCount}), 0) from ${threads}
      where ${isAnyOf(threads.chartId, chartIds)})`,
    alerts: countUnreadBroadcasts(chartIds),
    documents: countUnreadDocuments(chartIds),
  };
}

const selectHome = defineBatchedQuery(
  'select_home',
  {
    chartIds: 'text[]',
    patientId: 'text',
    accountId: 'text',
    now: 'timestamptz',
    lateCutoff: 'timestamptz',
  },
  selectJson({
    nextAppointment: sql<Appointment | null>`(${nextAppointmentJson})`,
    unread: buildUnreadColumns(bind('chartIds')),
    urgentAlert: sql<Home['urgentAlert'] | null>`${newestUnreadUrgentBroadcast}`,
    earlierOffers: sql<Home['earlierOffers'] | null>`${unansweredOffers}`,
  }),
);

export async function getHome(db: Database, scope: PatientScope): Promise<Home> {
  const { actor, chartIds, patientId, now } = scope;
  const lateCutoff = addMilliseconds(now, -LATE_ARRIVAL_LIMIT_MS);
  const { nextAppointment, unread, urgentAlert, earlierOffers } = getOnlyRow(
    await selectHome(db, { chartIds, patientId, accountId: actor.id, now, lateCutoff }),
  );
  return {
    nextAppointment: nextAppointment && decodeQueueFields(nextAppointment),
    unread,
    urgentAlert: urgentAlert ?? undefined,
    earlierOffers: earlierOffers ?? undefined,
  };
}

import {
  addMilliseconds,
  type Appointment,
  type Family,
  type FamilyMember,
  LATE_ARRIVAL_LIMIT_MS,
  MAX_AGENDA_LENGTH,
} from '@portal/domain';
import { and, sql } from 'drizzle-orm';
import type { FamilyScope } from '../../access/scopes';
import type { Database } from '../../db/database';
import { appointments } from '../../db/schema/appointments';
import { threads } from '../../db/schema/messages';
import { bind, defineStatement, isAnyOf } from '../../db/statements';
import { countUnreadBroadcasts } from '../alerts/queries';
import { appointmentTables, buildAppointmentJson, isUpcoming } from '../appointments/queries';
import { countUnreadDocuments } from '../documents/queries';
import { nextAppointmentFirst } from '../home/queries';
import { accountUnreadCount } from '../messages/thread-queries';

// Parallel arrays: each chart belongs to the patient at the same index.
const chartIds = sql`${bind('chartIds')}::text[]`;
const patientIds = sql`${bind('patientIds')}::text[]`;

const visitPatientId = sql<string>`(${patientIds})[array_position(${chartIds}, ${appointments.chartId})]`;

const selectUpcomingVisits = defineStatement((db) =>
  db
    .select({ visit: buildAppointmentJson(visitPatientId) })
    .from(appointmentTables)
    .where(and(isAnyOf(appointments.chartId, chartIds), isUpcoming))
    .orderBy(...nextAppointmentFirst, appointments.id)
    .prepare('select_family_visits'),
);

const memberChartIds = sql`member.chart_ids`;
const unreadMessageCount = sql`(
  select coalesce(sum(${accountUnreadCount}), 0) from ${threads}
  where ${isAnyOf(threads.chartId, memberChartIds)})`;

const selectUnreadCounts = defineStatement((db) =>
  db
    .select({
      patientId: sql<string>`member.patient_id`,
      unread: sql<FamilyMember['unread']>`json_build_object(
        'messages', ${unreadMessageCount},
        'alerts', ${countUnreadBroadcasts(memberChartIds)},
        'documents', ${countUnreadDocuments(memberChartIds)})`,
    })
    .from(
      sql`(
        select patient_id, array_agg(chart_id) as chart_ids, min(ordinality) as first_index
        from unnest(${patientIds}, ${chartIds}) with ordinality as chart (patient_id, chart_id)
        group by patient_id) as member`,
    )
    .orderBy(sql`member.first_index`)
    .prepare('select_family_unread_counts'),
);

function getSortKey({ startsAt }: Appointment): number {
  return startsAt === null ? Number.MAX_SAFE_INTEGER : Date.parse(startsAt);
}

export async function getFamily(db: Database, scope: FamilyScope): Promise<Family> {
  const parameters = {
    accountId: scope.actor.id,
    now: scope.now,
    lateCutoff: addMilliseconds(scope.now, -LATE_ARRIVAL_LIMIT_MS),
    chartIds: scope.charts.map(({ chartId }) => chartId),
    patientIds: scope.charts.map(({ patientId }) => patientId),
  };
  const [visitRows, unreadCounts] = await Promise.all([
    selectUpcomingVisits(db).execute(parameters),
    selectUnreadCounts(db).execute(parameters),
  ]);

  const upcomingVisits = visitRows.map((row) => row.visit);
  const members = unreadCounts.map((member) => ({
    ...member,
    nextVisitId: upcomingVisits.find(({ patientId }) => patientId === member.patientId)?.id ?? null,
  }));
  const nextVisitIds = new Set(members.map(({ nextVisitId }) => nextVisitId));
  const visits = upcomingVisits
    .sort((first, second) => getSortKey(first) - getSortKey(second))
    .filter(({ id }, index) => index < MAX_AGENDA_LENGTH || nextVisitIds.has(id));
  const charts = scope.charts.map(({ patientId, practiceId }) => ({ patientId, practiceId }));
  return { members, visits, charts };
}

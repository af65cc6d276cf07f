import {
  addMilliseconds,
  type Appointment,
  type Family,
  LATE_ARRIVAL_LIMIT_MS,
  MAX_AGENDA_LENGTH,
} from '@portal/domain';
import { sql } from 'drizzle-orm';
import type { FamilyScope } from '../../access/scopes';
import { defineBatchedQuery } from '../../db/batch/query';
import type { Database } from '../../db/database';
import { selectJson, toArray } from '../../db/json';
import { appointments } from '../../db/schema/appointments';
import { bind, getOnlyRow, isAnyOf } from '../../db/statements';
import { appointmentColumns, appointmentTables, isUpcoming } from '../appointments/queries';
import { buildUnreadColumns, nextAppointmentFirst } from '../home/queries';
import { decodeQueueFields } from '../queue/columns';

// Parallel arrays: each chart belongs to the patient at the same index.
const chartIds = bind('chartIds');
const patientIds = bind('patientIds');

const visitPatientId = sql<string>`(${patientIds})[array_position(${chartIds}, ${appointments.chartId})]`;

const upcomingVisitsJson = selectJson(
  { ...appointmentColumns, patientId: visitPatientId },
  sql`from ${appointmentTables}
    where ${isAnyOf(appointments.chartId, chartIds)} and ${isUpcoming}
    order by ${nextAppointmentFirst}`,
);

const unreadCountsJson = selectJson(
  { patientId: sql<string>`member.patient_id`, unread: buildUnreadColumns(sql`member.chart_ids`) },
  sql`from (
      select patient_id, array_agg(chart_id) as chart_ids, min(ordinality) as first_index
      from unnest(${patientIds}, ${chartIds}) with ordinality as chart (patient_id, chart_id)
      group by patient_id) as member
    order by member.first_index`,
);

const selectFamily = defineBatchedQuery(
  'select_family',
  {
    chartIds: 'text[]',
    patientIds: 'text[]',
    accountId: 'text',
    now: 'timestamptz',
    lateCutoff: 'timestamptz',
  },
  selectJson({ visitRows: toArray(upcomingVisitsJson), unreadCounts: toArray(unreadCountsJson) }),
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
  const { visitRows, unreadCounts } = getOnlyRow(await selectFamily(db, parameters));

  const upcomingVisits = visitRows.map(decodeQueueFields);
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

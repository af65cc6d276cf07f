import {
  addDays,
  type Appointment,
  getStartOfDay,
  isRequestOverdue,
  type Page,
  type PageQuery,
  type StaffAppointment,
  type StaffAppointmentQuery,
} from '@portal/domain';
import { and, eq, gte, inArray, isNotNull, lt, type SQL, sql } from 'drizzle-orm';
import type { ChartScope, PracticeScope } from '../../access/scopes';
import { recordPageReads } from '../../access/staff-access';
import type { Database } from '../../db/database';
import { defineKeyset, hideCursorFromIndex, type Keyset } from '../../db/keyset';
import { appointments } from '../../db/schema/appointments';
import { charts } from '../../db/schema/patients';
import { practices } from '../../db/schema/practices';
import { preregistrations } from '../../db/schema/preregistration';
import { providers } from '../../db/schema/providers';
import { getOnlyRow } from '../../db/statements';
import { selectReachability } from '../notifications/reachability';
import { chartColumns } from '../patients/charts';
import { appointmentColumns, newestFirst } from './queries';

const staffOnlyColumns = {
  patient: chartColumns,
  preregChangeCount: sql<number>`(
    select count(distinct change ->> 'field')::int
    from ${preregistrations}, jsonb_array_elements(${preregistrations.changes}) as change
    where ${preregistrations.appointmentId} = ${appointments.id}
      and ${preregistrations.reviewedAt} is null)`,
};

const earliestFirst = defineKeyset(
  'asc',
  [appointments.sortAt, 'timestamptz'],
  [appointments.id, 'text'],
);

export function startsOnDate(date: string, timeZone: string) {
  return and(
    isNotNull(appointments.startsAt),
    gte(appointments.sortAt, getStartOfDay(date, timeZone)),
    lt(appointments.sortAt, getStartOfDay(addDays(date, 1), timeZone)),
  );
}

/** `keyset` may take the parameter `now`. */
export async function readStaffAppointmentPage(
  db: Database,
  scope: PracticeScope,
  { keyset, filter }: { keyset: Keyset; filter: SQL | undefined },
  query: PageQuery,
): Promise<Page<StaffAppointment>> {
  // An order that no index provides would otherwise join every matching row before the sort.
  const pageIds = db
    .select({ id: appointments.id })
    .from(appointments)
    .where(and(eq(appointments.practiceId, scope.practiceId), filter, keyset.isAfterCursor))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit);
  const { items, nextCursor } = await keyset.readPage(query, (page) =>
    db
      .select({
        ...appointmentColumns,
        ...staffOnlyColumns,
        reachability: selectReachability(scope.now),
        patientId: appointments.chartId,
        position: keyset.position,
      })
      .from(appointments)
      .innerJoin(providers, eq(providers.id, appointments.providerId))
      .innerJoin(practices, eq(practices.id, appointments.practiceId))
      .innerJoin(charts, eq(charts.id, appointments.chartId))
      .where(inArray(appointments.id, pageIds))
      .orderBy(...keyset.orderBy)
      .execute({ ...page, now: scope.now }),
  );
  const results = {
    items: items.map((item) => ({ ...item, overdue: isRequestOverdue(item, scope.now) })),
    nextCursor,
  };
  return recordPageReads(db, scope, results, (appointment) => appointment.patientId);
}

export function listStaffAppointments(
  db: Database,
  scope: PracticeScope,
  query: StaffAppointmentQuery,
): Promise<Page<StaffAppointment>> {
  const { date, status, providerId, patientId } = query;
  const filter = and(
    date ? startsOnDate(date, scope.timeZone) : undefined,
    status ? eq(appointments.status, status) : undefined,
    providerId ? eq(appointments.providerId, providerId) : undefined,
    patientId ? eq(appointments.chartId, patientId) : undefined,
  );
  const order = query.order === 'desc' ? newestFirst : earliestFirst;
  const keyset = date ? hideCursorFromIndex(order) : order;
  return readStaffAppointmentPage(db, scope, { keyset, filter }, query);
}

export async function toStaffAppointment(
  db: Database,
  scope: ChartScope,
  appointment: Appointment,
): Promise<StaffAppointment> {
  const rows = await db
    .select({ ...staffOnlyColumns, reachability: selectReachability(scope.now) })
    .from(appointments)
    .innerJoin(charts, eq(charts.id, appointments.chartId))
    .where(and(eq(appointments.id, appointment.id), eq(appointments.chartId, scope.chartId)));
  return { ...appointment, ...getOnlyRow(rows), overdue: isRequestOverdue(appointment, scope.now) };
}

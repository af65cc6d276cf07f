import {
  addDays,
  type Appointment,
  getStartOfDay,
  isRequestOverdue,
  type Page,
  type StaffAppointment,
  type StaffAppointmentQuery,
} from '@portal/domain';
import { and, eq, gte, isNotNull, lt } from 'drizzle-orm';
import type { ChartScope, PracticeScope } from '../../access/scopes';
import { recordPageReads } from '../../access/staff-access';
import type { Database } from '../../db/database';
import { defineKeyset } from '../../db/keyset';
import { appointments } from '../../db/schema/appointments';
import { charts } from '../../db/schema/patients';
import { practices } from '../../db/schema/practices';
import { providers } from '../../db/schema/providers';
import { chartColumns, getChart } from '../patients/charts';
import { appointmentColumns } from './queries';

const earliestFirst = defineKeyset(
  'asc',
  [appointments.sortAt, 'timestamptz'],
  [appointments.id, 'text'],
);

function startsOnDate(date: string, timeZone: string) {
  return and(
    isNotNull(appointments.startsAt),
    gte(appointments.sortAt, getStartOfDay(date, timeZone)),
    lt(appointments.sortAt, getStartOfDay(addDays(date, 1), timeZone)),
  );
}

export async function listStaffAppointments(
  db: Database,
  scope: PracticeScope,
  query: StaffAppointmentQuery,
): Promise<Page<StaffAppointment>> {
  const { date, status, providerId, patientId } = query;
  const { items, nextCursor } = await earliestFirst.readPage(query, (page) =>
    db
      .select({
        ...appointmentColumns,
        patientId: appointments.chartId,
        patient: chartColumns,
        position: earliestFirst.position,
      })
      .from(appointments)
      .innerJoin(providers, eq(providers.id, appointments.providerId))
      .innerJoin(practices, eq(practices.id, appointments.practiceId))
      .innerJoin(charts, eq(charts.id, appointments.chartId))
      .where(
        and(
          eq(appointments.practiceId, scope.practiceId),
          date ? startsOnDate(date, scope.timeZone) : undefined,
          status ? eq(appointments.status, status) : undefined,
          providerId ? eq(appointments.providerId, providerId) : undefined,
          patientId ? eq(appointments.chartId, patientId) : undefined,
          earliestFirst.isAfterCursor,
        ),
      )
      .orderBy(...earliestFirst.orderBy)
      .limit(earliestFirst.limit)
      .execute(page),
  );
  const results = {
    items: items.map((item) => ({ ...item, overdue: isRequestOverdue(item, scope.now) })),
    nextCursor,
  };
  return recordPageReads(db, scope, results, (appointment) => appointment.patientId);
}

export async function toStaffAppointment(
  db: Database,
  scope: ChartScope,
  appointment: Appointment,
): Promise<StaffAppointment> {
  return {
    ...appointment,
    patient: await getChart(db, scope),
    overdue: isRequestOverdue(appointment, scope.now),
  };
}

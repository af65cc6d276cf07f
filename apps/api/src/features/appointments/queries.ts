import type { Appointment, AppointmentListQuery, Page } from '@portal/domain';
import { and, not, type SQL, sql } from 'drizzle-orm';
import type { ChartScope, PatientScope } from '../../access/scopes';
import { defineBatchedQuery } from '../../db/batch/query';
import type { Database } from '../../db/database';
import { selectJson } from '../../db/json';
import { buildPageClauses, defineKeyset, type Keyset } from '../../db/keyset';
import { appointments } from '../../db/schema/appointments';
import { practices } from '../../db/schema/practices';
import { providers } from '../../db/schema/providers';
import { bind, getOnlyRow, isAnyOf } from '../../db/statements';
import { practiceColumns } from '../practices/practices';
import { decodeQueueFields, queueColumns } from '../queue/columns';

/** Every field of an Appointment but `patientId`, which depends on the caller. */
export const appointmentColumns = {
  id: appointments.id,
  providerId: appointments.providerId,
  practiceId: appointments.practiceId,
  startsAt: appointments.startsAt,
  durationMinutes: appointments.durationMinutes,
  visitType: appointments.visitType,
  reason: appointments.reason,
  preferredWindows: appointments.preferredWindows,
  requestedChange: appointments.requestedChange,
  refusedChange: appointments.refusedChange,
  status: appointments.status,
  preregStatus: appointments.preregStatus,
  checkedInAt: appointments.checkedInAt,
  calledAt: appointments.calledAt,
  ...queueColumns,
  cancelCause: appointments.cancelCause,
  cancelReason: appointments.cancelReason,
  staffNote: appointments.staffNote,
  version: appointments.version,
  updatedAt: appointments.updatedAt,
  provider: { name: providers.name, specialty: providers.specialty },
  practice: practiceColumns,
};

/** Takes the parameter `patientId`. */
export const patientAppointmentColumns = {
  ...appointmentColumns,
  patientId: sql<string>`${bind('patientId')}`,
};

/** The tables that `appointmentColumns` reads. */
export const appointmentTables = sql`${appointments}
  join ${providers} on ${providers.id} = ${appointments.providerId}
  join ${practices} on ${practices.id} = ${appointments.practiceId}`;

const selectAppointment = defineBatchedQuery(
  'select_appointment',
  { id: 'text', chartId: 'text', patientId: 'text' },
  selectJson(
    patientAppointmentColumns,
    sql`from ${appointmentTables}
      where ${appointments.id} = ${bind('id')} and ${appointments.chartId} = ${bind('chartId')}`,
  ),
);

export async function getAppointment(
  db: Database,
  { chartId, patientId }: ChartScope,
  id: string,
): Promise<Appointment> {
  return decodeQueueFields(getOnlyRow(await selectAppointment(db, { id, chartId, patientId })));
}

/**
 * A request for a time stays upcoming until staff answer it. A visit stays for a while after its
 * start, for a patient who is late or still waiting. Takes the parameter `now`.
 */
export const isUpcoming = sql<boolean>`case
  when ${appointments.status} in ('requested', 'reschedule_requested') then true
  when ${appointments.status} in ('confirmed', 'cancel_requested')
    then ${appointments.startsAt} + interval '1 hour' > ${bind('now')}
  when ${appointments.status} = 'checked_in'
    then ${appointments.startsAt} + interval '8 hours' > ${bind('now')}
  else false end`;

export const newestFirst = defineKeyset(
  'desc',
  [appointments.sortAt, 'timestamptz'],
  [appointments.id, 'text'],
);
const requestsThenSoonest = defineKeyset(
  'asc',
  [sql`(${appointments.startsAt} is not null)::int`, 'bigint'],
  [appointments.sortAt, 'timestamptz'],
  [appointments.id, 'text'],
);

function defineList(statementName: string, keyset: Keyset, filter?: SQL) {
  const selectPage = defineBatchedQuery(
    statementName,
    { chartIds: 'text[]', patientId: 'text', now: 'timestamptz', ...keyset.parameterTypes },
    selectJson(
      { ...patientAppointmentColumns, position: keyset.position },
      sql`from ${appointmentTables}
        where ${and(isAnyOf(appointments.chartId, bind('chartIds')), filter, keyset.isAfterCursor)}
        ${buildPageClauses(keyset)}`,
    ),
  );
  return { keyset, selectPage };
}

const LISTS_BY_PERIOD = {
  all: defineList('select_all_appointments', newestFirst),
  upcoming: defineList('select_upcoming_appointments', requestsThenSoonest, isUpcoming),
  past: defineList('select_past_appointments', newestFirst, not(isUpcoming)),
};

export async function listAppointments(
  db: Database,
  { chartIds, patientId, now }: PatientScope,
  query: AppointmentListQuery,
): Promise<Page<Appointment>> {
  const { keyset, selectPage } = LISTS_BY_PERIOD[query.period];
  const { items, nextCursor } = await keyset.readPage(query, (page) =>
    selectPage(db, { chartIds, patientId, now, ...page }),
  );
  return { items: items.map(decodeQueueFields), nextCursor };
}

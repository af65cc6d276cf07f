import type { StaffAction } from '@portal/domain';
import { eq, sql } from 'drizzle-orm';
import { buildTextSet } from '../../../db/bulk';
import { appointments } from '../../../db/schema/appointments';
import { importedRecords } from '../../../db/schema/imports';
import { splitIntoBatches } from '../batches';
import type { ImportContext } from '../planner';
import type { AppointmentRecord } from '../records';
import { isImportedKind, selectSourceColumns, type TrackedRecord } from '../source-values';

export interface AppointmentValues extends Pick<
  AppointmentRecord,
  'durationMinutes' | 'status' | 'visitType' | 'reason'
> {
  providerId: string;
  startsAt: string;
}

const stateColumns = {
  providerId: appointments.providerId,
  // Equal to `startsAt`, and not nullable. Requests without a time are never loaded.
  startsAt: appointments.sortAt,
  durationMinutes: appointments.durationMinutes,
  status: appointments.status,
  visitType: appointments.visitType,
  reason: appointments.reason,
  requestedChange: appointments.requestedChange,
  refusedChange: appointments.refusedChange,
  preregStatus: appointments.preregStatus,
  checkedInAt: appointments.checkedInAt,
  calledAt: appointments.calledAt,
  cancelCause: appointments.cancelCause,
  cancelReason: appointments.cancelReason,
  staffNote: appointments.staffNote,
  updatedAt: appointments.updatedAt,
};
export type AppointmentState = Pick<typeof appointments.$inferSelect, keyof typeof stateColumns> & {
  startsAt: string;
};

/** `update` changes only the length or the reason, which is no transition. */
export type AppointmentAction = StaffAction | 'book' | 'update';

export interface TrackedAppointment extends TrackedRecord<AppointmentValues> {
  chartId: string;
  version: number;
  current: AppointmentState;
  /** What this import does to the appointment, in order. */
  actions: AppointmentAction[];
}

/** Lists the appointments that belong to one of `chartIds` or have one of `sourceIds`. */
export async function listAppointmentIds(
  { transaction, scope }: ImportContext,
  chartIds: string[],
  sourceIds: (string | undefined)[],
): Promise<string[]> {
  const { rows } = await transaction.execute<{ id: string }>(sql`
    select ${appointments.id} from ${appointments}
    where ${appointments.chartId} in (select value from ${buildTextSet(chartIds)})
      and ${appointments.startsAt} is not null
    union
    select ${importedRecords.subjectId} from ${importedRecords}
    where ${isImportedKind(scope.practiceId, 'appointments')}
      -- IS TRUE forces a hashed subplan. With outdated statistics, a join can be quadratic.
      and (${importedRecords.sourceId} in (select value from ${buildTextSet(sourceIds)})) is true
    order by id`);
  return rows.map(({ id }) => id);
}

export async function loadAppointments(
  { transaction }: ImportContext,
  appointmentIds: string[],
): Promise<TrackedAppointment[]> {
  const { id, chartId, version } = appointments;
  const loadedAppointments: TrackedAppointment[] = [];
  for (const ids of splitIntoBatches(appointmentIds)) {
    const batch = await transaction
      .select({
        id,
        chartId,
        version,
        current: stateColumns,
        ...selectSourceColumns<AppointmentValues>(),
      })
      .from(appointments)
      .leftJoin(importedRecords, eq(importedRecords.subjectId, id))
      .where(sql`${id} in (select value from ${buildTextSet(ids)})`);
    loadedAppointments.push(...batch.map((appointment) => ({ actions: [], ...appointment })));
  }
  return loadedAppointments;
}

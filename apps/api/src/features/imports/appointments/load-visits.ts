import type { StaffAction } from '@portal/domain';
import { eq, sql } from 'drizzle-orm';
import { buildTextSet } from '../../../db/bulk';
import { appointments } from '../../../db/schema/appointments';
import { importedRecords } from '../../../db/schema/imports';
import { splitIntoBatches } from '../batches';
import type { ImportContext } from '../planner';
import type { AppointmentRecord } from '../records';
import { isImportedKind, selectSourceColumns, type TrackedRecord } from '../source-values';

export interface VisitValues extends Pick<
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
export type VisitState = Pick<typeof appointments.$inferSelect, keyof typeof stateColumns> & {
  startsAt: string;
};

/** `update` changes only the length or the reason, which is no transition. */
export type VisitAction = StaffAction | 'book' | 'update';

export interface TrackedVisit extends TrackedRecord<VisitValues> {
  chartId: string;
  version: number;
  current: VisitState;
  /** What this import does to the visit, in order. */
  actions: VisitAction[];
}

/** Lists the visits that belong to one of `chartIds` or have one of `sourceIds`. */
export async function listVisitIds(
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

export async function loadVisits(
  { transaction }: ImportContext,
  visitIds: string[],
): Promise<TrackedVisit[]> {
  const { id, chartId, version } = appointments;
  const visits: TrackedVisit[] = [];
  for (const ids of splitIntoBatches(visitIds)) {
    const batch = await transaction
      .select({
        id,
        chartId,
        version,
        current: stateColumns,
        ...selectSourceColumns<VisitValues>(),
      })
      .from(appointments)
      .leftJoin(importedRecords, eq(importedRecords.subjectId, id))
      .where(sql`${id} in (select value from ${buildTextSet(ids)})`);
    visits.push(...batch.map((visit) => ({ ...visit, actions: [] })));
  }
  return visits;
}

import { type DayCancellation, isCanceledWithDay } from '@portal/domain';
import { and, eq, inArray } from 'drizzle-orm';
import { recordChanges } from '../../access/audit';
import { createNotFoundError } from '../../access/policy';
import type { PracticeScope } from '../../access/scopes';
import { narrowToChart } from '../../access/staff-access';
import { buildVersionedUpdate } from '../../db/bulk';
import type { Database } from '../../db/database';
import { appointments } from '../../db/schema/appointments';
import { reminders } from '../../db/schema/notifications';
import { ApiError } from '../../http/api-error';
import type { Services } from '../../services';
import { discardDaySlots } from '../earlier-times/slot-offers';
import { enqueueChartNotices } from '../notifications/chart-notices';
import { lockProvider } from './provider-slots';
import { getStatusChanges } from './staff-actions';
import { startsOnDate } from './staff-queries';
import { NO_PENDING_CHANGE, publishAppointmentChange } from './transition';

type Visit = typeof appointments.$inferSelect;

/** The locks keep each visit at the version that `assertScheduleUnchanged` compares. */
async function lockVisitsToCancel(
  transaction: Database,
  scope: PracticeScope,
  providerId: string,
  date: string,
): Promise<Visit[]> {
  const visits = await transaction
    .select()
    .from(appointments)
    .where(
      and(
        eq(appointments.practiceId, scope.practiceId),
        eq(appointments.providerId, providerId),
        startsOnDate(date, scope.timeZone),
      ),
    )
    .orderBy(appointments.id)
    .for('no key update');
  return visits.filter(isCanceledWithDay);
}

function assertScheduleUnchanged(visits: Visit[], expectedVisits: DayCancellation['visits']): void {
  const expectedVersions = new Map(
    expectedVisits.map((visit) => [visit.id, visit.expectedVersion]),
  );
  const isUnchanged =
    visits.length === expectedVersions.size &&
    visits.every(({ id, version }) => expectedVersions.get(id) === version);
  if (!isUnchanged) {
    throw new ApiError('version_conflict', "visits differs from the provider's schedule on date.");
  }
}

/** Applies `cancelByStaff` with the same number of statements for any number of visits. */
async function cancelVisits(
  transaction: Database,
  scope: PracticeScope,
  visits: Visit[],
  note: string,
): Promise<void> {
  const now = scope.now.toISOString();
  const updates = visits.map((visit) => ({
    ...NO_PENDING_CHANGE,
    ...getStatusChanges('cancelByStaff', visit, note || null, now),
    id: visit.id,
    version: visit.version,
    status: 'cancelled' as const,
    updatedAt: now,
  }));
  const changes = visits.map(({ id, chartId }) => ({
    scope: narrowToChart(scope, chartId),
    subjectId: id,
  }));
  const visitIds = visits.map(({ id }) => id);
  await transaction.execute(buildVersionedUpdate(appointments, 'id', updates));
  await recordChanges(transaction, 'appointment.cancelByStaff', changes);
  await transaction.delete(reminders).where(inArray(reminders.appointmentId, visitIds));
  await enqueueChartNotices(
    transaction,
    visits.map(({ id, chartId }) => ({ kind: 'appointment_cancelled', chartId, id })),
  );
}

export async function cancelProviderDay(
  { db, live }: Pick<Services, 'db' | 'live'>,
  scope: PracticeScope,
  providerId: string,
  { date, note, visits: expectedVisits }: DayCancellation,
): Promise<void> {
  const canceledVisits = await db.transaction(async (transaction) => {
    const provider = await lockProvider(transaction, scope, providerId);
    if (!provider) throw createNotFoundError('id');
    const visits = await lockVisitsToCancel(transaction, scope, providerId, date);
    assertScheduleUnchanged(visits, expectedVisits);
    if (visits.length > 0) await cancelVisits(transaction, scope, visits, note);
    await discardDaySlots(transaction, scope, providerId, date);
    return visits;
  });
  for (const visit of canceledVisits) publishAppointmentChange(live, visit);
}

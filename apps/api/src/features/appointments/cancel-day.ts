import { type Appointment, type DayCancellation, isCanceledWithDay } from '@portal/domain';
import { and, eq } from 'drizzle-orm';
import { createNotFoundError } from '../../access/policy';
import type { PracticeScope } from '../../access/scopes';
import { narrowToChart } from '../../access/staff-access';
import type { Database } from '../../db/database';
import { appointments } from '../../db/schema/appointments';
import { ApiError } from '../../http/api-error';
import type { Services } from '../../services';
import { discardDaySlots } from '../earlier-times/slot-offers';
import { lockProvider } from './provider-slots';
import { applyStatusAction } from './staff-actions';
import { startsOnDate } from './staff-queries';
import { publishAppointmentChange } from './transition';

async function listVisitsToCancel(
  db: Database,
  scope: PracticeScope,
  providerId: string,
  date: string,
) {
  const { id, chartId, status, calledAt, version } = appointments;
  const visits = await db
    .select({ id, chartId, status, calledAt, version })
    .from(appointments)
    .where(
      and(
        eq(appointments.practiceId, scope.practiceId),
        eq(appointments.providerId, providerId),
        startsOnDate(date, scope.timeZone),
      ),
    );
  return visits.filter(isCanceledWithDay);
}

function assertScheduleUnchanged(
  visits: Pick<Appointment, 'id' | 'version'>[],
  expectedVisits: DayCancellation['visits'],
): void {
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

export async function cancelProviderDay(
  { db, live }: Pick<Services, 'db' | 'live'>,
  scope: PracticeScope,
  providerId: string,
  { date, note, visits: expectedVisits }: DayCancellation,
): Promise<void> {
  const canceledVisits = await db.transaction(async (transaction) => {
    const provider = await lockProvider(transaction, scope, providerId);
    if (!provider) throw createNotFoundError('id');
    const visits = await listVisitsToCancel(transaction, scope, providerId, date);
    assertScheduleUnchanged(visits, expectedVisits);

    const results: Appointment[] = [];
    for (const { id, chartId, version } of visits) {
      const chartScope = narrowToChart(scope, chartId);
      const input = { note, expectedVersion: version };
      results.push(await applyStatusAction(transaction, chartScope, id, 'cancelByStaff', input));
    }
    await discardDaySlots(transaction, scope, providerId, date);
    return results;
  });
  for (const visit of canceledVisits) publishAppointmentChange(live, visit);
}

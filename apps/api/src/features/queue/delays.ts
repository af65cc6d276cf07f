import {
  addMilliseconds,
  type DelayUpdate,
  LATE_ARRIVAL_LIMIT_MS,
  type ProviderDelay,
  toWallTime,
} from '@portal/domain';
import { and, eq, gt } from 'drizzle-orm';
import { recordChange } from '../../access/audit';
import { assertSubscribed } from '../../access/license';
import { createNotFoundError } from '../../access/policy';
import type { PracticeScope } from '../../access/scopes';
import type { Database } from '../../db/database';
import { appointments } from '../../db/schema/appointments';
import { providers } from '../../db/schema/providers';
import { ApiError } from '../../http/api-error';
import { getPracticeTopic } from '../../live/topics';
import type { Services } from '../../services';
import { startsOnDate } from '../appointments/staff-queries';
import { enqueueChartNotices } from '../notifications/chart-notices';
import { isAwaitingArrival } from './delay-notice-expiry';

export function listProviderDelays(
  db: Database,
  { practiceId, timeZone, now }: PracticeScope,
): Promise<ProviderDelay[]> {
  const { id, name, delayMinutes, delayDate } = providers;
  const today = toWallTime(now, timeZone).date;
  return db
    .select({ providerId: id, providerName: name, minutes: delayMinutes })
    .from(providers)
    .where(and(eq(providers.practiceId, practiceId), eq(delayDate, today), gt(delayMinutes, 0)))
    .orderBy(providers.sortName, id);
}

async function notifyArrivingPatients(
  transaction: Database,
  { practiceId, timeZone, now }: PracticeScope,
  providerId: string,
  minutes: number,
): Promise<void> {
  const visits = await transaction
    .select({ id: appointments.id, chartId: appointments.chartId })
    .from(appointments)
    .where(
      and(
        eq(appointments.practiceId, practiceId),
        eq(appointments.providerId, providerId),
        startsOnDate(toWallTime(now, timeZone).date, timeZone),
        gt(appointments.startsAt, addMilliseconds(now, -LATE_ARRIVAL_LIMIT_MS)),
        isAwaitingArrival,
      ),
    );
  const kind = minutes > 0 ? 'delay_announced' : 'delay_cleared';
  await enqueueChartNotices(
    transaction,
    visits.map((visit) => ({ ...visit, kind })),
  );
}

/** Repeating the current `minutes` changes nothing and notifies nobody. */
export async function setProviderDelay(
  { db, live }: Pick<Services, 'db' | 'live'>,
  scope: PracticeScope,
  providerId: string,
  { minutes, expectedMinutes }: DelayUpdate,
): Promise<void> {
  if (minutes > 0) assertSubscribed(scope);
  const today = toWallTime(scope.now, scope.timeZone).date;
  const isProvider = and(eq(providers.id, providerId), eq(providers.practiceId, scope.practiceId));

  await db.transaction(async (transaction) => {
    const [stored] = await transaction
      .select({ date: providers.delayDate, minutes: providers.delayMinutes })
      .from(providers)
      .where(isProvider)
      .for('no key update');
    if (!stored) throw createNotFoundError('id');
    const currentMinutes = stored.date === today ? stored.minutes : 0;
    if (minutes === currentMinutes) return;
    if (expectedMinutes !== undefined && expectedMinutes !== currentMinutes) {
      throw new ApiError(
        'version_conflict',
        `expectedMinutes is outdated: the delay is ${currentMinutes} minutes.`,
      );
    }
    await transaction
      .update(providers)
      .set({ delayDate: today, delayMinutes: minutes })
      .where(isProvider);
    const action = minutes > 0 ? 'provider.announceDelay' : 'provider.clearDelay';
    await recordChange(transaction, scope, action, providerId);
    await notifyArrivingPatients(transaction, scope, providerId, minutes);
  });
  live.publish(getPracticeTopic(scope.practiceId), { event: 'delay', id: providerId });
}

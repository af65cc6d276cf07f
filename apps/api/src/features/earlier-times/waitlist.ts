import { type Appointment, type EarlierTimes, evaluateAction } from '@portal/domain';
import { and, eq } from 'drizzle-orm';
import { recordChange } from '../../access/audit';
import type { ChartScope } from '../../access/scopes';
import type { Database } from '../../db/database';
import { earlierOffers, waitlistEntries } from '../../db/schema/earlier-times';
import { ApiError } from '../../http/api-error';
import type { Services } from '../../services';
import { getAppointment } from '../appointments/queries';
import { publishAppointmentChange } from '../appointments/transition';
import { isOfferUnanswered } from './conditions';
import { getEarlierTimes } from './queries';

async function joinWaitlist(transaction: Database, scope: ChartScope, visit: Appointment) {
  const verdict = evaluateAction('acceptOffer', visit, scope.now);
  if (!verdict.allowed) {
    throw new ApiError(
      verdict.reason,
      'isWaiting requires a confirmed future visit at a subscribed practice.',
    );
  }
  await transaction
    .insert(waitlistEntries)
    .values({ appointmentId: visit.id })
    .onConflictDoNothing();
  await recordChange(transaction, scope, 'appointment.joinWaitlist', visit.id);
}

async function leaveWaitlist(transaction: Database, scope: ChartScope, { id }: Appointment) {
  const { chartId, appointmentId } = earlierOffers;
  await transaction
    .update(earlierOffers)
    .set({ state: 'dismissed' })
    .where(and(eq(chartId, scope.chartId), eq(appointmentId, id), isOfferUnanswered));
  await transaction.delete(waitlistEntries).where(eq(waitlistEntries.appointmentId, id));
  await recordChange(transaction, scope, 'appointment.leaveWaitlist', id);
}

export async function setWaitlistChoice(
  { db, live }: Pick<Services, 'db' | 'live'>,
  scope: ChartScope,
  appointmentId: string,
  isWaiting: boolean,
): Promise<EarlierTimes> {
  const visit = await getAppointment(db, scope, appointmentId);
  const applyChoice = isWaiting ? joinWaitlist : leaveWaitlist;
  await db.transaction((transaction) => applyChoice(transaction, scope, visit));
  publishAppointmentChange(live, visit);
  return getEarlierTimes(db, scope, appointmentId);
}

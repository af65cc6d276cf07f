import { type Appointment, type EarlierTimes, evaluateAction } from '@portal/domain';
import { and, eq } from 'drizzle-orm';
import { recordChange } from '../../access/audit';
import type { ChartScope } from '../../access/scopes';
import type { Database } from '../../db/database';
import { appointments } from '../../db/schema/appointments';
import { earlierOffers } from '../../db/schema/earlier-times';
import { ApiError } from '../../http/api-error';
import type { Services } from '../../services';
import { lockProvider } from '../appointments/provider-slots';
import { getAppointment } from '../appointments/queries';
import { publishAppointmentChange } from '../appointments/transition';
import { isOfferUnanswered } from './conditions';
import { getEarlierTimes } from './queries';

export async function setWaitlisted(
  transaction: Database,
  appointmentId: string,
  waitlisted: boolean,
): Promise<void> {
  await transaction
    .update(appointments)
    .set({ waitlisted })
    .where(eq(appointments.id, appointmentId));
}

async function joinWaitlist(transaction: Database, scope: ChartScope, visit: Appointment) {
  const verdict = evaluateAction('acceptOffer', visit, scope.now);
  if (!verdict.allowed) {
    throw new ApiError(
      verdict.reason,
      'isWaiting requires a confirmed future visit at a subscribed practice.',
    );
  }
  await setWaitlisted(transaction, visit.id, true);
  await recordChange(transaction, scope, 'appointment.joinWaitlist', visit.id);
}

async function leaveWaitlist(
  transaction: Database,
  scope: ChartScope,
  { id, providerId }: Appointment,
) {
  // Other changes to both a visit and its offers hold this lock too, so they cannot deadlock.
  await lockProvider(transaction, scope, providerId);
  const { chartId, appointmentId } = earlierOffers;
  await transaction
    .update(earlierOffers)
    .set({ state: 'dismissed' })
    .where(and(eq(chartId, scope.chartId), eq(appointmentId, id), isOfferUnanswered));
  await setWaitlisted(transaction, id, false);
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

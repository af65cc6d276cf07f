import { type Appointment, SCHEDULED_STATUSES } from '@portal/domain';
import { and, eq, sql } from 'drizzle-orm';
import { recordChange } from '../../access/audit';
import type { ChartScope } from '../../access/scopes';
import type { Database } from '../../db/database';
import { earlierOffers } from '../../db/schema/earlier-times';
import { getOnlyRow } from '../../db/statements';
import { ApiError } from '../../http/api-error';
import type { Services } from '../../services';
import { lockProvider, reserveSlot } from '../appointments/provider-slots';
import { getAppointment } from '../appointments/queries';
import { applyTransition, publishAppointmentChange } from '../appointments/transition';
import { rebuildReminders } from '../notifications/reminders';
import { isOfferOfSlot, isOfferOpen, isOfferUnanswered } from './conditions';
import { closeOffers } from './slot-offers';
import { setWaitlisted } from './waitlist';

type Offer = typeof earlierOffers.$inferSelect;

/** One error for every cause, so that it reveals nothing about another patient's visit. */
function createUnavailableError(): ApiError {
  return new ApiError('offer_unavailable', 'The offer is no longer open. The visit was not moved.');
}

/** Locks the provider before the offer, in the same order as staff's changes. */
async function lockOffer(transaction: Database, scope: ChartScope, id: string): Promise<Offer> {
  const selectOffer = () =>
    transaction
      .select()
      .from(earlierOffers)
      .where(and(eq(earlierOffers.id, id), eq(earlierOffers.chartId, scope.chartId)));
  await lockProvider(transaction, scope, getOnlyRow(await selectOffer()).providerId);
  return getOnlyRow(await selectOffer().for('no key update'));
}

function moveVisit(transaction: Database, scope: ChartScope, offer: Offer): Promise<Appointment> {
  const { appointmentId, providerId, startsAt, visitStartsAt } = offer;
  return applyTransition(transaction, scope, appointmentId, {
    action: 'acceptOffer',
    async getChanges(current) {
      if (current.startsAt !== visitStartsAt || current.providerId !== providerId) {
        throw createUnavailableError();
      }
      const slot = { providerId, startsAt, durationMinutes: current.durationMinutes };
      await reserveSlot(transaction, scope, appointmentId, { ...slot, allowOverlap: false });
      return { startsAt };
    },
  }).catch((error: unknown) => {
    // The detail of `provider_overlap` describes another patient's visit.
    throw error instanceof ApiError ? createUnavailableError() : error;
  });
}

async function getMovedVisit(db: Database, scope: ChartScope, offer: Offer): Promise<Appointment> {
  const visit = await getAppointment(db, scope, offer.appointmentId);
  const holdsSlot = visit.startsAt === offer.startsAt && SCHEDULED_STATUSES.includes(visit.status);
  if (!holdsSlot) throw createUnavailableError();
  return visit;
}

/** One transaction, so a visit keeps its time unless every step succeeds. Idempotent. */
export async function acceptOffer(
  { db, live }: Pick<Services, 'db' | 'live'>,
  scope: ChartScope,
  id: string,
): Promise<Appointment> {
  const appointment = await db.transaction(async (transaction) => {
    const offer = await lockOffer(transaction, scope, id);
    if (offer.state === 'accepted') return getMovedVisit(transaction, scope, offer);
    if (offer.state !== 'open' || new Date(offer.expiresAt) <= scope.now) {
      throw createUnavailableError();
    }
    const moved = await moveVisit(transaction, scope, offer);
    await rebuildReminders(transaction, [moved], scope.now);
    await transaction
      .update(earlierOffers)
      .set({ state: 'accepted' })
      .where(eq(earlierOffers.id, id));
    await closeOffers(transaction, isOfferOfSlot(offer));
    await setWaitlisted(transaction, moved.id, false);
    return moved;
  });
  publishAppointmentChange(live, appointment);
  return appointment;
}

/** Declines an open offer, or dismisses one that has closed or expired. Idempotent. */
export async function declineOffer(
  { db, live }: Pick<Services, 'db' | 'live'>,
  scope: ChartScope,
  id: string,
): Promise<void> {
  const isOwnOffer = and(eq(earlierOffers.id, id), eq(earlierOffers.chartId, scope.chartId));
  const changedVisit = await db.transaction(async (transaction) => {
    const [visit] = await transaction
      .update(earlierOffers)
      .set({ state: sql`case when ${isOfferOpen(scope.now)} then 'declined' else 'dismissed' end` })
      .where(and(isOwnOffer, isOfferUnanswered))
      .returning({ id: earlierOffers.appointmentId, practiceId: earlierOffers.practiceId });
    if (visit) await recordChange(transaction, scope, 'appointment.declineOffer', visit.id);
    return visit;
  });
  if (changedVisit) publishAppointmentChange(live, changedVisit);
}

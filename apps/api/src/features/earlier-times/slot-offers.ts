import { addDays, getOfferExpiry, getStartOfDay } from '@portal/domain';
import { and, eq, gte, lt, type SQL, sql } from 'drizzle-orm';
import { recordChange, recordChanges } from '../../access/audit';
import { assertSubscribed } from '../../access/license';
import { createNotFoundError } from '../../access/policy';
import type { PracticeScope } from '../../access/scopes';
import { narrowToChart } from '../../access/staff-access';
import type { Database } from '../../db/database';
import { createId } from '../../db/ids';
import { earlierOffers, freedSlots } from '../../db/schema/earlier-times';
import { ApiError } from '../../http/api-error';
import type { Services } from '../../services';
import { lockProvider } from '../appointments/provider-slots';
import { publishAppointmentChange } from '../appointments/transition';
import { enqueueChartNotices } from '../notifications/chart-notices';
import { isOfferOfSlot } from './conditions';
import { listSlotCandidates } from './staff-queries';

type OfferServices = Pick<Services, 'db' | 'live'>;
type Slot = typeof freedSlots.$inferSelect;
type Offer = typeof earlierOffers.$inferInsert;

/** Runs `applyChange` under the provider's lock, which serializes it with bookings and acceptances. */
async function changeSlot(
  { db, live }: OfferServices,
  scope: PracticeScope,
  slotId: string,
  applyChange: (transaction: Database, slot: Slot) => Promise<void>,
): Promise<void> {
  const { practiceId } = scope;
  const [slot] = await db
    .select()
    .from(freedSlots)
    .where(and(eq(freedSlots.id, slotId), eq(freedSlots.practiceId, practiceId)));
  if (!slot) throw createNotFoundError('id');
  await db.transaction(async (transaction) => {
    await lockProvider(transaction, scope, slot.providerId);
    await applyChange(transaction, slot);
  });
  publishAppointmentChange(live, { id: slot.sourceAppointmentId, practiceId });
}

/** Stores or renews `offers`, with an audit row and a notice for each. */
async function sendOffers(transaction: Database, scope: PracticeScope, offers: Offer[]) {
  await transaction
    .insert(earlierOffers)
    .values(offers)
    .onConflictDoUpdate({
      target: [earlierOffers.providerId, earlierOffers.startsAt, earlierOffers.appointmentId],
      set: {
        state: 'open',
        expiresAt: sql`excluded.expires_at`,
        visitStartsAt: sql`excluded.visit_starts_at`,
      },
    });
  const changes = offers.map(({ chartId, appointmentId }) => ({
    scope: narrowToChart(scope, chartId),
    subjectId: appointmentId,
  }));
  await recordChanges(transaction, 'appointment.sendOffer', changes);
  await enqueueChartNotices(
    transaction,
    offers.map(({ chartId, appointmentId: id }) => ({
      kind: 'earlier_offer',
      chartId,
      id,
    })),
  );
}

/** Skips visits that already hold an open offer, so a repeated request notifies nobody twice. */
export function offerSlot(services: OfferServices, scope: PracticeScope, slotId: string) {
  return changeSlot(services, scope, slotId, async (transaction, slot) => {
    assertSubscribed(scope);
    const candidates = await listSlotCandidates(transaction, scope, slotId);
    if (candidates.length === 0) {
      throw new ApiError('offer_unavailable', 'No waitlisted visit can move to this slot.');
    }
    const { practiceId, providerId, startsAt } = slot;
    const expiresAt = getOfferExpiry(startsAt, scope.now);
    const terms = { practiceId, providerId, startsAt, expiresAt, state: 'open' } as const;
    const offers = candidates
      .filter(({ hasOpenOffer }) => !hasOpenOffer)
      .map(({ appointmentId, chartId, visitStartsAt }) => ({
        ...terms,
        id: createId('earlierOffer'),
        appointmentId,
        chartId,
        visitStartsAt,
      }));
    if (offers.length > 0) await sendOffers(transaction, scope, offers);
  });
}

/** The caller must hold the provider's lock. */
export async function closeOffers(transaction: Database, filter: SQL | undefined): Promise<void> {
  await transaction
    .update(earlierOffers)
    .set({ state: 'closed' })
    .where(and(filter, eq(earlierOffers.state, 'open')));
}

export function withdrawSlotOffers(services: OfferServices, scope: PracticeScope, slotId: string) {
  return changeSlot(services, scope, slotId, async (transaction, slot) => {
    await closeOffers(transaction, isOfferOfSlot(slot));
    await recordChange(transaction, scope, 'appointment.withdrawOffer', slotId);
  });
}

/** An absent provider has no free slot on `date`. The caller must hold the provider's lock. */
export async function discardDaySlots(
  transaction: Database,
  { timeZone }: PracticeScope,
  providerId: string,
  date: string,
): Promise<void> {
  const isOnDay = (table: typeof freedSlots | typeof earlierOffers) =>
    and(
      eq(table.providerId, providerId),
      gte(table.startsAt, getStartOfDay(date, timeZone)),
      lt(table.startsAt, getStartOfDay(addDays(date, 1), timeZone)),
    );
  await closeOffers(transaction, isOnDay(earlierOffers));
  await transaction.delete(freedSlots).where(isOnDay(freedSlots));
}

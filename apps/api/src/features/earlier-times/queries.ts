import type { EarlierOffer, EarlierTimes } from '@portal/domain';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { ChartScope } from '../../access/scopes';
import type { Database } from '../../db/database';
import { selectJson } from '../../db/json';
import { appointments } from '../../db/schema/appointments';
import { earlierOffers } from '../../db/schema/earlier-times';
import { practices } from '../../db/schema/practices';
import { providers } from '../../db/schema/providers';
import { bind, defineStatement, getOnlyRow, isAnyOf } from '../../db/statements';
import { isOfferedVisit, isOfferOpen, isOfferUnanswered, isSlotVacant } from './conditions';

const offerStatus = sql`case
  when ${earlierOffers.state} = 'closed' then 'unavailable'
  when ${earlierOffers.expiresAt} <= ${bind('now')} then 'expired'
  when ${providers.active} and ${practices.subscribed} and ${isSlotVacant(earlierOffers)} then 'open'
  else 'unavailable' end`;

const offerJson = selectJson({
  id: earlierOffers.id,
  appointmentId: earlierOffers.appointmentId,
  status: offerStatus,
  startsAt: earlierOffers.startsAt,
  visitStartsAt: earlierOffers.visitStartsAt,
  expiresAt: earlierOffers.expiresAt,
  providerName: providers.name,
  timeZone: practices.timeZone,
});

/** Earliest first, or null without any. Takes the parameters `chartIds` and `now`. */
export const unansweredOffers = sql`(
  select json_agg((${offerJson}) order by ${earlierOffers.startsAt}, ${earlierOffers.id})
  from ${earlierOffers}
  join ${appointments} on ${isOfferedVisit}
  join ${providers} on ${providers.id} = ${earlierOffers.providerId}
  join ${practices} on ${practices.id} = ${earlierOffers.practiceId}
  where ${isAnyOf(earlierOffers.chartId, bind('chartIds'))}
    and ${isOfferUnanswered}
    and ${earlierOffers.startsAt} > ${bind('now')})`;

const selectEarlierTimes = defineStatement((db) =>
  db
    .select({
      isWaiting: appointments.waitlisted,
      chartOffers: sql<EarlierOffer[]>`coalesce(${unansweredOffers}, '[]')`,
    })
    .from(appointments)
    .where(eq(appointments.id, bind('appointmentId')))
    .prepare('select_earlier_times'),
);

export async function getEarlierTimes(
  db: Database,
  { chartId, now }: ChartScope,
  appointmentId: string,
): Promise<EarlierTimes> {
  const { isWaiting, chartOffers } = getOnlyRow(
    await selectEarlierTimes(db).execute({ appointmentId, chartIds: [chartId], now }),
  );
  const offers = chartOffers.filter((offer) => offer.appointmentId === appointmentId);
  return { isWaiting, offers };
}

/** Returns undefined when the visit has no offer that can still be accepted. */
export async function findOpenOfferExpiry(
  db: Database,
  visit: { id: string; chartId: string },
  now: Date,
): Promise<string | undefined> {
  const [offer] = await db
    .select({ expiresAt: earlierOffers.expiresAt })
    .from(earlierOffers)
    .innerJoin(appointments, isOfferedVisit)
    .where(
      and(
        eq(earlierOffers.chartId, visit.chartId),
        eq(earlierOffers.appointmentId, visit.id),
        isOfferOpen(now),
        isSlotVacant(earlierOffers),
      ),
    )
    .orderBy(desc(earlierOffers.expiresAt))
    .limit(1);
  return offer?.expiresAt;
}

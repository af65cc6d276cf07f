import {
  type FreedSlot,
  getEarliestOfferableStart,
  type Page,
  type PageQuery,
} from '@portal/domain';
import { and, count, eq, gt, gte, lte, ne, not, sql } from 'drizzle-orm';
import type { PracticeScope } from '../../access/scopes';
import type { Database } from '../../db/database';
import { defineKeyset } from '../../db/keyset';
import { appointments } from '../../db/schema/appointments';
import { earlierOffers, freedSlots } from '../../db/schema/earlier-times';
import { charts } from '../../db/schema/patients';
import { providers } from '../../db/schema/providers';
import { isOfferedVisit, isOfferOfSlot, isOfferOpen, isSlotVacant } from './conditions';

const earliestFirst = defineKeyset(
  'asc',
  [freedSlots.startsAt, 'timestamptz'],
  [freedSlots.id, 'text'],
);

const canVisitUseSlot = and(
  eq(appointments.providerId, freedSlots.providerId),
  sql`${appointments.waitlisted}`,
  eq(appointments.status, 'confirmed'),
  gt(appointments.startsAt, freedSlots.startsAt),
  lte(appointments.durationMinutes, freedSlots.durationMinutes),
  ne(appointments.id, freedSlots.sourceAppointmentId),
);

/** A condition on `freedSlots` and their `providers`. */
function isSlotOfferable({ practiceId, now }: PracticeScope) {
  return and(
    eq(freedSlots.practiceId, practiceId),
    gte(freedSlots.startsAt, getEarliestOfferableStart(now)),
    eq(providers.active, true),
  );
}

/** A lateral subquery of the waitlisted visits that could take the current row of `freedSlots`. */
function selectCandidates(db: Database, now: Date) {
  return db
    .select({
      appointmentId: appointments.id,
      chartId: appointments.chartId,
      // Equal to `startsAt` for a confirmed visit, and not nullable.
      visitStartsAt: appointments.sortAt,
      offerExpiresAt: sql`case when ${isOfferOpen(now)} and ${isOfferedVisit}
        then ${earlierOffers.expiresAt} end`.as('offer_expires_at'),
    })
    .from(appointments)
    .innerJoin(charts, eq(charts.id, appointments.chartId))
    .leftJoin(
      earlierOffers,
      and(isOfferOfSlot(freedSlots), eq(earlierOffers.appointmentId, appointments.id)),
    )
    .where(
      and(
        canVisitUseSlot,
        not(charts.deceased),
        sql`${earlierOffers.state} is distinct from 'declined'`,
        isSlotVacant(freedSlots),
      ),
    )
    .as('candidates');
}

export function listSlotCandidates(db: Database, scope: PracticeScope, slotId: string) {
  const candidates = selectCandidates(db, scope.now);
  return db
    .select({
      appointmentId: candidates.appointmentId,
      chartId: candidates.chartId,
      visitStartsAt: candidates.visitStartsAt,
      hasOpenOffer: sql<boolean>`${candidates.offerExpiresAt} is not null`,
    })
    .from(freedSlots)
    .innerJoin(providers, eq(providers.id, freedSlots.providerId))
    .crossJoinLateral(candidates)
    .where(and(eq(freedSlots.id, slotId), isSlotOfferable(scope)));
}

export function listFreedSlots(
  db: Database,
  scope: PracticeScope,
  query: PageQuery,
): Promise<Page<FreedSlot>> {
  const candidates = selectCandidates(db, scope.now);
  // Aggregating slot by slot lets the scan stop at the end of the page.
  const waitlist = db
    .select({
      waitingCount: count().as('waiting_count'),
      offerExpiresAt: sql`max(${candidates.offerExpiresAt})`
        .mapWith(earlierOffers.expiresAt)
        .as('last_expires_at'),
    })
    .from(candidates)
    .having(gt(count(), 0))
    .as('waitlist');
  return earliestFirst.readPage(query, (page) =>
    db
      .select({
        id: freedSlots.id,
        providerName: providers.name,
        startsAt: freedSlots.startsAt,
        durationMinutes: freedSlots.durationMinutes,
        waitingCount: waitlist.waitingCount,
        offerExpiresAt: waitlist.offerExpiresAt,
        position: earliestFirst.position,
      })
      .from(freedSlots)
      .innerJoin(providers, eq(providers.id, freedSlots.providerId))
      .crossJoinLateral(waitlist)
      .where(and(isSlotOfferable(scope), earliestFirst.isAfterCursor))
      .orderBy(...earliestFirst.orderBy)
      .limit(earliestFirst.limit)
      .execute(page),
  );
}

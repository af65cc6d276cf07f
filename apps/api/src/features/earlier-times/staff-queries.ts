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
import { earlierOffers, freedSlots, waitlistEntries } from '../../db/schema/earlier-times';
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
  eq(appointments.status, 'confirmed'),
  gt(appointments.startsAt, freedSlots.startsAt),
  lte(appointments.durationMinutes, freedSlots.durationMinutes),
  ne(appointments.id, freedSlots.sourceAppointmentId),
);

/** A subquery with one row for each offerable slot and each waitlisted visit that could take it. */
function selectCandidates(db: Database, { practiceId, now }: PracticeScope) {
  return db
    .select({
      slotId: sql<string>`${freedSlots.id}`.as('slot_id'),
      appointmentId: waitlistEntries.appointmentId,
      chartId: appointments.chartId,
      // Equal to `startsAt` for a confirmed visit, and not nullable.
      visitStartsAt: appointments.sortAt,
      offerExpiresAt: sql`case when ${isOfferOpen(now)} and ${isOfferedVisit}
        then ${earlierOffers.expiresAt} end`.as('offer_expires_at'),
    })
    .from(freedSlots)
    .innerJoin(providers, eq(providers.id, freedSlots.providerId))
    .innerJoin(appointments, canVisitUseSlot)
    .innerJoin(waitlistEntries, eq(waitlistEntries.appointmentId, appointments.id))
    .innerJoin(charts, eq(charts.id, appointments.chartId))
    .leftJoin(
      earlierOffers,
      and(isOfferOfSlot(freedSlots), eq(earlierOffers.appointmentId, appointments.id)),
    )
    .where(
      and(
        eq(freedSlots.practiceId, practiceId),
        gte(freedSlots.startsAt, getEarliestOfferableStart(now)),
        eq(providers.active, true),
        not(charts.deceased),
        sql`${earlierOffers.state} is distinct from 'declined'`,
        isSlotVacant(freedSlots),
      ),
    )
    .as('candidates');
}

export function listSlotCandidates(db: Database, scope: PracticeScope, slotId: string) {
  const candidates = selectCandidates(db, scope);
  return db
    .select({
      appointmentId: candidates.appointmentId,
      chartId: candidates.chartId,
      visitStartsAt: candidates.visitStartsAt,
      hasOpenOffer: sql<boolean>`${candidates.offerExpiresAt} is not null`,
    })
    .from(candidates)
    .where(eq(candidates.slotId, slotId));
}

export function listFreedSlots(
  db: Database,
  scope: PracticeScope,
  query: PageQuery,
): Promise<Page<FreedSlot>> {
  const candidates = selectCandidates(db, scope);
  return earliestFirst.readPage(query, (page) =>
    db
      .select({
        id: freedSlots.id,
        providerName: providers.name,
        startsAt: freedSlots.startsAt,
        durationMinutes: freedSlots.durationMinutes,
        waitingCount: count(),
        offerExpiresAt: sql`max(${candidates.offerExpiresAt})`.mapWith(earlierOffers.expiresAt),
        position: earliestFirst.position,
      })
      .from(freedSlots)
      .innerJoin(candidates, eq(candidates.slotId, freedSlots.id))
      .innerJoin(providers, eq(providers.id, freedSlots.providerId))
      .where(earliestFirst.isAfterCursor)
      .groupBy(freedSlots.id, providers.name)
      .orderBy(...earliestFirst.orderBy)
      .limit(earliestFirst.limit)
      .execute(page),
  );
}

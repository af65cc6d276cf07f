import { MAX_VISIT_MINUTES, SCHEDULED_STATUSES } from '@portal/domain';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { isOneOf } from '../../db/columns';
import { appointments } from '../../db/schema/appointments';
import { earlierOffers } from '../../db/schema/earlier-times';

/** Values, or the columns of a table. */
interface SlotKey {
  providerId: SQLWrapper | string;
  startsAt: SQLWrapper | string;
}

const otherVisits = alias(appointments, 'other_visits');

export function isOfferOfSlot({ providerId, startsAt }: SlotKey): SQL {
  return sql`(${earlierOffers.providerId} = ${providerId} and ${earlierOffers.startsAt} = ${startsAt})`;
}

/** Predicts `reserveSlot` for moving the query's `appointments` row to the slot. */
export function isSlotVacant({ providerId, startsAt }: Record<keyof SlotKey, SQLWrapper>): SQL {
  return sql`not exists (
    select from ${appointments} as other_visits
    where ${otherVisits.providerId} = ${providerId}
      and ${otherVisits.id} <> ${appointments.id}
      and ${isOneOf(otherVisits.status, SCHEDULED_STATUSES)}
      and ${otherVisits.startsAt} > ${startsAt} - make_interval(mins => ${MAX_VISIT_MINUTES})
      and ${otherVisits.startsAt} < ${startsAt} + make_interval(mins => ${appointments.durationMinutes})
      and ${otherVisits.startsAt} + make_interval(mins => ${otherVisits.durationMinutes}) > ${startsAt})`;
}

/** Joins an offer to its visit, unless the visit has changed since the offer was made. */
export const isOfferedVisit = sql`(
  ${appointments.id} = ${earlierOffers.appointmentId}
  and ${appointments.status} = 'confirmed'
  and ${appointments.providerId} = ${earlierOffers.providerId}
  and ${appointments.startsAt} = ${earlierOffers.visitStartsAt})`;

export function isOfferOpen(now: SQL | Date): SQL<boolean> {
  return sql`(${earlierOffers.state} = 'open' and ${earlierOffers.expiresAt} > ${now})`;
}

/** The patient has neither answered nor dismissed the offer. */
export const isOfferUnanswered = isOneOf(earlierOffers.state, ['open', 'closed']);

import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../time/duration';
import type { EarlierOffer } from './schemas';

const OFFER_LIFETIME_MS = 2 * HOUR_MS;
const MIN_OFFER_LIFETIME_MS = 15 * MINUTE_MS;
/** The patient needs time to travel after accepting. */
const MIN_ACCEPTANCE_LEAD_MS = 30 * MINUTE_MS;

/** A slot that starts sooner leaves no time to answer and travel. */
export function getEarliestOfferableStart(now: Date): string {
  return addMilliseconds(now, MIN_OFFER_LIFETIME_MS + MIN_ACCEPTANCE_LEAD_MS);
}

export function getOfferExpiry(startsAt: string, now: Date): string {
  const remainingMs = Date.parse(startsAt) - MIN_ACCEPTANCE_LEAD_MS - now.getTime();
  return addMilliseconds(now, Math.min(OFFER_LIFETIME_MS, remainingMs));
}

/** An offer that was open when it was fetched may have expired by `now`. */
export function getOfferStatus(
  { status, expiresAt }: EarlierOffer,
  now: Date,
): EarlierOffer['status'] {
  return status === 'open' && now >= new Date(expiresAt) ? 'expired' : status;
}

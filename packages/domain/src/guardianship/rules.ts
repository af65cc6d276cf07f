import { ADULT_AGE } from '../patients/adult-age';
import type { Relationship } from '../patients/schemas';
import { addMilliseconds, DAY_MS } from '../time/duration';
import { getBirthday } from '../time/plain-date';
import { getStartOfDay } from '../time/zoned-time';
import { ALLOWED, type Verdict } from '../verdict';

const NOTICE_PERIOD_MS = 30 * DAY_MS;

interface AgeTerms {
  dateOfBirth: string;
  timeZone: string;
}

export interface GuardianshipTerms extends AgeTerms {
  /** The age at which the practice ends `child` grants. */
  childAccessEndAge: number;
}

function getBirthdayInstant(terms: AgeTerms, age: number): string {
  return getStartOfDay(getBirthday(terms.dateOfBirth, age), terms.timeZone);
}

function isAdult(terms: AgeTerms, now: Date): boolean {
  return now >= new Date(getBirthdayInstant(terms, ADULT_AGE));
}

export function getDefaultRelationship(terms: AgeTerms, now: Date): Relationship {
  return isAdult(terms, now) ? 'self' : 'child';
}

/** Returns null for a grant that lasts until it is revoked. */
export function getGrantEnd(relationship: Relationship, terms: GuardianshipTerms): string | null {
  return relationship === 'child' ? getBirthdayInstant(terms, terms.childAccessEndAge) : null;
}

export function evaluateRelationship(
  relationship: Relationship,
  terms: GuardianshipTerms,
  now: Date,
): Verdict<'relationship_not_allowed'> {
  const endsAt = getGrantEnd(relationship, terms);
  return endsAt === null || now < new Date(endsAt)
    ? ALLOWED
    : { allowed: false, reason: 'relationship_not_allowed' };
}

/** An active `child` grant that ends at or before this instant is in its notice period. */
export function getGrantNoticeCutoff(now: Date): string {
  return addMilliseconds(now, NOTICE_PERIOD_MS);
}

/** Only the owner of a record may see other accounts named, and revoke their access. */
export function isRecordOwner(
  grant: AgeTerms & { relationship: Relationship },
  now: Date,
): boolean {
  return grant.relationship === 'self' && isAdult(grant, now);
}

import { getBirthday } from '../time/plain-date';
import { getStartOfDay } from '../time/zoned-time';
import { ALLOWED, type Verdict } from '../verdict';
import { ADULT_AGE } from './adult-age';
import type { Relationship } from './schemas';

export interface GuardianshipTerms {
  dateOfBirth: string;
  timeZone: string;
  /** The age at which the practice ends `child` grants. */
  childAccessEndAge: number;
}

function getBirthdayInstant(terms: GuardianshipTerms, age: number): string {
  return getStartOfDay(getBirthday(terms.dateOfBirth, age), terms.timeZone);
}

export function getDefaultRelationship(terms: GuardianshipTerms, now: Date): Relationship {
  return now < new Date(getBirthdayInstant(terms, ADULT_AGE)) ? 'child' : 'self';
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

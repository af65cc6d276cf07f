import { type AgeTerms, isAdult } from '../patients/guardianship';
import type { Relationship } from '../patients/schemas';
import { addMilliseconds, DAY_MS } from '../time/duration';

const NOTICE_PERIOD_MS = 30 * DAY_MS;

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

import { sql } from 'drizzle-orm';
import type { PracticeScope } from '../../access/scopes';
import type { Database } from '../../db/database';
import { appointments } from '../../db/schema/appointments';
import { auditEvents } from '../../db/schema/audit';
import { aggregateByBucket, type Timeline } from './buckets';

export const EMPTY_VISIT_COUNTS = {
  attended: 0,
  attendedInPerson: 0,
  noShow: 0,
  withoutOutcome: 0,
  preregistered: 0,
  selfCheckedIn: 0,
};

const isImportedHistory = sql`(visit.request_hash is null and visit.created_at > visit.starts_at)`;

/**
 * Matching on `checked_in_at` ignores a check-in that was undone. OFFSET 0 keeps this an index
 * lookup, where the planner could otherwise hash the whole trail.
 */
const isSelfCheckedIn = sql`exists (
  select from ${auditEvents} as event
  where event.practice_id = visit.practice_id and event.occurred_at = visit.checked_in_at
    and event.subject_id = visit.id and event.action = 'appointment.checkIn'
  offset 0)`;

export function countVisits(db: Database, { practiceId, now }: PracticeScope, timeline: Timeline) {
  return aggregateByBucket<typeof EMPTY_VISIT_COUNTS>(db, timeline, {
    facts: sql`
      select sort_at as occurred_at, status, cancel_cause, prereg_status,
        status in ('checked_in', 'completed') as is_attended,
        visit_type = 'in_person' as is_in_person,
        ${isSelfCheckedIn} as is_self_checked_in
      from ${appointments} as visit
      where practice_id = ${practiceId} and starts_at is not null and not ${isImportedHistory}`,
    aggregates: sql`
      count(*) filter (where is_attended) as "attended",
      count(*) filter (where is_attended and is_in_person) as "attendedInPerson",
      count(*) filter (where cancel_cause = 'no_show') as "noShow",
      count(*) filter (
        where not is_attended and status <> 'cancelled' and occurred_at <= ${now}
      ) as "withoutOutcome",
      count(*) filter (where is_attended and prereg_status <> 'not_started') as "preregistered",
      count(*) filter (where is_attended and is_self_checked_in) as "selfCheckedIn"`,
  });
}

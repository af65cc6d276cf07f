import {
  OPEN_REQUEST_STATUSES,
  type Page,
  type PageQuery,
  type StaffAppointment,
} from '@portal/domain';
import { sql } from 'drizzle-orm';
import type { PracticeScope } from '../../access/scopes';
import { isOneOf } from '../../db/columns';
import type { Database } from '../../db/database';
import { defineKeyset } from '../../db/keyset';
import { appointments } from '../../db/schema/appointments';
import { bind } from '../../db/statements';
import { readStaffAppointmentPage } from './staff-queries';

export const isOpenRequest = isOneOf(appointments.status, OPEN_REQUEST_STATUSES);

/** A request to cancel still holds the windows of an earlier request, which no longer apply. */
const requestedWindows = sql`
  jsonb_to_recordset(${appointments.preferredWindows}) as preferred ("from" timestamptz, "to" timestamptz)
  where ${appointments.status} <> 'cancel_requested'`;

const lastWindowEnd = sql`(select max(preferred."to") from ${requestedWindows})`;
const nextWindowStart = sql`(
  select min(preferred."from") filter (where preferred."to" > ${bind('now')})
  from ${requestedWindows})`;

/** 0 where `isRequestOverdue` is true, otherwise 1. */
const overdueRank = sql`
  case when least(${appointments.startsAt}, ${lastWindowEnd}) <= ${bind('now')} then 0 else 1 end`;

/** A request for the first available time has no date, so it is due a day after its creation. */
const dueAt = sql`coalesce(
  least(${appointments.startsAt}, ${nextWindowStart}),
  ${appointments.createdAt} + interval '24 hours')`;

const mostUrgentFirst = defineKeyset(
  'asc',
  [overdueRank, 'bigint'],
  [dueAt, 'timestamptz'],
  [appointments.id, 'text'],
);

export function listOpenRequests(
  db: Database,
  scope: PracticeScope,
  query: PageQuery,
): Promise<Page<StaffAppointment>> {
  return readStaffAppointmentPage(
    db,
    scope,
    { keyset: mostUrgentFirst, filter: isOpenRequest },
    query,
  );
}

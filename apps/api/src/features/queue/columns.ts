import { SCHEDULED_STATUSES } from '@portal/domain';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { isOneOf } from '../../db/columns';
import { appointments } from '../../db/schema/appointments';
import { practices } from '../../db/schema/practices';
import { providers } from '../../db/schema/providers';

/** Drizzle skips the decoder for NULL, so a sentinel stands for an absent field. */
const ABSENT = -1;

function decodeCount(value: number | undefined): number | undefined {
  return value === ABSENT ? undefined : value;
}

/** For a row selected as JSON, on which Drizzle runs no column decoder. Changes `row` itself. */
export function decodeQueueFields<Row extends { peopleAhead?: number; delayMinutes?: number }>(
  row: Row,
): Row {
  row.peopleAhead = decodeCount(row.peopleAhead);
  row.delayMinutes = decodeCount(row.delayMinutes);
  return row;
}

/** PostgreSQL evaluates `count` only for the rows that meet `condition`. */
function selectCountIf(condition: SQL, count: SQLWrapper): SQL<number | undefined> {
  return sql`case when ${condition} then ${count} else ${sql.raw(String(ABSENT))} end`.mapWith(
    decodeCount,
  );
}

export function toPracticeDate(instant: SQLWrapper): SQL {
  return sql`(${instant}::timestamptz at time zone ${practices.timeZone})::date`;
}

/** Compares by start and then by id, which is the order of the staff's list for a day. */
const earlierWaitingCount = sql`(
  select count(*)::int from ${appointments} as earlier
  where earlier.provider_id = ${appointments.providerId}
    and earlier.starts_at >= date_trunc('day', ${appointments.startsAt}, ${practices.timeZone})
    and (earlier.starts_at, earlier.id) < (${appointments.startsAt}, ${appointments.id})
    and earlier.status = 'checked_in' and earlier.called_at is null)`;

/** The queue fields of an Appointment. The query must join `providers` and `practices`. */
export const queueColumns = {
  peopleAhead: selectCountIf(
    sql`${appointments.status} = 'checked_in' and ${appointments.calledAt} is null`,
    earlierWaitingCount,
  ),
  delayMinutes: selectCountIf(
    sql`${providers.delayMinutes} > 0
      and ${providers.delayDate} = ${toPracticeDate(appointments.startsAt)}
      and ${isOneOf(appointments.status, SCHEDULED_STATUSES)} and ${appointments.calledAt} is null`,
    providers.delayMinutes,
  ),
};

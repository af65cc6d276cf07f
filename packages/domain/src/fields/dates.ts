import * as v from 'valibot';
import { isValidPlainDate } from '../time/plain-date';
import { isValidTimeZone } from '../time/zoned-time';
import { failWith } from './field-errors';
import { createRequiredTextSchema } from './text';

const TIME_WITH_OFFSET = /^T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d+)?)?(Z|[+-][01]\d:[0-5]\d)$/;

export const PlainDateSchema = v.pipe(
  createRequiredTextSchema(64),
  v.check(isValidPlainDate, failWith('invalid_date')),
  v.description('A calendar date, YYYY-MM-DD.'),
);

/** An instant in a request. Any UTC offset is accepted; the output is in UTC. */
export const InstantInputSchema = v.pipe(
  createRequiredTextSchema(64),
  v.check(
    (text) => isValidPlainDate(text.slice(0, 10)) && TIME_WITH_OFFSET.test(text.slice(10)),
    failWith('invalid_instant'),
  ),
  v.description('An ISO 8601 date and time with a UTC offset, such as 2027-03-04T14:30:00Z.'),
  v.transform((text) => new Date(text).toISOString()),
);

/** An instant in a response: ISO 8601, in UTC. */
export const InstantSchema = v.pipe(v.string(), v.isoTimestamp());

export const TimeZoneSchema = v.pipe(
  createRequiredTextSchema(64),
  v.check(isValidTimeZone, failWith('invalid_time_zone')),
);

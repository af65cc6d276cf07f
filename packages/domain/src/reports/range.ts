import { addDays, splitPlainDate } from '../time/plain-date';
import type { ReportQuery } from './schemas';

export const MAX_REPORT_DAYS = 366;
const SUNDAY = 0;

/** Both dates are inclusive. */
export type ReportRange = Pick<ReportQuery, 'from' | 'to'>;

export function isReportRangeTooLong({ from, to }: ReportRange): boolean {
  return to >= addDays(from, MAX_REPORT_DAYS);
}

/** Returns the first date of the day, week or month that contains `date`. */
export function getIntervalStart(date: string, interval: ReportQuery['interval']): string {
  switch (interval) {
    case 'day':
      return date;
    case 'week':
      return addDays(date, SUNDAY - new Date(date).getUTCDay());
    case 'month':
      return addDays(date, 1 - splitPlainDate(date).day);
  }
}

/** Splits a range into calendar intervals. The first and the last are clipped to the range. */
export function splitReportRange({ from, to, interval }: ReportQuery): ReportRange[] {
  const buckets: ReportRange[] = [];
  for (let date = from; date <= to; date = addDays(date, 1)) {
    const lastBucket = buckets.at(-1);
    if (lastBucket && getIntervalStart(date, interval) !== date) lastBucket.to = date;
    else buckets.push({ from: date, to: date });
  }
  return buckets;
}

import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../time/duration';
import { toInstant, toWallTime, type WallTime } from '../time/zoned-time';
import { createDayPartWindow, type PreferredWindow } from './preferred-windows';
import type { Appointment } from './schemas';
import { MAX_VISIT_MINUTES } from './staff-schemas';
import { SCHEDULED_STATUSES } from './transitions';

/** Staff may record a visit that began earlier in the day. An older start is a typing error. */
export const MAX_BACKDATING_HOURS = 12;
const START_GRANULARITY_MS = 5 * MINUTE_MS;

type Visit = Pick<Appointment, 'status' | 'startsAt' | 'durationMinutes'>;

export function exceedsBackdatingLimit(startsAt: string, now: Date): boolean {
  return now.getTime() - Date.parse(startsAt) > MAX_BACKDATING_HOURS * HOUR_MS;
}

/** Returns undefined for a wall time that a daylight saving transition skips. */
export function findExactInstant(wallTime: WallTime, timeZone: string): string | undefined {
  const instant = toInstant(wallTime, timeZone);
  return toWallTime(instant, timeZone).time === wallTime.time ? instant : undefined;
}

/** Canceling a provider's day excludes the patients who were already called in. */
export function isCanceledWithDay({ status, calledAt }: Pick<Appointment, 'status' | 'calledAt'>) {
  return SCHEDULED_STATUSES.includes(status) && calledAt === null;
}

/** Limits a window of several days to the daytime hours of its first remaining day. */
export function clampWindowToDay(
  window: PreferredWindow,
  timeZone: string,
  now: Date,
): PreferredWindow {
  const firstDate = toWallTime(window.from, timeZone).date;
  if (firstDate === toWallTime(window.to, timeZone).date) return window;
  const today = toWallTime(now, timeZone).date;
  const daytime = createDayPartWindow(today > firstDate ? today : firstDate, 'anyTime', timeZone);
  return {
    from: window.from > daytime.from ? window.from : daytime.from,
    to: window.to < daytime.to ? window.to : daytime.to,
  };
}

function roundUpStart(instant: string): string {
  const stepCount = Math.ceil(Date.parse(instant) / START_GRANULARITY_MS);
  return new Date(stepCount * START_GRANULARITY_MS).toISOString();
}

/** Merges adjacent and overlapping visits into intervals. `visits` must be sorted by start. */
export function listBookedIntervals(visits: Visit[]): PreferredWindow[] {
  const intervals: PreferredWindow[] = [];
  for (const { status, startsAt, durationMinutes } of visits) {
    if (startsAt === null || !SCHEDULED_STATUSES.includes(status)) continue;
    const endsAt = addMilliseconds(startsAt, durationMinutes * MINUTE_MS);
    const previous = intervals.at(-1);
    if (!previous || previous.to < startsAt) intervals.push({ from: startsAt, to: endsAt });
    else if (previous.to < endsAt) previous.to = endsAt;
  }
  return intervals;
}

/** Lists back-to-back start instants, from `now` on, that fit in `window` between `visits`. */
export function listFreeTimes(
  window: PreferredWindow,
  visits: Visit[],
  durationMinutes: number,
  now: Date,
): string[] {
  if (durationMinutes < 1 || durationMinutes > MAX_VISIT_MINUTES) return [];
  const bookedIntervals = listBookedIntervals(visits);
  const freeTimes: string[] = [];
  let startsAt = roundUpStart(window.from);
  while (startsAt < window.to) {
    const endsAt = addMilliseconds(startsAt, durationMinutes * MINUTE_MS);
    const overlap = bookedIntervals.find(({ from, to }) => from < endsAt && to > startsAt);
    if (!overlap && endsAt <= window.to && new Date(startsAt) >= now) freeTimes.push(startsAt);
    startsAt = roundUpStart(overlap?.to ?? endsAt);
  }
  return freeTimes;
}

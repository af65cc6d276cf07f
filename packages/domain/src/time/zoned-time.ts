import { DAY_MS, MINUTE_MS } from './duration';

// Built on Intl.DateTimeFormat alone: date libraries fail on some zone names under Hermes.

export interface WallTime {
  /** YYYY-MM-DD */
  date: string;
  /** HH:mm */
  time: string;
}

// Constructing a formatter costs far more than using one.
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function createFormatter(timeZone: string): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat('en-US', {
    timeZone,
    hourCycle: 'h23',
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
  });
}

/** Accepts IANA names only. Abbreviations such as EST would ignore daylight saving time. */
export function isValidTimeZone(timeZone: string): boolean {
  if (timeZone !== 'UTC' && !timeZone.includes('/')) return false;
  try {
    createFormatter(timeZone);
    return true;
  } catch {
    return false;
  }
}

export function toWallTime(instant: Date | string, timeZone: string): WallTime {
  const formatter = formattersByTimeZone.get(timeZone) ?? createFormatter(timeZone);
  formattersByTimeZone.set(timeZone, formatter);
  const parts = formatter.formatToParts(new Date(instant));
  const getPart = (type: Intl.DateTimeFormatPartTypes) =>
    parts.find((part) => part.type === type)?.value ?? '';
  return {
    date: `${getPart('year')}-${getPart('month')}-${getPart('day')}`,
    time: `${getPart('hour')}:${getPart('minute')}`,
  };
}

function parseAsUtc({ date, time }: WallTime): number {
  return Date.parse(`${date}T${time}:00Z`);
}

function getOffsetMs(epochMs: number, timeZone: string): number {
  const wholeMinuteMs = Math.floor(epochMs / MINUTE_MS) * MINUTE_MS;
  return parseAsUtc(toWallTime(new Date(epochMs), timeZone)) - wholeMinuteMs;
}

/**
 * Returns the ISO 8601 instant of a wall time. Like Temporal's default, a repeated time resolves
 * to its first occurrence and a skipped time moves forward by the length of the gap.
 */
export function toInstant(wallTime: WallTime, timeZone: string): string {
  const wallMs = parseAsUtc(wallTime);
  const offsetBeforeMs = getOffsetMs(wallMs - DAY_MS, timeZone);
  const offsetAfterMs = getOffsetMs(wallMs + DAY_MS, timeZone);
  const matchingOffsetMs = [offsetBeforeMs, offsetAfterMs].find(
    (offsetMs) => getOffsetMs(wallMs - offsetMs, timeZone) === offsetMs,
  );
  return new Date(wallMs - (matchingOffsetMs ?? offsetBeforeMs)).toISOString();
}

/** Returns every instant of a wall time: none for a skipped time, and two for a repeated one. */
export function listInstants(wallTime: WallTime, timeZone: string): string[] {
  const wallMs = parseAsUtc(wallTime);
  const offsetsMs = [wallMs - DAY_MS, wallMs + DAY_MS].map((ms) => getOffsetMs(ms, timeZone));
  return [...new Set(offsetsMs)]
    .filter((offsetMs) => getOffsetMs(wallMs - offsetMs, timeZone) === offsetMs)
    .map((offsetMs) => new Date(wallMs - offsetMs).toISOString());
}

export function getStartOfDay(date: string, timeZone: string): string {
  return toInstant({ date, time: '00:00' }, timeZone);
}

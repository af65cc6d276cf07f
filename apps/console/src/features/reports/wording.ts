import type { ReportRange } from '@portal/domain';

const NO_DATA = 'No data';
const MINUTES_PER_HOUR = 60;
const SHORT_DATE = new Intl.DateTimeFormat('en-US', {
  month: 'short',
  day: 'numeric',
  timeZone: 'UTC',
});
const FULL_DATE = new Intl.DateTimeFormat('en-US', { dateStyle: 'medium', timeZone: 'UTC' });

export function formatNumber(value: number): string {
  return value.toLocaleString('en-US');
}

export function formatPercent(percent: number | null): string {
  return percent === null ? NO_DATA : `${percent}%`;
}

/** "45 min", "3 h" or "26 h 5 min" */
export function formatMinutes(totalMinutes: number | null): string {
  if (totalMinutes === null) return NO_DATA;
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Charts plot hours, so that the ticks of their axes are round durations. */
export function toHours(minutes: number | null): number | null {
  return minutes === null ? null : minutes / MINUTES_PER_HOUR;
}

export function formatHours(hours: number): string {
  return formatMinutes(Math.round(hours * MINUTES_PER_HOUR));
}

/** "Jan 3 – 9" */
export function formatShortRange({ from, to }: ReportRange): string {
  return SHORT_DATE.formatRange(new Date(from), new Date(to));
}

/** "Jan 3 – 9, 2027" */
export function formatRange({ from, to }: ReportRange): string {
  return FULL_DATE.formatRange(new Date(from), new Date(to));
}

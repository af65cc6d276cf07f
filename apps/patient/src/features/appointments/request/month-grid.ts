import { addDays, splitPlainDate } from '@portal/domain';

const DAYS_PER_WEEK = 7;
/** Every month gets the maximum, so that the controls stay still while the patient pages. */
const WEEK_COUNT = 6;

/** The instant at which to format a plain date, in the UTC zone. */
export function toUtcNoon(date: string): string {
  return `${date}T12:00:00Z`;
}

/** Returns the first day of the month that lies `monthOffset` months after `date`. */
export function getMonthStart(date: string, monthOffset = 0): string {
  const { year, month } = splitPlainDate(date);
  return new Date(Date.UTC(year, month - 1 + monthOffset)).toISOString().slice(0, 10);
}

/** Returns the dates from Sunday to Saturday of the week that contains `date`. */
export function listWeekDates(date: string): string[] {
  const weekdayIndex = new Date(toUtcNoon(date)).getUTCDay();
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDays(date, index - weekdayIndex));
}

export function listMonthWeeks(monthStart: string): string[][] {
  return Array.from({ length: WEEK_COUNT }, (_, index) =>
    listWeekDates(addDays(monthStart, index * DAYS_PER_WEEK)),
  );
}

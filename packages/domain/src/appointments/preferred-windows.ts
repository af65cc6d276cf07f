import * as v from 'valibot';
import { InstantInputSchema, InstantSchema } from '../fields/dates';
import { failWith, type FieldError } from '../fields/field-errors';
import { toInstant, toWallTime } from '../time/zoned-time';

export const MAX_PREFERRED_WINDOWS = 3;

export const PreferredWindowSchema = v.object({ from: InstantSchema, to: InstantSchema });
export type PreferredWindow = v.InferOutput<typeof PreferredWindowSchema>;

export const PreferredWindowsInputSchema = v.pipe(
  v.array(
    v.pipe(
      v.object({ from: InstantInputSchema, to: InstantInputSchema }),
      v.check(({ from, to }) => from < to, failWith('reversed_window')),
    ),
  ),
  v.maxLength(MAX_PREFERRED_WINDOWS, failWith('too_many')),
  v.description('An empty list means the first available time.'),
);

export function hasWindowPassed(window: PreferredWindow, now: Date): boolean {
  return new Date(window.to) <= now;
}

export function listPastWindowErrors(windows: PreferredWindow[], now: Date): FieldError[] {
  return windows.flatMap((window, index) =>
    hasWindowPassed(window, now)
      ? [{ field: `preferredWindows.${index}`, code: 'past_window' }]
      : [],
  );
}

export const DAY_PARTS = ['morning', 'afternoon', 'evening', 'anyTime'] as const;
export type DayPart = (typeof DAY_PARTS)[number];

const DAY_PART_HOURS: Record<DayPart, { from: string; to: string }> = {
  morning: { from: '08:00', to: '12:00' },
  afternoon: { from: '12:00', to: '17:00' },
  evening: { from: '17:00', to: '20:00' },
  anyTime: { from: '08:00', to: '20:00' },
};

export function createDayPartWindow(
  date: string,
  dayPart: DayPart,
  timeZone: string,
): PreferredWindow {
  const hours = DAY_PART_HOURS[dayPart];
  return {
    from: toInstant({ date, time: hours.from }, timeZone),
    to: toInstant({ date, time: hours.to }, timeZone),
  };
}

/** Returns undefined for a window with other bounds, which API clients are free to send. */
export function findDayPart(window: PreferredWindow, timeZone: string): DayPart | undefined {
  const from = toWallTime(window.from, timeZone);
  const to = toWallTime(window.to, timeZone);
  if (from.date !== to.date) return undefined;
  return DAY_PARTS.find(
    (dayPart) =>
      DAY_PART_HOURS[dayPart].from === from.time && DAY_PART_HOURS[dayPart].to === to.time,
  );
}

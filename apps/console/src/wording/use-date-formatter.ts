import { MINUTE_MS, toWallTime } from '@portal/domain';
import { useMemo } from 'react';
import { useStaff } from '../session/staff-context';
import { useNow } from '../session/use-now';

function createFormat(timeZone: string, options: Intl.DateTimeFormatOptions) {
  const formatter = new Intl.DateTimeFormat('en-US', { ...options, timeZone });
  return (instant: string) => formatter.format(new Date(instant));
}

function createDateFormatter(timeZone: string, now: Date) {
  const today = toWallTime(now, timeZone).date;
  const formatTime = createFormat(timeZone, { timeStyle: 'short' });
  const formatDate = createFormat(timeZone, { dateStyle: 'medium' });
  return {
    timeZone,
    /** YYYY-MM-DD */
    today,
    /** "9:30 AM" */
    formatTime,
    /** "Jan 7, 2027" */
    formatDate,
    /** "Today, 9:30 AM" or "Jan 7, 2027, 9:30 AM" */
    formatDateTime: (instant: string) => {
      const isToday = toWallTime(instant, timeZone).date === today;
      return `${isToday ? 'Today' : formatDate(instant)}, ${formatTime(instant)}`;
    },
    /** "Jun 12, 1940", from YYYY-MM-DD, which parses as midnight UTC. */
    formatPlainDate: createFormat('UTC', { dateStyle: 'medium' }),
    /** "Thursday, January 7", from YYYY-MM-DD. */
    formatPlainDay: createFormat('UTC', { weekday: 'long', month: 'long', day: 'numeric' }),
    /** The time since `instant`: "11 min", "2 h 5 min" or "3 days". */
    formatElapsed: (instant: string) => {
      const minutes = Math.max(0, Math.round((now.getTime() - Date.parse(instant)) / MINUTE_MS));
      const hours = Math.floor(minutes / 60);
      if (hours === 0) return `${minutes} min`;
      return hours < 48 ? `${hours} h ${minutes % 60} min` : `${Math.floor(hours / 24)} days`;
    },
  };
}

export type DateFormatter = ReturnType<typeof createDateFormatter>;

/** Formats in the practice's time zone and by the server's clock. Call it per list, not per row. */
export function useDateFormatter(): DateFormatter {
  const { timeZone } = useStaff().profile.practice;
  const now = useNow();
  return useMemo(() => createDateFormatter(timeZone, now), [timeZone, now]);
}

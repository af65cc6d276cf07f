import { type PreferredWindow, toWallTime } from '@portal/domain';
import type { DateFormatter } from '../../wording/use-date-formatter';

export const VISIT_TYPE_LABELS = { in_person: 'In person', phone: 'Phone' };

/** "Tuesday, February 2" and "8:00 AM – 12:00 PM" */
export function describeWindow({ from, to }: PreferredWindow, formatter: DateFormatter) {
  const { timeZone, formatPlainDay, formatTime, formatDateTime } = formatter;
  const { date } = toWallTime(from, timeZone);
  const end = toWallTime(to, timeZone).date === date ? formatTime(to) : formatDateTime(to);
  return { day: formatPlainDay(date), hours: `${formatTime(from)} – ${end}` };
}

/** "10:00 AM on Feb 2, 2027" */
export function describeStart(startsAt: string, { formatTime, formatDate }: DateFormatter): string {
  return `${formatTime(startsAt)} on ${formatDate(startsAt)}`;
}

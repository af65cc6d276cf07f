import { type Appointment, findDayPart, type PreferredWindow } from '@portal/domain';
import type { TFunction } from 'i18next';
import type { DateFormatter } from '../../locales/date-formatter';

/** "You asked for Tue, Feb 9 (morning) or Wed, Feb 10 (any time)" */
export function describePreferredWindows(
  t: TFunction,
  { formatInstant }: DateFormatter,
  { preferredWindows, practice: { timeZone } }: Appointment,
): string {
  function describeWindow(preferredWindow: PreferredWindow): string {
    const { from, to } = preferredWindow;
    const day = formatInstant('shortDay', from, timeZone);
    const dayPart = findDayPart(preferredWindow, timeZone);
    if (dayPart) return t(`appointments.askedFor.${dayPart}`, { day });

    const lastDay = formatInstant('shortDay', to, timeZone);
    if (lastDay !== day) return t('appointments.askedFor.days', { from: day, to: lastDay });
    return t('appointments.askedFor.hours', {
      day,
      from: formatInstant('time', from, timeZone),
      to: formatInstant('zonedTime', to, timeZone),
    });
  }

  if (preferredWindows.length === 0) return t('appointments.askedFor.firstAvailable');
  const windows = preferredWindows.map(describeWindow).join(t('appointments.askedFor.separator'));
  return t('appointments.askedFor.windows', { windows });
}

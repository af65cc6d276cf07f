import { addDays, DATE_LOCALES, type Language, splitPlainDate, toWallTime } from '@portal/domain';
import type { TFunction } from 'i18next';

const DATE_STYLES = {
  time: { hour: 'numeric', minute: '2-digit' },
  zonedTime: { hour: 'numeric', minute: '2-digit', timeZoneName: 'short' },
  day: { weekday: 'long', month: 'long', day: 'numeric' },
  dayWithYear: { weekday: 'long', month: 'long', day: 'numeric', year: 'numeric' },
  shortDay: { weekday: 'short', month: 'short', day: 'numeric' },
  shortDayWithYear: { month: 'short', day: 'numeric', year: 'numeric' },
  month: { month: 'short' },
  monthWithYear: { month: 'long', year: 'numeric' },
  weekdayInitial: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

// Constructing a formatter costs milliseconds on a phone, and lists format many dates.
const formattersByKey = new Map<string, Intl.DateTimeFormat>();

/** Every method takes the practice's time zone, so that the device's zone never matters. */
export function createDateFormatter(language: Language, t: TFunction, now: Date) {
  function formatInstant(style: keyof typeof DATE_STYLES, instant: string, timeZone: string) {
    const key = `${language} ${style} ${timeZone}`;
    const formatter =
      formattersByKey.get(key) ??
      new Intl.DateTimeFormat(DATE_LOCALES[language], { ...DATE_STYLES[style], timeZone });
    formattersByKey.set(key, formatter);
    // ICU versions disagree on the kind of space before AM and PM.
    return formatter.format(new Date(instant)).replace(/\s/g, ' ');
  }

  /** "Today", "Tomorrow", "Yesterday" or the date, with its year when that is not this year. */
  function formatDay(instant: string, timeZone: string, style: 'day' | 'shortDay' = 'day'): string {
    const { date } = toWallTime(instant, timeZone);
    const today = toWallTime(now, timeZone).date;
    if (date === today) return t('dates.today');
    if (date === addDays(today, 1)) return t('dates.tomorrow');
    if (date === addDays(today, -1)) return t('dates.yesterday');
    const isThisYear = splitPlainDate(date).year === splitPlainDate(today).year;
    const day = formatInstant(isThisYear ? style : `${style}WithYear`, instant, timeZone);
    // Intl writes Spanish weekdays in lowercase, and a day usually starts its line.
    return day.charAt(0).toUpperCase() + day.slice(1);
  }

  return {
    formatInstant,
    formatDay,
    /** "Today, 9:30 AM EST" */
    formatDayAndTime: (instant: string, timeZone: string): string =>
      t('dates.dayAndTime', {
        day: formatDay(instant, timeZone, 'shortDay'),
        time: formatInstant('zonedTime', instant, timeZone),
      }),
    /** "Jan 1, 2015", for a date without a time zone, such as a birth date. */
    formatPlainDate: (date: string): string => {
      const { year, day } = splitPlainDate(date);
      const month = formatInstant('month', `${date.slice(0, 7)}-15T00:00:00Z`, 'UTC');
      return t('dates.plainDate', { month, day, year });
    },
  };
}

export type DateFormatter = ReturnType<typeof createDateFormatter>;

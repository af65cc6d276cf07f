import { InvalidRowError } from '../../errors';
import { removeNumberFormatting } from './identifiers';
import type { SourceValue } from './text';

export interface WrittenTime {
  /** HH:mm */
  time: string;
  seconds: number;
  /** A UTC offset as ±HH:mm, or an uppercase abbreviation such as EST. */
  zone?: string;
}

const MAX_DATE_TIME_LENGTH = 80;
const TIME_START = /(?:^|,? (?:at |- )?|(?<=\d)T)(?=\d\d?(?::\d\d| ?[ap]\.?m\b))/i;
const TIME =
  /^(\d\d?)(?:[:.h]?(\d\d)(?::(\d\d)(?:[.,]\d+)?)?)? ?(?:([ap])\.? ?m?\.?)? ?(z|[a-z]{1,3}t|utc|(?:utc|gmt)?[+-]\d\d(?::?\d\d)?)?$/i;
/** Without a date, 09:00-09:30 is a range and not a time with a UTC offset. */
const TIME_RANGE = /^\d\d?:?\d\d ?([ap]m ?)?-[\d:]+$/i;
/** A schedule that says 2:30 more often means the afternoon than the 24-hour time. */
const AMBIGUOUS_TIME = /^[1-5][:.]?\d\d$/;

/** Splits text that holds a date, a time or both. A missing part is empty. */
export function splitDateTime(text: string): { dateText: string; timeText: string } {
  const boundedText = text.slice(0, MAX_DATE_TIME_LENGTH);
  const match = TIME_START.exec(boundedText);
  if (!match) return { dateText: boundedText, timeText: '' };
  return {
    dateText: boundedText.slice(0, match.index),
    timeText: boundedText.slice(match.index + match[0].length),
  };
}

function normalizeZone(zone: string): string {
  if (/^(z|utc|gmt)$/i.test(zone)) return '+00:00';
  const [, hours, minutes = '00'] = /([+-]\d\d):?(\d\d)?/.exec(zone) ?? [];
  return hours ? `${hours}:${minutes}` : zone.toUpperCase();
}

/** Reads 14:30, 2:30 PM, 2pm, 1430 or 14:30:00-05:00. */
function parseWrittenTime(text: string): WrittenTime | undefined {
  const [, hourText, minute, second = '0', meridiem, zone] = TIME.exec(text) ?? [];
  // 0.25 is a spreadsheet's fraction of a day, not 00:25.
  if (!hourText || (!minute && !meridiem) || text.startsWith('0.')) return undefined;
  const writtenHour = Number(hourText);
  if (writtenHour > (meridiem ? 12 : 23) || Number(minute) > 59 || Number(second) > 59) {
    return undefined;
  }
  const meridiemHours = meridiem?.toLowerCase() === 'p' ? 12 : 0;
  const hour = meridiem ? (writtenHour % 12) + meridiemHours : writtenHour;
  return {
    time: `${String(hour).padStart(2, '0')}:${minute ?? '00'}`,
    seconds: Number(second),
    zone: zone && normalizeZone(zone),
  };
}

export function readTime({ label, text }: SourceValue): WrittenTime {
  if (AMBIGUOUS_TIME.test(text)) throw new InvalidRowError(`${label} needs AM or PM.`);
  const time = parseWrittenTime(splitDateTime(text).timeText || removeNumberFormatting(text));
  if (time && !TIME_RANGE.test(text)) return time;
  throw new InvalidRowError(`${label} needs a time of day, such as 2:30 PM.`);
}

/** Reads 30, 30 min, 1.5 hours, 1h 30m or 0:30. Returns NaN for other text. */
export function parseDurationMinutes(text: string): number {
  const match =
    /^(\d\d?):(\d\d)(?::00)?$/.exec(text) ??
    /^(?:([\d.]{1,6}) ?h(?:ou)?r?s?)? ?(?:([\d.]{1,6}) ?(?:m|mins?\.?|minutes?)?)?$/i.exec(text);
  return match ? Number(match[1] ?? 0) * 60 + Number(match[2] ?? 0) : NaN;
}

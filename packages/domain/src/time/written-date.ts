import { normalizeIdentifier } from '../fields/text';
import { isValidPlainDate, splitPlainDate } from './plain-date';

const MONTH_FIRST_COUNTRIES = ['US', 'AS', 'CA', 'FM', 'GU', 'MH', 'MP', 'PH', 'PR', 'PW', 'VI'];

const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];

type DateOrder = 'ymd' | 'mdy' | 'dmy';

/** The patterns match the output of `normalizeDateText`. Without `order`, the country decides. */
const DATE_LAYOUTS: { pattern: RegExp; order?: DateOrder }[] = [
  { pattern: /^(\d{4}) (\d\d?|[a-z]{3,}) (\d\d?)$/, order: 'ymd' },
  { pattern: /^([a-z]{3,}) ?(\d\d?) (\d{4}|\d\d)$/, order: 'mdy' },
  { pattern: /^(\d\d?) ?([a-z]{3,}) ?(\d{4}|\d\d)$/, order: 'dmy' },
  { pattern: /^(\d\d?) (\d\d?) (\d{4}|\d\d)$/ },
  { pattern: /^(\d{4})(\d\d)(\d\d)$/, order: 'ymd' },
  { pattern: /^(\d\d)(\d\d)(\d{4})$/ },
];

export interface DateConventions {
  country: string;
  /** A two-digit year takes the latest century that does not put the date after this one. */
  latestDate: string;
  /** Overrides the order of day and month that `country` implies. */
  dateOrder?: 'mdy' | 'dmy';
}

export type WrittenDate =
  | { status: 'valid'; date: string }
  /** The text has the layout of a date that does not exist, such as 2/30/2015. */
  | { status: 'impossible' }
  | { status: 'unrecognized' };

export function getDateOrder(country: string): 'mdy' | 'dmy' {
  return MONTH_FIRST_COUNTRIES.includes(country) ? 'mdy' : 'dmy';
}

/** Lowercases, drops ordinal suffixes and reduces each separator to one space. */
function normalizeDateText(text: string): string {
  return normalizeIdentifier(text)
    .toLowerCase()
    .replace(/(\d)(st|nd|rd|th)\b( of\b)?/, '$1')
    .replace(/[\s,./\u2010-\u2015-]+/g, ' ')
    .trim();
}

function findMonthNumber(text: string): string | undefined {
  if (/^\d/.test(text)) return text;
  const index = MONTH_NAMES.findIndex((name) => name.startsWith(text));
  return index === -1 ? undefined : String(index + 1);
}

/** Returns YYYY-MM-DD without checking that the date exists, or undefined for an unknown month. */
function joinDateParts(parts: string[], order: DateOrder, latestDate: string): string | undefined {
  const getPart = (letter: string) => parts[order.indexOf(letter)] ?? '';
  const month = findMonthNumber(getPart('m'));
  if (!month) return undefined;
  const date = `${getPart('y')}-${month.padStart(2, '0')}-${getPart('d').padStart(2, '0')}`;
  if (getPart('y').length === 4) return date;
  const century = Math.floor(splitPlainDate(latestDate).year / 100);
  return `${century}${date}` <= latestDate ? `${century}${date}` : `${century - 1}${date}`;
}

/** Reads a date as people write it: 1/2/2015, Jan 2 2015, 02-Jan-15, 2015-01-02 or 20150102. */
export function parseWrittenDate(
  text: string,
  { country, latestDate, dateOrder = getDateOrder(country) }: DateConventions,
): WrittenDate {
  const normalized = normalizeDateText(text);
  const candidates = DATE_LAYOUTS.flatMap(({ pattern, order = dateOrder }) => {
    const parts = pattern.exec(normalized)?.slice(1);
    return (parts && joinDateParts(parts, order, latestDate)) ?? [];
  });
  const date = candidates.find(isValidPlainDate);
  if (date) return { status: 'valid', date };
  return { status: candidates.length > 0 ? 'impossible' : 'unrecognized' };
}

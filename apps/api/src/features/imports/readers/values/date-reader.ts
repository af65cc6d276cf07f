import {
  addDays,
  addMilliseconds,
  getDateOrder,
  listInstants,
  parseWrittenDate,
  SECOND_MS,
  toWallTime,
  type WallTime,
  type WrittenDate,
} from '@portal/domain';
import { memoize } from 'es-toolkit/function';
import { InvalidRowError } from '../../errors';
import type { ImportFileOptions } from '../../records';
import { removeNumberFormatting } from './identifiers';
import type { SourceValue } from './text';
import { readTime, splitDateTime } from './written-time';

/** A visit's two-digit year is at most this far ahead. */
const MAX_DAYS_AHEAD = 20 * 365;
/** 11380 is a spreadsheet's serial number for a day in 1931, but could also be 1/13/80. */
const SERIAL_DATE = /^\d{5}([.,]\d+)?$/;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /i;

function getDateText(text: string): string {
  return removeNumberFormatting(splitDateTime(text).dateText.replace(WEEKDAY, ''));
}

type DateParser = (text: string) => WrittenDate;

function createDateParser(country: string, latestDate: string): DateParser {
  return memoize((text: string) => parseWrittenDate(getDateText(text), { country, latestDate }));
}

/** Reads one file's dates and times by the practice's country and time zone. */
export class DateReader {
  readonly today: string;
  private readonly zoneNameFormatter: Intl.DateTimeFormat;
  // Parsing and time zone conversion are slow, and a file repeats its dates and times.
  private readonly parsePastDate: DateParser;
  private readonly parseVisitDate: DateParser;
  private readonly listInstants: (wallTime: WallTime) => string[];

  constructor(
    private readonly practice: ImportFileOptions['practice'],
    now: Date,
  ) {
    const { country, timeZone } = practice;
    this.today = toWallTime(now, timeZone).date;
    this.parsePastDate = createDateParser(country, this.today);
    this.parseVisitDate = createDateParser(country, addDays(this.today, MAX_DAYS_AHEAD));
    this.listInstants = memoize((wallTime: WallTime) => listInstants(wallTime, timeZone), {
      getCacheKey: ({ date, time }) => date + time,
    });
    this.zoneNameFormatter = new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'short' });
  }

  /** True if `text` is a date only with its day and month in the other order. */
  contradictsDateOrder(text: string): boolean {
    if (!text || this.parsePastDate(text).status !== 'impossible') return false;
    const conventions = { country: this.practice.country, latestDate: this.today };
    const dateOrder = getDateOrder(conventions.country) === 'mdy' ? 'dmy' : 'mdy';
    return parseWrittenDate(getDateText(text), { ...conventions, dateOrder }).status === 'valid';
  }

  isDate(text: string): boolean {
    return this.parsePastDate(text).status === 'valid';
  }

  readBirthDate(value: SourceValue | undefined): string {
    if (!value) throw new InvalidRowError('The date of birth is missing.');
    const date = this.readDate(value, this.parsePastDate);
    if (date > this.today) throw new InvalidRowError(`${value.label} is in the future.`);
    return date;
  }

  /** Combines the date of `dateValue` with the time of `timeValue` into an ISO 8601 instant. */
  readInstant(dateValue: SourceValue, timeValue = dateValue): string {
    const date = this.readDate(dateValue, this.parseVisitDate);
    const { time, seconds, zone } = readTime(timeValue);
    const instant =
      zone && /^[+-]/.test(zone)
        ? `${date}T${time}${zone}`
        : this.resolveWallTime({ date, time }, zone, timeValue.label);
    if (Number.isNaN(Date.parse(instant))) {
      throw new InvalidRowError(`${timeValue.label} has a UTC offset that does not exist.`);
    }
    return addMilliseconds(instant, seconds * SECOND_MS);
  }

  private readDate({ label, text }: SourceValue, parseDate: DateParser): string {
    if (text === '') throw new InvalidRowError(`${label} is empty.`);
    const parsed = parseDate(text);
    if (parsed.status === 'valid') return parsed.date;
    if (SERIAL_DATE.test(text)) {
      throw new InvalidRowError(`${label} is a number. Format the column as dates and save again.`);
    }
    throw new InvalidRowError(
      parsed.status === 'impossible'
        ? `${label} is a date that does not exist.`
        : `${label} is not a full date. Write its year, month and day, such as 1980-11-23.`,
    );
  }

  private resolveWallTime(wallTime: WallTime, zoneName: string | undefined, label: string): string {
    const { timeZone } = this.practice;
    const instants = this.listInstants(wallTime);
    if (instants.length === 0) {
      throw new InvalidRowError(
        `${label} is a time that does not exist in ${timeZone}, because the clocks go forward.`,
      );
    }
    const [instant, repeatedInstant] = instants.filter(
      (candidate) =>
        !zoneName || this.zoneNameFormatter.format(new Date(candidate)).endsWith(` ${zoneName}`),
    );
    if (!instant) {
      throw new InvalidRowError(
        `${label} names a time zone that ${timeZone} does not use on that day. Use a UTC offset.`,
      );
    }
    if (repeatedInstant) {
      throw new InvalidRowError(
        `${label} is a time that occurs twice in ${timeZone}, because the clocks go back. Add its UTC offset.`,
      );
    }
    return instant;
  }
}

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

/** Reads one file's dates and times by the practice's country and time zone. */
export class DateReader {
  readonly today: string;
  private readonly latestVisitDate: string;
  private readonly zoneNameFormatter: Intl.DateTimeFormat;
  // Parsing and time zone conversion are slow, and a file repeats its dates and times.
  private readonly datesByText = new Map<string, WrittenDate>();
  private readonly instantsByWallTime = new Map<string, string[]>();

  constructor(
    private readonly practice: ImportFileOptions['practice'],
    now: Date,
  ) {
    const { timeZone } = practice;
    this.today = toWallTime(now, timeZone).date;
    this.latestVisitDate = addDays(this.today, MAX_DAYS_AHEAD);
    this.zoneNameFormatter = new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'short' });
  }

  /** True if `text` is a date only with its day and month in the other order. */
  contradictsDateOrder(text: string): boolean {
    if (!text || this.parseDate(text, this.today).status !== 'impossible') return false;
    const conventions = { country: this.practice.country, latestDate: this.today };
    const dateOrder = getDateOrder(conventions.country) === 'mdy' ? 'dmy' : 'mdy';
    return parseWrittenDate(getDateText(text), { ...conventions, dateOrder }).status === 'valid';
  }

  isDate(text: string): boolean {
    return this.parseDate(text, this.today).status === 'valid';
  }

  readBirthDate(value: SourceValue | undefined): string {
    if (!value) throw new InvalidRowError('The date of birth is missing.');
    const date = this.readDate(value, this.today);
    if (date > this.today) throw new InvalidRowError(`${value.label} is in the future.`);
    return date;
  }

  /** Combines the date of `dateValue` with the time of `timeValue` into an ISO 8601 instant. */
  readInstant(dateValue: SourceValue, timeValue = dateValue): string {
    const date = this.readDate(dateValue, this.latestVisitDate);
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

  private parseDate(text: string, latestDate: string): WrittenDate {
    const cacheKey = latestDate + text;
    const date =
      this.datesByText.get(cacheKey) ??
      parseWrittenDate(getDateText(text), { country: this.practice.country, latestDate });
    this.datesByText.set(cacheKey, date);
    return date;
  }

  private readDate({ label, text }: SourceValue, latestDate: string): string {
    if (text === '') throw new InvalidRowError(`${label} is empty.`);
    const parsed = this.parseDate(text, latestDate);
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
    const cacheKey = wallTime.date + wallTime.time;
    const instants = this.instantsByWallTime.get(cacheKey) ?? listInstants(wallTime, timeZone);
    this.instantsByWallTime.set(cacheKey, instants);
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

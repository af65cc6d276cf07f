import { addMilliseconds, DAY_MS } from './duration';

// A plain date is a YYYY-MM-DD string. It has no time zone, and such strings sort by date.

const PLAIN_DATE = /^(18|19|20|21)\d\d-\d\d-\d\d$/;

export function splitPlainDate(date: string): { year: number; month: number; day: number } {
  return {
    year: Number(date.slice(0, 4)),
    month: Number(date.slice(5, 7)),
    day: Number(date.slice(8, 10)),
  };
}

function countDaysInMonth(year: number, month: number): number {
  return new Date(Date.UTC(year, month, 0)).getUTCDate();
}

export function isValidPlainDate(text: string): boolean {
  if (!PLAIN_DATE.test(text)) return false;
  const { year, month, day } = splitPlainDate(text);
  return month >= 1 && month <= 12 && day >= 1 && day <= countDaysInMonth(year, month);
}

export function addDays(date: string, dayCount: number): string {
  return addMilliseconds(`${date}T00:00:00Z`, dayCount * DAY_MS).slice(0, 10);
}

/** A February 29 birthday falls on March 1 in a common year. */
export function getBirthday(dateOfBirth: string, age: number): string {
  const year = splitPlainDate(dateOfBirth).year + age;
  const birthday = `${year}${dateOfBirth.slice(4)}`;
  return isValidPlainDate(birthday) ? birthday : `${year}-03-01`;
}

import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { addDays, getBirthday, isValidPlainDate } from '../../src';
import { assertProperty, plainDateArbitrary } from '../support/properties';

afterEach(() => vi.unstubAllEnvs());

test.for(['1921-12-31', '2000-02-29', '2024-02-29'])('%s is a date', (text) => {
  expect(isValidPlainDate(text)).toBe(true);
});

test.for([
  '1900-02-29',
  '2027-02-29',
  '2027-04-31',
  '2027-13-01',
  '2027-01-00',
  '0015-01-01',
  '01/02/2015',
  '2015-01-01T00:00:00Z',
])('%s is not a date', (text) => {
  expect(isValidPlainDate(text)).toBe(false);
});

test('subtracting days reverses adding them', () => {
  assertProperty(plainDateArbitrary, fc.nat(1000), (date, dayCount) => {
    expect(addDays(addDays(date, dayCount), -dayCount)).toBe(date);
  });
});

test.for(['Pacific/Honolulu', 'Pacific/Auckland', 'America/New_York'])(
  'addDays ignores the process time zone %s',
  (timeZone) => {
    vi.stubEnv('TZ', timeZone);

    expect(addDays('2027-03-14', 1)).toBe('2027-03-15');
  },
);

test('a February 29 birthday falls on March 1 only in a common year', () => {
  expect(getBirthday('2012-02-29', 16)).toBe('2028-02-29');
  expect(getBirthday('2012-02-29', 18)).toBe('2030-03-01');
});

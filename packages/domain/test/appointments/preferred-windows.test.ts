import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  createDayPartWindow,
  DAY_PARTS,
  findDayPart,
  listPastWindowErrors,
  PreferredWindowsInputSchema,
} from '../../src';
import { findFirstError } from '../support/parsing';
import { assertProperty, plainDateArbitrary, timeZoneArbitrary } from '../support/properties';

const WINDOW = { from: '2027-03-14T12:00:00.000Z', to: '2027-03-14T16:00:00.000Z' };

test('a morning on the first day of DST runs from 8:00 to 12:00 local time', () => {
  expect(createDayPartWindow('2027-03-14', 'morning', 'America/New_York')).toEqual(WINDOW);
});

test('a day part is recognized from its window', () => {
  assertProperty(
    plainDateArbitrary,
    fc.constantFrom(...DAY_PARTS),
    timeZoneArbitrary,
    (date, dayPart, timeZone) => {
      expect(findDayPart(createDayPartWindow(date, dayPart, timeZone), timeZone)).toBe(dayPart);
    },
  );
});

test('a window of several days is no day part', () => {
  const window = { ...WINDOW, to: '2027-03-15T16:00:00.000Z' };

  expect(findDayPart(window, 'America/New_York')).toBeUndefined();
});

test('a window is past from its end', () => {
  const endMs = Date.parse(WINDOW.to);

  expect(listPastWindowErrors([WINDOW], new Date(endMs - 1))).toEqual([]);
  expect(listPastWindowErrors([WINDOW], new Date(endMs))).toEqual([
    { field: 'preferredWindows.0', code: 'past_window' },
  ]);
});

test('the bounds of a window are compared as instants, whatever their offsets', () => {
  const window = { from: '2027-03-14T09:00:00-04:00', to: '2027-03-14T12:00:00Z' };

  expect(findFirstError(PreferredWindowsInputSchema, [window]).code).toBe('reversed_window');
});

test('a request has at most 3 windows', () => {
  expect(findFirstError(PreferredWindowsInputSchema, Array(3).fill(WINDOW))).toBeUndefined();
  expect(findFirstError(PreferredWindowsInputSchema, Array(4).fill(WINDOW)).code).toBe('too_many');
});

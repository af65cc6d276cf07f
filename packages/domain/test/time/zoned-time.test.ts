import { expect, test } from 'vitest';
import { addDays, getStartOfDay, isValidTimeZone, toInstant, toWallTime } from '../../src';
import {
  assertProperty,
  epochMsArbitrary,
  plainDateArbitrary,
  timeZoneArbitrary,
} from '../support/properties';

test.for([
  ['9:00 on the last day of standard time', '2027-03-13', '09:00', '2027-03-13T14:00:00.000Z'],
  ['9:00 on the first day of DST', '2027-03-14', '09:00', '2027-03-14T13:00:00.000Z'],
  ['a skipped time to one hour later', '2027-03-14', '02:30', '2027-03-14T07:30:00.000Z'],
  ['a repeated time to its first occurrence', '2027-11-07', '01:30', '2027-11-07T05:30:00.000Z'],
])('toInstant resolves %s in New York', ([, date, time, expectedInstant]) => {
  expect(toInstant({ date, time }, 'America/New_York')).toBe(expectedInstant);
});

test('toWallTime writes midnight as 00:00', () => {
  expect(toWallTime('2027-03-14T05:00:00Z', 'America/New_York')).toEqual({
    date: '2027-03-14',
    time: '00:00',
  });
});

test('an existing wall time survives conversion to an instant and back', () => {
  assertProperty(epochMsArbitrary, timeZoneArbitrary, (epochMs, timeZone) => {
    const wallTime = toWallTime(new Date(epochMs), timeZone);

    expect(toWallTime(toInstant(wallTime, timeZone), timeZone)).toEqual(wallTime);
  });
});

test('getStartOfDay returns the first millisecond of the date', () => {
  assertProperty(plainDateArbitrary, timeZoneArbitrary, (date, timeZone) => {
    const startMs = Date.parse(getStartOfDay(date, timeZone));

    expect(toWallTime(new Date(startMs), timeZone).date).toBe(date);
    expect(toWallTime(new Date(startMs - 1), timeZone).date).toBe(addDays(date, -1));
  });
});

test('a day whose midnight is skipped starts at 01:00', () => {
  expect(getStartOfDay('2024-09-08', 'America/Santiago')).toBe('2024-09-08T04:00:00.000Z');
});

test.for([
  ['America/New_York', true],
  ['UTC', true],
  ['EST', false],
  ['-05:00', false],
  ['America/Albany', false],
])('isValidTimeZone(%s) is %s', ([timeZone, expected]) => {
  expect(isValidTimeZone(timeZone)).toBe(expected);
});

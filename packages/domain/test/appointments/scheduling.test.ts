import { describe, expect, test } from 'vitest';
import { clampWindowToDay, findExactInstant, listBookedIntervals, listFreeTimes } from '../../src';

const TIME_ZONE = 'America/New_York';
const toUtcInstant = (time, date = '2027-02-02') => `${date}T${time}:00.000Z`;
const WINDOW = { from: toUtcInstant('14:00'), to: toUtcInstant('15:00') };
const DAY_BEFORE = new Date('2027-02-01T14:00:00Z');

function buildVisit(time, durationMinutes, status = 'confirmed') {
  return { startsAt: toUtcInstant(time), durationMinutes, status };
}

describe('listFreeTimes', () => {
  test.for([
    ['fills an empty window', [], ['14:00', '14:20', '14:40']],
    ['offers the times adjacent to a visit', [buildVisit('14:20', 20)], ['14:00', '14:40']],
    ['skips a gap that is too short', [buildVisit('14:10', 20)], ['14:30']],
    ['rounds up after a visit that began earlier', [buildVisit('13:30', 42)], ['14:15', '14:35']],
    ['treats a pending cancellation as busy', [buildVisit('14:00', 60, 'cancel_requested')], []],
    [
      'ignores a canceled visit',
      [buildVisit('14:00', 60, 'cancelled')],
      ['14:00', '14:20', '14:40'],
    ],
  ])('%s', ([, visits, expectedTimes]) => {
    expect(listFreeTimes(WINDOW, visits, 20, DAY_BEFORE)).toEqual(
      expectedTimes.map((time) => toUtcInstant(time)),
    );
  });

  test.for([0, 1e20])('offers nothing for a length of %d minutes', (durationMinutes) => {
    expect(listFreeTimes(WINDOW, [], durationMinutes, DAY_BEFORE)).toEqual([]);
  });

  test('omits past times', () => {
    const now = new Date(toUtcInstant('14:21'));

    expect(listFreeTimes(WINDOW, [], 20, now)).toEqual([toUtcInstant('14:40')]);
  });
});

test('listBookedIntervals merges adjacent and nested visits', () => {
  const visits = [
    buildVisit('14:00', 20),
    buildVisit('14:20', 40),
    buildVisit('14:30', 10),
    buildVisit('15:05', 10),
  ];

  expect(listBookedIntervals(visits)).toEqual([
    WINDOW,
    { from: toUtcInstant('15:05'), to: toUtcInstant('15:15') },
  ]);
});

describe('findExactInstant', () => {
  test('refuses a time that daylight saving time skips', () => {
    expect(findExactInstant({ date: '2027-03-14', time: '02:30' }, TIME_ZONE)).toBeUndefined();
  });

  test('resolves the first time after the gap', () => {
    expect(findExactInstant({ date: '2027-03-14', time: '03:00' }, TIME_ZONE)).toBe(
      '2027-03-14T07:00:00.000Z',
    );
  });
});

describe('clampWindowToDay', () => {
  test('keeps a window within one day', () => {
    expect(clampWindowToDay(WINDOW, TIME_ZONE, DAY_BEFORE)).toEqual(WINDOW);
  });

  test("limits a longer window that has begun to today's daytime", () => {
    const window = {
      from: toUtcInstant('05:00', '2027-01-25'),
      to: toUtcInstant('05:00', '2027-03-01'),
    };

    expect(clampWindowToDay(window, TIME_ZONE, DAY_BEFORE)).toEqual({
      from: toUtcInstant('13:00', '2027-02-01'),
      to: toUtcInstant('01:00', '2027-02-02'),
    });
  });
});

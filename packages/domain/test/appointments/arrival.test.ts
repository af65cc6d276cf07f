import { describe, expect, test } from 'vitest';
import { evaluateArrival, MINUTE_MS } from '../../src';
import { createAppointment, getTimeFromStart } from '../support/appointments';

function evaluateAtOffset(offsetMs, overrides) {
  return evaluateArrival(createAppointment(overrides), getTimeFromStart(offsetMs));
}

describe.each(['confirmed', 'reschedule_requested', 'cancel_requested'])('status %s', (status) => {
  test.each([-30 * MINUTE_MS, 15 * MINUTE_MS])(
    'allows arrival %i ms from the start',
    (offsetMs) => {
      expect(evaluateAtOffset(offsetMs, { status })).toEqual({
        allowed: true,
        nextStatus: 'checked_in',
      });
    },
  );

  test.each([
    [-30 * MINUTE_MS - 1, 'too_early'],
    [15 * MINUTE_MS + 1, 'too_late'],
  ])('refuses arrival %i ms from the start as %s', (offsetMs, expectedReason) => {
    expect(evaluateAtOffset(offsetMs, { status }).reason).toBe(expectedReason);
  });

  test('refuses arrival for a phone visit', () => {
    expect(evaluateAtOffset(0, { status, visitType: 'phone' }).reason).toBe('not_in_person');
  });
});

test.each([
  ['requested', 'wrong_status'],
  ['cancelled', 'wrong_status'],
  ['completed', 'wrong_status'],
  ['declined', 'wrong_status'],
  ['checked_in', 'already_checked_in'],
])('status %s refuses arrival as %s', (status, expectedReason) => {
  expect(evaluateAtOffset(0, { status }).reason).toBe(expectedReason);
});

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY_MS, evaluateAction, HOUR_MS, MINUTE_MS } from '../../src';
import { createAppointment } from '../support/appointments';
import { assertProperty, epochMsArbitrary } from '../support/properties';

const ALLOWED = 'allowed';

/** `getOffsetMs` returns the first millisecond of the outcome `after`, relative to startsAt. */
const BOUNDARIES = [
  {
    rule: "check-in opens at the start of the practice's window",
    action: 'checkIn',
    getOffsetMs: (windowMinutes) => -windowMinutes * MINUTE_MS,
    before: 'too_early',
    after: ALLOWED,
  },
  {
    rule: 'check-in closes after 15 minutes past the start',
    action: 'checkIn',
    getOffsetMs: () => 15 * MINUTE_MS + 1,
    before: ALLOWED,
    after: 'too_late',
  },
  {
    rule: 'cancellation is blocked from 2 hours before the start',
    action: 'cancel',
    getOffsetMs: () => -2 * HOUR_MS,
    before: ALLOWED,
    after: 'cancel_too_late',
  },
  {
    rule: 'preregistration opens 7 days before the start',
    action: 'preregister',
    getOffsetMs: () => -7 * DAY_MS,
    before: 'too_early',
    after: ALLOWED,
  },
  {
    rule: 'preregistration closes together with check-in',
    action: 'preregister',
    getOffsetMs: () => 15 * MINUTE_MS + 1,
    before: ALLOWED,
    after: 'too_late',
  },
  {
    rule: 'rescheduling closes after the start',
    action: 'reschedule',
    getOffsetMs: () => 1,
    before: ALLOWED,
    after: 'too_late',
  },
  {
    rule: 'desk check-in opens 12 hours before the start',
    action: 'checkInByStaff',
    getOffsetMs: () => -12 * HOUR_MS,
    before: 'too_early',
    after: ALLOWED,
  },
  {
    rule: 'completion opens 12 hours before the start',
    action: 'complete',
    getOffsetMs: () => -12 * HOUR_MS,
    before: 'too_early',
    after: ALLOWED,
  },
  {
    rule: 'a no-show can be recorded from the start',
    action: 'markNoShow',
    getOffsetMs: () => 0,
    before: 'too_early',
    after: ALLOWED,
  },
];

const appointmentArbitrary = fc
  .tuple(epochMsArbitrary, fc.integer({ min: 1, max: 240 }))
  .map(([startMs, checkinWindowMinutes]) =>
    createAppointment({
      startsAt: new Date(startMs).toISOString(),
      practice: { subscribed: true, checkinWindowMinutes },
    }),
  );

const distanceMsArbitrary = fc.integer({ min: 1, max: 15 * MINUTE_MS });

for (const { rule, action, getOffsetMs, before, after } of BOUNDARIES) {
  test(rule, () => {
    assertProperty(appointmentArbitrary, distanceMsArbitrary, (appointment, distanceMs) => {
      const { startsAt, practice } = appointment;
      const boundaryMs = Date.parse(startsAt) + getOffsetMs(practice.checkinWindowMinutes);

      const outcomes = [-distanceMs, -1, 0, distanceMs]
        .map((offsetMs) => evaluateAction(action, appointment, new Date(boundaryMs + offsetMs)))
        .map((verdict) => (verdict.allowed ? ALLOWED : verdict.reason));

      expect(outcomes).toEqual([before, before, after, after]);
    });
  });
}

test.for(['checkIn', 'preregister'])('an early %s reports its first allowed instant', (action) => {
  assertProperty(appointmentArbitrary, (appointment) => {
    const opensAtMs = Date.parse(evaluateAction(action, appointment, new Date(0)).opensAt);

    expect(evaluateAction(action, appointment, new Date(opensAtMs - 1)).allowed).toBe(false);
    expect(evaluateAction(action, appointment, new Date(opensAtMs)).allowed).toBe(true);
  });
});

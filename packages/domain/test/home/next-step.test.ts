import { expect, test } from 'vitest';
import { DAY_MS, getNextStep, MINUTE_MS } from '../../src';
import { createAppointment, getTimeFromStart } from '../support/appointments';

test.for([
  ['a visit in 8 days', 'view', -8 * DAY_MS, {}],
  ['a visit in 5 days', 'preregister', -5 * DAY_MS, {}],
  ['a preregistered visit in 5 days', 'view', -5 * DAY_MS, { preregStatus: 'submitted' }],
  ['a visit in 45 minutes', 'preregister', -45 * MINUTE_MS, {}],
  ['a visit in 20 minutes without preregistration', 'checkIn', -20 * MINUTE_MS, {}],
  ['a phone visit in 20 minutes', 'preregister', -20 * MINUTE_MS, { visitType: 'phone' }],
  ['a visit that began 16 minutes ago', 'view', 16 * MINUTE_MS, {}],
  ['a checked-in visit', 'view', 0, { status: 'checked_in' }],
  ['a visit with a pending change', 'view', 0, { status: 'reschedule_requested' }],
  ['an unanswered request', 'view', 0, { status: 'requested', startsAt: null }],
])('the next step of %s is %s', ([, expectedStep, offsetMs, fields]) => {
  expect(getNextStep(createAppointment(fields), getTimeFromStart(offsetMs))).toBe(expectedStep);
});

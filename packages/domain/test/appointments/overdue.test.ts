import { expect, test } from 'vitest';
import { DAY_MS, isRequestOverdue } from '../../src';
import { createAppointment, getTimeFromStart } from '../support/appointments';

const preferredWindows = [
  { from: '2027-03-02T13:00:00.000Z', to: '2027-03-02T17:00:00.000Z' },
  { from: '2027-03-01T13:00:00.000Z', to: '2027-03-01T17:00:00.000Z' },
];

test.for([{ status: 'requested', startsAt: null }, { status: 'reschedule_requested' }])(
  '$status is overdue from the end of its last window',
  (fields) => {
    const appointment = createAppointment({ ...fields, preferredWindows });

    expect(isRequestOverdue(appointment, new Date('2027-03-02T16:59:59.999Z'))).toBe(false);
    expect(isRequestOverdue(appointment, new Date('2027-03-02T17:00:00.000Z'))).toBe(true);
  },
);

test.for(['reschedule_requested', 'cancel_requested'])('%s is overdue from startsAt', (status) => {
  const appointment = createAppointment({ status });

  expect(isRequestOverdue(appointment, getTimeFromStart(-1))).toBe(false);
  expect(isRequestOverdue(appointment, getTimeFromStart(0))).toBe(true);
});

test('a request for the first available time is never overdue', () => {
  const appointment = createAppointment({ status: 'requested', startsAt: null });

  expect(isRequestOverdue(appointment, getTimeFromStart(365 * DAY_MS))).toBe(false);
});

test.for(['confirmed', 'declined', 'cancelled', 'completed'])('%s is never overdue', (status) => {
  const appointment = createAppointment({ status, preferredWindows });

  expect(isRequestOverdue(appointment, getTimeFromStart(DAY_MS))).toBe(false);
});

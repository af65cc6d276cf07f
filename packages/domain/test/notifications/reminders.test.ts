import { expect, test } from 'vitest';
import { listReminders } from '../../src';

const VISIT = {
  status: 'confirmed',
  startsAt: '2027-03-14T13:00:00.000Z',
  visitType: 'in_person',
  preregStatus: 'not_started',
  practice: { checkinWindowMinutes: 45 },
};

const listKinds = (overrides) => listReminders({ ...VISIT, ...overrides }).map(({ kind }) => kind);

test("a confirmed visit has four reminders, the last at the practice's check-in window", () => {
  expect(listReminders(VISIT)).toMatchObject([
    { kind: 'preregistration', sendAt: '2027-03-11T13:00:00.000Z' },
    { kind: 'appointment', sendAt: '2027-03-13T13:00:00.000Z' },
    { kind: 'appointment', sendAt: '2027-03-14T11:00:00.000Z' },
    { kind: 'checkin', sendAt: '2027-03-14T12:15:00.000Z' },
  ]);
});

test('a phone visit has no check-in reminder', () => {
  expect(listKinds({ visitType: 'phone' })).toEqual([
    'preregistration',
    'appointment',
    'appointment',
  ]);
});

test.for(['requested', 'cancelled', 'checked_in', 'completed', 'declined'])(
  'a %s appointment has no reminders',
  (status) => {
    expect(listKinds({ status })).toEqual([]);
  },
);

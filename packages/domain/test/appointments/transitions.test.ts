import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  APPOINTMENT_STATUSES,
  DAY_MS,
  evaluateAction,
  findNextStatus,
  HOUR_MS,
  MINUTE_MS,
} from '../../src';
import { createAppointment, getTimeFromStart, STARTS_AT } from '../support/appointments';
import { assertProperty } from '../support/properties';

const PATIENT_ACTIONS = [
  'reschedule',
  'cancel',
  'withdraw',
  'preregister',
  'checkIn',
  'acceptOffer',
];
const CLOSING_ACTIONS = ['decline', 'cancelByStaff', 'complete', 'markNoShow'];
const ACTIONS = [
  ...PATIENT_ACTIONS,
  ...CLOSING_ACTIONS,
  'confirm',
  'move',
  'checkInByStaff',
  'undoCheckIn',
  'callIn',
  'undoComplete',
  'undoNoShow',
];

/** The product's rules by status and role, where the implementation lists them by action. */
const EXPECTED_NEXT_STATUSES = {
  requested: { patient: ['cancelled'], staff: ['confirmed', 'declined', 'cancelled'] },
  confirmed: {
    patient: ['reschedule_requested', 'cancel_requested', 'checked_in'],
    staff: ['cancelled', 'checked_in', 'completed'],
  },
  reschedule_requested: {
    patient: ['confirmed', 'cancel_requested'],
    staff: ['confirmed', 'cancelled', 'checked_in'],
  },
  cancel_requested: { patient: ['confirmed'], staff: ['confirmed', 'cancelled', 'checked_in'] },
  checked_in: { patient: [], staff: ['confirmed', 'cancelled', 'completed'] },
  cancelled: { patient: [], staff: ['confirmed'] },
  completed: { patient: [], staff: ['confirmed'] },
  declined: { patient: [], staff: [] },
};

const getRole = (action) => (PATIENT_ACTIONS.includes(action) ? 'patient' : 'staff');

describe.for(['patient', 'staff'])('the %s role', (role) => {
  test.for(APPOINTMENT_STATUSES)('moves %s to exactly the specified statuses', (status) => {
    const nextStatuses = ACTIONS.filter((action) => getRole(action) === role)
      .map((action) => findNextStatus(action, status))
      .filter((nextStatus) => nextStatus !== undefined && nextStatus !== status);

    expect(new Set(nextStatuses)).toEqual(new Set(EXPECTED_NEXT_STATUSES[status][role]));
  });
});

const attemptArbitrary = fc.record({
  action: fc.constantFrom(...ACTIONS),
  offsetMs: fc.oneof(
    fc.integer({ min: -HOUR_MS, max: HOUR_MS }),
    fc.integer({ min: -10 * DAY_MS, max: DAY_MS }),
  ),
});

const scenarioArbitrary = fc.record({
  initial: fc.constantFrom({ status: 'requested', startsAt: null }, { status: 'confirmed' }),
  visitType: fc.constantFrom('in_person', 'phone'),
  attempts: fc.array(attemptArbitrary, { minLength: 20, maxLength: 40 }),
});

/** Applies the attempts in time order, and returns those that the rules allowed. */
function runScenario({ initial, visitType, attempts }) {
  let appointment = createAppointment({ ...initial, visitType });
  const steps = [];
  for (const { action, offsetMs } of attempts.toSorted((a, b) => a.offsetMs - b.offsetMs)) {
    const verdict = evaluateAction(action, appointment, getTimeFromStart(offsetMs));
    if (!verdict.allowed) continue;
    const before = appointment;
    const startsAt = action === 'confirm' ? STARTS_AT : before.startsAt;
    appointment = { ...before, status: verdict.nextStatus, startsAt };
    steps.push({ action, offsetMs, before, after: appointment });
  }
  return steps;
}

function assertInvariant(isRelevant, assertStep) {
  let relevantStepCount = 0;
  assertProperty(scenarioArbitrary, (scenario) => {
    const steps = runScenario(scenario).filter(isRelevant);
    relevantStepCount += steps.length;
    steps.forEach(assertStep);
  });
  expect(relevantStepCount).toBeGreaterThan(0);
}

describe('in any sequence of actions', () => {
  test('every status change is one that the role may make', () => {
    assertInvariant(
      ({ before, after }) => before.status !== after.status,
      ({ action, before, after }) =>
        expect(EXPECTED_NEXT_STATUSES[before.status][getRole(action)]).toContain(after.status),
    );
  });

  test('an offer is accepted only for a confirmed visit that has not started', () => {
    assertInvariant(
      ({ action }) => action === 'acceptOffer',
      ({ before, after, offsetMs }) => {
        expect([before.status, after.status]).toEqual(['confirmed', 'confirmed']);
        expect(offsetMs).toBeLessThanOrEqual(0);
      },
    );
  });

  test('a request that staff never confirmed ends as cancelled or declined', () => {
    assertInvariant(
      ({ after }) => after.startsAt === null,
      ({ after }) => expect(['cancelled', 'declined']).toContain(after.status),
    );
  });

  test('a patient checks in only to a confirmed in-person visit', () => {
    assertInvariant(
      ({ action }) => action === 'checkIn',
      ({ before }) => expect(before).toMatchObject({ status: 'confirmed', visitType: 'in_person' }),
    );
  });

  test('a cancellation request is made more than 2 hours ahead', () => {
    assertInvariant(
      ({ after }) => after.status === 'cancel_requested',
      ({ offsetMs }) => expect(offsetMs).toBeLessThan(-120 * MINUTE_MS),
    );
  });
});

test('a lapsed license leaves only the actions that close a visit', () => {
  const practice = { subscribed: false, checkinWindowMinutes: 30 };
  assertProperty(
    fc.constantFrom(...APPOINTMENT_STATUSES),
    attemptArbitrary,
    (status, { action, offsetMs }) => {
      const now = getTimeFromStart(offsetMs);
      const licensed = evaluateAction(action, createAppointment({ status }), now);
      const lapsed = evaluateAction(action, createAppointment({ status, practice }), now);

      expect(lapsed.allowed).toBe(licensed.allowed && CLOSING_ACTIONS.includes(action));
    },
  );
});

test('a repeated check-in is recognized at any time', () => {
  const appointment = createAppointment({ status: 'checked_in' });
  assertProperty(attemptArbitrary, ({ offsetMs }) => {
    const verdict = evaluateAction('checkIn', appointment, getTimeFromStart(offsetMs));

    expect(verdict.reason).toBe('already_checked_in');
  });
});

import { DAY_MS, MINUTE_MS, toWallTime } from '@portal/domain';
import fc from 'fast-check';
import { expect } from 'vitest';
import { bookVisit, createChart, signInAgain } from '../support/factories';
import { test } from '../support/fixtures';
import { addProvider, addWaitingVisit, applyStaffAction } from '../support/queue';

test('every patient response holds the count', async ({ clinic, account }) => {
  await addWaitingVisit(clinic, 0);
  const { id } = await bookVisit(clinic, account.patientId, 20 * MINUTE_MS);
  const query = `patientId=${account.patientId}`;

  const copies = [
    await account.post(`/appointments/${id}/checkin`),
    await account.get(`/appointments/${id}`),
    (await account.get(`/appointments?${query}`)).items[0],
    (await account.get(`/home?${query}`)).nextAppointment,
    (await account.get('/queue')).visits[0],
  ];

  expect(copies.map((copy) => copy.peopleAhead)).toEqual([1, 1, 1, 1, 1]);
});

test('a called visit has no count', async ({ clinic }) => {
  const visit = await addWaitingVisit(clinic, 0);

  expect(await applyStaffAction(clinic, visit, 'call')).not.toHaveProperty('peopleAhead');
});

test("yesterday's open arrivals are not ahead", async ({ api, clinic, account }) => {
  for (const minutes of [0, 20, 40]) await addWaitingVisit(clinic, minutes * MINUTE_MS);
  api.clock.advanceBy(DAY_MS);
  const { id } = await bookVisit(clinic, account.patientId, 0);

  const visit = await (await signInAgain(api, account)).post(`/appointments/${id}/checkin`);

  expect(visit.peopleAhead).toBe(0);
});

const NEW_YORK_9_PM = '2027-02-02T02:00:00.000Z';
/** From NEW_YORK_9_PM: both sides of midnight in UTC, and both sides of midnight in New York. */
const START_OFFSET_MINUTES = [-140, -120, 160, 180, 200];
const VISIT_COUNT = 8;
const INITIAL_WAITING_COUNT = 5;
const ACTIONS = [
  'undo-checkin',
  'call',
  'complete',
  'undo-complete',
  'cancel',
  'no-show',
  'undo-no-show',
];

const bookingsArbitrary = fc.array(
  fc.record({ providerIndex: fc.nat(1), offsetMinutes: fc.constantFrom(...START_OFFSET_MINUTES) }),
  { minLength: VISIT_COUNT, maxLength: VISIT_COUNT },
);
const stepsArbitrary = fc.array(
  fc.record({
    visitIndex: fc.nat(VISIT_COUNT - 1),
    action: fc.oneof(fc.constant('checkin'), fc.constantFrom(...ACTIONS)),
  }),
  { minLength: 30, maxLength: 30 },
);

const isWaiting = (visit) => visit.status === 'checked_in' && visit.calledAt === null;
const getQueueKey = (visit) =>
  `${visit.providerId} ${toWallTime(visit.startsAt, visit.practice.timeZone).date}`;

/** The model. `visits` is in the order of the staff's list. */
function computeExpectedCounts(visits) {
  return visits.map((visit, index) => {
    const earlierVisits = visits.slice(0, index).filter(isWaiting);
    const visitsAhead = earlierVisits.filter((other) => getQueueKey(other) === getQueueKey(visit));
    return isWaiting(visit) ? visitsAhead.length : undefined;
  });
}

test('the count matches the model after any staff actions', async ({ api, clinic }) => {
  api.clock.setTime(NEW_YORK_9_PM);
  const observedCounts = new Set();

  const property = fc.asyncProperty(bookingsArbitrary, stepsArbitrary, async (bookings, steps) => {
    const chart = await createChart(clinic);
    const providers = [await addProvider(clinic), await addProvider(clinic)];
    const visitIds = [];
    for (const { providerIndex, offsetMinutes } of bookings) {
      const slot = { providerId: providers[providerIndex].id, allowOverlap: true };
      visitIds.push((await bookVisit(clinic, chart.id, offsetMinutes * MINUTE_MS, slot)).id);
    }

    for (const id of visitIds.slice(0, INITIAL_WAITING_COUNT))
      await applyStaffAction(clinic, { id }, 'checkin');

    for (const { visitIndex, action } of steps) {
      const url = `/staff/appointments/${visitIds[visitIndex]}/${action}`;
      const response = await clinic.staff.send('POST', url, { allowOverlap: true });
      expect(response.status).toBeOneOf([200, 409, 422]);
      if (response.status !== 200) continue;

      const { items } = await clinic.staff.get(`/staff/appointments?patientId=${chart.id}`);
      expect(items.map((visit) => visit.peopleAhead)).toEqual(computeExpectedCounts(items));
      expect(items).toContainEqual(response.body);
      for (const visit of items) observedCounts.add(visit.peopleAhead);
    }
  });

  await fc.assert(property, { seed: 7, numRuns: 6 });
  expect([...observedCounts]).toEqual(expect.arrayContaining([undefined, 0, 1, 2]));
});

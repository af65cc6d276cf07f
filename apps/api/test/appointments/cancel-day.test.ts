import { DAY_MS, HOUR_MS } from '@portal/domain';
import pg from 'pg';
import { expect, onTestFinished, vi } from 'vitest';
import { bookVisit, createChart } from '../support/factories';
import { failInserts } from '../support/faults';
import { test as baseTest } from '../support/fixtures';
import { countStatuses, expectProblem, runConcurrently } from '../support/responses';
import { registerDevice } from '../support/test-devices';

const TODAY = '2027-02-01';
const NOTE = 'Dr. Osei is out sick.';

const test = baseTest.extend({
  visits: async ({ clinic, account }, provide) => {
    const otherChart = await createChart(clinic, { firstName: 'Leo' });
    await provide([
      await bookVisit(clinic, account.patientId, 3 * HOUR_MS),
      await bookVisit(clinic, otherChart.id, 4 * HOUR_MS),
    ]);
  },
});

function cancelDay(clinic, visits) {
  return clinic.staff.send('POST', `/staff/providers/${clinic.provider.id}/cancel-day`, {
    date: TODAY,
    note: NOTE,
    visits: visits.map(({ id, version }) => ({ id, expectedVersion: version })),
  });
}

async function listCanceledVisits(clinic) {
  return (await clinic.staff.get('/staff/appointments?status=cancelled')).items;
}

test('every visit of the day is canceled with the note', async ({ clinic, visits }) => {
  await cancelDay(clinic, visits);

  expect(await listCanceledVisits(clinic)).toMatchObject(
    visits.map(({ id }) => ({ id, cancelCause: 'practice', staffNote: NOTE })),
  );
});

test('a patient receives one notice and no reminder', async ({ api, clinic, account, visits }) => {
  const device = await registerDevice(api, account);
  await device.receivePushes();

  await cancelDay(clinic, visits);
  api.clock.advanceBy(HOUR_MS);

  expect(await device.receiveTitles()).toEqual([expect.stringMatching(/canceled/)]);
});

test('other days, other providers and called-in patients are excluded', async ({
  clinic,
  account,
  visits,
}) => {
  const { id: providerId } = await clinic.staff.post('/staff/providers', {
    name: 'Dr. Lee',
    specialty: 'ENT',
  });
  await bookVisit(clinic, account.patientId, HOUR_MS, { providerId });
  await bookVisit(clinic, account.patientId, DAY_MS);
  const calledVisit = await bookVisit(clinic, account.patientId, 0);
  await clinic.staff.post(`/staff/appointments/${calledVisit.id}/checkin`);
  await clinic.staff.post(`/staff/appointments/${calledVisit.id}/call`);

  await cancelDay(clinic, visits);

  expect(await listCanceledVisits(clinic)).toMatchObject(visits.map(({ id }) => ({ id })));
});

test('a visit booked after the preview refuses the whole action', async ({
  clinic,
  account,
  visits,
}) => {
  await bookVisit(clinic, account.patientId, 5 * HOUR_MS);

  expectProblem(await cancelDay(clinic, visits), 409, 'version_conflict');
  expect(await listCanceledVisits(clinic)).toEqual([]);
});

test.for([
  ['within the day', 6 * HOUR_MS],
  ['to another day', DAY_MS],
])(
  'a visit moved %s after the preview refuses the whole action',
  async ([, offsetMs], { api, clinic, visits }) => {
    const startsAt = api.clock.getInstant(offsetMs);
    await clinic.staff.post(`/staff/appointments/${visits[1].id}/move`, { startsAt });

    expectProblem(await cancelDay(clinic, visits), 409, 'version_conflict');
    expect(await listCanceledVisits(clinic)).toEqual([]);
  },
);

test('the number of statements does not grow with the visits', async ({
  clinic,
  account,
  visits,
}) => {
  const query = vi.spyOn(pg.Client.prototype, 'query');
  onTestFinished(() => query.mockRestore());
  async function countStatements(dayVisits) {
    query.mockClear();
    await cancelDay(clinic, dayVisits);
    return query.mock.calls.filter(([{ text }]) =>
      /appointments|audit_events|reminders|add_jobs/.test(text),
    ).length;
  }

  const twoVisitCount = await countStatements(visits);
  const oneVisitCount = await countStatements([
    await bookVisit(clinic, account.patientId, HOUR_MS),
  ]);

  expect(oneVisitCount).toBeGreaterThan(0);
  expect(twoVisitCount).toBe(oneVisitCount);
});

test('a failure on one visit rolls back the others', async ({ api, clinic, visits }) => {
  await failInserts(api, 'audit_events', `new.subject_id = '${visits[1].id}'`);

  expectProblem(await cancelDay(clinic, visits), 500, 'internal_error');
  expect(await listCanceledVisits(clinic)).toEqual([]);
});

test('one of two concurrent cancellations succeeds', async ({ clinic, visits }) => {
  const responses = await runConcurrently(2, () => cancelDay(clinic, visits));

  expect(countStatuses(responses)).toEqual({ 204: 1, 409: 1 });
});

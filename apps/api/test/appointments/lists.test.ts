import { DAY_MS, MINUTE_MS } from '@portal/domain';
import { expect } from 'vitest';
import {
  bookVisit,
  createChart,
  linkNewChart,
  requestVisit,
  signInAgain,
} from '../support/factories';
import { test } from '../support/fixtures';
import { listAllItems, listIds, runConcurrently } from '../support/responses';

async function listVisitIds(account, period) {
  const url = `/appointments?patientId=${account.patientId}&period=${period}&limit=2`;
  return listIds(await listAllItems(account, url));
}

async function listStaffVisitIds(clinic, filter) {
  return listIds(await listAllItems(clinic.staff, `/staff/appointments?${filter}&limit=1`));
}

test('Upcoming lists requests, then the soonest visits', async ({ clinic, account }) => {
  const tomorrow = await bookVisit(clinic, account.patientId, DAY_MS);
  const justStarted = await bookVisit(clinic, account.patientId, -10 * MINUTE_MS);
  const request = await requestVisit(clinic, account);
  await bookVisit(clinic, account.patientId, -DAY_MS);

  expect(await listVisitIds(account, 'upcoming')).toEqual(
    listIds([request, justStarted, tomorrow]),
  );
});

test('Past lists cancelled, declined and elapsed visits, newest first', async ({
  clinic,
  account,
}) => {
  const elapsed = await bookVisit(clinic, account.patientId, -DAY_MS);
  const cancelled = await bookVisit(clinic, account.patientId, DAY_MS);
  const declined = await requestVisit(clinic, account);
  await bookVisit(clinic, account.patientId, 2 * DAY_MS);
  await clinic.staff.post(`/staff/appointments/${cancelled.id}/cancel`);
  await clinic.staff.post(`/staff/appointments/${declined.id}/decline`);

  expect(await listVisitIds(account, 'past')).toEqual(listIds([cancelled, declined, elapsed]));
});

test('paging returns visits with one start time once each', async ({ clinic, account }) => {
  const visits = await runConcurrently(5, () =>
    bookVisit(clinic, account.patientId, DAY_MS + 1, { allowOverlap: true }),
  );

  expect((await listVisitIds(account, 'all')).sort()).toEqual(listIds(visits).sort());
});

test("a sibling's visits are not listed", async ({ clinic, account }) => {
  const { chartId } = await linkNewChart(clinic, account, { firstName: 'Leo' });
  await bookVisit(clinic, chartId, DAY_MS);

  expect(await listVisitIds(account, 'all')).toEqual([]);
});

test("yesterday's uncompleted arrival is not among today's", async ({ api, clinic, account }) => {
  const yesterday = await bookVisit(clinic, account.patientId, 0);
  await account.post(`/appointments/${yesterday.id}/checkin`);
  api.clock.advanceBy(DAY_MS);
  const today = await bookVisit(clinic, account.patientId, 0);
  await clinic.staff.post(`/staff/appointments/${today.id}/checkin`);

  expect(await listStaffVisitIds(clinic, 'date=2027-02-02&status=checked_in')).toEqual([today.id]);
  expect(await listVisitIds(await signInAgain(api, account), 'upcoming')).toEqual([today.id]);
});

test("a date filter covers the practice's 23-hour day at the start of DST", async ({
  clinic,
  account,
}) => {
  const startTimes = [
    '2027-03-13T23:59:00-05:00',
    '2027-03-14T00:00:00-05:00',
    '2027-03-14T23:59:00-04:00',
    '2027-03-15T00:00:00-04:00',
  ];
  const [, first, last] = await Promise.all(
    startTimes.map((startsAt) =>
      bookVisit(clinic, account.patientId, 0, { startsAt, durationMinutes: 1 }),
    ),
  );

  expect(await listStaffVisitIds(clinic, 'date=2027-03-14')).toEqual([first.id, last.id]);
});

test.for(['status', 'providerId', 'patientId'])(
  'staff filter by %s',
  async (field, { clinic, account }) => {
    const provider = await clinic.staff.post('/staff/providers', {
      name: 'Dr. Lena Park',
      specialty: 'Cardiology',
    });
    const chart = await createChart(clinic);
    const visit = await bookVisit(clinic, chart.id, DAY_MS, { providerId: provider.id });
    await requestVisit(clinic, account);

    expect(await listStaffVisitIds(clinic, `${field}=${visit[field]}`)).toEqual([visit.id]);
  },
);

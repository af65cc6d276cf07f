import { describe, expect } from 'vitest';
import {
  createClinic,
  createKeyClient,
  linkNewChart,
  requestVisit,
  sendPatientMessage,
  sendStaffMessage,
  signInAgain,
} from '../support/factories';
import { expectFieldError } from '../support/responses';
import { buildQuery, test } from './fixtures';

test.for([
  {
    name: '23-hour',
    range: { from: '2027-03-13', to: '2027-03-15' },
    times: ['03-14T04:59', '03-14T05:00', '03-15T03:59', '03-15T04:00', '03-16T04:00'],
  },
  {
    name: '25-hour',
    range: { from: '2027-11-06', to: '2027-11-08' },
    times: ['11-07T03:59', '11-07T04:00', '11-08T04:59', '11-08T05:00', '11-09T05:00'],
  },
])(
  "a $name day runs between the practice's midnights",
  async ({ range, times }, { api, addVisit, getReport }) => {
    for (const time of times) {
      api.clock.setTime(`2027-${time}:00.000Z`);
      await addVisit('no-show');
    }

    const { rows } = await getReport(range);

    expect(rows.map((row) => row.noShows.count)).toEqual([1, 2, 1]);
  },
);

test('a wait across a DST change is elapsed time, counted on its first day', async ({
  api,
  clinic,
  account,
  getSummary,
}) => {
  api.clock.setTime('2027-03-13T23:00:00-05:00');
  await sendPatientMessage(await signInAgain(api, account), 'Hello');
  api.clock.setTime('2027-03-14T09:00:00-04:00');
  await sendStaffMessage(clinic.staff, account.threadId, 'Good morning');

  const saturday = await getSummary({ from: '2027-03-13', to: '2027-03-13' });
  const sunday = await getSummary({ from: '2027-03-14', to: '2027-03-14' });

  expect([saturday.messages.medianMinutes, sunday.messages.medianMinutes]).toEqual([9 * 60, null]);
});

test.for([
  ['week', ['2027-02-25 2027-02-27', '2027-02-28 2027-03-06', '2027-03-07 2027-03-08']],
  ['month', ['2027-02-25 2027-02-28', '2027-03-01 2027-03-08']],
])('each %s is clipped to the range', async ([interval, expectedRanges], { getReport }) => {
  const { rows } = await getReport({ from: '2027-02-25', to: '2027-03-08', interval });

  expect(rows.map(({ from, to }) => `${from} ${to}`)).toEqual(expectedRanges);
});

test('an empty period has no rates or times', async ({ getReport }) => {
  const expectedRow = {
    noShows: { percent: null },
    preregistrations: { percent: null },
    selfCheckIns: { percent: null },
    requests: { medianMinutes: null, p90Minutes: null },
    messages: { medianMinutes: null, p90Minutes: null },
  };

  expect(await getReport()).toMatchObject({ summary: expectedRow, rows: [expectedRow] });
});

test('a range of 366 days is accepted', async ({ getReport }) => {
  expect((await getReport({ to: '2028-02-01' })).rows).toHaveLength(366);
});

test("a shared account's activity stays out of another practice's report", async ({
  api,
  clinic,
  account,
  addVisit,
}) => {
  const otherClinic = await createClinic(api);
  await linkNewChart(otherClinic, account);
  const getOtherReport = () => otherClinic.staff.get(`/staff/reports?${buildQuery()}`);
  await addVisit('no-show');
  await requestVisit(clinic, account);
  await sendPatientMessage(account, 'Hello');

  expect(await getOtherReport()).toMatchObject({
    summary: {
      noShows: { total: 0 },
      requests: { unansweredCount: 0 },
      messages: { unansweredCount: 0 },
    },
    enrollment: { count: 1, total: 1 },
  });
});

test('the CSV has one record per interval, and an empty cell for a missing rate', async ({
  clinic,
  addVisit,
}) => {
  await addVisit('no-show');
  await addVisit('complete');

  const csv = await clinic.staff.get(`/staff/reports/export?${buildQuery({ to: '2027-02-02' })}`);

  expect(csv.trim().split('\r\n').slice(1)).toEqual([
    '"2027-02-01","2027-02-01",1,1,50,0,0,0,1,0,0,0,,,0,0,,0,,,0,0,,1',
    '"2027-02-02","2027-02-02",0,0,,0,0,,0,0,,0,,,0,0,,0,,,0,0,,0',
  ]);
});

describe.for(['/staff/reports', '/staff/reports/export'])('%s', (path) => {
  test('refuses the desk role', async ({ clinic }) => {
    const desk = await createKeyClient(clinic, 'desk');

    expect((await desk.send('GET', `${path}?${buildQuery()}`)).status).toBe(403);
  });

  test.for([
    ['2027-01-31', 'reversed_window'],
    ['2028-02-02', 'too_large'],
  ])('refuses to=%s as %s', async ([to, code], { clinic }) => {
    expectFieldError(await clinic.staff.send('GET', `${path}?${buildQuery({ to })}`), 'to', code);
  });
});

import { DAY_MS, MINUTE_MS, NOTICE_WORDING } from '@portal/domain';
import { describe, expect } from 'vitest';
import { searchAudit } from '../support/audit';
import { bookVisit, createAccount, createChart } from '../support/factories';
import { test as baseTest } from '../support/fixtures';
import { buildResult, postImport } from '../support/imports';
import { expectProblem } from '../support/responses';
import { registerDevice } from '../support/test-devices';

const HEADER = 'Appointment ID,MRN,Provider,Start,Status';
const SOON = '2027-02-01T14:20:00.000Z';
const FRIDAY = '2027-02-05T14:00:00.000Z';
const MONDAY = '2027-02-08T14:00:00.000Z';
const LAST_WEEK = '2027-01-25T14:00:00.000Z';

function buildRow({
  id = 'A1',
  mrn = '42',
  provider = 'Amara Osei',
  start = FRIDAY,
  status = 'Booked',
} = {}) {
  return `${id},${mrn},"${provider}",${start},${status}`;
}

const test = baseTest.extend({
  account: async ({ clinic }, provide) =>
    provide(await createAccount(clinic, { recordNumber: '0042' })),
  device: async ({ api, account }, provide) => provide(await registerDevice(api, account)),
  schedule: ({ clinic, account }, provide) =>
    provide({
      importRows: (...rows) => postImport(clinic, 'appointments', [HEADER, ...rows.map(buildRow)]),
      /** Earliest first. */
      listVisits: async () =>
        (await clinic.staff.get(`/staff/appointments?patientId=${account.patientId}`)).items,
    }),
  /** Imported with the default row. The device has received its confirmation. */
  visit: async ({ schedule, device }, provide) => {
    await schedule.importRows({});
    await device.receivePushes();
    await provide((await schedule.listVisits())[0]);
  },
});

test.for(['Dr. Amara Osei', 'OSEI, AMARA, MD', 'Amara K. Osei', 'Dr. Osei'])(
  '"%s" names the provider',
  async (provider, { clinic, schedule }) => {
    await schedule.importRows({ provider });

    expect(await schedule.listVisits()).toMatchObject([
      { status: 'confirmed', startsAt: FRIDAY, providerId: clinic.provider.id },
    ]);
  },
);

test.for([
  [{ mrn: '9' }, /No patient/],
  [{ provider: 'Kofi Osei' }, /No provider/],
  [{ status: 'Completed' }, /still to come/],
])('%j is rejected', async ([row, pattern], { schedule }) => {
  expect((await schedule.importRows(row)).rejected).toEqual([
    { row: 2, reason: expect.stringMatching(pattern) },
  ]);
});

test("an id cannot pass to another patient's visit", async ({ clinic, schedule }) => {
  await createChart(clinic, { firstName: 'Leo', recordNumber: '43' });
  await schedule.importRows({});

  expect((await schedule.importRows({ mrn: '43' })).rejected[0].reason).toMatch(
    /different patient/,
  );
});

test.for([
  ['Maya Reyes', 1],
  ['', 0],
])(
  'a numeric patient ID with the name "%s" matches %i record numbers',
  async ([name, expectedCount], { clinic, schedule }) => {
    await postImport(clinic, 'appointments', [
      'Patient ID,Patient name,Provider,Start',
      `42,${name},Amara Osei,${FRIDAY}`,
    ]);

    expect(await schedule.listVisits()).toHaveLength(expectedCount);
  },
);

test('overlaps are accepted', async ({ clinic, schedule }) => {
  await createChart(clinic, { firstName: 'Leo', recordNumber: '43' });

  expect(await schedule.importRows({}, { id: 'A2', mrn: '43' })).toEqual(
    buildResult({ created: 2 }),
  );
});

test.for(['Booked', 'Arrived', 'No show', ''])(
  'a past visit with the status "%s" is silent history',
  async (status, { account, schedule, device }) => {
    expect((await schedule.importRows({ start: LAST_WEEK, status })).created).toBe(1);

    expect((await account.get(`/home?patientId=${account.patientId}`)).nextAppointment).toBeNull();
    expect(await device.receivePushes()).toEqual([]);
  },
);

describe('a change in the source', () => {
  test('moves the visit and tells the patient', async ({ schedule, visit, device }) => {
    const notableChanges = [{ row: 2, reason: 'The visit moves to a later time.' }];

    expect(await schedule.importRows({ start: MONDAY })).toEqual(
      buildResult({ updated: 1, notableChanges }),
    );

    expect(await schedule.listVisits()).toMatchObject([{ id: visit.id, startsAt: MONDAY }]);
    expect(await device.receiveTitles()).toEqual([NOTICE_WORDING.en.appointment_moved.title]);
  });

  test('that moves a visit back shows in the preview', async ({ clinic, schedule }) => {
    await schedule.importRows({ start: MONDAY });

    const preview = await postImport(clinic, 'appointments/preview', [HEADER, buildRow()]);

    expect(preview.notableChanges).toEqual([{ row: 2, reason: expect.stringMatching(/earlier/) }]);
  });

  test('moves the reminders', async ({ api, schedule, visit }) => {
    await schedule.importRows({ start: MONDAY });

    const rows = await api.queryRows(
      'select send_at from reminders where appointment_id = $1 order by 1',
      [visit.id],
    );
    const leadMinutes = rows.map((row) => (Date.parse(MONDAY) - row.send_at) / MINUTE_MS);
    expect(leadMinutes).toEqual([72 * 60, 24 * 60, 2 * 60, 30]);
  });

  test('cancels the visit and tells the patient', async ({ schedule, visit, device }) => {
    await schedule.importRows({ status: 'Canceled' });

    expect(await schedule.listVisits()).toMatchObject([
      { id: visit.id, status: 'cancelled', cancelCause: 'practice' },
    ]);
    expect(await device.receiveTitles()).toEqual([NOTICE_WORDING.en.appointment_cancelled.title]);
  });

  test('is audited like the action in the console', async ({ clinic, schedule }) => {
    for (const row of [{}, { start: MONDAY }, { start: MONDAY, status: 'Canceled' }])
      await schedule.importRows(row);

    const events = await searchAudit(clinic, { category: 'appointment' });

    expect(events.map(({ action }) => action)).toEqual([
      'appointment.cancelByStaff',
      'appointment.move',
      'appointment.book',
    ]);
  });

  test('books a missed visit again under its id', async ({ schedule }) => {
    await schedule.importRows({ start: LAST_WEEK, status: 'No show' });

    await schedule.importRows({});
    await schedule.importRows({ start: MONDAY });

    expect(await schedule.listVisits()).toMatchObject([
      { cancelCause: 'no_show' },
      { startsAt: MONDAY, status: 'confirmed' },
    ]);
  });
});

describe.for(['A1', ''])('with the id "%s"', (id) => {
  test('a visit booked here is linked', async ({ clinic, account, schedule }) => {
    const booked = await bookVisit(clinic, account.patientId, 4 * DAY_MS);

    await schedule.importRows({ id });
    await schedule.importRows({ id, status: 'Canceled' });

    expect(await schedule.listVisits()).toMatchObject([{ id: booked.id, status: 'cancelled' }]);
  });

  test.for([
    ['a check-in', SOON, 'patient', 'checkin', {}],
    ['a pending request', FRIDAY, 'patient', 'cancel', {}],
    ['a cancellation', FRIDAY, 'staff', 'cancel', {}],
    ['a move', FRIDAY, 'staff', 'move', { startsAt: MONDAY }],
  ])(
    'a stale file does not undo %s',
    async ([, start, actor, action, body], { clinic, account, schedule }) => {
      await schedule.importRows({ id, start });
      const [visit] = await schedule.listVisits();
      const path = `/appointments/${visit.id}/${action}`;
      await (actor === 'staff'
        ? clinic.staff.post(`/staff${path}`, body)
        : account.post(path, body));
      const expectedVisits = await schedule.listVisits();

      expect(await schedule.importRows({ id, start })).toEqual(buildResult({ unchanged: 1 }));
      expect(await schedule.listVisits()).toEqual(expectedVisits);
    },
  );
});

test('a cancellation in the source does not undo a check-in', async ({ account, schedule }) => {
  await schedule.importRows({ start: SOON });
  await account.post(`/appointments/${(await schedule.listVisits())[0].id}/checkin`);

  const { rejected } = await schedule.importRows({ start: SOON, status: 'Canceled' });

  expect(rejected[0].reason).toMatch(/checked in/);
  expect(await schedule.listVisits()).toMatchObject([{ status: 'checked_in' }]);
});

test('a check-in between planning and saving is not overwritten', async ({
  api,
  account,
  schedule,
}) => {
  await schedule.importRows({ start: SOON });
  const [visit] = await schedule.listVisits();
  const countWaitingLocks = async () =>
    (
      await api.queryRows(
        `select from pg_locks where relation = 'imported_records'::regclass and not granted`,
      )
    ).length;

  const { pendingImport } = await api.db.transaction(async (transaction) => {
    await transaction.execute('lock imported_records in share mode');
    const pendingImport = schedule.importRows({ start: MONDAY });
    await expect.poll(countWaitingLocks, { timeout: 20_000 }).toBe(1);
    await account.post(`/appointments/${visit.id}/checkin`);
    return { pendingImport };
  });

  expect((await pendingImport).rejected[0].reason).toMatch(/checked in/);
  expect(await schedule.listVisits()).toMatchObject([{ status: 'checked_in', startsAt: SOON }]);
});

test('absence from a file cancels nothing', async ({ schedule, visit }) => {
  await schedule.importRows({ id: 'A2', start: MONDAY });

  expect(await schedule.listVisits()).toMatchObject([
    { id: visit.id, status: 'confirmed' },
    { startsAt: MONDAY },
  ]);
});

describe('a new time without an id', () => {
  const ORIGINAL = { id: '' };
  const MOVED = { id: '', start: MONDAY };
  const listMoves = async (clinic) => (await clinic.staff.get('/staff/likely-moves')).items;

  async function answerMove(clinic, answer, expectedVersion = 1) {
    const [move] = await listMoves(clinic);
    return clinic.staff.send('POST', `/staff/likely-moves/${move.id}/answer`, {
      answer,
      expectedVersion,
    });
  }

  test('is put to staff once', async ({ clinic, schedule }) => {
    await schedule.importRows(ORIGINAL);
    await schedule.importRows(MOVED);

    expect(await schedule.importRows(MOVED)).toEqual(buildResult({ skipped: 1, likelyMoves: 1 }));
    expect(await listMoves(clinic)).toMatchObject([
      { startsAt: MONDAY, appointment: { startsAt: FRIDAY } },
    ]);
  });

  test('is a second visit if the file also has the first', async ({ schedule }) => {
    await schedule.importRows(ORIGINAL);

    expect(await schedule.importRows(MOVED, ORIGINAL)).toEqual(
      buildResult({ created: 1, unchanged: 1 }),
    );
  });

  test.for([
    ['move', [MONDAY]],
    ['keep_both', [FRIDAY, MONDAY]],
  ])('is settled by the answer %s', async ([answer, expectedStarts], { clinic, schedule }) => {
    await schedule.importRows(ORIGINAL);
    await schedule.importRows(MOVED);

    await answerMove(clinic, answer);
    await schedule.importRows(MOVED);

    expect((await schedule.listVisits()).map(({ startsAt }) => startsAt)).toEqual(expectedStarts);
    expect(await listMoves(clinic)).toEqual([]);
  });

  test('cannot be answered for an outdated version', async ({ clinic, schedule }) => {
    await schedule.importRows(ORIGINAL);
    await schedule.importRows(MOVED);

    expectProblem(await answerMove(clinic, 'move', 0), 409, 'version_conflict');
    expect(await listMoves(clinic)).toHaveLength(1);
  });
});

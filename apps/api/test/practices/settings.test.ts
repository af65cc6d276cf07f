import { MINUTE_MS } from '@portal/domain';
import { describe, expect } from 'vitest';
import { bookVisit, createAccount, createClinic, findGrant } from '../support/factories';
import { test as baseTest } from '../support/fixtures';
import { buildUpdate, updateSettings } from '../support/practices';
import {
  countStatuses,
  expectFieldError,
  expectProblem,
  runConcurrently,
} from '../support/responses';
import { registerDevice } from '../support/test-devices';

const CHECK_IN = 'Check-in is open';

const test = baseTest.extend({
  /** Books a visit 90 minutes ahead. Returns the push titles that arrive at a given lead time. */
  receiveAt: async ({ api, clinic, account }, provide) => {
    const device = await registerDevice(api, account);
    const { startsAt } = await bookVisit(clinic, account.patientId, 90 * MINUTE_MS);
    await device.receivePushes();
    await provide((leadMinutes) => {
      api.clock.setTime(startsAt);
      api.clock.advanceBy(-leadMinutes * MINUTE_MS);
      return device.receiveTitles();
    });
  },
});

test("a patient's thread holds the office hours and reply time", async ({ clinic, account }) => {
  const availability = { officeHours: 'Mon–Fri, 8 AM–5 PM', replyTime: '1 business day' };

  await updateSettings(clinic, availability);

  expect((await account.get(`/threads/${account.threadId}`)).practice).toMatchObject(availability);
});

test('only one of several concurrent edits is stored', async ({ clinic }) => {
  const settings = await clinic.staff.get('/staff/practice');

  const responses = await runConcurrently(3, (index) =>
    clinic.staff.send('PUT', '/staff/practice', buildUpdate(settings, { city: `City ${index}` })),
  );

  expect(countStatuses(responses)).toEqual({ 200: 1, 409: 2 });
  expect(await clinic.staff.get('/staff/practice')).toEqual(
    responses.find(({ status }) => status === 200).body,
  );
});

test.for([
  ['phone', '555', 'invalid_phone'],
  ['timeZone', 'EST', 'invalid_time_zone'],
  ['childAccessEndAge', 1, 'too_small'],
  ['childAccessEndAge', 19, 'too_large'],
])('%s cannot be %s', async ([field, value, code], { clinic }) => {
  const body = buildUpdate(await clinic.staff.get('/staff/practice'), { [field]: value });

  expectFieldError(await clinic.staff.send('PUT', '/staff/practice', body), field, code);
});

describe('the check-in reminder', () => {
  test('moves with the window', async ({ clinic, receiveAt }) => {
    await updateSettings(clinic, { checkinWindowMinutes: 60 });

    expect(await receiveAt(61)).toEqual([]);
    expect(await receiveAt(60)).toEqual([CHECK_IN]);
    expect(await receiveAt(30)).toEqual([]);
  });

  test('is sent at once when a wider window is already open', async ({ clinic, receiveAt }) => {
    await updateSettings(clinic, { checkinWindowMinutes: 120 });

    expect(await receiveAt(90)).toEqual([CHECK_IN]);
  });

  test('is not repeated while the window stays open', async ({ clinic, receiveAt }) => {
    await receiveAt(30);

    await updateSettings(clinic, { checkinWindowMinutes: 60 });

    expect(await receiveAt(29)).toEqual([]);
  });
});

describe('a child grant', () => {
  test.for([
    [{ childAccessEndAge: 13 }, '2031-01-01T05:00:00.000Z'],
    [{ timeZone: 'America/Chicago' }, '2036-01-01T06:00:00.000Z'],
  ])('follows %o', async ([changes, expectedEnd], { clinic, account }) => {
    await updateSettings(clinic, changes);

    expect((await findGrant(clinic, account)).endsAt).toBe(expectedEnd);
  });

  test('ends at once past a lowered age, and stays ended', async ({ clinic }) => {
    const parent = await createAccount(clinic, { dateOfBirth: '2012-06-01' });

    for (const childAccessEndAge of [13, 18]) {
      await updateSettings(clinic, { childAccessEndAge });
      expectProblem(
        await parent.send('GET', `/threads/${parent.threadId}`),
        403,
        'patient_access_denied',
      );
    }
  });

  test("ignores another practice's age", async ({ api, clinic, account }) => {
    const otherClinic = await createClinic(api);
    await createAccount(otherClinic);

    await updateSettings(otherClinic, { childAccessEndAge: 13 });

    expect((await findGrant(clinic, account)).endsAt).toBe('2036-01-01T05:00:00.000Z');
  });
});

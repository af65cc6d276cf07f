import { DAY_MS, HOUR_MS } from '@portal/domain';
import { describe, expect } from 'vitest';
import { bookVisit, requestVisit, VALID_DEMOGRAPHICS } from '../support/factories';
import { test } from '../support/fixtures';
import { listAllItems, listIds } from '../support/responses';

function requestWindows(clinic, account, ...offsetsMs) {
  const { getInstant } = clinic.api.clock;
  const preferredWindows = offsetsMs.map((offsetMs) => ({
    from: getInstant(offsetMs),
    to: getInstant(offsetMs + HOUR_MS),
  }));
  return requestVisit(clinic, account, { preferredWindows });
}

async function requestChange(clinic, account, action, startsInMs) {
  const { id } = await bookVisit(clinic, account.patientId, startsInMs);
  return account.post(`/appointments/${id}/${action}`);
}

async function checkInNewVisit(clinic, account, startsInMs) {
  const { id } = await bookVisit(clinic, account.patientId, startsInMs);
  return clinic.staff.post(`/staff/appointments/${id}/checkin`);
}

const listRequests = (clinic) => listAllItems(clinic.staff, '/staff/appointment-requests?limit=2');
const getCounts = (clinic) => clinic.staff.get('/staff/appointment-counts');

describe('open requests', () => {
  test('sort by their visit or next window', async ({ clinic, account }) => {
    const inFourDays = await requestChange(clinic, account, 'reschedule', 4 * DAY_MS);
    const inTwoDays = await requestWindows(clinic, account, 9 * DAY_MS, 2 * DAY_MS);
    const firstAvailable = await requestWindows(clinic, account);
    const inThreeHours = await requestChange(clinic, account, 'cancel', 3 * HOUR_MS);
    await bookVisit(clinic, account.patientId, HOUR_MS);

    expect(listIds(await listRequests(clinic))).toEqual(
      listIds([inThreeHours, firstAvailable, inTwoDays, inFourDays]),
    );
  });

  test('start with the overdue ones', async ({ api, clinic, account }) => {
    const partlyPassed = await requestWindows(clinic, account, HOUR_MS, 7 * HOUR_MS);
    const allPassed = await requestWindows(clinic, account, 4 * HOUR_MS);
    const visitPassed = await requestChange(clinic, account, 'cancel', 3 * HOUR_MS);

    api.clock.advanceBy(5 * HOUR_MS);

    expect(await listRequests(clinic)).toMatchObject([
      { id: visitPassed.id, overdue: true },
      { id: allPassed.id, overdue: true },
      { id: partlyPassed.id, overdue: false },
    ]);
  });

  test('ignore the earlier windows of a request to cancel', async ({ api, clinic, account }) => {
    const { id } = await requestWindows(clinic, account, HOUR_MS);
    const startsAt = api.clock.getInstant(9 * DAY_MS);
    await clinic.staff.post(`/staff/appointments/${id}/confirm`, { startsAt });
    await account.post(`/appointments/${id}/cancel`);
    const inTwoDays = await requestWindows(clinic, account, 2 * DAY_MS);

    expect(listIds(await listRequests(clinic))).toEqual([inTwoDays.id, id]);
  });
});

describe('counts', () => {
  test('include new, move and cancel requests', async ({ clinic, account }) => {
    await requestWindows(clinic, account);
    await requestChange(clinic, account, 'reschedule', DAY_MS);
    await requestChange(clinic, account, 'cancel', 2 * DAY_MS);
    await bookVisit(clinic, account.patientId, 0);

    expect(await getCounts(clinic)).toMatchObject({ openRequests: 3, waitingPatients: 0 });
  });

  test("exclude yesterday's arrivals and called-in patients", async ({ api, clinic, account }) => {
    await checkInNewVisit(clinic, account, 0);
    api.clock.advanceBy(DAY_MS);
    const calledVisit = await checkInNewVisit(clinic, account, 0);
    await clinic.staff.post(`/staff/appointments/${calledVisit.id}/call`);
    await checkInNewVisit(clinic, account, HOUR_MS);

    expect(await getCounts(clinic)).toMatchObject({ openRequests: 0, waitingPatients: 1 });
  });
});

test('preregChangeCount counts each changed field once', async ({ clinic, account }) => {
  await account.put(`/demographics/${account.patientId}`, VALID_DEMOGRAPHICS);
  const { id } = await bookVisit(clinic, account.patientId, DAY_MS);
  const url = `/appointments/${id}/preregistration`;

  await account.post(url, { ...VALID_DEMOGRAPHICS, memberId: 'A1' });
  await account.post(url, { ...VALID_DEMOGRAPHICS, memberId: 'A2', insurer: 'Empire' });

  expect(await clinic.staff.get(`/staff/appointments/${id}`)).toMatchObject({
    preregChangeCount: 2,
  });
});

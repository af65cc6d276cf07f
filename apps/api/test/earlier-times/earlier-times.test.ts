import { DAY_MS, HOUR_MS, MINUTE_MS } from '@portal/domain';
import { describe, expect } from 'vitest';
import {
  bookWaitlistedVisit,
  freeSlot,
  listFreedSlots,
  listOffers,
  offerNewSlot,
  setWaiting,
} from '../support/earlier-times';
import {
  bookVisit,
  createAccount,
  createChart,
  requestVisit,
  signInAgain,
} from '../support/factories';
import { test as baseTest } from '../support/fixtures';
import { countStatuses, expectProblem } from '../support/responses';
import { registerDevice } from '../support/test-devices';

const test = baseTest.extend({
  visit: [
    async ({ clinic, account }, provide) => provide(await bookWaitlistedVisit(clinic, account)),
    { auto: true },
  ],
  offer: async ({ clinic, account, visit }, provide) => {
    const slot = await offerNewSlot(clinic);
    const [offer] = await listOffers(account, visit);
    await provide({ ...offer, slotId: slot.id });
  },
});

const acceptOffer = (account, offer) => account.send('POST', `/earlier-offers/${offer.id}/accept`);
const getStart = async (account, { id }) => (await account.get(`/appointments/${id}`)).startsAt;

async function expectRefusedOffer(account, offer, expectedVisit) {
  expectProblem(await acceptOffer(account, offer), 409, 'offer_unavailable');
  expect(await getStart(account, expectedVisit)).toBe(expectedVisit.startsAt);
}

describe('waitlist', () => {
  test('an unconfirmed visit cannot join', async ({ clinic, account }) => {
    const request = await requestVisit(clinic, account);
    expectProblem(await setWaiting(account, request, true), 422, 'wrong_status');
  });

  test('leaving removes the entry and its offers', async ({ account, visit, offer }) => {
    const response = await setWaiting(account, visit, false);
    expect(response.body).toEqual({ isWaiting: false, offers: [] });
    await expectRefusedOffer(account, offer, visit);
  });
});

describe('freed slots', () => {
  test('the count includes only waitlisted visits that are later and fit', async ({
    clinic,
    account,
  }) => {
    const other = await clinic.staff.post('/staff/providers', {
      name: 'Dr. Lee',
      specialty: 'ENT',
    });
    await bookVisit(clinic, account.patientId, 3 * DAY_MS);
    await bookWaitlistedVisit(clinic, account, 3 * HOUR_MS);
    await bookWaitlistedVisit(clinic, account, 4 * DAY_MS, { durationMinutes: 90 });
    await bookWaitlistedVisit(clinic, account, 5 * DAY_MS, { providerId: other.id });

    const { startsAt } = await freeSlot(clinic);

    expect(await listFreedSlots(clinic)).toMatchObject([
      { startsAt, waitingCount: 1, offerExpiresAt: null },
    ]);
  });

  test('a rebooked slot is not listed', async ({ clinic, account }) => {
    await freeSlot(clinic);
    await bookVisit(clinic, account.patientId, DAY_MS + 5 * MINUTE_MS);
    expect(await listFreedSlots(clinic)).toEqual([]);
  });

  test('a slot that starts within 45 minutes is not listed', async ({ clinic }) => {
    await freeSlot(clinic, 44 * MINUTE_MS);
    expect(await listFreedSlots(clinic)).toEqual([]);
  });

  test("canceling a provider's day discards its slots and offers", async ({
    clinic,
    account,
    visit,
    offer,
  }) => {
    const { id, version } = await bookVisit(clinic, account.patientId, DAY_MS + HOUR_MS);

    await clinic.staff.post(`/staff/providers/${clinic.provider.id}/cancel-day`, {
      date: '2027-02-02',
      visits: [{ id, expectedVersion: version }],
    });

    expect(await listFreedSlots(clinic)).toEqual([]);
    await expectRefusedOffer(account, offer, visit);
  });
});

describe('offers', () => {
  test("Home shows the offer with only the patient's own data", async ({
    api,
    account,
    visit,
    offer,
  }) => {
    const home = await account.get(`/home?patientId=${account.patientId}`);
    expect(home.earlierOffers).toEqual([
      {
        id: offer.id,
        appointmentId: visit.id,
        status: 'open',
        startsAt: api.clock.getInstant(DAY_MS),
        visitStartsAt: visit.startsAt,
        expiresAt: api.clock.getInstant(2 * HOUR_MS),
        providerName: 'Dr. Amara Osei',
        timeZone: 'America/New_York',
      },
    ]);
  });

  test('offering twice sends one push', async ({ api, clinic, account, visit }) => {
    const device = await registerDevice(api, account);
    await device.receivePushes();

    const slot = await offerNewSlot(clinic);
    await clinic.staff.post(`/staff/freed-slots/${slot.id}/offer`);

    expect(await device.receivePushes()).toMatchObject([
      { title: 'An earlier time is available', data: { type: 'appointment', id: visit.id } },
    ]);
  });

  test('an offer expires 30 minutes before a near slot', async ({ api, clinic }) => {
    await offerNewSlot(clinic, HOUR_MS);
    expect(await listFreedSlots(clinic)).toMatchObject([
      { offerExpiresAt: api.clock.getInstant(30 * MINUTE_MS) },
    ]);
  });

  test('a declined slot cannot be offered again', async ({ clinic, account, offer }) => {
    await account.post(`/earlier-offers/${offer.id}/decline`);
    const response = await clinic.staff.send('POST', `/staff/freed-slots/${offer.slotId}/offer`);
    expectProblem(response, 409, 'offer_unavailable');
  });

  test('a withdrawn and dismissed offer can be renewed', async ({ clinic, account, offer }) => {
    await clinic.staff.post(`/staff/freed-slots/${offer.slotId}/withdraw`);
    await account.post(`/earlier-offers/${offer.id}/decline`);
    await clinic.staff.post(`/staff/freed-slots/${offer.slotId}/offer`);
    expect((await acceptOffer(account, offer)).status).toBe(200);
  });
});

describe('acceptance', () => {
  test('a repeat returns the same moved visit', async ({ account, visit, offer }) => {
    const expected = {
      status: 200,
      body: { startsAt: offer.startsAt, version: visit.version + 1 },
    };
    expect(await acceptOffer(account, offer)).toMatchObject(expected);
    expect(await acceptOffer(account, offer)).toMatchObject(expected);
  });

  test('reminders follow the new time', async ({ api, account, offer }) => {
    const device = await registerDevice(api, account);
    await acceptOffer(account, offer);
    api.clock.advanceBy(DAY_MS - 10 * MINUTE_MS);
    expect(await device.receiveTitles()).toContain('Check-in is open');
  });

  test('the vacated time becomes a freed slot', async ({ clinic, account, visit, offer }) => {
    await bookWaitlistedVisit(clinic, account, 9 * DAY_MS);
    await acceptOffer(account, offer);
    expect(await listFreedSlots(clinic)).toMatchObject([{ startsAt: visit.startsAt }]);
  });

  test('is refused at expiresAt', async ({ api, account, visit, offer }) => {
    api.clock.setTime(offer.expiresAt);
    const renewedAccount = await signInAgain(api, account);
    await expectRefusedOffer(renewedAccount, offer, visit);
    expect(await listOffers(renewedAccount, visit)).toMatchObject([{ status: 'expired' }]);
  });

  test('is refused after a withdrawal', async ({ clinic, account, visit, offer }) => {
    await clinic.staff.post(`/staff/freed-slots/${offer.slotId}/withdraw`);
    await expectRefusedOffer(account, offer, visit);
  });

  test('is refused after staff booked the slot', async ({ clinic, account, visit, offer }) => {
    await bookVisit(clinic, (await createChart(clinic, { firstName: 'Leo' })).id, DAY_MS);
    await expectRefusedOffer(account, offer, visit);
    expect(await listOffers(account, visit)).toMatchObject([{ status: 'unavailable' }]);
  });

  test('is refused after staff moved the visit', async ({ api, clinic, account, visit, offer }) => {
    const startsAt = api.clock.getInstant(3 * DAY_MS);
    const moved = await clinic.staff.post(`/staff/appointments/${visit.id}/move`, { startsAt });
    await expectRefusedOffer(account, offer, moved);
  });

  test('is refused while a cancellation is pending', async ({ account, visit, offer }) => {
    await account.post(`/appointments/${visit.id}/cancel`);
    await expectRefusedOffer(account, offer, visit);
  });

  test(
    '50 concurrent accounts leave 1 visit moved and 49 unchanged',
    { timeout: 60_000 },
    async ({ clinic }) => {
      const contenders = [];
      for (let index = 0; index < 50; index += 1) {
        const account = await createAccount(clinic);
        const visit = await bookWaitlistedVisit(clinic, account, 2 * DAY_MS + index * HOUR_MS);
        contenders.push({ account, visit });
      }
      const slot = await offerNewSlot(clinic);
      const offerLists = await Promise.all(
        contenders.map(({ account, visit }) => listOffers(account, visit)),
      );

      const responses = await Promise.all(
        contenders.map(({ account }, index) => acceptOffer(account, offerLists[index][0])),
      );

      expect(countStatuses(responses)).toEqual({ 200: 1, 409: 49 });
      const starts = await Promise.all(
        contenders.map(({ account, visit }) => getStart(account, visit)),
      );
      expect(starts).toEqual(
        contenders.map(({ visit }, index) =>
          responses[index].status === 200 ? slot.startsAt : visit.startsAt,
        ),
      );
    },
  );
});

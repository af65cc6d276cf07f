import { DAY_MS, HOUR_MS } from '@portal/domain';
import { describe, expect } from 'vitest';
import { test } from '../notifications/fixtures';
import { bookVisit } from '../support/factories';
import { addProvider, addWaitingVisit, setDelay } from '../support/queue';
import { expectProblem } from '../support/responses';
import { createVerifiedMailbox } from '../support/test-mailboxes';

test("a delay applies only to that provider's visits today", async ({ clinic, account }) => {
  const otherProvider = await addProvider(clinic);
  await bookVisit(clinic, account.patientId, HOUR_MS);
  await bookVisit(clinic, account.patientId, 2 * HOUR_MS, { providerId: otherProvider.id });
  await bookVisit(clinic, account.patientId, DAY_MS);

  await setDelay(clinic, 20);

  const { items } = await account.get(
    `/appointments?patientId=${account.patientId}&period=upcoming`,
  );
  expect(items.map((visit) => visit.delayMinutes)).toEqual([20, undefined, undefined]);
});

test("the check-in's response holds the delay", async ({ clinic, account }) => {
  const { id } = await bookVisit(clinic, account.patientId, 0);
  await setDelay(clinic, 20);

  expect(await account.post(`/appointments/${id}/checkin`)).toMatchObject({ delayMinutes: 20 });
});

test('0 minutes clears a delay', async ({ clinic, account }) => {
  const { id } = await bookVisit(clinic, account.patientId, HOUR_MS);
  await setDelay(clinic, 20);

  await setDelay(clinic, 0);

  expect(await account.get(`/appointments/${id}`)).not.toHaveProperty('delayMinutes');
});

test("a delay ends at the practice's midnight", async ({ api, clinic }) => {
  await setDelay(clinic, 20);

  api.clock.setTime('2027-02-02T04:59:00.000Z');
  expect((await clinic.staff.get('/staff/delays')).delays).toMatchObject([{ minutes: 20 }]);
  api.clock.setTime('2027-02-02T05:00:00.000Z');
  expect((await clinic.staff.get('/staff/delays')).delays).toEqual([]);
});

test('an outdated expectedMinutes is refused', async ({ clinic }) => {
  await setDelay(clinic, 45);

  const url = `/staff/providers/${clinic.provider.id}/delay`;
  const response = await clinic.staff.send('PUT', url, { minutes: 10, expectedMinutes: 0 });

  expectProblem(response, 409, 'version_conflict');
});

describe('notices', () => {
  test('an arriving patient receives one push per change', async ({ clinic, account, device }) => {
    await bookVisit(clinic, account.patientId, HOUR_MS);
    await device.receivePushes();

    const titlesByUpdate = [];
    for (const minutes of [20, 20, 45, 0]) {
      await setDelay(clinic, minutes);
      titlesByUpdate.push(await device.receiveTitles());
    }

    const [delayed, onTime] = ['The office is running late', 'The office is back on time'];
    expect(titlesByUpdate).toEqual([[delayed], [], [delayed], [onTime]]);
  });

  test('an account without a device receives mail', async ({ api, clinic, account }) => {
    await bookVisit(clinic, account.patientId, HOUR_MS);
    const mailbox = await createVerifiedMailbox(api, account);

    await setDelay(clinic, 20);

    expect(await mailbox.receiveSubjects()).toEqual(['The office is running late']);
  });

  test("waiting, missed and tomorrow's visits cause no push", async ({
    clinic,
    account,
    device,
  }) => {
    await addWaitingVisit(clinic, 0, account.patientId);
    await bookVisit(clinic, account.patientId, -HOUR_MS);
    await bookVisit(clinic, account.patientId, DAY_MS);
    await device.receivePushes();

    await setDelay(clinic, 20);

    expect(await device.receiveTitles()).toEqual([]);
  });

  test('an unsent announcement is dropped once cleared', async ({ clinic, account, device }) => {
    await bookVisit(clinic, account.patientId, HOUR_MS);
    await device.receivePushes();

    await setDelay(clinic, 20);
    await setDelay(clinic, 0);

    expect(await device.receiveTitles()).toEqual(['The office is back on time']);
  });
});

import { addMilliseconds, DAY_MS } from '@portal/domain';
import { expect } from 'vitest';
import { scheduleDueJobs } from '../../src/jobs/scheduler';
import { searchAudit } from '../support/audit';
import { createAccount, signInAgain } from '../support/factories';
import { test as baseTest } from '../support/fixtures';
import { updateSettings } from '../support/practices';
import { runConcurrently } from '../support/responses';
import { registerDevice } from '../support/test-devices';

const ENDS_AT = '2027-03-10T05:00:00.000Z';
const NOTICE_AT = addMilliseconds(ENDS_AT, -30 * DAY_MS);
const TITLE = 'Your access ends soon';

const runSchedulers = (api) => runConcurrently(3, () => scheduleDueJobs(api.db, api.clock.now()));

const test = baseTest.extend({
  guardian: async ({ clinic }, provide) =>
    provide(await createAccount(clinic, { dateOfBirth: '2009-03-10' })),
  device: async ({ api, guardian }, provide) => provide(await registerDevice(api, guardian)),
});

test('no notice goes more than 30 days before the end', async ({ api, device }) => {
  api.clock.setTime(addMilliseconds(NOTICE_AT, -1));

  expect(await device.receiveTitles()).toEqual([]);
});

test('the notice goes once, 30 days before the end', async ({ api, device }) => {
  api.clock.setTime(NOTICE_AT);
  await runSchedulers(api);
  expect(await device.receiveTitles()).toEqual([TITLE]);

  api.clock.advanceBy(DAY_MS);
  expect(await device.receiveTitles()).toEqual([]);
});

test("the child's own account receives no notice", async ({ api, clinic, guardian }) => {
  const child = await createAccount(clinic, { chartId: guardian.patientId, relationship: 'self' });
  const device = await registerDevice(api, child);
  api.clock.setTime(NOTICE_AT);

  expect(await device.receiveTitles()).toEqual([]);
});

test('a changed end has its own notice', async ({ api, clinic, device }) => {
  api.clock.setTime(NOTICE_AT);
  await device.receiveTitles();

  await updateSettings(clinic, { timeZone: 'Europe/London' });

  expect(await device.receiveTitles()).toEqual([TITLE]);
});

test('the patient list has the end only during the notice period', async ({
  api,
  clinic,
  guardian,
}) => {
  expect((await guardian.get('/patients')).items[0].endingGrants).toBeUndefined();

  api.clock.setTime(NOTICE_AT);
  const { items } = await (await signInAgain(api, guardian)).get('/patients');

  expect(items[0].endingGrants).toEqual([{ practiceId: clinic.practiceId, endsAt: ENDS_AT }]);
});

test('the notice and the end are each audited once', async ({ api, clinic, guardian }) => {
  for (const instant of [NOTICE_AT, ENDS_AT, addMilliseconds(ENDS_AT, DAY_MS)]) {
    api.clock.setTime(instant);
    await runSchedulers(api);
  }

  const patient = { id: guardian.patientId };
  expect(await searchAudit(clinic, { actorId: 'system' })).toMatchObject([
    { action: 'grant.end', occurredAt: ENDS_AT, patient },
    { action: 'grant.endingSoon', occurredAt: NOTICE_AT, patient },
  ]);
});

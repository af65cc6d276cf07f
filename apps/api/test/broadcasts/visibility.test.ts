import { MINUTE_MS } from '@portal/domain';
import { describe, expect, onTestFinished } from 'vitest';
import { authorizeNetworkOperator } from '../../src/access/operator-access';
import { publishBroadcast } from '../../src/features/broadcasts/publish-broadcast';
import { retractBroadcast } from '../../src/features/broadcasts/retract-broadcast';
import { buildAlert, publishAlert } from '../support/broadcasts';
import { createAccount, createClinic, linkNewChart, revokeAccess } from '../support/factories';
import { test } from '../support/fixtures';
import { expectProblem, listAllItems, listIds } from '../support/responses';

const listAlerts = (account, patientId = account.patientId) =>
  listAllItems(account, `/broadcasts?patientId=${patientId}&limit=2`);
const getHome = (account) => account.get(`/home?patientId=${account.patientId}`);

/** Retracted after the test, because it would reach the accounts of later tests. */
async function publishNetworkAlert(api) {
  const scope = authorizeNetworkOperator(api.clock.now());
  const alert = await publishBroadcast(api.db, scope, buildAlert());
  onTestFinished(() => retractBroadcast(api.db, scope, alert.id));
  return alert;
}

async function expectHidden(account, alert) {
  const home = await getHome(account);
  expect([home.unread.alerts, home.urgentAlert]).toEqual([0, undefined]);
  expect(await listAlerts(account)).toEqual([]);
  expectProblem(await account.send('GET', `/broadcasts/${alert.id}`), 404, 'not_found');
  expectProblem(await account.send('POST', `/broadcasts/${alert.id}/read`), 404, 'not_found');
}

test('alerts of the same instant page newest first', async ({ clinic, account }) => {
  const expectedIds = [];
  for (let index = 0; index < 5; index++) expectedIds.unshift((await publishAlert(clinic)).id);

  expect(listIds(await listAlerts(account))).toEqual(expectedIds);
});

describe('an alert is hidden', () => {
  const URGENT = { severity: 'urgent' };

  test('from patients of another practice', async ({ api, account }) => {
    await expectHidden(account, await publishAlert(await createClinic(api), URGENT));
  });

  test('from a guardian whose grant began later', async ({ api, clinic, account }) => {
    const alert = await publishAlert(clinic, URGENT);
    api.clock.advanceBy(1);

    await expectHidden(await createAccount(clinic, { chartId: account.patientId }), alert);
  });

  test("after its practice revokes one of the patient's grants", async ({ api, account }) => {
    const secondClinic = await createClinic(api);
    const { chartId } = await linkNewChart(secondClinic, account);
    const alert = await publishAlert(secondClinic, URGENT);
    await revokeAccess(secondClinic, account, chartId);

    await expectHidden(account, alert);
  });

  test('from the instant of its expiry', async ({ api, clinic, account }) => {
    const expiresAt = api.clock.getInstant(MINUTE_MS);
    const alert = await publishAlert(clinic, { ...URGENT, expiresAt });
    api.clock.advanceBy(MINUTE_MS - 1);
    expect(await listAlerts(account)).toHaveLength(1);

    api.clock.advanceBy(1);

    await expectHidden(account, alert);
  });

  test('after its retraction', async ({ clinic, account }) => {
    const alert = await publishAlert(clinic, URGENT);
    await clinic.staff.post(`/staff/broadcasts/${alert.id}/retract`);

    await expectHidden(account, alert);
  });
});

describe('a network-wide alert', () => {
  test('appears once for a patient of two practices', async ({ api, account }) => {
    await linkNewChart(await createClinic(api), account);
    const { id } = await publishNetworkAlert(api);

    expect(await listAlerts(account)).toMatchObject([
      { id, practiceId: null, practice: null, patientIds: [account.patientId] },
    ]);
    expect((await getHome(account)).unread.alerts).toBe(1);
  });

  test('cannot be retracted by staff', async ({ api, clinic, account }) => {
    const { id } = await publishNetworkAlert(api);

    const response = await clinic.staff.send('POST', `/staff/broadcasts/${id}/retract`);

    expectProblem(response, 404, 'not_found');
    expect(listIds(await listAlerts(account))).toEqual([id]);
  });
});

test('an alert names only the patients who received it', async ({ api, account }) => {
  const secondClinic = await createClinic(api);
  const { patient } = await linkNewChart(secondClinic, account, { firstName: 'Leo' });
  const { id } = await publishAlert(secondClinic);

  expect((await account.get(`/broadcasts/${id}`)).patientIds).toEqual([patient.id]);
});

describe('a read mark', () => {
  test("applies to all of the account's patients", async ({ api, clinic, account }) => {
    const { patient } = await linkNewChart(clinic, account, { firstName: 'Leo' });
    const { id } = await publishAlert(clinic);

    await account.post(`/broadcasts/${id}/read`);

    expect(await listAlerts(account, patient.id)).toMatchObject([
      { readAt: api.clock.getInstant() },
    ]);
  });

  test('does not apply to another guardian', async ({ clinic, account }) => {
    const otherGuardian = await createAccount(clinic, { chartId: account.patientId });
    const { id } = await publishAlert(clinic);

    await account.post(`/broadcasts/${id}/read`);

    expect(await listAlerts(otherGuardian)).toMatchObject([{ readAt: null }]);
    expect((await getHome(otherGuardian)).unread.alerts).toBe(1);
  });
});

test('Home has the newest unread urgent alert', async ({ clinic, account }) => {
  await publishAlert(clinic, { severity: 'urgent' });
  const { id, title } = await publishAlert(clinic, { severity: 'urgent' });
  const readAlert = await publishAlert(clinic, { severity: 'urgent' });
  await publishAlert(clinic, { severity: 'advisory' });
  await account.post(`/broadcasts/${readAlert.id}/read`);

  expect(await getHome(account)).toMatchObject({
    unread: { alerts: 3 },
    urgentAlert: { id, title },
  });
});

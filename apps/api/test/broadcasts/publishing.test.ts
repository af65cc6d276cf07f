import { DAY_MS, HOUR_MS } from '@portal/domain';
import { expect } from 'vitest';
import { buildAlert, publishAlert } from '../support/broadcasts';
import { createAccount, createChart, revokeAccess, setClinicLicense } from '../support/factories';
import { test } from '../support/fixtures';
import { expectFieldError, expectProblem, listIds, runConcurrently } from '../support/responses';

const PATH = '/staff/broadcasts';
const KEY_HEADER = { 'idempotency-key': 'key-1' };

test('concurrent identical requests publish once', async ({ clinic }) => {
  const input = buildAlert();

  const responses = await runConcurrently(5, () => clinic.staff.post(PATH, input));

  const { items } = await clinic.staff.get(PATH);
  expect(items).toHaveLength(1);
  expect(listIds(responses)).toEqual(Array(5).fill(items[0].id));
});

test('an identical alert can be published after an hour', async ({ api, clinic }) => {
  const first = await publishAlert(clinic, { title: 'Closed today' });
  api.clock.advanceBy(HOUR_MS);

  expect((await publishAlert(clinic, { title: 'Closed today' })).id).not.toBe(first.id);
});

test('a retracted alert can be published again at once', async ({ clinic }) => {
  const first = await publishAlert(clinic, { title: 'Closed today' });
  await clinic.staff.post(`${PATH}/${first.id}/retract`);

  expect((await publishAlert(clinic, { title: 'Closed today' })).id).not.toBe(first.id);
});

test('an Idempotency-Key returns the stored alert after its expiry', async ({ api, clinic }) => {
  const input = buildAlert({ expiresAt: api.clock.getInstant(HOUR_MS) });
  const first = await clinic.staff.post(PATH, input, KEY_HEADER);
  api.clock.advanceBy(DAY_MS);

  expect(await clinic.staff.post(PATH, input, KEY_HEADER)).toEqual(first);
});

test('an Idempotency-Key cannot be reused for another alert', async ({ clinic }) => {
  await clinic.staff.post(PATH, buildAlert(), KEY_HEADER);

  const response = await clinic.staff.send('POST', PATH, buildAlert(), KEY_HEADER);

  expectProblem(response, 409, 'idempotency_key_reused');
});

test('expiresAt must be in the future', async ({ api, clinic }) => {
  const input = buildAlert({ expiresAt: api.clock.getInstant() });

  expectFieldError(await clinic.staff.send('POST', PATH, input), 'expiresAt', 'past_instant');
});

test('a practice without a license cannot publish', async ({ clinic }) => {
  await setClinicLicense(clinic, false);

  expectProblem(await clinic.staff.send('POST', PATH, buildAlert()), 422, 'not_subscribed');
});

test('staff keep a retracted alert and its read count', async ({ api, clinic, account }) => {
  await publishAlert(clinic);
  const { id } = await publishAlert(clinic);
  await runConcurrently(2, () => account.post(`/broadcasts/${id}/read`));
  await clinic.staff.post(`${PATH}/${id}/retract`);

  expect((await clinic.staff.get(PATH)).items).toMatchObject([
    { id, readCount: 1, retractedAt: api.clock.getInstant() },
    { readCount: 0, retractedAt: null },
  ]);
});

test('the recipient count includes only active grants', async ({ clinic, account }) => {
  await createAccount(clinic, { chartId: account.patientId });
  await revokeAccess(clinic, await createAccount(clinic));
  await createChart(clinic);

  expect(await clinic.staff.get(`${PATH}/recipient-count`)).toEqual({
    patientCount: 1,
    accountCount: 2,
  });
});

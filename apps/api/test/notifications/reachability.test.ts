import { DAY_MS } from '@portal/domain';
import { expect } from 'vitest';
import { bookVisit, createAccount, revokeAccess } from '../support/factories';
import { test } from '../support/fixtures';
import { registerDevice } from '../support/test-devices';
import { createVerifiedMailbox } from '../support/test-mailboxes';

async function getReachability(clinic, { patientId }) {
  return (await clinic.staff.get(`/staff/patients/${patientId}`)).reachability;
}

test('a visit shows that its account has no channel', async ({ clinic, account }) => {
  await bookVisit(clinic, account.patientId, 0);
  expect((await clinic.staff.get('/staff/appointments')).items).toMatchObject([
    { reachability: 'no_channel' },
  ]);
});

test('one verified address among the accounts is enough', async ({ api, clinic, account }) => {
  await createVerifiedMailbox(api, await createAccount(clinic, { chartId: account.patientId }));
  expect(await getReachability(clinic, account)).toBe('reachable');
});

test('a push device counts until its session expires', async ({ api, clinic, account }) => {
  await registerDevice(api, account);
  expect(await getReachability(clinic, account)).toBe('reachable');
  api.clock.advanceBy(181 * DAY_MS);
  expect(await getReachability(clinic, account)).toBe('no_channel');
});

test('a revoked account does not count', async ({ api, clinic, account }) => {
  await registerDevice(api, account);
  await revokeAccess(clinic, account);
  expect(await getReachability(clinic, account)).toBe('no_account');
});

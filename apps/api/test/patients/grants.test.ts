import { expect } from 'vitest';
import { sendSignUp } from '../support/auth-requests';
import { createAccount, createInviteCode, findGrant, revokeAccess } from '../support/factories';
import { test } from '../support/fixtures';
import { expectProblem } from '../support/responses';

const requestHome = (account) => account.send('GET', `/home?patientId=${account.patientId}`);

test('a revocation removes the patient at once, on every instance', async ({
  secondInstance,
  clinic,
  account,
}) => {
  const elsewhere = { ...account, ...secondInstance.createClient({ token: account.token }) };
  await elsewhere.get('/patients');

  await revokeAccess(clinic, account);

  expect((await elsewhere.get('/patients')).items).toEqual([]);
  expectProblem(await requestHome(elsewhere), 403, 'patient_access_denied');
});

test("a revocation leaves the other guardian's access", async ({ clinic, account }) => {
  const otherGuardian = await createAccount(clinic, { chartId: account.patientId });

  await revokeAccess(clinic, account);

  expect((await requestHome(otherGuardian)).status).toBe(200);
});

test('a revocation can be repeated', async ({ clinic, account }) => {
  const { id } = await findGrant(clinic, account);
  await clinic.staff.delete(`/staff/grants/${id}`);

  expect((await clinic.staff.send('DELETE', `/staff/grants/${id}`)).status).toBe(204);
});

test('a revoked guardian cannot return with a spare code', async ({ api, clinic, account }) => {
  const spareCode = await createInviteCode(clinic, account.patientId);

  await revokeAccess(clinic, account);

  expectProblem(await sendSignUp(api.createClient(), spareCode), 422, 'invalid_invite_code');
});

test("revoking a guardian leaves the patient's own code valid", async ({
  api,
  clinic,
  account,
}) => {
  const ownCode = await createInviteCode(clinic, account.patientId, 'self');

  await revokeAccess(clinic, account);

  expect((await sendSignUp(api.createClient(), ownCode)).status).toBe(201);
});

test('a code issued after a revocation restores access', async ({ clinic, account }) => {
  await revokeAccess(clinic, account);

  await account.post('/patients', {
    inviteCode: await createInviteCode(clinic, account.patientId),
  });

  expect((await requestHome(account)).status).toBe(200);
});

test("a child grant ends at the practice's midnight before age 18", async ({ api, clinic }) => {
  api.clock.setTime('2027-02-02T04:59:59.999Z');
  const account = await createAccount(clinic, { dateOfBirth: '2009-02-02' });
  expect((await requestHome(account)).status).toBe(200);

  api.clock.advanceBy(1);
  expectProblem(await requestHome(account), 403, 'patient_access_denied');
});

test("an unknown item and someone else's get the same 404", async ({ clinic, account }) => {
  const otherFamily = await createAccount(clinic);

  const unknown = await account.send('GET', '/threads/th_unknown');
  const foreign = await account.send('GET', `/threads/${otherFamily.threadId}`);

  expectProblem(unknown, 404, 'not_found');
  expect(foreign.body).toEqual(unknown.body);
});

test("an unknown patientId and someone else's get the same 403", async ({ clinic, account }) => {
  const otherFamily = await createAccount(clinic);

  const unknown = await requestHome({ ...account, patientId: 'pt_unknown' });
  const foreign = await requestHome({ ...account, patientId: otherFamily.patientId });

  expectProblem(unknown, 403, 'patient_access_denied');
  expect(foreign.body).toEqual(unknown.body);
});

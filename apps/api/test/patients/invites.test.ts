import { expect } from 'vitest';
import { sendSignUp } from '../support/auth-requests';
import { createAccount, createChart, createInviteCode } from '../support/factories';
import { test } from '../support/fixtures';
import { countStatuses, expectProblem, runConcurrently } from '../support/responses';

const sendCode = (account, inviteCode) => account.send('POST', '/patients', { inviteCode });

test('a code has 8 characters without look-alikes', async ({ clinic }) => {
  const chart = await createChart(clinic);

  const codes = await runConcurrently(20, () => createInviteCode(clinic, chart.id));

  for (const code of codes) expect(code).toMatch(/^[2-9A-HJKMNP-Z]{8}$/);
});

test.for([
  ['2009-02-02', 'child'],
  ['2009-02-01', 'self'],
])(
  'the default relationship for birth date %s is %s',
  async ([dateOfBirth, relationship], { clinic }) => {
    const { id } = await createChart(clinic, { dateOfBirth });

    expect(await clinic.staff.post(`/staff/patients/${id}/invites`)).toMatchObject({
      relationship,
    });
  },
);

test('an adult gets no child invite', async ({ clinic }) => {
  const { id } = await createChart(clinic, { dateOfBirth: '1990-01-01' });

  const response = await clinic.staff.send('POST', `/staff/patients/${id}/invites`, {
    relationship: 'child',
  });

  expectProblem(response, 422, 'relationship_not_allowed');
});

test('a child invite stops working on the 18th birthday', async ({ api, clinic }) => {
  const { id } = await createChart(clinic, { dateOfBirth: '2009-02-02' });
  const inviteCode = await createInviteCode(clinic, id);

  api.clock.setTime('2027-02-02T05:00:00.000Z');

  expectProblem(await sendSignUp(api.createClient(), inviteCode), 422, 'invalid_invite_code');
});

test('one of two accounts gets a code that both use at once', async ({ clinic, account }) => {
  const accounts = [account, await createAccount(clinic)];
  const inviteCode = await createInviteCode(clinic, (await createChart(clinic)).id);

  const responses = await Promise.all(accounts.map((client) => sendCode(client, inviteCode)));

  expect(countStatuses(responses)).toEqual({ 201: 1, 422: 1 });
});

test('concurrent uses of a code by one account add one patient', async ({ clinic, account }) => {
  const inviteCode = await createInviteCode(clinic, (await createChart(clinic)).id);

  const responses = await runConcurrently(4, () => sendCode(account, inviteCode));

  expect(countStatuses(responses)).toEqual({ 201: 1, 409: 3 });
  expect((await account.get('/patients')).items).toHaveLength(2);
});

test('a retry after a lost response reports the linked patient', async ({ clinic, account }) => {
  const inviteCode = await createInviteCode(clinic, (await createChart(clinic)).id);
  await sendCode(account, inviteCode);

  expectProblem(await sendCode(account, inviteCode), 409, 'patient_already_linked');
});

test("the other parent's code survives being tried by the first", async ({
  api,
  clinic,
  account,
}) => {
  const inviteCode = await createInviteCode(clinic, account.patientId);

  expectProblem(await sendCode(account, inviteCode), 409, 'patient_already_linked');
  expect((await sendSignUp(api.createClient(), inviteCode)).status).toBe(201);
});

test('a code with another relationship replaces the grant', async ({ clinic, account }) => {
  await sendCode(account, await createInviteCode(clinic, account.patientId, 'dependent'));

  const grants = await clinic.staff.get(`/staff/patients/${account.patientId}/grants`);
  expect(grants.items).toMatchObject([{ relationship: 'dependent', endsAt: null }]);
});

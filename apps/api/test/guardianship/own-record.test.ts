import { describe, expect } from 'vitest';
import { searchAudit } from '../support/audit';
import {
  createAccount,
  createChart,
  createClinic,
  createInviteCode,
  findGrant,
} from '../support/factories';
import { test as baseTest } from '../support/fixtures';
import { expectProblem } from '../support/responses';

/** The patient turns 18 on the test clock's first day. */
const ADULT = { dateOfBirth: '2009-02-01' };

const requestGrants = (account) => account.send('GET', `/grants?patientId=${account.patientId}`);

const test = baseTest.extend({
  adult: async ({ clinic }, provide) => provide(await createAccount(clinic, ADULT)),
  caregiver: async ({ clinic, adult }, provide) =>
    provide(await createAccount(clinic, { chartId: adult.patientId, relationship: 'dependent' })),
});

test('an adult sees the other accounts with access', async ({ adult, caregiver }) => {
  expect((await requestGrants(adult)).body.items).toMatchObject([
    { email: caregiver.email, relationship: 'dependent' },
  ]);
});

test('a revocation holds at once', async ({ clinic, adult, caregiver }) => {
  await adult.delete(`/grants/${(await findGrant(clinic, caregiver)).id}`);

  const response = await caregiver.send('GET', `/threads/${caregiver.threadId}`);
  expectProblem(response, 403, 'patient_access_denied');
});

test('a revocation is audited', async ({ clinic, adult, caregiver }) => {
  const { id } = await findGrant(clinic, caregiver);

  await adult.delete(`/grants/${id}`);

  const [event] = await searchAudit(clinic, { category: 'grant' });
  expect(event).toMatchObject({ action: 'grant.revoke', actorName: adult.email, subjectId: id });
});

test('a self grant at one practice gives no rights at another', async ({ api, adult }) => {
  const otherClinic = await createClinic(api);
  const chart = await createChart(otherClinic, ADULT);
  await createAccount(otherClinic, { chartId: chart.id });
  const inviteCode = await createInviteCode(otherClinic, chart.id, 'other');
  await adult.post('/patients', { inviteCode });

  expect((await requestGrants(adult)).body.items).toEqual([]);
});

describe.for([
  { relationship: 'child', dateOfBirth: '2018-01-01' },
  { relationship: 'self', dateOfBirth: '2009-02-02' },
  { relationship: 'dependent', ...ADULT },
  { relationship: 'other', ...ADULT },
])('a $relationship grant for a patient born $dateOfBirth', (fields) => {
  test('cannot list access', async ({ clinic }) => {
    expectProblem(await requestGrants(await createAccount(clinic, fields)), 422, 'not_own_record');
  });

  test('cannot revoke access', async ({ clinic }) => {
    const holder = await createAccount(clinic, fields);
    const grant = await findGrant(
      clinic,
      await createAccount(clinic, { chartId: holder.patientId }),
    );

    expectProblem(await holder.send('DELETE', `/grants/${grant.id}`), 404, 'not_found');
  });
});

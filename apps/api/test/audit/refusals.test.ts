import { MINUTE_MS } from '@portal/domain';
import { expect } from 'vitest';
import { searchAudit } from '../support/audit';
import { createAccount, createChart, createClinic, createKeyClient } from '../support/factories';
import { test } from '../support/fixtures';
import { runConcurrently } from '../support/responses';

const listRefusals = (clinic) => searchAudit(clinic, { category: 'refusal' });

test('a refused item is filed under its chart', async ({ clinic, account }) => {
  const intruder = await createAccount(clinic);

  await intruder.send('GET', `/threads/${account.threadId}`);

  expect(await listRefusals(clinic)).toMatchObject([
    {
      action: 'refusal.chart',
      actorName: intruder.email,
      patient: { id: account.patientId },
      subjectId: 'GET /threads/{id}',
    },
  ]);
});

test('a refused account of another practice is not named', async ({ api, clinic, account }) => {
  const intruder = await createAccount(await createClinic(api));

  await intruder.send('GET', `/home?patientId=${account.patientId}`);

  expect(await listRefusals(clinic)).toMatchObject([
    { actorId: intruder.session.user.id, actorName: null },
  ]);
});

test("a staff refusal does not name another practice's chart", async ({ api, account }) => {
  const otherClinic = await createClinic(api);

  await otherClinic.staff.send('GET', `/staff/patients/${account.patientId}`);

  expect(await listRefusals(otherClinic)).toMatchObject([
    { action: 'refusal.chart', actorId: otherClinic.staff.id, patient: null },
  ]);
});

test('a refused role is recorded once per quarter hour', async ({ api, clinic }) => {
  const deskKey = await createKeyClient(clinic, 'desk');
  const requestKeys = () => runConcurrently(5, () => deskKey.send('GET', '/staff/keys'));

  await requestKeys();
  api.clock.advanceBy(15 * MINUTE_MS);
  await requestKeys();

  const expected = { action: 'refusal.role', actorId: deskKey.id, subjectId: 'GET /staff/keys' };
  expect(await listRefusals(clinic)).toMatchObject([expected, expected]);
});

test('requests for many unknown ids add one row', async ({ api, account }) => {
  await runConcurrently(30, (index) => account.send('GET', `/home?patientId=pt_${index}`));

  const rows = await api.queryRows(
    `select chart_id from audit_events where actor_id = $1 and category = 'refusal'`,
    [account.session.user.id],
  );
  expect(rows).toEqual([{ chart_id: null }]);
});

test('requests for many existing charts add at most 20 rows', async ({ clinic, account }) => {
  const charts = await runConcurrently(22, () => createChart(clinic));

  for (const { id } of charts) await account.send('GET', `/home?patientId=${id}`);

  expect(await listRefusals(clinic)).toHaveLength(20);
});

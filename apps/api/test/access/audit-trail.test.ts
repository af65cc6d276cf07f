import { MINUTE_MS } from '@portal/domain';
import { describe, expect } from 'vitest';
import { bookVisit, createAccount, createKeyClient } from '../support/factories';
import { failInserts } from '../support/faults';
import { OPERATIONS, sendOperation } from '../support/operations';
import { expectProblem, runConcurrently } from '../support/responses';
import { ACCESS_CASES } from './access-cases';
import { findMarkedValues, getRightfulCaller, readVictimState, test } from './victim';

/** Tokens, codes, devices, preferences and read marks are no part of a chart or a practice. */
const UNAUDITED_PATH = /\/(setup|refresh|send-code|devices|language|notification-prefs|read)$/;

function isRead({ method, path }) {
  return method === 'GET' || /\/(search|columns|preview|rejected-rows)$/.test(path);
}

function listReads(api, chartId, actorId) {
  return api.queryRows(
    `select actor_kind from audit_events
     where action = 'chart.read' and chart_id = $1 and actor_id = $2`,
    [chartId, actorId],
  );
}

describe('a change commits only with its audit row:', () => {
  const changes = OPERATIONS.filter(
    (operation) => !isRead(operation) && !UNAUDITED_PATH.test(operation.path),
  );
  for (const operation of changes) {
    test(operation.name, async ({ api, victim }) => {
      const request = await ACCESS_CASES[operation.name].buildRequest(victim);
      const stateBefore = await readVictimState(victim);
      await failInserts(api, 'audit_events', 'new.read_period is null');

      const response = await sendOperation(
        getRightfulCaller(victim, operation),
        operation,
        request,
      );

      expectProblem(response, 500, 'internal_error');
      expect((await readVictimState(victim)).rows).toEqual(stateBefore.rows);
    });
  }
});

describe('a staff response that names a chart records a read:', () => {
  const reads = OPERATIONS.filter(
    (operation) =>
      isRead(operation) &&
      operation.audience === 'staff' &&
      operation.successStatus === 200 &&
      // The reader is a key, which has no account.
      !operation.path.startsWith('/staff/account'),
  );
  for (const operation of reads) {
    test(operation.name, async ({ api, victim }) => {
      const reader = await createKeyClient(victim.clinic, 'manager');
      const request = await ACCESS_CASES[operation.name].buildRequest(victim);

      const response = await sendOperation(reader, operation, request);

      const staffValues = Object.values(victim.manager.session.user);
      const hasRead = findMarkedValues(victim, response).some(
        (value) => !staffValues.includes(value),
      );
      expect(response.status).toBe(200);
      expect(await listReads(api, victim.patientId, reader.id)).toHaveLength(hasRead ? 1 : 0);
    });
  }
});

test('a change records its actor, subject and time', async ({ api, clinic, account }) => {
  const { id } = await bookVisit(clinic, account.patientId, 0);

  await runConcurrently(3, () => account.send('POST', `/appointments/${id}/checkin`));

  const common = {
    chart_id: account.patientId,
    practice_id: clinic.practiceId,
    occurred_at: api.clock.now(),
  };
  expect(
    await api.queryRows('select * from audit_events where subject_id = $1 order by id', [id]),
  ).toMatchObject([
    { ...common, action: 'appointment.book', actor_kind: 'key', actor_id: clinic.staff.id },
    {
      ...common,
      action: 'appointment.checkIn',
      actor_kind: 'patient',
      actor_id: account.session.user.id,
    },
  ]);
});

test('reads are recorded once per quarter hour', async ({ api, clinic }) => {
  api.clock.advanceBy(5 * MINUTE_MS);
  const account = await createAccount(clinic);
  const readThread = () => runConcurrently(5, () => account.get(`/threads/${account.threadId}`));

  api.clock.advanceBy(10 * MINUTE_MS - 1);
  await readThread();
  expect(await listReads(api, account.patientId, account.session.user.id)).toHaveLength(1);

  api.clock.advanceBy(1);
  await readThread();
  expect(await listReads(api, account.patientId, account.session.user.id)).toHaveLength(2);
});

test("a second guardian's read has its own row", async ({ api, clinic, account }) => {
  const { session } = await createAccount(clinic, { chartId: account.patientId });

  expect(await listReads(api, account.patientId, session.user.id)).toEqual([
    { actor_kind: 'patient' },
  ]);
});

test("a staff member's read of a second chart has its own row", async ({
  api,
  clinic,
  account,
}) => {
  const second = await createAccount(clinic);
  const reader = await createKeyClient(clinic, 'manager');
  await reader.get(`/staff/threads/${account.threadId}/messages`);

  await reader.get(`/staff/threads/${second.threadId}/messages`);

  expect(await listReads(api, second.patientId, reader.id)).toHaveLength(1);
});

test("a patient's read that cannot be recorded returns no data", async ({ api, clinic }) => {
  api.clock.advanceBy(5 * MINUTE_MS);
  const account = await createAccount(clinic);
  await failInserts(api, 'audit_events');
  api.clock.advanceBy(10 * MINUTE_MS);

  expectProblem(await account.send('GET', `/threads/${account.threadId}`), 500, 'internal_error');
});

test('a staff read that cannot be recorded returns no data', async ({ api, clinic, account }) => {
  await failInserts(api, 'audit_events');
  api.clock.advanceBy(15 * MINUTE_MS);

  expectProblem(await clinic.staff.send('GET', '/staff/patients'), 500, 'internal_error');
  expectProblem(
    await clinic.staff.send('GET', `/staff/patients/${account.patientId}`),
    500,
    'internal_error',
  );
});

test.for([
  `update audit_events set actor_id = 'nobody'`,
  'delete from audit_events',
  'truncate audit_events',
])('the database refuses: %s', async (statement, { api }) => {
  await expect(api.queryRows(statement)).rejects.toThrow('audit_events is append-only');
});

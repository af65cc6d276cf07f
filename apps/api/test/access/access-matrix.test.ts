import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { describe, expect } from 'vitest';
import {
  createAccount,
  createClinic,
  createStaffMember,
  revokeAccess,
  sendPatientMessage,
} from '../support/factories';
import { buildUrl, OPERATIONS, sendOperation } from '../support/operations';
import { expectProblem } from '../support/responses';
import { openSocket } from '../support/test-socket';
import { ACCESS_CASES } from './access-cases';
import {
  findMarkedValues,
  getRightfulCaller,
  MARKER,
  readVictimState,
  test as baseTest,
} from './victim';

async function createIntruders({ api, clinic, patientId }, otherPractice) {
  const revokedGuardian = await createAccount(clinic, { chartId: patientId });
  await revokeAccess(clinic, revokedGuardian);
  return {
    stranger: api.createClient(),
    otherFamily: await createAccount(clinic),
    revokedGuardian,
    otherStaff: await createStaffMember(otherPractice, { role: 'manager' }),
  };
}

/**
 * Returns a socket's events as its response body. Hints arrive in order, so a socket that has
 * received the later one, of the other practice, will not receive the victim's any more.
 */
async function readSocket(victim, otherPractice, client, operation, request) {
  const socket = await openSocket(victim.api, buildUrl(operation, request), client.token);
  if (socket.status !== 101) return { status: socket.status, body: socket.body };
  const { readEvents } = ACCESS_CASES[operation.name];
  if (readEvents) return { status: socket.status, body: await readEvents(victim, client, socket) };
  const id = `${MARKER}-${randomUUID()}`;
  await victim.account.post(`/threads/${victim.threadId}/messages`, { id, body: MARKER });
  const laterMessage = await sendPatientMessage(await createAccount(otherPractice), 'Hello');
  await socket.waitForEvent(id, victim.threadId, laterMessage.threadId);
  return { status: socket.status, body: socket.events };
}

const test = baseTest.extend({
  otherPractice: [
    async ({ sharedApi }, provide) => provide(await createClinic(sharedApi)),
    { scope: 'file' },
  ],
  intruders: [
    async ({ victim, otherPractice }, provide) =>
      provide(await createIntruders(victim, otherPractice)),
    { scope: 'file' },
  ],
  sendRequest: ({ victim, otherPractice }, provide) =>
    provide((client, operation, request) =>
      operation.successStatus === 101
        ? readSocket(victim, otherPractice, client, operation, request)
        : sendOperation(client, operation, request),
    ),
});

test('access-cases.ts has one case for each operation', () => {
  expect(Object.keys(ACCESS_CASES).sort()).toEqual(OPERATIONS.map(({ name }) => name).sort());
});

for (const operation of OPERATIONS.filter(({ name }) => name in ACCESS_CASES)) {
  const {
    statuses,
    hasPatientData,
    buildRequest,
    buildIntruderRequest = buildRequest,
  } = ACCESS_CASES[operation.name];

  describe(operation.name, () => {
    for (const [intruderName, expectedStatus] of Object.entries(statuses)) {
      test(`gives ${intruderName} a ${expectedStatus} and no access`, async ({
        victim,
        intruders,
        sendRequest,
      }) => {
        const request = await buildIntruderRequest(victim);
        const stateBefore = await readVictimState(victim);

        const response = await sendRequest(intruders[intruderName], operation, request);

        expect(response.status).toBe(expectedStatus);
        expect(findMarkedValues(victim, response)).toEqual([]);
        // For an open socket, `readSocket` itself adds a message to the victim's thread.
        if (response.status !== 101) expect(await readVictimState(victim)).toEqual(stateBefore);
      });
    }

    test('reaches the data for the rightful caller', async ({ victim, sendRequest }) => {
      const request = await buildRequest(victim);
      const stateBefore = await readVictimState(victim);

      const response = await sendRequest(getRightfulCaller(victim, operation), operation, request);

      const stateAfter = await readVictimState(victim);
      const hasRead = findMarkedValues(victim, response).length > 0;
      const hasChanged = !isDeepStrictEqual(stateAfter.rows, stateBefore.rows);
      expect(response.status).toBe(operation.successStatus);
      expect(hasRead || hasChanged).toBe(hasPatientData);
    });

    if (operation.audience === 'public') return;

    test(`accepts only ${operation.audience} tokens`, async ({ victim, sendRequest }) => {
      const request = await buildRequest(victim);
      const { account, manager, clinic } = victim;
      const callers = operation.audience === 'staff' ? [account] : [manager, clinic.staff];

      for (const caller of callers) {
        expectProblem(await sendRequest(caller, operation, request), 401, 'unauthenticated');
      }
    });
  });
}

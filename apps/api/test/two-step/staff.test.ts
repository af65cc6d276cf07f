import { describe, expect } from 'vitest';
import { ACCESS_CASES } from '../access/access-cases';
import { test as baseTest } from '../access/victim';
import { createClinic, createStaffMember } from '../support/factories';
import { buildUrl, OPERATIONS, sendOperation } from '../support/operations';
import { updateSettings } from '../support/practices';
import { expectProblem } from '../support/responses';
import { openSocket } from '../support/test-socket';
import { enrollTwoStep, PASSWORD_BODY, sendCodeSignIn } from '../support/two-step';

const OWN_CREDENTIALS_PATH = /^\/staff\/(me|me\/password|two-step\/.+)$/;

const createDefaultClinic = (api) => createClinic(api, { requireTwoStep: undefined });

const test = baseTest.extend({
  unenrolledManager: [
    async ({ sharedApi }, provide) =>
      provide(await createStaffMember(await createDefaultClinic(sharedApi), { role: 'manager' })),
    { scope: 'file' },
  ],
});

async function createEnrolledMember(clinic, fields) {
  const member = await createStaffMember(clinic, fields);
  await enrollTwoStep(clinic.api, member, '/staff');
  return member;
}

function sendReset(caller, { session }) {
  return caller.send('POST', `/staff/members/${session.user.id}/reset-two-step`, {
    expectedVersion: 1,
  });
}

describe('by default, an unenrolled manager is refused', () => {
  const closedOperations = OPERATIONS.filter(
    ({ audience, path }) => audience === 'staff' && !OWN_CREDENTIALS_PATH.test(path),
  );
  for (const operation of closedOperations) {
    test(operation.name, async ({ api, victim, unenrolledManager }) => {
      const request = await ACCESS_CASES[operation.name].buildRequest(victim);

      const response = await (operation.successStatus === 101
        ? openSocket(api, buildUrl(operation, request), unenrolledManager.token)
        : sendOperation(unenrolledManager, operation, request));

      expect(response.status).toBe(403);
    });
  }
});

describe('the practice setting', () => {
  test('lets an unenrolled member change their password', async ({ api }) => {
    const member = await createStaffMember(await createDefaultClinic(api));
    const body = { ...PASSWORD_BODY, newPassword: 'copper meadow violin' };

    expect((await member.send('POST', '/staff/me/password', body)).status).toBe(204);
  });

  test('admits the session that enrolled', async ({ api }) => {
    const member = await createEnrolledMember(await createDefaultClinic(api));

    expect((await member.send('GET', '/staff/patients')).status).toBe(200);
  });

  test('applies to open sessions when turned on', async ({ clinic }) => {
    const member = await createStaffMember(clinic);

    await updateSettings(clinic, { requireTwoStep: true });

    expectProblem(await member.send('GET', '/staff/patients'), 403, 'two_step_required');
  });

  test('stays as it is when an update omits it', async ({ api }) => {
    const settings = await updateSettings(await createDefaultClinic(api), {
      requireTwoStep: undefined,
    });

    expect(settings.requireTwoStep).toBe(true);
  });

  test('does not apply to practice keys', async ({ api }) => {
    const { staff: keyClient } = await createDefaultClinic(api);

    expect((await keyClient.send('GET', '/staff/patients')).status).toBe(200);
  });
});

test('staff sign-in asks for a code', async ({ api, clinic }) => {
  const member = await createEnrolledMember(clinic);

  expectProblem(
    await sendCodeSignIn(api.createClient(), member, undefined, '/staff'),
    401,
    'code_required',
  );
});

describe('a reset', () => {
  test("ends the colleague's sessions", async ({ clinic }) => {
    const member = await createEnrolledMember(clinic);

    await sendReset(clinic.staff, member);

    expectProblem(await member.send('GET', '/staff/me'), 401, 'unauthenticated');
  });

  test('lets the colleague sign in without a code', async ({ api, clinic }) => {
    const member = await createEnrolledMember(clinic);

    await sendReset(clinic.staff, member);

    expect((await sendCodeSignIn(api.createClient(), member, undefined, '/staff')).status).toBe(
      200,
    );
  });

  test('needs a manager', async ({ clinic }) => {
    const response = await sendReset(
      await createStaffMember(clinic),
      await createEnrolledMember(clinic),
    );

    expectProblem(response, 403, 'role_not_permitted');
  });

  test('cannot name the caller', async ({ clinic }) => {
    const manager = await createEnrolledMember(clinic, { role: 'manager' });

    expectProblem(await sendReset(manager, manager), 403, 'role_not_permitted');
  });
});

import { HOUR_MS } from '@portal/domain';
import { URI } from 'otpauth';
import { describe, expect } from 'vitest';
import { findTimeStep } from '../../src/features/two-step/totp';
import { sendSignIn } from '../support/auth-requests';
import { signInAgain } from '../support/factories';
import { test as baseTest } from '../support/fixtures';
import { countStatuses, expectProblem, runConcurrently } from '../support/responses';
import { createVerifiedMailbox } from '../support/test-mailboxes';
import {
  enrollTwoStep,
  generateCode,
  PASSWORD_BODY,
  sendCodeSignIn,
  TIME_STEP_MS,
} from '../support/two-step';

const test = baseTest.extend({
  setup: async ({ account }, provide) =>
    provide(await account.post('/two-step/setup', PASSWORD_BODY)),
  enrollment: async ({ api, account }, provide) => provide(await enrollTwoStep(api, account)),
  sendCode: ({ api, account }, provide) =>
    provide((code, client = api.createClient()) => sendCodeSignIn(client, account, code)),
});

function sendConfirmation(api, client, { secret, setupToken }) {
  return client.send('POST', '/two-step/enable', { setupToken, code: generateCode(api, secret) });
}

test('codes agree with the SHA-1 test vector of RFC 6238', () => {
  const secret = 'GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ';

  expect(findTimeStep(secret, '081804', new Date(1_111_111_109_000))).toBe(0x23523ec);
});

describe('setup', () => {
  test('the URI holds the secret and names the account', ({ account, setup }) => {
    const { secret, issuer, label } = URI.parse(setup.uri);

    expect([secret.base32, issuer, label]).toEqual([setup.secret, 'Patient Portal', account.email]);
  });

  test('a wrong code leaves two-step off', async ({ account, setup, sendCode }) => {
    const response = await account.send('POST', '/two-step/enable', { ...setup, code: '12345' });

    expectProblem(response, 422, 'wrong_setup_code');
    expect((await sendCode(undefined)).status).toBe(200);
  });

  test('it expires after an hour', async ({ api, account, setup }) => {
    api.clock.advanceBy(HOUR_MS);
    const { access_token: token } = await api.createClient().post('/auth/refresh', account.session);

    const response = await sendConfirmation(api, api.createClient({ token }), setup);

    expectProblem(response, 422, 'two_step_setup_expired');
  });

  test('another session cannot finish it', async ({ api, account, setup }) => {
    const response = await sendConfirmation(api, await signInAgain(api, account), setup);

    expectProblem(response, 422, 'two_step_setup_expired');
  });

  test('it cannot replace an enabled secret', async ({ api, account, setup }) => {
    await enrollTwoStep(api, account);

    expectProblem(await sendConfirmation(api, account, setup), 409, 'two_step_already_enabled');
  });
});

describe('changes', () => {
  test.for(['setup', 'disable', 'recovery-codes'])(
    '%s needs the password',
    async (operation, { api, account }) => {
      if (operation !== 'setup') await enrollTwoStep(api, account);

      const response = await account.send('POST', `/two-step/${operation}`, {
        currentPassword: 'wrong',
      });

      expectProblem(response, 422, 'wrong_password');
    },
  );

  test('enabling ends only the other sessions', async ({ api, account }) => {
    const otherDevice = await signInAgain(api, account);

    await enrollTwoStep(api, account);

    expectProblem(await otherDevice.send('GET', '/two-step'), 401, 'unauthenticated');
    expect(await account.get('/two-step')).toEqual({
      enabled: true,
      required: false,
      recoveryCodeCount: 10,
    });
  });

  test('disabling ends only the other sessions', async ({ api, account, enrollment, sendCode }) => {
    const { body } = await sendCode(enrollment.recoveryCodes[0]);
    const otherDevice = api.createClient({ token: body.access_token });

    await account.post('/two-step/disable', PASSWORD_BODY);

    expectProblem(await otherDevice.send('GET', '/two-step'), 401, 'unauthenticated');
    expect(await account.get('/two-step')).toMatchObject({ enabled: false });
  });

  test('new recovery codes replace the old ones', async ({ account, enrollment, sendCode }) => {
    const { recoveryCodes } = await account.post('/two-step/recovery-codes', PASSWORD_BODY);

    expectProblem(await sendCode(enrollment.recoveryCodes[0]), 401, 'invalid_two_step_code');
    expect((await sendCode(recoveryCodes[0])).status).toBe(200);
  });

  test('the database and the log hold no secret or recovery code', async ({ api, enrollment }) => {
    const rows = await api.queryRows('select * from two_step_credentials');
    const storedText = JSON.stringify([rows, api.logLines]).replaceAll('-', '');

    for (const value of [enrollment.secret, ...enrollment.recoveryCodes]) {
      expect(storedText).not.toContain(value.replaceAll('-', ''));
    }
  });
});

describe('sign-in', () => {
  test('the password alone asks for a code', async ({ api, account, sendCode }) => {
    await enrollTwoStep(api, account);

    expectProblem(await sendCode(undefined), 401, 'code_required');
  });

  test('a wrong password does not reveal that two-step is on', async ({ api, account }) => {
    await enrollTwoStep(api, account);

    expectProblem(
      await sendSignIn(api.createClient(), account.email, 'wrong'),
      401,
      'invalid_credentials',
    );
  });

  test.for([
    [-2, 401],
    [-1, 200],
    [0, 200],
    [1, 200],
    [2, 401],
  ])(
    'a code %i time steps from now gets %i',
    async ([stepOffset, expectedStatus], { api, enrollment, sendCode }) => {
      api.clock.advanceBy(10 * TIME_STEP_MS);

      const response = await sendCode(
        generateCode(api, enrollment.secret, stepOffset * TIME_STEP_MS),
      );

      expect(response.status).toBe(expectedStatus);
    },
  );

  test.for([
    ['spaces', (code) => ` ${code.slice(0, 3)} ${code.slice(3)}\n`],
    ['full-width digits', (code) => code.replace(/\d/g, (digit) => '０１２３４５６７８９'[digit])],
    ['direction marks', (code) => `\u202A${code}\u202C`],
  ])('a code may have %s', async ([, formatCode], { api, enrollment, sendCode }) => {
    expect((await sendCode(formatCode(generateCode(api, enrollment.secret)))).status).toBe(200);
  });

  test('a recovery code may be lowercase with spaces', async ({ enrollment, sendCode }) => {
    const code = enrollment.recoveryCodes[0].toLowerCase().replaceAll('-', ' ');

    expect((await sendCode(code)).status).toBe(200);
  });

  test('six multi-byte characters are a wrong code', async ({ api, account, sendCode }) => {
    await enrollTwoStep(api, account);

    expectProblem(await sendCode('&é"è_ç'), 401, 'invalid_two_step_code');
  });

  test.for([
    ['an authenticator code', (api, { secret }) => generateCode(api, secret)],
    ['a recovery code', (_api, { recoveryCodes }) => recoveryCodes[0]],
  ])(
    '%s works once across processes',
    async ([, getCode], { api, secondInstance, enrollment, sendCode }) => {
      const code = getCode(api, enrollment);

      const responses = await runConcurrently(4, (index) =>
        sendCode(code, (index % 2 ? api : secondInstance).createClient()),
      );

      expect(countStatuses(responses)).toEqual({ 200: 1, 401: 3 });
    },
  );

  test('five wrong codes from any addresses block the right one', async ({
    api,
    enrollment,
    sendCode,
  }) => {
    await runConcurrently(5, (index) =>
      sendCode('12345', api.createClient({ clientAddress: `192.0.2.${index}` })),
    );

    expectProblem(await sendCode(generateCode(api, enrollment.secret)), 429, 'rate_limited');
  });

  test('only a recovery code works with an undecryptable secret', async ({
    api,
    enrollment,
    sendCode,
  }) => {
    await api.queryRows(
      'update two_step_credentials set encrypted_secret = reverse(encrypted_secret)',
    );

    expectProblem(
      await sendCode(generateCode(api, enrollment.secret)),
      401,
      'invalid_two_step_code',
    );
    expect((await sendCode(enrollment.recoveryCodes[0])).status).toBe(200);
  });
});

test('attempts and changes are audited', async ({ api, account, enrollment, sendCode }) => {
  await sendSignIn(api.createClient(), account.email, 'wrong');
  await sendCode('12345');
  await sendCode(enrollment.recoveryCodes[0]);
  await account.post('/two-step/recovery-codes', PASSWORD_BODY);
  await account.post('/two-step/disable', PASSWORD_BODY);

  const rows = await api.queryRows(
    `select action from audit_events where actor_id = $1 and action like 'account.%' order by id`,
    [account.session.user.id],
  );
  expect(rows.map(({ action }) => action)).toEqual([
    'account.enableTwoStep',
    'account.signInFailed',
    'account.signInFailed',
    'account.useRecoveryCode',
    'account.signIn',
    'account.replaceRecoveryCodes',
    'account.disableTwoStep',
  ]);
});

describe('a verified address is notified of', () => {
  test('enrollment', async ({ api, account }) => {
    const mailbox = await createVerifiedMailbox(api, account);

    await enrollTwoStep(api, account);

    expect(await mailbox.receiveSubjects()).toEqual(['Two-step sign-in was turned on']);
  });

  test.for([
    ['/two-step/disable', 'Two-step sign-in was turned off'],
    ['/two-step/recovery-codes', 'Your portal recovery codes were replaced'],
  ])('POST %s', async ([path, expectedSubject], { api, account }) => {
    await enrollTwoStep(api, account);
    const mailbox = await createVerifiedMailbox(api, account);

    await account.post(path, PASSWORD_BODY);

    expect(await mailbox.receiveSubjects()).toEqual([expectedSubject]);
  });

  test('the use of a recovery code', async ({ api, account, enrollment, sendCode }) => {
    const mailbox = await createVerifiedMailbox(api, account);

    await sendCode(enrollment.recoveryCodes[0]);

    expect(await mailbox.receiveSubjects()).toEqual(['A portal recovery code was used']);
  });
});

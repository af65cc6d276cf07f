import { expect } from 'vitest';
import { NEW_PASSWORD } from '../support/account';
import {
  createAccount,
  createChart,
  createInviteCode,
  PASSWORD,
  sendStaffMessage,
} from '../support/factories';
import { test as baseTest } from '../support/fixtures';
import { publishTestBroadcast, registerDevice } from '../support/test-devices';
import { createVerifiedMailbox } from '../support/test-mailboxes';

const chooseSpanish = (account) => account.put('/account/language', { language: 'es' });

const test = baseTest.extend({
  spanishMailbox: async ({ api, account }, provide) => {
    await chooseSpanish(account);
    await provide(await createVerifiedMailbox(api, account));
  },
});

test('two accounts of one patient each receive a push in their own language', async ({
  api,
  clinic,
  account,
}) => {
  const otherAccount = await createAccount(clinic, { chartId: account.patientId });
  const spanishDevice = await registerDevice(api, account);
  const englishDevice = await registerDevice(api, otherAccount);
  await chooseSpanish(account);

  await sendStaffMessage(clinic.staff, account.threadId, 'Hello');

  expect(await spanishDevice.receiveTitles()).toEqual(['Nuevo mensaje']);
  expect(await englishDevice.receiveTitles()).toEqual(['New message']);
});

test('a queued push uses the language at delivery', async ({ api, clinic, account }) => {
  const device = await registerDevice(api, account);
  await publishTestBroadcast(clinic, 'urgent');

  await chooseSpanish(account);

  expect(await device.receiveTitles()).toEqual(['Alerta urgente']);
});

test("a notice is mailed in the account's language", async ({
  clinic,
  account,
  spanishMailbox,
}) => {
  await sendStaffMessage(clinic.staff, account.threadId, 'Hello');

  expect(await spanishMailbox.receiveSubjects()).toEqual(['Nuevo mensaje']);
});

test("a reset code is mailed in the account's language", async ({
  api,
  account,
  spanishMailbox,
}) => {
  await api.createClient().post('/auth/password-reset/send-code', { email: account.email });

  expect(await spanishMailbox.receiveSubjects()).toEqual(['Restablezca su contraseña del portal']);
});

test("a security mail uses the account's language", async ({ account, spanishMailbox }) => {
  await account.post('/account/password', { currentPassword: PASSWORD, newPassword: NEW_PASSWORD });

  expect(await spanishMailbox.receiveSubjects()).toEqual(['Se cambió su contraseña del portal']);
});

test("a sign-up code uses the requester's language", async ({ api, clinic, account }) => {
  const { email } = account;
  const inviteCode = await createInviteCode(
    clinic,
    (await createChart(clinic, { firstName: 'Noah' })).id,
  );

  await api.createClient().post('/auth/signup/send-code', { email, inviteCode, language: 'es' });
  await api.runDueJobs();

  expect(api.sentMails).toContainEqual(
    expect.objectContaining({ to: email, subject: 'Termine de crear su cuenta del portal' }),
  );
});

test('an unsupported language is refused', async ({ account }) => {
  const response = await account.send('PUT', '/account/language', { language: 'fr' });

  expect(response.body).toMatchObject({ code: 'invalid_input' });
});

import { expect } from 'vitest';
import {
  createAccount,
  createInviteCode,
  PASSWORD,
  requestVisit,
  sendPatientMessage,
  VALID_DEMOGRAPHICS,
} from '../support/factories';
import { failInserts } from '../support/faults';
import { test } from '../support/fixtures';
import { expectProblem } from '../support/responses';
import { openSocket, openThreadSocket } from '../support/test-socket';

test('the request log holds no patient data or secret', async ({ api, clinic }) => {
  const account = await createAccount(clinic, { lastName: 'Okonkwo', dateOfBirth: '2016-07-23' });
  const inviteCode = await createInviteCode(clinic, account.patientId);
  await openThreadSocket(api, account);
  await requestVisit(clinic, account, { reason: 'Asthma review' });
  await sendPatientMessage(account, 'Asthma is worse');
  await account.put(`/demographics/${account.patientId}`, VALID_DEMOGRAPHICS);
  await clinic.staff.get('/staff/patients?q=Okonkwo');
  await openSocket(api, '/health?q=Okonkwo');
  await account.send('GET', '/unknown/Okonkwo');
  await account.send('GET', '/appointments/Okonkwo%E0%A4%A');
  await account.send('POST', '/patients', '{"Okonkwo', { 'content-type': 'application/json' });

  const log = api.logLines.join('');
  const patientData = [
    'Okonkwo',
    '2016-07-23',
    'Asthma',
    'Elm Street',
    account.email,
    account.patientId,
  ];
  const secrets = [
    PASSWORD,
    inviteCode,
    account.token,
    account.session.refresh_token,
    clinic.staff.token,
  ];
  expect(log).toContain('"route":"/demographics/:patientId"');
  expect([...patientData, ...secrets].filter((value) => log.includes(value))).toEqual([]);
});

test('a database error is reported without the values that it quotes', async ({ api, account }) => {
  await failInserts(api, 'messages');

  const response = await account.send('POST', `/threads/${account.threadId}/messages`, {
    id: 'message-1',
    body: 'Migraine today\nMigraine yesterday',
  });

  const log = api.logLines.join('');
  expectProblem(response, 500, 'internal_error');
  expect(log).toContain('"code":"P0001"');
  expect(log + JSON.stringify(response.body)).not.toContain('Migraine');
});

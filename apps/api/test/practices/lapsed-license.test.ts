import { DAY_MS } from '@portal/domain';
import { expect } from 'vitest';
import { ACCESS_CASES } from '../access/access-cases';
import { getRightfulCaller, test } from '../access/victim';
import { sendSignUp } from '../support/auth-requests';
import {
  bookVisit,
  createInviteCode,
  sendPatientMessage,
  setClinicLicense,
} from '../support/factories';
import { OPERATIONS, sendOperation } from '../support/operations';
import { expectProblem, listIds } from '../support/responses';

test.for([
  'POST /appointments',
  'POST /appointments/{id}/checkin',
  'POST /appointments/{id}/cancel',
  'POST /appointments/{id}/reschedule',
  'POST /appointments/{id}/preregistration',
  'PUT /demographics/{patientId}',
  'POST /threads/{id}/messages',
  'POST /staff/appointments',
  'POST /staff/appointments/{id}/confirm',
  'POST /staff/appointments/{id}/call',
  'POST /staff/patients/{id}/invites',
  'POST /staff/threads/{id}/messages',
])('%s is refused', async (operationName, { victim }) => {
  const operation = OPERATIONS.find(({ name }) => name === operationName);
  await setClinicLicense(victim.clinic, true);
  const request = await ACCESS_CASES[operationName].buildRequest(victim);
  await setClinicLicense(victim.clinic, false);

  const response = await sendOperation(getRightfulCaller(victim, operation), operation, request);

  expectProblem(response, 422, 'not_subscribed');
});

test('history stays readable', async ({ clinic, account }) => {
  const visit = await bookVisit(clinic, account.patientId, DAY_MS);
  const message = await sendPatientMessage(account, 'Hello');

  await setClinicLicense(clinic, false);

  const visits = await account.get(`/appointments?patientId=${account.patientId}`);
  const messages = await account.get(`/threads/${account.threadId}/messages`);
  expect(listIds([...visits.items, ...messages.items])).toEqual([visit.id, message.id]);
});

test('a resend still returns the stored message', async ({ clinic, account }) => {
  const message = await sendPatientMessage(account, 'Hello');

  await setClinicLicense(clinic, false);

  expect(await account.post(`/threads/${account.threadId}/messages`, message)).toEqual(message);
});

test('staff can still cancel a visit', async ({ clinic, account }) => {
  const { id } = await bookVisit(clinic, account.patientId, DAY_MS);

  await setClinicLicense(clinic, false);

  expect(await clinic.staff.post(`/staff/appointments/${id}/cancel`)).toMatchObject({
    status: 'cancelled',
  });
});

test('an issued code works only after the license is renewed', async ({ api, clinic, account }) => {
  const inviteCode = await createInviteCode(clinic, account.patientId);

  await setClinicLicense(clinic, false);
  expectProblem(await sendSignUp(api.createClient(), inviteCode), 422, 'invalid_invite_code');

  await setClinicLicense(clinic, true);
  expect((await sendSignUp(api.createClient(), inviteCode)).status).toBe(201);
});

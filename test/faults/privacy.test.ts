import { MINUTE_MS, NOTICE_WORDING } from '@portal/domain';
import { expect, onTestFinished, vi } from 'vitest';
import { verifyEmail } from '../../apps/api/test/support/account';
import { publishAlert } from '../../apps/api/test/support/broadcasts';
import { issueCard } from '../../apps/api/test/support/discount-card';
import { sendDocument, uploadPdf } from '../../apps/api/test/support/documents';
import {
  createAccount,
  createClinic,
  createInviteCode,
  createStaffMember,
  PASSWORD,
  requestVisit,
  sendPatientMessage,
  sendStaffMessage,
} from '../../apps/api/test/support/factories';
import { failInserts } from '../../apps/api/test/support/faults';
import { registerDevice } from '../../apps/api/test/support/test-devices';
import { openThreadSocket } from '../../apps/api/test/support/test-socket';
import { findFreePorts } from '../system/support/loopback-servers';
import { test } from './support/fixtures';
import { listPendingWork } from './support/invariants';
import { startServerProcess } from './support/server-process';

/** Part of every free-text value of the visit. */
const MARKER = 'zqmarked';
const DATE_OF_BIRTH = '2016-07-23';
const PHONE = '(212) 555-0187';
const STARTS_AT = '2027-02-01T14:37:00.000Z';
const DEMOGRAPHICS = {
  address: { line1: MARKER, line2: MARKER, city: MARKER, region: 'NY', postalCode: '12207-4321' },
  phone: PHONE,
  email: `${MARKER}@example.com`,
  insurer: MARKER,
  memberId: MARKER,
  groupNumber: MARKER,
  policyHolder: MARKER,
  holderRelationship: MARKER,
};
const MARKED_VALUES = [MARKER, DATE_OF_BIRTH, STARTS_AT, '555-0187', '+12125550187', '12207-4321'];

/** Workers delete a finished job, so a trigger copies each payload. */
function recordJobPayloads(api) {
  return api.queryRows(`
    create table job_payloads (payload json);
    create function record_payload() returns trigger language plpgsql
      as $$ begin insert into public.job_payloads values (new.payload); return new; end $$;
    create trigger record_payload after insert on graphile_worker._private_jobs
      for each row execute function record_payload()`);
}

/** Returns the process with the interface that the factories expect of an API. */
async function startObservedApi(environment) {
  const [metricsPort] = await findFreePorts(1);
  const server = await startServerProcess(environment, { metricsPort: Number(metricsPort) });
  onTestFinished(server.killProcess);
  const isQueueEmpty = async () => (await listPendingWork(environment.api)).length === 0;
  return {
    ...environment.api,
    ...server,
    runDueJobs: () => vi.waitUntil(isQueueEmpty, MINUTE_MS),
    readMetrics: async () => (await fetch(`http://127.0.0.1:${metricsPort}/metrics`)).text(),
  };
}

/** One guardian receives pushes, and another one receives mail. */
async function createParticipants(api) {
  const clinic = await createClinic(api, { name: MARKER, address: MARKER });
  clinic.provider = await clinic.staff.post('/staff/providers', {
    name: MARKER,
    specialty: MARKER,
  });
  const desk = await createStaffMember(clinic, { name: MARKER });
  const account = await createAccount(clinic, {
    firstName: MARKER,
    lastName: MARKER,
    recordNumber: MARKER,
    dateOfBirth: DATE_OF_BIRTH,
  });
  await registerDevice(api, account);
  await verifyEmail(api, await createAccount(clinic, { chartId: account.patientId }));
  return { api, clinic, desk, account };
}

async function runVisit({ api, clinic, desk, account }) {
  const { patientId, threadId } = account;
  await openThreadSocket(api, account);
  const { id } = await requestVisit(clinic, account, { reason: MARKER });
  await desk.post(`/staff/appointments/${id}/confirm`, { startsAt: STARTS_AT, note: MARKER });
  await account.post(`/appointments/${id}/preregistration`, DEMOGRAPHICS);
  api.clock.advanceBy(10 * MINUTE_MS);
  api.synchronizeClock();
  await api.runDueJobs();

  await desk.get(`/staff/patients?q=${MARKER}`);
  await account.post(`/appointments/${id}/checkin`);
  await sendPatientMessage(account, `${MARKER} has chest pain`);
  await sendStaffMessage(desk, threadId, MARKER);
  await desk.post(`/staff/appointments/${id}/call`, { note: MARKER });
  await api.runDueJobs();

  await desk.post(`/staff/appointments/${id}/complete`, { note: MARKER });
  await sendDocument(clinic, patientId, { title: MARKER, body: MARKER });
  const pdf = await uploadPdf(clinic, patientId, `%PDF-1.7 ${MARKER}`, MARKER);
  await account.get(`/documents/${pdf.id}/file`);
  await issueCard(clinic, patientId, { memberId: MARKER });
  await publishAlert(clinic, { title: MARKER, body: MARKER });
  await api.runDueJobs();
}

/** Errors from the router, the parser, validation and PostgreSQL each quote their input. */
async function sendFailingRequests({ api, account }) {
  const messagesPath = `/threads/${account.threadId}/messages`;
  await failInserts(api, 'messages');
  const responses = [
    await account.send('GET', `/${MARKER}`),
    await account.send('POST', messagesPath, `{"${MARKER}`, { 'content-type': 'application/json' }),
    await account.send('POST', messagesPath, { id: 'message', body: [MARKER] }),
    await account.send('POST', messagesPath, { id: 'message', body: MARKER }),
  ];
  expect(responses.map(({ status }) => status)).toEqual([404, 400, 400, 500]);
  // The process writes its log asynchronously.
  await vi.waitUntil(() => api.getOutput().includes('"status":500'), MINUTE_MS);
}

test('a visit leaves no marked value in logs, metrics, pushes, mail or jobs', async ({
  environment,
}) => {
  await recordJobPayloads(environment.api);
  const api = await startObservedApi(environment);
  const participants = await createParticipants(api);
  const { clinic, desk, account } = participants;
  const inviteCode = await createInviteCode(clinic, account.patientId);
  environment.pushService.failureStatuses.push(503);

  await runVisit(participants);
  await sendFailingRequests(participants);

  const { title: yourTurnTitle } = NOTICE_WORDING.en.your_turn;
  const channels = [
    ['logs', api.getOutput(), 'request failed'],
    ['metrics', await api.readMetrics(), '/appointments/:id/checkin'],
    ['pushes', JSON.stringify(environment.pushService.batches), yourTurnTitle],
    ['mail', JSON.stringify(api.sentMails), NOTICE_WORDING.en.message.title],
    ['jobs', JSON.stringify(await api.queryRows('table job_payloads')), 'your_turn'],
  ];
  const secrets = [
    PASSWORD,
    inviteCode,
    account.token,
    account.session.refresh_token,
    desk.token,
    clinic.staff.token,
  ];
  for (const [name, content, controlText] of channels) {
    const isInChannel = (value) => content.toLowerCase().includes(value.toLowerCase());
    expect.soft(content, name).toContain(controlText);
    expect.soft([...MARKED_VALUES, ...secrets].filter(isInChannel), name).toEqual([]);
  }
});

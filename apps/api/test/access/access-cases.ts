import { randomUUID } from 'node:crypto';
import { buildAlert, publishAlert } from '../support/broadcasts';
import { issueCard, VALID_CARD } from '../support/discount-card';
import {
  createAccount,
  createEmail,
  createKeyClient,
  findGrant,
  PASSWORD,
  sendPatientMessage,
  sendStaffMessage,
  signInAgain,
} from '../support/factories';
import { buildStaffMember, buildUpdate } from '../support/practices';
import { ACCOUNT_CASES } from './account-cases';
import { BULK_INVITE_CASES } from './bulk-invite-cases';
import {
  buildChartRequest,
  buildDayCancellationRequest,
  buildDocumentRequest,
  buildOwnRecordRequest,
  buildPatientQuery,
  buildThreadRequest,
  createSiblingCode,
  createUsedCode,
  defineAccountCase,
  defineAccountCommandCase,
  defineAlertCase,
  defineClosedVisitRequest,
  defineInviteCase,
  defineOwnRecordItemCase,
  definePatientCase,
  definePatientItemCase,
  definePublicCase,
  defineStaffCommandCase,
  defineStaffCreateCase,
  defineStaffItemCase,
  defineStaffListCase,
  defineStaffSocketCase,
  defineVisitRequest,
} from './case-builders';
import { EARLIER_TIME_CASES } from './earlier-time-cases';
import { IMPORT_CASES } from './import-cases';
import { QUEUE_CASES } from './queue-cases';
import { REPORT_CASES } from './report-cases';
import { TWO_STEP_CASES } from './two-step-cases';
import { MARKED_DEMOGRAPHICS, MARKER } from './victim';

const NO_PATIENT_DATA = { hasPatientData: false };
const SLOT = { startsAt: '2027-02-10T15:00:00Z', allowOverlap: true };

const buildEmptyRequest = () => ({});

function buildSignUpRequest(inviteCode) {
  return { body: { email: createEmail(), password: PASSWORD, inviteCode } };
}

function buildMessageRequest(victim) {
  return { ...buildThreadRequest(victim), body: { id: randomUUID(), body: 'Hello' } };
}

async function buildReadMarkRequest(victim) {
  await sendPatientMessage(victim.account, MARKER);
  return buildThreadRequest(victim);
}

async function buildStaffMemberRequest({ clinic }) {
  const member = buildStaffMember();
  const { id } = await clinic.staff.post('/staff/members', member);
  return { params: { id }, body: { ...member, active: false, expectedVersion: 1 } };
}

async function buildAlertRequest({ clinic }) {
  return { params: { id: (await publishAlert(clinic)).id } };
}

async function buildIssuedCardRequest({ clinic, patientId }) {
  await issueCard(clinic, patientId, { memberId: MARKER });
  return { params: { id: patientId, patientId } };
}

/** An intruder knows the user's e-mail address and id, but no password or refresh token. */
function defineSessionCases(pathPrefix, getUser) {
  const buildSignInRequest = (victim, password = PASSWORD) => ({
    body: { email: getUser(victim).email, password },
  });
  async function buildTokenRequest(victim) {
    const { body } = buildSignInRequest(victim);
    const { refresh_token } = await victim.api.createClient().post(`${pathPrefix}/login`, body);
    return { body: { refresh_token } };
  }
  const guessedToken = {
    buildIntruderRequest: (victim) => ({ body: { refresh_token: getUser(victim).id } }),
  };
  return {
    [`POST ${pathPrefix}/login`]: definePublicCase(401, buildSignInRequest, {
      buildIntruderRequest: (victim) => buildSignInRequest(victim, 'a guessed password'),
    }),
    [`POST ${pathPrefix}/refresh`]: definePublicCase(401, buildTokenRequest, guessedToken),
    [`POST ${pathPrefix}/logout`]: definePublicCase(204, buildTokenRequest, guessedToken),
  };
}

/**
 * One entry for each operation of the OpenAPI document. The access matrix sends each request as
 * unauthorized callers, and the bad-input tests corrupt it one field at a time.
 */
export const ACCESS_CASES = {
  ...ACCOUNT_CASES,
  'GET /health': definePublicCase(200, buildEmptyRequest, NO_PATIENT_DATA),

  // Auth
  'POST /auth/signup': definePublicCase(
    422,
    async (victim) => buildSignUpRequest(await createSiblingCode(victim)),
    { buildIntruderRequest: async (victim) => buildSignUpRequest(await createUsedCode(victim)) },
  ),
  ...defineSessionCases('/auth', ({ account }) => account.session.user),
  'POST /auth/revoke': definePublicCase(
    204,
    async ({ api, account }) => {
      const { session } = await signInAgain(api, account);
      return { body: { revocation_token: session.revocation_token } };
    },
    {
      buildIntruderRequest: ({ account }) => ({
        body: { revocation_token: account.session.user.id },
      }),
    },
  ),
  ...defineSessionCases('/staff/auth', ({ manager }) => manager.session.user),
  ...QUEUE_CASES,
  ...TWO_STEP_CASES,
  ...IMPORT_CASES,
  ...BULK_INVITE_CASES,
  ...REPORT_CASES,
  ...EARLIER_TIME_CASES,

  // Patients
  'GET /patients': defineAccountCase(),
  'POST /patients': defineInviteCase(
    async (victim) => ({ body: { inviteCode: await createSiblingCode(victim) } }),
    {
      buildIntruderRequest: async (victim) => ({
        body: { inviteCode: await createUsedCode(victim) },
      }),
    },
  ),
  'GET /staff/patients': defineStaffListCase(() => ({ query: { q: MARKER } })),
  'POST /staff/patients/search': defineStaffListCase(() => ({ body: { q: MARKER } })),
  'POST /staff/patients': defineStaffCreateCase(() => ({
    body: { firstName: 'Noah', lastName: 'Kim', dateOfBirth: '1990-05-01' },
  })),
  'GET /staff/patients/{id}': defineStaffItemCase(buildChartRequest),
  'PUT /staff/patients/{id}': defineStaffItemCase(async ({ manager, patientId }) => {
    const chart = await manager.get(`/staff/patients/${patientId}`);
    return { params: { id: patientId }, body: { ...chart, expectedVersion: chart.version } };
  }),
  'PUT /staff/patients/{id}/demographics': defineStaffItemCase(async ({ manager, patientId }) => {
    const { version } = await manager.get(`/staff/patients/${patientId}/demographics`);
    const body = { ...MARKED_DEMOGRAPHICS, groupNumber: randomUUID(), expectedVersion: version };
    return { params: { id: patientId }, body };
  }),
  'POST /staff/patients/{id}/invites': defineStaffItemCase(buildChartRequest),
  'DELETE /staff/patients/{id}/invites': defineStaffItemCase(async (victim) => {
    await victim.manager.post(`/staff/patients/${victim.patientId}/invites`, {});
    return buildChartRequest(victim);
  }),
  'GET /staff/audit-events': defineStaffListCase(() => ({ query: { limit: 100 } })),
  'GET /staff/audit-events/export': defineStaffListCase(),
  'GET /staff/patients/{id}/grants': defineStaffItemCase(buildChartRequest),
  'DELETE /staff/grants/{id}': defineStaffItemCase(async ({ clinic, patientId }) => {
    const grant = await findGrant(clinic, await createAccount(clinic, { chartId: patientId }));
    return { params: { id: grant.id } };
  }),

  // Notifications
  'POST /devices': defineAccountCommandCase(
    () => ({ body: { pushToken: `ExponentPushToken[${randomUUID()}]`, platform: 'ios' } }),
    NO_PATIENT_DATA,
  ),
  'PUT /account/language': defineAccountCommandCase(
    () => ({ body: { language: 'en' } }),
    NO_PATIENT_DATA,
  ),
  'GET /notification-prefs': defineAccountCase(buildEmptyRequest, NO_PATIENT_DATA),
  'PATCH /notification-prefs': defineAccountCase(() => ({ body: { alerts: false } })),

  // Home
  'GET /data-export': definePatientCase(buildPatientQuery),
  'GET /record-views': definePatientCase(buildPatientQuery),
  'GET /grants': definePatientCase(buildOwnRecordRequest),
  'DELETE /grants/{id}': defineOwnRecordItemCase(buildOwnRecordRequest),
  'GET /home': definePatientCase(buildPatientQuery),

  // Family
  'GET /family': defineAccountCase(),
  'PATCH /demographics/{patientId}': definePatientCase(async ({ account, patientId }) => {
    const { version } = await account.get(`/demographics/${patientId}`);
    const insurance = { insurer: 'Empire Care', memberId: `EC-${version}` };
    return { params: { patientId }, body: { insurance, expectedVersion: version } };
  }),

  // Providers
  'GET /providers': defineAccountCase(buildEmptyRequest, NO_PATIENT_DATA),
  'GET /providers/specialties': defineAccountCase(buildEmptyRequest, NO_PATIENT_DATA),
  'GET /providers/{id}': defineAccountCase(
    ({ clinic }) => ({ params: { id: clinic.provider.id } }),
    NO_PATIENT_DATA,
  ),
  'GET /staff/providers': defineStaffListCase(buildEmptyRequest, NO_PATIENT_DATA),
  'PUT /staff/providers/{id}': defineStaffItemCase(async ({ clinic }) => {
    const provider = await clinic.staff.post('/staff/providers', clinic.provider);
    return { params: { id: provider.id }, body: buildUpdate(provider) };
  }),
  'POST /staff/providers': defineStaffCreateCase(() => ({
    body: { name: 'Dr. Lena Park', specialty: 'Cardiology' },
  })),

  // Appointments
  'GET /appointments': definePatientCase(buildPatientQuery),
  'POST /appointments': definePatientCase(({ patientId, clinic }) => ({
    body: { patientId, providerId: clinic.provider.id, reason: 'Cough', visitType: 'phone' },
  })),
  'GET /appointments/{id}': definePatientItemCase(defineVisitRequest()),
  'POST /appointments/{id}/checkin': definePatientItemCase(defineVisitRequest({ startsInMs: 0 })),
  'POST /appointments/{id}/cancel': definePatientItemCase(defineVisitRequest()),
  'POST /appointments/{id}/reschedule': definePatientItemCase(defineVisitRequest()),
  'POST /appointments/{id}/withdraw': definePatientItemCase(
    defineVisitRequest({ priorAction: 'cancel' }),
  ),
  'GET /staff/appointments': defineStaffListCase(buildPatientQuery),
  'POST /staff/appointments': defineStaffItemCase(({ patientId, clinic }) => ({
    body: { patientId, providerId: clinic.provider.id, visitType: 'phone', ...SLOT },
  })),
  'GET /staff/appointment-requests': defineStaffListCase(
    defineVisitRequest({ priorAction: 'cancel' }),
  ),
  'GET /staff/appointment-counts': defineStaffListCase(buildEmptyRequest, NO_PATIENT_DATA),
  'POST /staff/providers/{id}/cancel-day': defineStaffItemCase(buildDayCancellationRequest),
  'GET /staff/appointments/{id}': defineStaffItemCase(defineVisitRequest()),
  'POST /staff/appointments/{id}/confirm': defineStaffItemCase(
    defineVisitRequest({ priorAction: 'reschedule', body: SLOT }),
  ),
  'POST /staff/appointments/{id}/move': defineStaffItemCase(defineVisitRequest({ body: SLOT })),
  'POST /staff/appointments/{id}/decline': defineStaffItemCase(
    defineVisitRequest({ priorAction: 'reschedule' }),
  ),
  'POST /staff/appointments/{id}/cancel': defineStaffItemCase(defineVisitRequest()),
  'POST /staff/appointments/{id}/checkin': defineStaffItemCase(
    defineVisitRequest({ startsInMs: 0 }),
  ),
  'POST /staff/appointments/{id}/undo-checkin': defineStaffItemCase(
    defineVisitRequest({ startsInMs: 0, priorAction: 'checkin' }),
  ),
  'POST /staff/appointments/{id}/call': defineStaffItemCase(
    defineVisitRequest({ startsInMs: 0, priorAction: 'checkin' }),
  ),
  'POST /staff/appointments/{id}/complete': defineStaffItemCase(
    defineVisitRequest({ startsInMs: 0 }),
  ),
  'POST /staff/appointments/{id}/undo-complete': defineStaffItemCase(
    defineClosedVisitRequest('complete'),
  ),
  'POST /staff/appointments/{id}/undo-no-show': defineStaffItemCase(
    defineClosedVisitRequest('no-show'),
  ),
  'POST /staff/appointments/{id}/no-show': defineStaffItemCase(
    defineVisitRequest({ startsInMs: 0 }),
  ),

  // Preregistration
  'POST /appointments/{id}/preregistration': definePatientItemCase(
    defineVisitRequest({ body: MARKED_DEMOGRAPHICS }),
  ),
  'GET /demographics/{patientId}': definePatientCase(({ patientId }) => ({
    params: { patientId },
  })),
  'PUT /demographics/{patientId}': definePatientCase(({ patientId }) => ({
    params: { patientId },
    body: { ...MARKED_DEMOGRAPHICS, groupNumber: randomUUID() },
  })),
  'GET /staff/patients/{id}/demographics': defineStaffItemCase(buildChartRequest),
  'GET /staff/preregistrations': defineStaffListCase(),
  'GET /staff/preregistrations/summary': defineStaffListCase(buildEmptyRequest, NO_PATIENT_DATA),
  'POST /staff/preregistrations/{id}/review': defineStaffItemCase(async (victim) => {
    const correction = { ...MARKED_DEMOGRAPHICS, groupNumber: randomUUID() };
    await victim.account.put(`/demographics/${victim.patientId}`, correction);
    const submissions = await victim.manager.get('/staff/preregistrations');
    return { params: { id: submissions.items[0].id } };
  }),

  // Messages
  'GET /threads': definePatientCase(buildPatientQuery),
  'GET /threads/{id}': definePatientItemCase(buildThreadRequest),
  'GET /threads/{id}/live': definePatientItemCase(buildThreadRequest),
  'GET /threads/{id}/messages': definePatientItemCase(buildThreadRequest),
  'POST /threads/{id}/messages': definePatientItemCase(buildMessageRequest),
  'POST /threads/{id}/read': definePatientItemCase(buildReadMarkRequest),
  'GET /staff/threads': defineStaffListCase(buildPatientQuery),
  'GET /staff/threads/summary': defineStaffListCase(async ({ account }) => {
    await sendPatientMessage(account, 'She has chest pain');
    return {};
  }),
  'GET /staff/threads/{id}': defineStaffItemCase(buildThreadRequest),
  'POST /staff/threads/{id}/done': defineStaffItemCase(buildReadMarkRequest),
  'GET /staff/threads/{id}/messages': defineStaffItemCase(buildThreadRequest),
  'POST /staff/threads/{id}/messages': defineStaffItemCase(buildMessageRequest),
  'POST /staff/threads/{id}/read': defineStaffItemCase(buildReadMarkRequest),
  'POST /staff/threads/{id}/messages/{messageId}/retract': defineStaffItemCase(async (victim) => {
    const reply = await sendStaffMessage(victim.manager, victim.threadId, MARKER);
    return { params: { id: victim.threadId, messageId: reply.id } };
  }),

  // Alerts
  'GET /broadcasts': definePatientCase(buildPatientQuery),
  'GET /broadcasts/{id}': defineAlertCase(200, buildAlertRequest),
  'POST /broadcasts/{id}/read': defineAlertCase(204, buildAlertRequest),
  'GET /staff/broadcasts': defineStaffListCase(buildEmptyRequest, NO_PATIENT_DATA),
  'GET /staff/broadcasts/recipient-count': defineStaffListCase(buildEmptyRequest, NO_PATIENT_DATA),
  'POST /staff/broadcasts': defineStaffCreateCase(() => ({ body: buildAlert() })),
  'POST /staff/broadcasts/{id}/retract': defineStaffItemCase(buildAlertRequest),

  // Discount card
  'GET /discount-card/{patientId}': definePatientCase(buildIssuedCardRequest),
  'GET /staff/patients/{id}/discount-card': defineStaffItemCase(buildIssuedCardRequest),
  'PUT /staff/patients/{id}/discount-card': defineStaffItemCase((victim) => ({
    ...buildChartRequest(victim),
    body: { ...VALID_CARD, memberId: randomUUID() },
  })),
  'DELETE /staff/patients/{id}/discount-card': defineStaffItemCase(buildIssuedCardRequest),

  // Documents
  'GET /documents': definePatientCase(buildPatientQuery),
  'GET /documents/{id}': definePatientItemCase(buildDocumentRequest),
  'GET /documents/{id}/file': definePatientItemCase(buildDocumentRequest),
  'POST /documents/{id}/read': definePatientItemCase(buildDocumentRequest),
  'GET /staff/documents': defineStaffListCase(buildPatientQuery),
  'POST /staff/documents': defineStaffItemCase(({ patientId }) => ({
    body: { patientId, title: randomUUID(), kind: 'note', body: 'Hello' },
  })),
  'GET /staff/documents/{id}/file': defineStaffItemCase(buildDocumentRequest),
  'POST /staff/documents/{id}/retract': defineStaffItemCase(buildDocumentRequest),

  // Practices
  'GET /staff/me': defineStaffListCase(),
  'POST /staff/me/password': defineStaffCommandCase(() => ({
    body: { currentPassword: PASSWORD, newPassword: randomUUID() },
  })),
  'GET /staff/practice': defineStaffListCase(buildEmptyRequest, NO_PATIENT_DATA),
  'PUT /staff/practice': defineStaffListCase(async ({ clinic }) => ({
    body: buildUpdate(await clinic.staff.get('/staff/practice')),
  })),
  'GET /staff/members': defineStaffListCase(),
  'POST /staff/members': defineStaffCreateCase(() => ({ body: buildStaffMember() })),
  'PUT /staff/members/{id}': defineStaffItemCase(buildStaffMemberRequest),
  'POST /staff/members/{id}/reset-password': defineStaffItemCase(buildStaffMemberRequest),
  'GET /staff/keys': defineStaffListCase(buildEmptyRequest, NO_PATIENT_DATA),
  'POST /staff/keys': defineStaffCreateCase(() => ({ body: { role: 'desk' } })),
  'GET /staff/live': defineStaffSocketCase(),
  'DELETE /staff/keys/{id}': defineStaffItemCase(async ({ clinic }) => {
    const key = await createKeyClient(clinic, 'desk');
    return { params: { id: key.id } };
  }),
};

import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@portal/domain';
import { uploadPdf } from '../support/documents';
import {
  bookVisit,
  createChart,
  createEmail,
  createInviteCode,
  findGrant,
  linkNewChart,
  PASSWORD,
} from '../support/factories';
import { MARKER } from './victim';

// A case has:
// - `statuses`: the status that each unauthorized caller receives.
// - `buildRequest(victim)`: a valid request, which succeeds for the rightful caller.
// - `buildIntruderRequest(victim)`, only where the request holds the credential itself.
// - `readEvents(victim, caller, socket)`, only for a socket that a message does not reach.
// - `hasPatientData: false`, only where the rightful caller reads and changes none.

function defineCaseType(statuses) {
  return (buildRequest = () => ({}), options = {}) => ({
    statuses,
    buildRequest,
    hasPatientData: true,
    ...options,
  });
}

export function definePatientCaseType(otherFamily, revokedGuardian) {
  return defineCaseType({ stranger: 401, otherFamily, revokedGuardian, otherStaff: 401 });
}

export function defineStaffCaseType(otherStaff) {
  return defineCaseType({ stranger: 401, otherFamily: 401, revokedGuardian: 401, otherStaff });
}

/** The request names a `patientId`. */
export const definePatientCase = definePatientCaseType(403, 403);
/** The request names an item of a chart. */
export const definePatientItemCase = definePatientCaseType(404, 403);
/** The request names an item of a chart that no intruder has ever held. */
export const defineOwnRecordItemCase = definePatientCaseType(404, 404);
/** Any account may ask, and receives only its own or public data. */
export const defineAccountCase = definePatientCaseType(200, 200);
/** Any account may ask, changes only its own data, and receives no body. */
export const defineAccountCommandCase = definePatientCaseType(204, 204);
/** The request names an alert, which every current patient of its practice has received. */
export const defineAlertCase = (successStatus, buildRequest) =>
  definePatientCaseType(successStatus, 404)(buildRequest);
/** The request holds an invite code. */
export const defineInviteCase = definePatientCaseType(422, 422);
/** The request names an item of a practice. */
export const defineStaffItemCase = defineStaffCaseType(404);
/** Any staff may ask, and receive only their own practice's data. */
export const defineStaffListCase = defineStaffCaseType(200);
/** Any staff may create the item, in their own practice. */
export const defineStaffCreateCase = defineStaffCaseType(201);
/** Any staff may ask, change only their own account, and receive no body. */
export const defineStaffCommandCase = defineStaffCaseType(204);
/** Any staff may connect, and receive only their own practice's hints. */
export const defineStaffSocketCase = defineStaffCaseType(101);

/** The route takes no bearer token, so every unauthorized caller receives `status`. */
export function definePublicCase(status, buildRequest, options) {
  const statuses = {
    stranger: status,
    otherFamily: status,
    revokedGuardian: status,
    otherStaff: status,
  };
  return defineCaseType(statuses)(buildRequest, options);
}

export const buildPatientQuery = ({ patientId }) => ({ query: { patientId } });
export const buildChartRequest = ({ patientId }) => ({ params: { id: patientId } });
export const buildThreadRequest = ({ threadId }) => ({ params: { id: threadId } });

/** Returns a builder for a request on a new visit, after the patient's `priorAction` on it. */
export function defineVisitRequest({ startsInMs = DAY_MS, priorAction, body } = {}) {
  return async ({ clinic, account, patientId }) => {
    const { id } = await bookVisit(clinic, patientId, startsInMs, {
      reason: MARKER,
      allowOverlap: true,
    });
    if (priorAction) await account.post(`/appointments/${id}/${priorAction}`);
    return { params: { id }, body };
  };
}

/** The visit has its own provider, so that reopening it overlaps no other case's visit. */
export function defineClosedVisitRequest(closingAction) {
  return async ({ clinic, patientId }) => {
    const provider = await clinic.staff.post('/staff/providers', {
      name: 'Dr. Lee',
      specialty: 'ENT',
    });
    const { id } = await bookVisit(clinic, patientId, 0, {
      providerId: provider.id,
      reason: MARKER,
    });
    await clinic.staff.post(`/staff/appointments/${id}/${closingAction}`);
    return { params: { id } };
  };
}

export async function buildDayCancellationRequest({ clinic, patientId }) {
  const provider = await clinic.staff.post('/staff/providers', {
    name: 'Dr. Lee',
    specialty: 'ENT',
  });
  const { id, version } = await bookVisit(clinic, patientId, 0, {
    providerId: provider.id,
    startsAt: '2027-02-10T15:00:00Z',
  });
  const visits = [{ id, expectedVersion: version }];
  return { params: { id: provider.id }, body: { date: '2027-02-10', visits } };
}

export async function buildDocumentRequest({ clinic, patientId }) {
  const { id } = await uploadPdf(clinic, patientId, `%PDF-1.4 ${MARKER} ${randomUUID()}`);
  return { params: { id } };
}

/** Gives the victim's account an adult chart of its own, which a caregiver also holds. */
export async function buildOwnRecordRequest({ clinic, account }) {
  const { chartId, patient } = await linkNewChart(clinic, account, {
    firstName: randomUUID(),
    lastName: MARKER,
    dateOfBirth: '1985-04-12',
  });
  const inviteCode = await createInviteCode(clinic, chartId, 'dependent');
  const email = `${MARKER}-${createEmail()}`;
  await clinic.api.createClient().post('/auth/signup', { email, password: PASSWORD, inviteCode });
  const grant = await findGrant(clinic, { email }, chartId);
  return { params: { id: grant.id }, query: { patientId: patient.id } };
}

export async function createSiblingCode({ clinic }) {
  const sibling = await createChart(clinic, { lastName: MARKER });
  return createInviteCode(clinic, sibling.id);
}

export async function createUsedCode(victim) {
  const inviteCode = await createSiblingCode(victim);
  await victim.account.post('/patients', { inviteCode });
  return inviteCode;
}

import { randomUUID } from 'node:crypto';
import { authorizeOperator } from '../../src/access/operator-access';
import { addKey } from '../../src/features/practices/keys';
import { addPractice, setLicense } from '../../src/features/practices/practices';
import { addStaffMember } from '../../src/features/practices/staff-members';

// Factories go through the operator's commands and the HTTP API, never around them.

export const PASSWORD = 'maple river lantern';

export const VALID_DEMOGRAPHICS = {
  address: { line1: '14 Elm Street', line2: '', city: 'Albany', region: 'NY', postalCode: '12207' },
  phone: '(212) 555-0142',
  email: 'family@example.com',
  insurer: 'Hudson Health',
  memberId: 'HH-0042',
  groupNumber: '7710',
  policyHolder: 'Elena Reyes',
  holderRelationship: 'Parent',
};

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

function getOperatorScope({ api, practiceId }) {
  return authorizeOperator(api.db, practiceId, api.clock.now());
}

/** Returns a client that uses a new practice key, which stays valid when the clock moves. */
export async function createKeyClient(clinic, role) {
  const scope = await getOperatorScope(clinic);
  const { id, key } = await addKey(clinic.api.db, scope, { name: 'Test key', role });
  return { ...clinic.api.createClient({ token: key }), id };
}

/** A subscribed practice with one provider. `staff` is a client with a manager key. */
export async function createClinic(api, overrides = {}) {
  const practice = {
    name: 'Riverside Family Clinic',
    address: '120 River Road',
    city: 'Albany',
    phone: '212-555-0100',
    timeZone: 'America/New_York',
    country: 'US',
    subscribed: true,
    requireTwoStep: false,
    ...overrides,
  };
  const { id: practiceId } = await addPractice(api.db, practice, api.clock.now());
  const staff = await createKeyClient({ api, practiceId }, 'manager');
  const provider = await staff.post('/staff/providers', {
    name: 'Dr. Amara Osei',
    specialty: 'Pediatrics',
  });
  return { api, practiceId, staff, provider };
}

export async function setClinicLicense(clinic, subscribed) {
  await setLicense(clinic.api.db, await getOperatorScope(clinic), subscribed);
}

/** Returns the client of a signed-in staff member. */
export async function createStaffMember(clinic, { role = 'desk', name = 'Dana Whitfield' } = {}) {
  const { api } = clinic;
  const email = createEmail();
  await addStaffMember(api.db, await getOperatorScope(clinic), { email, name, role }, PASSWORD);
  const session = await api.createClient().post('/staff/auth/login', { email, password: PASSWORD });
  return { ...api.createClient({ token: session.access_token }), email, session };
}

export function createChart(clinic, overrides = {}) {
  return clinic.staff.post('/staff/patients', {
    firstName: 'Maya',
    lastName: 'Reyes',
    dateOfBirth: '2018-01-01',
    ...overrides,
  });
}

export async function createInviteCode(clinic, chartId, relationship) {
  const invite = await clinic.staff.post(`/staff/patients/${chartId}/invites`, { relationship });
  return invite.code;
}

/** Returns the client of a new account that holds `chartId`, or a new chart. */
export async function createAccount(clinic, { chartId, relationship, ...chartFields } = {}) {
  const patientId = chartId ?? (await createChart(clinic, chartFields)).id;
  const inviteCode = await createInviteCode(clinic, patientId, relationship);
  const email = createEmail();
  const session = await clinic.api
    .createClient()
    .post('/auth/signup', { email, password: PASSWORD, inviteCode });
  const client = clinic.api.createClient({ token: session.access_token });
  const threads = await client.get(`/threads?patientId=${patientId}`);
  return { ...client, email, session, patientId, threadId: threads.items[0].id };
}

/** Returns `account` with a new session, as on a second phone or after the clock has moved. */
export async function signInAgain(api, account) {
  const credentials = { email: account.email, password: PASSWORD };
  const session = await api.createClient().post('/auth/login', credentials);
  return { ...account, ...api.createClient({ token: session.access_token }), session };
}

/** Books a confirmed visit that starts `startsInMs` from now. */
export function bookVisit(clinic, patientId, startsInMs, overrides = {}) {
  return clinic.staff.post('/staff/appointments', {
    patientId,
    providerId: clinic.provider.id,
    startsAt: clinic.api.clock.getInstant(startsInMs),
    visitType: 'in_person',
    reason: 'Annual checkup',
    ...overrides,
  });
}

export function requestVisit(clinic, account, overrides = {}) {
  return account.post('/appointments', {
    patientId: account.patientId,
    providerId: clinic.provider.id,
    reason: 'Sore throat',
    visitType: 'in_person',
    preferredWindows: [],
    ...overrides,
  });
}

export function sendPatientMessage(account, body) {
  return account.post(`/threads/${account.threadId}/messages`, { id: randomUUID(), body });
}

export function sendStaffMessage(staff, threadId, body) {
  return staff.post(`/staff/threads/${threadId}/messages`, { id: randomUUID(), body });
}

/** Adds a new chart of `clinic` to `account`. Returns the chart's id and the account's patient. */
export async function linkNewChart(clinic, account, chartFields) {
  const { id: chartId } = await createChart(clinic, chartFields);
  const inviteCode = await createInviteCode(clinic, chartId);
  return { chartId, patient: await account.post('/patients', { inviteCode }) };
}

export async function findGrant(clinic, account, chartId = account.patientId) {
  const grants = await clinic.staff.get(`/staff/patients/${chartId}/grants`);
  return grants.items.find((grant) => grant.email === account.email);
}

export async function revokeAccess(clinic, account, chartId) {
  const grant = await findGrant(clinic, account, chartId);
  await clinic.staff.delete(`/staff/grants/${grant.id}`);
}

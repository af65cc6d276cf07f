import { randomBytes } from 'node:crypto';
import { DATA_EXPORT_TERMINATOR, DAY_MS, MAX_PAGE_SIZE, SECOND_MS } from '@portal/domain';
import { describe, expect } from 'vitest';
import { searchAudit } from '../support/audit';
import { issueCard, VALID_CARD } from '../support/discount-card';
import { sendDocument, uploadPdf } from '../support/documents';
import {
  bookVisit,
  createAccount,
  createClinic,
  linkNewChart,
  requestVisit,
  revokeAccess,
  sendPatientMessage,
  sendStaffMessage,
  VALID_DEMOGRAPHICS,
} from '../support/factories';
import { test as baseTest } from '../support/fixtures';
import { countStatuses, runConcurrently } from '../support/responses';
import { loadFhirValidator } from './fhir-validator';

const getExportPath = ({ patientId }) => `/data-export?patientId=${patientId}`;
const exportText = (account) => account.get(getExportPath(account));
const exportBundle = async (account) => JSON.parse(await exportText(account));

function listResources(bundle, resourceType) {
  return bundle.entry
    .map(({ resource }) => resource)
    .filter((resource) => resource.resourceType === resourceType);
}

async function addVisitsOfEveryStatus(clinic, account) {
  const { clock } = clinic.api;
  const actOnVisit = ({ id }, action) =>
    clinic.staff.post(`/staff/appointments/${id}/${action}`, { note: 'Please call us' });
  const book = (startsInMs) =>
    bookVisit(clinic, account.patientId, startsInMs, { allowOverlap: true, reason: '' });
  const checkIn = ({ id }) => account.post(`/appointments/${id}/checkin`);

  const preferredWindows = [{ from: clock.getInstant(DAY_MS), to: clock.getInstant(2 * DAY_MS) }];
  await requestVisit(clinic, account, { preferredWindows });
  await actOnVisit(await requestVisit(clinic, account, { reason: 'Rash' }), 'decline');
  await book(DAY_MS);
  await actOnVisit(await book(2 * DAY_MS), 'cancel');
  await actOnVisit(await book(0), 'no-show');
  await checkIn(await book(60 * SECOND_MS));
  await actOnVisit(await checkIn(await book(120 * SECOND_MS)), 'complete');
}

/** One chart with every kind of data, and an empty chart at a second practice. */
async function createFullRecord(api) {
  const clinic = await createClinic(api);
  const account = await createAccount(clinic);
  const { patientId, threadId } = account;
  await linkNewChart(await createClinic(api, { name: 'Hillside Allergy' }), account);
  await account.put(`/demographics/${patientId}`, VALID_DEMOGRAPHICS);
  await addVisitsOfEveryStatus(clinic, account);
  await sendPatientMessage(account, 'Is "½ tablet" <b>right</b>?\n🙂');
  await sendStaffMessage(clinic.staff, threadId, 'Yes.');
  await sendDocument(clinic, patientId);
  await sendDocument(clinic, patientId, { kind: 'link', url: 'https://example.com/flu shot' });
  await uploadPdf(clinic, patientId, '%PDF-1.4 care plan');
  await issueCard(clinic, patientId, { pcn: '' });
  return account;
}

const test = baseTest.extend({
  validateFhir: [({}, provide) => provide(loadFhirValidator()), { scope: 'file' }],
  fullText: [
    async ({ sharedApi }, provide) => provide(await exportText(await createFullRecord(sharedApi))),
    { scope: 'file' },
  ],
  fullBundle: ({ fullText }, provide) => provide(JSON.parse(fullText)),
});

describe('the FHIR validator', () => {
  test('accepts a full record without a warning', ({ validateFhir, fullBundle }) => {
    expect(validateFhir(fullBundle)).toEqual([]);
  });

  test('accepts an empty record', async ({ validateFhir, account }) => {
    expect(validateFhir(await exportBundle(account))).toEqual([]);
  });

  test.for([
    ['Coverage', { payor: undefined }, 'Missing required property'],
    ['Patient', { birthDate: '01/01/2018' }, 'Invalid date format'],
    ['Communication', { body: 'Hello' }, 'Invalid additional property'],
    ['Appointment', { status: 'booked', start: undefined, end: undefined }, 'app-3'],
  ])(
    'rejects a broken %s',
    ([resourceType, defect, expectedError], { validateFhir, fullBundle }) => {
      Object.assign(listResources(fullBundle, resourceType)[0], defect);
      const brokenBundle = JSON.parse(JSON.stringify(fullBundle));
      expect(() => validateFhir(brokenBundle)).toThrow(expectedError);
    },
  );
});

describe('a full record', () => {
  test.for([
    ['Patient', 2],
    ['Organization', 2],
    ['Coverage', 2],
    ['Practitioner', 1],
    ['Communication', 2],
    ['DocumentReference', 3],
  ])('has %s %i times', ([resourceType, expectedCount], { fullBundle }) => {
    expect(listResources(fullBundle, resourceType)).toHaveLength(expectedCount);
  });

  test('resolves every reference to exactly one entry', ({ fullText, fullBundle }) => {
    const references = [...fullText.matchAll(/"reference":"([^"]+)"/g)].map(([, url]) => url);
    const matchCounts = references.map(
      (reference) =>
        fullBundle.entry.filter(
          ({ fullUrl }) => fullUrl === `https://portal.example/fhir/${reference}`,
        ).length,
    );
    expect(new Set(matchCounts)).toEqual(new Set([1]));
  });

  test('maps each visit to its FHIR status', ({ fullBundle }) => {
    const statuses = listResources(fullBundle, 'Appointment').map(({ status }) => status);
    expect(statuses.sort().join(' ')).toBe(
      'booked cancelled cancelled checked-in fulfilled noshow proposed',
    );
  });

  test("has the card's numbers", ({ fullBundle }) => {
    const card = listResources(fullBundle, 'Coverage').find(({ type }) => type);
    const classes = card.class.map(({ type, value }) => [type.coding[0].code, value]);
    expect(Object.fromEntries(classes)).toMatchObject({
      rxbin: VALID_CARD.bin,
      rxgroup: VALID_CARD.group,
      rxid: VALID_CARD.memberId,
    });
  });

  test('has the terminator only at its end', ({ fullText }) => {
    expect(fullText.indexOf(DATA_EXPORT_TERMINATOR)).toBe(fullText.length - 1);
  });
});

test('a PDF of several chunks is exported byte for byte', async ({ clinic, account }) => {
  const content = Buffer.concat([Buffer.from('%PDF-1.4'), randomBytes(600_000)]);
  await uploadPdf(clinic, account.patientId, content);

  const [document] = listResources(await exportBundle(account), 'DocumentReference');

  expect(document.content[0].attachment.data === content.toString('base64')).toBe(true);
});

test('a thread of several pages is exported whole', async ({ account }) => {
  await runConcurrently(MAX_PAGE_SIZE + 1, (index) => sendPatientMessage(account, `Line ${index}`));
  const messages = listResources(await exportBundle(account), 'Communication');
  expect(new Set(messages.map(({ id }) => id)).size).toBe(MAX_PAGE_SIZE + 1);
});

test("another guardian's message does not name them", async ({ clinic, account }) => {
  const otherGuardian = await createAccount(clinic, { chartId: account.patientId });
  await sendPatientMessage(otherGuardian, 'She has a fever');

  const text = await exportText(account);

  expect(listResources(JSON.parse(text), 'Communication')).toMatchObject([
    { sender: { display: 'Another person with access' } },
  ]);
  expect(text).not.toContain(otherGuardian.email);
  expect(text).not.toContain(otherGuardian.session.user.id);
});

test('a retracted message is omitted', async ({ clinic, account }) => {
  const { id } = await sendStaffMessage(clinic.staff, account.threadId, 'For someone else');
  await clinic.staff.post(`/staff/threads/${account.threadId}/messages/${id}/retract`);
  expect(listResources(await exportBundle(account), 'Communication')).toEqual([]);
});

test('a retracted document is omitted', async ({ clinic, account }) => {
  const { id } = await sendDocument(clinic, account.patientId);
  await clinic.staff.post(`/staff/documents/${id}/retract`);
  expect(listResources(await exportBundle(account), 'DocumentReference')).toEqual([]);
});

test('a sibling on the same account is omitted', async ({ clinic, account }) => {
  const { chartId } = await linkNewChart(clinic, account, { firstName: 'Leonardo' });
  await bookVisit(clinic, chartId, DAY_MS, { reason: 'Leonardo has a cough' });
  expect(await exportText(account)).not.toContain('Leonardo');
});

test('the chart of a practice that revoked access is omitted', async ({ api, account }) => {
  const otherClinic = await createClinic(api, { name: 'Hillside Allergy' });
  const { chartId } = await linkNewChart(otherClinic, account);
  await sendDocument(otherClinic, chartId, { title: 'From Hillside' });
  await revokeAccess(otherClinic, account, chartId);
  expect(await exportText(account)).not.toContain('Hillside');
});

test('an export is audited', async ({ clinic, account }) => {
  await exportText(account);
  expect(await searchAudit(clinic, { category: 'dataExport' })).toMatchObject([
    { actorId: account.session.user.id, patient: { id: account.patientId } },
  ]);
});

test('the 21st export in a quarter hour is refused', async ({ account }) => {
  const responses = await runConcurrently(21, () => account.send('GET', getExportPath(account)));
  expect(countStatuses(responses)).toEqual({ 200: 20, 429: 1 });
});

describe('a download that the client has not read yet', () => {
  /** The newer PDF comes first and exceeds the socket buffers, so the older one is still unread. */
  async function startStalledExport(clinic, account) {
    const olderPdf = await uploadPdf(clinic, account.patientId, '%PDF-1.4', 'Older');
    clinic.api.clock.advanceBy(SECOND_MS);
    await uploadPdf(clinic, account.patientId, '%PDF-1.4'.padEnd(20_000_000), 'Newer');
    const response = await fetch(clinic.api.url + getExportPath(account), {
      headers: { authorization: `Bearer ${account.token}` },
    });
    return { olderPdf, response };
  }

  test('omits a PDF that is retracted meanwhile', async ({ clinic, account }) => {
    const { olderPdf, response } = await startStalledExport(clinic, account);

    await clinic.staff.post(`/staff/documents/${olderPdf.id}/retract`);

    const documents = listResources(await response.json(), 'DocumentReference');
    expect(documents.map(({ description }) => description)).toEqual(['Newer']);
  });

  test('is aborted when access is revoked meanwhile', async ({ clinic, account }) => {
    const { response } = await startStalledExport(clinic, account);

    await revokeAccess(clinic, account);

    await expect(response.arrayBuffer()).rejects.toThrow('terminated');
  });
});

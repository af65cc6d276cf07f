import { DAY_MS, MAX_AGENDA_LENGTH, MINUTE_MS } from '@portal/domain';
import { describe, expect } from 'vitest';
import { uploadPdf } from '../support/documents';
import {
  bookVisit,
  createClinic,
  linkNewChart,
  requestVisit,
  revokeAccess,
  sendStaffMessage,
  VALID_DEMOGRAPHICS,
} from '../support/factories';
import { test as baseTest } from '../support/fixtures';
import { expectProblem } from '../support/responses';

const test = baseTest.extend({
  siblingId: async ({ clinic, account }, provide) => {
    // Members are listed in the order in which they were linked.
    clinic.api.clock.advanceBy(MINUTE_MS);
    const chartFields = { firstName: 'Leo', dateOfBirth: '2021-09-09' };
    await provide((await linkNewChart(clinic, account, chartFields)).chartId);
  },
});

const listIds = (items) => items.map(({ id }) => id);

describe('GET /family', () => {
  test('counts unread items for each patient', async ({ api, clinic, account, siblingId }) => {
    const secondClinic = await createClinic(api);
    await linkNewChart(secondClinic, account);
    const alert = { severity: 'info', title: 'Flu shots are in', body: 'Call us.' };
    await secondClinic.staff.post('/staff/broadcasts', alert);
    await sendStaffMessage(clinic.staff, account.threadId, 'Results are in.');
    await uploadPdf(clinic, siblingId, '%PDF-1.4 school form');

    expect((await account.get('/family')).members).toMatchObject([
      { patientId: account.patientId, unread: { messages: 1, alerts: 1, documents: 0 } },
      { patientId: siblingId, unread: { messages: 0, alerts: 0, documents: 1 } },
    ]);
  });

  test('lists upcoming visits by time, then requests', async ({ clinic, account, siblingId }) => {
    const request = await requestVisit(clinic, account);
    const later = await bookVisit(clinic, account.patientId, 3 * DAY_MS);
    const sooner = await bookVisit(clinic, siblingId, 2 * DAY_MS);
    const cancelled = await bookVisit(clinic, siblingId, DAY_MS);
    await clinic.staff.post(`/staff/appointments/${cancelled.id}/cancel`);

    const { visits } = await account.get('/family');

    expect(listIds(visits)).toEqual(listIds([sooner, later, request]));
  });

  test("names a second practice's visit by the account's patient id", async ({ api, account }) => {
    const secondClinic = await createClinic(api);
    const { chartId } = await linkNewChart(secondClinic, account);
    const { id } = await bookVisit(secondClinic, chartId, DAY_MS);

    expect(await account.get('/family')).toMatchObject({
      members: [{ patientId: account.patientId, nextVisitId: id }],
      visits: [{ id, patientId: account.patientId }],
    });
  });

  test('does not report a missed visit as next', async ({ clinic, account }) => {
    await bookVisit(clinic, account.patientId, -16 * MINUTE_MS);
    const next = await bookVisit(clinic, account.patientId, DAY_MS);

    expect((await account.get('/family')).members[0].nextVisitId).toBe(next.id);
  });

  test("keeps a member's next visit beyond the limit", async ({ clinic, account, siblingId }) => {
    for (let day = 1; day <= MAX_AGENDA_LENGTH + 1; day += 1) {
      await bookVisit(clinic, account.patientId, day * DAY_MS);
    }
    const siblingVisit = await bookVisit(clinic, siblingId, 90 * DAY_MS);

    const { visits } = await account.get('/family');

    expect(listIds(visits.slice(MAX_AGENDA_LENGTH))).toEqual([siblingVisit.id]);
  });

  test('omits a revoked patient', async ({ clinic, account, siblingId }) => {
    await bookVisit(clinic, siblingId, DAY_MS);
    await revokeAccess(clinic, account, siblingId);

    expect(await account.get('/family')).toMatchObject({
      members: [{ patientId: account.patientId }],
      visits: [],
      charts: [{ patientId: account.patientId, practiceId: clinic.practiceId }],
    });
  });
});

describe('PATCH /demographics/{patientId}', () => {
  const address = { ...VALID_DEMOGRAPHICS.address, line1: '9 Oak Avenue' };
  const getPath = (account) => `/demographics/${account.patientId}`;

  test('keeps the fields outside the patch', async ({ account }) => {
    const { version } = await account.put(getPath(account), VALID_DEMOGRAPHICS);

    const saved = await account.patch(getPath(account), { address, expectedVersion: version });

    expect(saved).toMatchObject({ ...VALID_DEMOGRAPHICS, address });
  });

  test('submits the changes of an incomplete chart for review', async ({ clinic, account }) => {
    const insurance = { insurer: 'Empire Care', memberId: 'EC-2' };

    await account.patch(getPath(account), { insurance, expectedVersion: 1 });

    const { items } = await clinic.staff.get('/staff/preregistrations');
    expect(items[0].changes).toEqual([
      { field: 'insurer', before: '', after: 'Empire Care' },
      { field: 'memberId', before: '', after: 'EC-2' },
    ]);
  });

  test('refuses an outdated version', async ({ account }) => {
    await account.put(getPath(account), VALID_DEMOGRAPHICS);

    const body = { address, expectedVersion: 1 };
    const response = await account.send('PATCH', getPath(account), body);

    expectProblem(response, 409, 'version_conflict');
  });

  test.for([
    ['memberId', { insurance: { insurer: 'Empire Care' } }],
    ['address.postalCode', { address: { ...address, postalCode: '1' } }],
  ])('validates %s', async ([field, patch], { account }) => {
    const response = await account.send('PATCH', getPath(account), {
      ...patch,
      expectedVersion: 1,
    });

    expect(response.body.errors).toMatchObject([{ field }]);
  });
});

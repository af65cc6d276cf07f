import { DAY_MS, MINUTE_MS } from '@portal/domain';
import { describe, expect } from 'vitest';
import { NOTE, sendDocument, uploadPdf } from '../support/documents';
import { createAccount, createClinic, linkNewChart, setClinicLicense } from '../support/factories';
import { test } from '../support/fixtures';
import {
  expectFieldError,
  expectProblem,
  listAllItems,
  listIds,
  runConcurrently,
} from '../support/responses';

const RETRY_HEADERS = { 'idempotency-key': 'key-1' };

function listDocuments(account) {
  return listAllItems(account, `/documents?patientId=${account.patientId}&limit=2`);
}

function postDocument(clinic, { patientId }, overrides, headers) {
  return clinic.staff.send(
    'POST',
    '/staff/documents',
    { patientId, ...NOTE, ...overrides },
    headers,
  );
}

async function getUnreadCount(account) {
  const home = await account.get(`/home?patientId=${account.patientId}`);
  return home.unread.documents;
}

describe('listing', () => {
  test('pages through documents, newest first', async ({ api, clinic, account }) => {
    for (const title of ['First', 'Second', 'Third']) {
      await sendDocument(clinic, account.patientId, { title });
      api.clock.advanceBy(MINUTE_MS);
    }

    const documents = await listDocuments(account);

    expect(documents.map(({ title }) => title)).toEqual(['Third', 'Second', 'First']);
  });

  test("a second practice's document has the account's patientId", async ({ api, account }) => {
    const secondClinic = await createClinic(api, { name: 'Hudson Allergy' });
    const { chartId } = await linkNewChart(secondClinic, account);
    const { id } = await sendDocument(secondClinic, chartId);

    const expected = {
      ...NOTE,
      patientId: account.patientId,
      practice: { name: 'Hudson Allergy' },
    };
    expect(await listDocuments(account)).toMatchObject([expected]);
    expect(await account.get(`/documents/${id}`)).toMatchObject(expected);
  });
});

describe('sending', () => {
  test('normalizes a pasted link', async ({ clinic, account }) => {
    const url = ' \u200BHTTPS://Library.Example/sleep tips\n';
    const link = await sendDocument(clinic, account.patientId, { kind: 'link', body: null, url });

    expect(link).toMatchObject({ url: 'https://library.example/sleep%20tips', body: null });
  });

  test.for([
    [{ kind: 'link', url: 'http://library.example' }, 'url', 'invalid_url'],
    [{ kind: 'link', url: 'javascript:void(0)' }, 'url', 'invalid_url'],
    [{ kind: 'link', url: 'library.example' }, 'url', 'invalid_url'],
    [{ kind: 'link', url: 'https://clinic.example@other.example' }, 'url', 'invalid_url'],
    [{ kind: 'link' }, 'url', 'required'],
    [{ kind: 'note', body: ' ' }, 'body', 'required'],
    [{ kind: 'note', url: 'https://library.example' }, 'url', 'invalid_value'],
    [{ kind: 'pdf' }, 'kind', 'invalid_value'],
  ])('refuses %j', async ([fields, field, code], { clinic, account }) => {
    expectFieldError(await postDocument(clinic, account, fields), field, code);
  });

  test('needs a license', async ({ clinic, account }) => {
    await setClinicLicense(clinic, false);

    expectProblem(await postDocument(clinic, account), 422, 'not_subscribed');
  });
});

describe('retries', () => {
  test('concurrent repeats store one document', async ({ clinic, account }) => {
    const sent = await runConcurrently(5, () => uploadPdf(clinic, account.patientId, '%PDF-1.7'));

    expect(new Set(listIds(sent)).size).toBe(1);
    expect(await listDocuments(account)).toHaveLength(1);
  });

  test('another file with the same title is no retry', async ({ clinic, account }) => {
    await uploadPdf(clinic, account.patientId, '%PDF-1.7 first');
    await uploadPdf(clinic, account.patientId, '%PDF-1.7 second');

    expect(await listDocuments(account)).toHaveLength(2);
  });

  test('the same content is new after 10 minutes', async ({ api, clinic, account }) => {
    await sendDocument(clinic, account.patientId);
    api.clock.advanceBy(10 * MINUTE_MS);
    await sendDocument(clinic, account.patientId);

    expect(await listDocuments(account)).toHaveLength(2);
  });

  test('an Idempotency-Key does not expire', async ({ api, clinic, account }) => {
    const first = await sendDocument(clinic, account.patientId, {}, RETRY_HEADERS);
    api.clock.advanceBy(7 * DAY_MS);

    expect(await sendDocument(clinic, account.patientId, {}, RETRY_HEADERS)).toEqual(first);
  });

  test('an Idempotency-Key cannot name other content', async ({ clinic, account }) => {
    await sendDocument(clinic, account.patientId, {}, RETRY_HEADERS);
    const response = await postDocument(clinic, account, { title: 'Other' }, RETRY_HEADERS);

    expectProblem(response, 409, 'idempotency_key_reused');
  });
});

describe('read marks', () => {
  test('belong to one account', async ({ clinic, account }) => {
    const otherGuardian = await createAccount(clinic, { chartId: account.patientId });
    const { id } = await sendDocument(clinic, account.patientId);

    await account.post(`/documents/${id}/read`);

    expect(await getUnreadCount(account)).toBe(0);
    expect(await getUnreadCount(otherGuardian)).toBe(1);
    expect(await listDocuments(otherGuardian)).toMatchObject([{ readAt: null }]);
  });

  test('keep the time of the first read', async ({ api, clinic, account }) => {
    const { id } = await sendDocument(clinic, account.patientId);
    const readAt = api.clock.now().toISOString();

    await account.post(`/documents/${id}/read`);
    api.clock.advanceBy(MINUTE_MS);
    await account.post(`/documents/${id}/read`);

    expect(await listDocuments(account)).toMatchObject([{ readAt }]);
    expect(await clinic.staff.get('/staff/documents')).toMatchObject({ items: [{ readAt }] });
  });
});

describe('retraction', () => {
  async function createRetractedPdf(clinic, account) {
    const { id } = await uploadPdf(clinic, account.patientId, '%PDF-1.7');
    return clinic.staff.post(`/staff/documents/${id}/retract`);
  }

  test('hides the document from every patient route', async ({ clinic, account }) => {
    const { id } = await createRetractedPdf(clinic, account);

    expect(await listDocuments(account)).toEqual([]);
    expect(await getUnreadCount(account)).toBe(0);
    expectProblem(await account.send('GET', `/documents/${id}`), 404, 'not_found');
    expectProblem(await account.send('GET', `/documents/${id}/file`), 404, 'not_found');
    expectProblem(await account.send('POST', `/documents/${id}/read`), 404, 'not_found');
  });

  test('keeps the document for staff', async ({ api, clinic, account }) => {
    const { id } = await createRetractedPdf(clinic, account);

    const { items } = await clinic.staff.get(`/staff/documents?patientId=${account.patientId}`);
    expect(items).toMatchObject([{ id, retractedAt: api.clock.now().toISOString() }]);
    expect(await clinic.staff.get(`/staff/documents/${id}/file`)).toBe('%PDF-1.7');
  });

  test('is audited once', async ({ api, clinic, account }) => {
    const { id } = await createRetractedPdf(clinic, account);
    await clinic.staff.post(`/staff/documents/${id}/retract`);

    expect(
      await api.queryRows('select action from audit_events where subject_id = $1 order by id', [
        id,
      ]),
    ).toEqual([{ action: 'document.send' }, { action: 'document.retract' }]);
  });

  test('needs no license', async ({ clinic, account }) => {
    const { id } = await sendDocument(clinic, account.patientId);
    await setClinicLicense(clinic, false);

    await clinic.staff.post(`/staff/documents/${id}/retract`);

    expect(await listDocuments(account)).toEqual([]);
  });
});

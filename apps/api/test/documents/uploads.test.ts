import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { request as createHttpRequest } from 'node:http';
import { MAX_PDF_BYTES } from '@portal/domain';
import { expect } from 'vitest';
import { buildForm, sendDocument, uploadPdf } from '../support/documents';
import { createClinic } from '../support/factories';
import { test } from '../support/fixtures';
import { expectFieldError, expectProblem } from '../support/responses';

const PDF_HEADER = '%PDF-1.7\n';
const MULTIPART_HEADERS = { 'content-type': 'multipart/form-data; boundary=b' };
const TITLE_PART = '--b\r\nContent-Disposition: form-data; name="title"\r\n\r\n';
const FILE_PART = '--b\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n';

function createPdfBytes(byteCount) {
  return Buffer.concat([Buffer.from(PDF_HEADER), randomBytes(byteCount - PDF_HEADER.length)]);
}

/** Uses a real connection, on which a refusal can arrive before the upload has ended. */
async function postUpload(clinic, { patientId }, overrides) {
  const response = await fetch(`${clinic.api.url}/staff/documents`, {
    method: 'POST',
    headers: { authorization: `Bearer ${clinic.staff.token}` },
    body: buildForm({ file: new Blob([PDF_HEADER]), patientId, title: 'Care plan', ...overrides }),
  });
  return { status: response.status, body: await response.json() };
}

/** Sends only the headers, so a response proves that the server did not wait for the body. */
async function getStatusWithoutBody(api, headers) {
  const request = createHttpRequest(`${api.url}/staff/documents`, {
    method: 'POST',
    headers: { ...MULTIPART_HEADERS, ...headers },
  });
  request.flushHeaders();
  const [response] = await once(request, 'response');
  request.destroy();
  return response.statusCode;
}

test('a PDF of exactly 20 MB downloads unchanged', async ({ api, clinic, account }) => {
  const bytes = createPdfBytes(MAX_PDF_BYTES);
  const { body } = await postUpload(clinic, account, { file: new Blob([bytes]) });

  const response = await fetch(`${api.url}/documents/${body.id}/file`, {
    headers: { authorization: `Bearer ${account.token}` },
  });

  expect(Buffer.from(await response.arrayBuffer()).equals(bytes)).toBe(true);
});

test('a download is an attachment that no cache stores', async ({ clinic, account }) => {
  const { id } = await uploadPdf(clinic, account.patientId, PDF_HEADER);

  const { headers } = await account.send('GET', `/documents/${id}/file`);

  expect(headers).toMatchObject({
    'content-type': 'application/pdf',
    'content-disposition': 'attachment',
    'x-content-type-options': 'nosniff',
    'cache-control': 'no-store',
  });
});

test('a note has no file', async ({ clinic, account }) => {
  const { id } = await sendDocument(clinic, account.patientId);

  expectProblem(await account.send('GET', `/documents/${id}/file`), 404, 'not_found');
});

test('the PDF header may follow a byte order mark', async ({ clinic, account }) => {
  const response = await postUpload(clinic, account, { file: new Blob([`\uFEFF${PDF_HEADER}`]) });

  expect(response).toMatchObject({ status: 201, body: { kind: 'pdf', url: null } });
});

test('text fields keep their accents and line breaks', async ({ clinic, account }) => {
  const fields = { title: 'Guía 压力', body: 'First line\nSecond line' };

  expect((await postUpload(clinic, account, fields)).body).toMatchObject(fields);
});

test.for([
  [
    'a renamed image',
    { file: new File(['GIF89a'], 'a.pdf', { type: 'application/pdf' }) },
    'file',
    'invalid_pdf',
  ],
  ['an empty file', { file: new Blob([]) }, 'file', 'empty_file'],
  ['no file', { file: undefined }, 'file', 'required'],
  ['a file sent as text', { file: PDF_HEADER }, 'file', 'invalid_value'],
  ['a blank title', { title: ' ' }, 'title', 'required'],
  ['a title with NUL', { title: 'a\0b' }, 'title', 'invalid_characters'],
  ['no patientId', { patientId: undefined }, 'patientId', 'required'],
])('refuses %s', async ([, overrides, field, code], { clinic, account }) => {
  expectFieldError(await postUpload(clinic, account, overrides), field, code);
});

test.for([MAX_PDF_BYTES + 1, 2 * MAX_PDF_BYTES])(
  'refuses a PDF of %i bytes',
  async (byteCount, { clinic, account }) => {
    const response = await postUpload(clinic, account, {
      file: new Blob([createPdfBytes(byteCount)]),
    });

    expectProblem(response, 413, 'body_too_large');
    expect(response.body.detail).toBe('file must be at most 20 MB (20971520 bytes).');
  },
);

test.for([
  ['a truncated file', `${FILE_PART}${PDF_HEADER}`],
  ['two files', `${FILE_PART}a\r\n${FILE_PART}b\r\n--b--`],
  ['a repeated field', `${TITLE_PART}a\r\n${TITLE_PART}b\r\n--b--`],
  ['Latin-1 text', Buffer.from(`${TITLE_PART}Guía\r\n--b--`, 'latin1')],
])('refuses a body with %s', async ([, body], { clinic }) => {
  const response = await clinic.staff.send('POST', '/staff/documents', body, MULTIPART_HEADERS);

  expectProblem(response, 400, 'malformed_request');
});

test("refuses an upload to another practice's patient", async ({ api, account }) => {
  expectProblem(await postUpload(await createClinic(api), account), 404, 'not_found');
});

test('refuses an unauthenticated upload before reading it', async ({ api }) => {
  expect(await getStatusWithoutBody(api, { 'content-length': MAX_PDF_BYTES })).toBe(401);
});

test('refuses an excessive Content-Length before reading the body', async ({ api, clinic }) => {
  const headers = {
    authorization: `Bearer ${clinic.staff.token}`,
    'content-length': 2 * MAX_PDF_BYTES,
  };

  expect(await getStatusWithoutBody(api, headers)).toBe(413);
});

test('a route without an upload refuses multipart', async ({ clinic }) => {
  const response = await clinic.staff.send(
    'POST',
    '/staff/providers',
    buildForm({ name: 'Dr. Park' }),
  );

  expectProblem(response, 415, 'unsupported_media_type');
});

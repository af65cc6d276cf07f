import {
  createPageSchema,
  MAX_PDF_BYTES,
  NewDocumentSchema,
  PdfUploadSchema,
  StaffDocumentQuerySchema,
  StaffDocumentSchema,
} from '@portal/domain';
import { requireStaff, requireStaffItem, staffChartInBody } from '../../access/staff-access';
import { documents } from '../../db/schema/documents';
import { DownloadSchema } from '../../http/download';
import { MAX_LONG_TEXT_BODY_BYTES } from '../../http/json-body';
import { defineRoute, IdempotencyHeadersSchema, IdParamsSchema } from '../../http/route';
import { retractDocument } from './retract-document';
import { RETRY_WINDOW_MINUTES, sendDocument } from './send-document';
import { getStaffDocumentFile, listStaffDocuments } from './staff-queries';

const practiceDocument = { access: requireStaffItem(documents), params: IdParamsSchema };

export const staffDocumentRoutes = [
  defineRoute({
    method: 'GET',
    path: '/staff/documents',
    summary: "List the practice's documents, newest first, including retracted ones",
    access: requireStaff(),
    query: StaffDocumentQuerySchema,
    response: createPageSchema(StaffDocumentSchema),
    handle: ({ db }, { scope, query }) => listStaffDocuments(db, scope, query),
  }),
  defineRoute({
    method: 'POST',
    path: '/staff/documents',
    summary: 'Send a note or link as JSON, or a PDF as a multipart upload',
    description: `Repeating an \`Idempotency-Key\` returns the stored document. Without a key, so does repeating the same content within ${RETRY_WINDOW_MINUTES} minutes.`,
    access: staffChartInBody,
    headers: IdempotencyHeadersSchema,
    body: NewDocumentSchema,
    maxBodyBytes: MAX_LONG_TEXT_BODY_BYTES,
    upload: { schema: PdfUploadSchema, maxFileBytes: MAX_PDF_BYTES },
    response: StaffDocumentSchema,
    status: 201,
    handle: ({ db }, { scope, body, headers }) =>
      sendDocument(db, scope, body, headers['idempotency-key']),
  }),
  defineRoute({
    ...practiceDocument,
    method: 'GET',
    path: '/staff/documents/{id}/file',
    summary: "Download a document's PDF, even after its retraction",
    response: DownloadSchema,
    responseMediaType: 'application/pdf',
    handle: ({ db }, { scope, params }) => getStaffDocumentFile(db, scope, params.id),
  }),
  defineRoute({
    ...practiceDocument,
    method: 'POST',
    path: '/staff/documents/{id}/retract',
    summary: 'Retract a document that was sent in error',
    response: StaffDocumentSchema,
    handle: ({ db }, { scope, params }) => retractDocument(db, scope, params.id),
  }),
];

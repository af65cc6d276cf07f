import { createPageSchema, DocumentSchema, PageQuerySchema } from '@portal/domain';
import * as v from 'valibot';
import { requirePatient, requirePatientItem } from '../../access/patient-access';
import { documents } from '../../db/schema/documents';
import { DownloadSchema } from '../../http/download';
import { defineRoute, IdParamsSchema, PatientIdSchema } from '../../http/route';
import { getDocument, getDocumentFile, listDocuments, markDocumentRead } from './queries';

const ownDocument = { access: requirePatientItem(documents), params: IdParamsSchema };

export const patientDocumentRoutes = [
  defineRoute({
    method: 'GET',
    path: '/documents',
    summary: "List a patient's documents, newest first",
    access: requirePatient('query'),
    query: v.object({ ...PatientIdSchema.entries, ...PageQuerySchema.entries }),
    response: createPageSchema(DocumentSchema),
    handle: ({ db }, { scope, query }) => listDocuments(db, scope, query),
  }),
  defineRoute({
    ...ownDocument,
    method: 'GET',
    path: '/documents/{id}',
    summary: 'Get a document',
    response: DocumentSchema,
    handle: ({ db }, { scope, params }) => getDocument(db, scope, params.id),
  }),
  defineRoute({
    ...ownDocument,
    method: 'GET',
    path: '/documents/{id}/file',
    summary: "Download a document's PDF",
    response: DownloadSchema,
    responseMediaType: 'application/pdf',
    handle: ({ db }, { scope, params }) => getDocumentFile(db, scope, params.id),
  }),
  defineRoute({
    ...ownDocument,
    method: 'POST',
    path: '/documents/{id}/read',
    summary: 'Mark a document as read by this account',
    handle: ({ db }, { scope, params }) => markDocumentRead(db, scope, params.id),
  }),
];

import { assertSuccess } from '@portal/api-client';
import { type NewDocument, StaffDocumentSchema } from '@portal/domain';
import { createFileClient, saveFile } from '../../session/files';
import type { StaffSession } from '../../session/session-manager';
import { usePagedQuery } from '../../session/use-paged-query';

export const DOCUMENT_QUERY_KEY = ['document'] as const;

export type NewPdf = Pick<NewDocument, 'patientId' | 'title' | 'body'> & { file: File };

export function useDocuments(patientId: string) {
  return usePagedQuery({
    queryKey: [...DOCUMENT_QUERY_KEY, patientId],
    itemSchema: StaffDocumentSchema,
    requestPage: (api, cursor) =>
      api.GET('/staff/documents', { params: { query: { patientId, cursor } } }),
  });
}

/** The API stores repeated content once, so a retry needs no idempotency key. */
export function sendDocument(session: StaffSession, document: NewDocument | NewPdf) {
  if (!('file' in document)) {
    return assertSuccess(session.api.POST('/staff/documents', { body: document }));
  }
  const formData = new FormData();
  for (const [name, value] of Object.entries(document)) formData.set(name, value);
  return assertSuccess(
    createFileClient(session).POST('/staff/documents', {
      // The generated types describe a file as a string, so `body` serves only the type check.
      body: { ...document, file: document.file.name },
      bodySerializer: () => formData,
    }),
  );
}

export async function downloadPdf(session: StaffSession, id: string): Promise<void> {
  const file = await assertSuccess(
    createFileClient(session).GET('/staff/documents/{id}/file', {
      params: { path: { id } },
      parseAs: 'blob',
    }),
  );
  if (file) saveFile(file, `${id}.pdf`);
}

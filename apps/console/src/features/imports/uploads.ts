import { assertSuccess, readResponse } from '@portal/api-client';
import {
  type ImportKind,
  ImportLayoutSchema,
  type ImportMapping,
  ImportResultSchema,
} from '@portal/domain';
import { createFileClient, saveFile } from '../../session/files';
import type { StaffSession } from '../../session/session-manager';

/** The API never stores the file, so every step posts it again. */
export interface Upload {
  kind: ImportKind;
  file: File;
  mapping: ImportMapping;
  unmarkDeceased?: boolean;
  progressId?: string;
}

function buildRequest({ kind, file, mapping, unmarkDeceased, progressId }: Upload) {
  const formData = new FormData();
  formData.set('mapping', JSON.stringify(mapping));
  if (unmarkDeceased) formData.set('unmarkDeceased', 'true');
  if (progressId) formData.set('progressId', progressId);
  formData.set('file', file);
  return {
    params: { path: { kind } },
    // The generated types describe a file as a string, so `body` serves only the type check.
    body: { file: file.name },
    bodySerializer: () => formData,
  };
}

export function fetchLayout(session: StaffSession, upload: Upload) {
  return readResponse(
    ImportLayoutSchema,
    createFileClient(session).POST('/staff/imports/{kind}/columns', buildRequest(upload)),
  );
}

export function previewImport(session: StaffSession, upload: Upload) {
  return readResponse(
    ImportResultSchema,
    createFileClient(session).POST('/staff/imports/{kind}/preview', buildRequest(upload)),
  );
}

export function applyImport(session: StaffSession, upload: Upload) {
  return readResponse(
    ImportResultSchema,
    createFileClient(session).POST('/staff/imports/{kind}', buildRequest(upload)),
  );
}

export async function downloadRejectedRows(session: StaffSession, upload: Upload): Promise<void> {
  const file = await assertSuccess(
    createFileClient(session).POST('/staff/imports/{kind}/rejected-rows', {
      ...buildRequest(upload),
      parseAs: 'blob',
    }),
  );
  if (file) saveFile(file, `rejected-${upload.kind}.csv`);
}

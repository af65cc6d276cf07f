import { createApiClient } from '@portal/api-client';
import { MINUTE_MS } from '@portal/domain';
import type { StaffSession } from './session-manager';

const FILE_TIMEOUT_MS = 5 * MINUTE_MS;

export function createFileClient({ apiUrl, tokenSource }: StaffSession) {
  return createApiClient({ baseUrl: apiUrl, tokenSource, timeoutMs: FILE_TIMEOUT_MS });
}

export function saveFile(file: Blob, fileName: string): void {
  const url = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
  URL.revokeObjectURL(url);
}

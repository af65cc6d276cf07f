import { once } from 'node:events';
import { request } from 'node:http';
import { MAX_PDF_BYTES } from '@portal/domain';
import { onTestFinished } from 'vitest';

function openRequest(server, { token }, method, path, headers = {}) {
  const clientRequest = request(server.url + path, {
    method,
    headers: { authorization: `Bearer ${token}`, ...headers },
  });
  // Destroying an unfinished request emits ECONNRESET.
  clientRequest.on('error', () => undefined);
  onTestFinished(() => void clientRequest.destroy());
  return clientRequest;
}

/** Returns the response without reading its body. */
export async function startDownload(server, account, documentId) {
  const clientRequest = openRequest(server, account, 'GET', `/documents/${documentId}/file`);
  const [response] = await once(clientRequest.end(), 'response');
  return { status: response.statusCode, response };
}

/** Announces a file of the maximum size and sends none of it. `status` is set if it is refused. */
export function startUpload(server, staff) {
  const clientRequest = openRequest(server, staff, 'POST', '/staff/documents', {
    'content-type': 'multipart/form-data; boundary=boundary',
    'content-length': MAX_PDF_BYTES,
  });
  const upload = { status: 'pending', abortUpload: () => clientRequest.destroy() };
  clientRequest.once('response', ({ statusCode }) => (upload.status = statusCode));
  clientRequest.flushHeaders();
  return upload;
}

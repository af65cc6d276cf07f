import { type ApiClient, assertSuccess, UnreachableError } from '@portal/api-client';
import { DATA_EXPORT_MEDIA_TYPE, DATA_EXPORT_TERMINATOR } from '@portal/domain';
import type { OutgoingFile } from '../../ports/file-saver';

export class ExportStoppedError extends Error {}

interface ExportOptions {
  signal: AbortSignal;
  onProgress: (byteCount: number) => void;
}

async function* readChunks(
  body: ReadableStream<Uint8Array<ArrayBuffer>>,
  { signal, onProgress }: ExportOptions,
): OutgoingFile['chunks'] {
  const reader = body.getReader();
  // Canceling a failed stream rejects with the error that `read` has already reported.
  const cancelStream = () => void reader.cancel().catch(() => undefined);
  signal.addEventListener('abort', cancelStream);
  let byteCount = 0;
  let lastByte: number | undefined;
  try {
    while (!signal.aborted) {
      const { done, value: chunk } = await reader.read().catch((cause: unknown) => {
        throw new UnreachableError('The connection failed during the export', { cause });
      });
      if (done) break;
      byteCount += chunk.length;
      lastByte = chunk.at(-1) ?? lastByte;
      onProgress(byteCount);
      yield chunk;
    }
  } finally {
    cancelStream();
  }
  if (signal.aborted) throw new ExportStoppedError('The export was aborted by its signal');
  // A proxy can turn an aborted response into one that looks complete.
  if (lastByte !== DATA_EXPORT_TERMINATOR.charCodeAt(0)) {
    throw new UnreachableError('The export ends without its terminator');
  }
}

/** Returns the chunks of the Bundle. Iterating them throws unless the whole Bundle arrives. */
export async function fetchExport(
  api: ApiClient,
  patientId: string,
  options: ExportOptions,
): Promise<OutgoingFile['chunks']> {
  const request = api.GET('/data-export', { params: { query: { patientId } }, parseAs: 'stream' });
  const body = await assertSuccess(request);
  const mediaType = (await request).response.headers.get('content-type');
  if (!body || !mediaType?.startsWith(DATA_EXPORT_MEDIA_TYPE)) {
    throw new UnreachableError(`The response has no body of type ${DATA_EXPORT_MEDIA_TYPE}`);
  }
  return readChunks(body, options);
}

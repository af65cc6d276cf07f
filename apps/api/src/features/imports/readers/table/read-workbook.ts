import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { MINUTE_MS } from '@portal/domain';
import * as v from 'valibot';
import { InvalidFileError } from '../../errors';

const MAX_DECOMPRESSED_MEGABYTES = 256;
const MAX_HEAP_MEGABYTES = 2048;
const TIMEOUT_MS = 2 * MINUTE_MS;

const SheetSchema = v.object({ name: v.string(), csv: v.string() });
export type Sheet = v.InferOutput<typeof SheetSchema>;

const LimitErrorSchema = v.union([
  v.instance(RangeError),
  v.object({ code: v.picklist(['ABORT_ERR', 'ERR_WORKER_OUT_OF_MEMORY']) }),
]);

/** Returns the visible sheets as CSV, with one record per row and dates in ISO 8601 order. */
export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  const worker = new Worker(new URL('./workbook-worker.js', import.meta.url), {
    workerData: { bytes, maxDecompressedBytes: MAX_DECOMPRESSED_MEGABYTES * 1024 * 1024 },
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MEGABYTES },
    execArgv: [],
  });
  try {
    const messages = await once(worker, 'message', { signal: AbortSignal.timeout(TIMEOUT_MS) });
    return v.parse(v.array(SheetSchema), messages[0]);
  } catch (error) {
    throw new InvalidFileError(
      v.is(LimitErrorSchema, error)
        ? `The workbook is too large: the limit is ${MAX_DECOMPRESSED_MEGABYTES} MB uncompressed. Save the sheet as CSV.`
        : 'The file is a damaged workbook or another kind of ZIP archive. Extract it, or save it again as .xlsx or CSV.',
    );
  } finally {
    await worker.terminate();
  }
}

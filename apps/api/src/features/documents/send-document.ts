import { createHash } from 'node:crypto';
import { MINUTE_MS, type NewDocument, type PdfUpload, type StaffDocument } from '@portal/domain';
import { and, eq, gt, isNull } from 'drizzle-orm';
import { recordChange } from '../../access/audit';
import { assertSubscribed } from '../../access/license';
import type { ChartScope } from '../../access/scopes';
import type { Database } from '../../db/database';
import { createId } from '../../db/ids';
import { documentFiles, documents } from '../../db/schema/documents';
import { ApiError } from '../../http/api-error';
import { enqueueChartNotices } from '../notifications/chart-notices';
import { lockChart } from '../patients/charts';
import { getStaffDocument } from './staff-queries';

export const RETRY_WINDOW_MINUTES = 10;

function toDocumentValues(input: NewDocument | PdfUpload) {
  const values = {
    kind: input.kind,
    title: input.title,
    body: input.body || null,
    url: input.kind === 'link' ? input.url : null,
  };
  const hash = createHash('sha256').update(JSON.stringify(values));
  if (input.kind === 'pdf') hash.update(input.file);
  return { ...values, contentHash: hash.digest('base64url') };
}

/** Returns the id of the document that an earlier attempt of this request stored. */
async function findStoredId(
  transaction: Database,
  { chartId, now }: ChartScope,
  contentHash: string,
  idempotencyKey: string | undefined,
): Promise<string | undefined> {
  const windowStart = new Date(now.getTime() - RETRY_WINDOW_MINUTES * MINUTE_MS);
  const isSameRequest = idempotencyKey
    ? eq(documents.idempotencyKey, idempotencyKey)
    : and(
        eq(documents.contentHash, contentHash),
        gt(documents.sentAt, windowStart.toISOString()),
        isNull(documents.retractedAt),
      );
  const [stored] = await transaction
    .select({ id: documents.id, contentHash: documents.contentHash })
    .from(documents)
    .where(and(eq(documents.chartId, chartId), isSameRequest));
  if (stored && stored.contentHash !== contentHash) {
    throw new ApiError('idempotency_key_reused', 'Idempotency-Key belongs to another document.');
  }
  return stored?.id;
}

/** A retry returns the stored document, even if the license has lapsed since. */
export function sendDocument(
  db: Database,
  scope: ChartScope,
  input: NewDocument | PdfUpload,
  idempotencyKey: string | undefined,
): Promise<StaffDocument> {
  const { chartId, practiceId, now } = scope;
  const values = toDocumentValues(input);
  return db.transaction(async (transaction) => {
    // Serializes the chart's sends, so that a retry waits for an attempt that is still running.
    await lockChart(transaction, scope);
    const storedId = await findStoredId(transaction, scope, values.contentHash, idempotencyKey);
    if (storedId) return getStaffDocument(transaction, scope, storedId);

    assertSubscribed(scope);
    const id = createId('document');
    await transaction
      .insert(documents)
      .values({ ...values, id, chartId, practiceId, idempotencyKey, sentAt: now.toISOString() });
    if (input.kind === 'pdf') {
      await transaction.insert(documentFiles).values({ documentId: id, content: input.file });
    }
    await recordChange(transaction, scope, 'document.send', id);
    await enqueueChartNotices(transaction, [{ kind: 'document', chartId, id }]);
    return getStaffDocument(transaction, scope, id);
  });
}

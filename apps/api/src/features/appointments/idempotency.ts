import { and, eq } from 'drizzle-orm';
import type { ChartScope } from '../../access/scopes';
import { hashSha256 } from '../../access/secrets';
import type { Database } from '../../db/database';
import { appointments } from '../../db/schema/appointments';
import { ApiError } from '../../http/api-error';

export interface RequestIdentity {
  requestHash: string;
  idempotencyKey: string | undefined;
}

export function identifyRequest(form: object, idempotencyKey: string | undefined): RequestIdentity {
  return { requestHash: hashSha256(JSON.stringify(form)), idempotencyKey };
}

export function createKeyReusedError(): ApiError {
  return new ApiError('idempotency_key_reused', 'Idempotency-Key was used with another body.');
}

/** Throws if `idempotencyKey` is stored with another `requestHash`. */
export async function findIdByIdempotencyKey(
  db: Database,
  { chartId }: ChartScope,
  { idempotencyKey, requestHash }: RequestIdentity,
): Promise<string | undefined> {
  if (idempotencyKey === undefined) return undefined;
  const [stored] = await db
    .select({ id: appointments.id, requestHash: appointments.requestHash })
    .from(appointments)
    .where(and(eq(appointments.chartId, chartId), eq(appointments.idempotencyKey, idempotencyKey)));
  if (stored && stored.requestHash !== requestHash) throw createKeyReusedError();
  return stored?.id;
}

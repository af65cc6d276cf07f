import type { AppointmentRequest } from '@portal/domain';
import * as v from 'valibot';
import type { Cryptography } from '../../../ports/cryptography';
import { createRandomId } from '../../../session/random-id';
import type { DraftKey, DraftStore } from '../../../storage/draft-store';

const KeysByContentSchema = v.record(v.string(), v.string());

function getDraftKey(patientId: string): DraftKey {
  return { name: 'appointmentRequestKeys', patientId };
}

/**
 * Returns the same key for the same content until `discardIdempotencyKeys`. Keys are stored with
 * the drafts, because the retry of a request whose response was lost may follow a restart.
 */
export function getIdempotencyKey(
  drafts: DraftStore,
  cryptography: Cryptography,
  request: AppointmentRequest,
): string {
  const draftKey = getDraftKey(request.patientId);
  const keysByContent = drafts.find(draftKey, KeysByContentSchema) ?? {};
  const content = JSON.stringify(request);
  const key = keysByContent[content] ?? createRandomId(cryptography);
  drafts.save(draftKey, { ...keysByContent, [content]: key });
  return key;
}

export function discardIdempotencyKeys(drafts: DraftStore, patientId: string): void {
  drafts.discard(getDraftKey(patientId));
}

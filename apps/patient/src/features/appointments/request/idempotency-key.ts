import type { AppointmentRequest } from '@portal/domain';
import { customRandom, urlAlphabet } from 'nanoid';
import * as v from 'valibot';
import type { Cryptography } from '../../../ports/cryptography';
import type { DraftKey, DraftStore } from '../../../storage/draft-store';

const KEY_LENGTH = 21;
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
  const key =
    keysByContent[content] ?? customRandom(urlAlphabet, KEY_LENGTH, cryptography.getRandomBytes)();
  drafts.save(draftKey, { ...keysByContent, [content]: key });
  return key;
}

export function discardIdempotencyKeys(drafts: DraftStore, patientId: string): void {
  drafts.discard(getDraftKey(patientId));
}

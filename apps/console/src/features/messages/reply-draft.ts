import * as v from 'valibot';
import { useDraft } from '../../session/drafts';

const ReplyDraftSchema = v.object({
  /** Every attempt sends the same id, so the API stores the reply once. */
  id: v.string(),
  body: v.string(),
  /** The newest message on screen at the first keystroke. A refusal for it resets it to null. */
  lastSeenSequence: v.nullable(v.number()),
  /** The text was edited after an attempt that turned out to have succeeded. */
  hasSentVersion: v.boolean(),
});

export function useReplyDraft(threadId: string) {
  return useDraft(`reply.${threadId}`, ReplyDraftSchema);
}

import { useSessionStorage } from '@mantine/hooks';
import * as v from 'valibot';
import { useStaff } from '../../session/staff-context';

const KEY_PREFIX = 'console.reply.';

const ReplyDraftSchema = v.object({
  /** Every attempt sends the same id, so the API stores the reply once. */
  id: v.string(),
  body: v.string(),
  /** The newest message on screen at the first keystroke. A refusal for it resets it to null. */
  lastSeenSequence: v.nullable(v.number()),
  /** The text was edited after an attempt that turned out to have succeeded. */
  hasSentVersion: v.boolean(),
});
type ReplyDraft = v.InferOutput<typeof ReplyDraftSchema>;

const StoredDraftSchema = v.pipe(v.string(), v.parseJson(), ReplyDraftSchema);

function parseDraft(storedValue: string | undefined): ReplyDraft | undefined {
  const result = v.safeParse(StoredDraftSchema, storedValue);
  return result.success ? result.output : undefined;
}

function getOwnerPrefix(staffId: string): string {
  return `${KEY_PREFIX}${staffId}.`;
}

/** A draft belongs to one staff member and lasts as long as the tab. */
export function useReplyDraft(threadId: string) {
  return useSessionStorage<ReplyDraft | undefined>({
    key: getOwnerPrefix(useStaff().profile.id) + threadId,
    deserialize: parseDraft,
    getInitialValueInEffect: false,
  });
}

export function discardOtherOwnersDrafts(staffId: string): void {
  for (const key of Object.keys(sessionStorage)) {
    if (key.startsWith(KEY_PREFIX) && !key.startsWith(getOwnerPrefix(staffId))) {
      sessionStorage.removeItem(key);
    }
  }
}

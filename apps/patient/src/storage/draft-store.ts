import * as v from 'valibot';
import type { AccountStorage } from './account-storage';
import { MAX_DRAFTS_BYTES, measureJsonBytes, selectWithinBudget } from './budgets';

const ENTRY_NAME = 'drafts';

const DraftsSchema = v.array(
  v.object({
    name: v.string(),
    patientId: v.string(),
    practiceId: v.optional(v.string()),
    value: v.unknown(),
  }),
);

/** The patient and practice identify the drafts to delete when access ends. */
export interface DraftKey {
  name: string;
  patientId: string;
  practiceId?: string;
}

/** Unsent form values and message text. They survive restarts and session expiry. */
export interface DraftStore {
  find<Value>(key: DraftKey, schema: v.GenericSchema<unknown, Value>): Value | undefined;
  save(key: DraftKey, value: unknown): void;
  discard(key: DraftKey): void;
  discardMatching(predicate: (key: DraftKey) => boolean): void;
}

function isSameDraft(first: DraftKey, second: DraftKey): boolean {
  return first.name === second.name && first.patientId === second.patientId;
}

/** Drafts are held in memory too, so that a form has its values on its first render. */
export async function loadDraftStore(storage: AccountStorage): Promise<DraftStore> {
  let drafts = (await storage.read(ENTRY_NAME, DraftsSchema)) ?? [];

  function replaceDrafts(nextDrafts: typeof drafts): void {
    drafts = nextDrafts;
    // The latest edit comes first. A draft beyond the budget lasts only until the app closes.
    const storedDrafts = selectWithinBudget(drafts, MAX_DRAFTS_BYTES, measureJsonBytes);
    // After a failed write the draft is still in memory, and the next keystroke writes it again.
    storage.write(ENTRY_NAME, storedDrafts).catch(() => undefined);
  }

  const listOtherDrafts = (key: DraftKey) => drafts.filter((draft) => !isSameDraft(draft, key));

  return {
    find(key, schema) {
      const result = v.safeParse(schema, drafts.find((draft) => isSameDraft(draft, key))?.value);
      return result.success ? result.output : undefined;
    },
    save: (key, value) => replaceDrafts([{ ...key, value }, ...listOtherDrafts(key)]),
    discard: (key) => replaceDrafts(listOtherDrafts(key)),
    discardMatching(predicate) {
      if (drafts.some(predicate)) replaceDrafts(drafts.filter((draft) => !predicate(draft)));
    },
  };
}

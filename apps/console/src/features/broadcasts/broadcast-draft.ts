import * as v from 'valibot';
import { useDraft } from '../../session/drafts';

const BroadcastDraftSchema = v.object({
  title: v.string(),
  body: v.string(),
  severity: v.string(),
  lastDay: v.nullable(v.string()),
});
export type BroadcastDraft = v.InferOutput<typeof BroadcastDraftSchema>;

export const EMPTY_DRAFT: BroadcastDraft = { title: '', body: '', severity: 'info', lastDay: null };

export function useBroadcastDraft() {
  return useDraft('broadcast', BroadcastDraftSchema);
}

import { hasProblemCode, readResponse } from '@portal/api-client';
import { type Message, MessageSchema, type NewReply } from '@portal/domain';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStaff } from '../../session/staff-context';
import { THREAD_QUERY_KEY } from './queries';
import { useReplyDraft } from './reply-draft';

export interface ReplyContext {
  threadId: string;
  messages: Message[];
  seenSequence: number;
}

/** Edits and sends a thread's draft. The draft remains until the API is known to hold it. */
export function useReply({ threadId, messages, seenSequence }: ReplyContext) {
  const { api } = useStaff();
  const queryClient = useQueryClient();
  const [draft, setDraft, discardDraft] = useReplyDraft(threadId);
  const lastSeenSequence = draft?.lastSeenSequence ?? seenSequence;

  const refetchThreads = () => queryClient.invalidateQueries({ queryKey: THREAD_QUERY_KEY });
  const mutation = useMutation({
    mutationFn: (body: NewReply) =>
      readResponse(
        MessageSchema,
        api.POST('/staff/threads/{id}/messages', { params: { path: { id: threadId } }, body }),
      ),
    onSuccess: () => void refetchThreads(),
    async onError(error) {
      if (hasProblemCode(error, 'unseen_patient_message', 'unseen_staff_reply')) {
        await refetchThreads();
        setDraft((current) => current && { ...current, lastSeenSequence: null });
      }
    },
  });
  const isCurrentAttempt = mutation.variables?.id === draft?.id;
  const isSending = isCurrentAttempt && mutation.isPending;

  // After a lost response, only the history shows that the reply was stored.
  const storedReply = [mutation.data, ...messages].find((message) => message?.id === draft?.id);
  useEffect(() => {
    if (!draft || !storedReply) return;
    if (storedReply.body === draft.body.trim()) discardDraft();
    else setDraft({ ...draft, id: crypto.randomUUID(), hasSentVersion: true });
  }, [draft, storedReply, setDraft, discardDraft]);

  function setBody(body: string): void {
    if (body === '') discardDraft();
    else
      setDraft({
        id: crypto.randomUUID(),
        hasSentVersion: false,
        ...draft,
        body,
        lastSeenSequence,
      });
  }

  function sendDraft(): void {
    if (draft && !isSending) mutation.mutate({ id: draft.id, body: draft.body, lastSeenSequence });
  }

  return { draft, setBody, sendDraft, isSending, error: isCurrentAttempt ? mutation.error : null };
}

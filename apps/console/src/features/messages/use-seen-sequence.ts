import { useDocumentVisibility } from '@mantine/hooks';
import { assertSuccess } from '@portal/api-client';
import type { StaffThread } from '@portal/domain';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStaff } from '../../session/staff-context';

/** Returns the newest sequence that has been on screen, and marks the thread as read up to it. */
export function useSeenSequence(
  { id, unreadCount }: StaffThread,
  newestSequence: number,
  isEndVisible: boolean,
): number {
  const { api } = useStaff();
  const isTabVisible = useDocumentVisibility() === 'visible';
  const [seenSequence, setSeenSequence] = useState(0);
  if (isTabVisible && isEndVisible && newestSequence > seenSequence) {
    setSeenSequence(newestSequence);
  }

  const { mutate: markRead } = useMutation({
    mutationFn: (sequence: number) =>
      assertSuccess(
        api.POST('/staff/threads/{id}/read', { params: { path: { id } }, body: { sequence } }),
      ),
    retry: 3,
  });
  const hasUnread = unreadCount > 0;
  useEffect(() => {
    if (hasUnread && seenSequence > 0) markRead(seenSequence);
  }, [hasUnread, seenSequence, markRead]);

  return seenSequence;
}

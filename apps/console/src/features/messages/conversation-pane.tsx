import { Stack } from '@mantine/core';
import { QueryContent } from '../../layout/query-content';
import { Conversation } from './conversation';
import { useMessages, useThread } from './queries';

/** Loads a thread and its messages behind one loading and error state. */
export function ConversationPane({ threadId }: { threadId: string }) {
  const threadQuery = useThread(threadId);
  const messageQuery = useMessages(threadId);
  const query = {
    data: threadQuery.data &&
      messageQuery.data && { thread: threadQuery.data, messages: messageQuery.data },
    error: threadQuery.error ?? messageQuery.error,
    isFetching: threadQuery.isFetching || messageQuery.isFetching,
    refetch: () => Promise.all([threadQuery.refetch(), messageQuery.refetch()]),
  };
  return (
    <Stack gap="xs">
      <QueryContent query={query}>
        {(data) => <Conversation {...data} paging={messageQuery} />}
      </QueryContent>
    </Stack>
  );
}

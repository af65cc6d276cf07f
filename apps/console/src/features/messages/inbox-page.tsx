import { Box, Title } from '@mantine/core';
import { useMatch } from 'react-router';
import { EmptyState } from '../../ui/content-states';
import { ConversationPane } from './conversation-pane';
import classes from './inbox.module.css';
import { ThreadList } from './thread-list';

export function InboxPage() {
  const threadId = useMatch('/inbox/:threadId')?.params.threadId;
  return (
    <Box className={classes.page}>
      <Title lh="40px" style={{ gridColumn: '1 / -1' }}>
        Inbox
      </Title>
      <ThreadList />
      {threadId ? (
        <ConversationPane key={threadId} threadId={threadId} />
      ) : (
        <EmptyState
          title="Choose a conversation"
          hint="To start a new one, find the patient under Patients."
        />
      )}
    </Box>
  );
}

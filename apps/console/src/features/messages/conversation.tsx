import { Alert, Button, Card, Stack, Text } from '@mantine/core';
import { useInViewport } from '@mantine/hooks';
import { getFullName, type Message, type StaffThreadDetail } from '@portal/domain';
import { useRef } from 'react';
import { ConversationHeader } from './conversation-header';
import classes from './inbox.module.css';
import { MessageList } from './message-list';
import { ReplyForm } from './reply-form';
import { useSeenSequence } from './use-seen-sequence';

interface ConversationProps {
  thread: StaffThreadDetail;
  /** Newest first. */
  messages: Message[];
  paging: { hasNextPage: boolean; isFetchingNextPage: boolean; fetchNextPage: () => unknown };
}

export function Conversation({ thread, messages, paging }: ConversationProps) {
  const historyRef = useRef<HTMLDivElement>(null);
  const { ref: endRef, inViewport: isEndVisible } = useInViewport();
  const seenSequence = useSeenSequence(thread, messages[0]?.sequence ?? 0, isEndVisible);
  // In a reversed column, offset 0 is the end.
  const scrollToEnd = () => historyRef.current?.scrollTo({ top: 0 });

  return (
    <Card
      component="section"
      aria-label={`Conversation about ${getFullName(thread.patient)}`}
      padding={0}
      flex={1}
    >
      <ConversationHeader thread={thread} seenSequence={seenSequence} onRefusal={scrollToEnd} />
      <div
        ref={historyRef}
        role="log"
        aria-label="Messages"
        tabIndex={0}
        className={classes.history}
      >
        <div ref={endRef} />
        <Stack>
          {paging.hasNextPage && (
            <Button
              variant="default"
              mx="auto"
              loading={paging.isFetchingNextPage}
              onClick={() => paging.fetchNextPage()}
            >
              Show earlier messages
            </Button>
          )}
          {messages.length === 0 && (
            <Text c="dimmed" ta="center">
              No messages yet. Write the first one below.
            </Text>
          )}
          <MessageList messages={messages} accounts={thread.accounts} />
        </Stack>
      </div>
      <Stack gap="xs" p="md">
        {!thread.accounts.some((account) => account.hasAccess) && (
          <Alert color="yellow" role="status" py="xs">
            <strong>Nobody can read this conversation yet.</strong> Issue an invite on the patient’s
            page. Until it is used, phone them instead.
          </Alert>
        )}
        <ReplyForm
          threadId={thread.id}
          messages={messages}
          seenSequence={seenSequence}
          onSend={scrollToEnd}
        />
      </Stack>
    </Card>
  );
}

import { Badge, Card, Group, SegmentedControl, Stack, Text } from '@mantine/core';
import { getFullName, type StaffThread } from '@portal/domain';
import { memo, useState } from 'react';
import { NavLink } from 'react-router';
import { PagedContent } from '../../layout/paged-content';
import { type DateFormatter, useDateFormatter } from '../../wording/use-date-formatter';
import classes from './inbox.module.css';
import { useThreads } from './queries';

const EMPTY_STATES = {
  open: { title: 'Nobody is waiting', hint: 'New messages from patients appear here.' },
  nonempty: { title: 'No conversations yet', hint: 'Every conversation will be listed here.' },
};

interface ThreadLinkProps {
  thread: StaffThread;
  formatter: DateFormatter;
}

/** A refetch preserves the identity of unchanged threads, so only a changed one renders. */
const ThreadLink = memo(function ThreadLink({ thread, formatter }: ThreadLinkProps) {
  const { awaitingReplySince, lastMessage, lastMessageAt, unreadCount } = thread;
  return (
    <NavLink to={`/inbox/${thread.id}`} className={classes.threadLink}>
      {thread.possibleEmergency && (
        <Badge color="red" mb={4}>
          Possible emergency
        </Badge>
      )}
      <Group gap="xs" justify="space-between" wrap="nowrap">
        <Text fw={700} truncate>
          {getFullName(thread.patient)}
        </Text>
        {unreadCount > 0 && (
          <Badge variant="filled" px={8}>
            {unreadCount} new
          </Badge>
        )}
      </Group>
      <Text size="sm" lineClamp={2}>
        {lastMessage?.sender === 'staff' && 'Office: '}
        {lastMessage?.body}
      </Text>
      <Text size="xs" c="dimmed" mt={2}>
        {awaitingReplySince
          ? `Waiting ${formatter.formatElapsed(awaitingReplySince)}`
          : lastMessageAt && formatter.formatDateTime(lastMessageAt)}
      </Text>
    </NavLink>
  );
});

export function ThreadList() {
  const [filter, setFilter] = useState<keyof typeof EMPTY_STATES>('open');
  const query = useThreads(filter);
  const formatter = useDateFormatter();
  return (
    <Stack gap="xs">
      <SegmentedControl
        aria-label="Conversations to show"
        data={[
          { value: 'open', label: 'Open' },
          { value: 'nonempty', label: 'All' },
        ]}
        value={filter}
        onChange={setFilter}
        flex="none"
        bg="var(--mantine-color-gray-light)"
      />
      <div style={{ overflowY: 'auto' }}>
        <PagedContent query={query} empty={EMPTY_STATES[filter]}>
          {(threads) => (
            <Card component="ul" aria-label="Conversations" padding={0} m={0}>
              {threads.map((thread) => (
                <li key={thread.id}>
                  <ThreadLink thread={thread} formatter={formatter} />
                </li>
              ))}
            </Card>
          )}
        </PagedContent>
      </div>
    </Stack>
  );
}

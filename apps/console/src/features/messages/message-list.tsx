import { Anchor, Box, Stack, Text } from '@mantine/core';
import { assertSuccess } from '@portal/api-client';
import { type Message, RETRACTED_MESSAGE_BODY, type ThreadAccount } from '@portal/domain';
import { openConfirmDialog } from '../../forms/confirm-dialog';
import { useStaff } from '../../session/staff-context';
import { useDateFormatter } from '../../wording/use-date-formatter';
import { RELATIONSHIP_LABELS } from '../patients/relationship-labels';
import classes from './inbox.module.css';
import { THREAD_QUERY_KEY } from './queries';

function describeAuthor(message: Message, accounts: ThreadAccount[]): string {
  if (message.sender === 'staff') return message.staffName ?? 'The office';
  const account = accounts.find(({ id }) => id === message.senderAccountId);
  if (!account) return 'A deleted account';
  const author = `${RELATIONSHIP_LABELS[account.relationship]} · ${account.email}`;
  return account.hasAccess ? author : `${author} (access ended)`;
}

function ReplyStatus({ message }: { message: Message }) {
  const { api } = useStaff();
  if (message.kind === 'retracted') return ' · Retracted';

  const params = { path: { id: message.threadId, messageId: message.id } };
  const isRead = message.state === 'read';
  const confirmRetraction = () =>
    openConfirmDialog('Retract this reply?', {
      message: `The patient will see “${RETRACTED_MESSAGE_BODY}” ${
        isRead ? 'They have already read the reply.' : 'They had not read the reply a moment ago.'
      }`,
      confirmLabel: 'Retract reply',
      submit: () =>
        assertSuccess(api.POST('/staff/threads/{id}/messages/{messageId}/retract', { params })),
      invalidates: [THREAD_QUERY_KEY],
    });
  return (
    <>
      {isRead ? ' · Read · ' : ' · Not read yet · '}
      <Anchor component="button" inherit underline="always" onClick={confirmRetraction}>
        Retract
      </Anchor>
    </>
  );
}

interface MessageListProps {
  /** Newest first. */
  messages: Message[];
  accounts: ThreadAccount[];
}

export function MessageList({ messages, accounts }: MessageListProps) {
  const { formatDateTime } = useDateFormatter();
  return messages.toReversed().map((message) => {
    const { sender, kind, possibleEmergency } = message;
    return (
      <Stack
        key={message.id}
        component="article"
        gap={4}
        align={sender === 'staff' ? 'flex-end' : 'flex-start'}
      >
        <Text size="xs" c="dimmed" maw="100%">
          {describeAuthor(message, accounts)}
        </Text>
        <Box className={classes.bubble} mod={{ sender, kind, emergency: possibleEmergency }}>
          {possibleEmergency && (
            <Text size="xs" c="red" fw={700}>
              Possible emergency
            </Text>
          )}
          <Text dir="auto">{message.body}</Text>
        </Box>
        <Text size="xs" c="dimmed">
          {formatDateTime(message.sentAt)}
          {sender === 'staff' && <ReplyStatus message={message} />}
        </Text>
      </Stack>
    );
  });
}

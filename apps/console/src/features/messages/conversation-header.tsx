import { Anchor, Box, Button, Group, Text, Title } from '@mantine/core';
import { assertSuccess } from '@portal/api-client';
import { getFullName, type StaffThread } from '@portal/domain';
import { Check } from 'lucide-react';
import { Link } from 'react-router';
import { useStaff } from '../../session/staff-context';
import { useAction } from '../../session/use-action';
import { useDescribeChart } from '../patients/use-describe-chart';
import { THREAD_QUERY_KEY } from './queries';

interface ConversationHeaderProps {
  thread: StaffThread;
  seenSequence: number;
  onRefusal: () => void;
}

export function ConversationHeader({ thread, seenSequence, onRefusal }: ConversationHeaderProps) {
  const { id, patient } = thread;
  const { api } = useStaff();
  const describeChart = useDescribeChart();
  const markDone = useAction({
    submit: (lastSeenSequence: number) =>
      assertSuccess(
        api.POST('/staff/threads/{id}/done', {
          params: { path: { id } },
          body: { lastSeenSequence },
        }),
      ),
    invalidates: [THREAD_QUERY_KEY],
    successMessage: `Conversation about ${getFullName(patient)} marked done`,
  });

  return (
    <Group px="md" py="sm" wrap="nowrap">
      <Box flex={1} miw={0}>
        <Title order={2}>
          <Anchor component={Link} to={`/patients/${patient.id}`} inherit>
            {getFullName(patient)}
          </Anchor>
        </Title>
        <Text size="sm" c="dimmed">
          {describeChart(patient)}
        </Text>
      </Box>
      {thread.awaitingReplySince && (
        <Button
          variant="outline"
          leftSection={<Check size={18} />}
          loading={markDone.isPending}
          onClick={() => markDone.mutate(seenSequence, { onError: onRefusal })}
        >
          Mark done
        </Button>
      )}
    </Group>
  );
}

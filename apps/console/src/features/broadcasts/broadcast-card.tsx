import { Card, Group, Stack, Text, Title } from '@mantine/core';
import type { NewBroadcast } from '@portal/domain';
import { useDateFormatter } from '../../wording/use-date-formatter';
import { SeverityBadge } from './severity';

export function BroadcastCard({ broadcast }: { broadcast: NewBroadcast }) {
  const { formatDateTime } = useDateFormatter();
  const { title, body, severity, expiresAt } = broadcast;
  return (
    <Card>
      <Stack gap="xs">
        <Group justify="space-between">
          <SeverityBadge severity={severity} />
          {expiresAt && (
            <Text size="sm" c="dimmed">
              Ends {formatDateTime(expiresAt)}
            </Text>
          )}
        </Group>
        <Title order={3} size="h2">
          {title}
        </Title>
        <Text style={{ whiteSpace: 'pre-wrap' }}>{body}</Text>
      </Stack>
    </Card>
  );
}

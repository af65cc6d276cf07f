import { Alert, Button, Group, Stack } from '@mantine/core';
import { assertSuccess } from '@portal/api-client';
import type { NewBroadcast, RecipientCount } from '@portal/domain';
import { ErrorAlert } from '../../layout/error-alert';
import { QueryContent } from '../../layout/query-content';
import { useStaff } from '../../session/staff-context';
import { useWrite } from '../../session/use-action';
import { closeDialog } from '../../ui/dialogs';
import { formatCount } from '../../wording/format-count';
import { BroadcastCard } from './broadcast-card';
import { BROADCAST_QUERY_KEY, useRecipientCount } from './queries';

function describeRecipients({ accountCount, patientCount }: RecipientCount): string {
  if (accountCount === 0) return 'No patient uses the app yet, so no one will receive this.';
  return `This goes to ${formatCount(accountCount, 'account')}, covering ${formatCount(patientCount, 'patient')}.`;
}

interface BroadcastPreviewProps {
  broadcast: NewBroadcast;
  onSent: () => void;
}

export function BroadcastPreview({ broadcast, onSent }: BroadcastPreviewProps) {
  const { api } = useStaff();
  const recipientQuery = useRecipientCount();
  // The API recognizes a repeat by its content, so a retry notifies no one twice.
  const publication = useWrite({
    submit: () => assertSuccess(api.POST('/staff/broadcasts', { body: broadcast })),
    invalidates: [BROADCAST_QUERY_KEY],
    successMessage: 'Broadcast sent',
    onSuccess() {
      closeDialog();
      onSent();
    },
  });

  return (
    <Stack>
      <BroadcastCard broadcast={broadcast} />
      <QueryContent query={recipientQuery}>
        {(recipients) => (
          <Alert role="status" fw={600}>
            {describeRecipients(recipients)}
          </Alert>
        )}
      </QueryContent>
      {publication.error && <ErrorAlert error={publication.error} />}
      <Group justify="flex-end" gap="xs">
        <Button variant="default" onClick={closeDialog}>
          Keep editing
        </Button>
        <Button
          disabled={!recipientQuery.data}
          loading={publication.isPending}
          onClick={() => publication.mutate()}
        >
          Send broadcast
        </Button>
      </Group>
    </Stack>
  );
}

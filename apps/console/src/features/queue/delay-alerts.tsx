import { Alert, Button, Group, Text } from '@mantine/core';
import type { ProviderDelay } from '@portal/domain';
import { ErrorAlert } from '../../layout/error-alert';
import { useStaff } from '../../session/staff-context';
import { useAction } from '../../session/use-action';
import { openDelayDialog } from './delay-dialog';
import { DELAY_QUERY_KEY, saveDelay, useProviderDelays } from './queries';

function DelayAlert({ delay, onChange }: { delay: ProviderDelay; onChange: () => void }) {
  const { api } = useStaff();
  const { providerId, providerName, minutes } = delay;
  const clearing = useAction({
    submit: () => saveDelay(api, providerId, { minutes: 0, expectedMinutes: minutes }),
    invalidates: [DELAY_QUERY_KEY],
    successMessage: 'The delay is cleared',
  });
  return (
    <Alert color="yellow" role="status" py="xs">
      <Group gap="xs">
        <Text flex={1}>
          <b>{providerName}</b> is running about {minutes} minutes late.
        </Text>
        <Button variant="default" aria-label={`Change delay: ${providerName}`} onClick={onChange}>
          Change
        </Button>
        <Button
          variant="default"
          aria-label={`Back on time: ${providerName}`}
          loading={clearing.isPending}
          onClick={() => clearing.mutate()}
        >
          Back on time
        </Button>
      </Group>
    </Alert>
  );
}

export function DelayAlerts() {
  const { data: delays, error } = useProviderDelays();
  if (!delays) return error && <ErrorAlert error={error} />;
  return delays.map((delay) => (
    <DelayAlert
      key={delay.providerId}
      delay={delay}
      onChange={() => openDelayDialog(delay.providerId, delays)}
    />
  ));
}

import { Button } from '@mantine/core';
import { openDelayDialog } from './delay-dialog';
import { useProviderDelays } from './queries';

export function AnnounceDelayButton({ providerId }: { providerId: string }) {
  const { data: delays = [] } = useProviderDelays();
  return (
    <Button variant="default" onClick={() => openDelayDialog(providerId, delays)}>
      Announce a delay
    </Button>
  );
}

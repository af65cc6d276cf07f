import { Alert } from '@mantine/core';
import { WifiOff } from 'lucide-react';

export function ConnectionBanner() {
  return (
    <Alert color="red" variant="filled" icon={<WifiOff />}>
      <strong>Connection lost.</strong> New arrivals and messages are not showing. Reconnecting…
    </Alert>
  );
}

import { MINUTE_MS, SECOND_MS } from '@portal/domain';
import { useMemo, useSyncExternalStore } from 'react';
import { useStaff } from './staff-context';

function subscribeToSeconds(onTick: () => void): () => void {
  const timer = setInterval(onTick, SECOND_MS);
  return () => clearInterval(timer);
}

/** The server's time, rounded down to the minute. The component renders when it changes. */
export function useNow(): Date {
  const { clock } = useStaff();
  const epochMinutes = useSyncExternalStore(subscribeToSeconds, () =>
    Math.floor(clock.now().getTime() / MINUTE_MS),
  );
  return useMemo(() => new Date(epochMinutes * MINUTE_MS), [epochMinutes]);
}

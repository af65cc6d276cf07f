import { SECOND_MS } from '@portal/domain';
import { useMemo, useSyncExternalStore } from 'react';
import { useAccount } from './account-context';

function subscribeToSeconds(onTick: () => void): () => void {
  const timer = setInterval(onTick, SECOND_MS);
  return () => clearInterval(timer);
}

/** The server's time, rounded down to `resolutionMs`. The component renders when it changes. */
export function useNow(resolutionMs = SECOND_MS): Date {
  const { clock } = useAccount();
  const epochMs = useSyncExternalStore(
    subscribeToSeconds,
    () => Math.floor(clock.now().getTime() / resolutionMs) * resolutionMs,
  );
  return useMemo(() => new Date(epochMs), [epochMs]);
}

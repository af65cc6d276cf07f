import { useNetwork } from '@mantine/hooks';
import { openLiveSocket } from '@portal/api-client';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { fetchProfile, getProfileQuery } from './profile-query';
import { createQueryInvalidator } from './query-invalidator';
import { useStaff } from './staff-context';

/** Holds the practice's socket. A hint refetches the queries whose key starts with its event. */
export function useLiveUpdates(): { isConnected: boolean } {
  const { api, apiUrl, tokenSource } = useStaff();
  const queryClient = useQueryClient();
  const { online } = useNetwork();
  const profileQuery = useQuery(getProfileQuery(api));
  const isApiReachable = online && !profileQuery.isError;
  const [hasSocketClosed, setHasSocketClosed] = useState(false);

  // Depending on isApiReachable skips the socket's backoff once the API answers again.
  useEffect(() => {
    if (!isApiReachable) return undefined;
    const invalidatePrefix = createQueryInvalidator(queryClient);
    return openLiveSocket({
      url: `${apiUrl}/staff/live`,
      tokenSource,
      verifyAccess: () => fetchProfile(api),
      onEvent({ event, id, progress }) {
        if (progress) queryClient.setQueryData([event, id], progress);
        else void invalidatePrefix([event]);
      },
      onConnectionChange(isConnected) {
        setHasSocketClosed(!isConnected);
        if (isConnected) void invalidatePrefix([]);
      },
    });
  }, [api, apiUrl, tokenSource, queryClient, isApiReachable]);

  return { isConnected: isApiReachable && !hasSocketClosed };
}

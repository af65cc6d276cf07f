import { type ApiClient, openLiveSocket, readResponse } from '@portal/api-client';
import { QueueSchema, type QueueVisit } from '@portal/domain';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useAccount } from '../../session/account-context';
import { useHasNetwork, useIsAppActive } from '../../session/connectivity';
import { POLL_INTERVAL_MS } from '../../session/query-client';
import { useServices } from '../../session/services-context';
import { APPOINTMENT_QUERY_KEYS, QUEUE_QUERY } from '../appointments/cache';
import { refreshQuery } from '../messages/message-cache';

function createQueueQuery(api: ApiClient) {
  return queryOptions({
    ...QUEUE_QUERY,
    queryFn: () => readResponse(QueueSchema, api.GET('/queue')),
    meta: { isBackground: true },
  });
}

/** Returns today's visits, and keeps every cached copy of them current. It opens the socket. */
export function useLiveQueue(): QueueVisit[] {
  const { apiUrl } = useServices();
  const { api, queryClient, tokenSource } = useAccount();
  const isAppActive = useIsAppActive();
  const hasNetwork = useHasNetwork();
  const [isConnected, setIsConnected] = useState(false);
  const { data } = useQuery({
    ...createQueueQuery(api),
    refetchInterval: isConnected ? false : POLL_INTERVAL_MS,
  });
  const visits = data?.visits ?? [];
  // The server picks a socket's practices at the handshake, so a new practice needs a new socket.
  const practiceKey = [...new Set(visits.map(({ practiceId }) => practiceId))].sort().join();

  useEffect(() => {
    if (!isAppActive || !hasNetwork || practiceKey === '') return;
    function refreshVisits(): void {
      for (const queryKey of APPOINTMENT_QUERY_KEYS) void refreshQuery(queryClient, queryKey);
    }
    const closeSocket = openLiveSocket({
      url: `${apiUrl}/queue/live`,
      tokenSource,
      onEvent: refreshVisits,
      onConnectionChange(hasConnected) {
        setIsConnected(hasConnected);
        if (hasConnected) refreshVisits();
      },
      verifyAccess: () => queryClient.query(createQueueQuery(api)),
    });
    return () => {
      closeSocket();
      setIsConnected(false);
    };
  }, [isAppActive, hasNetwork, practiceKey, apiUrl, api, queryClient, tokenSource]);

  return visits;
}

import { type ApiClient, readResponse } from '@portal/api-client';
import { QueueSchema, type QueueVisit } from '@portal/domain';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { useAccount } from '../../session/account-context';
import { useHasNetwork, useIsAppActive } from '../../session/connectivity';
import { POLL_INTERVAL_MS, refreshQuery } from '../../session/query-client';
import { useLiveSocket } from '../../session/use-live-socket';
import { APPOINTMENT_QUERY_KEYS, QUEUE_QUERY } from '../appointments/cache';

function createQueueQuery(api: ApiClient) {
  return queryOptions({
    ...QUEUE_QUERY,
    queryFn: () => readResponse(QueueSchema, api.GET('/queue')),
    meta: { isBackground: true },
  });
}

/** Returns today's visits, and keeps every cached copy of them current. It opens the socket. */
export function useLiveQueue(): QueueVisit[] {
  const { api, queryClient } = useAccount();
  const isAppActive = useIsAppActive();
  const hasNetwork = useHasNetwork();
  const query = createQueueQuery(api);
  const visits = useQuery(query).data?.visits ?? [];
  const { isConnected } = useLiveSocket({
    path: '/queue/live',
    isEnabled: isAppActive && hasNetwork && visits.length > 0,
    // The server picks a socket's practices at the handshake, so a new practice needs a new socket.
    connectionKey: [...new Set(visits.map(({ practiceId }) => practiceId))].sort().join(),
    refreshData() {
      for (const queryKey of APPOINTMENT_QUERY_KEYS) void refreshQuery(queryClient, queryKey);
    },
    verifyAccess: () => queryClient.query(query),
  });
  // Polls while there is no socket.
  useQuery({ ...query, refetchInterval: isConnected ? false : POLL_INTERVAL_MS });
  return visits;
}

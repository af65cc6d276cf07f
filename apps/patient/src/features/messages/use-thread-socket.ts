import { openLiveSocket } from '@portal/api-client';
import { useEffect, useState } from 'react';
import { useAccount } from '../../session/account-context';
import { useServices } from '../../session/services-context';
import { getHistoryKey, refreshQuery } from './message-cache';
import { createThreadQuery } from './queries';
import { useIsScreenLive } from './use-is-screen-live';

/** Syncs the thread's history on every hint and on every new connection. */
export function useThreadSocket(threadId: string): { isConnected: boolean } {
  const { apiUrl } = useServices();
  const { api, queryClient, tokenSource } = useAccount();
  const isScreenLive = useIsScreenLive();
  const [isConnected, setIsConnected] = useState(false);

  useEffect(() => {
    if (!isScreenLive) return;
    const syncHistory = () => void refreshQuery(queryClient, getHistoryKey(threadId));
    const closeSocket = openLiveSocket({
      url: `${apiUrl}/threads/${threadId}/live`,
      tokenSource,
      onEvent: syncHistory,
      onConnectionChange(hasConnected) {
        setIsConnected(hasConnected);
        if (hasConnected) syncHistory();
      },
      verifyAccess: () => queryClient.query(createThreadQuery(api, threadId)),
    });
    return () => {
      closeSocket();
      setIsConnected(false);
    };
  }, [isScreenLive, apiUrl, api, queryClient, tokenSource, threadId]);

  return { isConnected };
}

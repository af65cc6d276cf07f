import { useAccount } from '../../session/account-context';
import { refreshQuery } from '../../session/query-client';
import { useIsScreenLive } from '../../session/use-is-screen-live';
import { useLiveSocket } from '../../session/use-live-socket';
import { getHistoryKey } from './cache';
import { createThreadQuery } from './queries';

export function useThreadSocket(threadId: string) {
  const { api, queryClient } = useAccount();
  return useLiveSocket({
    path: `/threads/${threadId}/live`,
    isEnabled: useIsScreenLive(),
    refreshData: () => void refreshQuery(queryClient, getHistoryKey(threadId)),
    verifyAccess: () => queryClient.query(createThreadQuery(api, threadId)),
  });
}

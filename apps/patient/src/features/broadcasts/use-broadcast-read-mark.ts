import { assertSuccess } from '@portal/api-client';
import type { Broadcast } from '@portal/domain';
import { useAccount } from '../../session/account-context';
import { useReadMark } from '../../session/use-read-mark';
import { HOME_SUMMARIES_KEY } from '../home/queries';
import { BROADCAST_LISTS_KEY } from './queries';

/** Marks an unread broadcast as read once it is on screen and the device is online. */
export function useBroadcastReadMark({ id, readAt }: Broadcast): void {
  const { api, queryClient } = useAccount();
  useReadMark({
    mark: readAt === null ? id : undefined,
    sendMark: (broadcastId) =>
      assertSuccess(api.POST('/broadcasts/{id}/read', { params: { path: { id: broadcastId } } })),
    onSuccess() {
      // The mark belongs to the account, so it changes every patient's list and count.
      void queryClient.invalidateQueries({ queryKey: BROADCAST_LISTS_KEY });
      void queryClient.invalidateQueries({ queryKey: HOME_SUMMARIES_KEY });
    },
  });
}

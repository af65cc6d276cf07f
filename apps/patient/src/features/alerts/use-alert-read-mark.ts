import { assertSuccess } from '@portal/api-client';
import type { Broadcast } from '@portal/domain';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccount } from '../../session/account-context';
import { READ_MARK_RETRIES } from '../../session/read-mark-retries';
import { HOME_SUMMARIES_KEY } from '../home/queries';
import { useIsScreenLive } from '../messages/use-is-screen-live';
import { ALERT_LISTS_KEY } from './queries';

/** Marks an unread alert as read once it is on screen and the device is online. */
export function useAlertReadMark({ id, readAt }: Broadcast): void {
  const { api, queryClient } = useAccount();
  const isScreenLive = useIsScreenLive();
  const { mutate: sendReadMark } = useMutation({
    mutationFn: (alertId: string) =>
      assertSuccess(api.POST('/broadcasts/{id}/read', { params: { path: { id: alertId } } })),
    ...READ_MARK_RETRIES,
    onSuccess() {
      // The mark belongs to the account, so it changes every patient's list and count.
      void queryClient.invalidateQueries({ queryKey: ALERT_LISTS_KEY });
      void queryClient.invalidateQueries({ queryKey: HOME_SUMMARIES_KEY });
    },
  });

  useEffect(() => {
    if (isScreenLive && readAt === null) sendReadMark(id);
  }, [isScreenLive, id, readAt, sendReadMark]);
}

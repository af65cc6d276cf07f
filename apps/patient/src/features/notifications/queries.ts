import { type ApiClient, readResponse } from '@portal/api-client';
import { type NotificationCategory, NotificationPrefsSchema } from '@portal/domain';
import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import { useAccount } from '../../session/account-context';
import { useScreenRefresh } from '../../session/use-screen-refresh';

export const PREFS_QUERY_KEY = ['notification-prefs'];

export function fetchNotificationPrefs(api: ApiClient) {
  return readResponse(NotificationPrefsSchema, api.GET('/notification-prefs'));
}

export function createNotificationPrefsQuery(api: ApiClient) {
  return queryOptions({ queryKey: PREFS_QUERY_KEY, queryFn: () => fetchNotificationPrefs(api) });
}

export function useNotificationPrefs() {
  return useQuery({ ...createNotificationPrefsQuery(useAccount().api), ...useScreenRefresh() });
}

export function useSaveNotificationPref(category: NotificationCategory) {
  const { api, queryClient } = useAccount();
  return useMutation({
    // Each response holds all six toggles, so saves run one at a time.
    scope: { id: 'notification-prefs' },
    mutationFn: (isEnabled: boolean) =>
      readResponse(
        NotificationPrefsSchema,
        api.PATCH('/notification-prefs', { body: { [category]: isEnabled } }),
      ),
    async onSuccess(prefs) {
      // A fetch that began before the change would overwrite it.
      await queryClient.cancelQueries({ queryKey: PREFS_QUERY_KEY });
      queryClient.setQueryData(PREFS_QUERY_KEY, prefs);
    },
  });
}

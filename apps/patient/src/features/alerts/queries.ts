import {
  type ApiClient,
  CURSOR_PAGING,
  readOptionalResponse,
  readResponse,
} from '@portal/api-client';
import { BroadcastSchema, createPageSchema } from '@portal/domain';
import { infiniteQueryOptions, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useAccount } from '../../session/account-context';
import { useScreenRefresh } from '../../session/use-screen-refresh';

export const ALERT_LISTS_KEY = ['alerts'];
const ALERT_DETAILS_KEY = ['alert'];

export function createAlertsQuery(api: ApiClient, patientId: string) {
  return infiniteQueryOptions({
    queryKey: [...ALERT_LISTS_KEY, patientId],
    async queryFn({ pageParam: cursor, client }) {
      const page = await readResponse(
        createPageSchema(BroadcastSchema),
        api.GET('/broadcasts', { params: { query: { patientId, cursor } } }),
      );
      // The list holds the full text, and a saved detail would outlive its alert's retraction.
      client.removeQueries({ queryKey: ALERT_DETAILS_KEY, type: 'inactive' });
      return page;
    },
    ...CURSOR_PAGING,
  });
}

export function useAlerts(patientId: string) {
  const { api } = useAccount();
  return useInfiniteQuery({ ...createAlertsQuery(api, patientId), ...useScreenRefresh() });
}

/** `data` is the copy in the patient's list until the server answers, and null after a 404. */
export function useAlert(id: string, patientId: string) {
  const { api, queryClient } = useAccount();
  const { data, error, isPaused, refetch } = useQuery({
    queryKey: [...ALERT_DETAILS_KEY, id],
    queryFn: () =>
      readOptionalResponse(
        BroadcastSchema,
        api.GET('/broadcasts/{id}', { params: { path: { id } } }),
      ),
    ...useScreenRefresh(),
  });
  const listedAlert = queryClient
    .getQueryData(createAlertsQuery(api, patientId).queryKey)
    ?.pages.flatMap((page) => page.items)
    .find((alert) => alert.id === id);
  return { data: data === undefined ? listedAlert : data, error, isPaused, refetch };
}

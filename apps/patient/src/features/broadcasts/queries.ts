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

// The screens call a broadcast an alert, and so do the cache entries saved on devices.
export const BROADCAST_LISTS_KEY = ['alerts'];
const BROADCAST_DETAILS_KEY = ['alert'];

export function createBroadcastsQuery(api: ApiClient, patientId: string) {
  return infiniteQueryOptions({
    queryKey: [...BROADCAST_LISTS_KEY, patientId],
    async queryFn({ pageParam: cursor, client }) {
      const page = await readResponse(
        createPageSchema(BroadcastSchema),
        api.GET('/broadcasts', { params: { query: { patientId, cursor } } }),
      );
      // The list holds the full text, and a saved detail would outlive its broadcast's retraction.
      client.removeQueries({ queryKey: BROADCAST_DETAILS_KEY, type: 'inactive' });
      return page;
    },
    ...CURSOR_PAGING,
  });
}

export function useBroadcasts(patientId: string) {
  const { api } = useAccount();
  return useInfiniteQuery({ ...createBroadcastsQuery(api, patientId), ...useScreenRefresh() });
}

/** `data` is the copy in the patient's list until the server answers, and null after a 404. */
export function useBroadcast(id: string, patientId: string) {
  const { api, queryClient } = useAccount();
  const { data, error, isPaused, refetch } = useQuery({
    queryKey: [...BROADCAST_DETAILS_KEY, id],
    queryFn: () =>
      readOptionalResponse(
        BroadcastSchema,
        api.GET('/broadcasts/{id}', { params: { path: { id } } }),
      ),
    ...useScreenRefresh(),
  });
  const listedBroadcast = queryClient
    .getQueryData(createBroadcastsQuery(api, patientId).queryKey)
    ?.pages.flatMap((page) => page.items)
    .find((broadcast) => broadcast.id === id);
  return { data: data === undefined ? listedBroadcast : data, error, isPaused, refetch };
}

import { CURSOR_PAGING, readResponse } from '@portal/api-client';
import {
  InboxSummarySchema,
  MessagePageSchema,
  SECOND_MS,
  StaffThreadDetailSchema,
  type StaffThreadQuery,
  StaffThreadSchema,
} from '@portal/domain';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useStaff } from '../../session/staff-context';
import { usePagedQuery } from '../../session/use-paged-query';

export const THREAD_QUERY_KEY = ['thread'] as const;

export function useInboxSummary() {
  const { api } = useStaff();
  return useQuery({
    queryKey: [...THREAD_QUERY_KEY, 'summary'],
    queryFn: () => readResponse(InboxSummarySchema, api.GET('/staff/threads/summary')),
    // Polling bounds how long a lost hint or a failed refetch can hide an emergency.
    refetchInterval: 30 * SECOND_MS,
    refetchIntervalInBackground: true,
  });
}

export function useOpenThreadCount() {
  return useInboxSummary().data?.openCount;
}

export function useThreads(filter: StaffThreadQuery['filter']) {
  return usePagedQuery({
    queryKey: [...THREAD_QUERY_KEY, 'list', filter],
    itemSchema: StaffThreadSchema,
    requestPage: (api, cursor) =>
      api.GET('/staff/threads', { params: { query: { filter, cursor } } }),
  });
}

export function useThread(id: string) {
  const { api } = useStaff();
  return useQuery({
    queryKey: [...THREAD_QUERY_KEY, 'detail', id],
    queryFn: () =>
      readResponse(
        StaffThreadDetailSchema,
        api.GET('/staff/threads/{id}', { params: { path: { id } } }),
      ),
  });
}

/** The data is every loaded message, newest first. */
export function useMessages(id: string) {
  const { api } = useStaff();
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: [...THREAD_QUERY_KEY, 'messages', id],
    queryFn: ({ pageParam: cursor }) =>
      readResponse(
        MessagePageSchema,
        api.GET('/staff/threads/{id}/messages', { params: { path: { id }, query: { cursor } } }),
      ),
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}

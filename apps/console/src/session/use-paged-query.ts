import { type ApiClient, CURSOR_PAGING, readResponse } from '@portal/api-client';
import { createPageSchema, type Page } from '@portal/domain';
import { type keepPreviousData, type QueryKey, useInfiniteQuery } from '@tanstack/react-query';
import type * as v from 'valibot';
import { useStaff } from './staff-context';

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  itemSchema: v.GenericSchema<unknown, Item>;
  requestPage: (
    api: ApiClient,
    cursor: string | undefined,
  ) => Promise<{ data?: Page<NoInfer<Item>>; response: Response }>;
  gcTime?: number;
  placeholderData?: typeof keepPreviousData;
  refetchInterval?: number;
  refetchOnWindowFocus?: boolean;
}

/** A list that loads a page at a time. `PagedContent` displays it. */
export function usePagedQuery<Item>({
  itemSchema,
  requestPage,
  ...options
}: PagedQueryOptions<Item>) {
  const { api } = useStaff();
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    ...options,
    queryFn: ({ pageParam: cursor }) =>
      readResponse<Page<Item>>(createPageSchema(itemSchema), requestPage(api, cursor)),
  });
}

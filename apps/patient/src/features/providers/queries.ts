import { type ApiClient, CURSOR_PAGING, readAllPages, readResponse } from '@portal/api-client';
import {
  createPageSchema,
  HOUR_MS,
  MAX_PAGE_SIZE,
  MINUTE_MS,
  type Page,
  type Provider,
  ProviderSchema,
  type ProviderSearch,
  SpecialtySchema,
} from '@portal/domain';
import {
  type InfiniteData,
  infiniteQueryOptions,
  keepPreviousData,
  type QueryClient,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import { useAccount } from '../../session/account-context';
import { useHasNetwork } from '../../session/connectivity';
import type { DirectoryFilters } from './filters';

const SEARCH_QUERY_KEY = ['providerSearch'] as const;
/** Every search adds a cache entry, so unused directory entries expire, unlike a patient's data. */
const DIRECTORY_GC_TIME_MS = 5 * MINUTE_MS;

function fetchProviderPage(api: ApiClient, query: Partial<ProviderSearch>) {
  return readResponse(
    createPageSchema(ProviderSchema),
    api.GET('/providers', { params: { query } }),
  );
}

export function createProviderSearchQuery(api: ApiClient, filters: DirectoryFilters) {
  const isFiltered = Object.values(filters).some(Boolean);
  return infiniteQueryOptions({
    ...CURSOR_PAGING,
    queryKey: [...SEARCH_QUERY_KEY, filters],
    queryFn: ({ pageParam }) => fetchProviderPage(api, { ...filters, cursor: pageParam }),
    // The unfiltered list is kept for use offline.
    gcTime: isFiltered ? DIRECTORY_GC_TIME_MS : Infinity,
  });
}

export function useProviderSearch(filters: DirectoryFilters) {
  const { api } = useAccount();
  const hasNetwork = useHasNetwork();
  return useInfiniteQuery({
    ...createProviderSearchQuery(api, filters),
    // Offline, the previous results would stay on screen as if they matched `filters`.
    placeholderData: hasNetwork ? keepPreviousData : undefined,
  });
}

/** All subscribed providers of `practiceIds`, grouped by practice. */
export function usePracticeProviders(practiceIds: readonly string[]) {
  const { api } = useAccount();
  const listProviders = (practiceId: string) =>
    readAllPages((cursor) =>
      fetchProviderPage(api, { practiceId, subscribed: true, cursor, limit: MAX_PAGE_SIZE }),
    );
  return useQuery({
    queryKey: ['practiceProviders', practiceIds],
    queryFn: async () => (await Promise.all(practiceIds.map(listProviders))).flat(),
  });
}

function findSearchResult(queryClient: QueryClient, providerId: string): Provider | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page<Provider>>>({ queryKey: SEARCH_QUERY_KEY, type: 'active' })
    .flatMap(([, results]) => results?.pages ?? [])
    .flatMap((page) => page.items)
    .find((provider) => provider.id === providerId);
}

export function useProvider(providerId: string) {
  const { api, queryClient } = useAccount();
  const params = { path: { id: providerId } };
  return useQuery({
    queryKey: ['provider', providerId],
    queryFn: () => readResponse(ProviderSchema, api.GET('/providers/{id}', { params })),
    initialData: () => findSearchResult(queryClient, providerId),
    gcTime: DIRECTORY_GC_TIME_MS,
  });
}

export function useSpecialties() {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['specialties'],
    queryFn: () =>
      readAllPages((cursor) =>
        readResponse(
          createPageSchema(SpecialtySchema),
          api.GET('/providers/specialties', {
            params: { query: { cursor, limit: MAX_PAGE_SIZE } },
          }),
        ),
      ),
    staleTime: HOUR_MS,
  });
}

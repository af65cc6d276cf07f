import type { ApiClient } from '@portal/api-client';
import { HOUR_MS, type Patient } from '@portal/domain';
import { useIsFocused } from '@react-navigation/native';
import { queryOptions, useQueries } from '@tanstack/react-query';
import { useAccount } from '../../session/account-context';
import { createAppointmentsQuery } from '../appointments/queries';
import { createBroadcastsQuery } from '../broadcasts/queries';
import { createDiscountCardQuery } from '../discount-card/queries';
import { createDocumentsQuery } from '../documents/queries';
import { createHomeQuery } from '../home/queries';
import { createThreadsQuery } from '../messages/queries';
import { usePatients } from '../patients/queries';
import { UNFILTERED_SEARCH } from '../providers/filters';
import { createProviderSearchQuery } from '../providers/queries';

const PREFETCH_OPTIONS = { staleTime: HOUR_MS, retry: false } as const;

/** The query's saved update time limits prefetching across restarts. */
function createPrefetchQuery(api: ApiClient, { id, practiceIds }: Patient) {
  return queryOptions({
    ...PREFETCH_OPTIONS,
    queryKey: ['prefetch', id, practiceIds],
    meta: { isBackground: true },
    async queryFn({ client }) {
      await Promise.all([
        client.query({ ...createHomeQuery(api, id), ...PREFETCH_OPTIONS }),
        // Never skipped as fresh: a newly linked practice adds a thread.
        client.query({ ...createThreadsQuery(api, id), ...PREFETCH_OPTIONS, staleTime: 0 }),
        client.query({ ...createDiscountCardQuery(api, id), ...PREFETCH_OPTIONS }),
        client.infiniteQuery({
          ...createAppointmentsQuery(api, id, 'upcoming'),
          ...PREFETCH_OPTIONS,
        }),
        client.infiniteQuery({ ...createBroadcastsQuery(api, id), ...PREFETCH_OPTIONS }),
        client.infiniteQuery({ ...createDocumentsQuery(api, id), ...PREFETCH_OPTIONS }),
        client.infiniteQuery({
          ...createProviderSearchQuery(api, UNFILTERED_SEARCH),
          ...PREFETCH_OPTIONS,
        }),
      ]);
      // The persister skips unchanged data, so a constant would never save a new update time.
      return Date.now();
    },
  });
}

/** Loads what each patient needs offline, at most once an hour and only on the focused screen. */
export function usePrefetch(isEnabled: boolean): void {
  const { api } = useAccount();
  const { data: patients = [] } = usePatients();
  useQueries({
    queries: patients.map((patient) => ({
      ...createPrefetchQuery(api, patient),
      enabled: isEnabled,
    })),
    subscribed: useIsFocused(),
  });
}

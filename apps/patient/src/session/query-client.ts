import { hasProblemCode, isTransientError } from '@portal/api-client';
import { SECOND_MS } from '@portal/domain';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

export const PATIENTS_QUERY_KEY = ['patients'] as const;
export const POLL_INTERVAL_MS = 30 * SECOND_MS;

export function createQueryClient(onReachabilityChange: (isReachable: boolean) => void) {
  function handleLostAccess(error: Error): void {
    if (hasProblemCode(error, 'patient_access_denied')) {
      void queryClient.invalidateQueries({ queryKey: PATIENTS_QUERY_KEY });
    }
  }

  const queryClient = new QueryClient({
    queryCache: new QueryCache({
      onSuccess: () => onReachabilityChange(true),
      onError(error) {
        onReachabilityChange(!isTransientError(error));
        handleLostAccess(error);
      },
    }),
    mutationCache: new MutationCache({ onError: handleLostAccess }),
    defaultOptions: {
      queries: {
        gcTime: Infinity,
        retry: (failureCount, error) => failureCount === 0 && isTransientError(error),
      },
      // By default an offline write would wait and then run unattended, perhaps hours later.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  return queryClient;
}

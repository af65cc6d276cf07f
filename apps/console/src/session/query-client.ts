import { isTransientError } from '@portal/api-client';
import { QueryClient } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    // By default an offline request would wait silently, and a write would run unattended later.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (failureCount, error) => failureCount === 0 && isTransientError(error),
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

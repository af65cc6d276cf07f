import { type ApiClient, readResponse } from '@portal/api-client';
import { SECOND_MS, StaffProfileSchema } from '@portal/domain';
import { queryOptions } from '@tanstack/react-query';

export const PROFILE_QUERY_KEY = ['profile'] as const;

export function fetchProfile(api: ApiClient) {
  return readResponse(StaffProfileSchema, api.GET('/staff/me'));
}

export function getProfileQuery(api: ApiClient) {
  return queryOptions({
    queryKey: PROFILE_QUERY_KEY,
    queryFn: () => fetchProfile(api),
    // Polling also detects a dead network, on which a socket can appear open for minutes.
    refetchInterval: 10 * SECOND_MS,
    refetchIntervalInBackground: true,
    refetchOnMount: false,
  });
}

import { type ApiClient, readResponse } from '@portal/api-client';
import { HomeSchema } from '@portal/domain';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { useAccount } from '../../session/account-context';
import { useScreenRefresh } from '../../session/use-screen-refresh';

export const HOME_SUMMARIES_KEY = ['home'];

export function createHomeQuery(api: ApiClient, patientId: string) {
  return queryOptions({
    queryKey: [...HOME_SUMMARIES_KEY, patientId],
    queryFn: () => readResponse(HomeSchema, api.GET('/home', { params: { query: { patientId } } })),
  });
}

export function useHome(patientId: string) {
  return useQuery({ ...createHomeQuery(useAccount().api, patientId), ...useScreenRefresh() });
}

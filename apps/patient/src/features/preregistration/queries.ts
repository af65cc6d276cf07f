import { type ApiClient, readResponse } from '@portal/api-client';
import { type Demographics, DemographicsSchema } from '@portal/domain';
import { type QueryClient, queryOptions, useQuery } from '@tanstack/react-query';
import { useAccount } from '../../session/account-context';

type ChartKey = Pick<Demographics, 'patientId' | 'practiceId'>;

function getQueryKey({ patientId, practiceId }: ChartKey) {
  return ['demographics', patientId, practiceId];
}

function fetchDemographics(api: ApiClient, { patientId, practiceId }: ChartKey) {
  const params = { path: { patientId }, query: { practiceId } };
  return readResponse(DemographicsSchema, api.GET('/demographics/{patientId}', { params }));
}

export async function storeDemographics(queryClient: QueryClient, demographics: Demographics) {
  const queryKey = getQueryKey(demographics);
  // A refetch that began earlier would overwrite `demographics` with an older copy.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, demographics);
}

export function refetchDemographics(queryClient: QueryClient, chartKey: ChartKey) {
  return queryClient.invalidateQueries({ queryKey: getQueryKey(chartKey) });
}

export function createDemographicsQuery(api: ApiClient, chartKey: ChartKey) {
  return queryOptions({
    queryKey: getQueryKey(chartKey),
    queryFn: () => fetchDemographics(api, chartKey),
  });
}

export function useDemographics(chartKey: ChartKey) {
  return useQuery(createDemographicsQuery(useAccount().api, chartKey));
}

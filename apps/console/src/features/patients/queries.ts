import { readResponse } from '@portal/api-client';
import { ChartDetailsSchema, ChartSchema, GrantSchema } from '@portal/domain';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useStaff } from '../../session/staff-context';
import { usePagedQuery } from '../../session/use-paged-query';

export const PATIENT_QUERY_KEY = ['patient'] as const;
export const SEARCH_DEBOUNCE_MS = 200;

export function useChartSearch(searchText: string) {
  return usePagedQuery({
    queryKey: [...PATIENT_QUERY_KEY, 'search', searchText],
    itemSchema: ChartSchema,
    requestPage: (api, cursor) =>
      api.POST('/staff/patients/search', { body: { q: searchText, cursor } }),
    placeholderData: keepPreviousData,
  });
}

export function useChart(id: string) {
  const { api } = useStaff();
  return useQuery({
    queryKey: [...PATIENT_QUERY_KEY, 'chart', id],
    queryFn: () =>
      readResponse(
        ChartDetailsSchema,
        api.GET('/staff/patients/{id}', { params: { path: { id } } }),
      ),
  });
}

export function useGrants(id: string) {
  return usePagedQuery({
    queryKey: [...PATIENT_QUERY_KEY, 'grants', id],
    itemSchema: GrantSchema,
    requestPage: (api, cursor) =>
      api.GET('/staff/patients/{id}/grants', { params: { path: { id }, query: { cursor } } }),
  });
}

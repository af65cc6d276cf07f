import { readResponse } from '@portal/api-client';
import {
  DemographicsSchema,
  PreregistrationSchema,
  PreregistrationSummarySchema,
} from '@portal/domain';
import { useQuery } from '@tanstack/react-query';
import { useStaff } from '../../session/staff-context';
import { usePagedQuery } from '../../session/use-paged-query';
import { PATIENT_QUERY_KEY } from '../patients/queries';

export const PREREGISTRATION_QUERY_KEY = ['preregistration'] as const;

export function usePreregistrations() {
  return usePagedQuery({
    queryKey: [...PREREGISTRATION_QUERY_KEY, 'list'],
    itemSchema: PreregistrationSchema,
    requestPage: (api, cursor) =>
      api.GET('/staff/preregistrations', { params: { query: { cursor } } }),
  });
}

export function useUnreviewedCount() {
  const { api } = useStaff();
  const { data: summary } = useQuery({
    queryKey: [...PREREGISTRATION_QUERY_KEY, 'summary'],
    queryFn: () =>
      readResponse(PreregistrationSummarySchema, api.GET('/staff/preregistrations/summary')),
  });
  return summary?.unreviewedCount;
}

export function useDemographics(id: string) {
  const { api } = useStaff();
  return useQuery({
    queryKey: [...PATIENT_QUERY_KEY, 'demographics', id],
    queryFn: () =>
      readResponse(
        DemographicsSchema,
        api.GET('/staff/patients/{id}/demographics', { params: { path: { id } } }),
      ),
  });
}

import { CURSOR_PAGING, readResponse } from '@portal/api-client';
import {
  ChartDetailsSchema,
  ChartSchema,
  createPageSchema,
  DemographicsSchema,
  GrantSchema,
  StaffAppointmentSchema,
} from '@portal/domain';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useStaff } from '../../session/staff-context';
import { APPOINTMENT_QUERY_KEY } from '../appointments/queries';

export const PATIENT_QUERY_KEY = ['patient'] as const;
export const SEARCH_DEBOUNCE_MS = 200;
const VISIT_PAGE_SIZE = 5;
const ChartPageSchema = createPageSchema(ChartSchema);
const GrantPageSchema = createPageSchema(GrantSchema);
const VisitPageSchema = createPageSchema(StaffAppointmentSchema);

export function useChartSearch(searchText: string) {
  const { api } = useStaff();
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: [...PATIENT_QUERY_KEY, 'search', searchText],
    queryFn: ({ pageParam: cursor }) =>
      readResponse(
        ChartPageSchema,
        api.POST('/staff/patients/search', { body: { q: searchText, cursor } }),
      ),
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

export function useGrants(id: string) {
  const { api } = useStaff();
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: [...PATIENT_QUERY_KEY, 'grants', id],
    queryFn: ({ pageParam: cursor }) =>
      readResponse(
        GrantPageSchema,
        api.GET('/staff/patients/{id}/grants', { params: { path: { id }, query: { cursor } } }),
      ),
  });
}

export function usePatientVisits(patientId: string) {
  const { api } = useStaff();
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: [...APPOINTMENT_QUERY_KEY, 'patient', patientId],
    queryFn: ({ pageParam: cursor }) =>
      readResponse(
        VisitPageSchema,
        api.GET('/staff/appointments', {
          params: { query: { patientId, order: 'desc', limit: VISIT_PAGE_SIZE, cursor } },
        }),
      ),
  });
}

import { type ApiClient, readAllPages, readResponse } from '@portal/api-client';
import {
  AppointmentCountsSchema,
  createPageSchema,
  MAX_PAGE_SIZE,
  StaffAppointmentSchema,
} from '@portal/domain';
import { useQuery } from '@tanstack/react-query';
import { useStaff } from '../../session/staff-context';
import { usePagedQuery } from '../../session/use-paged-query';

export const APPOINTMENT_QUERY_KEY = ['appointment'] as const;
const VISIT_PAGE_SIZE = 5;
const AppointmentPageSchema = createPageSchema(StaffAppointmentSchema);

export function fetchAppointment(api: ApiClient, id: string) {
  return readResponse(
    StaffAppointmentSchema,
    api.GET('/staff/appointments/{id}', { params: { path: { id } } }),
  );
}

export function useAppointment(id: string) {
  const { api } = useStaff();
  return useQuery({
    queryKey: [...APPOINTMENT_QUERY_KEY, 'item', id],
    queryFn: () => fetchAppointment(api, id),
  });
}

export function useDayVisits(date: string, providerId?: string) {
  const { api } = useStaff();
  return useQuery({
    queryKey: [...APPOINTMENT_QUERY_KEY, 'day', date, providerId],
    async queryFn() {
      const visits = await readAllPages((cursor) => {
        const query = { date, providerId, cursor, limit: MAX_PAGE_SIZE };
        return readResponse(
          AppointmentPageSchema,
          api.GET('/staff/appointments', { params: { query } }),
        );
      });
      // A visit that is moved between two requests can appear on both pages.
      return [...new Map(visits.map((visit) => [visit.id, visit])).values()];
    },
  });
}

export function usePatientVisits(patientId: string) {
  return usePagedQuery({
    queryKey: [...APPOINTMENT_QUERY_KEY, 'patient', patientId],
    itemSchema: StaffAppointmentSchema,
    requestPage: (api, cursor) =>
      api.GET('/staff/appointments', {
        params: { query: { patientId, order: 'desc', limit: VISIT_PAGE_SIZE, cursor } },
      }),
  });
}

export function useOpenRequests() {
  return usePagedQuery({
    queryKey: [...APPOINTMENT_QUERY_KEY, 'requests'],
    itemSchema: StaffAppointmentSchema,
    requestPage: (api, cursor) =>
      api.GET('/staff/appointment-requests', { params: { query: { cursor } } }),
  });
}

function useAppointmentCounts() {
  const { api } = useStaff();
  return useQuery({
    queryKey: [...APPOINTMENT_QUERY_KEY, 'counts'],
    queryFn: () => readResponse(AppointmentCountsSchema, api.GET('/staff/appointment-counts')),
  });
}

export function useOpenRequestCount() {
  const counts = useAppointmentCounts().data;
  return counts && counts.openRequests + counts.likelyMoves;
}

export function useWaitingPatientCount() {
  return useAppointmentCounts().data?.waitingPatients;
}

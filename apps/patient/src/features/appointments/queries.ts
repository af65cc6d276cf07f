import { type ApiClient, CURSOR_PAGING, readResponse } from '@portal/api-client';
import { type Appointment, AppointmentSchema, createPageSchema, SECOND_MS } from '@portal/domain';
import { infiniteQueryOptions, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useAccount } from '../../session/account-context';
import { useScreenRefresh } from '../../session/use-screen-refresh';
import { findListedAppointment, getItemKey, getListKey, type Period } from './cache';

const WAITING_POLL_INTERVAL_MS = 5 * SECOND_MS;

function isWaitingForCall(appointment: Appointment | undefined): boolean {
  return appointment?.status === 'checked_in' && appointment.calledAt === null;
}

export function fetchAppointment(api: ApiClient, id: string) {
  return api.GET('/appointments/{id}', { params: { path: { id } } });
}

/** Starts from the copy in a list or on Home, so that the screen paints before the response. */
export function useAppointment(appointmentId: string) {
  const { api, queryClient } = useAccount();
  const { subscribed, refetchInterval } = useScreenRefresh();
  return useQuery({
    queryKey: getItemKey(appointmentId),
    queryFn: () => readResponse(AppointmentSchema, fetchAppointment(api, appointmentId)),
    initialData: () => findListedAppointment(queryClient, appointmentId),
    // A list may have fetched a newer version since this item was last open.
    select(item) {
      const listed = findListedAppointment(queryClient, appointmentId);
      return listed && listed.version > item.version ? listed : item;
    },
    subscribed,
    refetchInterval: ({ state }) =>
      isWaitingForCall(state.data) ? WAITING_POLL_INTERVAL_MS : refetchInterval,
  });
}

export function createAppointmentsQuery(api: ApiClient, patientId: string, period: Period) {
  return infiniteQueryOptions({
    queryKey: getListKey(patientId, period),
    queryFn: ({ pageParam: cursor }) =>
      readResponse(
        createPageSchema(AppointmentSchema),
        api.GET('/appointments', { params: { query: { patientId, period, cursor } } }),
      ),
    ...CURSOR_PAGING,
  });
}

export function useAppointments(patientId: string, period: Period) {
  const { api } = useAccount();
  return useInfiniteQuery({
    ...createAppointmentsQuery(api, patientId, period),
    ...useScreenRefresh(),
  });
}

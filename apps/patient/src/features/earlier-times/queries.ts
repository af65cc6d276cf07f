import { assertSuccess, readResponse } from '@portal/api-client';
import { type Appointment, AppointmentSchema, EarlierTimesSchema } from '@portal/domain';
import { type QueryClient, useMutation, useQuery } from '@tanstack/react-query';
import { useAccount } from '../../session/account-context';
import { useScreenRefresh } from '../../session/use-screen-refresh';
import { ITEM_QUERIES, storeAppointment } from '../appointments/cache';
import { HOME_SUMMARIES_KEY } from '../home/queries';

const EARLIER_TIMES_KEY = ['earlierTimes'];

function getEarlierTimesKey({ patientId, id }: Appointment) {
  return [...EARLIER_TIMES_KEY, patientId, id];
}

function invalidateOffers(queryClient: QueryClient) {
  return Promise.all([
    queryClient.invalidateQueries({ queryKey: EARLIER_TIMES_KEY }),
    queryClient.invalidateQueries({ queryKey: HOME_SUMMARIES_KEY }),
  ]);
}

export function useEarlierTimes(appointment: Appointment) {
  const { api } = useAccount();
  const params = { path: { id: appointment.id } };
  return useQuery({
    queryKey: getEarlierTimesKey(appointment),
    queryFn: () =>
      readResponse(EarlierTimesSchema, api.GET('/appointments/{id}/earlier-times', { params })),
    ...useScreenRefresh(),
    enabled: appointment.status === 'confirmed',
  });
}

export function useSetWaitlistChoice(appointment: Appointment) {
  const { api, queryClient } = useAccount();
  const params = { path: { id: appointment.id } };
  return useMutation({
    mutationFn: (isWaiting: boolean) =>
      readResponse(
        EarlierTimesSchema,
        api.PUT('/appointments/{id}/earlier-times', { params, body: { isWaiting } }),
      ),
    async onSuccess(earlierTimes) {
      const queryKey = getEarlierTimesKey(appointment);
      // A poll that began before the change would overwrite it.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, earlierTimes);
      void queryClient.invalidateQueries({ queryKey: HOME_SUMMARIES_KEY });
    },
  });
}

export function useAcceptOffer() {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: (id: string) =>
      readResponse(
        AppointmentSchema,
        api.POST('/earlier-offers/{id}/accept', { params: { path: { id } } }),
      ),
    onSuccess: (appointment) => storeAppointment(queryClient, appointment),
    // The visit may have changed, or moved although the response was lost.
    onError: () => void queryClient.invalidateQueries(ITEM_QUERIES),
    onSettled: () => void invalidateOffers(queryClient),
  });
}

export function useDeclineOffer() {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: (id: string) =>
      assertSuccess(api.POST('/earlier-offers/{id}/decline', { params: { path: { id } } })),
    onSuccess: () => invalidateOffers(queryClient),
  });
}

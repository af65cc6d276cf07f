import { type ApiClient, isTransientError, readResponse } from '@portal/api-client';
import { type Appointment, AppointmentSchema, PENDING_CHANGE_STATUSES } from '@portal/domain';
import { useMutation } from '@tanstack/react-query';
import { useAccount } from '../../session/account-context';
import { ITEM_QUERIES, storeAppointment } from './cache';
import { fetchAppointment } from './queries';

type AppointmentCall = Parameters<typeof readResponse<Appointment>>[1];

/** A write that answers with the appointment. Every screen shows the result at once. */
export function useAppointmentMutation<Variables = void>(
  sendRequest: (api: ApiClient, variables: Variables) => AppointmentCall,
) {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: (variables: Variables) =>
      readResponse(AppointmentSchema, sendRequest(api, variables)),
    onSuccess: (appointment) => storeAppointment(queryClient, appointment),
    onError(error) {
      // A refusal usually means that the appointment on screen is outdated.
      if (!isTransientError(error)) void queryClient.invalidateQueries(ITEM_QUERIES);
    },
  });
}

/** `wrong_status` means that no change is pending any more, as after a second tap. */
async function sendWithdrawal(api: ApiClient, { id }: Appointment) {
  const result = await api.POST('/appointments/{id}/withdraw', { params: { path: { id } } });
  return result.error?.code === 'wrong_status' ? fetchAppointment(api, id) : result;
}

async function sendCheckIn(api: ApiClient, appointment: Appointment) {
  const { id, status } = appointment;
  if (PENDING_CHANGE_STATUSES.includes(status)) {
    const withdrawal = await sendWithdrawal(api, appointment);
    if (!withdrawal.response.ok) return withdrawal;
  }
  const result = await api.POST('/appointments/{id}/checkin', { params: { path: { id } } });
  return result.error?.code === 'already_checked_in' ? fetchAppointment(api, id) : result;
}

export function useWithdrawChangeRequest() {
  return useAppointmentMutation(sendWithdrawal);
}

/** Withdraws a pending change first. A repeated check-in succeeds. */
export function useCheckIn() {
  return useAppointmentMutation(sendCheckIn);
}

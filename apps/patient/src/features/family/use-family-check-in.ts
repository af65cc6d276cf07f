import { type Appointment, evaluateAction, type Patient } from '@portal/domain';
import { useMutation } from '@tanstack/react-query';
import { useAccount } from '../../session/account-context';
import { useNow } from '../../session/use-now';
import { useCheckIn } from '../appointments/mutations';
import { FAMILY_QUERY_KEY, useFamily, useLinkedPatients } from './queries';

interface Arrival {
  patient: Patient;
  visit: Appointment;
}

/** Checks in each patient whose window is open at the practice of `appointment`. */
export function useFamilyCheckIn(appointment: Appointment) {
  const { queryClient } = useAccount();
  const patients = useLinkedPatients();
  const familyVisits = useFamily({ enabled: patients.length > 1 }).data?.visits ?? [];
  const checkIn = useCheckIn();
  const now = useNow();

  const visits = [
    appointment,
    ...familyVisits.filter(
      ({ patientId, practiceId }) =>
        patientId !== appointment.patientId && practiceId === appointment.practiceId,
    ),
  ];
  const openVisits = visits.filter((visit) => evaluateAction('checkIn', visit, now).allowed);
  const arrivals = patients.flatMap((patient): Arrival[] => {
    const visit = openVisits.find(({ patientId }) => patientId === patient.id);
    return visit ? [{ patient, visit }] : [];
  });

  async function attemptCheckIn(arrival: Arrival): Promise<Arrival & { error?: unknown }> {
    try {
      await checkIn.mutateAsync(arrival.visit);
      return arrival;
    } catch (error) {
      return { ...arrival, error };
    }
  }

  const { data: attempts = [], ...mutation } = useMutation({
    mutationFn: () => Promise.all(arrivals.map(attemptCheckIn)),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: FAMILY_QUERY_KEY }),
  });

  // The current status decides: a response can be lost, and staff can check in or undo afterwards.
  const isCheckedIn = ({ visit }: Arrival) =>
    visits.some(({ id, checkedInAt }) => id === visit.id && checkedInAt !== null);

  return {
    arrivals,
    checkedInPatients: attempts.filter(isCheckedIn).map(({ patient }) => patient),
    failures: attempts.filter((attempt) => attempt.error !== undefined && !isCheckedIn(attempt)),
    isPending: mutation.isPending,
    checkInAll: () => mutation.mutate(),
  };
}

import { isItemGone } from '../../layout/query-fallback';
import { useSelectItemPatient } from '../patients/patient-switching';
import { useSelectedPatient } from '../patients/selected-patient-context';
import { useAppointment } from './queries';

/**
 * Loads a screen's appointment and selects its patient. `appointment` is undefined until that
 * patient is selected, so that it never renders under another patient's name.
 */
export function useScreenAppointment(appointmentId: string) {
  const patient = useSelectedPatient();
  const query = useAppointment(appointmentId);
  const loaded = isItemGone(query.error) ? undefined : query.data;
  useSelectItemPatient(loaded);
  return { query, appointment: loaded?.patientId === patient.id ? loaded : undefined };
}

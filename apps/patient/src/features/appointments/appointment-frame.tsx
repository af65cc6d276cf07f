import type { Appointment } from '@portal/domain';
import type { ReactNode } from 'react';
import { PatientScreen } from '../../layout/patient-screen';
import { QueryContent } from '../../layout/query-content';
import { useSelectItemPatient } from '../patients/patient-switching';
import { useAppointment } from './queries';

interface AppointmentFrameProps {
  appointmentId: string;
  title: string;
  footer?: ReactNode;
  children: (appointment: Appointment) => ReactNode;
}

/** A screen about one appointment: loads it and selects its patient. */
export function AppointmentFrame({
  appointmentId,
  title,
  footer,
  children,
}: AppointmentFrameProps) {
  const query = useAppointment(appointmentId);
  useSelectItemPatient(query.data);
  return (
    <PatientScreen title={title} footer={footer}>
      <QueryContent query={query}>{children}</QueryContent>
    </PatientScreen>
  );
}

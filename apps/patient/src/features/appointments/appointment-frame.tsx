import type { Appointment } from '@portal/domain';
import type { ReactNode } from 'react';
import { PatientScreen } from '../../layout/patient-screen';
import { QueryFallback } from '../../layout/query-fallback';
import { ScrollContent } from '../../ui/screen';
import { useScreenAppointment } from './use-screen-appointment';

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
  const { query, appointment } = useScreenAppointment(appointmentId);
  return (
    <PatientScreen title={title} footer={footer}>
      {/* A link can change `appointmentId` in place. The key discards the open forms and dialogs. */}
      <ScrollContent key={appointmentId}>
        {appointment ? children(appointment) : <QueryFallback query={query} />}
      </ScrollContent>
    </PatientScreen>
  );
}

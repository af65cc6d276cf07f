import { useTranslation } from '../../locales/language-context';
import { Notice } from '../../ui/notice';
import { useSelectedPatient } from '../patients/selected-patient-context';
import { useAppointment } from './queries';

/** Renders nothing once staff have answered, or while another patient is selected. */
export function RequestSentNotice({ appointmentId }: { appointmentId: string }) {
  const { t } = useTranslation();
  const patient = useSelectedPatient();
  const { data: appointment } = useAppointment(appointmentId);
  if (appointment?.patientId !== patient.id) return null;

  const { status, practice } = appointment;
  if (status !== 'requested' && status !== 'reschedule_requested') return null;
  return (
    <Notice
      tone="success"
      title={t('appointments.sentTitle', { name: patient.firstName })}
      message={t(`appointments.sent.${status}`, { practice: practice.name })}
      isAnnounced
    />
  );
}

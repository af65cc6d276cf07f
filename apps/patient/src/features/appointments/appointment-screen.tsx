import { useTranslation } from 'react-i18next';
import { CallOfficeButton } from '../../layout/call-office-button';
import type { ScreenProps } from '../../navigation/screen-params';
import { AppointmentFacts } from './appointment-facts';
import { AppointmentFrame } from './appointment-frame';
import { AppointmentSummary } from './appointment-summary';
import { ChangeActions } from './change-actions';
import { RequestedChange } from './requested-change';
import { StaffNote } from './staff-note';
import { StageNotice } from './stage-notice';
import { VisitActions } from './visit-actions';

export function AppointmentScreen({ route }: ScreenProps<'Appointment'>) {
  const { t } = useTranslation();
  return (
    <AppointmentFrame
      appointmentId={route.params.appointmentId}
      title={t('appointmentDetail.title')}
    >
      {(appointment) => (
        <>
          <AppointmentSummary appointment={appointment} />
          <StageNotice appointment={appointment} />
          <StaffNote appointment={appointment} />
          <RequestedChange appointment={appointment} />
          <VisitActions appointment={appointment} />
          <AppointmentFacts appointment={appointment} />
          <ChangeActions appointment={appointment} />
          <CallOfficeButton practice={appointment.practice} variant="plain" />
        </>
      )}
    </AppointmentFrame>
  );
}

import { CallOfficeButton } from '../../layout/call-office-button';
import { useTranslation } from '../../locales/language-context';
import type { ScreenProps } from '../../navigation/screen-params';
import { AppointmentOffers } from '../earlier-times/earlier-offers';
import { WaitlistCard } from '../earlier-times/waitlist-card';
import { DelayNotice } from '../queue/delay-notice';
import { QueuePosition } from '../queue/queue-position';
import { AppointmentFacts } from './appointment-facts';
import { AppointmentFrame } from './appointment-frame';
import { AppointmentSummary } from './appointment-summary';
import { ChangeActions } from './change-actions';
import { RequestedChange } from './requested-change';
import { StaffNote } from './staff-note';
import { StageNotice } from './stage-notice';
import { VisitActions } from './visit-actions';
import { VisitShortcuts } from './visit-shortcuts';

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
          <AppointmentOffers appointment={appointment} />
          <StageNotice appointment={appointment} />
          <QueuePosition appointment={appointment} />
          <DelayNotice appointment={appointment} />
          <StaffNote appointment={appointment} />
          <RequestedChange appointment={appointment} />
          <VisitActions appointment={appointment} />
          <VisitShortcuts appointment={appointment} />
          <AppointmentFacts appointment={appointment} />
          <WaitlistCard appointment={appointment} />
          <ChangeActions appointment={appointment} />
          <CallOfficeButton practice={appointment.practice} variant="plain" />
        </>
      )}
    </AppointmentFrame>
  );
}

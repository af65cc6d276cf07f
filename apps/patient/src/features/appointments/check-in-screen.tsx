import type { Appointment } from '@portal/domain';
import { CallOfficeButton } from '../../layout/call-office-button';
import { EmergencyLine } from '../../layout/emergency-line';
import { useTranslation } from '../../locales/language-context';
import type { ScreenProps } from '../../navigation/screen-params';
import { useNow } from '../../session/use-now';
import { DoubleTapGuard } from '../../ui/double-tap-guard';
import { DelayNotice } from '../queue/delay-notice';
import { QueuePosition } from '../queue/queue-position';
import { FamilyCheckInCard, FamilyCheckInResult } from '../family/family-check-in';
import { useFamilyCheckIn } from '../family/use-family-check-in';
import { AppointmentFrame } from './appointment-frame';
import { AppointmentSummary } from './appointment-summary';
import { ArrivalButton } from './arrival-button';
import { CheckedInBanner } from './checked-in-banner';
import { StaffNote } from './staff-note';
import { getVisitStage } from './visit-stage';

function CheckInContent({ appointment }: { appointment: Appointment }) {
  const stage = getVisitStage(appointment, useNow());
  const isCheckedIn = stage === 'waiting' || stage === 'called';
  const familyCheckIn = useFamilyCheckIn(appointment);
  return (
    <>
      <FamilyCheckInResult checkIn={familyCheckIn} />
      {isCheckedIn && <CheckedInBanner stage={stage} />}
      {stage === 'called' && <StaffNote appointment={appointment} />}
      <QueuePosition appointment={appointment} />
      <DelayNotice appointment={appointment} />
      <AppointmentSummary appointment={appointment} />
      {!isCheckedIn && <ArrivalButton appointment={appointment} />}
      <FamilyCheckInCard checkIn={familyCheckIn} />
      <CallOfficeButton practice={appointment.practice} />
      <DoubleTapGuard />
    </>
  );
}

export function CheckInScreen({ route }: ScreenProps<'CheckIn'>) {
  const { t } = useTranslation();
  return (
    <AppointmentFrame
      appointmentId={route.params.appointmentId}
      title={t('checkIn.title')}
      footer={<EmergencyLine />}
    >
      {(appointment) => <CheckInContent appointment={appointment} />}
    </AppointmentFrame>
  );
}

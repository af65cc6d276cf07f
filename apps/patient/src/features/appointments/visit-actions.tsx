import {
  type Appointment,
  type AppointmentStatus,
  evaluateAction,
  getNextStep,
} from '@portal/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from '../../locales/language-context';
import { useNow } from '../../session/use-now';
import { Button } from '../../ui/button';
import { getVisitStage, type VisitStage } from './visit-stage';
import { WithdrawButton } from './withdraw-button';

const CLOSED_STATUSES: readonly AppointmentStatus[] = ['cancelled', 'completed', 'declined'];
const CHECKED_IN_STAGES: readonly VisitStage[] = ['waiting', 'called'];

/** The buttons that move a visit forward. At most one of them is primary. */
export function VisitActions({ appointment }: { appointment: Appointment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const { id: appointmentId, providerId, status, preregStatus, practice } = appointment;
  if (!practice.subscribed) return null;

  const nextStep = getNextStep(appointment, now);
  const checkInVerdict = evaluateAction('checkIn', appointment, now);
  const isBeforeCheckIn = !checkInVerdict.allowed && checkInVerdict.reason === 'too_early';
  const openCheckIn = () => navigation.navigate('CheckIn', { appointmentId });
  return (
    <>
      {nextStep === 'checkIn' && (
        <Button label={t('appointmentDetail.checkIn')} onPress={openCheckIn} />
      )}
      {evaluateAction('preregister', appointment, now).allowed && (
        <Button
          variant={nextStep === 'preregister' ? 'primary' : 'secondary'}
          label={t(
            preregStatus === 'not_started'
              ? 'appointmentDetail.preregister'
              : 'appointmentDetail.updatePreregistration',
          )}
          onPress={() => navigation.navigate('Preregistration', { appointmentId })}
        />
      )}
      {(isBeforeCheckIn || CHECKED_IN_STAGES.includes(getVisitStage(appointment, now))) && (
        <Button
          variant="secondary"
          label={t('appointmentDetail.viewCheckIn')}
          onPress={openCheckIn}
        />
      )}
      <WithdrawButton appointment={appointment} onCheckedIn={openCheckIn} />
      {CLOSED_STATUSES.includes(status) && (
        <Button
          label={t('appointments.request')}
          onPress={() => navigation.navigate('RequestAppointment', { providerId })}
        />
      )}
    </>
  );
}

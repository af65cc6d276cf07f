import { type Appointment, evaluateAction, getFullName, type SharedDetails } from '@portal/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from '../../locales/language-context';
import { useDateFormatter } from '../../locales/use-date-formatter';
import { useNow } from '../../session/use-now';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { AppointmentSummary } from '../appointments/appointment-summary';
import { SharedDetailsCard } from '../family/shared-details/shared-details-card';
import { useSelectedPatient } from '../patients/selected-patient-context';
import { PreregistrationLayout } from './preregistration-layout';

/** Patients mistake preregistration for check-in, so the confirmation states the difference. */
function CheckInNotice({ appointment }: { appointment: Appointment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatInstant } = useDateFormatter();
  const verdict = evaluateAction('checkIn', appointment, useNow());
  const title = t('preregistration.confirmation.notCheckedIn');

  if (verdict.allowed) {
    const message = t('preregistration.confirmation.checkInOpen');
    const openCheckIn = () =>
      navigation.dispatch(StackActions.popTo('CheckIn', { appointmentId: appointment.id }));
    return (
      <Notice tone="warning" title={title} message={message}>
        <Button label={t('preregistration.confirmation.checkIn')} onPress={openCheckIn} />
      </Notice>
    );
  }
  if (verdict.reason === 'too_early') {
    const message = t('preregistration.confirmation.checkInOpensAt', {
      day: formatInstant('day', verdict.opensAt, appointment.practice.timeZone),
      time: formatInstant('zonedTime', verdict.opensAt, appointment.practice.timeZone),
    });
    return <Notice tone="warning" icon={Clock} title={title} message={message} />;
  }
  if (verdict.reason === 'not_in_person') {
    return <Notice tone="muted" message={t('preregistration.confirmation.phoneVisit')} />;
  }
  return null;
}

interface ConfirmationProps {
  appointment: Appointment;
  changedDetails: SharedDetails;
  onReview: () => void;
}

export function PreregistrationConfirmation({
  appointment,
  changedDetails,
  onReview,
}: ConfirmationProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = getFullName(useSelectedPatient());
  return (
    <PreregistrationLayout>
      <Notice
        tone="success"
        title={t('preregistration.confirmation.title', { name })}
        message={t('preregistration.confirmation.message')}
        isAnnounced
      />
      <CheckInNotice appointment={appointment} />
      <SharedDetailsCard details={changedDetails} />
      <AppointmentSummary appointment={appointment} />
      <Button
        variant="secondary"
        label={t('preregistration.confirmation.done')}
        onPress={() => navigation.goBack()}
      />
      <Button variant="plain" label={t('preregistration.confirmation.review')} onPress={onReview} />
    </PreregistrationLayout>
  );
}

import { type Appointment, type AppointmentRefusal, PENDING_CHANGE_STATUSES } from '@portal/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ClipboardX from 'lucide-react-native/icons/clipboard-x';
import { CallOfficeButton } from '../../layout/call-office-button';
import { useTranslation } from '../../locales/language-context';
import { useDateFormatter } from '../../locales/use-date-formatter';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/content-states';
import { useSelectedPatient } from '../patients/selected-patient-context';
import { PreregistrationLayout } from './preregistration-layout';

interface UnavailableProps {
  appointment: Appointment;
  refusal: AppointmentRefusal;
}

function useRefusalDescription({ appointment: { status, practice }, refusal }: UnavailableProps) {
  const { t } = useTranslation();
  const { formatInstant } = useDateFormatter();
  const name = useSelectedPatient().firstName;
  const notOpen = { icon: CalendarClock, title: t('preregistration.unavailable.notOpenTitle') };
  const closed = { icon: ClipboardX, title: t('preregistration.unavailable.closedTitle') };

  if (refusal.reason === 'too_early') {
    const day = formatInstant('day', refusal.opensAt, practice.timeZone);
    const time = formatInstant('zonedTime', refusal.opensAt, practice.timeZone);
    return { ...notOpen, message: t('preregistration.unavailable.opensAt', { day, time }) };
  }
  if (refusal.reason === 'not_subscribed') {
    return { ...closed, message: t('errors.problems.not_subscribed') };
  }
  if (status === 'requested' || PENDING_CHANGE_STATUSES.includes(status)) {
    return { ...notOpen, message: t('preregistration.unavailable.awaitingOffice') };
  }
  const messageKey = status === 'checked_in' ? 'checkedIn' : 'closed';
  return { ...closed, message: t(`preregistration.unavailable.${messageKey}`, { name }) };
}

export function PreregistrationUnavailable(props: UnavailableProps) {
  const { id: appointmentId, practice } = props.appointment;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const description = useRefusalDescription(props);
  return (
    <PreregistrationLayout>
      <EmptyState {...description}>
        <Button
          label={t('preregistration.unavailable.viewAppointment')}
          onPress={() => navigation.dispatch(StackActions.popTo('Appointment', { appointmentId }))}
        />
        <CallOfficeButton practice={practice} />
      </EmptyState>
    </PreregistrationLayout>
  );
}

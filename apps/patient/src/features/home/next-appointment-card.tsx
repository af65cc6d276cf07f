import { type Appointment, getNextStep } from '@portal/domain';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../locales/language-context';
import { useDateFormatter } from '../../locales/use-date-formatter';
import { useNow } from '../../session/use-now';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { SplitRow } from '../../ui/stack';
import { Heading, Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { StatusBadge } from '../appointments/status-badge';
import { VisitLocation } from '../appointments/visit-location';
import { useSelectedPatient } from '../patients/selected-patient-context';
import { DelayNotice } from '../queue/delay-notice';

const SCREENS_BY_STEP = {
  checkIn: 'CheckIn',
  preregister: 'Preregistration',
  view: 'Appointment',
} as const;

export const NextAppointmentCard = memo(function NextAppointmentCard({
  appointment,
}: {
  appointment: Appointment;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDayAndTime } = useDateFormatter();
  const step = getNextStep(appointment, useNow());
  const { id, startsAt, provider, practice } = appointment;

  return (
    <Card style={styles.card}>
      <SplitRow>
        <Heading level={1} variant="body" color="muted">
          {t('home.nextAppointment')}
        </Heading>
        <StatusBadge status={appointment.status} />
      </SplitRow>
      <Text variant="display">
        {startsAt
          ? formatDayAndTime(startsAt, practice.timeZone)
          : t('appointments.waitingForTime')}
      </Text>
      <Text>{`${provider.name} · ${provider.specialty}`}</Text>
      <VisitLocation appointment={appointment} />
      <DelayNotice appointment={appointment} />
      <Button
        variant={step === 'view' ? 'secondary' : 'primary'}
        label={t(`home.nextStep.${step}`)}
        onPress={() => navigation.navigate(SCREENS_BY_STEP[step], { appointmentId: id })}
        style={styles.button}
      />
    </Card>
  );
});

export function NoAppointmentCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { firstName } = useSelectedPatient();
  return (
    <Card style={styles.card}>
      <Heading level={1} variant="title">
        {t('home.noAppointment')}
      </Heading>
      <Text color="muted">{t('home.noAppointmentHint', { name: firstName })}</Text>
      <Button
        label={t('appointments.request')}
        onPress={() => navigation.navigate('RequestAppointment')}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 6 }, button: { marginTop: spacing.sm } });

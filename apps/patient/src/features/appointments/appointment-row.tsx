import type { Appointment } from '@portal/domain';
import { useNavigation } from '@react-navigation/native';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { memo } from 'react';
import { PressableCard } from '../../ui/card';
import { IconText } from '../../ui/icon-text';
import { AppointmentHeading } from './appointment-heading';
import { VisitLocation } from './visit-location';

export const AppointmentRow = memo(function AppointmentRow({
  appointment,
}: {
  appointment: Appointment;
}) {
  const navigation = useNavigation();
  return (
    <PressableCard
      onPress={() => navigation.navigate('Appointment', { appointmentId: appointment.id })}
    >
      <AppointmentHeading appointment={appointment} />
      <IconText icon={Stethoscope}>{appointment.provider.name}</IconText>
      <VisitLocation appointment={appointment} />
    </PressableCard>
  );
});

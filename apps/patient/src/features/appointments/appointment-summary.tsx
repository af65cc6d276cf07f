import { type Appointment, getFullName } from '@portal/domain';
import Hospital from 'lucide-react-native/icons/hospital';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from '../../locales/language-context';
import { Card } from '../../ui/card';
import { IconText } from '../../ui/icon-text';
import { Text } from '../../ui/text';
import { useSelectedPatient } from '../patients/selected-patient-context';
import { AppointmentHeading } from './appointment-heading';
import { VisitLocation } from './visit-location';

export function AppointmentSummary({ appointment }: { appointment: Appointment }) {
  const { t } = useTranslation();
  const patientName = getFullName(useSelectedPatient());
  const { provider, practice, visitType } = appointment;
  return (
    <Card>
      <AppointmentHeading appointment={appointment} />
      <Text>
        {t('appointments.patientWithProvider', { patient: patientName, provider: provider.name })}
      </Text>
      <IconText icon={Hospital}>{practice.name}</IconText>
      {visitType === 'in_person' ? (
        <IconText icon={MapPin}>{`${practice.address}, ${practice.city}`}</IconText>
      ) : (
        <VisitLocation appointment={appointment} />
      )}
    </Card>
  );
}

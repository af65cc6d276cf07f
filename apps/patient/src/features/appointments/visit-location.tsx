import type { Appointment } from '@portal/domain';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from '../../locales/language-context';
import { IconText } from '../../ui/icon-text';

export function VisitLocation({ appointment }: { appointment: Appointment }) {
  const { t } = useTranslation();
  return appointment.visitType === 'phone' ? (
    <IconText icon={Phone}>{t('appointments.phoneVisit')}</IconText>
  ) : (
    <IconText icon={MapPin}>{appointment.practice.name}</IconText>
  );
}

import type { Appointment } from '@portal/domain';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from '../../locales/language-context';
import { Notice } from '../../ui/notice';

export function StaffNote({ appointment }: { appointment: Pick<Appointment, 'staffNote'> }) {
  const { t } = useTranslation();
  const { staffNote } = appointment;
  if (staffNote === null) return null;
  return (
    <Notice
      tone="primary"
      icon={MessageCircle}
      title={t('appointmentDetail.staffNote')}
      message={staffNote}
    />
  );
}

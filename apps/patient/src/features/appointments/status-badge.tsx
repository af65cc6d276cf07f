import type { AppointmentStatus } from '@portal/domain';
import { useTranslation } from '../../locales/language-context';
import { Badge } from '../../ui/badge';
import type { Tone } from '../../ui/theme';

const STATUS_TONES: Record<AppointmentStatus, Tone> = {
  requested: 'warning',
  reschedule_requested: 'warning',
  cancel_requested: 'warning',
  confirmed: 'success',
  checked_in: 'primary',
  completed: 'muted',
  cancelled: 'muted',
  declined: 'muted',
};

export function StatusBadge({ status }: { status: AppointmentStatus }) {
  const { t } = useTranslation();
  return <Badge label={t(`appointments.status.${status}`)} tone={STATUS_TONES[status]} />;
}

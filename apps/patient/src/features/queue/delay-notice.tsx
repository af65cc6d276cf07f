import { type Appointment, MINUTE_MS, toWallTime } from '@portal/domain';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from '../../locales/language-context';
import { useNow } from '../../session/use-now';
import { Notice } from '../../ui/notice';

function getHintKey({ status, visitType }: Appointment) {
  if (visitType === 'phone') return 'phone';
  return status === 'checked_in' ? 'waiting' : 'arriving';
}

export function DelayNotice({ appointment }: { appointment: Appointment }) {
  const { t } = useTranslation();
  const now = useNow(MINUTE_MS);
  const { delayMinutes, startsAt, provider, practice } = appointment;
  if (delayMinutes === undefined || startsAt === null) return null;
  // A visit that staff never closed keeps the delay of its own day.
  const { timeZone } = practice;
  if (toWallTime(startsAt, timeZone).date !== toWallTime(now, timeZone).date) return null;
  return (
    <Notice
      tone="warning"
      icon={Clock}
      title={t('queue.delay', { count: delayMinutes, provider: provider.name })}
      message={t(`queue.delayHint.${getHintKey(appointment)}`)}
    />
  );
}

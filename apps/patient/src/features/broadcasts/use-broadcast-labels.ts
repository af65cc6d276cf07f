import type { Broadcast } from '@portal/domain';
import { useTranslation } from '../../locales/language-context';
import { useDateFormatter } from '../../locales/use-date-formatter';
import { useSelectedPatient } from '../patients/selected-patient-context';

/** A network-wide broadcast has no practice, so its times use the zone of the patient's first one. */
export function useBroadcastLabels({ practice, publishedAt, expiresAt }: Broadcast) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDateFormatter();
  const [firstPractice] = useSelectedPatient().practices;
  const timeZone = (practice ?? firstPractice)?.timeZone ?? 'UTC';
  return {
    publisher: practice?.name ?? t('alerts.network'),
    publishedTime: formatDayAndTime(publishedAt, timeZone),
    expiryTime: expiresAt && formatDayAndTime(expiresAt, timeZone),
  };
}

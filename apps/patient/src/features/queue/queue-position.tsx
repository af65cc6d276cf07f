import type { Appointment } from '@portal/domain';
import Users from 'lucide-react-native/icons/users';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from '../../locales/language-context';
import { useIsOffline } from '../../session/connectivity';
import { useNow } from '../../session/use-now';
import { Notice } from '../../ui/notice';
import { getVisitStage } from '../appointments/visit-stage';
import { useSelectedPatient } from '../patients/selected-patient-context';
import { useHasChanged } from './use-has-changed';

function PeopleAheadNotice({ count }: { count: number }) {
  const { t } = useTranslation();
  const { firstName: name } = useSelectedPatient();
  const isOffline = useIsOffline();
  // Speaking the first count would interrupt the confirmation of the check-in.
  const isAnnounced = useHasChanged(count);
  return (
    <Notice
      tone={isOffline ? 'muted' : 'primary'}
      icon={isOffline ? WifiOff : Users}
      title={count > 0 ? t('queue.peopleAhead', { count, name }) : t('queue.nobodyAhead', { name })}
      message={t(isOffline ? 'queue.outdated' : 'queue.orderHint')}
      isAnnounced={isAnnounced}
    />
  );
}

export function QueuePosition({ appointment }: { appointment: Appointment }) {
  const { peopleAhead } = appointment;
  const isWaiting = getVisitStage(appointment, useNow()) === 'waiting';
  return isWaiting && peopleAhead !== undefined ? <PeopleAheadNotice count={peopleAhead} /> : null;
}

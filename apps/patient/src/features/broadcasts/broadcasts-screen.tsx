import Bell from 'lucide-react-native/icons/bell';
import { PagedList } from '../../layout/paged-list';
import { PatientScreen } from '../../layout/patient-screen';
import { useTranslation } from '../../locales/language-context';
import { EmptyState } from '../../ui/content-states';
import { useSelectedPatient } from '../patients/selected-patient-context';
import { BroadcastRow } from './broadcast-row';
import { useBroadcasts } from './queries';

export function BroadcastsScreen() {
  const { t } = useTranslation();
  const patient = useSelectedPatient();
  const query = useBroadcasts(patient.id);
  const emptyMessage = t('alerts.empty', { name: patient.firstName });
  return (
    <PatientScreen title={t('alerts.title')}>
      <PagedList
        query={query}
        renderItem={(broadcast) => <BroadcastRow broadcast={broadcast} />}
        emptyState={
          <EmptyState icon={Bell} title={t('alerts.emptyTitle')} message={emptyMessage} />
        }
      />
    </PatientScreen>
  );
}

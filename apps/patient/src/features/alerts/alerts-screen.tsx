import Bell from 'lucide-react-native/icons/bell';
import { PagedList } from '../../layout/paged-list';
import { PatientScreen } from '../../layout/patient-screen';
import { useTranslation } from '../../locales/language-context';
import { EmptyState } from '../../ui/content-states';
import { useSelectedPatient } from '../patients/selected-patient-context';
import { AlertRow } from './alert-row';
import { useAlerts } from './queries';

export function AlertsScreen() {
  const { t } = useTranslation();
  const patient = useSelectedPatient();
  const query = useAlerts(patient.id);
  const emptyMessage = t('alerts.empty', { name: patient.firstName });
  return (
    <PatientScreen title={t('alerts.title')}>
      <PagedList
        query={query}
        renderItem={(alert) => <AlertRow alert={alert} />}
        emptyState={
          <EmptyState icon={Bell} title={t('alerts.emptyTitle')} message={emptyMessage} />
        }
      />
    </PatientScreen>
  );
}

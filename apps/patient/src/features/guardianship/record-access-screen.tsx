import Users from 'lucide-react-native/icons/users';
import { CallOfficeList } from '../../layout/call-office-list';
import { PatientScreen } from '../../layout/patient-screen';
import { useTranslation } from '../../locales/language-context';
import { EmptyState } from '../../ui/content-states';
import { ScrollContent } from '../../ui/screen';
import { useSelectedPatient } from '../patients/selected-patient-context';
import { GrantEndingNotices } from './grant-ending-notices';
import { GrantList } from './grant-list';

export function RecordAccessScreen() {
  const { t } = useTranslation();
  const patient = useSelectedPatient();
  return (
    <PatientScreen title={t('guardianship.title')}>
      {patient.ownRecord ? (
        <GrantList key={patient.id} patient={patient} />
      ) : (
        <ScrollContent>
          <GrantEndingNotices patient={patient} />
          <EmptyState
            icon={Users}
            title={t('guardianship.unavailableTitle')}
            message={t('guardianship.unavailable', { name: patient.firstName })}
          >
            <CallOfficeList practices={patient.practices} />
          </EmptyState>
        </ScrollContent>
      )}
    </PatientScreen>
  );
}

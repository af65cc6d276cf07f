import FileText from 'lucide-react-native/icons/file-text';
import { PagedList } from '../../layout/paged-list';
import { PatientScreen } from '../../layout/patient-screen';
import { useTranslation } from '../../locales/language-context';
import { EmptyState } from '../../ui/content-states';
import { useSelectedPatient } from '../patients/selected-patient-context';
import { DocumentRow } from './document-row';
import { useDocuments } from './queries';

export function DocumentsScreen() {
  const { t } = useTranslation();
  const patient = useSelectedPatient();
  const query = useDocuments(patient.id);
  const emptyMessage = t('documents.empty', { name: patient.firstName });
  return (
    <PatientScreen title={t('documents.title')}>
      <PagedList
        query={query}
        renderItem={(document) => <DocumentRow document={document} />}
        emptyState={
          <EmptyState icon={FileText} title={t('documents.emptyTitle')} message={emptyMessage} />
        }
      />
    </PatientScreen>
  );
}

import FileX from 'lucide-react-native/icons/file-x';
import { PatientScreen } from '../../layout/patient-screen';
import { isItemGone, QueryFallback } from '../../layout/query-fallback';
import { useTranslation } from '../../locales/language-context';
import type { ScreenProps } from '../../navigation/screen-params';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/content-states';
import { ScrollContent } from '../../ui/screen';
import { useSelectItemPatient } from '../patients/patient-switching';
import { useSelectedPatient } from '../patients/selected-patient-context';
import { LinkContent } from './link-content';
import { NoteContent } from './note-content';
import { PdfContent } from './pdf-content';
import { useDocument } from './queries';

const CONTENT_BY_KIND = { pdf: PdfContent, link: LinkContent, note: NoteContent };

export function DocumentScreen({ route, navigation }: ScreenProps<'Document'>) {
  const { t } = useTranslation();
  const patient = useSelectedPatient();
  const query = useDocument(route.params.documentId, patient.id);
  const { data: document, error } = query;
  useSelectItemPatient(document ?? undefined);

  // One patient's document never renders under another's name.
  if (document?.patientId === patient.id && !isItemGone(error)) {
    const Content = CONTENT_BY_KIND[document.kind];
    return (
      <PatientScreen title={t('documents.detailTitle')}>
        <Content key={document.id} document={document} />
      </PatientScreen>
    );
  }
  return (
    <PatientScreen title={t('documents.detailTitle')}>
      <ScrollContent>
        {document === null ? (
          <EmptyState icon={FileX} title={t('documents.goneTitle')} message={t('documents.gone')}>
            <Button label={t('documents.seeAll')} onPress={() => navigation.popTo('Documents')} />
          </EmptyState>
        ) : (
          <QueryFallback query={query} />
        )}
      </ScrollContent>
    </PatientScreen>
  );
}

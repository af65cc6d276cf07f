import type { RecordView } from '@portal/domain';
import Eye from 'lucide-react-native/icons/eye';
import { PagedList } from '../../layout/paged-list';
import { PatientScreen } from '../../layout/patient-screen';
import { useTranslation } from '../../locales/language-context';
import { useDateFormatter } from '../../locales/use-date-formatter';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/content-states';
import { Column } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useSelectedPatient } from '../patients/selected-patient-context';
import { useRecordViews } from './queries';

function RecordViewRow({ view }: { view: RecordView }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDateFormatter();
  const { viewerKind, viewerName, viewedAt, practice } = view;
  const practiceLabelKey = viewerKind === 'staff' ? 'audit.staffAt' : 'audit.recordAt';
  return (
    <Card>
      {/* The list holds no control, so a keyboard scrolls it by focusing the rows. */}
      <Column gap="xs" accessible tabIndex={0}>
        <Text variant="label">{viewerName ?? t(`audit.viewers.${viewerKind}`)}</Text>
        <Text>{t(practiceLabelKey, { practice: practice.name })}</Text>
        <Text variant="small" color="muted">
          {formatDayAndTime(viewedAt, practice.timeZone)}
        </Text>
      </Column>
    </Card>
  );
}

export function RecordViewsScreen() {
  const { t } = useTranslation();
  const patient = useSelectedPatient();
  const query = useRecordViews(patient.id);
  return (
    <PatientScreen title={t('audit.title')}>
      <PagedList
        query={query}
        header={<Text color="muted">{t('audit.intro', { name: patient.firstName })}</Text>}
        renderItem={(view) => <RecordViewRow view={view} />}
        emptyState={<EmptyState icon={Eye} title={t('audit.emptyTitle')} />}
      />
    </PatientScreen>
  );
}

import { EmergencyLine } from '../../layout/emergency-line';
import { PatientScreen } from '../../layout/patient-screen';
import { QueryFallback, type QueryStatus } from '../../layout/query-fallback';
import { useTranslation } from '../../locales/language-context';
import { ScrollContent } from '../../ui/screen';

/** The Thread screen while its thread is loading, unreachable or no longer accessible. */
export function ThreadFallback({ query }: { query: QueryStatus }) {
  const { t } = useTranslation();
  return (
    <PatientScreen title={t('messages.title')} footer={<EmergencyLine />}>
      <ScrollContent>
        <QueryFallback query={query} />
      </ScrollContent>
    </PatientScreen>
  );
}

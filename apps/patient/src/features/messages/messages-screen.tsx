import type { Thread } from '@portal/domain';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { EmergencyLine } from '../../layout/emergency-line';
import { PatientScreen } from '../../layout/patient-screen';
import { QueryContent } from '../../layout/query-content';
import { useTranslation } from '../../locales/language-context';
import type { ScreenProps } from '../../navigation/screen-params';
import { EmptyState } from '../../ui/content-states';
import { useSelectedPatient } from '../patients/selected-patient-context';
import { NewMessageButton } from './new-message-button';
import { useOutboxEntries, useThreads } from './queries';
import { ThreadRow } from './thread-row';

export function MessagesScreen({ navigation }: ScreenProps<'Messages'>) {
  const { t } = useTranslation();
  const patient = useSelectedPatient();
  const query = useThreads(patient.id);
  const outboxEntries = useOutboxEntries();
  const openThread = ({ id }: Thread) => navigation.navigate('Thread', { threadId: id });

  function renderThreads(threads: Thread[]) {
    const rows = threads
      .map((thread) => ({
        thread,
        unsentEntries: outboxEntries.filter(({ threadId }) => threadId === thread.id),
      }))
      .filter(
        ({ thread, unsentEntries }) => thread.lastMessage !== null || unsentEntries.length > 0,
      );

    if (rows.length === 0) {
      const message = t('messages.emptyList', { name: patient.firstName });
      return <EmptyState icon={MessageCircle} title={t('messages.emptyTitle')} message={message} />;
    }
    return rows.map((row) => (
      <ThreadRow key={row.thread.id} {...row} onPress={() => openThread(row.thread)} />
    ));
  }

  const footer = (
    <>
      {query.data && <NewMessageButton threads={query.data} onSelect={openThread} />}
      <EmergencyLine />
    </>
  );
  return (
    <PatientScreen title={t('messages.title')} footer={footer}>
      <QueryContent query={query}>{renderThreads}</QueryContent>
    </PatientScreen>
  );
}

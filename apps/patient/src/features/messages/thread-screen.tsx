import { isItemGone } from '../../layout/query-fallback';
import type { ScreenProps } from '../../navigation/screen-params';
import { useSelectItemPatient } from '../patients/patient-switching';
import { useSelectedPatient } from '../patients/selected-patient-context';
import { Conversation } from './conversation';
import { useThread } from './queries';
import { ThreadFallback } from './thread-fallback';

export function ThreadScreen({ route }: ScreenProps<'Thread'>) {
  const patient = useSelectedPatient();
  const query = useThread(route.params.threadId);
  const { data: thread, error } = query;
  useSelectItemPatient(thread);

  // One patient's thread never renders under another's name.
  if (thread?.patientId !== patient.id || isItemGone(error))
    return <ThreadFallback query={query} />;
  return <Conversation key={thread.id} thread={thread} />;
}

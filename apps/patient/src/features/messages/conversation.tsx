import type { Thread } from '@portal/domain';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Users from 'lucide-react-native/icons/users';
import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CallOfficeButton } from '../../layout/call-office-button';
import { EmergencyLine } from '../../layout/emergency-line';
import { PatientScreen } from '../../layout/patient-screen';
import { isItemGone, QueryFallback } from '../../layout/query-fallback';
import { useTranslation } from '../../locales/language-context';
import { EmptyState } from '../../ui/content-states';
import { Icon } from '../../ui/icon';
import { useKeyboardLayout } from '../../ui/keyboard-layout';
import { Notice } from '../../ui/notice';
import { Column, Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useSelectedPatient } from '../patients/selected-patient-context';
import { Composer } from './composer';
import { EmergencyBanner } from './emergency-banner';
import { MessageList } from './message-list';
import { MissingHistoryNote } from './missing-history-note';
import { NewMessageAnnouncer } from './new-message-announcer';
import { useMessageHistory, useOutboxEntries } from './queries';
import { ThreadFallback } from './thread-fallback';
import { buildTimeline, hasUnansweredEmergency } from './timeline';
import { useThreadSocket } from './use-thread-socket';

export function Conversation({ thread }: { thread: Thread }) {
  const { t } = useTranslation();
  const { id, practice } = thread;
  const { firstName: name } = useSelectedPatient();
  const keyboard = useKeyboardLayout();
  const insets = useSafeAreaInsets();
  const [isDraftEmergency, setIsDraftEmergency] = useState(false);

  const { isConnected } = useThreadSocket(id);
  const historyQuery = useMessageHistory(id, isConnected);
  const history = historyQuery.data;
  const isHistoryMissing = !history && thread.lastMessage !== null;
  const outboxEntries = useOutboxEntries();
  const timeline = useMemo(() => {
    const threadEntries = outboxEntries.filter(({ threadId }) => threadId === id);
    return buildTimeline(history?.items ?? [], threadEntries);
  }, [history, outboxEntries, id]);

  if (isItemGone(historyQuery.error)) return <ThreadFallback query={historyQuery} />;

  const sharedLine = thread.shared && (
    <Row gap="sm">
      <Icon source={Users} color="muted" size={18} />
      <Text variant="small" color="muted">
        {t('messages.shared', { name })}
      </Text>
    </Row>
  );
  const footer = (
    <>
      {practice.subscribed ? (
        <Composer thread={thread} onEmergencyChange={setIsDraftEmergency} />
      ) : (
        <Notice tone="muted" message={t('errors.problems.not_subscribed')}>
          <CallOfficeButton practice={practice} />
        </Notice>
      )}
      <EmergencyLine practice={practice} />
    </>
  );
  const emptyState = (
    <EmptyState
      icon={MessageCircle}
      title={t('messages.emptyTitle')}
      message={t('messages.emptyThread', { practice: practice.name, name })}
    />
  );

  return (
    // The keyboard covers the bottom inset, which the footer already has as padding.
    <keyboard.AvoidingView keyboardVerticalOffset={-insets.bottom} style={styles.fill}>
      <PatientScreen title={practice.name} toolbar={sharedLine} footer={footer}>
        {history && <NewMessageAnnouncer messages={history.items} practice={practice} />}
        <Column fills>
          {isHistoryMissing && timeline.length > 0 && <MissingHistoryNote />}
          {timeline.length === 0 ? (
            <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0}>
              {isHistoryMissing ? <QueryFallback query={historyQuery} /> : emptyState}
            </ScrollView>
          ) : (
            <MessageList
              // Starts at the bottom again when the history loads after the unsent messages.
              key={history ? 'history' : 'outbox'}
              thread={thread}
              timeline={timeline}
              olderCursor={history?.nextCursor ?? null}
            />
          )}
        </Column>
        {(isDraftEmergency || hasUnansweredEmergency(timeline)) && (
          <EmergencyBanner country={practice.country} />
        )}
      </PatientScreen>
    </keyboard.AvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

import { useMutation } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { ErrorNotice } from '../../layout/error-notice';
import { describeProblemCode } from '../../locales/describe-error';
import { useTranslation } from '../../locales/language-context';
import { useAccount } from '../../session/account-context';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { PRESSED_STYLE } from '../../ui/theme';
import { useAnnouncement } from '../../ui/use-announcement';
import { Bubble } from './bubble';
import type { OutboxEntry } from './outbox/outbox-store';

export function UnsentMessage({ entry }: { entry: OutboxEntry }) {
  const { t } = useTranslation();
  // The list recycles rows, and the key keeps an open dialog from moving to another message.
  if (entry.state === 'failed') return <FailedMessage key={entry.id} entry={entry} />;

  const { body } = entry;
  const status = t('messages.state.pending');
  const spokenLabel = t('messages.spoken', { sender: t('messages.you'), body, status });
  return (
    <View accessible role="group" aria-label={spokenLabel}>
      <Bubble variant="patient" body={body} caption={status} captionIcon={Clock} />
    </View>
  );
}

function FailedMessage({ entry }: { entry: OutboxEntry }) {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);
  const { body, refusalCode } = entry;
  const explanation = t('messages.notSentReason', {
    reason: refusalCode ? describeProblemCode(t, refusalCode) : t('messages.unreachable'),
  });
  useAnnouncement(explanation);

  return (
    <View>
      <Pressable
        role="button"
        aria-label={t('messages.retrySpoken', { body })}
        onPress={() => void outbox.retryThread(entry.threadId)}
        style={({ pressed }) => pressed && PRESSED_STYLE}
      >
        <Bubble
          variant="failed"
          body={body}
          caption={t('messages.retry')}
          captionIcon={CircleAlert}
        />
      </Pressable>
      <Row gap="xs">
        <Text role="alert" variant="small" color="muted" style={styles.explanation}>
          {explanation}
        </Text>
        <IconButton
          icon={Trash}
          spokenLabel={t('messages.deleteSpoken')}
          onPress={() => setIsDeleteDialogOpen(true)}
        />
      </Row>
      {isDeleteDialogOpen && (
        <DeleteDialog entry={entry} onDismiss={() => setIsDeleteDialogOpen(false)} />
      )}
    </View>
  );
}

function DeleteDialog({ entry, onDismiss }: { entry: OutboxEntry; onDismiss: () => void }) {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const deletion = useMutation({
    mutationFn: () => outbox.removeEntries(({ id }) => id === entry.id),
  });
  return (
    <Dialog title={t('messages.deleteTitle')} onDismiss={onDismiss}>
      <Text color="muted" numberOfLines={4}>
        {entry.body}
      </Text>
      <ErrorNotice error={deletion.error} />
      <Button
        variant="danger"
        label={t('messages.delete')}
        isBusy={deletion.isPending}
        onPress={deletion.mutate}
      />
      <Button variant="secondary" label={t('messages.keep')} onPress={onDismiss} />
    </Dialog>
  );
}

const styles = StyleSheet.create({ explanation: { flex: 1, textAlign: 'right' } });

import type { QueueVisit } from '@portal/domain';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { ScrollView } from 'react-native';
import { useTranslation } from '../../locales/language-context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { DoubleTapGuard } from '../../ui/double-tap-guard';
import { FullScreenOverlay } from '../../ui/full-screen-overlay';
import { Icon } from '../../ui/icon';
import { Screen } from '../../ui/screen';
import { Heading, Text } from '../../ui/text';
import { createThemedStyles, spacing } from '../../ui/theme';
import { useAnnouncement } from '../../ui/use-announcement';
import { StaffNote } from '../appointments/staff-note';
import { useLiveQueue } from './use-live-queue';
import { usePendingCalls } from './use-pending-calls';

/** Covers the open screen when staff call any of the account's patients. Render it once. */
export function CallTakeover() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { calls, dismissCalls } = usePendingCalls(useLiveQueue());
  const title = t('checkIn.called');
  const describeCall = (call: QueueVisit) =>
    t('checkIn.calledHint', { name: call.patientFirstName });
  useAnnouncement(calls.length > 0 ? `${title}. ${calls.map(describeCall).join(' ')}` : undefined);
  if (calls.length === 0) return null;

  return (
    <FullScreenOverlay label={title} onDismiss={dismissCalls}>
      <Screen
        isModal
        footer={<Button isLarge label={t('queue.dismissCall')} onPress={dismissCalls} />}
      >
        <ScrollView tabIndex={0} style={styles.backdrop} contentContainerStyle={styles.content}>
          <Icon source={BellRing} color="onFill" size={88} />
          <Heading level={1} color="onFill" style={styles.title}>
            {title}
          </Heading>
          {calls.map((call) => (
            <Card key={call.id} style={styles.card}>
              <Text role="alert" variant="title">
                {describeCall(call)}
              </Text>
              <Text color="muted">{call.providerName}</Text>
              <StaffNote appointment={call} />
            </Card>
          ))}
        </ScrollView>
      </Screen>
      <DoubleTapGuard />
    </FullScreenOverlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { backgroundColor: colors.primary },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.lg,
  },
  title: { fontSize: 40, lineHeight: 48, textAlign: 'center' },
  card: { width: '100%', maxWidth: 440, gap: spacing.sm, padding: spacing.xl },
}));

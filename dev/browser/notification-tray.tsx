import { PressableCard } from '@portal/patient/src/ui/card';
import { Icon } from '@portal/patient/src/ui/icon';
import { IconButton } from '@portal/patient/src/ui/icon-button';
import { Row } from '@portal/patient/src/ui/stack';
import { Text } from '@portal/patient/src/ui/text';
import { CONTENT_COLUMN, createThemedStyles, spacing } from '@portal/patient/src/ui/theme';
import { ThemeProvider } from '@portal/patient/src/ui/theme-provider';
import { useAtomValue } from 'jotai';
import Bell from 'lucide-react-native/icons/bell';
import X from 'lucide-react-native/icons/x';
import type { ComponentType } from 'react';
import { View } from 'react-native';
import { type BrowserNotificationCenter, deliveredNotificationsAtom } from './notification-center';

/** Shows the newest notification. It takes its own space in the layout, so it covers no control. */
function NotificationTray({ center }: { center: BrowserNotificationCenter }) {
  const styles = useStyles();
  const [newest, ...older] = useAtomValue(deliveredNotificationsAtom, { store: center.store });
  return (
    <View role="region" aria-label="Notification tray" aria-live="polite" style={styles.tray}>
      {newest && (
        <Row gap="xs" style={styles.content}>
          <PressableCard style={styles.card} onPress={() => center.tapNotification(newest)}>
            <Icon source={Bell} color={newest.channelId === 'urgent' ? 'urgent' : 'primary'} />
            <Text variant="smallLabel">
              {newest.title}: {newest.body}
              {older.length > 0 && ` (${older.length} more)`}
            </Text>
          </PressableCard>
          <IconButton
            icon={X}
            spokenLabel="Dismiss notification"
            onPress={() => center.dismissNotification(newest)}
          />
        </Row>
      )}
    </View>
  );
}

export function addNotificationTray(App: ComponentType, center: BrowserNotificationCenter) {
  return function AppWithTray() {
    return (
      <View style={useStyles().page}>
        <ThemeProvider>
          <NotificationTray center={center} />
        </ThemeProvider>
        <App />
      </View>
    );
  };
}

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1 },
  tray: { backgroundColor: colors.primaryTint },
  content: { ...CONTENT_COLUMN, padding: spacing.sm },
  card: { flex: 1, flexDirection: 'row', alignItems: 'center', padding: spacing.sm },
}));

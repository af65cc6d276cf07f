import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card } from './card';
import { DoubleTapGuard } from './double-tap-guard';
import { useKeyboardLayout } from './keyboard-layout';
import { Modal } from './modal';
import { Heading } from './text';
import { createThemedStyles, spacing } from './theme';

interface DialogProps {
  title: string;
  /** Called by the Android back button and the Escape key. */
  onDismiss: () => void;
  children: ReactNode;
}

/** Open while it is rendered. */
export function Dialog({ title, onDismiss, children }: DialogProps) {
  const keyboard = useKeyboardLayout();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onDismiss}
    >
      <keyboard.AvoidingView style={styles.backdrop}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centering}>
          <Card style={[styles.card, { marginTop: top, marginBottom: bottom }]}>
            <Heading variant="title">{title}</Heading>
            {children}
            <DoubleTapGuard />
          </Card>
        </ScrollView>
      </keyboard.AvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  centering: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  card: { width: '100%', maxWidth: 440, gap: spacing.md, padding: spacing.xl },
}));

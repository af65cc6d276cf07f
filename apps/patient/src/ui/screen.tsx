import { type ReactNode, useEffect, useRef } from 'react';
import { type ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardLayout } from './keyboard-layout';
import { CONTENT_COLUMN, createThemedStyles, spacing } from './theme';

interface ScreenProps {
  header?: ReactNode;
  children: ReactNode;
  /** Stays at the bottom while the content scrolls. */
  footer?: ReactNode;
  /** Omits the main landmark, which the screen under the modal already has. */
  isModal?: boolean;
}

/** Keeps the header, content and footer clear of the system bars. */
export function Screen({ header, children, footer, isModal }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <View role={isModal ? undefined : 'main'} style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={[styles.body, sideInsets, !footer && { paddingBottom: insets.bottom }]}>
        {header ? <View style={styles.header}>{header}</View> : null}
        {children}
      </View>
      {footer ? (
        <View style={[styles.footer, sideInsets, { paddingBottom: insets.bottom }]}>
          <View style={styles.footerContent}>{footer}</View>
        </View>
      ) : null}
    </View>
  );
}

interface ScrollContentProps {
  /** A change scrolls to the top. */
  scrollResetKey?: string;
  children: ReactNode;
}

/** The scrolling content of a screen. It keeps the focused field above the keyboard. */
export function ScrollContent({ scrollResetKey, children }: ScrollContentProps) {
  const keyboard = useKeyboardLayout();
  const scrollViewRef = useRef<ScrollView>(null);
  useEffect(() => {
    if (scrollResetKey !== undefined) scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [scrollResetKey]);
  return (
    <keyboard.AwareScrollView
      ref={(scrollView) => void (scrollViewRef.current = scrollView)}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={useStyles().scrollContent}
    >
      {children}
    </keyboard.AwareScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  header: {
    ...CONTENT_COLUMN,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  scrollContent: {
    ...CONTENT_COLUMN,
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: spacing.xs,
  },
  footer: { borderTopWidth: 1, borderColor: colors.divider, backgroundColor: colors.card },
  footerContent: {
    ...CONTENT_COLUMN,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
}));

import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useIsContentVisible } from './content-visibility';
import { Modal } from './modal';

interface FullScreenOverlayProps {
  label: string;
  /** Called by the Android back button, the Escape key and VoiceOver's escape gesture. */
  onDismiss: () => void;
  children: ReactNode;
}

/** Covers every screen and dialog, which stay mounted below it. Hidden while the app is locked. */
export function FullScreenOverlay({ label, onDismiss, children }: FullScreenOverlayProps) {
  if (!useIsContentVisible()) return null;
  // iOS refuses to present a second modal while a dialog is open.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
      <View onAccessibilityEscape={onDismiss} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </FullWindowOverlay>
  ) : (
    <Modal
      aria-label={label}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onDismiss}
    >
      {children}
    </Modal>
  );
}

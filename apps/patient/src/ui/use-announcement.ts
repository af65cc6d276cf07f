import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useIsContentVisible } from './content-visibility';

/** Speaks `message` on phones whenever it changes. Browsers announce `role="alert"` instead. */
export function useAnnouncement(message: string | undefined): void {
  const isContentVisible = useIsContentVisible();
  useEffect(() => {
    if (message && isContentVisible) AccessibilityInfo.announceForAccessibility(message);
  }, [message, isContentVisible]);
}

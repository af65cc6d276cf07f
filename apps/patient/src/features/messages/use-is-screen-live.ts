import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useHasNetwork } from '../../session/connectivity';
import { useIsContentVisible } from '../../ui/content-visibility';

const subscribeToAppState = (onChange: () => void) => focusManager.subscribe(onChange);

/** Whether the screen is focused, the app is active and unlocked, and there is a network. */
export function useIsScreenLive(): boolean {
  const isFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(subscribeToAppState, () => focusManager.isFocused());
  const hasNetwork = useHasNetwork();
  const isContentVisible = useIsContentVisible();
  return isFocused && isContentVisible && isAppActive && hasNetwork;
}

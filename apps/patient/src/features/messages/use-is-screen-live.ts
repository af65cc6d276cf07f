import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useHasNetwork } from '../../session/connectivity';

const subscribeToAppState = (onChange: () => void) => focusManager.subscribe(onChange);

/** Whether the screen is focused, the app is in the foreground and the device has a network. */
export function useIsScreenLive(): boolean {
  const isFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(subscribeToAppState, () => focusManager.isFocused());
  const hasNetwork = useHasNetwork();
  return isFocused && isAppActive && hasNetwork;
}

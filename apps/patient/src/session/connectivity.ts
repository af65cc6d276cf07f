import { focusManager, onlineManager } from '@tanstack/react-query';
import { atom, useAtomValue } from 'jotai';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import type { NetworkMonitor } from '../ports/network-monitor';

/** False while a query on screen is slow, has timed out or has met a server error. */
export const isApiReachableAtom = atom(true);

/** Makes queries pause without a network, and refetch on reconnect and on return to the app. */
export function connectQueryManagers(networkMonitor: NetworkMonitor): void {
  onlineManager.setEventListener(networkMonitor.subscribe);
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => {
      setFocused(state === 'active');
    });
    return () => subscription.remove();
  });
}

const subscribeToAppState = (onChange: () => void) => focusManager.subscribe(onChange);

/** Whether the app is in the foreground. */
export function useIsAppActive(): boolean {
  return useSyncExternalStore(subscribeToAppState, () => focusManager.isFocused());
}

const subscribeToNetwork = (onChange: () => void) => onlineManager.subscribe(onChange);

/** Whether the device has a network. Use this to disable a write. */
export function useHasNetwork(): boolean {
  return useSyncExternalStore(subscribeToNetwork, () => onlineManager.isOnline());
}

/** Whether data on screen may be outdated: there is no network, or the API does not answer. */
export function useIsOffline(): boolean {
  const hasNetwork = useHasNetwork();
  return !useAtomValue(isApiReachableAtom) || !hasNetwork;
}

import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { NetworkMonitor } from '../src/ports/network-monitor';

export const phoneNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    let hasReceivedEvent = false;
    // An unknown state counts as online, so that requests are still attempted.
    const reportState = (state: NetworkState) => listener(state.isConnected ?? true);

    const subscription = addNetworkStateListener((state) => {
      hasReceivedEvent = true;
      reportState(state);
    });
    void getNetworkStateAsync().then((initialState) => {
      if (!hasReceivedEvent) reportState(initialState);
    });
    return () => subscription.remove();
  },
};

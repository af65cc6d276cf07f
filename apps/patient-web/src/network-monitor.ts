import type { NetworkMonitor } from '@portal/patient/src/ports/network-monitor';

export const browserNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    const reportState = () => listener(navigator.onLine);
    const subscription = new AbortController();
    window.addEventListener('online', reportState, { signal: subscription.signal });
    window.addEventListener('offline', reportState, { signal: subscription.signal });
    reportState();
    return () => subscription.abort();
  },
};

import { openLiveSocket } from '@portal/api-client';
import { useEffect, useEffectEvent, useState } from 'react';
import { useAccount } from './account-context';
import { useServices } from './services-context';

interface LiveSocketOptions {
  path: string;
  isEnabled: boolean;
  /** A change replaces the socket with a new one. */
  connectionKey?: string;
  /** Runs on every hint, and on every new connection, which may have missed hints. */
  refreshData: () => void;
  /** A request under the socket's access policy, made before each reconnect. */
  verifyAccess: () => Promise<unknown>;
}

export function useLiveSocket(options: LiveSocketOptions): { isConnected: boolean } {
  const { path, isEnabled, connectionKey } = options;
  const { apiUrl } = useServices();
  const { tokenSource } = useAccount();
  const [isConnected, setIsConnected] = useState(false);
  const refreshData = useEffectEvent(options.refreshData);
  const verifyAccess = useEffectEvent(options.verifyAccess);

  useEffect(() => {
    if (!isEnabled) return;
    const closeSocket = openLiveSocket({
      url: apiUrl + path,
      tokenSource,
      onEvent: () => refreshData(),
      onConnectionChange(hasConnected) {
        setIsConnected(hasConnected);
        if (hasConnected) refreshData();
      },
      verifyAccess: () => verifyAccess(),
    });
    return () => {
      closeSocket();
      setIsConnected(false);
    };
  }, [isEnabled, connectionKey, apiUrl, path, tokenSource]);

  return { isConnected };
}

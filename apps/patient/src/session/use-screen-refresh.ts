import { useIsFocused } from '@react-navigation/native';
import { POLL_INTERVAL_MS } from './query-client';

/** Query options that refetch when the screen gains focus, and poll only while it has focus. */
export function useScreenRefresh() {
  return { subscribed: useIsFocused(), refetchInterval: POLL_INTERVAL_MS };
}

import { useIsFocused } from '@react-navigation/native';
import { useIsContentVisible } from '../ui/content-visibility';
import { useHasNetwork, useIsAppActive } from './connectivity';

/** Whether the screen is focused, the app is active and unlocked, and there is a network. */
export function useIsScreenLive(): boolean {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const hasNetwork = useHasNetwork();
  const isContentVisible = useIsContentVisible();
  return isFocused && isContentVisible && isAppActive && hasNetwork;
}

import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Intercepts touches on its parent for DOUBLE_TAP_INTERVAL_MS after mounting. Otherwise the second
 * tap of a double tap would press whichever control the first tap brought under the finger.
 */
export function DoubleTapGuard() {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return isActive ? (
    <View collapsable={false} style={[StyleSheet.absoluteFill, styles.guard]} />
  ) : null;
}

const styles = StyleSheet.create({ guard: { zIndex: 1 } });

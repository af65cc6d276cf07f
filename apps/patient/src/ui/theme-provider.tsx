import { type ReactNode, useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';
import { type ThemeName, ThemeNameContext } from './theme';

function subscribeToAppearance(onChange: () => void): () => void {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
}

/**
 * Returns a getter for the last reported scheme. In Chromium, a render that calls `getColorScheme`
 * just after a change suppresses the change event, which leaves other components in the old theme.
 */
function trackThemeName(): () => ThemeName {
  let isDark = Appearance.getColorScheme() === 'dark';
  Appearance.addChangeListener(({ colorScheme }) => {
    isDark = colorScheme === 'dark';
  });
  return () => (isDark ? 'dark' : 'light');
}

const getThemeName = trackThemeName();

/** Follows the system's color scheme, with one subscription for all components. */
export function ThemeProvider({ children }: { children: ReactNode }) {
  // react-native-web's `useColorScheme` would miss a change between a render and its effects.
  const themeName = useSyncExternalStore(subscribeToAppearance, getThemeName);
  return <ThemeNameContext value={themeName}>{children}</ThemeNameContext>;
}

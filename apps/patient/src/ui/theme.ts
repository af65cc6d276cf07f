import { createContext, use } from 'react';
import { Platform, StyleSheet } from 'react-native';

const LIGHT_COLORS = {
  page: '#F4F7F7',
  card: '#FFFFFF',
  divider: '#D5DEE0',
  fieldBorder: '#71858C',
  backdrop: '#14242B99',
  text: '#14242B',
  /** Text on a `primary` or `urgent` fill. */
  onFill: '#FFFFFF',
  muted: '#4C6068',
  mutedTint: '#E6ECED',
  primary: '#0B6470',
  primaryTint: '#DFF1F1',
  success: '#17602F',
  successTint: '#DFF3E5',
  warning: '#6E4B00',
  warningTint: '#FFF1CC',
  urgent: '#A3231A',
  urgentTint: '#FDE7E5',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;
/** A color that has a tint to stand on. */
export type Tone = 'muted' | 'primary' | 'success' | 'warning' | 'urgent';

const DARK_COLORS: Colors = {
  page: '#0D171B',
  card: '#17252B',
  divider: '#2E4149',
  fieldBorder: '#7F949B',
  backdrop: '#000000B3',
  text: '#E9F0F1',
  onFill: '#08191D',
  muted: '#A9BBC1',
  mutedTint: '#22333A',
  primary: '#6CCBD6',
  primaryTint: '#123A41',
  success: '#8FDCA8',
  successTint: '#153823',
  warning: '#F2CE78',
  warningTint: '#3D2F0B',
  urgent: '#FFA79E',
  urgentTint: '#481B17',
};

export const PALETTES = { light: LIGHT_COLORS, dark: DARK_COLORS };
export type ThemeName = keyof typeof PALETTES;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { badge: 8, control: 12, card: 16, pill: 999 } as const;
/** Distinguishes 0 from O and 1 from I. */
export const MONOSPACE_FONT = Platform.select({ ios: 'Menlo', default: 'monospace' });
export const MIN_TOUCH_SIZE = 48;
export const PRESSED_STYLE = { opacity: 0.7 } as const;
/** Keeps lines readable on tablets and desktops. */
export const CONTENT_COLUMN = { width: '100%', maxWidth: 680, alignSelf: 'center' } as const;
export const LIST_ROW = {
  ...CONTENT_COLUMN,
  paddingHorizontal: spacing.lg,
  paddingBottom: spacing.md,
};

export const ThemeNameContext = createContext<ThemeName>('light');

export function useThemeName(): ThemeName {
  return use(ThemeNameContext);
}

export function useColors(): Colors {
  return PALETTES[useThemeName()];
}

/** Builds a style sheet for each palette once, and returns the hook that picks the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(buildStyles(PALETTES.light)),
    dark: StyleSheet.create(buildStyles(PALETTES.dark)),
  };
  return function useStyles() {
    return sheets[useThemeName()];
  };
}

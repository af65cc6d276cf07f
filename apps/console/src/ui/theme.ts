import {
  Alert,
  Badge,
  Card,
  createTheme,
  type CSSVariablesResolver,
  Modal,
  Notification,
  Table,
} from '@mantine/core';

/** A text color and the tint behind it. */
type Tone = [text: string, tint: string];

interface Palette {
  page: string;
  card: string;
  divider: string;
  fieldBorder: string;
  text: string;
  mutedText: string;
  tones: Record<'teal' | 'green' | 'yellow' | 'red' | 'gray', Tone>;
}

const LIGHT_PALETTE: Palette = {
  page: '#F4F7F7',
  card: '#FFFFFF',
  divider: '#D5DEE0',
  fieldBorder: '#71858C',
  text: '#14242B',
  mutedText: '#4C6068',
  tones: {
    teal: ['#0B6470', '#DFF1F1'],
    green: ['#17602F', '#DFF3E5'],
    yellow: ['#6E4B00', '#FFF1CC'],
    red: ['#A3231A', '#FDE7E5'],
    gray: ['#4C6068', '#E7EDEE'],
  },
};

const DARK_PALETTE: Palette = {
  page: '#0D171B',
  card: '#17252B',
  divider: '#2E4149',
  fieldBorder: '#7C9199',
  text: '#E9F0F1',
  mutedText: '#A9BBC1',
  tones: {
    teal: ['#6CCBD6', '#123A41'],
    green: ['#8FDCA8', '#153823'],
    yellow: ['#F2CE78', '#3D2F0B'],
    red: ['#FFA79E', '#481B17'],
    gray: ['#A9BBC1', '#24353C'],
  },
};

function listToneVariables([name, [text, tint]]: [string, Tone]): [string, string][] {
  return Object.entries({
    text,
    filled: text,
    'filled-hover': `color-mix(in srgb, ${text} 80%, var(--mantine-color-text))`,
    light: tint,
    'light-hover': `color-mix(in srgb, ${tint} 92%, ${text})`,
    'light-color': text,
    outline: text,
    'outline-hover': tint,
  }).map(([variant, color]) => [`--mantine-color-${name}-${variant}`, color]);
}

function getPaletteVariables(palette: Palette) {
  return {
    '--console-page': palette.page,
    '--console-divider': palette.divider,
    '--mantine-color-body': palette.card,
    '--mantine-primary-color-contrast': palette.card,
    '--mantine-color-text': palette.text,
    '--mantine-color-dimmed': palette.mutedText,
    '--mantine-color-placeholder': palette.mutedText,
    '--mantine-color-anchor': palette.tones.teal[0],
    '--mantine-color-error': palette.tones.red[0],
    '--mantine-color-default': palette.card,
    '--mantine-color-default-hover': palette.page,
    '--mantine-color-default-color': palette.text,
    '--mantine-color-default-border': palette.fieldBorder,
    ...Object.fromEntries(Object.entries(palette.tones).flatMap(listToneVariables)),
  };
}

export const resolveCssVariables: CSSVariablesResolver = () => ({
  variables: {},
  light: getPaletteVariables(LIGHT_PALETTE),
  dark: getPaletteVariables(DARK_PALETTE),
});

export const THEME = createTheme({
  primaryColor: 'teal',
  black: LIGHT_PALETTE.text,
  fontSizes: { xs: '0.875rem', sm: '0.9375rem', md: '1rem' },
  headings: {
    sizes: {
      h1: { fontSize: '1.625rem' },
      h2: { fontSize: '1.1875rem' },
      h3: { fontSize: '1rem' },
    },
  },
  defaultRadius: 'md',
  cursorType: 'pointer',
  respectReducedMotion: true,
  components: {
    Alert: Alert.extend({ defaultProps: { radius: 12 } }),
    Badge: Badge.extend({ defaultProps: { variant: 'light', size: 'lg', radius: 'md' } }),
    Card: Card.extend({ defaultProps: { withBorder: true, radius: 'lg', padding: 'lg' } }),
    Modal: Modal.extend({
      // A stray click must not discard a half-filled form.
      defaultProps: {
        radius: 'lg',
        padding: 'lg',
        closeOnClickOutside: false,
        closeButtonProps: { 'aria-label': 'Close' },
      },
    }),
    Notification: Notification.extend({
      defaultProps: { withBorder: true, closeButtonProps: { 'aria-label': 'Dismiss' } },
    }),
    Table: Table.extend({ defaultProps: { horizontalSpacing: 'md', verticalSpacing: 'sm' } }),
  },
});

import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import { type ColorName, createThemedStyles } from './theme';

const variants = StyleSheet.create({
  display: { fontSize: 26, lineHeight: 32, fontWeight: '700' },
  title: { fontSize: 21, lineHeight: 27, fontWeight: '700' },
  heading: { fontSize: 19, lineHeight: 25, fontWeight: '700' },
  label: { fontSize: 17, lineHeight: 24, fontWeight: '600' },
  body: { fontSize: 17, lineHeight: 24 },
  smallLabel: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  small: { fontSize: 15, lineHeight: 20 },
});

const useColorStyles = createThemedStyles((colors) =>
  Object.fromEntries(
    // Without `flexShrink`, text in a row overflows on a phone instead of wrapping.
    Object.entries(colors).map(([name, color]) => [name, { color, flexShrink: 1 }]),
  ),
);

interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants;
  color?: ColorName;
}

export function Text({ variant = 'body', color = 'text', style, ...props }: TextProps) {
  const colorStyles = useColorStyles();
  return <NativeText {...props} style={[variants[variant], colorStyles[color], style]} />;
}

/** Level 1 is the title of the screen. */
export function Heading({ level = 2, ...props }: TextProps & { level?: 1 | 2 | 3 }) {
  return <Text variant="heading" role="heading" aria-level={level} {...props} />;
}

import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from './theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the free space of its parent. */
  fills?: boolean;
}

export function Column({ gap = 'md', fills, style, ...props }: StackProps) {
  return <View {...props} style={[gapStyles[gap], fills && styles.fill, style]} />;
}

export function Row({ style, ...props }: StackProps) {
  return <Column {...props} style={[styles.row, style]} />;
}

/** Puts its children at both ends, and wraps them when large text leaves no room. */
export function SplitRow({ style, ...props }: StackProps) {
  return <Row gap="sm" {...props} style={[styles.split, style]} />;
}

const gapStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(spacing).map(([name, gap]) => [name, { gap }])),
);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  split: { flexWrap: 'wrap', justifyContent: 'space-between' },
});

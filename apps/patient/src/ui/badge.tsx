import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { radius, spacing, type Tone, useColors } from './theme';

const MAX_DISPLAYED_COUNT = 99;

export function Badge({ label, tone }: { label: string; tone: Tone }) {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Text variant="smallLabel" color={tone}>
        {label}
      </Text>
    </View>
  );
}

/** Renders nothing for zero. The parent's spoken label has to include the count. */
export function CountBadge({ count }: { count: number }) {
  const colors = useColors();
  if (count === 0) return null;
  return (
    <View aria-hidden style={[styles.count, { backgroundColor: colors.primary }]}>
      <Text variant="smallLabel" color="onFill">
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.badge,
  },
  count: {
    minWidth: 28,
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
});

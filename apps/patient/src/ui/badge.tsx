import { StyleSheet, View } from 'react-native';
import { Icon, type IconSource } from './icon';
import { Row } from './stack';
import { Text } from './text';
import { radius, spacing, type Tone, useColors } from './theme';

const MAX_DISPLAYED_COUNT = 99;

export function Badge({ label, tone, icon }: { label: string; tone: Tone; icon?: IconSource }) {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }]}>
      {icon && <Icon source={icon} color={tone} size={18} />}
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

/** The parent's spoken label has to say that the item is unread. */
export function UnreadDot() {
  return <View style={[styles.dot, { backgroundColor: useColors().primary }]} />;
}

export function UnreadLabel({ label }: { label: string }) {
  return (
    <Row gap="sm">
      <Text variant="smallLabel" color="primary">
        {label}
      </Text>
      <UnreadDot />
    </Row>
  );
}

const styles = StyleSheet.create({
  dot: { width: 14, height: 14, borderRadius: radius.pill },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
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

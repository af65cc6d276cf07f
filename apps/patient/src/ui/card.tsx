import type { ReactNode } from 'react';
import { Pressable, type StyleProp, View, type ViewStyle } from 'react-native';
import { createThemedStyles, MIN_TOUCH_SIZE, radius, spacing } from './theme';

interface CardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, style }: CardProps) {
  return <View style={[useStyles().card, style]}>{children}</View>;
}

interface PressableCardProps extends CardProps {
  onPress: () => void;
  /** By default, screen readers speak the card's text. */
  spokenLabel?: string;
}

export function PressableCard({ children, style, onPress, spokenLabel }: PressableCardProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.card, style, pressed && styles.pressed]}
    >
      {children}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    minHeight: MIN_TOUCH_SIZE,
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  pressed: { backgroundColor: colors.mutedTint },
}));

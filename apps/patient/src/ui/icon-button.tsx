import { Pressable } from 'react-native';
import { Icon, type IconSource } from './icon';
import { createThemedStyles, MIN_TOUCH_SIZE, PRESSED_STYLE, radius } from './theme';

const ICON_COLORS = { plain: 'text', primary: 'onFill', disabled: 'muted' } as const;

interface IconButtonProps {
  icon: IconSource;
  spokenLabel: string;
  onPress: () => void;
  variant?: 'plain' | 'primary';
  isDisabled?: boolean;
}

export function IconButton({ icon, spokenLabel, onPress, isDisabled, ...props }: IconButtonProps) {
  const styles = useStyles();
  const variant = isDisabled ? 'disabled' : (props.variant ?? 'plain');
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.base, styles[variant], pressed && PRESSED_STYLE]}
    >
      <Icon source={icon} color={ICON_COLORS[variant]} size={24} />
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  base: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  plain: {},
  primary: { backgroundColor: colors.primary },
  disabled: { backgroundColor: colors.mutedTint },
}));

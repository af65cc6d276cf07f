import { ActivityIndicator, Pressable, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconSource } from './icon';
import { Text } from './text';
import {
  createThemedStyles,
  MIN_TOUCH_SIZE,
  PRESSED_STYLE,
  radius,
  spacing,
  useColors,
} from './theme';

const LABEL_COLORS = {
  primary: 'onFill',
  secondary: 'primary',
  plain: 'primary',
  danger: 'onFill',
  dangerSecondary: 'urgent',
  disabled: 'muted',
} as const;

export interface ButtonProps {
  label: string;
  /** For screen readers, where the label alone is unclear or holds digits. */
  spokenLabel?: string;
  onPress: () => void;
  variant?: Exclude<keyof typeof LABEL_COLORS, 'disabled'>;
  icon?: IconSource;
  isLarge?: boolean;
  /** Show the reason next to a disabled button. */
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps) {
  const { label, icon, isLarge, isDisabled = false, isBusy = false } = props;
  const styles = useStyles();
  const colors = useColors();
  const variant = isDisabled ? 'disabled' : (props.variant ?? 'primary');
  const color = LABEL_COLORS[variant];
  return (
    <Pressable
      role="button"
      aria-label={props.spokenLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : () => props.onPress()}
      style={({ pressed }) => [
        styles.base,
        styles[variant],
        isLarge && styles.large,
        pressed && PRESSED_STYLE,
        props.style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && <Icon source={icon} color={color} size={isLarge ? 26 : 20} />}
      <Text variant={isLarge ? 'title' : 'label'} color={color} style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  base: {
    minHeight: MIN_TOUCH_SIZE + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  large: { minHeight: 72, borderRadius: radius.card },
  label: { textAlign: 'center' },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.card, borderColor: colors.primary },
  plain: {},
  danger: { backgroundColor: colors.urgent },
  dangerSecondary: { backgroundColor: colors.card, borderColor: colors.urgent },
  disabled: { backgroundColor: colors.mutedTint },
}));

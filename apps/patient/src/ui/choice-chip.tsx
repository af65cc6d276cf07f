import Check from 'lucide-react-native/icons/check';
import { Pressable } from 'react-native';
import { Icon, type IconSource } from './icon';
import { Text } from './text';
import { createThemedStyles, MIN_TOUCH_SIZE, PRESSED_STYLE, radius, spacing } from './theme';

interface ChoiceChipProps {
  label: string;
  /** Put `radio` chips inside a labelled `radiogroup`. */
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
  icon?: IconSource;
  isDisabled?: boolean;
}

export function ChoiceChip({ label, role, isSelected, isDisabled, ...props }: ChoiceChipProps) {
  const styles = useStyles();
  const icon = isSelected ? Check : props.icon;
  const color = isSelected ? 'primary' : 'text';
  return (
    <Pressable
      role={role}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => props.onPress()}
      style={({ pressed }) => [
        styles.chip,
        isSelected && styles.selected,
        isDisabled && styles.disabled,
        pressed && PRESSED_STYLE,
      ]}
    >
      {icon && <Icon source={icon} color={color} size={18} />}
      <Text variant={isSelected ? 'label' : 'body'} color={color}>
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  disabled: { opacity: 0.45 },
}));

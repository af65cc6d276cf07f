import { Platform, Pressable, StyleSheet, Switch } from 'react-native';
import { Row } from './stack';
import { Text } from './text';
import { type Colors, MIN_TOUCH_SIZE, PRESSED_STYLE, useColors } from './theme';

const HALF_OPACITY_HEX = '80';

interface SwitchRowProps {
  label: string;
  /** For a disabled switch, the reason. */
  description?: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** iOS draws a white thumb inside the track. Elsewhere the thumb is larger, and shows the state. */
function getColorProps(colors: Colors, isOn: boolean) {
  if (Platform.OS === 'ios') {
    return {
      trackColor: { false: colors.fieldBorder, true: colors.primary },
      ios_backgroundColor: colors.fieldBorder,
    };
  }
  return {
    trackColor: { false: colors.divider, true: `${colors.primary}${HALF_OPACITY_HEX}` },
    thumbColor: isOn ? colors.primary : colors.fieldBorder,
    // react-native-web ignores `thumbColor` while the switch is on.
    activeThumbColor: colors.primary,
  };
}

/** A press on the text toggles too. Screen readers and keyboards operate only the switch. */
export function SwitchRow({
  label,
  description,
  value,
  onValueChange,
  isDisabled,
}: SwitchRowProps) {
  const colors = useColors();
  return (
    <Row>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={isDisabled ? undefined : () => onValueChange(!value)}
        style={({ pressed }) => [styles.text, pressed && !isDisabled && PRESSED_STYLE]}
      >
        <Text variant="label" aria-hidden>
          {label}
        </Text>
        {description !== undefined && (
          <Text variant="small" color="muted">
            {description}
          </Text>
        )}
      </Pressable>
      <Switch
        // The native Switch ignores `aria-label`.
        accessibilityLabel={label}
        value={value}
        onValueChange={onValueChange}
        disabled={isDisabled}
        {...getColorProps(colors, value)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});

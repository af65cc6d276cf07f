import { Pressable, StyleSheet, Switch } from 'react-native';
import { Row } from './stack';
import { Text } from './text';
import { MIN_TOUCH_SIZE, PRESSED_STYLE, useColors } from './theme';

interface SwitchRowProps {
  label: string;
  /** For a disabled switch, the reason. */
  description?: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  isDisabled?: boolean;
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
        aria-label={label}
        value={value}
        onValueChange={onValueChange}
        disabled={isDisabled}
        trackColor={{ false: colors.fieldBorder, true: colors.primary }}
        ios_backgroundColor={colors.fieldBorder}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});

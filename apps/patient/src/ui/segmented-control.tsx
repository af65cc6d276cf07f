import { Pressable, View } from 'react-native';
import { Text } from './text';
import { createThemedStyles, MIN_TOUCH_SIZE, PRESSED_STYLE, radius, spacing } from './theme';

const TRACK_PADDING = 3;

interface SegmentedControlProps<Value> {
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>) {
  const { values, selectedValue, getLabel, onSelect } = props;
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <Pressable
            key={value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(value)}
            style={({ pressed }) => [
              styles.segment,
              isSelected && styles.selected,
              pressed && PRESSED_STYLE,
            ]}
          >
            <Text variant="label" color={isSelected ? 'text' : 'muted'}>
              {getLabel(value)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: TRACK_PADDING,
    borderRadius: radius.control,
    backgroundColor: colors.mutedTint,
  },
  segment: {
    flexGrow: 1,
    minWidth: '49%',
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control - TRACK_PADDING,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.fieldBorder, backgroundColor: colors.card },
}));

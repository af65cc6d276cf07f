import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { radius, useColors } from './theme';

const SIZES = {
  small: { diameter: 36, variant: 'smallLabel' },
  medium: { diameter: 48, variant: 'label' },
  large: { diameter: 64, variant: 'title' },
} as const;

interface AvatarProps {
  /** Each name contributes its first letter. */
  names: string[];
  size?: keyof typeof SIZES;
}

export function Avatar({ names, size = 'medium' }: AvatarProps) {
  const { primaryTint } = useColors();
  const { diameter, variant } = SIZES[size];
  const initials = names.map(([firstLetter = '']) => firstLetter.toUpperCase()).join('');
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: diameter, height: diameter, backgroundColor: primaryTint }]}
    >
      <Text variant={variant} color="primary" allowFontScaling={false}>
        {initials}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});

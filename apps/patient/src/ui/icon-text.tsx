import { StyleSheet, View } from 'react-native';
import { Icon, type IconSource } from './icon';
import { Text } from './text';
import { type ColorName, spacing } from './theme';

interface IconTextProps {
  icon: IconSource;
  children: string;
  color?: ColorName;
}

/** One line of detail, such as a provider or an address. */
export function IconText({ icon, children, color = 'muted' }: IconTextProps) {
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon source={icon} color={color} size={20} />
      </View>
      <Text color={color}>{children}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: '100%', flexDirection: 'row', gap: spacing.sm },
  icon: { paddingTop: 2 },
});

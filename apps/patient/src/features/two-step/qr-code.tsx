import { StyleSheet, View } from 'react-native';
import { Path, Rect, Svg } from 'react-native-svg';
import { encode } from 'uqr';

const MODULE_SIZE = 4;
/** The margin that the QR code standard requires, in modules. */
const QUIET_ZONE_SIZE = 4;

/** Black on white in both themes, because many scanners cannot read an inverted code. */
export function QrCode({ value, spokenLabel }: { value: string; spokenLabel: string }) {
  const { size, data } = encode(value, { border: QUIET_ZONE_SIZE });
  const path = data
    .flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')))
    .join('');
  return (
    <View accessible role="img" aria-label={spokenLabel} style={styles.frame}>
      <Svg width={size * MODULE_SIZE} height={size * MODULE_SIZE} viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} fill="white" />
        <Path d={path} fill="black" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { alignSelf: 'center' } });

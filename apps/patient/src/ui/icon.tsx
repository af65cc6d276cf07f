import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { type ColorName, useColors } from './theme';

const MAX_ICON_SCALE = 1.5;

export type IconSource = LucideIcon;

interface IconProps {
  source: IconSource;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control or text beside it carries the meaning. It grows with the text size. */
export const Icon = memo(function Icon({ source: Source, color = 'text', size = 22 }: IconProps) {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  return (
    <View aria-hidden>
      <Source color={colors[color]} size={size * Math.min(fontScale, MAX_ICON_SCALE)} />
    </View>
  );
});

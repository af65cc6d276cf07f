import { ActivityIndicator, type ActivityIndicatorProps } from 'react-native';
import { useColors } from './theme';

interface SpinnerProps extends Pick<ActivityIndicatorProps, 'size' | 'style'> {
  spokenLabel: string;
}

export function Spinner({ spokenLabel, ...props }: SpinnerProps) {
  const { primary } = useColors();
  // The native ActivityIndicator ignores `aria-label`.
  return (
    <ActivityIndicator {...props} accessible accessibilityLabel={spokenLabel} color={primary} />
  );
}

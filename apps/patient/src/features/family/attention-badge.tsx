import Users from 'lucide-react-native/icons/users';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { createThemedStyles, radius, spacing } from '../../ui/theme';

/** Overlaps its parent's corner, so that its arrival does not shift the header. */
export function AttentionBadge({ patientCount }: { patientCount: number }) {
  return (
    <Row aria-hidden gap="xs" style={useStyles().badge}>
      <Icon source={Users} color="onFill" size={14} />
      <Text variant="smallLabel" color="onFill" allowFontScaling={false}>
        {patientCount}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    position: 'absolute',
    top: -10,
    right: -spacing.sm,
    paddingHorizontal: 6,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.page,
    backgroundColor: colors.primary,
  },
}));

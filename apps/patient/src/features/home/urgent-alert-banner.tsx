import type { Home } from '@portal/domain';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from '../../locales/language-context';
import { PressableCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { createThemedStyles, radius, spacing } from '../../ui/theme';

export function UrgentAlertBanner({ alert }: { alert: NonNullable<Home['urgentAlert']> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <PressableCard
      onPress={() => navigation.navigate('Alert', { broadcastId: alert.id })}
      style={styles.banner}
    >
      <Icon source={TriangleAlert} color="urgent" />
      <Text color="urgent" style={styles.text}>
        <Text variant="label" color="urgent">
          {t('home.urgentPrefix')}
        </Text>{' '}
        {alert.title}
      </Text>
      <Icon source={ChevronRight} color="urgent" size={20} />
    </PressableCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    borderRadius: radius.control,
    borderWidth: 0,
    backgroundColor: colors.urgentTint,
  },
  text: { flex: 1 },
}));

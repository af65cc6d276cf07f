import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import { View } from 'react-native';
import { useTranslation } from '../../locales/language-context';
import { Icon } from '../../ui/icon';
import { Column, Row, SplitRow } from '../../ui/stack';
import { Heading, Text } from '../../ui/text';
import { createThemedStyles, radius, spacing } from '../../ui/theme';
import { LanguageSwitch } from '../languages/language-switch';

export function WelcomeHeading() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column gap="xs" style={styles.container}>
      <SplitRow style={styles.brand}>
        <Row style={styles.name}>
          <View style={styles.logo}>
            <Icon source={CalendarHeart} color="onFill" size={28} />
          </View>
          <Text variant="title" color="primary">
            {t('common.appName')}
          </Text>
        </Row>
        <LanguageSwitch />
      </SplitRow>
      <Heading level={1} variant="display">
        {t('auth.welcome')}
      </Heading>
      <Text color="muted">{t('auth.tagline')}</Text>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { paddingTop: spacing.xxl, paddingBottom: spacing.sm },
  brand: { marginBottom: spacing.xl },
  name: { flexShrink: 1 },
  logo: { padding: 10, borderRadius: radius.control, backgroundColor: colors.primary },
}));

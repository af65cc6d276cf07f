import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { memo } from 'react';
import { useTranslation } from '../../locales/language-context';
import { PressableCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useAccountProfile } from './queries';

export const VerifyEmailPrompt = memo(function VerifyEmailPrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: profile } = useAccountProfile();
  if (!profile || profile.isEmailVerified) return null;
  return (
    <PressableCard onPress={() => navigation.navigate('AccountEmail')}>
      <Row>
        <Icon source={MailCheck} color="primary" size={24} />
        <Column gap="xs" fills>
          <Text variant="label">{t('account.email.prompt')}</Text>
          <Text variant="small" color="muted">
            {t('account.email.reason')}
          </Text>
        </Column>
        <Icon source={ChevronRight} color="muted" size={20} />
      </Row>
    </PressableCard>
  );
});

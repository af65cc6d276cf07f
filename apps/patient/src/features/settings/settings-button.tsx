import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import { memo } from 'react';
import { useTranslation } from '../../locales/language-context';
import { IconButton } from '../../ui/icon-button';

export const SettingsButton = memo(function SettingsButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={Settings}
      spokenLabel={t('settings.title')}
      onPress={() => navigation.navigate('Settings')}
    />
  );
});

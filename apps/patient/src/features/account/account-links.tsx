import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from '../../locales/language-context';
import { PressableCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/stack';
import { Text } from '../../ui/text';

const LINKS = [
  { screen: 'AccountEmail', icon: Mail, labelKey: 'account.email.title' },
  { screen: 'ChangePassword', icon: KeyRound, labelKey: 'account.password.title' },
  { screen: 'Devices', icon: MonitorSmartphone, labelKey: 'account.devices.title' },
  { screen: 'DeleteAccount', icon: UserX, labelKey: 'account.deletion.title' },
] as const;

export function AccountLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return LINKS.map(({ screen, icon, labelKey }) => (
    <PressableCard key={screen} onPress={() => navigation.navigate(screen)}>
      <Row>
        <Icon source={icon} color="primary" size={24} />
        <Column fills>
          <Text variant="label">{t(labelKey)}</Text>
        </Column>
        <Icon source={ChevronRight} color="muted" size={20} />
      </Row>
    </PressableCard>
  ));
}

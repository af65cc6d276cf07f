import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '../../layout/screen-header';
import { useAccount } from '../../session/account-context';
import { useServices } from '../../session/services-context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Screen, ScrollContent } from '../../ui/screen';
import { Text } from '../../ui/text';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { sessionManager } = useServices();
  const { user } = useAccount();
  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />}>
      <ScrollContent>
        <Card>
          <Text color="muted">{t('settings.signedInAs')}</Text>
          <Text variant="label">{user.email}</Text>
        </Card>
        <Button
          variant="secondary"
          icon={LogOut}
          label={t('settings.signOut')}
          onPress={() => void sessionManager.signOut()}
        />
      </ScrollContent>
    </Screen>
  );
}

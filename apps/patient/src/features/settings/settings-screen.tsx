import { useTranslation } from 'react-i18next';
import { OfflineBar } from '../../layout/offline-bar';
import { ScreenHeader } from '../../layout/screen-header';
import { useAccount } from '../../session/account-context';
import { Card } from '../../ui/card';
import { Screen, ScrollContent } from '../../ui/screen';
import { Heading, Text } from '../../ui/text';
import { AppLockSettings } from '../app-lock/app-lock-settings';
import { NotificationSettings } from '../notifications/notification-settings';
import { SignOutButton } from './sign-out-button';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { user } = useAccount();
  const header = (
    <>
      <ScreenHeader title={t('settings.title')} />
      <OfflineBar />
    </>
  );
  return (
    <Screen header={header}>
      <ScrollContent>
        <NotificationSettings />
        <AppLockSettings />
        <Card>
          <Heading>{t('settings.account')}</Heading>
          <Text>{t('settings.signedInAs', { email: user.email })}</Text>
          <Text variant="small" color="muted">
            {t('settings.signOutEffect')}
          </Text>
          <SignOutButton />
        </Card>
      </ScrollContent>
    </Screen>
  );
}

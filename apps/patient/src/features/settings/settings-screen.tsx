import { AccountScreen } from '../../layout/account-screen';
import { useTranslation } from '../../locales/language-context';
import { useAccount } from '../../session/account-context';
import { Card } from '../../ui/card';
import { ScrollContent } from '../../ui/screen';
import { Heading, Text } from '../../ui/text';
import { AccountLinks } from '../account/account-links';
import { useAccountProfile } from '../account/queries';
import { AppLockSettings } from '../app-lock/app-lock-settings';
import { LanguageSettings } from '../languages/language-settings';
import { NotificationSettings } from '../notifications/notification-settings';
import { TwoStepSettings } from '../two-step/two-step-settings';
import { SignOutButton } from './sign-out-button';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { user } = useAccount();
  const email = useAccountProfile().data?.email ?? user.email;
  return (
    <AccountScreen title={t('settings.title')}>
      <ScrollContent>
        <LanguageSettings />
        <NotificationSettings />
        <AppLockSettings />
        <TwoStepSettings />
        <AccountLinks />
        <Card>
          <Heading>{t('settings.account')}</Heading>
          <Text>{t('settings.signedInAs', { email })}</Text>
          <Text variant="small" color="muted">
            {t('settings.signOutEffect')}
          </Text>
          <SignOutButton />
        </Card>
      </ScrollContent>
    </AccountScreen>
  );
}

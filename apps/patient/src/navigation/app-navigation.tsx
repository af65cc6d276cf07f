import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useMemo } from 'react';
import { NotificationHandler } from '../features/notifications/notification-handler';
import { InviteLinkProvider } from '../features/patients/invite-link';
import { CallTakeover } from '../features/queue/call-takeover';
import { useTranslation } from '../locales/language-context';
import { AccountProvider } from '../session/account-context';
import { useServices } from '../session/services-context';
import { signedInAccountAtom } from '../session/session-manager';
import { PALETTES, useThemeName } from '../ui/theme';
import { createLinkingOptions } from './linking';
import { RootNavigator } from './root-navigator';

function setBackground(theme: Theme, background: string): Theme {
  return { ...theme, colors: { ...theme.colors, background } };
}

const NAVIGATION_THEMES = {
  light: setBackground(DefaultTheme, PALETTES.light.page),
  dark: setBackground(DarkTheme, PALETTES.dark.page),
};

export function AppNavigation() {
  const { t } = useTranslation();
  const { linking, notifier } = useServices();
  const account = useAtomValue(signedInAccountAtom);
  const linkingOptions = useMemo(() => createLinkingOptions(linking), [linking]);
  return (
    <NavigationContainer
      linking={linkingOptions}
      theme={NAVIGATION_THEMES[useThemeName()]}
      // A browser's history keeps page titles after sign-out, so they name only the app.
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <InviteLinkProvider>
        <RootNavigator />
      </InviteLinkProvider>
      {notifier && <NotificationHandler notifier={notifier} />}
      {account && (
        <AccountProvider key={account.user.id} account={account}>
          <CallTakeover />
        </AccountProvider>
      )}
    </NavigationContainer>
  );
}

import { useAtomValue } from 'jotai';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect } from 'react';
import { BackHandler, Keyboard } from 'react-native';
import { useTranslation } from '../../locales/language-context';
import { useAccount } from '../../session/account-context';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/content-states';
import { Notice } from '../../ui/notice';
import { Screen, ScrollContent } from '../../ui/screen';
import { Text } from '../../ui/text';
import { SignOutButton } from '../settings/sign-out-button';
import { hasUnlockFailedAtom } from './app-lock';

function UnlockActions() {
  const { t } = useTranslation();
  const { appLock } = useAccount();
  const hasUnlockFailed = useAtomValue(hasUnlockFailedAtom);

  // The keyboard and Android's back button would otherwise operate the hidden screen.
  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <>
      {hasUnlockFailed && <Notice tone="urgent" message={t('appLock.unlockFailed')} isAnnounced />}
      <Button
        label={t('appLock.unlock')}
        onPress={() => void appLock.unlock(t('appLock.unlockPrompt'))}
      />
      <SignOutButton />
    </>
  );
}

/** Without `isLocked`, this is only the cover that the app switcher shows. */
export function LockScreen({ isLocked }: { isLocked: boolean }) {
  const { t } = useTranslation();
  const footer = (
    <Text color="muted">
      {t('common.notForEmergencies')} {t('common.callEmergencyServices')}
    </Text>
  );
  return (
    <Screen footer={footer}>
      <ScrollContent>
        <EmptyState icon={Lock} title={t(isLocked ? 'appLock.lockedTitle' : 'common.appName')}>
          {isLocked && <UnlockActions />}
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}

import LogOut from 'lucide-react-native/icons/log-out';
import { useState, useSyncExternalStore } from 'react';
import { useTranslation } from '../../locales/language-context';
import { useAccount } from '../../session/account-context';
import { useServices } from '../../session/services-context';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { Text } from '../../ui/text';

/** Asks for confirmation only when sign-out would delete unsent messages. */
export function SignOutButton() {
  const { t } = useTranslation();
  const { sessionManager } = useServices();
  const { outbox } = useAccount();
  const unsentCount = useSyncExternalStore(outbox.subscribe, outbox.getUnsentCount);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const closeDialog = () => setIsDialogOpen(false);
  const signOut = () => void sessionManager.signOut();

  return (
    <>
      <Button
        variant="secondary"
        icon={LogOut}
        label={t('settings.signOut')}
        onPress={unsentCount > 0 ? () => setIsDialogOpen(true) : signOut}
      />
      {isDialogOpen && unsentCount > 0 && (
        <Dialog title={t('settings.unsentTitle', { count: unsentCount })} onDismiss={closeDialog}>
          <Text>{t('settings.unsent', { count: unsentCount })}</Text>
          <Button label={t('settings.staySignedIn')} onPress={closeDialog} />
          <Button
            variant="dangerSecondary"
            label={t('settings.confirmSignOut')}
            onPress={signOut}
          />
        </Dialog>
      )}
    </>
  );
}

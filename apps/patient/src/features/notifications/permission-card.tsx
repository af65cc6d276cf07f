import { useAtomValue } from 'jotai';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useEffect, useState } from 'react';
import { Linking } from 'react-native';
import * as v from 'valibot';
import { useTranslation } from '../../locales/language-context';
import { useAccount } from '../../session/account-context';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { isPermissionDeniedAtom } from './device-registration';

const ENTRY_NAME = 'permission-card-dismissed';

function DismissibleCard() {
  const { t } = useTranslation();
  const { storage } = useAccount();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    storage.read(ENTRY_NAME, v.boolean()).then(
      (isDismissed) => setIsVisible(!isDismissed),
      () => setIsVisible(true),
    );
  }, [storage]);

  function dismissCard(): void {
    setIsVisible(false);
    // A failed write only means that the card shows again later.
    storage.write(ENTRY_NAME, true).catch(() => undefined);
  }

  if (!isVisible) return null;
  return (
    <Notice
      tone="warning"
      icon={BellOff}
      title={t('notifications.permission.title')}
      message={t('notifications.permission.message')}
    >
      <Button
        variant="secondary"
        label={t('notifications.permission.openSettings')}
        onPress={() => void Linking.openSettings()}
      />
      <Button
        variant="plain"
        label={t('notifications.permission.dismiss')}
        spokenLabel={t('notifications.permission.dismissSpoken')}
        onPress={dismissCard}
      />
    </Notice>
  );
}

export function NotificationPermissionCard() {
  return useAtomValue(isPermissionDeniedAtom) ? <DismissibleCard /> : null;
}

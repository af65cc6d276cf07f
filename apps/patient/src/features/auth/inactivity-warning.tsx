import type { InactivityTimer } from '@portal/api-client';
import { useAtomValue } from 'jotai';
import { useSyncExternalStore } from 'react';
import { useTranslation } from '../../locales/language-context';
import { sessionStateAtom } from '../../session/session-manager';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { Text } from '../../ui/text';

export function InactivityWarning({ timer }: { timer: InactivityTimer }) {
  const { t } = useTranslation();
  const isSignedIn = useAtomValue(sessionStateAtom).status === 'signedIn';
  const isWarningDue = useSyncExternalStore(timer.subscribe, timer.isWarningDue);
  if (!isSignedIn || !isWarningDue) return null;
  return (
    <Dialog title={t('auth.inactivityTitle')} onDismiss={timer.extend}>
      <Text role="alert">{t('auth.inactivityWarning')}</Text>
      <Button label={t('settings.staySignedIn')} onPress={timer.extend} />
    </Dialog>
  );
}

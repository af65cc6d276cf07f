import { useMutation, useQuery } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import { ErrorNotice } from '../../layout/error-notice';
import { useTranslation } from '../../locales/language-context';
import { useAccount } from '../../session/account-context';
import { useServices } from '../../session/services-context';
import { Card } from '../../ui/card';
import { Notice } from '../../ui/notice';
import { SwitchRow } from '../../ui/switch-row';
import { Heading } from '../../ui/text';
import { lockStatusAtom } from './app-lock';

/** As a query, it runs again when the user returns from enrolling in the system's settings. */
function useBiometricsAvailability() {
  const { biometrics } = useServices();
  const { data: isEnrolled } = useQuery({
    queryKey: ['biometrics'],
    queryFn: () => biometrics?.isEnrolled() ?? false,
    networkMode: 'always',
  });
  if (!biometrics) return 'unsupported';
  return isEnrolled === false ? 'notEnrolled' : 'available';
}

export function AppLockSettings() {
  const { t } = useTranslation();
  const { appLock } = useAccount();
  const isEnabled = useAtomValue(lockStatusAtom) !== 'disabled';
  const availability = useBiometricsAvailability();
  const mutation = useMutation({
    mutationFn: async (shouldEnable: boolean) =>
      shouldEnable ? appLock.enable(t('appLock.enablePrompt')) : appLock.disable(),
  });

  return (
    <Card>
      <Heading>{t('appLock.title')}</Heading>
      <SwitchRow
        label={t('appLock.toggle')}
        description={t(`appLock.availability.${availability}`)}
        value={mutation.isPending ? mutation.variables : isEnabled}
        onValueChange={(shouldEnable) => mutation.mutate(shouldEnable)}
        // A lock that is on can always be turned off.
        isDisabled={mutation.isPending || (availability !== 'available' && !isEnabled)}
      />
      {mutation.data === 'failed' && (
        <Notice tone="urgent" message={t('appLock.enableFailed')} isAnnounced />
      )}
      <ErrorNotice error={mutation.error} />
    </Card>
  );
}

import { UnreachableError } from '@portal/api-client';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { ErrorNotice } from '../../layout/error-notice';
import { useTranslation } from '../../locales/language-context';
import { useHasNetwork } from '../../session/connectivity';
import { Notice } from '../../ui/notice';

/** Wi-Fi behind a captive portal counts as a network, so an unreachable API reads as offline too. */
export function CheckInError({ error }: { error: unknown }) {
  const { t } = useTranslation();
  const hasNetwork = useHasNetwork();
  if (hasNetwork && !(error instanceof UnreachableError)) return <ErrorNotice error={error} />;
  return (
    <Notice
      tone="warning"
      icon={WifiOff}
      title={t('checkIn.offlineTitle')}
      message={t('checkIn.offline')}
      isAnnounced
    />
  );
}

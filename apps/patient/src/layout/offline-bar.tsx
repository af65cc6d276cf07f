import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from '../locales/language-context';
import { useIsOffline } from '../session/connectivity';
import { Notice } from '../ui/notice';

export function OfflineBar() {
  const { t } = useTranslation();
  if (!useIsOffline()) return null;
  return <Notice tone="muted" icon={WifiOff} message={t('common.offline')} isAnnounced />;
}

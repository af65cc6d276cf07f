import type { Severity } from '@portal/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from '../../locales/language-context';
import { Badge } from '../../ui/badge';

const SEVERITY_STYLES = {
  info: { tone: 'primary', icon: Info },
  advisory: { tone: 'warning', icon: CircleAlert },
  urgent: { tone: 'urgent', icon: TriangleAlert },
} as const;

export function SeverityBadge({ severity }: { severity: Severity }) {
  const { t } = useTranslation();
  return <Badge label={t(`alerts.severity.${severity}`)} {...SEVERITY_STYLES[severity]} />;
}

import type { Practice } from '@portal/domain';
import { useTranslation } from '../../locales/language-context';
import { Text } from '../../ui/text';

export function OfficeAvailability({ practice }: { practice: Practice }) {
  const { t } = useTranslation();
  const { replyTime, officeHours } = practice;
  const lines = [
    replyTime && t('messages.replyTime', { replyTime }),
    officeHours && t('messages.officeHours', { officeHours }),
  ].filter(Boolean);
  if (lines.length === 0) return null;
  return (
    <Text variant="small" color="muted">
      {lines.join('\n')}
    </Text>
  );
}

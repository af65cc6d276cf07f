import { hasProblemCode, isTransientError } from '@portal/api-client';
import { ErrorNotice } from '../../layout/error-notice';
import { useTranslation } from '../../locales/language-context';
import { Notice } from '../../ui/notice';

export function AuthErrorNotice({ error }: { error: unknown }) {
  const { t } = useTranslation();
  const isUnreachable = isTransientError(error) && !hasProblemCode(error, 'rate_limited');
  if (isUnreachable) return <Notice tone="urgent" message={t('auth.unreachable')} isAnnounced />;
  return <ErrorNotice error={error} />;
}

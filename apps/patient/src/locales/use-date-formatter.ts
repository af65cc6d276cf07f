import { MINUTE_MS } from '@portal/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../session/use-now';
import { createDateFormatter, type DateFormatter } from './date-formatter';
import { useLanguage } from './language-context';

export function useDateFormatter(): DateFormatter {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const now = useNow(MINUTE_MS);
  return useMemo(() => createDateFormatter(language, t, now), [language, t, now]);
}

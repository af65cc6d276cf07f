import { MINUTE_MS } from '@portal/domain';
import { useMemo } from 'react';
import { useNow } from '../session/use-now';
import { createDateFormatter, type DateFormatter } from './date-formatter';
import { useTranslation } from './language-context';

export function useDateFormatter(): DateFormatter {
  const { t, language } = useTranslation();
  const now = useNow(MINUTE_MS);
  return useMemo(() => createDateFormatter(language, t, now), [language, t, now]);
}

import { MINUTE_MS } from '@portal/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../session/use-now';
import { createDateFormatter, type DateFormatter } from './date-formatter';

export function useDateFormatter(): DateFormatter {
  const { t, i18n } = useTranslation();
  const now = useNow(MINUTE_MS);
  return useMemo(() => createDateFormatter(i18n.language, t, now), [i18n.language, t, now]);
}

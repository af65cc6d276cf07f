import { describeError } from '../locales/describe-error';
import { useTranslation } from '../locales/language-context';
import { Notice } from '../ui/notice';

/** Shows why a write failed. Renders nothing without an error. */
export function ErrorNotice({ error }: { error: unknown }) {
  const { t } = useTranslation();
  return error ? <Notice tone="urgent" message={describeError(t, error)} isAnnounced /> : null;
}

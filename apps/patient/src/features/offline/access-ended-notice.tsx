import { useAtom } from 'jotai';
import { useTranslation } from '../../locales/language-context';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { revokedIdsAtom } from './purge-revoked-data';

/** Explains why screens closed or unsent messages disappeared. It names nothing that was purged. */
export function AccessEndedNotice() {
  const { t } = useTranslation();
  const [revokedIds, setRevokedIds] = useAtom(revokedIdsAtom);
  if (!revokedIds) return null;
  return (
    <Notice
      tone="warning"
      title={t('offline.accessEndedTitle')}
      message={t('offline.accessEnded')}
      isAnnounced
    >
      <Button
        variant="secondary"
        label={t('offline.dismiss')}
        onPress={() => setRevokedIds(null)}
      />
    </Notice>
  );
}

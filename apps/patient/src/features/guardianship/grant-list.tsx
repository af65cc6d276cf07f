import type { Patient, RecordGrant } from '@portal/domain';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { ErrorNotice } from '../../layout/error-notice';
import { PagedList } from '../../layout/paged-list';
import { useTranslation } from '../../locales/language-context';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/content-states';
import { Dialog } from '../../ui/dialog';
import { Notice } from '../../ui/notice';
import { Column } from '../../ui/stack';
import { Text } from '../../ui/text';
import { GrantRow } from './grant-row';
import { useRecordGrants, useRevokeGrant } from './queries';

export function GrantList({ patient }: { patient: Patient }) {
  const { t } = useTranslation();
  const query = useRecordGrants(patient.id);
  const revocation = useRevokeGrant();
  const [selectedGrant, setSelectedGrant] = useState<RecordGrant>();
  const hasGrants = query.data?.pages.some((page) => page.items.length > 0);
  const closeDialog = () => setSelectedGrant(undefined);

  function openDialog(grant: RecordGrant): void {
    revocation.reset();
    setSelectedGrant(grant);
  }

  function describeRevocation(key: 'revokeEffect' | 'revoked', { email, practice }: RecordGrant) {
    return t(`guardianship.${key}`, { email, name: patient.firstName, practice: practice.name });
  }

  const header = (
    <Column>
      {revocation.isSuccess && (
        <Notice
          tone="success"
          message={describeRevocation('revoked', revocation.variables)}
          isAnnounced
        />
      )}
      {hasGrants && <Text color="muted">{t('guardianship.intro')}</Text>}
    </Column>
  );
  return (
    <>
      <PagedList
        query={query}
        header={header}
        renderItem={(grant) => <GrantRow grant={grant} onRevoke={() => openDialog(grant)} />}
        emptyState={
          <EmptyState
            icon={ShieldCheck}
            title={t('guardianship.emptyTitle')}
            message={t('guardianship.empty')}
          />
        }
      />
      {selectedGrant && !revocation.isSuccess && (
        <Dialog title={t('guardianship.revokeTitle')} onDismiss={closeDialog}>
          <Text>{describeRevocation('revokeEffect', selectedGrant)}</Text>
          <ErrorNotice error={revocation.error} />
          <Button
            variant="danger"
            label={t('guardianship.confirmRevoke')}
            isBusy={revocation.isPending}
            onPress={() => revocation.mutate(selectedGrant)}
          />
          <Button variant="secondary" label={t('guardianship.keep')} onPress={closeDialog} />
        </Dialog>
      )}
    </>
  );
}

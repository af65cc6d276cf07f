import { Button } from '@mantine/core';
import { assertSuccess } from '@portal/api-client';
import type { PracticeKey } from '@portal/domain';
import { openConfirmDialog } from '../../forms/confirm-dialog';
import { PagedContent } from '../../layout/paged-content';
import { useStaff } from '../../session/staff-context';
import { type Column, DataTable } from '../../ui/data-table';
import { TabHeader } from '../../ui/tab-header';
import { useDateFormatter } from '../../wording/use-date-formatter';
import { NewKeyForm } from './new-key-form';
import { PRACTICE_KEY_QUERY_KEY, usePracticeKeys } from './queries';
import { ROLE_LABELS } from './role-field';

function RevokeButton({ practiceKey: { id, name } }: { practiceKey: PracticeKey }) {
  const { api } = useStaff();
  const confirmRevocation = () =>
    openConfirmDialog('Revoke this key?', {
      message: `“${name}” will stop working at once. This cannot be undone.`,
      confirmLabel: 'Revoke key',
      submit: () => assertSuccess(api.DELETE('/staff/keys/{id}', { params: { path: { id } } })),
      invalidates: [PRACTICE_KEY_QUERY_KEY],
      successMessage: 'Key revoked',
    });
  return (
    <Button variant="outline" color="red" aria-label={`Revoke ${name}`} onClick={confirmRevocation}>
      Revoke
    </Button>
  );
}

export function KeysTab() {
  const query = usePracticeKeys();
  const { formatDate } = useDateFormatter();
  const columns: Column<PracticeKey>[] = [
    { header: 'Name', renderCell: ({ name }) => <strong>{name}</strong> },
    { header: 'Role', renderCell: ({ role }) => ROLE_LABELS[role] },
    { header: 'Created', renderCell: ({ createdAt }) => formatDate(createdAt) },
    {
      header: 'Actions',
      isHeaderHidden: true,
      width: 130,
      renderCell: (practiceKey) => <RevokeButton practiceKey={practiceKey} />,
    },
  ];
  return (
    <>
      <TabHeader
        description="A key lets one of your own systems use the portal without a person signing in."
        actionLabel="Create a key"
        form={<NewKeyForm />}
      />
      <PagedContent
        query={query}
        empty={{ title: 'No keys', hint: 'Create one when another system needs access.' }}
      >
        {(keys) => <DataTable label="Keys" columns={columns} items={keys} />}
      </PagedContent>
    </>
  );
}

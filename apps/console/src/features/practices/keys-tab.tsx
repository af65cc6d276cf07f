import { Button, TextInput } from '@mantine/core';
import { assertSuccess, readResponse } from '@portal/api-client';
import {
  IssuedPracticeKeySchema,
  KEY_ROLES,
  NewPracticeKeySchema,
  type PracticeKey,
} from '@portal/domain';
import { openConfirmDialog } from '../../forms/confirm-dialog';
import { Form } from '../../forms/form';
import { useSchemaForm } from '../../forms/use-schema-form';
import { PagedContent } from '../../layout/paged-content';
import { useStaff } from '../../session/staff-context';
import { type Column, DataTable } from '../../ui/data-table';
import { closeDialog } from '../../ui/dialogs';
import { useDateFormatter } from '../../wording/use-date-formatter';
import { OneTimeSecret } from './one-time-secret';
import { PRACTICE_KEY_QUERY_KEY, usePracticeKeys } from './queries';
import { ROLE_LABELS, RoleField } from './role-field';
import { TabHeader } from './tab-header';

function NewKeyForm() {
  const { api } = useStaff();
  const form = useSchemaForm({
    schema: NewPracticeKeySchema,
    initialValues: { name: '', role: 'desk' },
    submit: (body) => readResponse(IssuedPracticeKeySchema, api.POST('/staff/keys', { body })),
    invalidates: [PRACTICE_KEY_QUERY_KEY],
  });
  if (form.mutation.data) {
    return (
      <OneTimeSecret
        label="Key"
        secret={form.mutation.data.key}
        instructions="Enter this key in the system that needs it. Guard it like a password."
      />
    );
  }
  return (
    <Form form={form} submitLabel="Create key" onCancel={closeDialog}>
      <TextInput
        label="Name"
        description="The system that will use it."
        data-autofocus
        {...form.getInputProps('name')}
      />
      <RoleField roles={KEY_ROLES} {...form.getInputProps('role')} />
    </Form>
  );
}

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

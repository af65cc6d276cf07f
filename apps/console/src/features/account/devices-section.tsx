import { Badge, Button, Group, Title } from '@mantine/core';
import { assertSuccess } from '@portal/api-client';
import { RemoteSignOutSchema, type SignedInDevice } from '@portal/domain';
import { Form } from '../../forms/form';
import { useSchemaForm } from '../../forms/use-schema-form';
import { PagedContent } from '../../layout/paged-content';
import { useStaff } from '../../session/staff-context';
import { CurrentPasswordInput } from '../../ui/current-password-input';
import { type Column, DataTable } from '../../ui/data-table';
import { closeDialog, openDialog } from '../../ui/dialogs';
import { useDateFormatter } from '../../wording/use-date-formatter';
import { ACCOUNT_QUERY_KEY, useSignedInDevices } from './queries';

const getDeviceName = (device: SignedInDevice) => device.name ?? 'Unknown device';

/** Without `sessionId`, it signs out all other devices. */
function SignOutForm({ sessionId }: { sessionId?: string }) {
  const { api } = useStaff();
  const form = useSchemaForm({
    schema: RemoteSignOutSchema,
    initialValues: { currentPassword: '', sessionId },
    submit: (body) => assertSuccess(api.POST('/staff/account/sessions/end', { body })),
    invalidates: [ACCOUNT_QUERY_KEY],
    successMessage: sessionId ? 'Device signed out' : 'Other devices signed out',
    onSuccess: closeDialog,
  });
  return (
    <Form form={form} submitLabel="Sign out now" isDestructive onCancel={closeDialog}>
      <CurrentPasswordInput data-autofocus {...form.getInputProps('currentPassword')} />
    </Form>
  );
}

function DeviceAction({ device }: { device: SignedInDevice }) {
  if (device.isCurrent) return <Badge>This device</Badge>;
  const title = `Sign out ${getDeviceName(device)}`;
  return (
    <Button
      variant="default"
      aria-label={title}
      onClick={() => openDialog(title, <SignOutForm sessionId={device.id} />)}
    >
      Sign out
    </Button>
  );
}

export function DevicesSection() {
  const query = useSignedInDevices();
  const { formatDateTime } = useDateFormatter();
  const hasOtherDevices = query.data?.pages[0]?.items.some((device) => !device.isCurrent);
  const columns: Column<SignedInDevice>[] = [
    { header: 'Device', renderCell: (device) => <strong>{getDeviceName(device)}</strong> },
    { header: 'Signed in', renderCell: (device) => formatDateTime(device.signedInAt) },
    {
      header: 'Last used',
      renderCell: (device) => (device.isCurrent ? 'Now' : formatDateTime(device.lastUsedAt)),
    },
    {
      header: 'Actions',
      isHeaderHidden: true,
      width: 150,
      renderCell: (device) => <DeviceAction device={device} />,
    },
  ];
  return (
    <>
      <Group justify="space-between" mih={40}>
        <Title order={2}>Signed-in devices</Title>
        {hasOtherDevices && (
          <Button
            variant="outline"
            color="red"
            onClick={() => openDialog('Sign out all other devices', <SignOutForm />)}
          >
            Sign out all other devices
          </Button>
        )}
      </Group>
      <PagedContent query={query} empty={{ title: 'No devices', hint: 'Sign in again.' }}>
        {(devices) => <DataTable label="Signed-in devices" columns={columns} items={devices} />}
      </PagedContent>
    </>
  );
}

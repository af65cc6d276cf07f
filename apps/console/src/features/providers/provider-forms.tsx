import { Checkbox, TextInput } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { assertSuccess } from '@portal/api-client';
import {
  type NewProvider,
  NewProviderSchema,
  ProviderUpdateSchema,
  type StaffProvider,
} from '@portal/domain';
import { Form } from '../../forms/form';
import { useSchemaForm } from '../../forms/use-schema-form';
import { useStaff } from '../../session/staff-context';
import { closeDialog } from '../../ui/dialogs';
import { PROVIDER_QUERY_KEY } from './queries';

const SAVE_OPTIONS = {
  invalidates: [PROVIDER_QUERY_KEY],
  successMessage: 'Provider saved',
  onSuccess: closeDialog,
};

function ProviderFields({ getInputProps }: Pick<UseFormReturnType<NewProvider>, 'getInputProps'>) {
  return (
    <>
      <TextInput
        label="Name"
        description="As patients should see it, with any title."
        data-autofocus
        {...getInputProps('name')}
      />
      <TextInput label="Specialty" {...getInputProps('specialty')} />
      <Checkbox
        label="Subscribed"
        description="Patients can request visits in the app."
        {...getInputProps('subscribed', { type: 'checkbox' })}
      />
    </>
  );
}

export function NewProviderForm() {
  const { api } = useStaff();
  const form = useSchemaForm({
    ...SAVE_OPTIONS,
    schema: NewProviderSchema,
    initialValues: { name: '', specialty: '', subscribed: true },
    submit: (body) => assertSuccess(api.POST('/staff/providers', { body })),
  });
  return (
    <Form form={form} submitLabel="Add provider" onCancel={closeDialog}>
      <ProviderFields getInputProps={form.getInputProps} />
    </Form>
  );
}

export function EditProviderForm({ provider }: { provider: StaffProvider }) {
  const { api } = useStaff();
  const { id, name, specialty, subscriptionEnabled, active, version } = provider;
  const form = useSchemaForm({
    ...SAVE_OPTIONS,
    schema: ProviderUpdateSchema,
    initialValues: {
      name,
      specialty,
      subscribed: subscriptionEnabled,
      active,
      expectedVersion: version,
    },
    submit: (body) =>
      assertSuccess(api.PUT('/staff/providers/{id}', { params: { path: { id } }, body })),
  });
  return (
    <Form form={form} submitLabel="Save" onCancel={closeDialog}>
      <ProviderFields getInputProps={form.getInputProps} />
      <Checkbox
        label="Active"
        description="An inactive provider leaves the directory and takes no new visits. Booked visits stay until you move or cancel them."
        {...form.getInputProps('active', { type: 'checkbox' })}
      />
    </Form>
  );
}

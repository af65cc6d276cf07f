import { TextInput } from '@mantine/core';
import { readResponse } from '@portal/api-client';
import { IssuedPracticeKeySchema, KEY_ROLES, NewPracticeKeySchema } from '@portal/domain';
import { Form } from '../../forms/form';
import { useSchemaForm } from '../../forms/use-schema-form';
import { useStaff } from '../../session/staff-context';
import { closeDialog } from '../../ui/dialogs';
import { OneTimeSecret } from '../../ui/one-time-secret';
import { PRACTICE_KEY_QUERY_KEY } from './queries';
import { RoleField } from './role-field';

export function NewKeyForm() {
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

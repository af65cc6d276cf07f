import { Text, TextInput } from '@mantine/core';
import { assertSuccess } from '@portal/api-client';
import { EmailChangeSchema, EmailConfirmationSchema } from '@portal/domain';
import { Form } from '../../forms/form';
import { useSchemaForm } from '../../forms/use-schema-form';
import { useStaff } from '../../session/staff-context';
import { CurrentPasswordInput } from '../../ui/current-password-input';
import { closeDialog } from '../../ui/dialogs';
import { EmailCodeInput } from './email-code-input';
import { ACCOUNT_QUERY_KEY } from './queries';

export function ConfirmEmailForm({ email }: { email: string }) {
  const { api } = useStaff();
  const form = useSchemaForm({
    schema: EmailConfirmationSchema,
    initialValues: { email, code: '' },
    submit: (body) => assertSuccess(api.POST('/staff/account/email/confirm', { body })),
    invalidates: [ACCOUNT_QUERY_KEY],
    successMessage: 'E-mail confirmed',
    onSuccess: closeDialog,
  });
  return (
    <Form form={form} submitLabel="Confirm" onCancel={closeDialog}>
      <Text>We sent a code to {email}.</Text>
      <EmailCodeInput {...form.getInputProps('code')} />
    </Form>
  );
}

export function ChangeEmailForm() {
  const { api } = useStaff();
  const form = useSchemaForm({
    schema: EmailChangeSchema,
    initialValues: { newEmail: '', currentPassword: '' },
    async submit(body) {
      await assertSuccess(api.POST('/staff/account/new-email/send-code', { body }));
      return body.newEmail;
    },
  });
  if (form.mutation.data) return <ConfirmEmailForm email={form.mutation.data} />;
  return (
    <Form form={form} submitLabel="Send code" onCancel={closeDialog}>
      <TextInput
        label="New e-mail"
        description="Nothing changes until you enter the code we send there."
        inputMode="email"
        data-autofocus
        {...form.getInputProps('newEmail')}
      />
      <CurrentPasswordInput {...form.getInputProps('currentPassword')} />
    </Form>
  );
}

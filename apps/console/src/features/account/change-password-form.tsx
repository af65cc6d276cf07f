import { PasswordInput } from '@mantine/core';
import { assertSuccess } from '@portal/api-client';
import { MIN_PASSWORD_LENGTH, PasswordChangeSchema } from '@portal/domain';
import { Form } from '../../forms/form';
import { useSchemaForm } from '../../forms/use-schema-form';
import { PROFILE_QUERY_KEY } from '../../session/profile-query';
import { useStaff } from '../../session/staff-context';
import { CurrentPasswordInput } from '../../ui/current-password-input';
import { closeDialog } from '../../ui/dialogs';

export function ChangePasswordForm() {
  const { api, profile, signOut } = useStaff();
  const isRequired = profile.mustChangePassword;
  const form = useSchemaForm({
    schema: PasswordChangeSchema,
    initialValues: { currentPassword: '', newPassword: '' },
    submit: (body) => assertSuccess(api.POST('/staff/me/password', { body })),
    invalidates: [PROFILE_QUERY_KEY],
    successMessage: 'Password changed',
    onSuccess: closeDialog,
  });

  return (
    <Form
      form={form}
      submitLabel="Save password"
      cancelLabel={isRequired ? 'Sign out' : 'Cancel'}
      onCancel={isRequired ? signOut : closeDialog}
    >
      <CurrentPasswordInput
        label={isRequired ? 'Temporary password' : 'Current password'}
        data-autofocus
        {...form.getInputProps('currentPassword')}
      />
      <PasswordInput
        label="New password"
        description={`At least ${MIN_PASSWORD_LENGTH} characters. Saving signs you out everywhere else.`}
        autoComplete="new-password"
        {...form.getInputProps('newPassword')}
      />
    </Form>
  );
}

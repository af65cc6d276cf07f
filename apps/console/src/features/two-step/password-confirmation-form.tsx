import { Text } from '@mantine/core';
import { type Reauthentication, ReauthenticationSchema } from '@portal/domain';
import type { ComponentProps } from 'react';
import { Form } from '../../forms/form';
import { useSchemaForm } from '../../forms/use-schema-form';
import { PROFILE_QUERY_KEY } from '../../session/profile-query';
import { CurrentPasswordInput } from '../../ui/current-password-input';

interface PasswordConfirmationFormProps<Result> extends Omit<ComponentProps<typeof Form>, 'form'> {
  submit: (body: Reauthentication) => Promise<Result>;
  onSuccess?: (result: Result) => void;
}

export function PasswordConfirmationForm<Result>({
  submit,
  onSuccess,
  children,
  ...formProps
}: PasswordConfirmationFormProps<Result>) {
  const form = useSchemaForm({
    schema: ReauthenticationSchema,
    initialValues: { currentPassword: '' },
    submit,
    invalidates: [PROFILE_QUERY_KEY],
    onSuccess,
  });
  return (
    <Form form={form} {...formProps}>
      <Text>{children}</Text>
      <CurrentPasswordInput autoFocus data-autofocus {...form.getInputProps('currentPassword')} />
    </Form>
  );
}

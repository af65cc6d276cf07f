import { Alert, PasswordInput, Text, TextInput } from '@mantine/core';
import { type SignIn, SignInSchema } from '@portal/domain';
import { Form } from '../../forms/form';
import { useSchemaForm } from '../../forms/use-schema-form';
import { CenteredPage } from '../../ui/centered-page';

interface SignInPageProps {
  isExpired: boolean;
  signIn: (credentials: SignIn) => Promise<void>;
}

export function SignInPage({ isExpired, signIn }: SignInPageProps) {
  const form = useSchemaForm({
    schema: SignInSchema,
    initialValues: { email: '', password: '' },
    submit: signIn,
  });
  return (
    <CenteredPage title="Staff sign-in">
      {isExpired && <Alert color="yellow">Your session has ended. Sign in again.</Alert>}
      <Form form={form} submitLabel="Sign in">
        <TextInput
          label="E-mail"
          inputMode="email"
          autoComplete="username"
          autoFocus
          {...form.getInputProps('email')}
        />
        <PasswordInput
          label="Password"
          autoComplete="current-password"
          {...form.getInputProps('password')}
        />
        <Text size="sm" c="dimmed">
          Forgot your password? A manager can reset it.
        </Text>
      </Form>
    </CenteredPage>
  );
}

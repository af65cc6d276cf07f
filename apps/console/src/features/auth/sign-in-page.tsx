import { Alert, PasswordInput, TextInput } from '@mantine/core';
import { hasProblemCode, INACTIVITY_TIMEOUT_MINUTES } from '@portal/api-client';
import { type SignIn, SignInSchema } from '@portal/domain';
import type { ReactNode } from 'react';
import { Form } from '../../forms/form';
import { useSchemaForm } from '../../forms/use-schema-form';
import type { SignedOutStatus } from '../../session/session-manager';
import { CenteredPage } from '../../ui/centered-page';
import { SignInCodeForm } from '../two-step/sign-in-code-form';

const STATUS_MESSAGES = {
  expired: 'Your session has ended. Sign in again.',
  timedOut: `You were signed out after ${INACTIVITY_TIMEOUT_MINUTES} minutes without activity. Unsent replies and broadcasts are kept.`,
};

interface SignInPageProps {
  status: SignedOutStatus;
  signIn: (credentials: SignIn) => Promise<void>;
  children: ReactNode;
}

export function SignInPage({ status, signIn, children }: SignInPageProps) {
  const form = useSchemaForm({
    schema: SignInSchema,
    initialValues: { email: '', password: '' },
    submit: signIn,
  });
  const { error, variables: credentials } = form.mutation;

  if (credentials && hasProblemCode(error, 'code_required')) {
    return (
      <CenteredPage title="Two-step sign-in">
        <SignInCodeForm
          submitCode={(code) => signIn({ ...credentials, code })}
          onCancel={form.mutation.reset}
        />
      </CenteredPage>
    );
  }
  return (
    <CenteredPage title="Staff sign-in">
      {status !== 'signedOut' && <Alert color="yellow">{STATUS_MESSAGES[status]}</Alert>}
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
      </Form>
      {children}
    </CenteredPage>
  );
}

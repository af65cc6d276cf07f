import { Alert, Button, Modal, PasswordInput, Text, TextInput } from '@mantine/core';
import {
  MIN_PASSWORD_LENGTH,
  PasswordResetRequestSchema,
  PasswordResetSchema,
} from '@portal/domain';
import { useState } from 'react';
import { Form } from '../../forms/form';
import { useSchemaForm } from '../../forms/use-schema-form';
import type { PasswordResetClient } from '../../session/session-manager';
import { EmailCodeInput } from './email-code-input';

interface ResetStepProps {
  client: PasswordResetClient;
  onReset: () => void;
  onCancel: () => void;
}

function ResetForm({ client, email, onReset, onCancel }: ResetStepProps & { email: string }) {
  const form = useSchemaForm({
    schema: PasswordResetSchema,
    initialValues: { email, code: '', newPassword: '' },
    submit: (reset) => client.resetPassword(reset),
    onSuccess: onReset,
  });
  return (
    <Form form={form} submitLabel="Save password" onCancel={onCancel}>
      <Text>If {email} is the confirmed e-mail of a staff account, a code is on its way.</Text>
      <EmailCodeInput {...form.getInputProps('code')} />
      <PasswordInput
        label="New password"
        description={`At least ${MIN_PASSWORD_LENGTH} characters. Saving signs you out everywhere.`}
        autoComplete="new-password"
        {...form.getInputProps('newPassword')}
      />
    </Form>
  );
}

function RequestForm(props: ResetStepProps) {
  const form = useSchemaForm({
    schema: PasswordResetRequestSchema,
    initialValues: { email: '' },
    async submit(request) {
      await props.client.requestPasswordReset(request);
      return request.email;
    },
  });
  if (form.mutation.data) return <ResetForm {...props} email={form.mutation.data} />;
  return (
    <Form form={form} submitLabel="Send code" onCancel={props.onCancel}>
      <TextInput
        label="Your e-mail"
        description="If you never confirmed it, ask a manager to reset your password."
        inputMode="email"
        autoComplete="username"
        data-autofocus
        {...form.getInputProps('email')}
      />
    </Form>
  );
}

/** Render it outside the sign-in form, to which React would bubble the dialog's submit event. */
export function ForgotPasswordButton({ client }: { client: PasswordResetClient }) {
  const [status, setStatus] = useState<'closed' | 'open' | 'reset'>('closed');
  const closeModal = () => setStatus('closed');
  return (
    <>
      {status === 'reset' && (
        <Alert color="green">Your password is changed. Sign in with it.</Alert>
      )}
      <Button variant="subtle" onClick={() => setStatus('open')}>
        Forgot password
      </Button>
      <Modal title="Forgot password" size={480} opened={status === 'open'} onClose={closeModal}>
        <RequestForm client={client} onReset={() => setStatus('reset')} onCancel={closeModal} />
      </Modal>
    </>
  );
}

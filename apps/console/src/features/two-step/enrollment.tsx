import { Center, Text, TextInput } from '@mantine/core';
import { readResponse } from '@portal/api-client';
import {
  formatInGroups,
  type RecoveryCodes,
  RecoveryCodesSchema,
  TwoStepConfirmationSchema,
  type TwoStepSetup,
  TwoStepSetupSchema,
} from '@portal/domain';
import { QRCodeSVG } from 'qrcode.react';
import { useState } from 'react';
import { Form } from '../../forms/form';
import { useSchemaForm } from '../../forms/use-schema-form';
import { PROFILE_QUERY_KEY } from '../../session/profile-query';
import { useStaff } from '../../session/staff-context';
import { PasswordConfirmationForm } from './password-confirmation-form';

interface StepProps {
  onEnabled: (codes: RecoveryCodes) => void;
  onCancel: () => void;
}

function AuthenticatorForm({ setup, onEnabled, onCancel }: StepProps & { setup: TwoStepSetup }) {
  const { api } = useStaff();
  const form = useSchemaForm({
    schema: TwoStepConfirmationSchema,
    initialValues: { setupToken: setup.setupToken, code: '' },
    submit: (body) =>
      readResponse(RecoveryCodesSchema, api.POST('/staff/two-step/enable', { body })),
    invalidates: [PROFILE_QUERY_KEY],
    onSuccess: onEnabled,
  });
  return (
    <Form form={form} submitLabel="Turn on" cancelLabel="Start again" onCancel={onCancel}>
      <Text>In your authenticator app, add an account and scan this code.</Text>
      <Center>
        <QRCodeSVG value={setup.uri} size={216} marginSize={4} title="QR code of your setup key" />
      </Center>
      <div>
        <Text size="sm" c="dimmed">
          Can’t scan it? Type this setup key instead.
        </Text>
        <Text size="sm" ff="monospace" translate="no">
          {formatInGroups(setup.secret, ' ')}
        </Text>
      </div>
      <TextInput
        label="6-digit code"
        description="The code that the app now shows."
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        {...form.getInputProps('code')}
      />
    </Form>
  );
}

export function Enrollment({ onEnabled, ...cancelProps }: StepProps & { cancelLabel?: string }) {
  const { api, profile } = useStaff();
  const [setup, setSetup] = useState<TwoStepSetup>();
  if (setup) {
    return (
      <AuthenticatorForm setup={setup} onEnabled={onEnabled} onCancel={() => setSetup(undefined)} />
    );
  }
  return (
    <PasswordConfirmationForm
      submitLabel="Continue"
      submit={(body) =>
        readResponse(TwoStepSetupSchema, api.POST('/staff/two-step/setup', { body }))
      }
      onSuccess={setSetup}
      {...cancelProps}
    >
      {profile.twoStep.required ? 'Your practice protects' : 'Protect'} patient records with a code
      from your phone at each sign-in. Have an authenticator app ready, such as Google Authenticator
      or Microsoft Authenticator.
    </PasswordConfirmationForm>
  );
}

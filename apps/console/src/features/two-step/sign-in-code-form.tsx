import { Text, TextInput } from '@mantine/core';
import { TwoStepCodeFormSchema } from '@portal/domain';
import { Form } from '../../forms/form';
import { useSchemaForm } from '../../forms/use-schema-form';

interface SignInCodeFormProps {
  submitCode: (code: string) => Promise<void>;
  onCancel: () => void;
}

export function SignInCodeForm({ submitCode, onCancel }: SignInCodeFormProps) {
  const form = useSchemaForm({
    schema: TwoStepCodeFormSchema,
    initialValues: { code: '' },
    submit: ({ code }) => submitCode(code),
  });
  return (
    <Form form={form} submitLabel="Sign in" cancelLabel="Back" onCancel={onCancel}>
      <TextInput
        label="Code"
        description="The 6 digits in your authenticator app."
        autoComplete="one-time-code"
        spellCheck={false}
        autoFocus
        {...form.getInputProps('code')}
      />
      <Text size="sm" c="dimmed">
        Lost your phone? Enter a recovery code, or ask a manager to reset your two-step sign-in.
      </Text>
    </Form>
  );
}

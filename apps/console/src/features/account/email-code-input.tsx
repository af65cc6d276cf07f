import { TextInput, type TextInputProps } from '@mantine/core';
import { EMAIL_CODE_LIFETIME_MINUTES } from '@portal/domain';

export function EmailCodeInput(props: TextInputProps) {
  return (
    <TextInput
      label="Code from the e-mail"
      description={`It works for ${EMAIL_CODE_LIFETIME_MINUTES} minutes.`}
      autoComplete="one-time-code"
      spellCheck={false}
      autoFocus
      data-autofocus
      {...props}
    />
  );
}

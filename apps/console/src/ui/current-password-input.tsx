import { PasswordInput, type PasswordInputProps } from '@mantine/core';

export function CurrentPasswordInput(props: PasswordInputProps) {
  return <PasswordInput label="Current password" autoComplete="current-password" {...props} />;
}

import type { TextInputProps } from 'react-native';

export const AUTHENTICATOR_CODE_INPUT = {
  inputMode: 'numeric',
  autoComplete: 'one-time-code',
} satisfies TextInputProps;

export const RECOVERY_CODE_INPUT = {
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
} satisfies TextInputProps;

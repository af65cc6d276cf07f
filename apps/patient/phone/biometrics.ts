import {
  authenticateAsync,
  isEnrolledAsync,
  type LocalAuthenticationError,
} from 'expo-local-authentication';
import type { Biometrics } from '../src/ports/biometrics';

const CANCEL_ERRORS: LocalAuthenticationError[] = ['user_cancel', 'system_cancel', 'app_cancel'];

export const phoneBiometrics: Biometrics = {
  isEnrolled: isEnrolledAsync,
  async authenticate(promptMessage) {
    const result = await authenticateAsync({ promptMessage, requireConfirmation: false });
    if (result.success) return 'succeeded';
    return CANCEL_ERRORS.includes(result.error) ? 'canceled' : 'failed';
  },
};

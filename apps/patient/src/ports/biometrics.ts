/** `failed` includes a lockout and a device on which nothing is enrolled. */
export type AuthenticationResult = 'succeeded' | 'canceled' | 'failed';

export interface Biometrics {
  /** Whether the device has a sensor with an enrolled face or fingerprint. */
  isEnrolled(): Promise<boolean>;
  /** Shows the system prompt, which also accepts the device's passcode. */
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
}

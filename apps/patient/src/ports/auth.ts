import type {
  PasswordReset,
  PasswordResetRequest,
  Session,
  SignIn,
  SignUp,
  SignUpCodeRequest,
} from '@portal/domain';

/** Each method rejects with the API client's ProblemError or UnreachableError. */
export interface Auth {
  signUp(form: SignUp): Promise<Session>;
  signIn(credentials: SignIn): Promise<Session>;
  requestSignUpCode(request: SignUpCodeRequest): Promise<void>;
  requestPasswordReset(request: PasswordResetRequest): Promise<void>;
  resetPassword(reset: PasswordReset): Promise<void>;
  refreshSession(refreshToken: string): Promise<Session>;
  revokeSession(revocationToken: string): Promise<void>;
}
